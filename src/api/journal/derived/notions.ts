import { planOf } from '../../../models/cards/replay';
import { COPY_SUFFIX } from '../../../models/limits';
import { sameText } from '../../../models/notion';
import type { Notion } from '../../../models/records';
import { IN_LIST, insertAll, runOver, type Sql } from '../../database/sql';
import { eraseStaleTexts, queueTexts, retireTexts } from '../../search/searchIndex';
import { answersWith } from '../records';
import type { Writer } from '../transaction';
import { byNotion, tallyAnswers } from './answers';
import { replaceCards, reviewCounts } from './cards';
import { unitedCategories } from './categories';
import { isLive, type Change } from './change';
import { newNotionKeys } from './notionKeys';

type Keyed = Change<Notion> & { notionKey: number };

/** Adds each notion's row key: the one it has, or a new one. A tombstone that had no row is left out. */
async function withNotionKeys(sql: Sql, changes: Change<Notion>[]): Promise<Keyed[]> {
  const keys = new Map(
    await sql.json<[number, number][]>(
      `SELECT json_group_array(json_array(recordKey, key)) FROM notions WHERE recordKey ${IN_LIST}`,
      [JSON.stringify(changes.filter(({ before }) => isLive(before)).map(({ key }) => key))],
    ),
  );
  const added = changes.filter(({ before, after }) => !isLive(before) && isLive(after));
  const createdAts = added.map(({ after }) => after.createdAt);
  (await newNotionKeys(sql, createdAts)).forEach((key, at) => keys.set(added[at]!.key, key));

  return changes.flatMap(change => {
    const notionKey = keys.get(change.key);
    return notionKey === undefined ? [] : { ...change, notionKey };
  });
}

const keysOf = (changes: Keyed[]): number[] => changes.map(({ notionKey }) => notionKey);

/** A live notion has a row, cards and a search text, and its answers count in statistics. */
export async function deriveFromNotions(writer: Writer, all: Change<Notion>[]): Promise<void> {
  const { sql } = writer;
  const changes = await withNotionKeys(sql, all);
  const wereLive = changes.filter(({ before }) => isLive(before));
  const areLive = changes.filter(({ after }) => isLive(after));
  const deleted = wereLive.filter(({ after }) => !isLive(after));
  const { shownId } = await unitedCategories(sql);
  const ids = changes.map(({ after }) => after.id);
  const answers = byNotion(await answersWith(sql, 'notionId', ids));
  const answersTo = ({ after }: Keyed): ReturnType<typeof answers> => answers(after.id);

  const scheduled = areLive.map(change => ({
    key: change.notionKey,
    recordKey: change.key,
    id: change.after.id,
    categoryId: shownId(change.after.categoryId),
    namedCategoryId: change.after.categoryId,
    localDate: change.after.localDate,
    isCopy: change.after.title.endsWith(COPY_SUFFIX),
    plan: planOf(change.after),
    ...reviewCounts(answersTo(change)),
  }));
  await runOver(sql, `DELETE FROM notions WHERE key ${IN_LIST}`, keysOf(wereLive));
  await insertAll(sql, 'notions', scheduled);
  await replaceCards(writer, keysOf(wereLive), scheduled, answers);

  await tallyAnswers(
    sql,
    deleted.flatMap(answersTo),
    areLive.filter(({ before }) => !isLive(before)).flatMap(answersTo),
  );

  const isRewritten = ({ before, after }: Keyed): boolean => !before || !sameText(before, after);
  await retireTexts(sql, keysOf(wereLive.filter(isRewritten)));
  await queueTexts(sql, keysOf(areLive.filter(isRewritten)));
  // A delete is complete when it is confirmed. An edit leaves the erasing for an idle moment.
  if (deleted.length > 0) await eraseStaleTexts(sql);
}
