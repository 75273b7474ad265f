import { memo, useState, type ReactNode } from 'react';
import type { Category } from '../../models/category';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';
import { ColorDot } from './CategoryChip';
import { CategoryChoices, CHOICES_SHOWN } from './CategoryChoices';
import { Text } from '../Text';
import { themedStyles } from '../theme';
import { Button } from '../controls/Button';
import { Sheet } from '../layout/Sheet';
import { Touchable } from '../controls/Touchable';

interface Props {
  categories: Category[];
  /** Empty means all. */
  chosenIds: string[];
  onChange(ids: string[]): void;
}

/** "All" and a pill for each of the first categories, which the parent lays out. */
export const CategoryFilter = memo(function CategoryFilter({
  categories,
  chosenIds,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  const [finding, setFinding] = useState(false);
  const [foundId, setFoundId] = useState<string>();

  // One that was found by name leads, where it is in view. So does a chosen one that has no pill.
  const leading = categories.filter(
    ({ id }, at) => id === foundId || (at >= CHOICES_SHOWN && chosenIds.includes(id)),
  );
  const shown = new Set([...leading, ...categories.slice(0, CHOICES_SHOWN)]);

  const pills = [undefined, ...shown].map(category => {
    const chosen = category ? chosenIds.includes(category.id) : chosenIds.length === 0;
    const name = category?.name ?? strings.all;
    return (
      <Touchable
        key={category?.id ?? ''}
        label={name}
        choice={{ role: 'radio', chosen }}
        onPress={() => onChange(category ? [category.id] : [])}
        style={[styles.pill, chosen && styles.chosen]}
      >
        {category && <ColorDot color={category.color} />}
        <Text variant="small" tone={chosen ? 'onAccent' : 'ink'} style={styles.name}>
          {name}
        </Text>
      </Touchable>
    );
  });

  return (
    <>
      {categories.length > CHOICES_SHOWN && (
        <Button kind="quiet" label={strings.categories.more} onPress={() => setFinding(true)} />
      )}
      {pills}
      {finding && (
        <Sheet closesAtTop title={strings.categories.title} onClose={() => setFinding(false)}>
          <CategoryChoices
            categories={categories}
            chosenIds={chosenIds}
            onChoose={id => {
              setFinding(false);
              setFoundId(id);
              onChange([id]);
            }}
          />
        </Sheet>
      )}
    </>
  );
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
