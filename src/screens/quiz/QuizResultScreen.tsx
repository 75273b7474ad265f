import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDayReviewQuery } from '../../api/hooks/calendar';
import { useCategoriesQuery } from '../../api/hooks/journal';
import {
  useContinueQuizMutation,
  useDueCountsQuery,
  useForgottenNotionsQuery,
  useQuizQuery,
  useRetryForgottenMutation,
  useUndoLastCardMutation,
} from '../../api/hooks/quiz';
import { useQuizStart } from '../../api/hooks/useQuizStart';
import { useToday } from '../../api/hooks/useToday';
import { Button } from '../../components/controls/Button';
import { useKeys } from '../../components/controls/keys';
import { Loaded } from '../../components/feedback/Loaded';
import { Missing } from '../../components/feedback/Missing';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { NotionRow } from '../../components/notion/NotionRow';
import { canUndo, cardsIn } from '../../models/quiz';
import { strings } from '../../shared/strings';
import type { StackProps } from '../routes';
import { Remaining, type NextStep } from './Remaining';
import { Score } from './Score';
import { UndoButton } from './UndoButton';

const words = strings.quiz;

export function QuizResultScreen({ navigation, route }: StackProps<'QuizResult'>): ReactNode {
  const { id } = route.params;
  const query = useQuizQuery(id);
  const quiz = query.data;
  const { data: forgotten = [] } = useForgottenNotionsQuery(id);
  const today = useToday();
  const { data: dueCounts = {} } = useDueCountsQuery(today);
  const reviewQuery = useDayReviewQuery(today);
  const review = reviewQuery.data;
  const { data: categories } = useCategoriesQuery();
  const [retryForgotten, retrying] = useRetryForgottenMutation();
  const [continueQuiz, continuing] = useContinueQuizMutation();
  const [undoLastCard, undoing] = useUndoLastCardMutation();
  const steps = [retrying, continuing, undoing];

  const ask = (quizId: string | undefined): void =>
    void (quizId && navigation.replace('Quiz', { id: quizId }));
  const more = useQuizStart(ask);
  const isBusy = more.isStarting || steps.some(({ isLoading }) => isLoading);
  const open = useCallback(
    (notionId: string) => navigation.navigate('Notion', { id: notionId }),
    [navigation],
  );

  async function undo(): Promise<void> {
    if (isBusy || !quiz || !canUndo(quiz) || (await undoLastCard(id)).error) return;
    ask(id);
  }
  useKeys(useIsFocused() ? { u: undo } : {});

  function nextStep(): NextStep | undefined {
    if (!quiz || !review) return;
    const unfinished = quiz.next ? quiz : quiz.unfinished;
    if (unfinished) {
      const text = words.leftInQuiz(unfinished.notAsked);
      return { text, label: words.continue, onPress: () => ask(unfinished.id) };
    }
    if (review.canKeepGoing && quiz.categoryIds.length === 0) {
      return { text: words.moreDue, label: words.keepGoing, onPress: () => more.start('review') };
    }
    const due = cardsIn(dueCounts, quiz.categoryIds);
    if (due === 0) return;
    const onPress = async (): Promise<void> => ask((await continueQuiz(id)).data);
    return { text: words.stillDue(due), label: words.continue, onPress };
  }
  const next = nextStep();

  return (
    <Screen
      scrolls
      title={words.resultTitle}
      back={{ onPress: navigation.goBack }}
      actions={quiz && canUndo(quiz) && <UndoButton quiz={quiz} onUndo={undo} />}
      footer={
        <>
          <Notice message={steps.find(({ error }) => error)?.error?.message ?? more.problem} />
          {next && <Remaining {...next} disabled={isBusy} />}
          <Button
            label={strings.done}
            onPress={() => navigation.popTo('Tabs', { screen: 'Calendar' })}
          />
        </>
      }
    >
      <Loaded query={query}>
        {loaded =>
          loaded ? (
            <Loaded query={reviewQuery}>{day => <Score quiz={loaded} review={day} />}</Loaded>
          ) : (
            <Missing title={words.missing} />
          )
        }
      </Loaded>
      {forgotten.length > 0 && (
        <Section title={words.forgotten}>
          <Button
            kind="secondary"
            label={words.retryForgotten}
            disabled={isBusy}
            onPress={async () => ask((await retryForgotten(id)).data)}
          />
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
