import { memo, type ReactNode } from 'react';
import type { Category } from '../../models/category';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';
import { ColorDot } from './CategoryChip';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { Touchable } from '../controls/Touchable';

interface Props {
  categories: Category[];
  /** Empty means all. */
  chosenIds: string[];
  multiple?: boolean;
  onChange(ids: string[]): void;
}

/** "All" and a pill for each category. The parent lays them out. */
export const CategoryFilter = memo(function CategoryFilter({
  categories,
  chosenIds,
  multiple,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();

  const toggled = (id: string): string[] => {
    if (!multiple) return [id];
    return chosenIds.includes(id) ? chosenIds.filter(other => other !== id) : [...chosenIds, id];
  };

  return [undefined, ...categories].map(category => {
    const chosen = category ? chosenIds.includes(category.id) : chosenIds.length === 0;
    const name = category?.name ?? strings.all;
    return (
      <Touchable
        key={category?.id ?? ''}
        label={name}
        choice={{ role: multiple ? 'checkbox' : 'radio', chosen }}
        onPress={() => onChange(category ? toggled(category.id) : [])}
        style={[styles.pill, chosen && styles.chosen]}
      >
        {category && <ColorDot color={category.color} />}
        <Text variant="small" tone={chosen ? 'onAccent' : 'ink'} style={styles.name}>
          {name}
        </Text>
      </Touchable>
    );
  });
});

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.m + 2,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  name: { flexShrink: 1 },
}));
