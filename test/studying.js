// A learner who follows the day's plan, on a device of test/journal.js.
import { answerCard, startReview } from '../src/api/journal/actions/quizzes';
import { chooseLimit } from '../src/api/journal/actions/settings';
import { getDayReview } from '../src/api/journal/queries/review';
import { getRecord } from '../src/api/journal/records';
import { deckOf } from '../src/models/quiz';
import { plusDays } from './arbitraries';
import { TODAY } from './records.mjs';

export const noonOf = day => `${plusDays(TODAY, day)}T12:00:00.000Z`;

/** Days are counted from today. */
export function learnerOn({ change, query }) {
  const home = (day = 0) => query(getDayReview, plusDays(TODAY, day));

  /** Starts a quiz and answers as `resultOf` says, until that gives nothing. Gives its deck. */
  const quiz = (start, day = 0, resultOf = () => 'knew') =>
    change(
      async tx => {
        const sessionId = await start(tx);
        const deck = deckOf(await getRecord(tx.sql, 'quizSessions', sessionId));
        for (const [place, card] of deck.entries()) {
          const result = resultOf(card, place);
          if (!result) break;
          await answerCard(tx, { ...card, sessionId, result });
        }
        return Object.assign(deck, { sessionId });
      },
      undefined,
      noonOf(day),
    );

  return {
    home,
    quiz,
    review: (day, resultOf) => quiz(startReview, day, resultOf),
    offered: async day => [...(await quiz(startReview, day, () => undefined))],
    async limit(limits) {
      for (const [name, limit] of Object.entries(limits))
        await change(chooseLimit, { name, limit });
    },
  };
}
