import { isQuizzed, STANDINGS, type Strength } from '../../../models/cards/strength';
import { strings } from '../../../shared/strings';

const words = strings.memory;

function estimateOf({ standing, percent }: Strength): string {
  if (standing === 'stopped') return words.stopped;
  if (standing === 'new') return words.neverAsked;
  return percent === null
    ? words.forgottenLast
    : words.estimate(words.standings[standing], percent);
}

function countsOf(cards: Strength[]): string {
  const counts = [...STANDINGS, 'stopped' as const].flatMap(standing => {
    const { length } = cards.filter(card => card.standing === standing);
    return length > 0 ? words.count(length, standing) : [];
  });
  return words.estimated(counts);
}

/** Two lines on one card or on all of a notion's: how strong, and when next. */
export function strengthWords(cards: Strength[]): [strength: string, review: string] {
  const quizzed = cards.filter(isQuizzed);
  const [first] = quizzed;
  if (!first) return [words.stopped, words.historyKept];
  const isAllNew = cards.every(({ standing }) => standing === 'new');
  const days = quizzed.flatMap(({ daysToReview }) => daysToReview ?? []);
  return [
    cards.length === 1 || isAllNew ? estimateOf(first) : countsOf(cards),
    days.length > 0 ? words.nextReview(Math.min(...days)) : words.waiting,
  ];
}
