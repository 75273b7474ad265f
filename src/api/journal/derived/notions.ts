import { dequal } from 'dequal/lite';
import { isImported, planOf, type CardPlan } from '../../../models/cards/replay';
import { COPY_SUFFIX } from '../../../models/limits';
import { sameText } from '../../../models/notion';
import { isLive, type Notion } from '../../../models/records';
import { IN_LIST, insertAll, runOver, type Sql, type WritingSql } from '../../database/sql';
import { answersWith } from '../records';
import { eraseStaleTexts, queueTexts, retireTexts } from '../search/searchIndex';
import type { Writer } from '../transaction';
import { byNotion } from './answers';
import {
  getSurroundings,
  replaceCards,
  reviewCounts,
  type AnswersOf,
  type Surroundings,
} from './cards';
import { deriveFromMoves } from './categories';
import { type Change } from './change';
import { newNotionKeys } from './notionKeys';
import { tallyLogs, type Log } from './studyDays';

type Keyed = Change<Notion> & { notionKey: number; hadCards: boolean };

/** Adds each notion's row key: the one it has, or a new one. A tombstone that had no row is left out. */
async function withNotionKeys(sql: Sql, changes: Change<Notion>[]): Promise<Keyed[]> {
  const added = changes.filter(({ before, after }) => !isLive(before) && isLive(after));
  const [held, fresh] = await Promise.all([
    sql.json<[recordKey: number, key: number, hasCards: number][]>(
      `SELECT json_group_array(json_array(recordKey, key, hasCards))
       FROM notions WHERE recordKey ${IN_LIST}`,
      [JSON.stringify(changes.filter(({ before }) => isLive(before)).map(({ key }) => key))],
    ),
    newNotionKeys(
      sql,
      added.map(({ after }) => after.createdAt),
    ),
  ]);
  const rows = new Map(
    held.map(([key, notionKey, hasCards]) => [key, { notionKey, hadCards: hasCards === 1 }]),
  );
  fresh.forEach((notionKey, at) => rows.set(added[at]!.key, { notionKey, hadCards: false }));

  return changes.flatMap(change => {
    const row = rows.get(change.key);
    return row ? { ...change, ...row } : [];
  });
}

const keysOf = (changes: Keyed[]): number[] => changes.map(({ notionKey }) => notionKey);

const listFields = (notion: Notion): object => ({
  localDate: notion.localDate,
  isCopy: notion.title.endsWith(COPY_SUFFIX),
  copyOf: notion.copyOf,
});

/** What a notion's row and cards follow from, besides its category. */
const rowFields = (notion: Notion): { plan: CardPlan } => ({
  ...listFields(notion),
  plan: planOf(notion),
});

const isMoved = ({ before, after }: Change<Notion>): boolean =>
  before?.categoryId !== after.categoryId;

/** As after a stop. Its row is then updated, which spares its indexes and counts. */
const changesOnlyPlan = (change: Keyed): boolean =>
  change.hadCards &&
  isLive(change.after) &&
  !isMoved(change) &&
  dequal(listFields(change.before!), listFields(change.after));

function replaceRows(
  writer: Writer,
  changes: Keyed[],
  [surroundings, answers]: [Surroundings, AnswersOf],
): void {
  const { sql } = writer;
  const outdated = changes.filter(change => isLive(change.before) && !changesOnlyPlan(change));
  const areLive = changes.filter(({ after }) => isLive(after));
  const hadCards = changes.filter(change => change.hadCards);
  const getsCards = (change: Keyed): boolean => change.hadCards || !writer.putsOffCards;
  const logOf = (notion: Notion): Log => [answers(notion.id), isImported(notion)];

  const rows = areLive.map(change => ({
    key: change.notionKey,
    recordKey: change.key,
    id: change.after.id,
    categoryId: surroundings.shownId(change.after.categoryId),
    namedCategoryId: change.after.categoryId,
    ...rowFields(change.after),
    ...reviewCounts(answers(change.after.id)),
    hasCards: getsCards(change),
  }));
  runOver(sql, `DELETE FROM notions WHERE key ${IN_LIST}`, keysOf(outdated));
  insertAll(sql, 'notions', rows, 'ON CONFLICT (key) DO UPDATE SET plan = excluded.plan');
  const withCards = rows.filter(({ hasCards }) => hasCards);
  replaceCards(writer, keysOf(hadCards), withCards, answers, surroundings);
  tallyLogs(
    sql,
    hadCards.map(({ before }) => logOf(before!)),
    areLive.filter(getsCards).map(({ after }) => logOf(after)),
  );
}

async function replaceTexts(sql: WritingSql, changes: Keyed[]): Promise<void> {
  retireTexts(sql, keysOf(changes.filter(({ before }) => isLive(before))));
  queueTexts(sql, keysOf(changes.filter(({ after }) => isLive(after))));
  // A delete is complete when it is confirmed. An edit leaves the erasing for an idle moment.
  if (changes.some(({ after }) => !isLive(after))) await eraseStaleTexts(sql);
}

const keepsRow = ({ before, after }: Change<Notion>): boolean =>
  isLive(before) && isLive(after) && dequal(rowFields(before), rowFields(after));

const keepsText = ({ before, after }: Keyed): boolean =>
  before !== undefined && sameText(before, after);

/** A live notion has a row, cards and a search text, and its answers count in statistics. */
export async function deriveFromNotions(writer: Writer, all: Change<Notion>[]): Promise<void> {
  const ids = new Set(all.filter(change => !keepsRow(change)).map(({ after }) => after.id));
  const [changes, surroundings, answers] = await Promise.all([
    withNotionKeys(writer.sql, all),
    (ids.size > 0 || all.some(isMoved)) && getSurroundings(writer.sql),
    ids.size > 0 && answersWith(writer.sql, 'notionId', [...ids]).then(byNotion),
  ]);
  const replaced = changes.filter(({ after }) => ids.has(after.id));
  const moves = changes.filter(change => !ids.has(change.after.id) && isMoved(change));
  if (surroundings && answers && replaced.length > 0) {
    replaceRows(writer, replaced, [surroundings, answers]);
  }
  if (surroundings) await deriveFromMoves(writer, moves, surroundings);
  await replaceTexts(
    writer.sql,
    changes.filter(change => !keepsText(change)),
  );
}
