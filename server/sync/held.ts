import { sql } from 'kysely';
import { chunks } from '../database/bulk';
import { compiledOnce } from '../database/compiled';
import type { Queries } from '../database/types';
import type { Incoming } from './incoming';
import type { Counted } from './usage';

/** What the server has under a pushed record's id. */
export interface Held extends Counted {
  key: string;
  purged: number;
}

export interface Write {
  record: Incoming;
  replaced?: Held;
}

export const keysOf = (records: { key: string }[]): string[] => records.map(({ key }) => key);

const selectHeld = compiledOnce((db, keys: string[]) =>
  db
    .selectFrom('records')
    .select(['key', 'revision', 'bytes', 'deleted'])
    .select(sql<number>`cast(json is null as integer)`.as('purged'))
    .where('key', 'in', keys),
);

/** Each record, with what it would replace. */
export async function withHeld(db: Queries, records: Incoming[]): Promise<Write[]> {
  const held = new Map<string, Held>();
  for (const keys of chunks(keysOf(records))) {
    for (const row of await selectHeld(db, keys)) held.set(row.key, row);
  }
  return records.map(record => ({ record, replaced: held.get(record.key) }));
}
