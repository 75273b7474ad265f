import { formatOf } from '../body/format';
import { isDirection } from '../cards/parts';
import { planOf } from '../cards/replay';
import { UNCATEGORIZED } from '../category';
import { lineage, stopStampsOf, versionOf } from '../merge/notions';
import { restamped } from '../merge/pieces';
import { sameText, type NotionContent } from '../notion';
import { isTombstone, type Notion } from '../records';
import { stampAfter, withStamps, type Moment } from './moment';

// What each of the learner's actions makes of a notion. `merge` relies on their stamps.

const newEditId = ({ newId }: Moment): string => newId().slice(-8);

const storedCategoryId = (id: string): string | null => (id === UNCATEGORIZED ? null : id);

export const newNotion = (content: NotionContent, moment: Moment): Notion => ({
  id: moment.newId(),
  categoryId: storedCategoryId(content.categoryId),
  title: content.title.trim(),
  bodyHtml: content.bodyHtml,
  bodyFormat: formatOf(content.bodyHtml),
  createdAt: moment.now,
  localDate: moment.today,
  updatedAt: moment.now,
  editId: null,
  replaced: [],
  movedAt: null,
  bothWays: content.bothWays,
  bothWaysAt: null,
  stopped: [],
  stoppedAt: null,
  firstDue: null,
  copyOf: null,
  restoredAt: null,
  deletedAt: null,
});

/**
 * `base` with the learner's changes, stamped after `current`, which may have moved on meanwhile.
 * What the learner left alone keeps its stamp, and so gives way to any change made elsewhere.
 */
export function editedNotion(
  base: Notion,
  changes: Partial<NotionContent>,
  current: Notion,
  moment: Moment,
): Notion {
  const stamp = stampAfter(moment, base, current);
  const { title = base.title, bodyHtml = base.bodyHtml, categoryId, ...others } = changes;
  const text = { title: title === base.title ? title : title.trim(), bodyHtml };
  // Saving a notion that was deleted meanwhile brings it back.
  const isWritten = !sameText(text, base) || (isTombstone(current) && !isTombstone(base));

  return {
    ...base,
    ...(isWritten && {
      ...text,
      bodyFormat: formatOf(bodyHtml),
      updatedAt: stamp,
      editId: newEditId(moment),
      replaced: lineage([...base.replaced, versionOf(base)]),
    }),
    ...(categoryId !== undefined && { categoryId: storedCategoryId(categoryId), movedAt: stamp }),
    ...withStamps(others, stamp),
  };
}

function withStops(notion: Notion, parts: string[], isStopped: boolean, moment: Moment): Notion {
  const stoppedAt = stampAfter(moment, notion);
  const others = notion.stopped.filter(other => !parts.includes(other));
  return {
    ...notion,
    stopped: (isStopped ? [...others, ...parts] : others).sort(),
    stoppedAt,
    stopStamps: restamped(stopStampsOf(notion), parts, stoppedAt),
  };
}

export function withCardStopped(
  notion: Notion,
  part: string,
  isStopped: boolean,
  moment: Moment,
): Notion {
  const next = withStops(notion, [part], isStopped, moment);
  return isStopped && isDirection(part)
    ? { ...next, ...withStamps({ directionStoppedOn: moment.today }, next.stoppedAt!) }
    : next;
}

/** Stops or resumes all of a notion's cards. Gives nothing if they are so already. */
export function withAllStopped(
  notion: Notion,
  isStopped: boolean,
  moment: Moment,
): Notion | undefined {
  const parts = isStopped
    ? planOf(notion).parts.filter(part => !notion.stopped.includes(part))
    : notion.stopped;
  return parts.length > 0 ? withStops(notion, parts, isStopped, moment) : undefined;
}
