import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Category } from '../../models/category';
import type { NotionSummary } from '../../models/notion';
import { dayLabels } from '../../shared/dayLabels';
import { space } from '../../shared/theme';
import { CategoryChip } from '../category/CategoryChip';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { Touchable } from '../controls/Touchable';
import { Highlighted } from './Highlighted';
import { SyncMark } from './SyncMark';

interface Props {
  notion: NotionSummary & { terms?: string[] };
  categories: Category[] | undefined;
  dated?: boolean;
  onOpen(id: string, terms?: string[]): void;
}

export const NotionRow = memo(function NotionRow({
  notion,
  categories,
  dated,
  onOpen,
}: Props): ReactNode {
  const styles = useStyles();
  const category = categories?.find(({ id }) => id === notion.categoryId);
  return (
    <Touchable
      testID="notion-row"
      label={null}
      onPress={() => onOpen(notion.id, notion.terms)}
      style={styles.row}
    >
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
          {notion.syncState && <SyncMark state={notion.syncState} />}
          {dated && (
            <Text variant="caption" tone="pencil">
              {dayLabels.date(notion.localDate)}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  row: { gap: space.xs, paddingVertical: space.m, borderBottomWidth: 1, borderColor: colors.rule },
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
