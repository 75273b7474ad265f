import { nameKey, nextPosition, type Category } from './category';
import { sameText, type Notion } from './notion';

const COPY_SUFFIX = ' (conflict copy)';

/** The suffix does not count toward the title limit, so that a copy never has to be cut. */
export const withoutCopySuffix = (title: string): string =>
  title.endsWith(COPY_SUFFIX) ? title.slice(0, -COPY_SUFFIX.length) : title;

export interface Merge {
  /** Whether the incoming version takes the notion's place. */
  replaces: boolean;
  /** The losing text, to be kept as a notion of its own. */
  copy?: Omit<Notion, 'id'>;
}

/** What restoring `incoming` does to the live notion with its id, if there is one. */
export function mergeNotion(incoming: Notion, local: Notion | undefined): Merge {
  if (!local) return { replaces: true };
  const replaces = incoming.updatedAt > local.updatedAt;
  if (sameText(incoming, local)) return { replaces };
  const loser = replaces ? local : incoming;
  return { replaces, copy: { ...loser, title: withoutCopySuffix(loser.title) + COPY_SUFFIX } };
}

export interface CategoryMerge {
  added: Category[];
  /** The id that each incoming category has here. */
  localIds: Map<string, string>;
}

/** Reuses a live category with the same id or name, and puts the others after the live ones. */
export function mergeCategories(incoming: Category[], live: Category[]): CategoryMerge {
  const liveIds = new Set(live.map(({ id }) => id));
  const idsByName = new Map(live.map(({ id, name }) => [nameKey(name), id]));
  const firstFree = nextPosition(live);
  const merge: CategoryMerge = { added: [], localIds: new Map() };

  for (const category of [...incoming].sort((a, b) => a.position - b.position)) {
    const reused = liveIds.has(category.id) ? category.id : idsByName.get(nameKey(category.name));
    merge.localIds.set(category.id, reused ?? category.id);
    if (reused !== undefined) continue;
    idsByName.set(nameKey(category.name), category.id);
    merge.added.push({ ...category, position: firstFree + category.position });
  }
  return merge;
}
