import FileUp from 'lucide-react-native/icons/file-up';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCategoriesQuery, useNotionsInfiniteQuery } from '../../api/hooks/journal';
import { CategoryFilter } from '../../components/category/CategoryFilter';
import { AddButton } from '../../components/controls/AddButton';
import { Button } from '../../components/controls/Button';
import { Switch } from '../../components/controls/Switch';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { NotionList } from '../../components/notion/NotionList';
import { stillLive } from '../../models/category';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import { OnceArrived } from '../OnceArrived';
import { QuizThese } from '../QuizThese';
import type { TabProps } from '../routes';
import { ResultCount } from './ResultCount';
import { SearchField } from './SearchField';
import { useNotionCount } from './useNotionCount';

const CONFLICTS = { conflictsOnly: true };
const NO_MATCH = (
  <EmptyState glyph={SearchX} title={strings.notions.noMatch} hint={strings.notions.noMatchHint} />
);

export function NotionsScreen({ navigation }: TabProps): ReactNode {
  const [search, setSearch] = useState('');
  const [choice, setChoice] = useState<string[]>([]);
  const { data: categories } = useCategoriesQuery();
  const chosenIds = useMemo(() => stillLive(choice, categories ?? []), [choice, categories]);
  const [categoryId] = chosenIds;

  const conflicts = useNotionCount(CONFLICTS)?.count;
  const [conflictsOnly, setConflictsOnly] = useState(false);
  if (conflictsOnly && conflicts === 0) setConflictsOnly(false);

  const filter = { search, categoryId, conflictsOnly };
  const subject = JSON.stringify(filter);
  const notions = useNotionsInfiniteQuery(filter);
  const isNarrowed = search.trim() !== '' || categoryId !== undefined || conflictsOnly;
  const hasRows = Boolean(notions.data?.pages[0]?.length);
  const open = useCallback(
    (id: string, terms?: string[]) => navigation.navigate('Notion', { id, terms }),
    [navigation],
  );

  const found = (
    <QuizThese of={{ filter }} navigation={navigation}>
      <ResultCount filter={filter} subject={subject} rows={notions} />
    </QuizThese>
  );
  const noNotions = (
    <EmptyState glyph={NotebookPen} title={strings.notions.empty} hint={strings.notions.emptyHint}>
      <Button
        kind="secondary"
        glyph={FileUp}
        label={strings.importing.title}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={strings.notions.title}
      actions={
        <Button
          kind="quiet"
          glyph={Tags}
          label={strings.categories.title}
          onPress={() => navigation.navigate('Categories')}
        />
      }
      floating={
        <AddButton
          onPress={() => navigation.navigate('NewNotion', categoryId ? { categoryId } : undefined)}
        />
      }
    >
      <SearchField value={search} onChange={setSearch} />
      {categories && categories.length > 1 && (
        <View role="radiogroup" aria-label={strings.categories.one}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.filter}
          >
            <CategoryFilter categories={categories} chosenIds={chosenIds} onChange={setChoice} />
          </ScrollView>
        </View>
      )}
      {conflicts !== undefined && conflicts > 0 && (
        <Switch
          label={strings.notions.conflicts(conflicts)}
          value={conflictsOnly}
          onChange={setConflictsOnly}
          style={styles.line}
        />
      )}
      <NotionList
        dated
        query={notions}
        subject={subject}
        categories={categories}
        header={isNarrowed && hasRows ? found : undefined}
        empty={
          <OnceArrived>{search || categoryId || conflictsOnly ? NO_MATCH : noNotions}</OnceArrived>
        }
        onOpen={open}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: space.l },
  filter: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
});
