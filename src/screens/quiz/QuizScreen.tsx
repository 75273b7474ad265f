import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCategoriesQuery } from '../../api/hooks/journal';
import {
  useAnswerCardMutation,
  useQuizQuery,
  useSkipCardMutation,
  useStopCardInQuizMutation,
  useUndoLastCardMutation,
} from '../../api/hooks/quiz';
import { useKeys } from '../../components/controls/keys';
import { Loaded } from '../../components/feedback/Loaded';
import { Missing } from '../../components/feedback/Missing';
import { Notice } from '../../components/feedback/Notice';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { useToast } from '../../components/feedback/Toast';
import { Screen } from '../../components/layout/Screen';
import { isDirection } from '../../models/cards/parts';
import { stopsOf } from '../../models/notion';
import { answeredIn, type AnswerResult } from '../../models/quiz';
import type { Notion } from '../../models/records';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import type { StackProps } from '../routes';
import { Question } from './card/Question';
import { UndoButton } from './UndoButton';
import { useQuizEnd } from './useQuizEnd';

function stoppedMessage(notion: Notion, part: string): string {
  const stops = stopsOf({ ...notion, stopped: [...notion.stopped, part] });
  return isDirection(part) && stops === 'some'
    ? strings.quiz.directionStopped(strings.memory.directions[part])
    : strings.quiz.stopped;
}

export function QuizScreen({ navigation, route }: StackProps<'Quiz'>): ReactNode {
  const sessionId = route.params.id;
  const query = useQuizQuery(sessionId);
  const { data: categories } = useCategoriesQuery();
  const quiz = query.data;
  const { next: card, notion } = quiz ?? {};
  const isFocused = useIsFocused();
  useQuizEnd(navigation, quiz, isFocused);

  const toast = useToast();
  const [problem, setProblem] = useState<string>();
  const [answerCard] = useAnswerCardMutation();
  const [stopCard] = useStopCardInQuizMutation();
  const [skipCard] = useSkipCardMutation();
  const [undoLastCard] = useUndoLastCardMutation();

  async function commit(step: Promise<{ error?: { message?: string } }>): Promise<boolean> {
    const { error } = await step;
    setProblem(error?.message);
    return !error;
  }
  const undo = (): void => void commit(undoLastCard(sessionId));
  function answer(result: AnswerResult): void {
    if (card) commit(answerCard({ sessionId, ...card, result }));
  }
  async function stop(): Promise<void> {
    if (!card || !notion || !(await commit(stopCard({ sessionId, ...card })))) return;
    toast(stoppedMessage(notion, card.part));
  }

  useKeys(isFocused ? { u: undo } : {});

  // Quit has to know the quiz, so it comes with the first card.
  if (query.isLoading) return null;

  const answered = quiz ? answeredIn(quiz) : 0;
  const total = answered + (quiz?.notAsked ?? 0);
  const question = quiz && card && notion && (
    <View style={styles.question}>
      <ProgressBar label={strings.quiz.progress} fraction={answered / total} />
      <Question
        notion={notion}
        part={card.part}
        category={categories?.find(({ id }) => id === notion.categoryId)}
        followingFiles={quiz.followingFiles}
        onAnswer={answer}
        onSkip={() => commit(skipCard({ sessionId, ...card }))}
        onEdit={() => navigation.navigate('EditNotion', { id: notion.id })}
        onStop={stop}
      >
        <Notice message={problem} />
      </Question>
    </View>
  );

  return (
    <Screen
      title={card ? strings.quiz.position(answered + 1, total) : strings.quiz.title}
      back={{ onPress: navigation.goBack, label: strings.quiz.quit, glyph: X }}
      actions={quiz && <UndoButton quiz={quiz} onUndo={undo} />}
    >
      <Loaded query={query}>
        {loaded => (loaded ? question : <Missing title={strings.quiz.missing} />)}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, gap: space.m, paddingHorizontal: space.l, paddingBottom: space.m },
});
