import type { CardId } from '../cards/parts';
import type { AnswerResult } from '../quiz';
import { WHOLE, type QuizAnswer, type QuizSession } from '../records';
import { stampAfter, type Moment } from './moment';

export const newQuiz = (
  origin: Pick<QuizSession, 'categoryIds' | 'mode' | 'retryOf'>,
  deck: CardId[],
  moment: Moment,
): QuizSession => ({
  id: moment.newId(),
  ...origin,
  notionIds: deck.map(({ notionId }) => notionId),
  parts: deck.every(({ part }) => part === WHOLE) ? [] : deck.map(({ part }) => part),
  size: deck.length,
  startedAt: moment.now,
  finishedAt: null,
  status: 'active',
});

export const endedQuiz = (
  quiz: QuizSession,
  status: 'abandoned' | 'finished',
  moment: Moment,
): QuizSession => ({ ...quiz, status, finishedAt: stampAfter(moment, quiz) });

/** It sorts after `latest`, the last answer to any card of its notion, whatever the clock says. */
export const newAnswer = (
  answer: CardId & { sessionId: string; result: AnswerResult },
  latest: QuizAnswer | undefined,
  moment: Moment,
): QuizAnswer => ({
  id: moment.newId(),
  sessionId: answer.sessionId,
  notionId: answer.notionId,
  part: answer.part,
  result: answer.result,
  answeredAt: stampAfter(moment, latest),
  localDate: moment.today,
  deletedAt: null,
});
