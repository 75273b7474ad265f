/** Elements whose content is not prose. It is neither shown nor searched. */
export const UNREAD_ELEMENTS: readonly string[] = [
  'audio',
  'canvas',
  'head',
  'iframe',
  'noembed',
  'noframes',
  'noscript',
  'object',
  'script',
  'style',
  'svg',
  'template',
  'title',
  'video',
];

/** Text leaves out a reading's brackets too, which only stand in where ruby cannot be drawn. */
export const NOT_IN_TEXT: ReadonlySet<string> = new Set([...UNREAD_ELEMENTS, 'rp']);

/** Cells that span more, and more than their table has rows, would only make its layout slow. */
export const MAX_SPAN = 50;

export const MATH_TYPES = { inline: 'inline-math', block: 'block-math' } as const;

/** Marks a hidden part, whose id it holds: on each span of its text, or on a formula. */
export const HIDDEN_ATTRIBUTE = 'data-hidden';
export const PART_ID_LENGTH = 8;
export const PART_ID = new RegExp(`^[a-z\\d]{${PART_ID_LENGTH}}$`);

/** On a side of a card, these ids stand for the part that is asked, and for one covered with it. */
export const COVERS = { asked: 'theasked', other: 'acovered' } as const;
