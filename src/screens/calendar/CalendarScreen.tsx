import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAwaitsFirstSyncQuery } from '../../api/hooks/account';
import { useHomeQuery, useRetentionsQuery } from '../../api/hooks/calendar';
import { useActivityQuery } from '../../api/hooks/journal';
import { useQuizStart } from '../../api/hooks/useQuizStart';
import { useToday } from '../../api/hooks/useToday';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../../components/controls/AddButton';
import { Button, IconButton } from '../../components/controls/Button';
import { Loaded } from '../../components/feedback/Loaded';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/Text';
import { useAfterPaint } from '../../components/useAfterPaint';
import { currentStreak } from '../../models/activity';
import { dayLabels } from '../../shared/dayLabels';
import { monthOf, shiftMonth, type Day } from '../../shared/days';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';
import type { TabProps } from '../routes';
import { Exams } from './Exams';
import { MemoryMap } from './MemoryMap';
import { MonthGrid } from './MonthGrid';
import { Review } from './Review';
import { Streak } from './Streak';
import { TodayNotions } from './TodayNotions';
import { Unfinished } from './Unfinished';

/** In a lower window, only one line fits below the month, and the "+" floats at its end. */
const ROOMY_HEIGHT = 820;

export function CalendarScreen({ navigation }: TabProps): ReactNode {
  const today = useToday();
  const query = useActivityQuery();
  const activity = query.data;
  const streak = useMemo(() => activity && currentStreak(activity, today), [activity, today]);

  // The rest waits for the month to be painted, and reads nothing while a quiz needs the journal.
  const quiz = useQuizStart(id => navigation.navigate('Quiz', { id }));
  const isFocused = useIsFocused();
  const isPainted = useAfterPaint(activity !== undefined);
  const { data: isAwaited } = useAwaitsFirstSyncQuery(undefined, { skip: !isPainted });
  const isIdle = !isPainted || !isFocused || quiz.isStarting;
  const homeQuery = useHomeQuery(today, { skip: isIdle });
  const answerCounts = homeQuery.data?.answerCounts;
  const daysStudied = useMemo(
    () => currentStreak(answerCounts ?? {}, today),
    [answerCounts, today],
  );

  // Counted from today, so that the calendar follows it into a new month.
  const [monthsAway, setMonthsAway] = useState(0);
  const month = useMemo(() => monthOf(shiftMonth(today, monthsAway)), [today, monthsAway]);
  const turn = useCallback((months: number) => setMonthsAway(away => away + months), []);
  const openDay = useCallback((day: Day) => navigation.navigate('Day', { day }), [navigation]);

  const [isMap, setMap] = useState(false);
  const mapQuery = useRetentionsQuery({ ...month, today }, { skip: isIdle || !isMap });
  const mapSwitch = activity && Object.keys(activity).length > 0 && (
    <MemoryMap isOn={isMap} query={mapQuery} onSwitch={setMap} navigation={navigation} />
  );
  const isCrowded = useWindowDimensions().height < ROOMY_HEIGHT;

  return (
    <Screen
      scrolls
      title={strings.calendar.title}
      actions={streak !== undefined && <Streak days={streak} daysStudied={daysStudied} />}
      floating={<AddButton onPress={() => navigation.navigate('NewNotion')} />}
    >
      <View style={styles.month}>
        <View style={styles.controls}>
          <Text variant="heading" level={2} aria-live="polite" style={styles.name}>
            {dayLabels.monthAndYear(month.first)}
          </Text>
          <View style={styles.buttons}>
            {monthsAway !== 0 && (
              <Button
                kind="quiet"
                label={strings.calendar.today}
                onPress={() => setMonthsAway(0)}
              />
            )}
            <IconButton
              label={strings.calendar.previousMonth}
              glyph={ChevronLeft}
              onPress={() => turn(-1)}
            />
            <IconButton
              label={strings.calendar.nextMonth}
              glyph={ChevronRight}
              onPress={() => turn(1)}
            />
          </View>
        </View>
        <MonthGrid
          month={month}
          today={today}
          activity={activity}
          answerCounts={answerCounts}
          retentions={isMap ? mapQuery.data?.retentions : undefined}
          onOpen={openDay}
          onTurn={turn}
        />
      </View>
      <Loaded query={query}>
        {loaded => (
          <Loaded query={homeQuery}>
            {home => (
              <View style={styles.below}>
                <View>
                  {!isCrowded && mapSwitch}
                  {(isAwaited ? home.review.due : Object.keys(loaded).length) > 0 && (
                    <Review
                      {...home.review}
                      isCrowded={isCrowded}
                      onReview={() => quiz.start('review')}
                    />
                  )}
                  <Notice message={quiz.problem} />
                  {isCrowded && mapSwitch}
                  <Unfinished home={home} navigation={navigation} />
                  <Exams exams={home.review.exams} />
                </View>
                <TodayNotions
                  activity={loaded}
                  today={today}
                  newest={home.newest}
                  navigation={navigation}
                />
              </View>
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}

// Wider than the page's margins, so that seven touch targets fit the narrowest phone.
const BLEED = 14;

const styles = StyleSheet.create({
  month: { gap: space.s, marginHorizontal: -BLEED, marginBottom: -space.s },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingStart: BLEED },
  name: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row' },
  below: { gap: space.l, paddingBottom: ADD_BUTTON_CLEARANCE - space.l },
});
