import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFiles } from '../../api/hooks/files';
import { bodyToShow } from '../../api/hooks/import';
import { Button, IconButton } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { CardTitle } from '../../components/notion/CardTitle';
import { RichTextView } from '../../components/RichText/RichTextView';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { ANSWER_LINE, halvesOf } from '../../models/body/answerLine';
import { partsOf } from '../../models/cards/parts';
import { sidesOf, type Sides } from '../../models/cards/sides';
import { placesIn } from '../../models/import/fileList';
import type { Entry, Source } from '../../models/import/source';
import { toFailure } from '../../shared/failure';
import { strings } from '../../shared/strings';
import { RADIUS, space } from '../../shared/theme';

const words = strings.importing;

const AS_FRONT = { isShort: false, isBack: false };

/** A card's front above its back. There is one page, so two bodies share it across a line. */
function BothSides({ front, back, answer, isTall }: Sides & { isTall: boolean }): ReactNode {
  const styles = useStyles();
  const files = useFiles();
  const asksTitle = answer.of === 'title';
  const hasFrontOnBack = front.bodyHtml === null || answer.of === 'body';
  const html = asksTitle
    ? front.bodyHtml
    : hasFrontOnBack
      ? back.bodyHtml
      : front.bodyHtml + ANSWER_LINE + halvesOf(back.bodyHtml ?? '').join('');
  return (
    <View style={styles.card}>
      {!asksTitle && front.title && (
        <CardTitle title={front.title} variant="heading" style={[styles.title, styles.above]} />
      )}
      <View style={isTall ? styles.tallPage : styles.page}>
        <RichTextView html={html ?? ''} files={files} ground="surface" card={AS_FRONT} />
      </View>
      {asksTitle && back.title && (
        <CardTitle title={back.title} variant="heading" style={[styles.title, styles.below]} />
      )}
    </View>
  );
}

/** An entry with its real files. Until those are read, its body is blank. */
function useWithFiles(entry: Entry, source: Source): [Entry, problem?: string] {
  const files = useFiles();
  const [read, setRead] = useState<{ of: string; bodyHtml?: string; problem?: string }>();
  const of = entry.bodyHtml;
  const hasFiles = placesIn(of).length > 0;

  useEffect(() => {
    if (!hasFiles) return;
    let isShown = true;
    bodyToShow(of, source, files).then(
      bodyHtml => isShown && setRead({ of, bodyHtml }),
      error => isShown && setRead({ of, problem: toFailure(error).message }),
    );
    return () => void (isShown = false);
  }, [of, hasFiles, source, files]);

  if (!hasFiles) return [entry];
  const { bodyHtml = '', problem } = read?.of === of ? read : {};
  return [{ ...entry, bodyHtml }, problem];
}

interface Props {
  name: string;
  summary: string;
  /** One at least. */
  entries: Entry[];
  source: Source;
}

const inCycle = (steps: number, length: number): number => ((steps % length) + length) % length;

/** The entries one at a time, each with the cards that a quiz will ask. */
export function CardPreview({ name, summary, entries, source }: Props): ReactNode {
  const styles = useStyles();
  const [steps, setSteps] = useState({ entries: 0, cards: 0 });
  const place = inCycle(steps.entries, entries.length);
  const entry = entries[place]!;
  const [shown, problem] = useWithFiles(entry, source);

  const parts = partsOf(entry);
  const card = inCycle(steps.cards, parts.length);
  const step = (by: number): void => setSteps({ entries: steps.entries + by, cards: 0 });

  return (
    <View>
      <BothSides {...sidesOf(shown, parts[card]!)} isTall={Boolean(source.files?.length)} />
      <Notice message={problem} />
      <View style={styles.pager}>
        <View style={styles.name}>
          <Text variant="small" tone="pencil" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small">{summary}</Text>
        </View>
        <View style={styles.steps}>
          <IconButton label={words.previous} glyph={ChevronLeft} onPress={() => step(-1)} />
          <Text variant="small" tone="pencil" aria-live="polite">
            {words.cardOf(place + 1, entries.length)}
          </Text>
          <IconButton label={words.next} glyph={ChevronRight} onPress={() => step(1)} />
        </View>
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
  tallPage: { height: 300 },
  pager: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.xs,
  },
  steps: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));
