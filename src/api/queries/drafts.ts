import type { NotionContent, NotionEdit } from '../../models/notion';
import type { Sql } from '../database/sql';

/** Each notion has a slot for one draft, and so has the notion that is not yet saved. */
const slotOf = (notionId: string | undefined): string => notionId ?? '';

export const getDraft = async (sql: Sql, id: string | undefined): Promise<NotionContent | null> =>
  (await sql.get('SELECT title, bodyHtml, categoryId FROM drafts WHERE slot = ?', [slotOf(id)])) ??
  null;

export const keepDraft = (sql: Sql, { id, content }: NotionEdit): Promise<void> =>
  sql.run('REPLACE INTO drafts (slot, title, bodyHtml, categoryId) VALUES (?, ?, ?, ?)', [
    slotOf(id),
    content.title,
    content.bodyHtml,
    content.categoryId,
  ]);

export const discardDraft = (sql: Sql, id: string | undefined): Promise<void> =>
  sql.run('DELETE FROM drafts WHERE slot = ?', [slotOf(id)]);
