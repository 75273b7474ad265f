import type { Day } from '../../shared/days';
import { compare } from '../text/characters';
import { cardKey, isDirection, type CardId } from './parts';
import { lastPlausibleDay } from './replay';

export interface Candidate extends CardId {
  box: number;
  dueDate: Day;
  timesReviewed: number;
  /** When it or its other direction was last answered, and which of them. */
  lastAskedOn: Day | null;
  lastAskedPart: string | null;
}

type Random = () => number;

export const isDue = ({ dueDate, lastAskedOn }: Candidate, today: Day): boolean =>
  dueDate <= today || (lastAskedOn !== null && lastAskedOn > lastPlausibleDay(today));

export const shuffled = <T>(items: T[], random: Random): T[] =>
  items
    .map(item => ({ item, lot: random() }))
    .sort((a, b) => a.lot - b.lot)
    .map(({ item }) => item);

const oldestFirst = (a: Candidate, b: Candidate): number =>
  compare(a.dueDate, b.dueDate) || Number(a.timesReviewed === 0) - Number(b.timesReviewed === 0);

/**
 * Due cards, oldest first, then the others from the lowest box up. Within a day those seen before
 * lead, and the order is shuffled, so that one card does not become the cue for the next.
 */
export function dueFirst(candidates: Candidate[], today: Day, random: Random): Candidate[] {
  const all = shuffled(candidates, random);
  return [
    ...all.filter(card => isDue(card, today)).sort(oldestFirst),
    ...all.filter(card => !isDue(card, today)).sort((a, b) => a.box - b.box || oldestFirst(a, b)),
  ];
}

/**
 * The cards to ask, each once. Where one direction of a notion was answered today, it stands in for
 * the other, which is put off until tomorrow.
 */
export function deckFrom(candidates: Candidate[], size: number, today: Day): CardId[] {
  const deck = new Map<string, CardId>();
  for (const { notionId, part, lastAskedOn, lastAskedPart } of candidates) {
    const asked = { notionId, part: (lastAskedOn === today && lastAskedPart) || part };
    const key = isDirection(part) ? notionId : cardKey(asked);
    if (deck.size < size && !deck.has(key)) deck.set(key, asked);
  }
  return [...deck.values()];
}

/** The group that a place falls in, when groups of these sizes are laid end to end. */
function locate(sizes: number[], place: number): [group: number, place: number] {
  const group = sizes.findIndex(size => (place -= size) < 0);
  return [group, place + sizes[group]!];
}

const sum = (sizes: number[]): number => sizes.reduce((total, size) => total + size, 0);

/** A uniform draw without repeats, made from the sizes of sets of groups so that no card is loaded. */
export function drawAtRandom(
  sets: number[][],
  size: number,
  random: Random,
): { set: number; group: number; place: number }[] {
  const setSizes = sets.map(sum);
  const total = sum(setSizes);
  const drawn = new Set<number>();
  while (drawn.size < Math.min(size, total)) drawn.add(Math.floor(random() * total));

  return [...drawn].map(lot => {
    const [set, placeInSet] = locate(setSizes, lot);
    const [group, place] = locate(sets[set]!, placeInSet);
    return { set, group, place };
  });
}
