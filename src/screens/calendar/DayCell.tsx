import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { Touchable } from '../../components/controls/Touchable';
import { dotLevel, inkLevel, type DotLevel, type Retention } from '../../models/activity';
import { dayLabels } from '../../shared/dayLabels';
import type { Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { RADIUS, space } from '../../shared/theme';
import { INK_TONES, useInkStyles } from './inks';

const words = strings.calendar;

// The size grows with the strength of the ink, so that no level depends on colour alone.
const DOTS: Record<DotLevel, { width: number; height: number; opacity: number } | null> = {
  0: null,
  1: { width: 6, height: 6, opacity: 0.6 },
  2: { width: 9, height: 9, opacity: 0.8 },
  3: { width: 12, height: 12, opacity: 1 },
};

interface Props {
  day: Day;
  today: Day;
  /** Undefined until the journal has loaded. */
  count: number | undefined;
  answers: number;
  /** Remembered is on, and ink takes the place of the dots. */
  isMap: boolean;
  /** On the map, for a day that has cards. Null if none of them has an answer. */
  retention: Retention | null | undefined;
  onOpen(day: Day): void;
}

export const DayCell = memo(function DayCell({
  day,
  today,
  count,
  answers,
  isMap,
  retention,
  onOpen,
}: Props): ReactNode {
  const styles = useStyles();
  const inks = useInkStyles();
  const isToday = day === today;
  const level = isMap ? 0 : dotLevel(count ?? 0);
  const ink = retention && inkLevel(retention);
  const plainTone = isToday ? 'accent' : day > today || isMap ? 'pencil' : 'ink';
  const tone = typeof ink === 'number' ? INK_TONES[ink] : plainTone;
  const facts = [
    dayLabels.full(day),
    retention ? words.remembered(retention.percent) : retention === null && words.notQuizzed,
    answers > 0 && words.reviewed(answers),
    count !== undefined && strings.notionCount(count),
  ];

  const cell = (
    <Touchable
      testID={`day-${day}`}
      label={facts.filter(Boolean).join(', ')}
      {...(isToday && { 'aria-current': 'date', accessibilityHint: words.today })}
      onPress={() => onOpen(day)}
      style={[styles.cell, isToday && !isMap && styles.today]}
    >
      {ink !== undefined && <View style={[styles.tile, inks[ink ?? 'unquizzed']]} />}
      <Text
        variant={isToday ? 'label' : 'body'}
        tone={tone}
        maxFontSizeMultiplier={2}
        style={isToday && isMap && styles.todayOnMap}
      >
        {Number(day.slice(8))}
      </Text>
      <View style={styles.marks}>
        {level > 0 && <View testID={`dot-${level}`} style={[styles.dot, DOTS[level]]} />}
        {answers > 0 && !isMap && <View testID="tick" style={styles.tick} />}
      </View>
    </Touchable>
  );
  if (!retention) return cell;
  // The label tells the figure in words, so it lies over the button and is no part of its name.
  return (
    <View style={styles.inked}>
      {cell}
      <Text
        aria-hidden
        testID={`percent-${day}`}
        variant="fixed"
        tone={tone}
        centered
        style={styles.percent}
      >
        {strings.percent(retention.percent)}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: space.xs + 1,
    borderRadius: RADIUS,
  },
  today: { backgroundColor: colors.wash, boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
  todayOnMap: { textDecorationLine: 'underline' },
  inked: { flex: 1, flexDirection: 'row' },
  percent: { position: 'absolute', left: 0, right: 0, bottom: space.xs + 2, pointerEvents: 'none' },
  tile: { position: 'absolute', top: 0, bottom: 0, left: 2, right: 2, borderRadius: RADIUS },
  marks: { height: 18, flexDirection: 'row', alignItems: 'center', gap: space.xs + 1 },
  dot: { borderRadius: 6, backgroundColor: colors.accent },
  // Two sides of a box, turned: a month of drawn icons would slow the home screen.
  tick: {
    width: 10,
    height: 5.5,
    marginTop: -2,
    borderLeftWidth: 1.5,
    borderBottomWidth: 1.5,
    borderColor: colors.pencil,
    direction: 'ltr',
    transform: [{ rotate: '-48deg' }],
  },
}));
