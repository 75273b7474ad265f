import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '../../components/controls/AddButton';
import { Text } from '../../components/Text';
import type { Activity } from '../../models/activity';
import type { Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

function wording(activity: Activity, today: Day): [title: string, hint: string] {
  const { firstHint, todayCount, todayDone, todayEmpty, todayHint } = strings.calendar;
  const count = activity[today];
  if (count) return [todayCount(count), todayDone];
  return Object.keys(activity).length > 0
    ? [todayEmpty, todayHint]
    : [strings.firstNotion, firstHint];
}

/** Says where the daily habit stands. */
export function TodayNote({ activity, today }: { activity: Activity; today: Day }): ReactNode {
  const [title, hint] = wording(activity, today);
  return (
    <View style={styles.note}>
      <Text variant="heading">{title}</Text>
      <Text variant="small" tone="pencil">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.xs, paddingTop: space.s, paddingBottom: ADD_BUTTON_CLEARANCE - space.l },
});
