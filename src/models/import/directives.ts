/** What a file says about itself in its first lines: Anki's `#key:value`, or Excel's `sep=`. */
export interface Directives {
  separator?: string;
  isAnki: boolean;
  isHtml: boolean;
  /** The names of the columns, not yet split. */
  columns?: string;
  deck?: string;
  noteType?: string;
  /** Columns that are not fields, counted from 0. */
  special: Partial<Record<Special, number>>;
}

const SPECIAL = ['deck', 'notetype', 'tags', 'guid'] as const;
type Special = (typeof SPECIAL)[number];

const NAMED_SEPARATORS = new Map(
  Object.entries({ comma: ',', semicolon: ';', tab: '\t', space: ' ', pipe: '|', colon: ':' }),
);

const ANKI_LINE =
  /^#(separator|html|columns|deck|tags|notetype|(?:deck|tags|notetype|guid) column):(.*)/gim;
const EXCEL_LINE = /^"?sep=([^"\n])"?[,;\t]*$/im;
const HEAD_LINES = 50;

function separatorNamed(value = ''): string | undefined {
  const named = NAMED_SEPARATORS.get(value.trim().toLowerCase());
  return named ?? /^[^"]$/.exec(value.trim() || value)?.[0];
}

/** Gives the directives, and the text with Excel's line blanked. Anki's are comments to the rows. */
export function readDirectives(text: string): [Directives, string] {
  const lines = text.split('\n', HEAD_LINES);
  const end = lines.findIndex(line => line.trim() !== '' && !line.startsWith('#'));
  const head = (end < 0 ? lines : lines.slice(0, end)).join('\n');
  const values = new Map(
    [...head.matchAll(ANKI_LINE)].map(([, key = '', value]) => [key.toLowerCase(), value]),
  );
  // A spreadsheet that saves such a file pads these lines with separators.
  const valueOf = (key: string): string | undefined =>
    values.get(key)?.replace(/(?<=[^,;\s])[,;\s]+$/, '');

  const special: Directives['special'] = {};
  for (const name of SPECIAL) {
    const column = Number(valueOf(`${name} column`));
    if (Number.isInteger(column) && column > 0) special[name] = column - 1;
  }

  const excel = EXCEL_LINE.exec(lines[end] ?? '');
  const directives = {
    separator: excel?.[1] ?? separatorNamed(valueOf('separator')),
    isAnki: values.size > 0,
    isHtml: valueOf('html')?.trim().toLowerCase() === 'true',
    columns: values.get('columns'),
    deck: valueOf('deck'),
    noteType: valueOf('notetype'),
    special,
  };
  return [directives, excel ? text.replace(EXCEL_LINE, '') : text];
}
