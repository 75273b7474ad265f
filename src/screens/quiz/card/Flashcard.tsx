import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { CategoryChip } from '../../../components/category/CategoryChip';
import { BodyHeader } from '../../../components/layout/BodyHeader';
import { CardTitle } from '../../../components/notion/CardTitle';
import { NotionBody } from '../../../components/notion/NotionBody';
import type { RichTextViewProps } from '../../../components/RichText/RichTextView';
import { themedStyles } from '../../../components/theme';
import type { ShownTitle } from '../../../models/cards/coveredTitle';
import type { Sides } from '../../../models/cards/sides';
import type { Category } from '../../../models/category';
import { RADIUS, space } from '../../../shared/theme';
import { TapArea, usePageTap } from './taps';

const FLIP = { duration: 180, easing: Easing.out(Easing.cubic) };
const EDGE_ON_DEGREES = -80;
const SHORT_TITLE = 24;
const SCROLLS = { tabIndex: 0, keyboardShouldPersistTaps: 'handled' } as const;

interface Props extends PropsWithChildren, Pick<RichTextViewProps, 'files' | 'ahead' | 'plays'> {
  sides: Sides;
  category: Category | undefined;
  revealed: boolean;
  onReveal(): void;
}

const LargeTitle = ({ title }: { title: ShownTitle }): ReactNode => (
  <CardTitle
    title={title}
    variant={title.join('').length > SHORT_TITLE ? 'title' : 'display'}
    centered
  />
);

/**
 * Every card shares one running page. A title that asks lies over the blank page, and one that is
 * asked stands below it. A card turns for a body, and holds still while a gap is uncovered.
 * Children head the card.
 */
export function Flashcard({
  sides,
  category,
  revealed,
  onReveal,
  children,
  ...page
}: Props): ReactNode {
  const styles = useStyles();
  const { title, bodyHtml } = revealed ? sides.back : sides.front;
  const asksTitle = sides.answer.of === 'title';
  const isTurned = sides.answer.of === 'body' && revealed;
  const showsOnlyTitle = bodyHtml === null;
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
        {!showsOnlyTitle && !asksTitle && (
          <BodyHeader>
            <TapArea onTap={onReveal} style={styles.heading}>
              {title && <CardTitle title={title} variant="heading" />}
              {chip}
            </TapArea>
          </BodyHeader>
        )}
        <View aria-hidden={showsOnlyTitle} style={styles.face}>
          <NotionBody
            {...page}
            ground="surface"
            bodyHtml={bodyHtml ?? undefined}
            card={{ isShort: sides.isShort, isBack: revealed }}
            onTap={onPageTap}
            onShowAnswer={onReveal}
          />
        </View>
        {asksTitle && (
          <ScrollView {...SCROLLS} style={styles.answer} contentContainerStyle={styles.fill}>
            <TapArea onTap={onReveal} style={styles.middle}>
              {title && <LargeTitle title={title} />}
              <View style={styles.chip}>{chip}</View>
            </TapArea>
          </ScrollView>
        )}
        {showsOnlyTitle && title && (
          <ScrollView
            {...SCROLLS}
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
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  chip: { flexDirection: 'row', justifyContent: 'center' },
}));
