import { WAITING_LANES } from '../../../models/cards/lanes';
import type { Entry, Words } from '../../../models/import/plan';
import { importedRecords, type Placement, type WaitingLine } from '../../../models/import/records';
import { cardsIn } from '../../../models/quiz';
import type { Day } from '../../../shared/days';
import type { OnProgress } from '../../../shared/progress';
import { IN_LIST, type Sql } from '../../database/sql';
import { chooseLimit } from '../../journal/actions/schedule';
import { applyOwn } from '../../journal/apply';
import { deviceValue } from '../../journal/device';
import { unitedCategories } from '../../journal/queries/categories';
import { countDue } from '../../journal/queries/decks';
import { getLimits } from '../../journal/queries/settings';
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
  /** Its cards that are among today's new ones. */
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

export const getWaitingLine = (sql: Sql): Promise<WaitingLine> =>
  sql.json(
    `SELECT json_object('count', count(*), 'lastDay', max(iif(lane = 'waiting', dueDate, NULL)))
     FROM cards WHERE lane ${IN_LIST}`,
    [JSON.stringify(WAITING_LANES)],
  );

export async function importEntries(
  tx: Transaction,
  { entries, placement, onProgress }: ImportJob,
): Promise<Imported> {
  const [{ shown }, line, { newCards }] = await Promise.all([
    unitedCategories(tx.sql),
    getWaitingLine(tx.sql),
    getLimits(tx.sql),
  ]);
  const { pace = newCards } = placement;
  if (pace !== newCards) await chooseLimit(tx, { name: 'newCards', limit: pace });
  const due = async (): Promise<number> => cardsIn(await countDue(tx.sql, tx.today));
  const dueBefore = await due();

  const { categories, notions } = importedRecords(entries, { ...placement, pace }, shown, line, tx);
  await applyOwn(tx, 'categories', categories);
  // Oldest first, so that the indexes grow at their ends.
  await inSteps([...notions].reverse(), onProgress, some => applyOwn(tx, 'notions', some));
  lastImport.set(tx, {
    day: tx.today,
    notionIds: notions.map(({ id }) => id),
    categoryIds: categories.map(({ id }) => id),
  });
  return { count: notions.length, dueToday: (await due()) - dueBefore };
}
