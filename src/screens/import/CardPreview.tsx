import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { CardTitle } from '../../components/notion/CardTitle';
import { RichTextView } from '../../components/RichText/RichTextView';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { ANSWER_LINE } from '../../models/body/answerLine';
import { partsOf } from '../../models/cards/parts';
import { sidesOf, type Sides } from '../../models/cards/sides';
import type { Entry } from '../../models/import/plan';
import { strings } from '../../shared/strings';
import { RADIUS, space } from '../../shared/theme';

const words = strings.importing;

const AS_FRONT = { isShort: false, isBack: false };

/** A card's front above its back. There is one page, so two bodies share it across a line. */
function BothSides({ front, back, answer }: Sides): ReactNode {
  const styles = useStyles();
  const asksTitle = answer.of === 'title';
  const hasFrontOnBack = front.bodyHtml === null || answer.of === 'body';
  const html = asksTitle
    ? front.bodyHtml
    : hasFrontOnBack
      ? back.bodyHtml
      : front.bodyHtml + ANSWER_LINE + back.bodyHtml;
  return (
    <View style={styles.card}>
      {!asksTitle && front.title && (
        <CardTitle title={front.title} variant="heading" style={[styles.title, styles.above]} />
      )}
      <View style={styles.page}>
        <RichTextView html={html ?? ''} ground="surface" card={AS_FRONT} />
      </View>
      {asksTitle && back.title && (
        <CardTitle title={back.title} variant="heading" style={[styles.title, styles.below]} />
      )}
    </View>
  );
}

interface Props {
  name: string;
  entries: Entry[];
  bothWays: boolean;
}

const inCycle = (steps: number, length: number): number => ((steps % length) + length) % length;

/** The entries one at a time, each with the cards that a quiz will ask. */
export function CardPreview({ name, entries, bothWays }: Props): ReactNode {
  const styles = useStyles();
  const [steps, setSteps] = useState({ entries: 0, cards: 0 });
  const place = inCycle(steps.entries, entries.length);
  const entry = entries[place];
  if (!entry) return null;

  const parts = partsOf({ ...entry, bothWays: bothWays || entry.reversed });
  const card = inCycle(steps.cards, parts.length);
  const step = (by: number): void => setSteps({ entries: steps.entries + by, cards: 0 });

  return (
    <View>
      <BothSides {...sidesOf(entry, parts[card]!)} />
      <View style={styles.pager}>
        <Text variant="small" tone="pencil" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <IconButton label={words.previous} glyph={ChevronLeft} onPress={() => step(-1)} />
        <Text variant="small" tone="pencil" aria-live="polite">
          {words.cardOf(place + 1, entries.length)}
        </Text>
        <IconButton label={words.next} glyph={ChevronRight} onPress={() => step(1)} />
      </View>
      {parts.length > 1 && (
        <Button
          kind="quiet"
          label={strings.cards.nextCard(inCycle(card + 1, parts.length) + 1, parts.length)}
          onPress={() => setSteps({ ...steps, cards: card + 1 })}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: 2 * RADIUS,
    backgroundColor: colors.surface,
  },
  title: { paddingHorizontal: space.l, paddingVertical: space.m, borderColor: colors.rule },
  above: { borderBottomWidth: 1 },
  below: { borderTopWidth: 1 },
  page: { height: 180 },
  pager: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  name: { flexGrow: 1, flexBasis: 100 },
}));
