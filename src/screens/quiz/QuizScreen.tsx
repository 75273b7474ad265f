import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCategoriesQuery, useNotionQuery } from '../../api/endpoints/journal';
import {
  useAbandonQuizMutation,
  useAnswerCardMutation,
  useQuizQuery,
} from '../../api/endpoints/quiz';
import { Button } from '../../components/controls/Button';
import { Loaded } from '../../components/feedback/Loaded';
import { Missing } from '../../components/feedback/Missing';
import { Notice } from '../../components/feedback/Notice';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/Text';
import { cardKey, type CardId } from '../../models/cards/parts';
import type { AnswerResult, Quiz } from '../../models/quiz';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';
import type { StackProps } from '../routes';
import { Flashcard } from './Flashcard';

const answeredIn = (quiz: Quiz): number => quiz.knew + quiz.forgot;

function Question({ quiz, card }: { quiz: Quiz; card: CardId }): ReactNode {
  const { data: categories } = useCategoriesQuery();
  const { currentData, ...notion } = useNotionQuery(card.notionId);
  const [answerCard, { error }] = useAnswerCardMutation();
  const [revealedId, setRevealedId] = useState<string>();
  const revealed = revealedId === cardKey(card);
  const answeredId = useRef<string>(undefined);

  async function answer(result: AnswerResult): Promise<void> {
    if (answeredId.current === cardKey(card)) return;
    answeredId.current = cardKey(card);
    const outcome = await answerCard({ sessionId: quiz.id, ...card, result });
    if (outcome.error) answeredId.current = undefined;
  }

  return (
    <View style={styles.question}>
      <ProgressBar
        label={strings.quiz.progress}
        fraction={answeredIn(quiz) / (answeredIn(quiz) + quiz.notAsked)}
      />
      <Flashcard
        title={currentData?.title ?? ''}
        category={categories?.find(({ id }) => id === currentData?.categoryId)}
        notion={{ ...notion, data: currentData }}
        revealed={revealed}
        onReveal={() => setRevealedId(cardKey(card))}
      />
      <Notice message={error?.message} />
      {/* Beside the card, never where it is: a second tap on either must not hit the other. */}
      <View style={styles.answers}>
        {revealed ? (
          <>
            <Button
              kind="secondary"
              label={strings.quiz.forgot}
              onPress={() => answer('forgot')}
              style={styles.answer}
            />
            <Button
              label={strings.quiz.knew}
              onPress={() => answer('knew')}
              style={styles.answer}
            />
          </>
        ) : (
          <Text variant="small" tone="pencil" centered style={styles.hint}>
            {strings.quiz.recallHint}
          </Text>
        )}
      </View>
    </View>
  );
}

export function QuizScreen({ navigation, route }: StackProps<'Quiz'>): ReactNode {
  const { id } = route.params;
  const query = useQuizQuery(id);
  const [abandon] = useAbandonQuizMutation();
  const quiz = query.data;
  const card = quiz?.next ?? undefined;
  const inProgress = card !== undefined;
  const over = Boolean(quiz) && !inProgress;
  const answered = quiz ? answeredIn(quiz) : 0;

  useEffect(() => {
    if (over) navigation.replace('QuizResult', { id });
  }, [over, navigation, id]);

  useEffect(
    () => (inProgress ? navigation.addListener('beforeRemove', () => abandon()) : undefined),
    [inProgress, navigation, abandon],
  );

  const quit = (): void =>
    answered > 0 ? navigation.replace('QuizResult', { id }) : navigation.goBack();

  return (
    <Screen
      title={
        quiz && card
          ? strings.quiz.position(answered + 1, answered + quiz.notAsked)
          : strings.quiz.title
      }
      back={{ onPress: quit, label: strings.quiz.quit, glyph: X }}
    >
      <Loaded query={query}>
        {loaded =>
          loaded ? (
            card && <Question quiz={loaded} card={card} />
          ) : (
            <Missing title={strings.quiz.missing} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, gap: space.l, paddingHorizontal: space.l, paddingBottom: space.l },
  answers: { flexDirection: 'row', gap: space.m, minHeight: TOUCH_TARGET + space.m },
  answer: { flex: 1, paddingHorizontal: space.s },
  hint: { flex: 1, alignSelf: 'center' },
});
