import type { UnknownAction } from '@reduxjs/toolkit';
import type { NotionSummary } from '../../models/notion';
import {
  MAX_DECK,
  type CardCounts,
  type ChosenSetup,
  type Quiz,
  type QuizSetup,
} from '../../models/quiz';
import type { Day } from '../../shared/days';
import {
  abandonQuiz,
  answerCard,
  continueQuiz,
  resumeQuiz,
  retryForgotten,
  skipCard,
  startQuiz,
  startQuizOf,
  startReview,
  stopCardInQuiz,
  undoLastCard,
} from '../journal/actions/quizzes';
import { countCards, countDue } from '../journal/queries/decks';
import { listNotionIds, type NotionFilter } from '../journal/queries/notionLists';
import {
  forgottenNotions,
  getOpenQuiz,
  getSetup,
  getUnfinishedQuiz,
  lastSetup,
  type OpenQuiz,
} from '../journal/queries/quizzes';
import type { Transaction } from '../journal/transaction';
import { journalApi, reading, using, writing, type Services } from './store';

export type { OpenQuiz };

/** What there is to choose from in Quiz setup. */
export interface QuizChoices {
  due: CardCounts;
  cards: CardCounts;
  unfinished: Quiz | null;
  lastSetup: ChosenSetup;
}

/** The day's review, a set-up, or the cards of some notions or of a list. */
export type QuizRequest = 'review' | QuizSetup | { notionIds: string[] } | { filter: NotionFilter };

async function start({ journal }: Services, request: QuizRequest): Promise<OpenQuiz | null> {
  const open = (begin: (tx: Transaction) => Promise<string>): Promise<OpenQuiz | null> =>
    journal.write(async tx => getOpenQuiz(tx.sql, await begin(tx)));
  if (request === 'review') return open(startReview);
  if ('source' in request) return open(tx => startQuiz(tx, request));
  const ids =
    'filter' in request
      ? await listNotionIds(journal, request.filter, MAX_DECK)
      : request.notionIds.slice(0, MAX_DECK);
  return open(tx => startQuizOf(tx, ids));
}

const quizApi = journalApi.injectEndpoints({
  endpoints: build => ({
    quiz: build.query<OpenQuiz | null, string>({
      queryFn: reading(getOpenQuiz),
      providesTags: ['quizSessions', 'quizAnswers', 'cards', 'notions'],
    }),
  }),
});

interface Lifecycle {
  dispatch(action: UnknownAction): unknown;
  queryFulfilled: Promise<{ data: OpenQuiz | null }>;
}

/** The card to ask comes with the commit, ahead of the read that follows it. */
async function showAtOnce(_: unknown, { dispatch, queryFulfilled }: Lifecycle): Promise<void> {
  const value = (await queryFulfilled.catch(() => undefined))?.data;
  if (!value) return;
  dispatch(quizApi.util.upsertQueryEntries([{ endpointName: 'quiz', arg: value.id, value }]));
}

export const {
  useQuizChoicesQuery,
  useDueCountsQuery,
  useQuizQuery,
  useForgottenNotionsQuery,
  useRememberSetupMutation,
  useStartQuizMutation,
  useRetryForgottenMutation,
  useContinueQuizMutation,
  useAnswerCardMutation,
  useStopCardInQuizMutation,
  useSkipCardMutation,
  useUndoLastCardMutation,
  useAbandonQuizMutation,
  useResumeQuizMutation,
} = quizApi.injectEndpoints({
  endpoints: build => ({
    // The screen holds the set-up once it has changed, so remembering that needs no new read.
    quizChoices: build.query<QuizChoices, Day>({
      keepUnusedDataFor: 0,
      queryFn: reading(async (sql, today) => ({
        due: await countDue(sql, today),
        cards: await countCards(sql),
        unfinished: await getUnfinishedQuiz(sql),
        lastSetup: await getSetup(sql),
      })),
      providesTags: ['cards', 'settings', 'quizSessions'],
    }),
    dueCounts: build.query<CardCounts, Day>({
      queryFn: reading(countDue),
      providesTags: ['cards', 'settings'],
    }),
    forgottenNotions: build.query<NotionSummary[], string>({
      queryFn: reading(forgottenNotions),
      providesTags: ['notions', 'quizAnswers', 'synced'],
    }),
    rememberSetup: build.mutation<void, ChosenSetup>({ queryFn: writing(lastSetup.set) }),
    startQuiz: build.mutation<OpenQuiz | null, QuizRequest>({
      queryFn: using(start),
      onQueryStarted: showAtOnce,
    }),
    retryForgotten: build.mutation<string, string>({ queryFn: writing(retryForgotten) }),
    continueQuiz: build.mutation<string, string>({ queryFn: writing(continueQuiz) }),
    answerCard: build.mutation<OpenQuiz | null, Parameters<typeof answerCard>[1]>({
      queryFn: writing(answerCard),
      onQueryStarted: showAtOnce,
    }),
    stopCardInQuiz: build.mutation<OpenQuiz | null, Parameters<typeof stopCardInQuiz>[1]>({
      queryFn: writing(stopCardInQuiz),
      onQueryStarted: showAtOnce,
    }),
    skipCard: build.mutation<OpenQuiz | null, Parameters<typeof skipCard>[1]>({
      queryFn: writing(skipCard),
      onQueryStarted: showAtOnce,
    }),
    undoLastCard: build.mutation<OpenQuiz | null, string>({
      queryFn: writing(undoLastCard),
      onQueryStarted: showAtOnce,
    }),
    abandonQuiz: build.mutation<void, void>({ queryFn: writing(abandonQuiz) }),
    resumeQuiz: build.mutation<void, string>({ queryFn: writing(resumeQuiz) }),
  }),
});
