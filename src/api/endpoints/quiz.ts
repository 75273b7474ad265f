import type { NotionSummary } from '../../models/notion';
import type { Quiz, QuizSetup } from '../../models/quiz';
import type { Day } from '../../shared/days';
import { abandonQuiz, answerCard, retryForgotten, startQuiz, undoAnswer } from '../actions/quizzes';
import { countDue } from '../queries/decks';
import { forgottenNotions, getQuiz } from '../queries/quizzes';
import { journalApi, reading, writing } from '../store';

export const {
  useDueCountsQuery,
  useQuizQuery,
  useForgottenNotionsQuery,
  useStartQuizMutation,
  useRetryForgottenMutation,
  useAnswerCardMutation,
  useUndoAnswerMutation,
  useAbandonQuizMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    dueCounts: build.query<Record<string, number>, Day>({
      queryFn: reading(countDue),
      providesTags: ['cards'],
    }),
    quiz: build.query<Quiz | null, string>({
      queryFn: reading(getQuiz),
      providesTags: ['quizSessions', 'quizAnswers', 'cards'],
    }),
    forgottenNotions: build.query<NotionSummary[], string>({
      queryFn: reading(forgottenNotions),
      providesTags: ['notions', 'quizAnswers', 'synced'],
    }),
    startQuiz: build.mutation<string, QuizSetup>({ queryFn: writing(startQuiz) }),
    retryForgotten: build.mutation<string, string>({ queryFn: writing(retryForgotten) }),
    answerCard: build.mutation<void, Parameters<typeof answerCard>[1]>({
      queryFn: writing(answerCard),
    }),
    undoAnswer: build.mutation<void, string>({ queryFn: writing(undoAnswer) }),
    abandonQuiz: build.mutation<void, void>({ queryFn: writing(abandonQuiz) }),
  }),
});
