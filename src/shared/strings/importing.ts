import { cardCount, counted, notionCount, number } from './counting';

const answerCount = counted('answer');
const lineCount = counted('line has', 'lines have');

const notionsOrAnswers = (notions: number, answers: number): string =>
  notions === 0 && answers > 0 ? answerCount(answers) : notionCount(notions);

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
    'An Anki package, a list from a spreadsheet, or Markdown notes with their pictures, also as a zip.',
  chooseFile: 'Choose file',
  fromRows: 'Or paste rows',
  aboutRows: 'One notion on each line: its title, then a tab, a comma or a dash, then its body.',
  rows: 'Rows',
  rowsExample: 'el perro, the dog\nel gato, the cat',
  pastedRows: 'Pasted rows',
  fileCount: counted('file'),
  reading: 'Reading…',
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
  ownSeparators: 'Or type them. \\t is a tab, and \\n a line break.',
  betweenCells: 'Between cells',
  betweenRows: 'Between rows',
  useSeparators: 'Use these',
  withRowSeparator: (cells: string, rows: string): string => `${cells}, and rows end at ${rows}`,
  joinsRows: 'Join lines to the row above',
  aboutJoining: (count: number): string => `${lineCount(count)} no separator.`,
  html: 'Read HTML as formats',
  aboutHtml: 'Older versions of Anki export bold text as <b>, and so on.',
  reversedTypes: 'Note types with a reverse card',
  header: 'First row is a header',
  decks: 'Decks become categories',
  folders: 'Folders become categories',
  history: 'Take the history',
  aboutHistory: (count: number): string =>
    `${answerCount(count)}. A shared deck may hold its author’s.`,
  adaptive: 'Use the adaptive schedule',
  aboutAdaptive: 'For all your cards. Leitner would ask well-known ones every 16 days.',
  unmarked: 'Quiz notes with no highlight',
  aboutUnmarked: (count: number): string =>
    `${counted('note has', 'notes have')(count)} none. Otherwise such notes come in stopped.`,
  bringBack: 'Bring back deleted notions',
  aboutBringBack: (count: number): string => `You deleted ${number(count)} of these earlier.`,
  summary: (cards: number, stopped: number, files: number): string =>
    [
      cardCount(cards),
      stopped > 0 && `${number(stopped)} stopped`,
      files > 0 && counted('media file')(files),
    ]
      .filter(Boolean)
      .join(' · '),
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
    `A list holds no pictures or sounds, so they are missing from ${notionCount(count)}. An Anki package brings them.`,
  tags: 'Anki’s tags are left out.',
  mayBeHeading: (line: number): string =>
    `Line ${line} may be a heading. “First row is a header” leaves it out.`,
  otherColumns: (count: number): string =>
    `${counted('other column is', 'other columns are')(count)} left out.`,
  staysDeleted: (count: number): string =>
    `${notionCount(count)} that you deleted ${count === 1 ? 'stays' : 'stay'} deleted.`,
  rowsLeftOut: (count: number): string => `${counted('row')(count)} will be left out.`,
  leftOut: (count: number): string =>
    `${counted('note or file', 'notes or files')(count)} will be left out.`,
  wereLeftOut: (count: number): string =>
    `${counted('note or file was', 'notes or files were')(count)} left out.`,
  line: (line: number): string => `Line ${line}`,
  cause: (where: string, cause: string): string =>
    `${where}: ${cause.replace(/^Its?\b/, word => word.toLowerCase())}`,
  missing: (name: string): string => `[missing: ${name}]`,
  noFile: 'it is not among the files.',
  showMore: 'Show more',
  nothingNew: 'Nothing new to import.',
  nothingNewHint: 'Check the columns below, or choose another list.',
  allHere: 'Your journal has all that can come in from it.',
  start: (notions: number, answers: number): string =>
    `Import ${notionsOrAnswers(notions, answers)}`,
  importing: 'Importing…',
  notImported: (cause = ''): string => `Nothing was imported. ${cause}`,
  cancelled: 'Cancelled. Nothing was changed.',
  imported: (notions: number, answers: number): string =>
    `Imported ${notionsOrAnswers(notions, answers)}.`,
  withAnswers: (count: number): string => `Their history has ${answerCount(count)}.`,
  dueToday: (count: number): string =>
    count === 0
      ? 'Nothing from it is due today.'
      : `${counted('card is', 'cards are')(count)} due today.`,
  last: 'Last import',
  aboutLast: (notions: number, answers: number, date: string): string =>
    `${notionsOrAnswers(notions, answers)} on ${date}.`,
  undoLast: 'Undo this import',
  undoTitle: 'Undo this import?',
  willRemove: (notions: number, answers: number): string =>
    `${notionsOrAnswers(notions, answers)} will be deleted.`,
  ownAnswersGo: (count: number): string =>
    `${answerCount(count)} that you gave here will go with them.`,
  willKeep: (count: number): string => `${notionCount(count)} that you have changed will stay.`,
  settingsGoBack: 'The settings that the import changed will be as before.',
  undo: 'Undo',
  undoing: 'Undoing the import…',
  undone: (removed: number, answers: number, kept: number): string =>
    `Removed ${notionsOrAnswers(removed, answers)}${kept > 0 ? `, and kept ${number(kept)} that you had changed` : ''}.`,
  wrongFile: {
    backup: 'This is a backup. Bring it in with Restore, in Settings.',
    workbook:
      'This is a workbook or another office document. Save its sheet as “CSV UTF-8”, or copy its cells and paste them here.',
    document:
      'This is a document, which Import cannot read. Copy its text, and paste it into a notion or, if it is a list, here.',
    database: 'This is a database. In Anki, use File > Export to make a package (.apkg) of it.',
    media:
      'This is a picture, a sound or a video. Add a picture with Picture in the editor, or choose it together with the Markdown notes that show it.',
    otherArchive:
      'This is an archive, but not a zip. Unpack it, and choose its files or a zip of them.',
    severalFiles:
      'Only Markdown notes and their pictures can be chosen together. Choose one list or package at a time.',
    nothingInZip:
      'This zip holds no Anki collection and no Markdown notes, and is not a single list.',
  },
  refused: {
    sourceTooLarge: (gigabytes: number): string =>
      `That is too much for one import: the limit is ${gigabytes} GB. Import it in parts.`,
    empty: 'The list has no rows.',
    tooLarge: (megabytes: number): string =>
      `The list is too large: the limit is ${megabytes} MB. Import it in parts.`,
    tooManyRows: (limit: number): string =>
      `The list has more than ${number(limit)} rows. Import it in parts.`,
    tooManyColumns: (limit: number): string =>
      `The list has more than ${limit} columns. It needs one row for each notion.`,
    notUtf8:
      'The file is not UTF-8 text. From a spreadsheet, save it as “CSV UTF-8”; from Anki, export a package. Or copy its rows and paste them here.',
  },
  unusable: {
    aboveTable: 'it stands above the table.',
    repeatedHeader: 'it repeats the header.',
    openQuote: 'a quotation mark is never closed.',
    controlCharacter: 'it holds characters that are not text.',
    tooWide: 'it has too many columns. Put quotes around text that holds the separator.',
    noTitle: 'it has no title.',
    lostPicture: 'the picture that it asks about could not be read.',
    longTitle: (limit: number): string => `its title is longer than ${limit} characters.`,
    largeBody: (kilobytes: number): string => `its body is larger than ${kilobytes} KB.`,
  },
} as const;
