import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import type { Statistics } from '../../models/statistics';
import { textScale } from '../../shared/fonts';
import { strings } from '../../shared/strings';
import { number } from '../../shared/strings/counting';
import { space } from '../../shared/theme';

const COLUMN = 100;

type Figure = [name: string, value: string];

function streaksOf({ period, currentStreak, bestStreak }: Statistics): Figure[] {
  const names = strings.statistics;
  if (currentStreak === null) return [[names.bestStreakIn(period), strings.dayCount(bestStreak)]];
  return [
    [names.currentStreak, strings.dayCount(currentStreak)],
    [names.bestStreak, strings.dayCount(bestStreak)],
  ];
}

function figuresOf(statistics: Statistics): Figure[] {
  const { period, isPresent, total, added, activeDays, elapsedDays, accuracy } = statistics;
  const names = strings.statistics;
  return [
    [isPresent ? names.total : names.totalThen, number(total)],
    [names.added(period, isPresent), number(added)],
    [names.activeDays, names.activeOf(activeDays, elapsedDays)],
    [names.daysStudied, names.activeOf(statistics.daysStudied, elapsedDays)],
    [names.answers, number(statistics.answers)],
    [names.accuracy, accuracy === null ? names.noAnswers : strings.percent(accuracy)],
    ...streaksOf(statistics),
  ];
}

export function Figures({ statistics }: { statistics: Statistics }): ReactNode {
  const styles = useStyles();
  const width = { minWidth: COLUMN * textScale() };
  return (
    <View role="list" style={styles.figures}>
      {figuresOf(statistics).map(([name, value]) => (
        <View key={name} accessible role="listitem" style={[styles.figure, width]}>
          <Text variant="small" tone="pencil">
            {name}
          </Text>
          <Text variant="title">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l, marginTop: -space.s },
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
