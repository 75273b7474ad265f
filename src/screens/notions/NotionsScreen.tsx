import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCategoriesQuery, useNotionsInfiniteQuery } from '../../api/endpoints/journal';
import { AddButton } from '../../components/controls/AddButton';
import { Button } from '../../components/controls/Button';
import { CategoryFilter } from '../../components/category/CategoryFilter';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NotionList } from '../../components/notion/NotionList';
import { Screen } from '../../components/layout/Screen';
import { stillLive } from '../../models/category';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import type { TabProps } from '../routes';
import { SearchField } from './SearchField';

const NO_NOTIONS = (
  <EmptyState glyph={NotebookPen} title={strings.notions.empty} hint={strings.notions.emptyHint} />
);
const NO_MATCH = (
  <EmptyState glyph={SearchX} title={strings.notions.noMatch} hint={strings.notions.noMatchHint} />
);

export function NotionsScreen({ navigation }: TabProps): ReactNode {
  const [search, setSearch] = useState('');
  const [choice, setChoice] = useState<string[]>([]);
  const { data: categories } = useCategoriesQuery();
  const chosenIds = useMemo(() => stillLive(choice, categories ?? []), [choice, categories]);
  const notions = useNotionsInfiniteQuery({ search, categoryId: chosenIds[0] });
  const open = useCallback((id: string) => navigation.navigate('Notion', { id }), [navigation]);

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
      floating={<AddButton onPress={() => navigation.navigate('NewNotion')} />}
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
      <NotionList
        dated
        query={notions}
        subject={`${chosenIds[0]} ${search}`}
        categories={categories}
        empty={search || chosenIds.length > 0 ? NO_MATCH : NO_NOTIONS}
        onOpen={open}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
});
