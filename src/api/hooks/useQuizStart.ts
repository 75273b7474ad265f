import { useState } from 'react';
import { useStartQuizMutation, type QuizRequest } from './quiz';

export type { QuizRequest };

interface QuizStart {
  start(request: QuizRequest): Promise<void>;
  /** True until the quiz is open. A screen that reads nothing meanwhile leaves it the journal. */
  isStarting: boolean;
  problem?: string;
}

export function useQuizStart(open: (quizId: string) => void): QuizStart {
  const [startQuiz, { error }] = useStartQuizMutation({
    selectFromResult: ({ error }) => ({ error }),
  });
  const [isStarting, setStarting] = useState(false);

  async function start(request: QuizRequest): Promise<void> {
    if (isStarting) return;
    setStarting(true);
    const { data: quiz } = await startQuiz(request);
    if (quiz) open(quiz.id);
    setStarting(false);
  }
  return { start, isStarting, problem: error?.message };
}
