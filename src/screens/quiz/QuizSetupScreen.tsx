import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCategoriesQuery } from '../../api/endpoints/journal';
import { useDueCountsQuery, useStartQuizMutation } from '../../api/endpoints/quiz';
import { useToday } from '../../api/useToday';
import { Button } from '../../components/controls/Button';
import { CategoryFilter } from '../../components/category/CategoryFilter';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Segmented } from '../../components/controls/Segmented';
import { Text } from '../../components/Text';
import { chosenCategories, notionsIn, stillLive } from '../../models/category';
import { QUIZ_SIZES, type QuizMode } from '../../models/quiz';
import { QUIZ_MODES } from '../../models/records';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import type { TabProps } from '../routes';

export function QuizSetupScreen({ navigation }: TabProps): ReactNode {
  const [choice, setChoice] = useState<string[]>([]);
  const [size, setSize] = useState(10);
  const [mode, setMode] = useState<QuizMode>('due');
  const query = useCategoriesQuery();
  const categories = query.data ?? [];
  const categoryIds = stillLive(choice, categories);
  const available = notionsIn(chosenCategories(categories, categoryIds));
  const dueCount = useDueCountsQuery(useToday());
  const [startQuiz, { error, isLoading }] = useStartQuizMutation();

  async function start(): Promise<void> {
    const { data: id } = await startQuiz({ categoryIds, source: mode, size });
    if (id) navigation.navigate('Quiz', { id });
  }

  const options = (
    <>
      <Loaded query={dueCount}>
        {due => (
          <View accessible>
            <Text variant="title" tone="accent">
              {strings.quiz.due(
                chosenCategories(categories, categoryIds).reduce(
                  (sum, { id }) => sum + (due[id] ?? 0),
                  0,
                ),
              )}
            </Text>
            <Text tone="pencil">
              {available > 0 ? strings.quiz.outOf(available) : strings.quiz.empty}
            </Text>
          </View>
        )}
      </Loaded>
      <Section title={strings.quiz.size}>
        <Segmented
          label={strings.quiz.size}
          options={QUIZ_SIZES}
          value={size}
          nameOf={String}
          onChange={setSize}
        />
        {available > 0 && available < size && (
          <Text variant="small" tone="pencil">
            {strings.quiz.willHave(available)}
          </Text>
        )}
      </Section>
      <Section title={strings.quiz.source}>
        <Segmented
          label={strings.quiz.source}
          options={QUIZ_MODES}
          value={mode}
          nameOf={option => strings.quiz.modes[option]}
          onChange={setMode}
        />
        <Text variant="small" tone="pencil">
          {strings.quiz.modeHints[mode]}
        </Text>
      </Section>
      <Section title={strings.categories.title}>
        <View role="group" aria-label={strings.categories.title} style={styles.categories}>
          <CategoryFilter
            multiple
            categories={categories}
            chosenIds={categoryIds}
            onChange={setChoice}
          />
        </View>
      </Section>
    </>
  );

  return (
    <Screen
      scrolls
      title={strings.quiz.title}
      footer={
        <>
          <Notice message={error?.message} />
          <Button
            label={strings.quiz.start}
            disabled={available === 0 || isLoading}
            onPress={start}
          />
        </>
      }
    >
      <Loaded query={query}>
        {() =>
          notionsIn(categories) > 0 ? (
            options
          ) : (
            <EmptyState glyph={Layers} title={strings.quiz.empty} hint={strings.quiz.emptyHint} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
