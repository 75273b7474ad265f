import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useQuizStart } from '../../api/hooks/useQuizStart';
import { ColorDot } from '../../components/category/CategoryChip';
import { Touchable } from '../../components/controls/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { STANDINGS, type CategoryMemory } from '../../models/cards/strength';
import { textScale } from '../../shared/fonts';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

const words = strings.memory;

const NAME_WIDTH = 150;

function CategoryLines({
  category: { name, color, cards },
}: {
  category: CategoryMemory;
}): ReactNode {
  const styles = useStyles();
  const present = STANDINGS.filter(standing => cards[standing] > 0);
  return (
    <>
      <View style={styles.line}>
        <View style={[styles.pair, styles.name, { flexBasis: NAME_WIDTH * textScale() }]}>
          <ColorDot color={color} />
          <Text variant="label" style={styles.name}>
            {name}
          </Text>
        </View>
        {cards.fading > 0 && (
          <Text variant="label" tone="accent">
            {words.quizFading}
          </Text>
        )}
      </View>
      <View style={styles.bar}>
        {present.map(standing => (
          <View
            key={standing}
            style={[styles.mark, styles[standing], { flexGrow: cards[standing] }]}
          />
        ))}
      </View>
      <View style={styles.line}>
        {present.map(standing => (
          <View key={standing} style={styles.pair}>
            <View style={[styles.mark, styles[standing]]} />
            <Text variant="small" tone="pencil">
              {words.count(cards[standing], standing)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

interface Props {
  categories: CategoryMemory[];
  onStarted(quizId: string): void;
}

export function Remembered({ categories, onStarted }: Props): ReactNode {
  const styles = useStyles();
  const { start, problem } = useQuizStart(onStarted);
  const [tappedId, setTappedId] = useState<string>();

  function quizFading({ id, cards }: CategoryMemory): void {
    setTappedId(id);
    void start({ categoryIds: [id], source: 'fading', size: cards.fading });
  }

  if (categories.length === 0) return null;
  return (
    <Section title={words.title} about={words.about}>
      <View>
        {categories.map(category =>
          category.cards.fading > 0 ? (
            <Touchable
              key={category.id}
              label={null}
              onPress={() => quizFading(category)}
              style={styles.row}
            >
              <CategoryLines category={category} />
              {tappedId === category.id && <Notice message={problem} />}
            </Touchable>
          ) : (
            <View key={category.id} accessible style={styles.row}>
              <CategoryLines category={category} />
            </View>
          ),
        )}
      </View>
    </Section>
  );
}

const useStyles = themedStyles(colors => ({
  row: { gap: space.s, paddingVertical: space.m, borderBottomWidth: 1, borderColor: colors.rule },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  name: { flexGrow: 1, flexShrink: 1 },
  bar: { flexDirection: 'row', gap: 2 },
  mark: { width: 8, height: 8, borderRadius: 2 },
  // One ink: full, faded, and not yet filled in.
  solid: { backgroundColor: colors.accent },
  fading: { backgroundColor: colors.accent, opacity: 0.45 },
  new: { borderWidth: 1, borderColor: colors.pencil },
}));
