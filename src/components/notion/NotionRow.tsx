import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Category } from '../../models/category';
import type { NotionSummary } from '../../models/notion';
import { dayLabels } from '../../shared/dayLabels';
import { space } from '../../shared/theme';
import { CategoryChip } from '../category/CategoryChip';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { Tick } from '../controls/Tick';
import { Touchable } from '../controls/Touchable';
import { Highlighted } from './Highlighted';
import { NotionMarks } from './NotionMarks';

interface Props {
  notion: NotionSummary & { terms?: string[] };
  categories: Category[] | undefined;
  dated?: boolean;
  /** Given while the list is selecting. A tap then selects, and opens nothing. */
  isSelected?: boolean;
  onOpen(id: string, terms?: string[]): void;
  /** With it, a long press selects. */
  onToggle?(id: string): void;
}

export const NotionRow = memo(function NotionRow({
  notion,
  categories,
  dated,
  isSelected,
  onOpen,
  onToggle,
}: Props): ReactNode {
  const styles = useStyles();
  const category = categories?.find(({ id }) => id === notion.categoryId);
  const isSelecting = isSelected !== undefined;
  return (
    <Touchable
      testID="notion-row"
      label={null}
      choice={isSelecting ? { role: 'checkbox', chosen: isSelected } : undefined}
      onPress={() => (isSelecting ? onToggle?.(notion.id) : onOpen(notion.id, notion.terms))}
      onLongPress={onToggle && (() => onToggle(notion.id))}
      style={styles.row}
    >
      {isSelected && <View style={styles.wash} />}
      {isSelecting && <Tick isTicked={isSelected} />}
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={2}>
          <Highlighted text={notion.title} terms={notion.terms} />
        </Text>
        {notion.preview !== '' && (
          <Text variant="small" tone="pencil" numberOfLines={2}>
            <Highlighted text={notion.preview} terms={notion.terms} />
          </Text>
        )}
        <View style={styles.details}>
          {category && <CategoryChip category={category} />}
          <View style={styles.end}>
            <NotionMarks notion={notion} />
            {dated && (
              <Text variant="caption" tone="pencil">
                {dayLabels.date(notion.localDate)}
              </Text>
            )}
          </View>
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  // It reaches over the list's margins.
  wash: {
    position: 'absolute',
    top: 0,
    bottom: -1,
    start: -space.l,
    end: -space.l,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.wash,
  },
  words: { flex: 1, gap: space.xs },
  end: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: space.s,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
}));
