import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCategoriesQuery } from '../../api/endpoints/journal';
import {
  useForgottenNotionsQuery,
  useQuizQuery,
  useRetryForgottenMutation,
} from '../../api/endpoints/quiz';
import { Button } from '../../components/controls/Button';
import { Loaded } from '../../components/feedback/Loaded';
import { Missing } from '../../components/feedback/Missing';
import { Notice } from '../../components/feedback/Notice';
import { NotionRow } from '../../components/notion/NotionRow';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import type { StackProps } from '../routes';

function Score({ knew, forgot }: { knew: number; forgot: number }): ReactNode {
  const { allKnown, noneAnswered, score, toRevisit } = strings.quiz;
  const total = knew + forgot;
  return (
    <View style={styles.score}>
      <Text variant="display" tone="accent">
        {score(knew, total)}
      </Text>
      <ProgressBar label={strings.quiz.knew} fraction={total && knew / total} />
      <Text tone="pencil">
        {forgot > 0 ? toRevisit(forgot) : total > 0 ? allKnown : noneAnswered}
      </Text>
    </View>
  );
}

export function QuizResultScreen({ navigation, route }: StackProps<'QuizResult'>): ReactNode {
  const query = useQuizQuery(route.params.id);
  const { data: categories } = useCategoriesQuery();
  const [retryForgotten, { error, isLoading }] = useRetryForgottenMutation();
  const { data: forgotten = [] } = useForgottenNotionsQuery(route.params.id);

  async function retry(): Promise<void> {
    const { data: id } = await retryForgotten(route.params.id);
    if (id) navigation.replace('Quiz', { id });
  }

  return (
    <Screen
      scrolls
      title={strings.quiz.resultTitle}
      back={{ onPress: navigation.goBack }}
      footer={
        <>
          <Notice message={error?.message} />
          {forgotten.length > 0 && (
            <Button
              kind="secondary"
              label={strings.quiz.retryForgotten}
              disabled={isLoading}
              onPress={retry}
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
        {quiz =>
          quiz ? (
            <Score knew={quiz.knew} forgot={quiz.forgot} />
          ) : (
            <Missing title={strings.quiz.missing} />
          )
        }
      </Loaded>
      {forgotten.length > 0 && (
        <Section title={strings.quiz.forgotten}>
          {forgotten.map(card => (
            <NotionRow
              key={card.id}
              notion={card}
              categories={categories}
              onOpen={id => navigation.navigate('Notion', { id })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  score: { gap: space.m, paddingVertical: space.m },
});
