import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Category } from '../../models/category';
import type { NotionSummary } from '../../models/notion';
import { space } from '../../shared/theme';
import { ADD_BUTTON_CLEARANCE } from '../controls/AddButton';
import { Loaded, type Query } from '../feedback/Loaded';
import { NotionRow } from './NotionRow';
import { recheckPlace } from './recheckPlace';

const ROWS_ON_A_SCREEN = 8;

interface Props {
  query: Query<{ pages: { notions: NotionSummary[] }[] }> & {
    isFetching: boolean;
    hasNextPage: boolean;
    fetchNextPage(): unknown;
  };
  /** When this changes, the list goes back to its top. */
  subject?: string;
  categories: Category[] | undefined;
  dated?: boolean;
  /** It scrolls away with the rows, which large text would otherwise leave no room. */
  header?: ReactElement;
  empty: ReactElement;
  /** Given while the list is selecting. */
  selected?: ReadonlySet<string>;
  onOpen(id: string, terms?: string[]): void;
  onToggle?(id: string): void;
}

/** A virtualised list that asks for more pages as it is scrolled. */
export function NotionList({ query, subject, header, empty, selected, ...row }: Props): ReactNode {
  const list = useRef<FlatList>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  return (
    <Loaded query={query}>
      {({ pages }) => (
        <FlatList
          ref={list}
          testID="notion-list"
          aria-busy={query.isFetching}
          data={pages.flatMap(({ notions }) => notions)}
          renderItem={({ item }) => (
            <NotionRow notion={item} isSelected={selected?.has(item.id)} {...row} />
          )}
          // By place, so that each keystroke of a search refills the rows and builds none.
          keyExtractor={(_, place) => String(place)}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          // A first page that has not been scrolled needs no second.
          onEndReachedThreshold={pages.length > 1 ? 1 : 0.5}
          onLayout={() => recheckPlace(list.current)}
          initialNumToRender={ROWS_ON_A_SCREEN}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.l, paddingBottom: ADD_BUTTON_CLEARANCE },
});
