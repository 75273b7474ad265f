import FileUp from 'lucide-react-native/icons/file-up';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCategoriesQuery, useNotionsInfiniteQuery } from '../../api/hooks/journal';
import { useSearchBacklog } from '../../api/hooks/useSearchBacklog';
import { AddButton } from '../../components/controls/AddButton';
import { Button } from '../../components/controls/Button';
import { Switch } from '../../components/controls/Switch';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { NotionList } from '../../components/notion/NotionList';
import { notionsIn } from '../../models/category';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';
import { OnceArrived } from '../OnceArrived';
import { QuizThese } from '../QuizThese';
import type { TabProps } from '../routes';
import { CategoryFilter } from './CategoryFilter';
import { ResultCount } from './ResultCount';
import { SearchField } from './SearchField';
import { SelectButton } from './selection/SelectButton';
import { SelectionFrame } from './selection/SelectionFrame';
import { useSelection } from './selection/useSelection';
import { useNotionCount } from './useNotionCount';

const CONFLICTS = { conflictsOnly: true };
const NO_MATCH = (
  <EmptyState glyph={SearchX} title={strings.notions.noMatch} hint={strings.notions.noMatchHint} />
);
const NO_MATCH_YET = (
  <EmptyState
    glyph={Search}
    title={strings.notions.searching}
    hint={strings.notions.searchingHint}
  />
);

export function NotionsScreen({ navigation }: TabProps): ReactNode {
  const [search, setSearch] = useState('');
  const [choice, setChoice] = useState<string>();
  const { data: categories } = useCategoriesQuery();
  // It may have been deleted since it was chosen.
  const categoryId = categories?.find(({ id }) => id === choice)?.id;

  const conflicts = useNotionCount(CONFLICTS)?.count;
  const [conflictsOnly, setConflictsOnly] = useState(false);
  if (conflictsOnly && conflicts === 0) setConflictsOnly(false);

  const filter = { search, categoryId, conflictsOnly };
  const subject = JSON.stringify(filter);
  const notions = useNotionsInfiniteQuery(filter);
  const isSearching = useSearchBacklog(search, notions);
  const selection = useSelection(filter, subject);
  const isSelecting = selection.ids !== undefined;
  const isNarrowed = search.trim() !== '' || categoryId !== undefined || conflictsOnly;
  const hasRows = Boolean(notions.data?.pages[0]?.notions.length);
  const open = useCallback(
    (id: string, terms?: string[]) => navigation.navigate('Notion', { id, terms }),
    [navigation],
  );

  const found = (
    <QuizThese
      of={isSelecting ? undefined : { filter }}
      navigation={navigation}
      style={styles.found}
    >
      <ResultCount filter={filter} subject={subject} rows={notions} isSearching={isSearching} />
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

  const noMatch = isSearching ? NO_MATCH_YET : NO_MATCH;

  return (
    <Screen
      title={strings.notions.title}
      actions={
        <>
          {!isSelecting && (
            <Button
              kind="quiet"
              glyph={Tags}
              label={strings.categories.title}
              onPress={() => navigation.navigate('Categories')}
            />
          )}
          {(isSelecting || notionsIn(categories ?? []) > 0) && (
            <SelectButton selection={selection} />
          )}
        </>
      }
      floating={
        !isSelecting && (
          <AddButton
            onPress={() =>
              navigation.navigate('NewNotion', categoryId ? { categoryId } : undefined)
            }
          />
        )
      }
    >
      <SearchField value={search} onChange={setSearch} />
      {categories && categories.length > 1 && (
        <CategoryFilter categories={categories} chosenId={categoryId} onChange={setChoice} />
      )}
      {conflicts !== undefined && conflicts > 0 && (
        <Switch
          label={strings.notions.conflicts(conflicts)}
          value={conflictsOnly}
          onChange={setConflictsOnly}
          style={styles.line}
        />
      )}
      <SelectionFrame selection={selection} navigation={navigation}>
        <NotionList
          dated
          query={notions}
          subject={subject}
          categories={categories}
          header={isNarrowed && hasRows ? found : undefined}
          empty={
            <OnceArrived>{search || categoryId || conflictsOnly ? noMatch : noNotions}</OnceArrived>
          }
          selected={selection.ids}
          onOpen={open}
          onToggle={selection.toggle}
        />
      </SelectionFrame>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As high without its button, so that no row moves when selecting begins.
  found: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  line: { marginHorizontal: space.l },
});
