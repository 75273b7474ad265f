import { BOXES_ATTRIBUTE, readBoxes, writeBoxes } from '../body/files';
import { MATH_TYPES } from '../body/html';
import {
  hasTag,
  isBlock,
  isElement,
  textOf,
  type BodyElement,
  type BodyNode,
} from '../body/bodyTree';
import { EXPORTED_FORMULA } from './dollarFormula';
import { boxesComment, NOTHING, OPERAND } from './syntax';
import { entity, formulaAsHtml, inert, inTags } from './writeHtml';

/** A heading and a cell must stay on one line, and a cell also ends at any bar. */
export type Place = 'paragraph' | 'heading' | 'cell';

const SIGNS: Record<string, string | undefined> = { strong: '**', em: '_', s: '~~', mark: '==' };

/** Also Obsidian's #tags, %%comments%% and ^block-ids. */
const SPECIAL =
  /[\\`*[<$~|]|(?<![a-z\d])_|_(?![a-z\d])|&(?=#?\w+;)|=(?==)|(?<==)=|(?<=%)%|(?<!\S)[#^]/gi;
const BLOCK_START = /^(?:[>+:-]|=(?!=))|(?<=^\d+)[.)](?!\S)/;
const WORD = /[\p{L}\p{N}]/u;
const HARMLESS_NEIGHBOUR = /[(.,;:!?)"'/-]/;

/** The bracket in `](` would look like a link's, and `\(` like a formula's, so it is an entity. */
const escaped = (text: string): string =>
  text
    .replace(SPECIAL, '\\$&')
    .replace(/[\n\r]/g, ' ')
    .replace(/[\u2028\u2029]|(?<=\])\(/g, entity);

/** Whether Markdown reads signs between these two characters as the edge of an emphasis. */
function isEdge(outside: string, inside: string, signs: string): boolean {
  if (/^\s?$/.test(inside)) return false;
  if (/^ ?$/.test(outside)) return true;
  const inWord = signs !== '_' && WORD.test(outside) && !OPERAND.test(outside);
  return WORD.test(inside) && (inWord || HARMLESS_NEIGHBOUR.test(outside));
}

function emphasis(node: BodyElement, content: string, written: string, after: string): string {
  const signs = SIGNS[node.tag];
  const fits =
    signs &&
    !content.includes(signs) &&
    !content.startsWith(signs.charAt(0)) &&
    !content.endsWith(signs.charAt(0)) &&
    !OPERAND.test(written) &&
    isEdge(written.slice(-1), content.charAt(0), signs) &&
    isEdge(after, content.slice(-1), signs);
  return fits ? signs + content + signs : inTags(node, content);
}

function formula(node: BodyElement, place: Place): string {
  const latex = (node.attributes['data-latex'] ?? '').trim();
  // A line break ends a LaTeX comment, and a cell would take the backslash of \| for its own.
  if (/%.*\n/.test(latex) || (place === 'cell' && latex.includes('\\|'))) {
    return formulaAsHtml(node);
  }
  const source = `$${latex.replace(/\s*\n\s*/g, ' ')}$`;
  if (EXPORTED_FORMULA.exec(source)?.[0] !== source) return formulaAsHtml(node);
  const written = node.tag === MATH_TYPES.block ? `$${source}$` : source;
  return place === 'cell' ? written.replaceAll('|', '\\|') : written;
}

function file({ attributes: { src, alt = '', [BOXES_ATTRIBUTE]: stored } }: BodyElement): string {
  const boxes = writeBoxes(readBoxes(stored));
  return src ? `![${inert(alt)}](${src})${boxes && boxesComment(boxes)}` : '';
}

/** `written` is the last two characters so far. */
function element(node: BodyElement, place: Place, written: string, after: string): string {
  const before = written.slice(-1);
  if (node.tag === MATH_TYPES.inline || node.tag === MATH_TYPES.block) {
    return (before === '$' ? NOTHING : '') + formula(node, place);
  }
  if (node.tag === 'br') return '<br>';
  if (node.tag === 'embed') return file(node);
  if (node.tag === 'code' && !node.children.some(isElement) && before !== '`') {
    const code = textOf(node);
    if (/^(?!\s)[^`|\n\r]+(?<![\s\\])$/.test(code)) return `\`${code}\``;
  }
  const content = joined(node.children, place);
  if (isBlock(node)) return ` ${content} `;
  if (node.tag === 'a' && before !== '!' && !/[[\]`]/.test(content)) {
    const address = node.attributes.href ?? '';
    if (/^[^\s()<>\\|`$"]+$/.test(address) && !/&#?\w+;/.test(address)) {
      return `[${content}](${address})`;
    }
  }
  return content && emphasis(node, content, written, after);
}

function joined(nodes: BodyNode[], place: Place): string {
  let written = '';
  const pieces = nodes.map((node, at) => {
    const [before, next] = [written.slice(-1), nodes[at + 1]];
    const after = isElement(next) ? '<' : (next?.charAt(0) ?? '');
    // A digit after its closing sign would make a formula a price.
    const piece = isElement(node)
      ? element(node, place, written, after)
      : (before === '$' && /^\d/.test(node) ? NOTHING : '') + escaped(node);
    written = (written + piece).slice(-2);
    return piece;
  });
  return pieces.join('');
}

/** Markdown drops white space at the ends of a line. */
const keepingEdges = (line: string): string => line.replace(/^\s|\s$/g, entity);

function linesOf(nodes: BodyNode[]): BodyNode[][] {
  const lines: BodyNode[][] = [[]];
  nodes.forEach((node, at) => {
    const isBreak = isElement(node) && node.tag === 'br';
    // A blank line would end the paragraph, so such a break stays a <br>.
    if (isBreak && lines.at(-1)?.length && at < nodes.length - 1) lines.push([]);
    else lines.at(-1)?.push(node);
  });
  return lines;
}

/** A highlight cannot span lines, so a block formula that is hidden is a line of its own. */
export const isHiddenFormula = (node: BodyNode): boolean =>
  isElement(node) && node.tag === 'mark' && hasTag(node.children[0], MATH_TYPES.block);

/** The content of one paragraph, heading or cell as Markdown. */
export function writeInline(nodes: BodyNode[], place: Place): string {
  if (place !== 'paragraph') return keepingEdges(joined(nodes, place));
  return linesOf(nodes)
    .map(line => keepingEdges(joined(line, place)).replace(BLOCK_START, '\\$&'))
    .join('  \n');
}
