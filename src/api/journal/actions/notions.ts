import type { CardId } from '../../../models/cards/parts';
import { changesFrom } from '../../../models/changes/changesFrom';
import { tombstoneOf, type deletedWithCategory } from '../../../models/changes/deletion';
import { editedNotion, newNotion, withCardStopped } from '../../../models/changes/notions';
import { contentOf, type NotionEdit } from '../../../models/notion';
import { BODY_FORMAT, isLive, type Notion } from '../../../models/records';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { apply, applyEdits, applyOwn, checked } from '../apply';
import { unitedCategories } from '../queries/categories';
import type { Transaction } from '../transaction';
import { discardDrafts } from './drafts';

/** Few enough that their bodies fit in memory, however large. */
const DELETED_PER_STEP = 250;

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
  if (base.bodyFormat > BODY_FORMAT && (changes.title ?? changes.bodyHtml) !== undefined) {
    throw new UserError(strings.failure.newerBody, { kind: 'newer' });
  }
  await apply(tx, 'notions', [base], (_, stored) => {
    const current = (stored?.record as Notion | undefined) ?? base;
    return { record: checked('notions', editedNotion(base, changes, current, tx)), base };
  });
  return base.id;
}

async function editLiveNotions(
  tx: Transaction,
  ids: string[],
  edit: (notion: Notion) => Notion,
): Promise<void> {
  await applyEdits(tx, 'notions', ids, notion => (isLive(notion) ? edit(notion) : undefined));
}

export const moveNotion = (
  tx: Transaction,
  { id, to }: { id: string; to: string },
): Promise<void> =>
  editLiveNotions(tx, [id], notion => editedNotion(notion, { categoryId: to }, notion, tx));

/** Takes a card out of quizzes, or puts it back. Its answers stay. */
export const stopCard = (
  tx: Transaction,
  { notionId, part, isStopped }: CardId & { isStopped: boolean },
): Promise<void> =>
  editLiveNotions(tx, [notionId], notion => withCardStopped(notion, part, isStopped, tx));

export async function deleteNotions(
  tx: Transaction,
  ids: string[],
  tombstone: typeof deletedWithCategory = notion => tombstoneOf('notions', notion, tx),
): Promise<void> {
  discardDrafts(tx, ids);
  for (let done = 0; done < ids.length; done += DELETED_PER_STEP) {
    await editLiveNotions(tx, ids.slice(done, done + DELETED_PER_STEP), notion =>
      tombstone(notion, tx),
    );
  }
}
