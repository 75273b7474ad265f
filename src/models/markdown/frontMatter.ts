/** The keys of an exported file's front matter. 0.2.0 wrote the first five. */
export const PROPERTIES = [
  'title',
  'category',
  'date',
  'created',
  'updated',
  'id',
  'checksum',
  'both-ways',
  'parts',
  'stopped',
] as const;
export type Property = (typeof PROPERTIES)[number];

const EXPORT_MARKS = [
  /^category:/m,
  /^date:/m,
  ...['created', 'updated'].map(key => new RegExp(`^${key}: ["']?[\\d-]{10}T[\\d:.]{12}Z`, 'm')),
];

/** Whether the app wrote this front matter, in any release. Obsidian may have rewritten it since. */
export const isExported = (frontMatter: string): boolean =>
  EXPORT_MARKS.every(mark => mark.test(frontMatter));

/** With one kind of line end, and no byte-order mark. */
export const withPlainLines = (text: string): string =>
  text.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
