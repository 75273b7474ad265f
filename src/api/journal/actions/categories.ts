import {
  categoryNameProblem,
  nextPosition,
  type Category,
  type CategoryLook,
  type CategorySettings,
} from '../../../models/category';
import {
  newCategory,
  withLook,
  withPosition,
  withSettings,
} from '../../../models/changes/categories';
import { deletedWithCategory, tombstoneOf } from '../../../models/changes/deletion';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { applyOwn } from '../apply';
import { unitedCategories } from '../queries/categories';
import type { Transaction } from '../transaction';
import { deleteNotions } from './notions';

function checkName(name: string, live: Category[], id?: string): void {
  const problem = categoryNameProblem(name, live, id);
  if (problem) throw new UserError(problem);
}

async function createCategory(
  tx: Transaction,
  look: CategoryLook,
  settings: CategorySettings,
): Promise<string> {
  const { shown } = await unitedCategories(tx.sql);
  checkName(look.name, shown);
  const category = newCategory(look, nextPosition(shown), tx);
  await applyOwn(tx, 'categories', withSettings([category], settings, tx));
  return category.id;
}

async function editCategory(
  tx: Transaction,
  id: string,
  look: Partial<CategoryLook>,
  settings: CategorySettings,
): Promise<string> {
  const { shown, shownId, membersOf } = await unitedCategories(tx.sql);
  const members = membersOf(id);
  if (members.length === 0) throw new UserError(strings.categories.gone);
  if (look.name !== undefined) checkName(look.name, shown, shownId(id));
  await applyOwn(tx, 'categories', withSettings(withLook(members, look, tx), settings, tx));
  return id;
}

/** A new category's look or, with an id, what the learner changed of one; and changed settings. */
export type CategoryEdit = { settings?: CategorySettings } & (
  { id?: undefined; look: CategoryLook } | { id: string; look?: Partial<CategoryLook> }
);

/** Gives the id. */
export const saveCategory = (
  tx: Transaction,
  { id, look, settings = {} }: CategoryEdit,
): Promise<string> =>
  id === undefined
    ? createCategory(tx, look, settings)
    : editCategory(tx, id, look ?? {}, settings);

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
    await deleteNotions(tx, ids, deletedWithCategory);
  }
  const tombstones = members.map(member => tombstoneOf('categories', member, tx));
  await applyOwn(tx, 'categories', tombstones);
}
