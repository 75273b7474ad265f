import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useCallback, type ReactNode } from 'react';
import { useDayStudyQuery } from '../../api/hooks/calendar';
import { useCategoriesQuery, useNotionsInfiniteQuery } from '../../api/hooks/journal';
import { useToday } from '../../api/hooks/useToday';
import { AddButton } from '../../components/controls/AddButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { NotionList } from '../../components/notion/NotionList';
import { dayLabels } from '../../shared/dayLabels';
import { strings } from '../../shared/strings';
import { OnceArrived } from '../OnceArrived';
import type { StackProps } from '../routes';
import { DayStudyNote } from './DayStudyNote';

export function DayScreen({ navigation, route }: StackProps<'Day'>): ReactNode {
  const { day } = route.params;
  const today = useToday();
  // Read before the list, which it would otherwise push down.
  const { data: study } = useDayStudyQuery({ day, today });
  const notions = useNotionsInfiniteQuery({ day });
  const { data: categories } = useCategoriesQuery();
  const open = useCallback((id: string) => navigation.navigate('Notion', { id }), [navigation]);

  return (
    <Screen
      title={dayLabels.full(day)}
      back={{ onPress: navigation.goBack }}
      floating={<AddButton onPress={() => navigation.navigate('NewNotion', { from: day })} />}
    >
      {study && <DayStudyNote {...study} day={day} navigation={navigation} />}
      <NotionList
        query={notions}
        categories={categories}
        onOpen={open}
        empty={
          <OnceArrived>
            <EmptyState
              glyph={NotebookPen}
              title={strings.calendar.dayEmpty}
              hint={day === today ? strings.calendar.todayHint : strings.calendar.dayHint}
            />
          </OnceArrived>
        }
      />
    </Screen>
  );
}
