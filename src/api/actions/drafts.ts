import type { NotionEdit } from '../../models/notion';
import { IN_LIST, runOver } from '../database/sql';
import type { Writer } from '../journal/transaction';
import { slotOf } from '../queries/drafts';

export async function keepDraft({ sql, changed }: Writer, draft: NotionEdit): Promise<void> {
  await sql.run('REPLACE INTO drafts VALUES (?, ?)', [
    slotOf(draft.base?.id),
    JSON.stringify(draft),
  ]);
  changed.add('drafts');
}

export async function discardDrafts(
  { sql, changed }: Writer,
  notionIds: (string | undefined)[],
): Promise<void> {
  await runOver(sql, `DELETE FROM drafts WHERE slot ${IN_LIST}`, notionIds.map(slotOf));
  changed.add('drafts');
}
