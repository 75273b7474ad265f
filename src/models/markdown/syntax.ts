// What the reader and the writer must agree on.

/** Shows as nothing. It parts signs that would merge, and fills a header row that is blank. */
export const NOTHING = '<!-- -->';

/** Signs right after this are arithmetic, as in `2**3` or `a==b`, unless they mark an ending. */
export const OPERAND = /([a-zα-ω\d²³)\]]|\d[%!])$/i;

/** `> 5 mg` and `>= 5` compare, and are no quotes. */
export const COMPARISON = /^ {0,3}>(=(?!=)| ?\d(?!\d*[.)](\s|$)))/;

/** The keys of an exported file's front matter. */
export const PROPERTIES = ['title', 'category', 'date', 'created', 'updated'] as const;
