import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { IconButton } from '../../components/controls/Button';
import { categoryGlyph } from '../../components/category/categoryIcons';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { Touchable } from '../../components/controls/Touchable';
import { UNCATEGORIZED, type CountedCategory } from '../../models/category';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';

/** A list that can be dragged draws every row, in a time that grows faster than their number. */
const MOST_DRAGGABLE = 50;
const ROWS_ON_A_SCREEN = 12;

function Summary({ category }: { category: CountedCategory }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Icon glyph={categoryGlyph(category)} size={24} color={category.color} />
      <View style={styles.text}>
        <Text variant="label">{category.name}</Text>
        <Text variant="small" tone="pencil">
          {strings.notionCount(category.notionCount)}
        </Text>
      </View>
    </>
  );
}

interface Props extends PropsWithChildren {
  categories: CountedCategory[];
  onReorder(ids: string[]): void;
  onEdit(category: CountedCategory): void;
  onActions(category: CountedCategory): void;
}

/** The learner's categories, which can be dragged while they are few, then Uncategorized. */
export function CategoryList({
  categories,
  onReorder,
  onEdit,
  onActions,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const builtIn = categories.find(({ id }) => id === UNCATEGORIZED);
  const own = categories.filter(category => category !== builtIn);
  const draggable = own.length <= MOST_DRAGGABLE;

  const renderItem = ({ item }: { item: CountedCategory }): ReactElement => (
    <View testID="category-row" style={[styles.row, !draggable && styles.fixedRow]}>
      {draggable && (
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon glyph={GripVertical} size={20} tone="pencil" />
          </View>
        </Sortable.Handle>
      )}
      <Touchable label={null} onPress={() => onEdit(item)} style={styles.summary}>
        <Summary category={item} />
      </Touchable>
      <IconButton
        label={strings.categories.actions(item.name)}
        glyph={Ellipsis}
        onPress={() => onActions(item)}
      />
    </View>
  );

  const lastRow = builtIn && (
    <View testID="category-row" style={[styles.row, !draggable && styles.fixedRow]}>
      {draggable && <View style={styles.handle} />}
      <View accessible style={styles.summary}>
        <Summary category={builtIn} />
      </View>
    </View>
  );

  if (!draggable) {
    return (
      <FlatList
        data={own}
        renderItem={renderItem}
        ListFooterComponent={lastRow}
        initialNumToRender={ROWS_ON_A_SCREEN}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
      <Sortable.Grid
        data={own}
        keyExtractor={({ id }) => id}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroller}
        // A mere touch must not count as a new order, which would beat another device's.
        onDragEnd={({ data, fromIndex, toIndex }) =>
          fromIndex !== toIndex && onReorder(data.map(({ id }) => id))
        }
        renderItem={renderItem}
      />
      {lastRow}
      {children}
    </Animated.ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  content: { flexGrow: 1, paddingHorizontal: space.s },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.paper,
  },
  fixedRow: { paddingStart: space.s },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
  },
  text: { flex: 1 },
}));
