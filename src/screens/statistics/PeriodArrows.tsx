import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/accessibility';
import { IconButton } from '../../components/controls/Button';
import { Text } from '../../components/Text';
import type { Period, Statistics } from '../../models/statistics';
import { dayLabels } from '../../shared/dayLabels';
import type { DayRange } from '../../shared/days';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

const LABELS: Record<Period, (range: DayRange) => string> = {
  week: ({ first }) => strings.statistics.weekOf(dayLabels.date(first)),
  month: ({ first }) => dayLabels.monthAndYear(first),
  year: ({ first }) => first.slice(0, 4),
};

interface Props {
  statistics: Statistics;
  onBack(periods: 1 | -1): void;
}

export function PeriodArrows({ statistics, onBack }: Props): ReactNode {
  const { period, range, isPresent, hasEarlier } = statistics;
  const label = LABELS[period](range);
  useAnnouncement(label);
  return (
    <View style={styles.row}>
      <Text variant="heading" level={2} aria-live="polite" style={styles.label}>
        {label}
      </Text>
      <IconButton
        label={strings.statistics.previous(period)}
        glyph={ChevronLeft}
        disabled={!hasEarlier}
        onPress={() => onBack(1)}
      />
      <IconButton
        label={strings.statistics.next(period)}
        glyph={ChevronRight}
        disabled={isPresent}
        onPress={() => onBack(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.s },
  label: { flex: 1 },
});
