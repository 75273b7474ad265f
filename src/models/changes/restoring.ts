import { latest } from '../merge/order';
import { sameText } from '../notion';
import { isTombstone, type AnyRecord, type Category, type Notion } from '../records';
import { stampAfter, type Moment } from './moment';
import { newEditId } from './notions';

const isGone = (local: AnyRecord | undefined): boolean => !local || isTombstone(local);

function restoredNotion(notion: Notion, local: Notion | undefined, moment: Moment): Notion {
  if (!local || isGone(local)) return { ...notion, restoredAt: stampAfter(moment, local) };
  // As an edit that nobody has replaced, an older text is kept as a copy.
  return { ...notion, editId: sameText(notion, local) ? local.editId : newEditId(moment) };
}

const restoredCategory = (
  category: Category,
  local: Category | undefined,
  moment: Moment,
): Category =>
  isGone(local)
    ? {
        ...category,
        updatedAt: latest(category.updatedAt, local?.updatedAt ?? null) ?? category.updatedAt,
        restoredAt: stampAfter(moment, local),
      }
    : category;

/** A backup's record as a new change, which no earlier delete on any device can take away. */
export function asRestored(
  kind: string,
  record: AnyRecord,
  local: AnyRecord | undefined,
  moment: Moment,
): AnyRecord {
  if (kind === 'notions') return restoredNotion(record as Notion, local as Notion, moment);
  if (kind === 'categories') return restoredCategory(record as Category, local as Category, moment);
  return record;
}
