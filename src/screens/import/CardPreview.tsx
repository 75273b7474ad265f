import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/Button';
import { RichTextView } from '../../components/RichText/RichTextView';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import type { Entry } from '../../models/import/plan';
import { strings } from '../../shared/strings';
import { RADIUS, space } from '../../shared/theme';

const words = strings.importing;

/** The entries one at a time, drawn by the page that will draw them in a quiz. */
export function CardPreview({ name, entries }: { name: string; entries: Entry[] }): ReactNode {
  const styles = useStyles();
  const [steps, setSteps] = useState(0);
  const place = ((steps % entries.length) + entries.length) % entries.length;
  const entry = entries[place];
  if (!entry) return null;

  return (
    <View>
      <View style={styles.card}>
        <Text variant="heading" level={2} style={styles.front}>
          {entry.title}
        </Text>
        <View style={styles.back}>
          <RichTextView html={entry.bodyHtml} ground="surface" />
        </View>
      </View>
      <View style={styles.pager}>
        <Text variant="small" tone="pencil" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <IconButton
          label={words.previous}
          glyph={ChevronLeft}
          onPress={() => setSteps(steps - 1)}
        />
        <Text variant="small" tone="pencil" aria-live="polite">
          {words.cardOf(place + 1, entries.length)}
        </Text>
        <IconButton label={words.next} glyph={ChevronRight} onPress={() => setSteps(steps + 1)} />
      </View>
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
  front: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  back: { height: 120 },
  pager: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  name: { flexGrow: 1, flexBasis: 100 },
}));
