// What the reader and the writer must agree on.

/** Shows as nothing. It parts signs that would merge, and fills a header row that is blank. */
export const NOTHING = '<!-- -->';

/** Signs right after this are arithmetic, as in `2**3` or `a==b`, unless they mark an ending. */
export const OPERAND = /([a-zα-ω\d²³)\]]|\d[%!])$/i;

/** `> 5 mg` and `>= 5` compare, and are no quotes. */
export const COMPARISON = /^ {0,3}>(=(?!=)| ?\d(?!\d*[.)](\s|$)))/;

/** Between two paragraphs of a cell. `<br>` is a line break within one. */
export const CELL_BREAK = '<br/>';

/** A list item that begins with one of these is a task. */
export const TICKS = { done: '☑ ', open: '☐ ' } as const;

/** Follows a picture, as a comment that no viewer shows. */
export const boxesComment = (boxes: string): string => `<!-- boxes ${boxes} -->`;
export const BOXES_COMMENT = /^<!-- boxes ([\w:., ]+) -->/;

/**
 * Where Markdown comes from. Pasted text may be none at all, so in doubt it stays as typed. A file
 * is Markdown as Obsidian reads it. The app's own export has escaped every sign that is text.
 */
export type Origin = 'paste' | 'file' | 'export';
