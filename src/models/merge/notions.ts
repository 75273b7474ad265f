import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { COPY_SUFFIX, withoutCopySuffix } from '../limits';
import { sameText } from '../notion';
import { isTombstone, MAX_REPLACED, type Notion } from '../records';
import { isAsImported } from '../records/imported';
import { defined, fieldsOfText, mergeFields } from './fields';
import { later, latest, moveRanks, type Rank } from './order';
import { mergePieces, stampsUnder, type PieceStamps } from './pieces';

/** Names one edit of a notion's text, and sorts by its time. A tombstone keeps the one it deleted. */
export const versionOf = ({ updatedAt, editId }: Notion): string =>
  Math.max(0, Date.parse(updatedAt)).toString(36).padStart(10, '0') + (editId ?? '').slice(0, 8);

/** The latest of some versions. Which they are does not depend on the order of collecting them. */
export const lineage = (versions: string[]): string[] =>
  [...new Set(versions)].sort().slice(-MAX_REPLACED);

const replaces = (a: Notion, b: Notion): boolean => a.replaced.includes(versionOf(b));

const textIsFrom = (side: Notion, base: Notion | undefined): boolean =>
  base !== undefined && versionOf(side) === versionOf(base);

/** The side whose writer had seen the other's text, if just one had. */
function successor(a: Notion, b: Notion, base: Notion | undefined): Notion | undefined {
  if (replaces(a, b) !== replaces(b, a)) return replaces(a, b) ? a : b;
  if (textIsFrom(a, base) !== textIsFrom(b, base)) return textIsFrom(b, base) ? a : b;
}

/** Whether the tombstone's device had this text, or one that replaced it. */
export const hasDeletedText = (tombstone: Notion, live: Notion): boolean =>
  textIsFrom(live, tombstone) || replaces(tombstone, live);

/**
 * A delete removes only what its device had seen, and a category's only what was still in it. The
 * learner who deletes a notion wants no other import of it, but Undo takes back only its own.
 */
function survives(live: Notion, tombstone: Notion, base: Notion | undefined): boolean {
  const isLater = (stamp: 'restoredAt' | 'movedAt'): boolean =>
    (live[stamp] ?? '') > (tombstone[stamp] ?? '');
  const isUnwanted = isAsImported(live) && !tombstone.withImport;
  const wasSeen = hasDeletedText(tombstone, live) || textIsFrom(live, base) || isUnwanted;
  return !wasSeen || isLater('restoredAt') || (isLater('movedAt') && !!tombstone.withCategory);
}

const textRanks = (side: Notion): Rank[] => [
  side.updatedAt,
  side.title,
  side.bodyHtml,
  side.bodyFormat,
  side.editId,
  side.deletedAt,
];

/** Nobody wrote an import's text here, so it gives way to any other, and to an earlier import's. */
const importRanks = (side: Notion): Rank[] => [
  !isAsImported(side),
  -Date.parse(side.updatedAt),
  ...textRanks(side),
];

/** The side whose text stays, and whether the other's writer knowingly gave theirs up. */
function mergeText(a: Notion, b: Notion, base: Notion | undefined): [Notion, settled: boolean] {
  if (isTombstone(a) !== isTombstone(b)) {
    const [live, tombstone] = isTombstone(a) ? [b, a] : [a, b];
    return [survives(live, tombstone, base) ? live : tombstone, true];
  }
  const next = successor(a, b, base);
  if (next) return [next, true];
  if ([a, b].some(isAsImported)) return [later(a, b, importRanks), true];
  return [later(a, b, textRanks), isTombstone(a)];
}

/** Its id follows from the original and the text, so that every device makes the same copy. */
function conflictCopy(original: Notion, loser: Notion): Notion {
  const identity = JSON.stringify([original.id, loser.title, loser.bodyHtml]);
  const ofWinner = fieldsOfText('notions', original);
  const shared = Object.entries(original).filter(([name]) => !Object.hasOwn(ofWinner, name));
  return {
    ...(Object.fromEntries(shared) as Notion),
    ...fieldsOfText('notions', loser),
    id: bytesToHex(sha256(utf8ToBytes(identity))).slice(0, 32),
    title: withoutCopySuffix(loser.title) + COPY_SUFFIX,
    bodyHtml: loser.bodyHtml,
    bodyFormat: loser.bodyFormat,
    updatedAt: loser.updatedAt,
    editId: loser.editId,
    replaced: [],
    restoredAt: null,
    copyOf: original.id,
  };
}

export const stopStampsOf = ({ stoppedAt, stopStamps }: Notion): PieceStamps =>
  stampsUnder(stoppedAt, stopStamps);

function mergeStops(a: Notion, b: Notion): Pick<Notion, 'stopped' | 'stopStamps'> {
  const { sourceOf, stamps } = mergePieces(a, b, stopStampsOf);
  const isStopped = (part: string): boolean =>
    sourceOf(part, ({ stopped }) => stopped.includes(part)).stopped.includes(part);
  const parts = new Set([...a.stopped, ...b.stopped]);
  return { stopped: [...parts].filter(isStopped).sort(), stopStamps: stamps };
}

/** Where an import put a notion counts for least, and Uncategorized for less than any category. */
const placeRanks = (side: Notion): Rank[] => [
  ...(isAsImported(side) ? [side.movedAt, null] : moveRanks(side)),
  side.categoryId,
];

export function mergeNotions(
  a: Notion,
  b: Notion,
  base: Notion | undefined,
): { record: Notion; copy?: Notion } {
  const [winner, settled] = mergeText(a, b, base);
  const loser = winner === a ? b : a;
  const replaced = [...a.replaced, ...b.replaced, ...(settled ? [versionOf(loser)] : [])];

  const { categoryId, movedAt } = later(a, b, placeRanks);
  const { createdAt, localDate, firstDue, copyOf } = later(a, b, side => [
    -Date.parse(side.createdAt),
    side.localDate,
    side.firstDue,
    side.copyOf,
  ]);
  const isOutright = [a, b].some(side => isTombstone(side) && !side.withCategory);

  const record: Notion = defined({
    ...mergeFields('notions', winner, loser, base),
    ...{ createdAt, localDate, firstDue, copyOf, categoryId, movedAt },
    ...mergeStops(a, b),
    withCategory: (isTombstone(winner) && !isOutright) || undefined,
    replaced: lineage(replaced.filter(version => version !== versionOf(winner))),
    restoredAt: latest(a.restoredAt, b.restoredAt),
  });
  return settled || sameText(a, b) ? { record } : { record, copy: conflictCopy(record, loser) };
}
