import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveCategoryMutation } from '../../../api/hooks/categories';
import { useCategoriesQuery, type StoredNotion } from '../../../api/hooks/journal';
import { useMoveNotionMutation } from '../../../api/hooks/notions';
import { CategoryPicker } from '../../../components/category/CategoryPicker';
import { Notice } from '../../../components/feedback/Notice';
import { SyncMark } from '../../../components/notion/SyncMark';
import { Text } from '../../../components/Text';
import { dayLabels } from '../../../shared/dayLabels';
import type { Day } from '../../../shared/days';
import { localDay } from '../../../shared/localDay';
import { strings } from '../../../shared/strings';
import { space, TOUCH_TARGET } from '../../../shared/theme';

function historyOf(notion: StoredNotion, today: Day): string {
  const { localDate, createdAt, updatedAt, timesReviewed } = notion;
  const { created, edited, reviewed } = strings.notions;
  // A device whose clock was ahead leaves stamps in the future, and later edits sort after them.
  const stamped = localDay(new Date(updatedAt));
  const edit =
    updatedAt === createdAt ? [] : [edited(dayLabels.date(stamped < today ? stamped : today))];
  return [created(dayLabels.date(localDate)), ...edit, reviewed(timesReviewed)].join(' · ');
}

export function Details({ notion, today }: { notion: StoredNotion; today: Day }): ReactNode {
  const { data: categories = [] } = useCategoriesQuery();
  const [move, { error }] = useMoveNotionMutation();
  const [createCategory] = useSaveCategoryMutation();
  return (
    <>
      <Text variant="title" level={2} selectable>
        {notion.title}
      </Text>
      <Text variant="caption" tone="pencil" style={styles.history}>
        {historyOf(notion, today)}
      </Text>
      <View style={styles.filing}>
        <View style={styles.category}>
          <CategoryPicker
            categories={categories}
            value={notion.categoryId}
            create={createCategory}
            onChange={to => move({ id: notion.id, to })}
          />
        </View>
        {notion.syncState && <SyncMark state={notion.syncState} />}
      </View>
      <Notice message={error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  history: { marginTop: space.s },
  // As high as the picker, which appears only once the categories are read.
  filing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    minHeight: TOUCH_TARGET,
  },
  category: { flexGrow: 1, flexShrink: 1 },
});
