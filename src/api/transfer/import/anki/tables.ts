import type { CardRow, NoteRow } from '../../../../models/import/anki/collection';
import { MAX_NOTE_LENGTH } from '../../../../models/import/anki/filling';
import type { LogRow } from '../../../../models/import/anki/reviewLog';
import { awaitedLater } from '../../../../shared/awaitedLater';
import { UserError } from '../../../../shared/errors';
import { strings } from '../../../../shared/strings';
import type { Foreign } from '../../../database/foreign';
import { asInteger, asText } from './schemas';

// The tables that are alike in every version.

const MAX_CARDS = 100_000;
const PAGES = { notes: 2000, revlog: 20_000 };

const integers = (...columns: string[]): string => columns.map(asInteger).join(', ');

export async function readCards(db: Foreign): Promise<CardRow[]> {
  // A card in a filtered deck has its own deck and place in `odid` and `odue`.
  const cards = await db.rows<CardRow>(
    `${integers('id', 'nid', 'iif(odid, odid, did)', 'ord', 'queue')},
     iif(type = 0, ${asInteger('iif(odid, odue, due)')}, NULL)`,
    '(SELECT * FROM cards LIMIT ?)',
    [MAX_CARDS + 1],
  );
  if (cards.length > MAX_CARDS) throw new UserError(strings.anki.refused.tooManyCards(MAX_CARDS));
  if (cards.length === 0) throw new UserError(strings.anki.refused.empty);
  return cards;
}

/** Hands over a table in pages, by rising id, which is its first column. */
async function inPages<Row extends [number, ...unknown[]]>(
  db: Foreign,
  table: keyof typeof PAGES,
  columns: string,
  take: (rows: Row[]) => Promise<void>,
): Promise<void> {
  const pageAfter = (id: number): Promise<Row[]> =>
    db.rows(
      columns,
      `(SELECT * FROM ${table} WHERE id > ? AND id <= ${Number.MAX_SAFE_INTEGER} ORDER BY id LIMIT ?)`,
      [id, PAGES[table]],
    );
  let after = Number.MIN_SAFE_INTEGER;
  for (let next: Promise<Row[]> | undefined = pageAfter(after); next;) {
    const rows: Row[] = await next;
    const last = rows[PAGES[table] - 1]?.[0] ?? after;
    // SQLite reads the next page meanwhile.
    next = last > after ? awaitedLater(pageAfter((after = last))) : undefined;
    await take(rows);
  }
}

export const readNotes = (db: Foreign, take: (rows: NoteRow[]) => Promise<void>): Promise<void> =>
  inPages(
    db,
    'notes',
    `${asInteger('id')}, ${asText('guid')}, ${asInteger('mid')}, ${asText('tags')},
     iif(octet_length(flds) > ${MAX_NOTE_LENGTH}, NULL, ${asText('flds')})`,
    take,
  );

export const readLog = (db: Foreign, take: (rows: LogRow[]) => Promise<void>): Promise<void> =>
  inPages(db, 'revlog', integers('id', 'cid', 'ease', 'factor', 'type'), take);
