import type { CardId } from './parts';

/** The place of the `index`th of `count` things, spaced evenly from 0 to `last`. */
const evenly = (index: number, count: number, last: number): number =>
  count > 1 ? Math.round((index * last) / (count - 1)) : 0;

/** Each notion in turn spans all the places that are still free. */
function spaced(groups: CardId[][]): CardId[] {
  const places = [...groups.flat().keys()];
  const placed = new Map<number, CardId>();
  for (const size of new Set(groups.map(({ length }) => length))) {
    const free = places.filter(place => !placed.has(place));
    const alike = groups.filter(({ length }) => length === size);
    alike.forEach((cards, turn) =>
      cards.forEach((card, round) =>
        placed.set(free[evenly(round, size, free.length - alike.length) + turn]!, card),
      ),
    );
  }
  return places.map(place => placed.get(place)!);
}

/** The largest notions lead each round, and the other cards are dealt out between the rounds. */
function dealt(groups: CardId[][]): CardId[] {
  const rounds: CardId[][] = (groups[0] ?? []).map(() => []);
  let turn = 0;
  for (const cards of groups) {
    const leads = cards.length === rounds.length;
    cards.forEach((card, at) => rounds[leads ? at : turn++ % (rounds.length - 1)]!.push(card));
  }
  return rounds.flat();
}

function smallestGap(deck: CardId[]): number {
  const lastSeen = new Map<string, number>();
  return deck.reduce((gap, { notionId }, place) => {
    const since = place - (lastSeen.get(notionId) ?? -Infinity);
    lastSeen.set(notionId, place);
    return Math.min(gap, since);
  }, Infinity);
}

/**
 * A deck in which the cards of each notion are as far apart as they can be, as one gives the next
 * away. Lone cards keep their order. Spacing gives small notions most room, but can crowd the last
 * of several large ones. Dealing never does.
 */
export function spread(deck: CardId[]): CardId[] {
  const byNotion = new Map<string, CardId[]>(deck.map(({ notionId }) => [notionId, []]));
  for (const card of deck) byNotion.get(card.notionId)!.push(card);
  const largestFirst = [...byNotion.values()].sort((a, b) => b.length - a.length);
  const [wide, safe] = [spaced(largestFirst), dealt(largestFirst)];
  return smallestGap(wide) < smallestGap(safe) ? safe : wide;
}

/** The deck with more cards of one notion: the first at `place`, and the others spaced out after. */
export function withCardsFrom(deck: CardId[], place: number, cards: CardId[]): CardId[] {
  const longer = [...deck];
  const last = deck.length - place + cards.length - 1;
  cards.forEach((card, index) => longer.splice(place + evenly(index, cards.length, last), 0, card));
  return longer;
}
