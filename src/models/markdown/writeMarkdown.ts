import { ANSWER_LINE, ANSWER_LINE_TYPE } from '../body/answerLine';
import { MATH_TYPES } from '../body/html';
import {
  elementsIn,
  isBlock,
  isElement,
  languageOf,
  textOf,
  type BodyElement,
  type BodyNode,
} from '../body/bodyTree';
import { COMPARISON, TICKS } from './syntax';
import { formulaAsHtml, writeHtml } from './writeHtml';
import { isHiddenFormula, writeInline } from './writeInline';
import { writeTable } from './writeTable';

const LIST_START = /^([-*]|1[.)]) /;
const EMPTY_LINE = '<br>';
const TASK = new RegExp(`^(${TICKS.done}|${TICKS.open})(?=\\S)`);

const indented = (text: string, first: string, others: string): string =>
  text
    .split('\n')
    .map((line, at) => {
      const prefix = at === 0 ? first : others;
      return line ? prefix + line : prefix.trimEnd();
    })
    .join('\n');

function codeBlock(pre: BodyElement): string {
  // A fence can hold no highlight.
  if (elementsIn([pre], 'mark').length > 0) return writeHtml(pre);
  const code = textOf(pre);
  const longest = (code.match(/`+/g) ?? []).reduce((most, run) => Math.max(most, run.length), 2);
  const fence = '`'.repeat(longest + 1);
  return `${fence}${languageOf(pre) ?? ''}\n${code}\n${fence}`;
}

function blockFormula(node: BodyElement): string {
  const latex = (node.attributes['data-latex'] ?? '').trim();
  return /^$|\$\$/.test(latex) ? formulaAsHtml(node) : `$$\n${latex}\n$$`;
}

function itemBlocks(nodes: BodyNode[]): string[] {
  const [first = '', ...rest] = blocks(nodes);
  // An item gets its first paragraph back when it is read, unless a line could take its place.
  const isImplied =
    first === EMPTY_LINE && !(isElement(nodes[1]) && /^(p|h\d)$/.test(nodes[1].tag));
  if (isImplied) return rest;
  return [first.replace(TASK, tick => (tick === TICKS.done ? '[x] ' : '[ ] ')), ...rest];
}

/** Two lists in a row stay two only if their signs differ. */
function list({ tag, attributes, children }: BodyElement, previous: string): string {
  const start = /^\d{1,8}$/.test(attributes.start ?? '') ? Number(attributes.start) : 1;
  const bullet = previous.startsWith('-') ? '*' : '-';
  const stop = /^\d+\./.test(previous) ? ')' : '.';
  const items = children.filter(child => isElement(child) || child.trim());
  const written = items.map((item, at) => {
    const marker = tag === 'ul' ? `${bullet} ` : `${start + at}${stop} `;
    const [first = '', ...rest] = itemBlocks(
      isElement(item) && item.tag === 'li' ? item.children : [item],
    );
    // HTML reaches to the next blank line.
    const isTight = LIST_START.test(rest[0] ?? '') && !first.startsWith('<');
    const later = rest.map((text, index) => (index === 0 && isTight ? '\n' : '\n\n') + text);
    // On the marker's own line, a rule or a list of empty items would read as one long rule.
    const lead = /^[-*](\s|--|$)/.test(first) ? '\n' : '';
    return indented(lead + first + later.join(''), marker, ' '.repeat(marker.length));
  });
  return written.join('\n');
}

function quote({ children }: BodyElement): string {
  const text = indented(blocks(children).join('\n\n'), '> ', '> ');
  return COMPARISON.test(text) ? `>\n${text}` : text;
}

function block(node: BodyElement, previous: string): string {
  switch (node.tag) {
    case 'ul':
    case 'ol':
      return list(node, previous);
    case 'blockquote':
      return quote(node);
    case 'p':
      return blocks(node.children).join('\n\n') || EMPTY_LINE;
    case 'pre':
      return codeBlock(node);
    case 'hr':
      return node.attributes['data-type'] === ANSWER_LINE_TYPE ? ANSWER_LINE : '---';
    case 'table':
      return writeTable(node);
    case MATH_TYPES.block:
      return blockFormula(node);
    default:
      return /^h\d$/.test(node.tag)
        ? `${'#'.repeat(Number(node.tag[1]))} ${writeInline(node.children, 'heading')}`
        : blocks(node.children).join('\n\n');
  }
}

function blocks(nodes: BodyNode[]): string[] {
  const written: string[] = [];
  let line: BodyNode[] = [];
  const add = (text: string): void => void (text && written.push(text));
  const endParagraph = (): void => {
    if (line.some(node => isElement(node) || node.trim())) add(writeInline(line, 'paragraph'));
    line = [];
  };
  for (const node of nodes) {
    if (isElement(node) && isBlock(node)) {
      endParagraph();
      add(block(node, written.at(-1) ?? ''));
    } else if (isHiddenFormula(node)) {
      endParagraph();
      add(writeInline([node], 'paragraph'));
    } else {
      line.push(node);
    }
  }
  endParagraph();
  return written;
}

/** A body as Markdown that Obsidian shows, and that the reader reads back. A file needs its `src`. */
export const writeMarkdown = (body: BodyNode[]): string => blocks(body).join('\n\n');
