import { useLayoutEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { StoredNotion } from '../../api/endpoints/journal';
import { BodyHeader } from '../../components/layout/BodyHeader';
import { CategoryChip } from '../../components/category/CategoryChip';
import { Loaded, type Query } from '../../components/feedback/Loaded';
import { NotionBody } from '../../components/notion/NotionBody';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { Touchable } from '../../components/controls/Touchable';
import type { Category } from '../../models/category';
import { strings } from '../../shared/strings';
import { RADIUS, space } from '../../shared/theme';

const FLIP = { duration: 180, easing: Easing.out(Easing.cubic) };
const EDGE_ON_DEGREES = -80;

interface Props {
  title: string;
  category: Category | undefined;
  notion: Query<StoredNotion | null>;
  revealed: boolean;
  onReveal(): void;
}

/**
 * The front lies over the back, which is blank until revealed, so no answer can be glimpsed early.
 * The back repeats the title and takes no taps, so its content scrolls freely.
 */
export function Flashcard({ title, category, notion, revealed, onReveal }: Props): ReactNode {
  const styles = useStyles();
  const angle = useSharedValue(0);
  const turning = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${angle.get()}deg` }],
  }));

  useLayoutEffect(() => {
    angle.set(revealed ? EDGE_ON_DEGREES : 0);
    if (revealed) angle.set(withTiming(0, FLIP));
  }, [angle, revealed]);

  return (
    <Animated.View style={[styles.card, turning]}>
      {revealed && (
        <BodyHeader>
          <Text variant="heading" level={2} style={styles.backTitle}>
            {title}
          </Text>
          <Loaded query={notion}>{() => null}</Loaded>
        </BodyHeader>
      )}
      <View aria-hidden={!revealed} style={styles.back}>
        <NotionBody
          ground="surface"
          centered
          bodyHtml={revealed ? notion.data?.bodyHtml : undefined}
        />
      </View>
      {!revealed && (
        <ScrollView
          style={[StyleSheet.absoluteFill, styles.cover]}
          contentContainerStyle={styles.fill}
        >
          <View style={styles.question}>
            {category && <CategoryChip category={category} />}
            <Text variant="title" level={2} centered aria-live="polite">
              {title}
            </Text>
          </View>
          <Touchable label={strings.quiz.showAnswer} onPress={onReveal} style={styles.front}>
            <Text variant="label" tone="accent" centered>
              {strings.quiz.showAnswer}
            </Text>
          </Touchable>
        </ScrollView>
      )}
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
  back: { flex: 1 },
  backTitle: { paddingVertical: space.m },
  cover: { backgroundColor: colors.surface },
  fill: { flexGrow: 1, justifyContent: 'center' },
  question: { alignItems: 'center', gap: space.m, paddingHorizontal: space.l, paddingVertical: 80 },
  front: { position: 'absolute', inset: 0, justifyContent: 'flex-end', padding: space.l },
}));
