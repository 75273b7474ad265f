import { decodeHTMLStrict } from 'entities/decode';
import { lowered, raised } from './raisedAndLowered';

// HTML took the names of most of its signs from LaTeX. These are the ones that differ.
const SIGNS = new Map(
  Object.entries({
    cdot: '·',
    circ: '∘',
    infty: '∞',
    partial: '∂',
    to: '→',
    gets: '←',
    implies: '⇒',
    neq: '≠',
    neg: '¬',
    lnot: '¬',
    land: '∧',
    lor: '∨',
    exists: '∃',
    iint: '∬',
    dots: '…',
    ldots: '…',
    cdots: '⋯',
    degree: '°',
    varepsilon: 'ε',
    lvert: '|',
    rvert: '|',
    lVert: '‖',
    rVert: '‖',
    '|': '‖',
    '\\': '; ',
  }),
);
const ACCENTS = new Map(
  Object.entries({
    vec: '\u20d7',
    hat: '\u0302',
    widehat: '\u0302',
    tilde: '\u0303',
    bar: '\u0304',
    overline: '\u0305',
    dot: '\u0307',
    ddot: '\u0308',
    not: '\u0338',
  }),
);
const FUNCTION = /^(sup|deg|lg|Pr|Re|Im)$/;
const SPACE = /^(q?quad|[,;: ])$/;
const STYLE =
  /^(text[a-z]*|math[a-z]+|operatorname|boldsymbol|bm|boxed|underline|rm|bf|it|pu|[a-z]+style|(no)?limits|[bB]igg?[lrm]?|hline|!)$/;

const TOKEN = /\\[a-zA-Z]+|\\?[^]/gu;
// A space between two factors, as in "m c^2" or "H_{2} O", is not drawn. The first branch keeps text.
const TEXT_OR_GAP =
  /(\\(?:text[a-z]*|pu|ce)\s*\{[^{}]*\})|(?<=(?<![\w\\^])[a-z]|\d|[_^]\{\d+\}) (?=[a-z](?![a-z]))/gi;
const ONE_TERM = /^([\d.]*|[\p{L}∂∞√][\p{L}\p{N}\p{M}′]*|\([^()]*\))$/u;
const MAX_DEPTH = 40;

const grouped = (text: string): string => (ONE_TERM.test(text) ? text : `(${text})`);

function shifted(shift: (text: string) => string, text: string): string {
  if (text === '∘') return '°';
  const small = shift(text);
  return /^[\^_]/.test(small) ? shift(grouped(text)) : small;
}

/** In chemistry, a number after an element or a bracket is a count. */
const chemistry = (text: string): string =>
  text
    .replace(/(?<=[A-Za-z)\]])\d+/g, lowered)
    .replaceAll('<=>', '⇌')
    .replaceAll('->', '→');

function signFor(name: string): string {
  const entity = `&${name};`;
  const sign = SIGNS.get(name) ?? (FUNCTION.test(name) ? entity : decodeHTMLStrict(entity));
  if (sign !== entity) return sign;
  return name.length > 1 ? ` ${name} ` : name;
}

/** A formula as one line of plain text, for where it cannot be typeset: a/b, hν, √(x + 1). */
export function readableFormula(latex: string): string {
  const tokens: string[] = latex.replace(TEXT_OR_GAP, '$1').match(TOKEN) ?? [];
  let at = 0;
  let depth = 0;

  function until(closer?: string): string {
    let text = '';
    while (at < tokens.length && tokens[at] !== closer) text += next();
    at++;
    return text;
  }

  function argument(): string {
    while (tokens[at] === ' ') at++;
    return next().trim();
  }

  function option(): string {
    if (tokens[at] !== '[') return '';
    at++;
    return until(']');
  }

  function fraction(): string {
    const before = tokens[at - 2] ?? '';
    const text = `${grouped(argument())}/${grouped(argument())}`;
    const after = tokens[at] === ' ' ? tokens[at + 1] : tokens[at];
    // Without brackets, a neighbour would read as part of it: 1½ as 11/2, and ½mv as 1/2mv.
    return /^\d$/.test(before) || /^[\w(^]/.test(after ?? '') ? `(${text})` : text;
  }

  function command(name: string): string {
    if (/^[cdt]?frac$/.test(name)) return fraction();
    if (/^[dt]?binom$/.test(name)) return `C(${argument()}, ${argument()})`;
    if (name === 'sqrt') return `${raised(option())}√${grouped(argument())}`;
    if (name === 'ce') return chemistry(argument());
    if (/^(left|right)$/.test(name)) return argument().replace(/^\.$/, '');
    if (/^(begin|end|(text)?color|[hv]space|[hv]?phantom)$/.test(name)) {
      if (argument() === 'array' && name === 'begin') argument();
      return '';
    }
    if (ACCENTS.has(name)) return argument() + ACCENTS.get(name);
    if (SPACE.test(name)) return ' ';
    if (STYLE.test(name)) return '';
    const sign = signFor(name);
    // The space in "\Delta x" only ends the name.
    if (/^\p{L}$/u.test(sign) && tokens[at] === ' ' && /^[a-z]/i.test(tokens[at + 1] ?? '')) at++;
    return sign;
  }

  function read(token: string): string {
    if (token === '{') return until('}');
    if (token === '^') return shifted(raised, argument());
    if (token === '_') return shifted(lowered, argument());
    if (token === '&' || token === '~') return ' ';
    return token.startsWith('\\') ? command(token.slice(1)) : token;
  }

  function next(): string {
    const token = tokens[at++] ?? '';
    if (depth >= MAX_DEPTH) return token;
    depth++;
    const text = read(token);
    depth--;
    return text;
  }

  return until()
    .replace(/\s+/g, ' ')
    .replace(/ (?=[;)^_⁰¹²³⁴-₉])|(?<=\() |(?<=[a-z]) (?=\()/g, '')
    .trim();
}
