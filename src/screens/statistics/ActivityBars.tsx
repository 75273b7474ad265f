import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Section } from '../../components/layout/Section';
import { Text, typography } from '../../components/Text';
import { useColors } from '../../components/theme';
import type { Bar, Period, Statistics } from '../../models/statistics';
import { dayLabels } from '../../shared/dayLabels';
import { shiftDay } from '../../shared/days';
import { strings } from '../../shared/strings';

const HEIGHT = 120;
const AXIS_WIDTH = 30;
const SECTIONS = 2;

/** Every how many bars there is a label, and what it says. */
const TICKS: Record<Period, { every: number; label(first: string): string }> = {
  week: { every: 1, label: dayLabels.weekday },
  month: { every: 7, label: first => String(Number(first.slice(8))) },
  // Two weeks on, as a quarter's first week can start in the month before.
  year: { every: 13, label: first => dayLabels.month(shiftDay(first, 14)) },
};

function describe(bars: Bar[], period: Period): string {
  const nameOf = (first: string): string =>
    period === 'year' ? strings.statistics.weekOf(dayLabels.date(first)) : dayLabels.full(first);
  const filled = bars.filter(({ count }) => count > 0);
  if (filled.length === 0) return strings.statistics.noneInPeriod(period);
  return filled
    .map(({ first, count }) => `${nameOf(first)}: ${strings.notionCount(count)}`)
    .join('. ');
}

export function ActivityBars({
  statistics: { bars, period },
}: {
  statistics: Statistics;
}): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const slot = (width - AXIS_WIDTH) / bars.length;
  const gap = slot * 0.3;
  const highest = Math.max(1, ...bars.map(({ count }) => count));
  const { every, label } = TICKS[period];
  const ticks = bars.filter((_, index) => index % every === 0 && (bars.length - index) * 3 > every);

  return (
    <Section title={period === 'year' ? strings.statistics.perWeek : strings.statistics.perDay}>
      <View
        accessible
        role="img"
        aria-label={describe(bars, period)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.chart}>
          {width > 0 && (
            <BarChart
              data={bars.map(({ count }) => ({ value: count }))}
              width={width - AXIS_WIDTH}
              height={HEIGHT}
              barWidth={slot - gap}
              spacing={gap}
              initialSpacing={gap / 2}
              endSpacing={0}
              maxValue={Math.ceil(highest / SECTIONS) * SECTIONS}
              noOfSections={SECTIONS}
              frontColor={colors.accent}
              barBorderTopLeftRadius={2}
              barBorderTopRightRadius={2}
              rulesType="solid"
              rulesColor={colors.rule}
              xAxisColor={colors.pencil}
              xAxisLabelsHeight={0}
              yAxisThickness={0}
              yAxisLabelWidth={AXIS_WIDTH}
              yAxisTextStyle={[typography.fixed, { color: colors.pencil }]}
              disableScroll
              disablePress
            />
          )}
        </View>
        <View style={styles.ticks}>
          {ticks.map(({ first }) => (
            <Text
              key={first}
              variant="fixed"
              tone="pencil"
              centered={every === 1}
              style={{ width: Math.max(0, slot * every) }}
            >
              {label(first)}
            </Text>
          ))}
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT + 16, overflow: 'hidden', pointerEvents: 'none' },
  ticks: { flexDirection: 'row', paddingStart: AXIS_WIDTH, overflow: 'hidden' },
});
