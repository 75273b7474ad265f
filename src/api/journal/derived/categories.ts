import { uniteCategories } from '../../../models/merge/categories';
import type { Category } from '../../../models/records';
import { IN_LIST, runOver } from '../../database/sql';
import { allRecords } from '../records';
import type { Writer } from '../transaction';
import type { Change } from './change';

/** Shows each notion where the category that it names now is. Gives those that changed place. */
export async function refileNotions(
  { sql, changed }: Writer,
  changes: Change<Category>[],
): Promise<string[]> {
  const ids = new Set(changes.map(({ after }) => after.id));
  const others = (await allRecords(sql, 'categories')).filter(({ id }) => !ids.has(id));
  const records = [...others, ...changes.map(({ after }) => after)];
  const then = uniteCategories([...others, ...changes.flatMap(({ before }) => before ?? [])]);
  const now = uniteCategories(records);
  const moved = records.map(({ id }) => id).filter(id => then.shownId(id) !== now.shownId(id));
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
