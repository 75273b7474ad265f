import { DOMParser, Fragment, Slice, type ResolvedPos } from '@tiptap/pm/model';
import { readMarkdown } from '../../../../models/markdown/readMarkdown';
import { strings } from '../../../../shared/strings';
import { isHiddenMark } from '../hiding/parts';
import type { Notices } from './notices';
import { readHtml } from './readHtml';

/** A paragraph for each line, blank ones too. */
export function plainSlice(text: string, at: ResolvedPos): Slice {
  const { schema } = at.doc.type;
  const marks = at.marks().filter(mark => !isHiddenMark(mark));
  const paragraphs = text
    .split(/\r\n?|\n/)
    .map(line => schema.node('paragraph', null, line ? schema.text(line, marks) : undefined));
  return new Slice(Fragment.from(paragraphs), 1, 1);
}

/** The text formatted, if it is Markdown. */
export function markdownSlice(text: string, at: ResolvedPos, notices: Notices): Slice | undefined {
  const markdown = readMarkdown(text);
  if (!markdown) return;
  if (markdown.hadProperties) notices.add(strings.paste.propertiesLeftOut);
  if (markdown.html.includes('<mark>')) notices.add(strings.paste.highlightsLeftOut);
  const { content } = DOMParser.fromSchema(at.doc.type.schema).parse(
    readHtml(markdown.html, '', notices),
    { preserveWhitespace: true },
  );
  // Only a paragraph joins the text around the cursor. A heading or a list stays what it is.
  const [start, end] = [content.firstChild, content.lastChild].map(node =>
    Number(node?.type.name === 'paragraph'),
  );
  return new Slice(content, start ?? 0, end ?? 0);
}
