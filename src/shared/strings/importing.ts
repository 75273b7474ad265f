import { cardCount, counted, notionCount, number } from './counting';

const rowCount = counted('row');

const SEPARATOR_NAMES: Record<string, string> = {
  '': 'None',
  '\t': 'Tab',
  ',': 'Comma',
  ';': 'Semicolon',
  '|': 'Vertical bar',
  ' - ': 'Hyphen',
  ' – ': 'Dash',
  ' — ': 'Long dash',
  ' = ': 'Equals sign',
  ': ': 'Colon',
};

export const importing = {
  title: 'Import',
  fromFile: 'From a file',
  aboutFile:
    'A CSV or TSV from a spreadsheet, or Anki’s “Notes in Plain Text”. Pictures, audio and .apkg files cannot be imported yet.',
  chooseFile: 'Choose file',
  fromRows: 'Or paste rows',
  aboutRows: 'One notion on each line: its title, then a tab, a comma or a dash, then its body.',
  rows: 'Rows',
  rowsExample: 'el perro, the dog\nel gato, the cat',
  pastedRows: 'Pasted rows',
  preview: 'Preview',
  cardOf: (place: number, count: number): string => `${number(place)} of ${number(count)}`,
  previous: 'Previous notion',
  next: 'Next notion',
  columns: 'Columns',
  titleColumn: 'Title',
  bodyColumn: 'Body',
  noColumn: 'None',
  column: (place: number): string => `Column ${place}`,
  separator: 'Separator',
  separatorName: (separator: string): string => SEPARATOR_NAMES[separator] ?? separator,
  header: 'First row is a header',
  decks: 'Decks become categories',
  bothWays: 'Both ways',
  aboutBothWays: 'Also ask for each title from its body.',
  pace: 'New each day',
  paceName: (perDay: number): string => (Number.isFinite(perDay) ? `${perDay}` : 'All'),
  reservedDeck: (name: string): string => `${name} (deck)`,
  allDue: 'All are due today.',
  lastDue: (date: string): string => `At this pace, the last ones are first asked on ${date}.`,
  behind: (count: number): string => `They follow ${cardCount(count)} that you imported earlier.`,
  duplicates: (count: number): string => `${counted('duplicate')(count)} skipped.`,
  media: (count: number): string =>
    `Pictures and audio cannot be imported yet, and are left out of ${notionCount(count)}.`,
  tags: 'Anki’s tags are left out.',
  otherColumns: (count: number): string =>
    `${counted('other column is', 'other columns are')(count)} left out.`,
  leftOut: (count: number): string => `${rowCount(count)} will be left out.`,
  line: (line: number, cause: string): string => `Line ${line}: ${cause}`,
  missing: (name: string): string => `[missing: ${name}]`,
  noFile: 'it is not among the files.',
  showMore: 'Show more',
  nothingNew: 'Nothing new to import.',
  nothingNewHint: 'Check the columns below, or choose another list.',
  start: (count: number): string => `Import ${notionCount(count)}`,
  importing: 'Importing…',
  notImported: (cause = ''): string => `Nothing was imported. ${cause}`,
  imported: (count: number): string => `Imported ${notionCount(count)}.`,
  dueToday: (count: number): string =>
    count === 0
      ? 'They wait their turn as new cards.'
      : `${number(count)} ${count === 1 ? 'is' : 'are'} due today.`,
  last: 'Last import',
  aboutLast: (count: number, date: string): string => `${notionCount(count)} on ${date}.`,
  undoLast: 'Undo this import',
  undoTitle: 'Undo this import?',
  aboutUndo: 'Its notions will be deleted, except any that you have edited or moved since.',
  undo: 'Undo',
  undoing: 'Undoing the import…',
  undone: (removed: number, kept: number): string =>
    `Removed ${notionCount(removed)}${kept > 0 ? `, and kept ${number(kept)} that you had changed` : ''}.`,
  refused: {
    empty: 'The list has no rows.',
    tooLarge: (megabytes: number): string =>
      `The list is too large: the limit is ${megabytes} MB. Import it in parts.`,
    tooManyRows: (limit: number): string =>
      `The list has more than ${number(limit)} rows. Import it in parts.`,
    tooManyColumns: (limit: number): string =>
      `The list has more than ${limit} columns. It needs one row for each notion.`,
    notUtf8:
      'The file is not UTF-8 text. From a spreadsheet, save it as “CSV UTF-8”; from Anki, export “Notes in Plain Text”. Or copy its rows and paste them here.',
  },
  unusable: {
    aboveTable: 'it stands above the table.',
    repeatedHeader: 'it repeats the header.',
    openQuote: 'a quotation mark is never closed.',
    controlCharacter: 'it holds characters that are not text.',
    tooWide: 'it has too many columns. Put quotes around text that holds the separator.',
    noTitle: 'it has no title.',
    onlyMedia: 'its title has no text, and pictures and audio cannot be imported yet.',
    longTitle: (limit: number): string => `its title is longer than ${limit} characters.`,
    largeBody: (kilobytes: number): string => `its body is larger than ${kilobytes} KB.`,
  },
} as const;
