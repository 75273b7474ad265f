import type { PeriodChoice, Statistics } from '../../models/statistics';
import { getStatistics } from '../queries/statistics';
import { journalApi, reading } from '../store';

export const { useStatisticsQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    statistics: build.query<Statistics, PeriodChoice>({
      queryFn: reading(getStatistics),
      providesTags: ['notions', 'categories', 'quizAnswers'],
    }),
  }),
});
