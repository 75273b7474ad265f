import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MonthMemory } from '../../api/hooks/calendar';
import { Switch } from '../../components/controls/Switch';
import { Loaded, type Query } from '../../components/feedback/Loaded';
import { Text } from '../../components/Text';
import { summaryOf } from '../../models/activity';
import { dayLabels } from '../../shared/dayLabels';
import { strings } from '../../shared/strings';
import { space, TOUCH_TARGET } from '../../shared/theme';
import { QuizThese } from '../QuizThese';
import type { TabProps } from '../routes';
import { useInkStyles } from './inks';

const words = strings.calendar.map;

/** What a month's ink says, and the day that needs a quiz most. */
function Summary({ month, retentions, navigation }: MonthMemory & TabProps): ReactNode {
  const summary = summaryOf(retentions);
  const name = dayLabels.monthName(month);
  if (!summary) {
    const hasCards = Object.keys(retentions).length > 0;
    return <Text tone="pencil">{hasCards ? words.noAnswers : words.noCards(name)}</Text>;
  }
  const { percent, quizzed, palest } = summary;
  return (
    <>
      <View accessible>
        <Text variant="heading">{words.month(percent, name)}</Text>
        <Text variant="small" tone="pencil">
          {words.basis(quizzed)}
        </Text>
      </View>
      <QuizThese of={palest ? { filter: { day: palest.day } } : undefined} navigation={navigation}>
        <View style={styles.palest}>
          <Text>
            {palest
              ? words.palest(dayLabels.dayAndMonth(palest.day), palest.percent)
              : words.allSolid}
          </Text>
        </View>
      </QuizThese>
    </>
  );
}

interface Props extends TabProps {
  isOn: boolean;
  query: Query<MonthMemory>;
  onSwitch(isOn: boolean): void;
}

/** The switch that turns the month into a map of memory, and what that map says. */
export function MemoryMap({ isOn, query, onSwitch, navigation }: Props): ReactNode {
  const inks = useInkStyles();
  const hasUnquizzed = isOn && Object.values(query.data?.retentions ?? {}).includes(null);
  return (
    <View style={styles.map}>
      <View style={[styles.row, styles.apart]}>
        <Switch label={words.title} value={isOn} onChange={onSwitch} style={styles.switch} />
        {hasUnquizzed && (
          <View aria-hidden style={styles.row}>
            <View style={[styles.swatch, inks.unquizzed]} />
            <Text variant="small" tone="pencil">
              {strings.calendar.notQuizzed}
            </Text>
          </View>
        )}
      </View>
      {isOn && (
        <Loaded query={query}>{memory => <Summary {...memory} navigation={navigation} />}</Loaded>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { paddingBottom: space.s },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.s },
  apart: { flexWrap: 'wrap', justifyContent: 'space-between' },
  switch: { flexShrink: 1 },
  swatch: { width: 16, height: 16, borderRadius: space.xs },
  palest: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
