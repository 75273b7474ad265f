import type { NotionSummary } from '../../../models/notion';
import type { Notion } from '../../../models/records';
import type { Sql } from '../../database/sql';
import { HAS_OWNER } from '../device';

/** A notion as it is shown: in a category that exists. */
export interface StoredNotion
  extends Omit<Notion, 'categoryId'>, Pick<NotionSummary, 'categoryId' | 'syncState'> {
  timesReviewed: number;
  hasDraft: boolean;
  /** A conflict copy of it that is not yet settled. */
  copyId: string | null;
}

/** An SQL expression for the `SyncState` of a row of `notions`. */
const SYNC_STATE = `CASE
  WHEN isCopy THEN 'conflict'
  WHEN NOT ${HAS_OWNER} THEN NULL
  WHEN EXISTS (SELECT 1 FROM outbox WHERE outbox.key = recordKey) THEN 'pending'
  ELSE 'synced' END`;

/** Joins a row of `notions` to the id that `id` gives, through the records' index. */
export const joinNotion = (id: string): string =>
  `CROSS JOIN records ON kind = 'notions' AND records.id = ${id}
   CROSS JOIN notions ON recordKey = records.key`;

/** What `storedNotion` needs of a row of `notions` joined to its record. */
export const NOTION_COLUMNS = `json, categoryId, timesReviewed, ${SYNC_STATE} AS syncState,
  EXISTS (SELECT 1 FROM drafts WHERE slot = notions.id) AS hasDraft,
  (SELECT id FROM notions AS copy WHERE copy.copyOf = notions.id AND copy.isCopy) AS copyId`;

export interface NotionColumns extends Pick<
  StoredNotion,
  'categoryId' | 'timesReviewed' | 'syncState' | 'copyId'
> {
  json: string;
  hasDraft: 0 | 1;
}

export const storedNotion = ({ json, hasDraft, ...derived }: NotionColumns): StoredNotion => ({
  ...JSON.parse(json),
  ...derived,
  hasDraft: hasDraft === 1,
});

/** Null if it is deleted or has never been here. */
export async function getNotion(sql: Sql, id: string): Promise<StoredNotion | null> {
  const row = await sql.get<NotionColumns>(
    `SELECT ${NOTION_COLUMNS} FROM (SELECT ? AS wanted) ${joinNotion('wanted')}`,
    [id],
  );
  return row ? storedNotion(row) : null;
}
