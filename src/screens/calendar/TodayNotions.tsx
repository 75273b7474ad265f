import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCategoriesQuery } from '../../api/hooks/journal';
import { Button } from '../../components/controls/Button';
import { Section } from '../../components/layout/Section';
import { NotionRow } from '../../components/notion/NotionRow';
import { Text } from '../../components/Text';
import type { Activity } from '../../models/activity';
import type { NotionSummary } from '../../models/notion';
import type { Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { OnceArrived } from '../OnceArrived';
import type { TabProps } from '../routes';

interface Props extends TabProps {
  activity: Activity;
  today: Day;
  newest: NotionSummary[];
}

/** Today's newest notions or, without any, where the daily habit stands. */
export function TodayNotions({ activity, today, newest, navigation }: Props): ReactNode {
  const { firstHint, showAll, todayCount, todayEmpty, todayHint } = strings.calendar;
  const { data: categories } = useCategoriesQuery();
  const open = useCallback((id: string) => navigation.navigate('Notion', { id }), [navigation]);
  const count = activity[today];

  if (!count) {
    return (
      <OnceArrived>
        {Object.keys(activity).length > 0 ? (
          <Section title={todayEmpty} about={todayHint} />
        ) : (
          <Section title={strings.firstNotion} about={firstHint} />
        )}
      </OnceArrived>
    );
  }
  return (
    <View>
      <Text variant="small" tone="pencil" level={2}>
        {todayCount(count)}
      </Text>
      {newest.map(notion => (
        <NotionRow key={notion.id} notion={notion} categories={categories} onOpen={open} />
      ))}
      {count > newest.length && (
        <Button
          kind="quiet"
          label={showAll(count)}
          onPress={() => navigation.navigate('Day', { day: today })}
        />
      )}
    </View>
  );
}
