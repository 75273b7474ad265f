import type { CountedCategory } from '../../../models/category';
import { uniteCategories, type UnitedCategories } from '../../../models/merge/categories';
import type { Sql } from '../../database/sql';
import { allRecords } from '../records';

export const unitedCategories = async (sql: Sql): Promise<UnitedCategories> =>
  uniteCategories(await allRecords(sql, 'categories'));

/** Live categories in the learner's order, with Uncategorized last. */
export async function listCategories(sql: Sql): Promise<CountedCategory[]> {
  const [{ shown }, counted] = await Promise.all([
    unitedCategories(sql),
    sql.json<[string, number][]>(
      'SELECT json_group_array(json_array(categoryId, count)) FROM categoryCounts',
    ),
  ]);
  const counts = new Map(counted);
  return shown.map(category => ({ ...category, notionCount: counts.get(category.id) ?? 0 }));
}
