import { getHTMLFromFragment } from '@tiptap/core';
import { DOMParser, type Node, type Schema } from '@tiptap/pm/model';
import { cleanHtml } from './paste/cleanHtml';

export const parseBody = (html: string, schema: Schema): Node =>
  DOMParser.fromSchema(schema).parse(cleanHtml(html), { preserveWhitespace: true });

/** A large paste is measured against the limit, and then reported. */
let last: { doc: Node; html: string } | undefined;

/** Leaves out empty paragraphs at the end, such as the one that the editor keeps after a table. */
export function serializeBody(doc: Node): string {
  if (last?.doc.eq(doc)) return last.html;
  let { content } = doc;
  while (content.lastChild?.type.name === 'paragraph' && content.lastChild.childCount === 0) {
    content = content.cut(0, content.size - content.lastChild.nodeSize);
  }
  last = { doc, html: getHTMLFromFragment(content, doc.type.schema) };
  return last.html;
}
