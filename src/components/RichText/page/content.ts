import { DOMParser, DOMSerializer, type Node, type Schema } from '@tiptap/pm/model';
import { cleanHtml } from './paste/cleanHtml';

export const parseBody = (html: string, schema: Schema): Node =>
  DOMParser.fromSchema(schema).parse(cleanHtml(html), { preserveWhitespace: true });

/** A change leaves most blocks as they were, and writing them all again is most of a keystroke. */
const written = new WeakMap<Node, string>();

function htmlOf(block: Node): string {
  const html =
    written.get(block) ??
    (DOMSerializer.fromSchema(block.type.schema).serializeNode(block) as Element).outerHTML;
  written.set(block, html);
  return html;
}

/** Leaves out empty paragraphs at the end, such as the one that the editor keeps after a table. */
export function serializeBody({ children }: Node): string {
  const last = children.findLastIndex(
    block => block.type.name !== 'paragraph' || block.childCount > 0,
  );
  return children
    .slice(0, last + 1)
    .map(htmlOf)
    .join('');
}
