import { MathMLToLaTeX } from 'mathml-to-latex';
import { all, annotatedLatex } from '../dom';
import { moveNumbers } from './equationNumbers';
import { signsAsLatex, spaceAsLatex, tokenAsLatex } from './tokens';

// mathml-to-latex is right about structure, but changes some signs, drops accents and adds
// brackets. So those parts are written here, and pass through it as private-use characters.

const FIRST_STAND_IN = 0xe000;
const STAND_INS = /[\ue000-\uf8ff]/g;
/** More than a formula within its limit can have. */
const MAX_ELEMENTS = 4000;

/** The marks, then the command over one letter and over several. */
const ACCENTS = [
  ['→\u20d7', 'vec', 'overrightarrow'],
  ['¯ˉ‾―_\u0304\u0305', 'bar', 'overline'],
  ['^ˆ\u0302', 'hat', 'widehat'],
  ['~˜\u0303', 'tilde', 'widetilde'],
  ['˙\u0307', 'dot', 'dot'],
  ['¨\u0308', 'ddot', 'ddot'],
  ['ˇ\u030c', 'check', 'widecheck'],
  ['⏞', 'overbrace', 'overbrace'],
] as const;
const UNDER_ACCENTS = [
  ['¯‾―_\u0332', 'underline', 'underline'],
  ['⏟', 'underbrace', 'underbrace'],
] as const;

/** For these the library writes commands that KaTeX lacks, or a long division. */
const STRIKES = new Map([
  ['horizontalstrike', 'sout'],
  ['verticalstrike', 'cancel'],
  ['updiagonalarrow', 'cancel'],
  ['updiagonalstrike updiagonalarrow', 'cancel'],
  ['updiagonalstrike downdiagonalstrike', 'xcancel'],
]);

const TOKENS = 'mi, mo, mn, mtext, ms';
/** KaTeX puts these inside a token, as in `\overset{def}{=}`. */
const STACKS = 'mover, munder, munderover, msub, msup, msubsup, mfrac, msqrt';

/** LaTeX has nothing for these, and their digits would run together. */
const COLUMN_SUMS = 'mstack, mlongdiv';

const OPENER = /^[([{|‖∣∥⟨⌊⌈]$/;
const CLOSER = /^[)\]}|‖∣∥⟩⌋⌉]?$/;

const signOf = (element: Element | null | undefined): string | undefined =>
  element?.localName === 'mo' ? element.textContent.trim() : undefined;

const delimiter = (sign: string): string => signsAsLatex(sign) || '.';

function convert(math: Element): string {
  const parts: string[] = [];
  const written = (...nodes: Element[]): string =>
    MathMLToLaTeX.convert(
      `<math>${nodes.map(node => new XMLSerializer().serializeToString(node)).join('')}</math>`,
    )
      .replace(STAND_INS, standIn => parts[standIn.charCodeAt(0) - FIRST_STAND_IN] ?? '')
      .trim();

  function settle(element: Element, latex: string): void {
    const standIn = math.ownerDocument.createElementNS(math.namespaceURI, 'mn');
    standIn.textContent = String.fromCharCode(FIRST_STAND_IN + parts.push(latex) - 1);
    element.replaceWith(standIn);
  }

  function visit(element: Element): void {
    if (element.matches('mspace[width]')) return settle(element, spaceAsLatex(element));
    if (element.matches(TOKENS) && !element.querySelector(STACKS)) {
      return settle(element, tokenAsLatex(element));
    }

    const [open = '', close] = [element.firstElementChild, element.lastElementChild].map(signOf);
    const opens = element.matches('mrow') && element.childElementCount > 1 && OPENER.test(open);
    const closes = close !== undefined && CLOSER.test(close);
    const isFenced =
      opens &&
      (closes
        ? element.querySelector('mtable, mfrac')
        : element.lastElementChild?.matches('mtable'));
    const mark = element.lastElementChild?.textContent.trim() ?? '';
    const accents = element.matches('mover')
      ? ACCENTS
      : element.matches('munder')
        ? UNDER_ACCENTS
        : [];
    const accent = accents.find(([marks]) => mark.length === 1 && marks.includes(mark));
    const strike = STRIKES.get(element.getAttribute('notation') ?? '');
    const isWide = (element.firstElementChild?.textContent.trim().length ?? 0) > 1;

    [...element.children].forEach(visit);
    const [base, ...others] = element.children;
    if (!base) return;

    if (element.matches(TOKENS)) {
      settle(element, written(base, ...others));
    } else if (isFenced) {
      const inside = written(...(closes ? others.slice(0, -1) : others));
      settle(
        element,
        `\\left${delimiter(open)} ${inside} \\right${delimiter(closes ? close : '')}`,
      );
    } else if (strike) {
      settle(element, `\\${strike}{${written(base, ...others)}}`);
    } else if (accent) {
      settle(element, `\\${accent[isWide ? 2 : 1]}{${written(base)}}`);
    } else if (element.matches('msub, msup, msubsup, munderover')) {
      const latex = written(base);
      settle(base, /^(\\[a-z]+|[\d.]+|.)$/iu.test(latex) ? latex : `{${latex}}`);
    }
  }

  [...math.children].forEach(visit);
  return written(...math.children);
}

/** A `<math>` element's LaTeX, or nothing if it is broken, as when a selection cuts through it. */
export function latexOf(math: Element): string | undefined {
  const source = annotatedLatex(math) ?? math.getAttribute('alttext');
  if (source) return source.trim();
  if (math.querySelectorAll('*').length > MAX_ELEMENTS || math.querySelector(COLUMN_SUMS)) return;
  for (const note of all(math, 'annotation, annotation-xml')) note.remove();
  moveNumbers(math);
  try {
    return convert(math).replace(/ {2,}/g, ' ');
  } catch {
    return undefined;
  }
}
