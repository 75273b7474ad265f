import { BACKUP_FORMAT } from '../backup/format';

// Which reader some files are for, or why they are for none.

export type WrongFile =
  | 'backup'
  | 'workbook'
  | 'document'
  | 'database'
  | 'media'
  | 'otherArchive'
  | 'severalFiles'
  | 'nothingInZip';

export type FileKind = 'package' | 'notes' | 'list' | WrongFile;

/** As much of a file as tells what it is. */
export const HEAD_BYTES = 4096;

export const NOTE_NAME = /\.(md|markdown)$/i;
const LIST = /\.(csv|tsv|txt)$/i;

/** The first that any path matches decides. */
const ZIP_KINDS: [RegExp, FileKind][] = [
  [/(^|\/)collection\.anki(2|21|21b)$/, 'package'],
  [/^backup\.json$/, 'backup'],
  [/^xl\/workbook\.|^Index\/.*\.iwa$|^mimetype$/, 'workbook'],
  [/^\[Content_Types\]\.xml$/, 'document'],
  [NOTE_NAME, 'notes'],
];

/** A zip that holds one list is taken for that list. */
export function kindOfZip(paths: string[]): FileKind {
  const [, kind] = ZIP_KINDS.find(([pattern]) => paths.some(path => pattern.test(path))) ?? [];
  return kind ?? (paths.length === 1 && LIST.test(paths[0]!) ? 'list' : 'nothingInZip');
}

export const kindOfSeveral = (names: string[]): FileKind =>
  names.some(name => NOTE_NAME.test(name)) ? 'notes' : 'severalFiles';

/** Each byte stands as one character. */
/* eslint-disable no-control-regex -- signatures have such bytes */
const SIGNATURES: [RegExp, FileKind][] = [
  [new RegExp(`^\\W*\\{[^]*"format"\\s*:\\s*"${BACKUP_FORMAT}"`), 'backup'],
  [/^\xd0\xcf\x11\xe0/, 'workbook'],
  [/^%PDF-|^\{\\rtf/, 'document'],
  [/^SQLite format 3\0/, 'database'],
  [/^Rar!\x1a|^7z\xbc\xaf|^\x1f\x8b/, 'otherArchive'],
  [/^\x89PNG|^\xff\xd8\xff|^GIF8[79]a|^RIFF[^]{4}(WEBP|WAVE)|^ID3[\0-\x04]|^\0\0\0.ftyp/, 'media'],
  [/^(\xef\xbb\xbf)?---\s*\n[\w-]+:[^]*\n---\s*\n/, 'notes'],
];
/* eslint-enable no-control-regex */

/** A row of a Markdown table, or a blank line. */
const TABLE_LINE = /^(\xef\xbb\xbf)?\s*(\||$)/;

/** Nothing in a text tells a note from a typed list, so there its name does. */
export function kindOfFile(name: string, head: Uint8Array): FileKind {
  const text = String.fromCharCode(...head);
  const [, kind] = SIGNATURES.find(([pattern]) => pattern.test(text)) ?? [];
  const isTable = text.split('\n').every(line => TABLE_LINE.test(line));
  return kind ?? (NOTE_NAME.test(name) && !isTable ? 'notes' : 'list');
}
