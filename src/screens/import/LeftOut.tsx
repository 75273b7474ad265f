import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Text } from '../../components/Text';
import type { List } from '../../models/import/list';
import type { Layout } from '../../models/import/plan';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import type { Review } from './useReview';

const words = strings.importing;
const FIRST_ROWS = 3;
const MORE_ROWS = 50;

interface Props {
  review: Review;
  list: List;
  layout: Layout;
}

/** All that the list holds and the import will not bring. */
export function LeftOut({ review, list, layout }: Props): ReactNode {
  const [shown, setShown] = useState(FIRST_ROWS);
  const { entries, duplicates, unusable } = review;
  const withMedia = entries.filter(({ hadMedia }) => hadMedia).length;
  const used = [layout.titleColumn, layout.bodyColumn];
  const otherColumns = list.columns.filter(column => !used.includes(column)).length;
  const notes = [
    duplicates > 0 && words.duplicates(duplicates),
    otherColumns > 0 && words.otherColumns(otherColumns),
    withMedia > 0 && words.media(withMedia),
    list.directives.special.tags !== undefined && words.tags,
  ].filter(Boolean);
  if (notes.length + unusable.length === 0) return null;

  return (
    <View style={styles.notes}>
      <Notice kind="info" message={notes.join(' ')} />
      {unusable.length > 0 && <Notice message={words.leftOut(unusable.length)} />}
      {unusable.slice(0, shown).map(({ line, cause, text }) => (
        <View key={line}>
          <Text variant="small">{words.line(line, cause)}</Text>
          <Text variant="small" tone="pencil" numberOfLines={2}>
            {text}
          </Text>
        </View>
      ))}
      {unusable.length > shown && (
        <Button kind="quiet" label={words.showMore} onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.s } });
