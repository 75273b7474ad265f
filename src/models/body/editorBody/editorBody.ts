import { MAX_NESTING } from '../../limits';
import { ANSWER_LINE, ANSWER_LINE_TYPE } from '../answerLine';
import {
  bodyTree,
  element,
  isBlock,
  isElement,
  languageOf,
  type BodyElement,
  type BodyNode,
} from '../bodyTree';
import { HIDDEN_ATTRIBUTE, MATH_TYPES } from '../html';
import {
  attribute,
  codeHtml,
  EMPTY_PARAGRAPH,
  formatsIn,
  isTooLong,
  latexOf,
  LINE_BREAK,
  lineHtml,
  pieceOf,
  textPiece,
  type Formats,
  type Piece,
} from './line';
import { cellOf, tablesOf } from './tables';

// What the editor's schema makes of HTML, without a DOM. e2e/page/editorBody.spec.mjs holds the two
// side by side.

const RULE = '<hr>';
const TEXT_BLOCK = /^(p|h\d)$/;

interface Place {
  formats: Formats;
  /** How many lists, quotes and tables stand around it. */
  depth: number;
}

const inside = ({ formats, depth }: Place): Place => ({ formats, depth: depth + 1 });

const contentOf = (nodes: BodyNode[], place: Place): string =>
  blocksOf(nodes, place).join('') || EMPTY_PARAGRAPH;

const isContent = (node: BodyNode): boolean => isElement(node) || node.trim() !== '';

function code(pre: BodyElement, { formats }: Place): string {
  const language = languageOf(pre);
  return `<pre><code${attribute('class', language && `language-${language}`)}>${codeHtml(pre, formats)}</code></pre>`;
}

function formula(latex: string, place: Place): string[] {
  if (isTooLong(latex)) return [code(element('pre', latex), place)];
  const attributes =
    attribute('data-type', MATH_TYPES.block) +
    attribute('data-latex', latex) +
    attribute(HIDDEN_ATTRIBUTE, place.formats.mark);
  return latex ? [`<div${attributes}></div>`] : [];
}

/** An item must start with a paragraph, so a heading there becomes a bold line. */
function item(nodes: BodyNode[], place: Place): string {
  const first = nodes.find(isContent);
  const started = nodes.map(node =>
    node === first && isElement(node) && /^h\d$/.test(node.tag)
      ? element('p', element('strong', ...node.children))
      : node,
  );
  const content = contentOf(started, place);
  return `<li>${content.startsWith('<p>') ? '' : EMPTY_PARAGRAPH}${content}</li>`;
}

function list({ tag, attributes, children }: BodyElement, place: Place): string[] {
  const start = /^\d{1,9}$/.test(attributes.start ?? '') ? Number(attributes.start) : 1;
  const items: BodyNode[][] = [];
  for (const node of children.filter(isContent)) {
    if (isElement(node) && node.tag === 'li') items.push([...node.children]);
    else if (items.length === 0) items.push([node]);
    else items.at(-1)?.push(node);
  }
  if (place.depth >= MAX_NESTING) {
    return items.flatMap((nodes, at) => {
      const [first = '', ...rest] = blocksOf(nodes, place);
      return [first.replace(/^<p>/, `<p>${tag === 'ol' ? `${start + at}.` : '•'} `), ...rest];
    });
  }
  const html = items.map(nodes => item(nodes, inside(place))).join('');
  const opening = tag + attribute('start', tag === 'ol' && start !== 1 && start);
  return html ? [`<${opening}>${html}</${tag}>`] : [];
}

function table({ children }: BodyElement, place: Place): string[] {
  if (place.depth >= MAX_NESTING) return blocksOf(children, place);
  // Such as its caption.
  const outside: BodyNode[] = [];
  const among = (nodes: BodyNode[], tag: RegExp): BodyElement[] =>
    nodes.filter((node): node is BodyElement => {
      const belongs = isElement(node) && tag.test(node.tag);
      if (!belongs) outside.push(node);
      return belongs;
    });
  const rows = among(children, /^tr$/).map(row =>
    among(row.children, /^t[dh]$/).map(cell =>
      cellOf(cell, contentOf(cell.children, inside(place))),
    ),
  );
  return [...blocksOf(outside, place), ...tablesOf(rows)];
}

function block(node: BodyElement, place: Place): string[] {
  switch (node.tag) {
    case 'ul':
    case 'ol':
      return list(node, place);
    case 'blockquote':
      return place.depth < MAX_NESTING
        ? [`<blockquote>${contentOf(node.children, inside(place))}</blockquote>`]
        : blocksOf(node.children, place);
    case 'table':
      return table(node, place);
    case 'pre':
      return [code(node, place)];
    case 'hr':
      return [
        node.attributes['data-type'] === ANSWER_LINE_TYPE && place.depth === 0 ? ANSWER_LINE : RULE,
      ];
    case MATH_TYPES.block:
      return formula(latexOf(node), place);
    default: {
      if (!TEXT_BLOCK.test(node.tag)) return blocksOf(node.children, place);
      const blocks = blocksOf(node.children, place, node.tag);
      return blocks.length > 0 ? blocks : [`<${node.tag}></${node.tag}>`];
    }
  }
}

/** What stands loose among the blocks goes into a `lineTag`. */
function blocksOf(nodes: BodyNode[], { formats, depth }: Place, lineTag = 'p'): string[] {
  const blocks: string[][] = [];
  let line: Piece[] = [];
  let followsFormula = false;

  function endLine(): void {
    const html = lineHtml(line);
    if (html || line.some(piece => piece.html === LINE_BREAK))
      blocks.push([`<${lineTag}>${html}</${lineTag}>`]);
    line = [];
  }

  function add(node: BodyNode, around: Formats): void {
    if (!isElement(node)) return void line.push(textPiece(node, around));
    if (isBlock(node)) {
      // A formula cuts its paragraph in two, and takes the place of the line breaks beside it.
      followsFormula = node.tag === MATH_TYPES.block;
      if (followsFormula && line.at(-1)?.html === LINE_BREAK) line.pop();
      endLine();
      blocks.push(block(node, { formats: around, depth }));
      return;
    }
    if (node.tag === 'br' && line.length === 0 && followsFormula) return;
    const piece = pieceOf(node, around);
    if (piece) return void line.push(piece);
    const within = formatsIn(node, around);
    for (const child of node.children) add(child, within);
  }

  for (const node of nodes) add(node, formats);
  endLine();
  return blocks.flat();
}

/** The blocks of `editorBody`, for a caller that has a tree, or that must cut a long body. */
export function editorBlocks(nodes: BodyNode[]): string[] {
  const blocks = blocksOf(nodes, { formats: {}, depth: 0 });
  while (blocks.at(-1) === EMPTY_PARAGRAPH) blocks.pop();
  const line = blocks.indexOf(ANSWER_LINE);
  return blocks.map((html, at) => (html === ANSWER_LINE && at !== line ? RULE : html));
}

/**
 * Any HTML as the editor would write it, so that opening and saving changes nothing. Past the
 * editor's limits a table is cut into several, nesting is flattened, and a formula becomes code.
 */
export const editorBody = (html: string): string => editorBlocks(bodyTree(html)).join('');
