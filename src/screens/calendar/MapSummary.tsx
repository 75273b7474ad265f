import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { summaryOf, type Retentions } from '../../models/activity';
import { dayLabels } from '../../shared/dayLabels';
import type { Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';
import { QuizThese } from '../QuizThese';
import type { TabProps } from '../routes';

const words = strings.calendar.map;

interface Props extends TabProps {
  /** Any day of the month. */
  month: Day;
  retentions: Retentions;
}

/** What a month's ink says, and the day that needs a quiz most. */
export function MapSummary({ month, retentions, navigation }: Props): ReactNode {
  const summary = summaryOf(retentions);
  const name = dayLabels.monthName(month);
  if (!summary) {
    return (
      <Text tone="pencil" style={styles.summary}>
        {Object.keys(retentions).length > 0 ? words.noAnswers(name) : words.noCards(name)}
      </Text>
    );
  }
  const { percent, palest } = summary;
  return (
    <View style={styles.summary}>
      <Text variant="heading">{words.month(percent, name)}</Text>
      <QuizThese of={palest ? { filter: { day: palest.day } } : undefined} navigation={navigation}>
        <View style={styles.palest}>
          <Text variant="small" tone="pencil">
            {palest
              ? words.palest(dayLabels.dayAndMonth(palest.day), palest.percent)
              : words.allSolid}
          </Text>
        </View>
      </QuizThese>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: space.xs },
  palest: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
