import { BUILT_IN_CATEGORY, nameKey, UNCATEGORIZED } from '../category';
import { isTombstone, WORDS, type Category } from '../records';
import { compare } from '../text/characters';
import { defined, mergeFields } from './fields';
import { later, moveRanks } from './order';
import { mergePieces, stampsUnder, type PieceStamps } from './pieces';

export const lookStampsOf = ({ updatedAt, lookStamps }: Category): PieceStamps =>
  stampsUnder(updatedAt, lookStamps);

function mergeLooks(a: Category, b: Category): Partial<Category> {
  const { sourceOf, stamps } = mergePieces(a, b, lookStampsOf);
  const look = WORDS.categories.map(name => [name, sourceOf(name, side => side[name])[name]]);
  return { ...Object.fromEntries(look), lookStamps: stamps };
}

/** A tombstone keeps the stamps of the look that it deleted, so only a later look survives it. */
export function mergeCategories(a: Category, b: Category, base?: Category): Category {
  // Undoing an import does not take the category that another import made.
  const areTwoImports = a.createdAt !== b.createdAt;
  const winner = later(a, b, side => [
    !(areTwoImports && isTombstone(side) && side.withImport),
    side.updatedAt,
    side.restoredAt,
    side.deletedAt,
  ]);
  const { position, movedAt } = later(a, b, side => [...moveRanks(side), side.position]);
  const { createdAt } = later(a, b, side => [-Date.parse(side.createdAt)]);
  return defined({
    ...mergeFields('categories', winner, winner === a ? b : a, base),
    ...(isTombstone(a) === isTombstone(b) && mergeLooks(a, b)),
    ...{ position, movedAt, createdAt },
  });
}

const oldestFirst = (a: Category, b: Category): number =>
  compare(a.createdAt, b.createdAt) || compare(a.id, b.id);

export interface UnitedCategories {
  /** As the learner sees them, in order, with Uncategorized last. */
  shown: Category[];
  /** Where a notion that names this category is shown. */
  shownId(id: string | null): string;
  /** The records behind a shown category. A change to it is a change to them all. */
  membersOf(id: string): Category[];
}

/**
 * Live categories of one name are one, and a notion whose category is not live is in Uncategorized.
 * Both follow from the records and rewrite none, so all devices agree, and a category that comes
 * back has its notions again.
 */
export function uniteCategories(records: Category[]): UnitedCategories {
  const groups = new Map<string, Category[]>();
  for (const record of records.filter(each => !isTombstone(each)).sort(oldestFirst)) {
    const key = nameKey(record.name);
    if (record.id === UNCATEGORIZED || key === nameKey(BUILT_IN_CATEGORY.name)) continue;
    groups.set(key, [...(groups.get(key) ?? []), record]);
  }

  const groupsById = new Map(
    [...groups.values()].flatMap(group => group.map(({ id }) => [id, group] as const)),
  );
  const shown = [...groups.values()]
    .map(group => group.reduce((one, other) => ({ ...mergeCategories(one, other), id: one.id })))
    .sort((a, b) => a.position - b.position || oldestFirst(a, b));

  return {
    shown: [...shown, BUILT_IN_CATEGORY],
    shownId: id => groupsById.get(id ?? '')?.[0]?.id ?? UNCATEGORIZED,
    membersOf: id => groupsById.get(id) ?? [],
  };
}
