import { drawAtRandom, dueFirst, type Candidate } from '../../models/cardChoice';
import { chosenCategories, notionsIn, type CountedCategory } from '../../models/category';
import type { QuizSetup } from '../../models/quiz';
import type { Day } from '../../shared/days';
import { IN_LIST, type Sql } from '../database/sql';
import { listCategories } from './categoryReads';

const idsOf = (categories: CountedCategory[]): string =>
  JSON.stringify(categories.map(({ id }) => id));

const NOT_YET_DUE = `notions WHERE deletedAt IS NULL AND categoryId ${IN_LIST} AND dueDate > ?`;

/** Counts those not yet due instead: they were answered in the last 16 days, so they are few. */
export async function countDue(
  sql: Sql,
  { categoryIds, today }: { categoryIds: string[]; today: Day },
): Promise<number> {
  const categories = chosenCategories(await listCategories(sql), categoryIds);
  const notYetDue = await sql.json<number>(`SELECT count(*) FROM ${NOT_YET_DUE}`, [
    idsOf(categories),
    today,
  ]);
  return notionsIn(categories) - notYetDue;
}

/** A few notions, among which is every one that "due first" could choose. */
async function shortlist(
  sql: Sql,
  categories: CountedCategory[],
  size: number,
  today: Day,
): Promise<Candidate[]> {
  const candidates = `json_group_array(json_object(
    'id', notions.id, 'key', notions.key, 'box', box, 'dueDate', dueDate))`;
  const due = await sql.json<Candidate[]>(
    `SELECT ${candidates} FROM json_each(?) AS category CROSS JOIN notions WHERE notions.key IN (
       SELECT key FROM notions WHERE deletedAt IS NULL AND categoryId = category.value AND dueDate <= ?
       ORDER BY dueDate, key LIMIT ?)`,
    [idsOf(categories), today, size],
  );
  if (due.length >= size) return due;
  return due.concat(
    await sql.json<Candidate[]>(`SELECT ${candidates} FROM ${NOT_YET_DUE}`, [
      idsOf(categories),
      today,
    ]),
  );
}

async function randomDeck(
  sql: Sql,
  categories: CountedCategory[],
  size: number,
): Promise<string[]> {
  const ids = drawAtRandom(categories, size, Math.random).map(({ categoryId, place }) =>
    sql.json<string>(
      `SELECT json_quote(id) FROM notions WHERE deletedAt IS NULL AND categoryId = ?
       ORDER BY key LIMIT 1 OFFSET ?`,
      [categoryId, place],
    ),
  );
  return Promise.all(ids);
}

export async function buildDeck(
  sql: Sql,
  { categoryIds, mode, size }: QuizSetup,
  today: Day,
): Promise<string[]> {
  const categories = chosenCategories(await listCategories(sql), categoryIds);
  return mode === 'random'
    ? randomDeck(sql, categories, size)
    : dueFirst(await shortlist(sql, categories, size, today), size, today);
}
