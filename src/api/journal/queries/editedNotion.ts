import { contentOf, type NotionContent } from '../../../models/notion';
import { isLive, type Notion } from '../../../models/records';
import type { Sql } from '../../database/sql';
import { getRecord } from '../records';
import { unitedCategories } from './categories';

export interface EditedNotion {
  base: Notion;
  saved: NotionContent;
}

/** What an editor would start from now, if there were no draft. Null if the notion is gone. */
export async function getEditedNotion(sql: Sql, id: string): Promise<EditedNotion | null> {
  const [{ shownId }, base] = await Promise.all([
    unitedCategories(sql),
    getRecord(sql, 'notions', id),
  ]);
  return isLive(base) ? { base, saved: contentOf(base, shownId) } : null;
}
