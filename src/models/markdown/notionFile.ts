import type { Notion } from '../records';
import { PROPERTIES } from './syntax';
import { writeMarkdown } from './writeMarkdown';

export type ExportedNotion = Pick<
  Notion,
  'title' | 'bodyHtml' | 'localDate' | 'createdAt' | 'updatedAt'
>;

/** JSON's strings are YAML's too, but for a few characters that YAML wants escaped. */
const quoted = (text: string): string =>
  JSON.stringify(text).replace(
    /[\x7f-\x9f\u2028\u2029\ufeff\ufffe\uffff]/g,
    char => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** A notion as a Markdown file. Its front matter has the title whole, which a file name cannot. */
export function notionFile(notion: ExportedNotion, category: string): string {
  const values: Record<(typeof PROPERTIES)[number], string> = {
    title: quoted(notion.title),
    category: quoted(category),
    date: notion.localDate,
    created: notion.createdAt,
    updated: notion.updatedAt,
  };
  const frontMatter = PROPERTIES.map(key => `${key}: ${values[key]}\n`).join('');
  const body = writeMarkdown(notion.bodyHtml);
  return `---\n${frontMatter}---\n${body && `\n${body}\n`}`;
}
