import { compare } from '../text/characters';

export type Rank = string | number | boolean | null | undefined;

const compareRanks = (a: Rank, b: Rank): number =>
  typeof a === 'number' && typeof b === 'number' ? a - b : compare(`${a ?? ''}`, `${b ?? ''}`);

/**
 * The side whose ranks come later. The ranks must cover all that is taken from the winner, or a tie
 * would go to whichever side is named first.
 */
export function later<T>(a: T, b: T, ranksOf: (side: T) => Rank[]): T {
  const others = ranksOf(b);
  const difference = ranksOf(a)
    .map((rank, at) => compareRanks(rank, others[at]))
    .find(order => order !== 0);
  return (difference ?? 0) >= 0 ? a : b;
}

export const latest = (a: string | null, b: string | null): string | null =>
  later(a, b, stamp => [stamp]);

/** Until its first move a record's place dates from its last edit, which is all that 0.1.0 kept. */
export const moveRanks = (side: { movedAt: string | null; updatedAt: string }): Rank[] => [
  side.movedAt,
  side.movedAt === null ? side.updatedAt : null,
];
