import { useIsFocused } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { useStatisticsQuery } from '../../api/endpoints/statistics';
import { useToday } from '../../api/useToday';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Screen } from '../../components/layout/Screen';
import { Segmented } from '../../components/controls/Segmented';
import { PERIODS, type Period } from '../../models/statistics';
import { strings } from '../../shared/strings';
import { deviceWeekStart } from '../../shared/weekStart';
import { ActivityBars } from './ActivityBars';
import { CategoryPie } from './CategoryPie';
import { Figures } from './Figures';

export function StatisticsScreen(): ReactNode {
  const [period, setPeriod] = useState<Period>('week');
  const today = useToday();
  // Only while in view, or every save and answer elsewhere would wait for a recount.
  const query = useStatisticsQuery(
    { period, today, weekStart: deviceWeekStart() },
    { skip: !useIsFocused() },
  );

  return (
    <Screen scrolls title={strings.statistics.title}>
      <Loaded query={query}>
        {statistics =>
          statistics.total === 0 ? (
            <EmptyState
              glyph={ChartColumn}
              title={strings.statistics.empty}
              hint={strings.statistics.emptyHint}
            />
          ) : (
            <>
              <Segmented
                label={strings.statistics.period}
                options={PERIODS}
                value={period}
                nameOf={option => strings.statistics.periods[option]}
                onChange={setPeriod}
              />
              <Figures statistics={statistics} />
              <ActivityBars statistics={statistics} />
              <CategoryPie statistics={statistics} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
