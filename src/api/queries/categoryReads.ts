import { UNCATEGORIZED, type CountedCategory } from '../../models/category';
import type { Sql } from '../database/sql';

/** Live categories in the learner's order, with Uncategorized last. */
export const listCategories = (sql: Sql): Promise<CountedCategory[]> =>
  sql.all(
    `SELECT id, name, color, icon, position, createdAt, updatedAt, notionCount
     FROM categories WHERE deletedAt IS NULL ORDER BY id = ?, position, rowid`,
    [UNCATEGORIZED],
  );

/** A draft can outlive the category it names. */
export async function liveCategoryId(sql: Sql, id: string): Promise<string> {
  const live = await sql.get('SELECT 1 FROM categories WHERE id = ? AND deletedAt IS NULL', [id]);
  return live ? id : UNCATEGORIZED;
}
