import type { Day } from '../../shared/days';
import { MAX_DECK, type CountedAnswer } from '../quiz';
import { isImportedAnswer } from '../records/imported';
import type { DailyLimits } from '../settings';
import { compare } from '../text/characters';
import { shuffled, slotOf, type Candidate } from './choice';
import { DATED_LANES, isWaiting } from './lanes';
import { cardKey } from './parts';

/** How many cards "Keep going" asks. */
const EXTRA_CARDS = 20;

/** The cards that were answered on a day, and how many of them were waiting until then. */
export type DaySpent = Record<keyof DailyLimits, number>;

/**
 * What a notion's log, oldest first, takes from each day. A card counts once a day, and an answer
 * that was given in another app takes nothing.
 */
export function spentBy(log: CountedAnswer[], isImported: boolean): Map<Day, DaySpent> {
  const days = new Map<Day, DaySpent>();
  const daysOfCards = new Map<string, Day[]>();
  for (const answer of log) {
    const earlier = daysOfCards.get(cardKey(answer));
    if (isImportedAnswer(answer)) {
      daysOfCards.set(cardKey(answer), earlier ?? []);
      continue;
    }
    if (earlier?.includes(answer.localDate)) continue;
    daysOfCards.set(cardKey(answer), [...(earlier ?? []), answer.localDate]);
    const day = days.get(answer.localDate) ?? { cards: 0, newCards: 0 };
    day.cards++;
    if (isImported && !earlier) day.newCards++;
    days.set(answer.localDate, day);
  }
  return days;
}

export const leftOf = (limits: DailyLimits, spent: DaySpent): DailyLimits => ({
  cards: Math.max(0, limits.cards - spent.cards),
  newCards: Math.max(0, limits.newCards - spent.newCards),
});

/** A day with nothing due and no answer is only empty. */
export const isDayDone = ({ due, done }: { due: number; done: number }): boolean =>
  due === 0 && done > 0;

/** The most cards that Review takes: what is left of the day or, after that, some more. */
export const reviewSize = (left: DailyLimits): number =>
  left.cards > 0 ? Math.min(left.cards, MAX_DECK) : EXTRA_CARDS;

/** The cards that Review can draw on. Each list need only hold its first ones. */
export interface ReviewSources {
  due: Candidate[];
  /** For each exam, nearest first, its cards from the weakest up. */
  exams: Candidate[][];
  /** In the order of their import. */
  waiting: Candidate[];
}

/** One of each list in turn, passing over what is taken by the time that its turn comes. */
function* inTurns(
  lists: Iterator<Candidate>[],
  isFree: (card: Candidate) => boolean,
): Generator<Candidate> {
  for (let list; (list = lists.shift());) {
    let next = list.next();
    while (!next.done && !isFree(next.value)) next = list.next();
    if (next.done) continue;
    yield next.value;
    lists.push(list);
  }
}

/** What was forgotten last is the first to be asked again. */
export const isNewestFirst = (lane: Candidate['lane']): boolean => lane === 'forgotten';

/** Review's cards, in its order. No chance is involved, so all devices choose the same. */
export function reviewOrder(
  { due, exams, waiting }: ReviewSources,
  size: number,
  newCardsLeft: number,
): Candidate[] {
  const deck = new Map<string, Candidate>();
  const isFree = (card: Candidate): boolean => !deck.has(slotOf(card));
  function take(cards: Iterable<Candidate>, isAllowed = (): boolean => true): void {
    for (const card of cards) {
      if (deck.size >= size || !isAllowed()) return;
      if (!isFree(card)) continue;
      deck.set(slotOf(card), card);
      if (isWaiting(card)) newCardsLeft--;
    }
  }

  const [forgotten = [], unasked = [], seen = []] = DATED_LANES.map(lane =>
    due
      .filter(card => card.lane === lane)
      .sort((a, b) => compare(a.dueDate, b.dueDate) * (isNewestFirst(lane) ? -1 : 1)),
  );
  const forExams = inTurns(
    exams.map(cards => cards.values()),
    isFree,
  );
  take([...forgotten, ...unasked]);
  take(inTurns([seen.values(), forExams], isFree));
  take(waiting, () => newCardsLeft > 0);
  return [...deck.values()];
}

/** Shuffles neighbours that fell due together, so that one does not become the cue for the next. */
export function withTiesShuffled(deck: Candidate[], random: () => number): Candidate[] {
  let run = 0;
  const runs = deck.map((card, place) => {
    const last = deck[place - 1];
    const isTie = !isWaiting(card) && card.lane === last?.lane && card.dueDate === last.dueDate;
    return { card, run: isTie ? run : ++run };
  });
  return shuffled(runs, random)
    .sort((a, b) => a.run - b.run)
    .map(({ card }) => card);
}
