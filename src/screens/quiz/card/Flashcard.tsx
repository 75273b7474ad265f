import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { CategoryChip } from '../../../components/category/CategoryChip';
import { BodyHeader } from '../../../components/layout/BodyHeader';
import { NotionBody } from '../../../components/notion/NotionBody';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../components/theme';
import { REVERSE } from '../../../models/cards/parts';
import { TITLE_PART, withTitleHidden } from '../../../models/cards/reverse';
import type { Category } from '../../../models/category';
import { WHOLE, type Notion } from '../../../models/records';
import { RADIUS, space } from '../../../shared/theme';
import { TapArea, usePageTap } from './taps';

const FLIP = { duration: 180, easing: Easing.out(Easing.cubic) };
const EDGE_ON_DEGREES = -80;
const SHORT_TITLE = 24;

interface Props extends PropsWithChildren {
  notion: Pick<Notion, 'title' | 'bodyHtml'>;
  part: string;
  category: Category | undefined;
  revealed: boolean;
  onReveal(): void;
}

const LargeTitle = ({ title }: { title: string }): ReactNode => (
  <Text variant={title.length > SHORT_TITLE ? 'title' : 'display'} level={2} centered>
    {title}
  </Text>
);

/**
 * All three kinds of card share one running page, and no answer is drawn before it is revealed.
 * A whole notion's title lies over the blank page, and the card turns. A hidden part and a title
 * are asked from the body, which holds still while they are uncovered. Children head the card.
 */
export function Flashcard({
  notion,
  part,
  category,
  revealed,
  onReveal,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { title, bodyHtml } = notion;
  const isReverse = part === REVERSE;
  const isTurned = part === WHOLE && revealed;
  const showsOnlyTitle = part === WHOLE && !revealed;
  const html = useMemo(
    () => (isReverse ? withTitleHidden(bodyHtml, title) : bodyHtml),
    [isReverse, bodyHtml, title],
  );
  const onPageTap = usePageTap(onReveal);

  const angle = useSharedValue(0);
  const turning = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${angle.get()}deg` }],
  }));
  useLayoutEffect(() => {
    angle.set(isTurned ? EDGE_ON_DEGREES : 0);
    if (isTurned) angle.set(withTiming(0, FLIP));
  }, [angle, isTurned]);

  const chip = category && <CategoryChip category={category} />;

  return (
    <Animated.View style={[styles.card, turning]}>
      {children}
      <View style={styles.face}>
        {!showsOnlyTitle && !isReverse && (
          <BodyHeader>
            <TapArea onTap={onReveal} style={styles.heading}>
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {chip}
            </TapArea>
          </BodyHeader>
        )}
        <View aria-hidden={showsOnlyTitle} style={styles.face}>
          <NotionBody
            ground="surface"
            centered
            bodyHtml={showsOnlyTitle ? undefined : html}
            asked={part === WHOLE ? undefined : { part: isReverse ? TITLE_PART : part, revealed }}
            onTap={onPageTap}
          />
        </View>
        {isReverse && (
          <ScrollView tabIndex={0} style={styles.answer} contentContainerStyle={styles.fill}>
            <TapArea onTap={onReveal} style={styles.middle}>
              {revealed && <LargeTitle title={title} />}
              <View style={styles.chip}>{chip}</View>
            </TapArea>
          </ScrollView>
        )}
        {showsOnlyTitle && (
          <ScrollView
            tabIndex={0}
            style={[StyleSheet.absoluteFill, styles.cover]}
            contentContainerStyle={styles.fill}
          >
            <TapArea onTap={onReveal} style={styles.middle}>
              <View style={styles.chip}>{chip}</View>
              <LargeTitle title={title} />
            </TapArea>
          </ScrollView>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: 2 * RADIUS,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.08)',
  },
  face: { flex: 1 },
  heading: { gap: space.xs, paddingVertical: space.s },
  answer: { flexGrow: 0, height: '34%', borderTopWidth: 1, borderColor: colors.rule },
  cover: { backgroundColor: colors.surface },
  fill: { flexGrow: 1 },
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.m, padding: space.l },
  chip: { flexDirection: 'row', justifyContent: 'center' },
}));
