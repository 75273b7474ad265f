import { chunks } from '../database/bulk';
import type { Queries } from '../database/types';
import { withHeld, type Write } from './held';
import { keyOf, partsOf } from './keys';

// A purged notion's answers go from the server, and stay on the devices that have them.

/** The kind of a row that asks devices for a notion's answers. No record's kind has a hyphen. */
export const REVIVED = 'revived-notions';

/** A row of its own, so that it also reaches a device that next pulls after further edits. */
export const revivalsIn = (db: Queries, accountId: string, writes: Write[]): Promise<Write[]> =>
  withHeld(
    db,
    writes
      .filter(({ record, replaced }) => record.kind === 'notions' && replaced?.purged)
      .map(({ record }) => keyOf(accountId, REVIVED, partsOf(record.key).id))
      .map(key => ({
        key,
        kind: REVIVED,
        base: 0,
        json: null,
        bytes: key.length,
        deleted: 1,
        notionKey: null,
      })),
  );

/** Answers that come after their notion's purge get one of their own. */
export async function notePurgesAhead(db: Queries, writes: Write[], now: number): Promise<void> {
  const notionKeys = new Set(writes.flatMap(({ record }) => record.notionKey ?? []));
  for (const keys of chunks([...notionKeys])) {
    await db
      .updateTable('records')
      .set({ deletedAt: now })
      .where('key', 'in', keys)
      .where('json', 'is', null)
      .execute();
  }
}
