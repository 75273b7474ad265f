import { examStandingOf } from '../../../models/cards/exam';
import type { CardMemory } from '../../../models/cards/strength';
import { uniteCategories, type UnitedCategories } from '../../../models/merge/categories';
import type { Category, Notion } from '../../../models/records';
import { IN_LIST, runOver, type Clause } from '../../database/sql';
import { allRecords } from '../records';
import type { Writer } from '../transaction';
import { examsIn, type ExamOf, type Surroundings } from './cards';
import type { Change } from './change';

type ShownId = UnitedCategories['shownId'];
type Place = [notionKey: number, named: string | null];

/** Shows notions and their cards where the categories that they name are shown. */
function fileNotions({ sql, changed }: Writer, places: Place[], shownId: ShownId): void {
  if (places.length === 0) return;
  const rows = places.map(([key, named]) => [key, shownId(named), named]);
  runOver(
    sql,
    `UPDATE notions SET categoryId = value ->> 1, namedCategoryId = value ->> 2
     FROM jsonb_each(?) WHERE notions.key = value ->> 0`,
    rows,
  );
  runOver(
    sql,
    'UPDATE cards SET categoryId = value ->> 1 FROM jsonb_each(?) WHERE notionKey = value ->> 0',
    rows,
  );
  changed.add('notions').add('cards');
}

/** Shows the notions that name these categories where those now are, and gives their ids. */
async function refileNotions(
  writer: Writer,
  moved: string[],
  then: UnitedCategories,
  now: UnitedCategories,
): Promise<string[]> {
  if (moved.length === 0) return [];
  const notions = await writer.sql.json<[key: number, id: string, named: string][]>(
    `SELECT json_group_array(json_array(key, id, namedCategoryId)) FROM notions
     WHERE categoryId ${IN_LIST} AND namedCategoryId ${IN_LIST}`,
    [JSON.stringify(moved.map(then.shownId)), JSON.stringify(moved)],
  );
  fileNotions(
    writer,
    notions.map(([key, , named]) => [key, named]),
    now.shownId,
  );
  return notions.map(([, id]) => id);
}

/** An exam's date changes no schedule, so the cards of the notions with these keys need no replay. */
async function standForExams(
  { sql, changed }: Writer,
  [keys, ...params]: Clause,
  examOf: ExamOf,
): Promise<void> {
  const cards = await sql.json<(CardMemory & { key: number; part: string; categoryId: string })[]>(
    `SELECT json_group_array(json_object('key', notionKey, 'part', part, 'categoryId', categoryId,
       'stability', stability, 'answeredOn', answeredOn, 'fadesOn', fadesOn))
     FROM cards WHERE notionKey IN (${keys})`,
    params,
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

/** Follows notions of which only the category changed. That too changes no schedule. */
export async function deriveFromMoves(
  writer: Writer,
  moves: (Change<Notion> & { notionKey: number })[],
  { shownId, examOf }: Surroundings,
): Promise<void> {
  fileNotions(
    writer,
    moves.map(({ notionKey, after }) => [notionKey, after.categoryId]),
    shownId,
  );
  const examFor = ({ categoryId }: Notion): unknown => examOf(shownId(categoryId));
  const redated = moves.filter(({ before, after }) => examFor(before!) !== examFor(after));
  if (redated.length === 0) return;
  const keys = JSON.stringify(redated.map(({ notionKey }) => notionKey));
  await standForExams(writer, ['SELECT value FROM json_each(?)', keys], examOf);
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
  if (redated.length > 0) {
    const keys = `SELECT key FROM notions WHERE categoryId ${IN_LIST}`;
    await standForExams(writer, [keys, JSON.stringify(redated.map(now.shownId))], examNow);
  }
  return refiled;
}
