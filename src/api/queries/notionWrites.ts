import { v4 as uuid } from 'uuid';
import { bodyText, previewOf } from '../../models/body/bodyText';
import { UNCATEGORIZED } from '../../models/category';
import { unreviewed } from '../../models/leitner';
import { sameContent, type Notion, type NotionEdit } from '../../models/notion';
import { notionSchema } from '../../models/schemas';
import { fold } from '../../models/text/search';
import { localDay } from '../../shared/days';
import { IN_LIST, insertAll, type Sql } from '../database/sql';
import { liveCategoryId } from './categoryReads';
import { discardDraft } from './drafts';
import { indexedGrams } from './grams';
import { withKeys } from './notionKeys';
import { getNotion } from './notionReads';

/** Creates, replaces or revives notions, with all that is derived from them. Reviews are kept. */
export async function putNotions(sql: Sql, notions: Notion[]): Promise<void> {
  const rows = (await withKeys(sql, notions)).map(notion => {
    const text = bodyText(notion.bodyHtml);
    const foldedText = fold(`${notion.title}\n${text}`);
    return {
      ...notion,
      ...unreviewed(notion.localDate),
      preview: previewOf(text),
      foldedText,
      rowid: notion.key,
      grams: indexedGrams(foldedText),
    };
  });

  await insertAll(
    sql,
    'notions',
    // prettier-ignore
    ['key', 'id', 'categoryId', 'title', 'preview', 'createdAt', 'localDate', 'updatedAt',
     'box', 'dueDate', 'timesReviewed', 'timesForgotten'],
    rows,
    `ON CONFLICT DO UPDATE SET categoryId = excluded.categoryId, title = excluded.title,
       preview = excluded.preview, updatedAt = excluded.updatedAt, deletedAt = NULL`,
  );
  await dropBodies(sql, IN_LIST, JSON.stringify(rows.map(({ key }) => key)));
  await insertAll(sql, 'bodies', ['key', 'foldedText', 'bodyHtml'], rows);
  await insertAll(sql, 'searchIndex', ['rowid', 'grams'], rows);
}

async function dropBodies(sql: Sql, keyCondition: string, param: string): Promise<void> {
  await sql.run(`DELETE FROM searchIndex WHERE rowid ${keyCondition}`, [param]);
  await sql.run(`DELETE FROM bodies WHERE key ${keyCondition}`, [param]);
}

/** Saves the editor's content and drops its draft. */
export async function saveNotion(sql: Sql, { id, content }: NotionEdit, now: Date): Promise<void> {
  const valid = notionSchema.validateSync(content);
  const saved = { ...valid, categoryId: await liveCategoryId(sql, valid.categoryId) };
  const existing = id === undefined ? null : await getNotion(sql, id);
  const origin = existing ?? { id: uuid(), createdAt: now.toISOString(), localDate: localDay(now) };

  if (!existing || !sameContent(existing, saved)) {
    await putNotions(sql, [{ ...origin, ...saved, updatedAt: now.toISOString() }]);
  }
  await discardDraft(sql, id);
}

/** Picks live notions: one by its id, or all of a category. */
export type Selection = { by: 'id' | 'categoryId'; value: string };

const matching = ({ by }: Selection): string => `${by} = ? AND deletedAt IS NULL`;

export async function moveNotions(
  sql: Sql,
  { selection, to }: { selection: Selection; to: string },
  now: Date,
): Promise<void> {
  // Otherwise an older draft would move its notion back when it is saved.
  await sql.run(
    `UPDATE drafts SET categoryId = ? WHERE slot IN (SELECT id FROM notions WHERE ${matching(selection)})`,
    [to, selection.value],
  );
  await sql.run(
    `UPDATE notions SET categoryId = ?, updatedAt = ? WHERE ${matching(selection)} AND categoryId <> ?`,
    [to, now.toISOString(), selection.value, to],
  );
}

/** Leaves tombstones: the ids and dates stay, the content goes. */
export async function deleteNotions(sql: Sql, selection: Selection, now: Date): Promise<void> {
  const selected = (column: string): string =>
    `IN (SELECT ${column} FROM notions WHERE ${matching(selection)})`;
  await dropBodies(sql, selected('key'), selection.value);
  await sql.run(`DELETE FROM drafts WHERE slot ${selected('id')}`, [selection.value]);
  await sql.run(
    `UPDATE notions SET title = '', preview = '', categoryId = ?, updatedAt = ?, deletedAt = ?
     WHERE ${matching(selection)}`,
    [UNCATEGORIZED, now.toISOString(), now.toISOString(), selection.value],
  );
}
