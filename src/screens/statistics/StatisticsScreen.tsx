import { useIsFocused } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo, useState, type ReactNode } from 'react';
import { useStatisticsQuery } from '../../api/hooks/statistics';
import { useToday } from '../../api/hooks/useToday';
import { Segmented } from '../../components/controls/Segmented';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Screen } from '../../components/layout/Screen';
import { PERIODS, type Period, type Statistics } from '../../models/statistics';
import { strings } from '../../shared/strings';
import { deviceWeekStart } from '../../shared/weekStart';
import { OnceArrived } from '../OnceArrived';
import type { TabProps } from '../routes';
import { ActivityBars } from './ActivityBars';
import { CategoryPie } from './CategoryPie';
import { Figures } from './Figures';
import { Memory } from './Memory';
import { PeriodArrows } from './PeriodArrows';

/** Not drawn again while the next period is read. */
const Charts = memo(function Charts({ statistics }: { statistics: Statistics }): ReactNode {
  return (
    <>
      <Figures statistics={statistics} />
      <ActivityBars statistics={statistics} />
      <CategoryPie statistics={statistics} />
    </>
  );
});

export function StatisticsScreen({ navigation }: TabProps): ReactNode {
  const [{ period, periodsAgo }, show] = useState({ period: 'week' as Period, periodsAgo: 0 });
  const today = useToday();
  // Only while in view, or every save and answer elsewhere would wait for a recount.
  const inView = { skip: !useIsFocused() };
  const query = useStatisticsQuery(
    { period, periodsAgo, today, weekStart: deviceWeekStart() },
    inView,
  );

  return (
    <Screen scrolls title={strings.statistics.title}>
      <Loaded query={query}>
        {statistics =>
          statistics.isPresent && statistics.total === 0 ? (
            <OnceArrived>
              <EmptyState
                glyph={ChartColumn}
                title={strings.statistics.empty}
                hint={strings.statistics.emptyHint}
              />
            </OnceArrived>
          ) : (
            <>
              <Segmented
                label={strings.statistics.period}
                options={PERIODS}
                value={period}
                nameOf={option => strings.statistics.periods[option]}
                onChange={chosen => show({ period: chosen, periodsAgo: 0 })}
              />
              <PeriodArrows
                statistics={statistics}
                onBack={steps => show({ period, periodsAgo: Math.max(0, periodsAgo + steps) })}
              />
              <Charts statistics={statistics} />
              <Memory today={today} navigation={navigation} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
