import { categoryNameProblem, nextPosition, type CategoryLook } from '../../../models/category';
import { newCategory, withLook, withPosition } from '../../../models/changes/categories';
import { tombstoneOf } from '../../../models/changes/deletion';
import { UserError } from '../../../shared/errors';
import { applyOwn } from '../apply';
import { unitedCategories } from '../queries/categories';
import type { Transaction } from '../transaction';
import { deleteNotions } from './notions';

/** Creates a category or, with an id, changes its look. Gives the id. */
export async function saveCategory(
  tx: Transaction,
  { id, look }: { id?: string; look: CategoryLook },
): Promise<string> {
  const { shown, membersOf } = await unitedCategories(tx.sql);
  const problem = categoryNameProblem(look.name, shown, id);
  if (problem) throw new UserError(problem);

  const members = membersOf(id ?? '');
  if (id !== undefined && members.length > 0) {
    await applyOwn(tx, 'categories', withLook(members, look, tx));
    return id;
  }
  const category = newCategory(look, nextPosition(shown), tx);
  await applyOwn(tx, 'categories', [category]);
  return category.id;
}

/** Every category is stamped, so that of two orders one wins whole. */
export async function reorderCategories(tx: Transaction, ids: string[]): Promise<void> {
  const { membersOf } = await unitedCategories(tx.sql);
  const placed = ids.flatMap((id, position) => withPosition(membersOf(id), position, tx));
  await applyOwn(tx, 'categories', placed);
}

/** Its notions show in Uncategorized without being changed, unless they are deleted too. */
export async function deleteCategory(
  tx: Transaction,
  { id, notions }: { id: string; notions: 'move' | 'delete' },
): Promise<void> {
  const members = (await unitedCategories(tx.sql)).membersOf(id);
  if (notions === 'delete' && members.length > 0) {
    const ids = await tx.sql.json<string[]>(
      'SELECT json_group_array(id) FROM notions WHERE categoryId = ?',
      [id],
    );
    await deleteNotions(tx, ids);
  }
  const tombstones = members.map(member => tombstoneOf('categories', member, tx));
  await applyOwn(tx, 'categories', tombstones);
}
