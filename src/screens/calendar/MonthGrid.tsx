import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Swipe } from '../../components/gestures/Swipe';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import type { Activity, Retentions } from '../../models/activity';
import { dayLabels } from '../../shared/dayLabels';
import { weeksCovering, type Day, type DayRange } from '../../shared/days';
import { space } from '../../shared/theme';
import { deviceWeekStart } from '../../shared/weekStart';
import { DayCell } from './DayCell';

interface Props {
  month: DayRange;
  today: Day;
  activity: Activity | undefined;
  answerCounts: Record<Day, number> | undefined;
  /** With them, the month is a map of memory. */
  retentions: Retentions | undefined;
  onOpen(day: Day): void;
  onTurn(months: 1 | -1): void;
}

export const MonthGrid = memo(function MonthGrid({
  month,
  today,
  activity,
  answerCounts,
  retentions,
  onOpen,
  onTurn,
}: Props): ReactNode {
  const styles = useStyles();
  const weeks = weeksCovering(month, deviceWeekStart());

  return (
    <Swipe testID="month-swipe" onSwipe={onTurn}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day, column) => (
          <Text key={column} variant="fixed" tone="pencil" centered style={styles.weekday}>
            {dayLabels.weekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={[styles.week, retentions && styles.unruled]}>
          {week.map(day =>
            day < month.first || day > month.last ? (
              <View key={day} style={styles.blank} />
            ) : (
              <DayCell
                key={day}
                day={day}
                today={today}
                count={activity && (activity[day] ?? 0)}
                answers={answerCounts?.[day] ?? 0}
                isMap={retentions !== undefined}
                retention={retentions?.[day]}
                onOpen={onOpen}
              />
            ),
          )}
        </View>
      ))}
    </Swipe>
  );
});

const useStyles = themedStyles(colors => ({
  week: {
    flexDirection: 'row',
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  unruled: { borderColor: 'transparent' },
  weekday: { flex: 1, paddingBottom: space.xs },
  blank: { flex: 1 },
}));
