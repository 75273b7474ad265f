import { memo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ColorDot } from '../../components/category/CategoryChip';
import { CHOICES_SHOWN } from '../../components/category/CategoryChoices';
import { FindCategory } from '../../components/category/FindCategory';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import type { Category } from '../../models/category';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';

interface Props {
  categories: Category[];
  /** Undefined means all. */
  chosenId: string | undefined;
  onChange(id: string | undefined): void;
}

/** "All" and a pill for each of the first categories. */
export const CategoryFilter = memo(function CategoryFilter({
  categories,
  chosenId,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  const [foundId, setFoundId] = useState<string>();

  // One that was found by name leads, where it is in view. So does a chosen one that has no pill.
  const leading = categories.filter(
    ({ id }, at) => id === foundId || (at >= CHOICES_SHOWN && id === chosenId),
  );
  const shown = new Set([...leading, ...categories.slice(0, CHOICES_SHOWN)]);

  const pills = [undefined, ...shown].map(category => {
    const chosen = category?.id === chosenId;
    const name = category?.name ?? strings.all;
    return (
      <Touchable
        key={category?.id ?? ''}
        label={name}
        choice={{ role: 'radio', chosen }}
        onPress={() => onChange(category?.id)}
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
    <View role="radiogroup" aria-label={strings.categories.one}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.pills}
      >
        <FindCategory
          categories={categories}
          chosenIds={chosenId ? [chosenId] : []}
          onChoose={id => {
            setFoundId(id);
            onChange(id);
          }}
        />
        {pills}
      </ScrollView>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  pills: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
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
