import { useState } from 'react';
import type { QuizSetup } from '../../models/quiz';
import { useStartQuizMutation } from './quiz';

interface QuizStart {
  start(setup: QuizSetup): Promise<void>;
  /** True until the quiz is open. A screen that reads nothing meanwhile leaves it the journal. */
  isStarting: boolean;
  problem?: string;
}

export function useQuizStart(open: (quizId: string) => void): QuizStart {
  const [startQuiz, { error }] = useStartQuizMutation({
    selectFromResult: ({ error }) => ({ error }),
  });
  const [isStarting, setStarting] = useState(false);

  async function start(setup: QuizSetup): Promise<void> {
    if (isStarting) return;
    setStarting(true);
    const { data: quiz } = await startQuiz(setup);
    if (quiz) open(quiz.id);
    setStarting(false);
  }
  return { start, isStarting, problem: error?.message };
}
