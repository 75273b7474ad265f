import type { Quiz, QuizAnswer, QuizSetup } from '../../models/quiz';
import type { Day } from '../../shared/days';
import { countDue } from '../queries/decks';
import { abandonQuiz, answerCard, getQuiz, retryForgotten, startQuiz } from '../queries/quizzes';
import { journalApi, reading, writing } from '../store';

export const {
  useDueCountQuery,
  useQuizQuery,
  useStartQuizMutation,
  useRetryForgottenMutation,
  useAnswerCardMutation,
  useAbandonQuizMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    dueCount: build.query<number, { categoryIds: string[]; today: Day }>({
      queryFn: reading(countDue),
      providesTags: ['notions', 'reviews'],
    }),
    quiz: build.query<Quiz | null, string>({
      queryFn: reading(getQuiz),
      providesTags: ['notions', 'reviews'],
    }),
    startQuiz: build.mutation<string, QuizSetup>({ queryFn: writing(startQuiz) }),
    retryForgotten: build.mutation<string, string>({ queryFn: writing(retryForgotten) }),
    answerCard: build.mutation<void, Pick<QuizAnswer, 'sessionId' | 'notionId' | 'result'>>({
      queryFn: writing(answerCard),
      invalidatesTags: ['reviews'],
    }),
    abandonQuiz: build.mutation<void, void>({
      queryFn: writing(abandonQuiz),
      invalidatesTags: ['reviews'],
    }),
  }),
});
