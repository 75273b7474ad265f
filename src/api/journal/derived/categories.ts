import { examStandingOf } from '../../../models/cards/exam';
import type { CardMemory } from '../../../models/cards/strength';
import { uniteCategories, type UnitedCategories } from '../../../models/merge/categories';
import type { Category } from '../../../models/records';
import { IN_LIST, runOver } from '../../database/sql';
import { allRecords } from '../records';
import type { Writer } from '../transaction';
import { examsIn, type ExamOf } from './cards';
import type { Change } from './change';

/** Shows the notions that name these categories where those now are, and gives their ids. */
async function refileNotions(
  { sql, changed }: Writer,
  moved: string[],
  then: UnitedCategories,
  now: UnitedCategories,
): Promise<string[]> {
  if (moved.length === 0) return [];
  const notions = await sql.json<[key: number, id: string, named: string][]>(
    `SELECT json_group_array(json_array(key, id, namedCategoryId)) FROM notions
     WHERE categoryId ${IN_LIST} AND namedCategoryId ${IN_LIST}`,
    [JSON.stringify(moved.map(then.shownId)), JSON.stringify(moved)],
  );
  const places = notions.map(([key, , named]) => [key, now.shownId(named)]);
  for (const [table, key] of [
    ['notions', 'notions.key'],
    ['cards', 'notionKey'],
  ] as const) {
    runOver(
      sql,
      `UPDATE ${table} SET categoryId = value ->> 1 FROM jsonb_each(?) WHERE ${key} = value ->> 0`,
      places,
    );
    if (places.length > 0) changed.add(table);
  }
  return notions.map(([, id]) => id);
}

/** An exam's date changes no schedule, so the cards of these categories need no replay. */
async function standForExams(
  { sql, changed }: Writer,
  categoryIds: string[],
  examOf: ExamOf,
): Promise<void> {
  const cards = await sql.json<(CardMemory & { key: number; part: string; categoryId: string })[]>(
    `SELECT json_group_array(json_object('key', notionKey, 'part', part, 'categoryId', categoryId,
       'stability', stability, 'answeredOn', answeredOn, 'fadesOn', fadesOn))
     FROM cards WHERE notionKey IN (SELECT key FROM notions WHERE categoryId ${IN_LIST})`,
    [JSON.stringify(categoryIds)],
  );
  runOver(
    sql,
    `UPDATE cards SET examRecall = value ->> 2, isUnreached = value ->> 3
     FROM jsonb_each(?) WHERE notionKey = value ->> 0 AND part = value ->> 1`,
    cards.map(card => {
      const { examRecall, isUnreached } = examStandingOf(card, examOf(card.categoryId));
      return [card.key, card.part, examRecall, isUnreached];
    }),
  );
  changed.add('cards');
}

/** Follows categories that unite, part, come, go or get an exam. Gives the notions that changed place. */
export async function deriveFromCategories(
  writer: Writer,
  changes: Change<Category>[],
): Promise<string[]> {
  const { sql } = writer;
  const ids = new Set(changes.map(({ after }) => after.id));
  const others = (await allRecords(sql, 'categories')).filter(({ id }) => !ids.has(id));
  const records = [...others, ...changes.map(({ after }) => after)];
  const then = uniteCategories([...others, ...changes.flatMap(({ before }) => before ?? [])]);
  const now = uniteCategories(records);
  const [examThen, examNow] = [examsIn(then), examsIn(now)];
  const all = records.map(({ id }) => id);

  const moved = all.filter(id => then.shownId(id) !== now.shownId(id));
  const refiled = await refileNotions(writer, moved, then, now);
  const redated = all.filter(id => examThen(then.shownId(id)) !== examNow(now.shownId(id)));
  if (redated.length > 0) await standForExams(writer, redated.map(now.shownId), examNow);
  return refiled;
}
