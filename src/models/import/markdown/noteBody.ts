import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import {
  bodyTree,
  element,
  elementsIn,
  hasTag,
  isElement,
  textOf,
  type BodyElement,
  type BodyNode,
} from '../../body/bodyTree';
import { editorBlocks } from '../../body/editorBody/editorBody';
import { FILE_ATTRIBUTE } from '../../body/files';
import { HIDDEN_ATTRIBUTE, PART_ID, PART_ID_LENGTH } from '../../body/html';
import { MAX_BODY_BYTES, MAX_BODY_KILOBYTES } from '../../limits';
import { markdownToHtml } from '../../markdown/markdownToHtml';
import type { Origin } from '../../markdown/syntax';
import { normalized } from '../../text/characters';

const causes = strings.markdown.causes;

const BARE_ADDRESS =
  /(\bhttps?:\/\/(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"’”\]]|\([^\s<>()]*\)))/;
/** Browsers copy the spaces beside a format as no-break ones. Those after a number or in French are meant. */
const STRAY_NO_BREAK = /^\u00a0(?![:;!?»])|(?<![\d«])\u00a0$/g;
/** A picture's real width and height have up to so many digits more than its stand-in's. */
const BYTES_FOR_SIZE = 8;

/** A body repeats an address for each use of a reference, and for each block that a link spans. */
const MAX_ADDRESS_CHARACTERS = 4_000_000;

const sizeOf = (node: BodyNode): number =>
  isElement(node) ? node.children.reduce((sum, child) => sum + sizeOf(child), 1) : 0;

function refuseAsTooDeep(): never {
  throw new UserError(causes.tooDeep);
}

export function markdownTree(markdown: string, origin: Origin): BodyNode[] {
  // Editors leave spaces at the ends of lines. In an export they can only be part of a block of code.
  const lines = markdown.split('\n').map(line => (origin === 'export' ? line : line.trimEnd()));
  let addresses = 0;
  function countAddress(length: number): void {
    addresses += length;
    if (addresses > MAX_ADDRESS_CHARACTERS) throw new UserError(causes.longAddresses);
  }
  const html = markdownToHtml(lines.join('\n'), origin, token => {
    if ('href' in token) countAddress(token.href.length);
  });
  const tree = bodyTree(html ?? refuseAsTooDeep(), refuseAsTooDeep);
  for (const link of elementsIn(tree, 'a'))
    countAddress(link.attributes.href!.length * sizeOf(link));
  return tree;
}

/** Many notes repeat their title as a heading, and a card would show it twice. */
export function withoutTitle(nodes: BodyNode[], title: string): BodyNode[] {
  const first = nodes.find(node => isElement(node) || node.trim());
  const isTitle =
    isElement(first) &&
    first.tag === 'h1' &&
    first.children.every(node => !isElement(node)) &&
    normalized(textOf(first)).trim() === normalized(title);
  return isTitle ? nodes.filter(node => node !== first) : nodes;
}

/** Makes links of bare addresses, and lets lines break beside formats. */
export const asProse = (nodes: BodyNode[]): BodyNode[] =>
  nodes.flatMap((node): BodyNode[] => {
    if (hasTag(node, 'a', 'code', 'pre')) return [node];
    if (isElement(node)) return [{ ...node, children: asProse(node.children) }];
    return node
      .replace(STRAY_NO_BREAK, ' ')
      .split(BARE_ADDRESS)
      .map((text, at) => (at % 2 ? { ...element('a', text), attributes: { href: text } } : text));
  });

export const withEmbeds = (
  nodes: BodyNode[],
  embedded: (node: BodyElement) => BodyNode[],
): BodyNode[] =>
  nodes.flatMap(node => {
    if (!isElement(node)) return node;
    return node.tag === 'embed'
      ? embedded(node)
      : { ...node, children: withEmbeds(node.children, embedded) };
  });

/**
 * Makes each highlight a hidden part. An export lists their ids, which hold unless highlights were
 * added or removed since. Gives whether they did.
 */
export function hideHighlights(nodes: BodyNode[], listed: string[]): boolean {
  const marks = elementsIn(nodes, 'mark');
  const holds = listed.length === marks.length && listed.every(part => PART_ID.test(part));
  marks.forEach((mark, at) => {
    const part = holds ? listed[at] : `h${`${at + 1}`.padStart(PART_ID_LENGTH - 1, '0')}`;
    mark.attributes = { [HIDDEN_ATTRIBUTE]: part };
  });
  return holds;
}

const bytesOf = (html: string): number =>
  new TextEncoder().encode(html).length + BYTES_FOR_SIZE * (html.split(FILE_ATTRIBUTE).length - 1);

/** One body or, past a body's limit, several that end between blocks. */
export function bodiesOf(nodes: BodyNode[]): string[] {
  const bodies = [''];
  let room = MAX_BODY_BYTES;
  for (const block of editorBlocks(nodes)) {
    const bytes = bytesOf(block);
    if (bytes > MAX_BODY_BYTES) throw new UserError(causes.largeBlock(MAX_BODY_KILOBYTES));
    if (bytes > room) {
      bodies.push('');
      room = MAX_BODY_BYTES;
    }
    bodies[bodies.length - 1] += block;
    room -= bytes;
  }
  return bodies.map(body => body.replace(/(<p><\/p>)+$/, ''));
}
