import type { Day } from '../shared/days';
import { notionsIn, type CountedCategory } from './category';
import { compare } from './text/characters';

export interface Candidate {
  id: string;
  /** Rises with the time of creation, and settles ties. */
  key: number;
  box: number;
  dueDate: Day;
}

const oldestFirst = (a: Candidate, b: Candidate): number =>
  compare(a.dueDate, b.dueDate) || a.key - b.key;

/** Due notions, oldest first, then the others from the lowest box up. */
export function dueFirst(candidates: Candidate[], size: number, today: Day): string[] {
  const due = candidates.filter(({ dueDate }) => dueDate <= today).sort(oldestFirst);
  const others = candidates
    .filter(({ dueDate }) => dueDate > today)
    .sort((a, b) => a.box - b.box || oldestFirst(a, b));
  return [...due, ...others].slice(0, size).map(({ id }) => id);
}

export interface Draw {
  categoryId: string;
  /** The notion's place within its category, from 0. */
  place: number;
}

/** A uniform draw without repeats, made from counts alone so that no notion has to be loaded. */
export function drawAtRandom(
  categories: CountedCategory[],
  size: number,
  random: () => number,
): Draw[] {
  const total = notionsIn(categories);
  const drawn = new Set<number>();
  while (drawn.size < Math.min(size, total)) drawn.add(Math.floor(random() * total));

  return [...drawn].flatMap(place => {
    for (const { id, notionCount } of categories) {
      if (place < notionCount) return { categoryId: id, place };
      place -= notionCount;
    }
    return [];
  });
}
