import type { NotionEdit } from '../../../models/notion';
import { IN_LIST, runOver } from '../../database/sql';
import { slotOf } from '../queries/drafts';
import type { Writer } from '../transaction';

export function keepDraft({ sql, changed }: Writer, draft: NotionEdit): void {
  sql.run('REPLACE INTO drafts VALUES (?, ?)', [slotOf(draft.base?.id), JSON.stringify(draft)]);
  changed.add('drafts');
}

export function discardDrafts({ sql, changed }: Writer, notionIds: (string | undefined)[]): void {
  runOver(sql, `DELETE FROM drafts WHERE slot ${IN_LIST}`, notionIds.map(slotOf));
  changed.add('drafts');
}
