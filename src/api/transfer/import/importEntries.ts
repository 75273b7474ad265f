import type { Entry, Words } from '../../../models/import/plan';
import { importedRecords, type Placement } from '../../../models/import/records';
import type { Day } from '../../../shared/days';
import type { OnProgress } from '../../../shared/progress';
import { IN_LIST, type Sql } from '../../database/sql';
import { applyOwn } from '../../journal/apply';
import { deviceValue } from '../../journal/device';
import { unitedCategories } from '../../journal/queries/categories';
import type { Transaction } from '../../journal/transaction';

const NOTIONS_PER_STEP = 1000;

/** What the last import created, until it is undone. */
export const lastImport = deviceValue<{ day: Day; notionIds: string[]; categoryIds: string[] }>(
  'lastImport',
);

export interface ImportJob {
  entries: Entry[];
  placement: Placement;
  onProgress: OnProgress;
}

export interface Imported {
  count: number;
  dueToday: number;
}

export async function inSteps<T>(
  items: T[],
  onProgress: OnProgress,
  step: (some: T[]) => Promise<unknown>,
): Promise<void> {
  for (let done = 0; done < items.length; done += NOTIONS_PER_STEP) {
    await step(items.slice(done, done + NOTIONS_PER_STEP));
    onProgress(Math.min(1, (done + NOTIONS_PER_STEP) / items.length));
  }
}

/** The notions that have one of the titles, among which any duplicates are. */
export const listNamesakes = (sql: Sql, titles: string[]): Promise<Words[]> =>
  sql.json(
    `SELECT json_group_array(json_object('title', json -> 'title', 'bodyHtml', json -> 'bodyHtml'))
     FROM notions CROSS JOIN records ON records.key = recordKey WHERE json ->> 'title' ${IN_LIST}`,
    [JSON.stringify(titles)],
  );

export async function importEntries(
  tx: Transaction,
  { entries, placement, onProgress }: ImportJob,
): Promise<Imported> {
  const { shown } = await unitedCategories(tx.sql);
  const { categories, notions } = importedRecords(entries, placement, shown, tx);
  await applyOwn(tx, 'categories', categories);
  // Oldest first, so that the indexes grow at their ends.
  await inSteps([...notions].reverse(), onProgress, some => applyOwn(tx, 'notions', some));
  lastImport.set(tx, {
    day: tx.today,
    notionIds: notions.map(({ id }) => id),
    categoryIds: categories.map(({ id }) => id),
  });
  return { count: notions.length, dueToday: Math.min(notions.length, placement.pace) };
}
