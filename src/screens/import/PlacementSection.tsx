import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSaveCategoryMutation } from '../../api/hooks/categories';
import { useCategoriesQuery } from '../../api/hooks/journal';
import { CategoryPicker } from '../../components/category/CategoryPicker';
import { Switch } from '../../components/controls/Switch';
import { Text } from '../../components/Text';
import type { Entry } from '../../models/import/plan';
import { isReversible, type Placement } from '../../models/import/records';
import { excerptOf } from '../../models/import/rows';
import { strings } from '../../shared/strings';
import { useLineStyles } from './lineStyles';
import { Pace } from './Pace';

const words = strings.importing;

interface Props {
  entries: Entry[];
  placement: Placement;
  onChange(placement: Placement): void;
}

export function PlacementSection({ entries, placement, onChange }: Props): ReactNode {
  const styles = useLineStyles();
  const { data: categories } = useCategoriesQuery();
  const [createCategory] = useSaveCategoryMutation();
  const decks = useMemo(() => [...new Set(entries.map(({ deck }) => deck))], [entries]);
  const { categoryId, usesDecks, bothWays } = placement;
  const change = (changes: Partial<Placement>): void => onChange({ ...placement, ...changes });

  return (
    <View>
      {decks.some(Boolean) && (
        <Switch
          label={words.decks}
          hint={excerptOf(decks)}
          value={usesDecks}
          onChange={value => change({ usesDecks: value })}
          style={styles.line}
        />
      )}
      {categories && (!usesDecks || decks.includes(undefined)) && (
        <View style={[styles.line, styles.wrapping]}>
          <Text variant="label">{strings.categories.one}</Text>
          <CategoryPicker
            categories={categories}
            value={categoryId}
            create={createCategory}
            onChange={id => change({ categoryId: id })}
          />
        </View>
      )}
      {entries.some(isReversible) && (
        <Switch
          label={words.bothWays}
          hint={words.aboutBothWays}
          value={bothWays}
          onChange={value => change({ bothWays: value })}
          style={styles.line}
        />
      )}
      <Pace entries={entries} placement={placement} onChange={pace => change({ pace })} />
    </View>
  );
}
