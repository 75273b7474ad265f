import { latexText } from '../../math/latexText';
import { signsAsLatex } from './tokens';

/** As math, these would lose their spaces and read as products. */
const WORDS = /\p{L}{2}|[\p{L}\d]\s+[\p{L}\d]|[^\P{L}a-zA-Zα-ωΑ-Ω]/u;

/** The LaTeX of a piece of a page's text, with its powers, indices and formulas. */
export function textAsLatex(node: Node): string {
  if (node instanceof Text) {
    const text = node.data.replace(/\s+/g, ' ');
    // The space keeps a command apart from a letter that follows.
    return WORDS.test(text) ? latexText(text) : signsAsLatex(text).replace(/\\[a-z]+$/i, '$& ');
  }
  if (!(node instanceof HTMLElement)) return '';
  const latex = node.dataset.latex ?? Array.from(node.childNodes, textAsLatex).join('');
  const sign = { sup: '^', sub: '_' }[node.localName];
  return sign ? `{}${sign}{${latex}}` : latex;
}
