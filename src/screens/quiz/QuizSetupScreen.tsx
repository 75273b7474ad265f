import { useIsFocused } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCategoriesQuery } from '../../api/hooks/journal';
import { useQuizChoicesQuery, useRememberSetupMutation } from '../../api/hooks/quiz';
import { useQuizStart } from '../../api/hooks/useQuizStart';
import { useToday } from '../../api/hooks/useToday';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { ResumeRow } from '../../components/quiz/ResumeRow';
import { Text } from '../../components/Text';
import { chosenCategories, notionsIn, stillLive } from '../../models/category';
import { cardsIn, FIRST_SETUP, type ChosenSetup } from '../../models/quiz';
import { strings } from '../../shared/strings';
import { OnceArrived } from '../OnceArrived';
import type { TabProps } from '../routes';
import { DeckOptions } from './setup/DeckOptions';
import { DueByCategory } from './setup/DueByCategory';

function whyNoCards(notions: number, cards: number): string {
  if (notions === 0) return strings.quiz.empty;
  return cards === 0 ? strings.quiz.allStopped : strings.quiz.noneDue;
}

export function QuizSetupScreen({ navigation }: TabProps): ReactNode {
  const ask = (id: string): void => navigation.navigate('Quiz', { id });
  const { start, isStarting, problem } = useQuizStart(ask);
  const [rememberSetup] = useRememberSetupMutation();
  const categoriesQuery = useCategoriesQuery();
  const categories = categoriesQuery.data ?? [];
  // It reads nothing while a quiz needs the journal.
  const isFocused = useIsFocused();
  const query = useQuizChoicesQuery(useToday(), { skip: !isFocused || isStarting });
  const choices = query.data;

  const [changed, setChanged] = useState<ChosenSetup>();
  const chosen = changed ?? choices?.lastSetup ?? FIRST_SETUP;
  const setup = { ...chosen, categoryIds: stillLive(chosen.categoryIds, categories) };
  function change(changes: Partial<ChosenSetup>): void {
    setChanged({ ...setup, ...changes });
    rememberSetup({ ...setup, ...changes });
  }

  const hasNotions = notionsIn(categories) > 0;
  const notions = notionsIn(chosenCategories(categories, setup.categoryIds));
  const due = cardsIn(choices?.due ?? {}, setup.categoryIds);
  const cards = cardsIn(choices?.cards ?? {}, setup.categoryIds);
  const available = setup.size === 'allDue' ? due : cards;
  const obstacle =
    choices && hasNotions && available === 0 ? whyNoCards(notions, cards) : undefined;

  const options = (
    <Loaded query={query}>
      {loaded => (
        <>
          <View>
            <View accessible>
              <Text variant="title" tone="accent">
                {strings.quiz.due(due)}
              </Text>
              <Text tone="pencil">{strings.quiz.outOf(notions)}</Text>
            </View>
            {loaded.unfinished && <ResumeRow quiz={loaded.unfinished} onResume={ask} />}
          </View>
          <DeckOptions setup={setup} available={available} onChange={change} />
          <Section title={strings.categories.title}>
            <DueByCategory
              categories={categories}
              due={loaded.due}
              chosenIds={setup.categoryIds}
              onChange={categoryIds => change({ categoryIds })}
            />
          </Section>
        </>
      )}
    </Loaded>
  );

  return (
    <Screen
      scrolls
      title={strings.quiz.title}
      footer={
        <>
          <Notice message={problem} />
          <Notice kind="info" message={obstacle} />
          <Button
            label={strings.quiz.start}
            disabled={!hasNotions || available === 0 || isStarting}
            onPress={() => start(setup)}
          />
        </>
      }
    >
      <Loaded query={categoriesQuery}>
        {() =>
          hasNotions ? (
            options
          ) : (
            <OnceArrived>
              <EmptyState glyph={Layers} title={strings.quiz.empty} hint={strings.quiz.emptyHint} />
            </OnceArrived>
          )
        }
      </Loaded>
    </Screen>
  );
}
