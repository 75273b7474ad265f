import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCategoriesQuery } from '../../api/hooks/journal';
import {
  useContinueQuizMutation,
  useDueCountsQuery,
  useForgottenNotionsQuery,
  useQuizQuery,
  useRetryForgottenMutation,
  useUndoLastCardMutation,
} from '../../api/hooks/quiz';
import { useToday } from '../../api/hooks/useToday';
import { Button } from '../../components/controls/Button';
import { useKeys } from '../../components/controls/keys';
import { Loaded } from '../../components/feedback/Loaded';
import { Missing } from '../../components/feedback/Missing';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { NotionRow } from '../../components/notion/NotionRow';
import { Text } from '../../components/Text';
import { canUndo, cardsIn } from '../../models/quiz';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import type { StackProps } from '../routes';
import { Score } from './Score';
import { UndoButton } from './UndoButton';

export function QuizResultScreen({ navigation, route }: StackProps<'QuizResult'>): ReactNode {
  const { id } = route.params;
  const query = useQuizQuery(id);
  const quiz = query.data;
  const { data: forgotten = [] } = useForgottenNotionsQuery(id);
  const { data: dueCounts = {} } = useDueCountsQuery(useToday());
  const { data: categories } = useCategoriesQuery();
  const [retryForgotten, retrying] = useRetryForgottenMutation();
  const [continueQuiz, continuing] = useContinueQuizMutation();
  const [undoLastCard, undoing] = useUndoLastCardMutation();
  const steps = [retrying, continuing, undoing];
  const isBusy = steps.some(({ isLoading }) => isLoading);

  const ask = (quizId: string | undefined): void =>
    void (quizId && navigation.replace('Quiz', { id: quizId }));
  const open = useCallback(
    (notionId: string) => navigation.navigate('Notion', { id: notionId }),
    [navigation],
  );

  async function undo(): Promise<void> {
    if (isBusy || !quiz || !canUndo(quiz) || (await undoLastCard(id)).error) return;
    ask(id);
  }
  useKeys(useIsFocused() ? { u: undo } : {});

  const due = quiz ? cardsIn(dueCounts, quiz.categoryIds) : 0;
  const unfinished = quiz?.next ? quiz : quiz?.unfinished;
  const remaining = unfinished
    ? strings.quiz.leftInQuiz(unfinished.notAsked)
    : due > 0 && strings.quiz.stillDue(due);

  return (
    <Screen
      scrolls
      title={strings.quiz.resultTitle}
      back={{ onPress: navigation.goBack }}
      actions={quiz && canUndo(quiz) && <UndoButton quiz={quiz} onUndo={undo} />}
      footer={
        <>
          <Notice message={steps.find(({ error }) => error)?.error?.message} />
          {remaining && (
            <View style={styles.remaining}>
              <Text style={styles.count}>{remaining}</Text>
              <Button
                kind="secondary"
                label={strings.quiz.continue}
                accessibilityHint={remaining}
                disabled={isBusy}
                onPress={async () => ask(unfinished?.id ?? (await continueQuiz(id)).data)}
              />
            </View>
          )}
          {forgotten.length > 0 && (
            <Button
              kind="secondary"
              label={strings.quiz.retryForgotten}
              disabled={isBusy}
              onPress={async () => ask((await retryForgotten(id)).data)}
            />
          )}
          <Button
            label={strings.done}
            onPress={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
          />
        </>
      }
    >
      <Loaded query={query}>
        {loaded => (loaded ? <Score quiz={loaded} /> : <Missing title={strings.quiz.missing} />)}
      </Loaded>
      {forgotten.length > 0 && (
        <Section title={strings.quiz.forgotten}>
          <View>
            {forgotten.map(notion => (
              <NotionRow key={notion.id} notion={notion} categories={categories} onOpen={open} />
            ))}
          </View>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  remaining: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  count: { flexGrow: 1, flexShrink: 1 },
});
