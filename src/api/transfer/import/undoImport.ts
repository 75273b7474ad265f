import { tombstoneOf } from '../../../models/changes/deletion';
import { isUntouched } from '../../../models/import/records';
import { isLive } from '../../../models/records';
import type { OnProgress } from '../../../shared/progress';
import { applyEdits } from '../../journal/apply';
import { listCategories, unitedCategories } from '../../journal/queries/categories';
import { listDrafts } from '../../journal/queries/drafts';
import type { Transaction } from '../../journal/transaction';
import { inSteps, lastImport } from './importEntries';

export interface Undone {
  removed: number;
  /** Notions that the learner has changed since, or has begun to. */
  kept: number;
}

async function deleteIfEmpty(tx: Transaction, categoryIds: string[]): Promise<void> {
  const { shownId } = await unitedCategories(tx.sql);
  const categories = await listCategories(tx.sql);
  const empty = new Set(categories.filter(each => each.notionCount === 0).map(({ id }) => id));
  await applyEdits(tx, 'categories', categoryIds, category =>
    isLive(category) && empty.has(shownId(category.id))
      ? tombstoneOf('categories', category, tx)
      : undefined,
  );
}

/** Deletes what the last import created, as ordinary changes, which sync then spreads. */
export async function undoImport(tx: Transaction, onProgress: OnProgress): Promise<Undone> {
  const { notionIds = [], categoryIds = [] } = (await lastImport.get(tx.sql)) ?? {};
  const drafted = new Set((await listDrafts(tx.sql)).map(({ notionId }) => notionId));
  const undone = { removed: 0, kept: 0 };
  await inSteps(notionIds, onProgress, ids =>
    applyEdits(tx, 'notions', ids, notion => {
      if (!isLive(notion)) return;
      const stays = !isUntouched(notion) || drafted.has(notion.id);
      undone[stays ? 'kept' : 'removed']++;
      return stays ? undefined : tombstoneOf('notions', notion, tx);
    }),
  );
  await deleteIfEmpty(tx, categoryIds);
  lastImport.set(tx, null);
  return undone;
}
