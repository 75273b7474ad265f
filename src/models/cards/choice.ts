import type { Day } from '../../shared/days';
import { sum } from '../../shared/sum';
import { compare } from '../text/characters';
import { cardKey, isDirection, type CardId } from './parts';
import type { Card } from './replay';

export interface Candidate
  extends CardId, Pick<Card, 'lane' | 'box' | 'datedOn' | 'lastAskedPart'> {
  categoryId: string;
  dueDate: Day;
  isNew: 0 | 1;
  isUnreached: 0 | 1;
}

/** The fields that cards are sorted by, each from its lowest value up. */
export type Order = readonly ('box' | 'dueDate' | 'isNew')[];

/** For due cards. Within a day, those seen before lead. */
export const OLDEST_FIRST: Order = ['dueDate', 'isNew'];
/** For those that fill a quiz up. */
export const WEAKEST_FIRST: Order = ['box', ...OLDEST_FIRST];

type Random = () => number;

export const shuffled = <T>(items: T[], random: Random): T[] =>
  items
    .map(item => ({ item, lot: random() }))
    .sort((a, b) => a.lot - b.lot)
    .map(({ item }) => item);

/** Ties are shuffled, so that one card does not become the cue for the next. */
export const sorted = (cards: Candidate[], order: Order, random: Random): Candidate[] =>
  shuffled(cards, random).sort((a, b) =>
    order.reduce((result, field) => result || compare(`${a[field]}`, `${b[field]}`), 0),
  );

/** A deck holds one card in each slot. The two directions of a notion share theirs. */
export const slotOf = (card: CardId): string =>
  isDirection(card.part) ? card.notionId : cardKey(card);

/** Its other direction was answered today, so it waits until tomorrow. */
export const isPutOff = ({ part, datedOn, lastAskedPart }: Candidate, today: Day): boolean =>
  datedOn === today && lastAskedPart !== null && lastAskedPart !== part;

/** The cards to ask, each once. For one that is put off, its other direction stands in. */
export function deckFrom(candidates: Candidate[], size: number, today: Day): CardId[] {
  const deck = new Map<string, CardId>();
  for (const card of candidates) {
    const part = isPutOff(card, today) ? card.lastAskedPart! : card.part;
    if (deck.size < size && !deck.has(slotOf(card)))
      deck.set(slotOf(card), { notionId: card.notionId, part });
  }
  return [...deck.values()];
}

/** The group that a place falls in, when groups of these sizes are laid end to end. */
function locate(sizes: number[], place: number): [group: number, place: number] {
  const group = sizes.findIndex(size => (place -= size) < 0);
  return [group, place + sizes[group]!];
}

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
