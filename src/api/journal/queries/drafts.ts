import { contentOf, type NotionContent, type NotionEdit } from '../../../models/notion';
import { isLive, type Notion } from '../../../models/records';
import type { Sql } from '../../database/sql';
import { getRecord } from '../records';
import { unitedCategories } from './categories';

/** Each notion has a slot for one draft, and so has the notion that is not yet saved. */
export const slotOf = (notionId: string | undefined): string => notionId ?? '';

export interface EditorStart {
  /** What the edit is made from, to be handed back with drafts and with Save. */
  base: Notion | null;
  /** The base's content. */
  saved: NotionContent | null;
  draft: NotionContent | null;
}

export interface WaitingDraft {
  /** Null for a new notion. */
  notionId: string | null;
  title: string;
}

export const listDrafts = (sql: Sql): Promise<WaitingDraft[]> =>
  sql.all(
    `SELECT nullif(slot, '') AS notionId, json ->> '$.content.title' AS title
     FROM drafts ORDER BY rowid DESC`,
  );

/** A move made since the draft is the later choice, so the draft follows it. */
function followMove({ base, content }: NotionEdit, current: Notion, to: string): NotionEdit {
  const { categoryId, movedAt } = current;
  return !base || base.movedAt === movedAt
    ? { base, content }
    : { base: { ...base, categoryId, movedAt }, content: { ...content, categoryId: to } };
}

/** A draft keeps the base that it began from, even if its notion has changed or gone since. */
export async function getEditorStart(sql: Sql, id: string | undefined): Promise<EditorStart> {
  const [{ shownId }, current, kept] = await Promise.all([
    unitedCategories(sql),
    id === undefined ? undefined : getRecord(sql, 'notions', id),
    sql.json<NotionEdit | null>(
      `SELECT coalesce((SELECT json FROM drafts WHERE slot = ?), 'null')`,
      [slotOf(id)],
    ),
  ]);
  const draft = kept && current ? followMove(kept, current, shownId(current.categoryId)) : kept;
  const base = draft ? draft.base : isLive(current) ? current : null;
  return { base, saved: base && contentOf(base, shownId), draft: draft?.content ?? null };
}
