import type { Remembered } from '../../models/cards/strength';
import type { PeriodChoice, Statistics } from '../../models/statistics';
import type { Day } from '../../shared/days';
import { getStatistics } from '../journal/queries/statistics';
import { getRemembered } from '../journal/queries/statisticsOfMemory';
import { journalApi, reading } from './store';

export const { useStatisticsQuery, useRememberedQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    statistics: build.query<Statistics, PeriodChoice>({
      queryFn: reading(getStatistics),
      providesTags: ['notions', 'categories', 'quizAnswers'],
    }),
    remembered: build.query<Remembered, Day>({
      queryFn: reading(getRemembered),
      providesTags: ['cards', 'categories', 'notions'],
    }),
  }),
});
