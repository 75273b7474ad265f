import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { Touchable } from '../../components/controls/Touchable';
import { dotLevel, type DotLevel } from '../../models/activity';
import { dayLabels } from '../../shared/dayLabels';
import type { Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { RADIUS, space } from '../../shared/theme';

// The size grows with the strength of the ink, so that no level depends on colour alone.
const DOTS: Record<DotLevel, { width: number; height: number; opacity: number } | null> = {
  0: null,
  1: { width: 6, height: 6, opacity: 0.6 },
  2: { width: 9, height: 9, opacity: 0.8 },
  3: { width: 12, height: 12, opacity: 1 },
};

/** Wide enough to stand clear of the largest dot. */
const RING = 18;

interface Props {
  day: Day;
  today: Day;
  /** Undefined until the journal has loaded. */
  count: number | undefined;
  answers: number;
  onOpen(day: Day): void;
}

export const DayCell = memo(function DayCell({
  day,
  today,
  count,
  answers,
  onOpen,
}: Props): ReactNode {
  const styles = useStyles();
  const isToday = day === today;
  const level = dotLevel(count ?? 0);
  const facts = [
    dayLabels.full(day),
    answers > 0 && strings.calendar.reviewed(answers),
    count !== undefined && strings.notionCount(count),
  ];

  return (
    <Touchable
      testID={`day-${day}`}
      label={facts.filter(Boolean).join(', ')}
      {...(isToday && { 'aria-current': 'date', accessibilityHint: strings.calendar.today })}
      onPress={() => onOpen(day)}
      style={[styles.cell, isToday && styles.today]}
    >
      <Text
        variant={isToday ? 'label' : 'body'}
        tone={isToday ? 'accent' : day > today ? 'pencil' : 'ink'}
        maxFontSizeMultiplier={2}
      >
        {Number(day.slice(8))}
      </Text>
      <View style={styles.dotBox}>
        {answers > 0 && <View testID="ring" style={styles.ring} />}
        {level > 0 && <View testID={`dot-${level}`} style={[styles.dot, DOTS[level]]} />}
      </View>
    </Touchable>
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
  dotBox: { width: RING, height: RING, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.pencil,
    opacity: 0.75,
    borderRadius: RING / 2,
  },
  dot: { borderRadius: 6, backgroundColor: colors.accent },
}));
