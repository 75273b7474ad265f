import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { ColorDot } from '../../components/category/CategoryChip';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { useColors } from '../../components/theme';
import type { Statistics } from '../../models/statistics';
import { textScale } from '../../shared/fonts';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

const PIE_RADIUS = 60;
const LEGEND_WIDTH = 170;

export function CategoryPie({
  statistics: { slices, period, isPresent },
}: {
  statistics: Statistics;
}): ReactNode {
  const colors = useColors();
  return (
    <Section title={strings.statistics.byCategory}>
      {slices.length === 0 ? (
        <Text tone="pencil">{strings.statistics.noneInPeriod(period, isPresent)}</Text>
      ) : (
        <View style={styles.figure}>
          <View aria-hidden style={styles.pie}>
            <PieChart
              data={slices.map(({ count, color }) => ({ value: count, color }))}
              radius={PIE_RADIUS}
              strokeWidth={slices.length > 1 ? 1.5 : 0}
              strokeColor={colors.paper}
            />
          </View>
          <View role="list" style={[styles.legend, { flexBasis: LEGEND_WIDTH * textScale() }]}>
            {slices.map(({ id, name, color, percent, count }) => (
              <View key={id} accessible role="listitem" style={styles.entry}>
                <ColorDot color={color} />
                <Text variant="small" style={styles.name}>
                  {name}
                </Text>
                <Text variant="label">{strings.percent(percent)}</Text>
                <Text variant="small" tone="pencil">
                  {strings.statistics.sliceCount(count)}
                </Text>
              </View>
            ))}
          </View>
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.l },
  pie: { pointerEvents: 'none' },
  legend: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  name: { flex: 1 },
});
