import { v4 as uuid } from 'uuid';
import {
  nextPosition,
  UNCATEGORIZED,
  type Category,
  type CategoryLook,
} from '../../models/category';
import { categorySchema } from '../../models/schemas';
import { insertAll, type Sql } from '../database/sql';
import { listCategories } from './categoryReads';
import { deleteNotions, moveNotions, type Selection } from './notionWrites';

/** Creates, replaces or revives categories. */
export const putCategories = (sql: Sql, categories: Category[]): Promise<void> =>
  insertAll(
    sql,
    'categories',
    ['id', 'name', 'color', 'icon', 'position', 'createdAt', 'updatedAt'],
    categories,
    `ON CONFLICT DO UPDATE SET name = excluded.name, color = excluded.color, icon = excluded.icon,
       position = excluded.position, updatedAt = excluded.updatedAt, deletedAt = NULL`,
  );

export async function saveCategory(
  sql: Sql,
  { id, look }: { id?: string; look: CategoryLook },
  now: Date,
): Promise<void> {
  const categories = await listCategories(sql);
  const valid = categorySchema(categories, id).validateSync(look);
  const origin = categories.find(category => category.id === id) ?? {
    id: uuid(),
    position: nextPosition(categories),
    createdAt: now.toISOString(),
  };
  await putCategories(sql, [{ ...origin, ...valid, updatedAt: now.toISOString() }]);
}

export const reorderCategories = (sql: Sql, ids: string[], now: Date): Promise<void> =>
  sql.run(
    `UPDATE categories SET position = place.key, updatedAt = ? FROM json_each(?) AS place
     WHERE categories.id = place.value AND position <> place.key`,
    [now.toISOString(), JSON.stringify(ids)],
  );

export async function deleteCategory(
  sql: Sql,
  { id, notions }: { id: string; notions: 'move' | 'delete' },
  now: Date,
): Promise<void> {
  const selection: Selection = { by: 'categoryId', value: id };
  if (notions === 'move') await moveNotions(sql, { selection, to: UNCATEGORIZED }, now);
  else await deleteNotions(sql, selection, now);
  await sql.run(
    `UPDATE categories SET name = '', color = '', icon = '', updatedAt = ?, deletedAt = ? WHERE id = ?`,
    [now.toISOString(), now.toISOString(), id],
  );
}
