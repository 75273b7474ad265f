import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import type { Period, Statistics } from '../../models/statistics';
import { dayLabels } from '../../shared/dayLabels';
import { shiftDay } from '../../shared/days';
import { strings } from '../../shared/strings';
import { number } from '../../shared/strings/counting';
import { space } from '../../shared/theme';

const HEIGHT = 120;
const LINE = 16;
const TICK_WIDTH = 48;

/** Every how many bars there is a label, and what it says. */
const TICKS: Record<Period, { every: number; label(first: string): string }> = {
  week: { every: 1, label: dayLabels.weekday },
  month: { every: 7, label: first => String(Number(first.slice(8))) },
  // Two weeks on, as a quarter's first week can start in the month before.
  year: { every: 13, label: first => dayLabels.month(shiftDay(first, 14)) },
};

function describe({ bars, period, isPresent }: Statistics): string {
  const nameOf = (first: string): string =>
    period === 'year' ? strings.statistics.weekOf(dayLabels.date(first)) : dayLabels.full(first);
  const filled = bars.filter(({ count }) => count > 0);
  if (filled.length === 0) return strings.statistics.noneInPeriod(period, isPresent);
  return filled
    .map(({ first, count }) => `${nameOf(first)}: ${strings.notionCount(count)}`)
    .join('. ');
}

/** Plain views: bars and their labels share one set of columns, so they cannot drift apart. */
export function ActivityBars({ statistics }: { statistics: Statistics }): ReactNode {
  const styles = useStyles();
  const { bars, period } = statistics;
  // Even, so that the middle of the axis is a whole number too.
  const top = 2 * Math.ceil(Math.max(1, ...bars.map(({ count }) => count)) / 2);
  const { every, label } = TICKS[period];
  const hasTick = (index: number): boolean =>
    index % every === 0 && (bars.length - index) * 3 > every;

  return (
    <Section title={period === 'year' ? strings.statistics.perWeek : strings.statistics.perDay}>
      <View accessible role="img" aria-label={describe(statistics)} style={styles.chart}>
        <View style={styles.axis}>
          {[top, top / 2, 0].map(value => (
            <Text key={value} variant="fixed" tone="pencil">
              {number(value)}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <View style={styles.upperHalf} />
          {bars.map(({ first, count }, index) => (
            <View key={first} style={styles.column}>
              {count > 0 && (
                <View testID="bar" style={[styles.bar, { height: `${(count * 100) / top}%` }]} />
              )}
              {hasTick(index) && (
                <Text variant="fixed" tone="pencil" centered numberOfLines={1} style={styles.tick}>
                  {label(first)}
                </Text>
              )}
            </View>
          ))}
        </View>
      </View>
    </Section>
  );
}

const useStyles = themedStyles(colors => ({
  chart: { flexDirection: 'row', gap: space.s, paddingBottom: LINE },
  axis: { height: HEIGHT + LINE, justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: {
    flex: 1,
    flexDirection: 'row',
    height: HEIGHT,
    marginTop: LINE / 2,
    borderBottomWidth: 1,
    borderColor: colors.pencil,
  },
  upperHalf: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '70%',
    minHeight: 2,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: colors.accent,
  },
  tick: {
    position: 'absolute',
    top: HEIGHT + space.xs,
    start: '50%',
    width: TICK_WIDTH,
    maxWidth: TICK_WIDTH,
    marginStart: -TICK_WIDTH / 2,
  },
}));
