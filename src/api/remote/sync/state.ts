import type { Sql } from '../../database/sql';
import { deviceValue, owner, reminderChoice, type Owner } from '../../journal/device';
import type { Writer } from '../../journal/transaction';
import { forgetServersFiles } from '../files/state';

export interface Cursor {
  /** Every commit up to this one has been pulled. */
  since: string | null;
  /** The latest commit that the server has spoken of. */
  seen: string | null;
}

export const cursor = deviceValue<Cursor>('cursor', null);

export const getCursor = async (sql: Sql): Promise<Cursor> =>
  (await cursor.get(sql)) ?? { since: null, seen: null };

/** A record that sync passes over, so that it blocks no other. */
export interface SetAside {
  kind: string;
  id: string;
  reason: string;
  /** Its title or name, if it is here and has one. */
  name: string | null;
}

/** Takes nothing for known of the server: all is pulled again, and what it lacks is pushed. */
export async function forgetServer(writer: Writer): Promise<void> {
  const { sql, changed } = writer;
  sql.run('DELETE FROM revisions');
  sql.run('DELETE FROM setAside');
  sql.run(
    `INSERT INTO outbox (key) SELECT key FROM records WHERE true
     ON CONFLICT DO UPDATE SET base = NULL WHERE base IS NOT NULL`,
  );
  cursor.set(writer, null);
  forgetServersFiles(writer);
  const reminder = await reminderChoice.get(sql);
  if (reminder?.time) reminderChoice.set(writer, { ...reminder, isUnsent: true });
  changed.add('outbox').add('synced');
}

/** Gives the journal, whole, to an account. Signing in again as its owner changes nothing. */
export async function adoptJournal(writer: Writer, account: Owner): Promise<void> {
  const previous = await owner.get(writer.sql);
  if (previous && previous.id !== account.id) await forgetServer(writer);
  // Without an owner, files are not queued.
  if (!previous) forgetServersFiles(writer);
  owner.set(writer, account);
}

/** How many records the server does not have yet. */
export const countWaiting = (sql: Sql): Promise<number> => sql.json('SELECT count(*) FROM outbox');

export const listSetAside = (sql: Sql): Promise<SetAside[]> =>
  sql.all(
    `SELECT kind, id, reason, nullif(coalesce(json ->> 'title', json ->> 'name'), '') AS name
     FROM setAside LEFT JOIN records USING (kind, id)`,
  );

/** Gives those that were set aside another chance, in either direction. */
export async function retrySetAside(writer: Writer): Promise<void> {
  if ((await listSetAside(writer.sql)).length === 0) return;
  writer.sql.run('DELETE FROM setAside');
  cursor.set(writer, { ...(await getCursor(writer.sql)), since: null });
  writer.changed.add('outbox').add('synced');
}
