import { escapeAttribute, escapeText } from 'entities/escape';
import { Parser } from 'htmlparser2';
import { bodyText } from '../body/bodyText';
import { HIDDEN_ATTRIBUTE, MATH_TYPES, PART_ID_LENGTH, UNREAD_ELEMENTS } from '../body/html';

export const CLOZE = /\{\{c(\d{1,7})(?:,\d+)*::/;
const CLOZE_SIGNS = /(\{\{c\d{1,7}(?:,\d+)*::|::|\}\})/;
/** A sound, or a mask on a picture. */
const MEDIA_CODE = /\[sound:[^[\]]*\]|\{\{c\d+::image-occlusion:[^{}]*\}\}/g;
const MEDIA = /^(img|audio|video|svg|object)$/;
// \(…\), \[…\], and the older [$]…[/$] and [$$]…[/$$].
const MATH =
  /\\\(((?:[^\\]|\\[^()])+)\\\)|\\\[((?:[^\\]|\\[^[\]])+)\\\]|\[\$\]([^$]+)\[\/\$\]|\[\$\$\]([^$]+)\[\/\$\$\]/g;
/** Anki looks for no math in these. */
const CODE = /(<(?:code|pre)\b[^]*?(?:<\/(?:code|pre)>|$))/;

const BLOCK = /^(p|div|h[1-6r]|[uo]l|li|blockquote|pre|table|caption|t(head|body|[rdh]))$/;
const INLINE = /^(b|strong|i|em|u|s|su[bp]|code|a|br|ruby|r[tp])$/;
const STRUCK = /^(del|strike)$/;
const OTHER_BLOCK =
  /^(d[ldt]|section|article|header|footer|center|details|summary|figure|figcaption)$/;
const EMPTY = /^[bh]r$/;
const KEPT_ATTRIBUTES = ['href', 'colspan', 'rowspan', 'start'];

export interface Field {
  html: string;
  /** The same, with a gap for each hidden part. */
  covered: string;
  /** The first hidden part, if there is one. */
  part?: string;
  hadMedia: boolean;
}

const GAP = '[…]';

/** The same number gives the same id, so its words make one card and a second import is alike. */
function partIn(text: string): string | undefined {
  const number = CLOZE.exec(text)?.[1];
  return number && `c${number.padStart(PART_ID_LENGTH - 1, '0')}`;
}

/** A formula's source without the signs and hints of its clozes. Its own braces may end in `}}`. */
function withoutClozes(latex: string): string {
  const open: { depth: number; inHint: boolean }[] = [];
  let depth = 0;
  return latex.replace(/\{\{c[\d,]+::|::|\\.|[^]/g, sign => {
    const cloze = open.at(-1);
    if (sign.startsWith('{{')) {
      open.push({ depth, inHint: false });
      depth += 2;
      return '';
    }
    if (sign === '{') depth++;
    if (sign === '}') depth--;
    if (cloze && sign === '::') cloze.inHint = true;
    if (cloze && depth === cloze.depth) open.pop();
    return cloze && (cloze.inHint || depth < cloze.depth + 2) ? '' : sign;
  });
}

function formulaElement(content: string, block: boolean): string {
  const part = partIn(content);
  const latex = withoutClozes(bodyText(content)).trim();
  const type = block ? MATH_TYPES.block : MATH_TYPES.inline;
  const hidden = part ? ` ${HIDDEN_ATTRIBUTE}="${part}"` : '';
  return `<formula type="${type}" latex="${escapeAttribute(latex)}"${hidden}></formula>`;
}

const withFormulas = (html: string): string =>
  html
    .split(CODE)
    .map(piece => (CODE.test(piece) ? piece : proseWithFormulas(piece)))
    .join('');

const proseWithFormulas = (html: string): string =>
  html
    .replace(/<anki-mathjax( block="true")?>([^<]*)<\/anki-mathjax>/g, (_, block, latex) =>
      formulaElement(latex, Boolean(block)),
    )
    .replace(MATH, (_, inline, block, oldInline, oldBlock) =>
      formulaElement(inline ?? block ?? oldInline ?? oldBlock, Boolean(block ?? oldBlock)),
    );

/** The tag that a body has for an element's meaning. */
function tagFor(name: string, style = ''): string {
  if (OTHER_BLOCK.test(name)) return 'div';
  return /vertical-align:\s*(su[pb])/.exec(style)?.[1] ?? (STRUCK.test(name) ? 's' : name);
}

/**
 * Turns one of Anki's fields into a body: clozes become hidden parts and math formulas, and pictures
 * and sounds are left out. With `hiddenAs`, all that no cloze covers joins that hidden part.
 */
export function ankiField(source: string, isHtml: boolean, hiddenAs?: string): Field {
  const silent = source.replace(MEDIA_CODE, '');
  const field: Field = { html: '', covered: '', hadMedia: silent !== source };
  const clozes: { part?: string; hint?: string }[] = [];
  const closers: string[] = [];
  let hasBlocks = false;
  let unread = 0;
  let pending = '';

  function write(html: string, covered = html): void {
    field.html += html;
    field.covered += covered;
  }

  function writeWords(words: string): void {
    const cloze = clozes.at(-1);
    const part = cloze?.part ?? hiddenAs;
    const html = escapeText(words);
    if (cloze?.hint !== undefined) cloze.hint += html;
    else if (!part || words.trim() === '') write(html, cloze ? '' : html);
    else write(`<span ${HIDDEN_ATTRIBUTE}="${part}">${html}</span>`, '');
    if (cloze && words.trim() !== '') field.part ??= part;
  }

  function flush(): void {
    const keepsLines = !pending.includes('\n') || closers.includes('</pre>');
    const text = keepsLines ? pending : pending.replace(/[ \t\n]+/g, ' ');
    pending = '';
    for (const piece of text.split(CLOZE_SIGNS)) {
      const [cloze, part] = [clozes.at(-1), partIn(piece)];
      if (part) {
        write('', cloze ? '' : GAP);
        clozes.push({ part });
      } else if (cloze && piece === '}}') {
        clozes.pop();
        if (cloze.hint) write(` (${cloze.hint})`, clozes.length > 0 ? '' : undefined);
      } else if (cloze && piece === '::' && cloze.hint === undefined) cloze.hint = '';
      else writeWords(piece);
    }
  }

  function writeFormula({ type, latex = '', [HIDDEN_ATTRIBUTE]: own }: Attributes): void {
    const cloze = clozes.at(-1);
    if (cloze?.hint !== undefined) return writeWords(latex);
    const tag = type === MATH_TYPES.block ? 'div' : 'span';
    const part = own ?? cloze?.part ?? hiddenAs;
    const attributes = { 'data-type': type, 'data-latex': latex, [HIDDEN_ATTRIBUTE]: part };
    const html = `${openingTag(tag, attributes)}</${tag}>`;
    write(html, cloze ? '' : own ? GAP : html);
    field.part ??= own ?? cloze?.part;
    hasBlocks ||= tag === 'div';
  }

  new Parser({
    ontext(text) {
      if (unread === 0) pending += text;
    },
    onopentag(name, attributes) {
      flush();
      field.hadMedia ||= MEDIA.test(name);
      if (UNREAD_ELEMENTS.includes(name)) unread++;
      if (name === 'formula' && unread === 0) writeFormula(attributes);
      const tag = tagFor(name, attributes.style);
      const isKept = unread === 0 && (BLOCK.test(tag) || INLINE.test(tag));
      const kept = KEPT_ATTRIBUTES.map(key => [key, attributes[key]]);
      if (isKept) write(openingTag(tag, Object.fromEntries(kept)));
      hasBlocks ||= isKept && BLOCK.test(tag);
      closers.push(isKept && !EMPTY.test(tag) ? `</${tag}>` : '');
    },
    onclosetag(name) {
      flush();
      if (UNREAD_ELEMENTS.includes(name)) unread--;
      write(closers.pop() ?? '');
    },
    onend: flush,
  }).end(withFormulas(isHtml ? silent : escapeText(silent).replaceAll('\n', '<br>')));

  const html = field.html.trim();
  return { ...field, html: hasBlocks || html === '' ? html : `<p>${html}</p>` };
}

type Attributes = Record<string, string | undefined>;

function openingTag(tag: string, attributes: Attributes): string {
  const written = Object.entries(attributes).map(([name, value]) =>
    value === undefined ? '' : ` ${name}="${escapeAttribute(value)}"`,
  );
  return `<${tag}${written.join('')}>`;
}
