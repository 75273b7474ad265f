import { useEffect } from 'react';
import { useAbandonQuizMutation } from '../../api/endpoints/quiz';
import { answeredIn, type Quiz } from '../../models/quiz';
import type { StackProps } from '../routes';

type Navigation = StackProps<'Quiz'>['navigation'];

/** After a reload, a browser's Back arrives as a navigation to the page before. */
const WAYS_BACK = ['GO_BACK', 'NAVIGATE'];

/** Leads to the result, after the last card and from every kind of Back. */
export function useQuizEnd(
  navigation: Navigation,
  quiz: Quiz | null | undefined,
  isFocused: boolean,
): void {
  const [abandon] = useAbandonQuizMutation();

  // Not while the editor is open above, which is what would be replaced.
  const endedId = isFocused && quiz && !quiz.next ? quiz.id : undefined;
  useEffect(() => {
    if (endedId) navigation.replace('QuizResult', { id: endedId });
  }, [navigation, endedId]);

  useEffect(() => {
    if (!quiz?.next) return;
    return navigation.addListener('beforeRemove', event => {
      // Without an answer there is no result, but for the one that a retry came from.
      const id = answeredIn(quiz) > 0 ? quiz.id : quiz.retryOf;
      if (id !== null && WAYS_BACK.includes(event.data.action.type)) {
        event.preventDefault();
        navigation.replace('QuizResult', { id });
      } else {
        abandon();
      }
    });
  }, [navigation, quiz, abandon]);
}
