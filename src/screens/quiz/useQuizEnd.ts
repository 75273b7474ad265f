import { useEffect, useState } from 'react';
import { useAbandonQuizMutation, useResumeQuizMutation } from '../../api/hooks/quiz';
import { answeredIn, type Quiz } from '../../models/quiz';
import type { StackProps } from '../routes';

type Navigation = StackProps<'Quiz'>['navigation'];

/** Leads to the result, after the last card and from Quit or the system's Back. */
export function useQuizEnd(
  navigation: Navigation,
  quiz: Quiz | null | undefined,
  isFocused: boolean,
): void {
  const [abandon] = useAbandonQuizMutation();

  // Only as it was found: quitting ends it again while this screen is still on its way out.
  const [resume] = useResumeQuizMutation();
  const [found, setFound] = useState<Quiz>();
  if (!found && quiz?.next) setFound(quiz);
  useEffect(() => {
    if (found && found.status !== 'active') resume(found.id);
  }, [found, resume]);

  // Not while the editor is open above, which is what would be replaced.
  const endedId = isFocused && quiz && !quiz.next ? quiz.id : undefined;
  useEffect(() => {
    if (endedId) navigation.replace('QuizResult', { id: endedId });
  }, [navigation, endedId]);

  useEffect(() => {
    if (!quiz?.next) return;
    return navigation.addListener('beforeRemove', event => {
      // Whatever else takes the screen away interrupts the quiz, and home offers to resume it.
      if (event.data.action.type !== 'GO_BACK') return;
      abandon();
      // Without an answer there is no result, but for the one that a retry came from.
      const id = answeredIn(quiz) > 0 ? quiz.id : quiz.retryOf;
      if (id === null) return;
      event.preventDefault();
      navigation.replace('QuizResult', { id });
    });
  }, [navigation, quiz, abandon]);
}
