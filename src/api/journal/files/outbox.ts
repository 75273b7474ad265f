import { IN_LIST, runOver, type Sql } from '../../database/sql';
import { HAS_OWNER } from '../device';
import type { Writer } from '../transaction';

// The files that the server may lack, each with a notion that named it. A row outlives that use:
// another device may have edited the notion meanwhile, and its edit would still show the file.

export interface FileUse {
  hash: string;
  recordKey: number;
  /** False while the server is only to be asked, as it probably has the file. */
  isUnsent: boolean;
}

/** `edits` rises with each change of the notion, so an answer about an earlier one settles nothing. */
export type QueuedFile = [hash: string, recordKey: number, edits: number];

const AGAIN =
  'ON CONFLICT DO UPDATE SET edits = edits + 1, isUnsent = isUnsent OR excluded.isUnsent';

/** Any change of a notion queues its files, since the server may have purged them. */
export const queueFiles = ({ sql }: Writer, uses: FileUse[]): void =>
  runOver(
    sql,
    `INSERT INTO fileOutbox (hash, recordKey, isUnsent)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM jsonb_each(?) WHERE ${HAS_OWNER} ${AGAIN}`,
    uses.map(({ hash, recordKey, isUnsent }) => [hash, recordKey, isUnsent]),
  );

export function queueAllFiles({ sql, changed }: Writer): void {
  sql.run(
    `INSERT INTO fileOutbox (hash, recordKey, isUnsent)
     SELECT hash, recordKey, true FROM notionFiles WHERE true ${AGAIN}`,
  );
  changed.add('files');
}

/** For an import that is undone: what it has not sent yet is never sent, and can be cleaned up. */
export function unqueueFilesOf({ sql, changed }: Writer, notionIds: string[]): void {
  runOver(
    sql,
    `DELETE FROM fileOutbox WHERE recordKey IN (
       SELECT key FROM records WHERE kind = 'notions' AND id ${IN_LIST})`,
    notionIds,
  );
  changed.add('fileOutbox');
}

/** For files that this device cannot send: it gives up those that no notion shows, and names them. */
export async function unqueueUnused({ sql, changed }: Writer, hashes: string[]): Promise<string[]> {
  const rows = await sql.all<{ hash: string }>(
    `DELETE FROM fileOutbox WHERE hash ${IN_LIST} AND hash NOT IN (SELECT hash FROM notionFiles)
     RETURNING hash`,
    [JSON.stringify(hashes)],
  );
  if (rows.length > 0) changed.add('fileOutbox');
  return rows.map(({ hash }) => hash);
}

export interface FileQueue {
  /** Those whose notion the server has. Before that, it could not know that it lacks them. */
  ready: QueuedFile[];
  total: number;
}

export const getFileQueue = (sql: Sql): Promise<FileQueue> =>
  sql.json(
    `SELECT json_object('total', count(*), 'ready', json_group_array(json_array(hash, recordKey, edits))
       FILTER (WHERE recordKey NOT IN (SELECT key FROM outbox))) FROM fileOutbox`,
  );

/** Takes out of the queue what the server has, or has no use for. */
export function settleFiles({ sql, changed }: Writer, files: QueuedFile[]): void {
  runOver(
    sql,
    `DELETE FROM fileOutbox WHERE (hash, recordKey, edits) IN (
       SELECT value ->> 0, value ->> 1, value ->> 2 FROM jsonb_each(?))`,
    files,
  );
  changed.add('fileOutbox');
}

export function markUnsent({ sql, changed }: Writer, hashes: string[]): void {
  runOver(
    sql,
    `UPDATE fileOutbox SET isUnsent = true WHERE NOT isUnsent AND hash ${IN_LIST}`,
    hashes,
  );
  changed.add('fileOutbox');
}

/** Whether or not they are on this device. */
export const listUnsentFiles = (sql: Sql): Promise<string[]> =>
  sql.json('SELECT json_group_array(DISTINCT hash) FROM fileOutbox WHERE isUnsent');
