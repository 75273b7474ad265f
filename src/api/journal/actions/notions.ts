import { hasLaterFormat } from '../../../models/body/format';
import type { CardId } from '../../../models/cards/parts';
import { UNCATEGORIZED } from '../../../models/category';
import { changesFrom } from '../../../models/changes/changesFrom';
import { tombstoneOf, type deletedWithCategory } from '../../../models/changes/deletion';
import {
  editedNotion,
  newNotion,
  withAllStopped,
  withCardStopped,
} from '../../../models/changes/notions';
import { contentOf, type NotionEdit } from '../../../models/notion';
import { isLive, type Notion } from '../../../models/records';
import { UserError } from '../../../shared/errors';
import type { OnProgress } from '../../../shared/progress';
import { strings } from '../../../shared/strings';
import { apply, applyEdits, applyOwn, checked } from '../apply';
import { unitedCategories } from '../queries/categories';
import type { Transaction } from '../transaction';
import { discardDrafts } from './drafts';

/** Few enough that their bodies fit in memory, however large. */
const EDITED_PER_STEP = 250;

/** Saves the editor's content, merged with whatever has happened since its base. Gives the id. */
export async function saveNotion(tx: Transaction, { base, content }: NotionEdit): Promise<string> {
  discardDrafts(tx, [base?.id]);
  if (!base) {
    const notion = newNotion(content, tx);
    await applyOwn(tx, 'notions', [notion]);
    return notion.id;
  }

  const { shownId } = await unitedCategories(tx.sql);
  // Its category may have been deleted or united since the editor opened, which is no move.
  const shown = { ...content, categoryId: shownId(content.categoryId) };
  const changes = changesFrom(contentOf(base, shownId), shown);
  if (hasLaterFormat(base) && (changes.title ?? changes.bodyHtml) !== undefined) {
    throw new UserError(strings.failure.newerBody, { kind: 'newer' });
  }
  await apply(tx, 'notions', [base], (_, stored) => {
    const current = (stored?.record as Notion | undefined) ?? base;
    return { record: checked('notions', editedNotion(base, changes, current, tx)), base };
  });
  return base.id;
}

/** Gives how many of them `edit` changed. */
async function editLiveNotions(
  tx: Transaction,
  ids: string[],
  edit: (notion: Notion) => Notion | undefined,
  onProgress?: OnProgress,
): Promise<number> {
  let changed = 0;
  for (let done = 0; done < ids.length; done += EDITED_PER_STEP) {
    onProgress?.(done / ids.length);
    const step = ids.slice(done, done + EDITED_PER_STEP);
    const { changes } = await applyEdits(tx, 'notions', step, notion =>
      isLive(notion) ? edit(notion) : undefined,
    );
    changed += changes.length;
  }
  return changed;
}

export async function moveNotion(
  tx: Transaction,
  { id, to }: { id: string; to: string },
): Promise<void> {
  await editLiveNotions(tx, [id], notion => editedNotion(notion, { categoryId: to }, notion, tx));
}

/** Takes a card out of quizzes, or puts it back. Its answers stay. */
export async function stopCard(
  tx: Transaction,
  { notionId, part, isStopped }: CardId & { isStopped: boolean },
): Promise<void> {
  await editLiveNotions(tx, [notionId], notion => withCardStopped(notion, part, isStopped, tx));
}

export function deleteNotions(
  tx: Transaction,
  ids: string[],
  tombstone: typeof deletedWithCategory = notion => tombstoneOf('notions', notion, tx),
  onProgress?: OnProgress,
): Promise<number> {
  discardDrafts(tx, ids);
  return editLiveNotions(tx, ids, notion => tombstone(notion, tx), onProgress);
}

export type NotionsAction = { type: 'move'; to: string } | { type: 'stop' | 'resume' | 'delete' };

export interface ActionOnNotions {
  action: NotionsAction;
  ids: string[];
  onProgress?: OnProgress;
}

/** Gives how many it changed. Those that are gone, or are as wanted already, are left alone. */
export async function actOnNotions(
  tx: Transaction,
  { action, ids, onProgress }: ActionOnNotions,
): Promise<number> {
  if (action.type === 'delete') return deleteNotions(tx, ids, undefined, onProgress);
  const edit = (notion: Notion): Notion | undefined => {
    if (action.type !== 'move') return withAllStopped(notion, action.type === 'stop', tx);
    const isThere = (notion.categoryId ?? UNCATEGORIZED) === action.to;
    return isThere ? undefined : editedNotion(notion, { categoryId: action.to }, notion, tx);
  };
  // One half is computed while SQLite works on the other. That is safe because these edits make no
  // record and leave the search index alone, so no step reads what another writes.
  const half = Math.ceil(ids.length / 2);
  const [first, second] = await Promise.all([
    editLiveNotions(tx, ids.slice(0, half), edit, onProgress),
    editLiveNotions(tx, ids.slice(half), edit),
  ]);
  return first + second;
}
