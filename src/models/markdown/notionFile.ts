import { bodyTree, elementsIn } from '../body/bodyTree';
import { fileOf } from '../body/files';
import { HIDDEN_ATTRIBUTE } from '../body/html';
import { derivedId } from '../import/ids';
import type { Notion } from '../records';
import { normalized } from '../text/characters';
import { PROPERTIES, type Property } from './frontMatter';
import { writeMarkdown } from './writeMarkdown';

export type ExportedNotion = Pick<
  Notion,
  'id' | 'title' | 'bodyHtml' | 'localDate' | 'createdAt' | 'updatedAt' | 'bothWays' | 'stopped'
>;

/** JSON's strings are YAML's too, but for a few characters that YAML wants escaped. */
const quoted = (text: string): string =>
  JSON.stringify(text).replace(
    /[\x7f-\x9f\u2028\u2029\ufeff\ufffe\uffff]/g,
    char => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const listOf = (texts: string[]): string =>
  texts.length > 0 ? `[${texts.map(quoted).join(', ')}]` : '';

/** Tells whether a file still says what its notion did. White space does not count. */
export const checksumOf = (title: string, markdown: string): string =>
  derivedId(normalized(`${title}\n${markdown}`).replace(/\s+/g, '')).slice(0, 8);

/**
 * A notion as a Markdown file. Its front matter has what neither a file's name nor Markdown can
 * say. `linkTo` gives the relative link to a picture or a sound.
 */
export function notionFile(
  notion: ExportedNotion,
  category: string,
  linkTo: (file: string) => string | undefined,
): string {
  const tree = bodyTree(notion.bodyHtml);
  for (const { attributes } of elementsIn(tree, 'embed')) {
    const file = fileOf(attributes);
    attributes.src = file && linkTo(file);
  }
  const body = writeMarkdown(tree);
  const values: Record<Property, string> = {
    title: quoted(notion.title),
    category: quoted(category),
    date: notion.localDate,
    created: notion.createdAt,
    updated: notion.updatedAt,
    id: quoted(notion.id),
    checksum: quoted(checksumOf(notion.title, body)),
    'both-ways': notion.bothWays ? 'true' : '',
    parts: listOf(
      elementsIn(tree, 'mark').map(({ attributes }) => attributes[HIDDEN_ATTRIBUTE] ?? ''),
    ),
    stopped: listOf(notion.stopped),
  };
  const frontMatter = PROPERTIES.map(key => values[key] && `${key}: ${values[key]}\n`).join('');
  return `---\n${frontMatter}---\n${body && `\n${body}\n`}`;
}
