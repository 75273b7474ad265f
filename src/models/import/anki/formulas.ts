import { asAside, mark, SIGN, tokensOf, withoutTags, written, type Token } from './marks';

const MATH = new RegExp(
  [
    // Anki looks for no math in code, nor within a tag.
    /<(code|pre)\b[^]*?(?:<\/\1>|$)/,
    /<anki-mathjax( block="true")?>([^<]*)<\/anki-mathjax>/,
    /<[a-z][^<>]*>/,
    /\\\(((?:[^\\]|\\[^()])+)\\\)/,
    /\\\[((?:[^\\]|\\[^[\]])+)\\\]/,
    /\[\$\]([^$]+)\[\/\$\]/,
    /\[\$\$\]([^$]+)\[\/\$\$\]/,
    /\[latex\]((?:(?!\[\/?latex\])[^])+)\[\/latex\]/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);
const MAY_HAVE_MATH = /\\[([]|\[\$|\[latex|<anki-mathjax/i;
const DOLLARS = /\$\$([^$]+)\$\$|\$([^$]+)\$/g;
const LINE_BREAK = /<(?:br|div)\b[^<>]*>/gi;

const GROUPING = /\\(left|right|begin|end)(?![a-z])|\\.|([{}])/gi;
const WANTS_MORE =
  /([_^]|\\(.?frac|sqrt|binom|hat|bar|vec|d?dot|tilde|(over|under|math|text)\w*))$/;

const SOURCES: Token['sign'][] = [SIGN.field, SIGN.label, SIGN.template];

/** Whether a piece of a formula can be drawn by itself. */
function standsAlone(latex: string): boolean {
  let depth = 0;
  for (const [, command, brace] of latex.matchAll(GROUPING)) {
    const sign = command ?? brace;
    if (sign) depth += /^(left|begin|\{)$/.test(sign) ? 1 : -1;
    if (depth < 0) return false;
  }
  return depth === 0 && !WANTS_MORE.test(latex.trimEnd().slice(-20));
}

/** A cloze's hint is prose. It is kept whole, as the value of its opening mark. */
function withHintsApart(tokens: Token[]): Token[] {
  return tokens.flatMap((token, at) => {
    if (token.sign === SIGN.aside) return { ...token, value: tokens[at + 1]?.value ?? '' };
    return token.sign === SIGN.asideEnd || tokens[at - 1]?.sign === SIGN.aside ? [] : token;
  });
}

const latexOf = (tokens: Token[]): string => written(tokens.filter(({ sign }) => !sign)).trim();

const only = (sign: Token['sign'], tokens: Token[]): string =>
  written(tokens.filter(token => token.sign === sign));

/** A formula for each stretch between clozes or, where it cannot be cut, all of it in each cloze. */
function inPieces(tokens: Token[], prefix = ''): string {
  if (!canBeCut(tokens)) {
    const whole = mark(SIGN.formula, prefix + latexOf(tokens));
    return only(SIGN.cloze, tokens) + whole + only(SIGN.clozeEnd, tokens);
  }
  const pieces = tokens.map(({ sign, value }) => {
    if (sign) return sign === SIGN.aside ? value : mark(sign, value);
    return value.trim()
      ? value.replace(/\S[^]*\S|\S/, latex => mark(SIGN.formula, prefix + latex))
      : value;
  });
  return pieces.join('');
}

const canBeCut = (tokens: Token[]): boolean =>
  tokens.every(({ sign, value }) => sign || standsAlone(value));

/** A cloze in a fraction or a matrix leaves a box, and what the box stands for follows. */
function withLegend(tokens: Token[], isBlock: boolean): string | undefined {
  const clozes: Token[][] = [];
  const outside: (string | number)[] = [];
  let depth = 0;
  for (const token of tokens) {
    if (token.sign === SIGN.cloze && depth++ === 0) outside.push(clozes.push([]));
    if (depth > 0 || token.sign === SIGN.aside) clozes.at(-1)?.push(token);
    else outside.push(token.value);
    if (token.sign === SIGN.clozeEnd && --depth < 0) return;
  }
  if (depth > 0) return;
  const box = (place: number): string => `{\\boxed{${clozes.length > 1 ? `?_{${place}}` : '?'}}}`;
  const latex = outside.map(piece => (typeof piece === 'number' ? box(piece) : piece)).join('');
  const legend = clozes
    .map((cloze, at) => `${mark(SIGN.formula, `${box(at + 1)} =`)} ${inPieces(cloze)}`)
    .join(', ');
  return isBlock
    ? `${mark(SIGN.blockFormula, latex)}${legend}`
    : `${mark(SIGN.formula, latex)} (${legend})`;
}

/** A body can hide only a whole formula, so one with clozes in it becomes several. */
function withClozesOutside(tokens: Token[], isBlock: boolean): string {
  const legend = canBeCut(tokens) ? undefined : withLegend(tokens, isBlock);
  const html =
    mark(SIGN.plainFormula, latexOf(tokens)) +
    asAside(legend ?? inPieces(tokens, isBlock ? '\\displaystyle ' : ''));
  return isBlock ? `<div>${html}</div>` : html;
}

function formula(html: string, isBlock: boolean): string {
  const source = withoutTags(html.replace(LINE_BREAK, '\n')).replaceAll('<', '&lt;');
  const all = tokensOf(source.replaceAll('&nbsp;', ' '));
  // A template may put a field into a formula, which then counts as that field's.
  const sources = all.filter(({ sign }) => SOURCES.includes(sign));
  const tokens = withHintsApart(all.filter(({ sign }) => !SOURCES.includes(sign)));
  const drawn = tokens.some(({ sign }) => sign)
    ? withClozesOutside(tokens, isBlock)
    : mark(isBlock ? SIGN.blockFormula : SIGN.formula, latexOf(tokens));
  return written(sources.slice(0, 1)) + drawn + written(sources.slice(-1));
}

/** `[latex]` holds prose with formulas between dollars, or one formula. */
const fromLatex = (html: string): string =>
  html.includes('$')
    ? html.replace(DOLLARS, (_, block, inline) => formula(block ?? inline, block !== undefined))
    : formula(html.replace(/\\(begin|end)\{(display)?math\}/g, ''), true);

/** A side's HTML with a mark for each formula, however Anki writes it. */
export function withFormulaMarks(html: string): string {
  if (!MAY_HAVE_MATH.test(html)) return html;
  return html.replace(MATH, (match, _, isBlock, element, inline, block, old, oldBlock, latex) => {
    if (latex) return fromLatex(latex);
    const content = element ?? inline ?? block ?? old ?? oldBlock;
    return content === undefined ? match : formula(content, Boolean(isBlock ?? block ?? oldBlock));
  });
}
