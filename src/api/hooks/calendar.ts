import type { Retentions } from '../../models/activity';
import type { Day, DayRange } from '../../shared/days';
import { getDayStudy, getRetentions, type DayStudy } from '../journal/queries/activity';
import { getHome, type Home } from '../journal/queries/home';
import { getDayReview, type DayReview } from '../journal/queries/review';
import { journalApi, reading } from './store';

export type { DayReview, DayStudy, Home };

/** It names its month, as it stays on screen until the next one is read. */
export interface MonthMemory {
  month: Day;
  retentions: Retentions;
}

const REVIEW_TOPICS = ['cards', 'settings', 'categories'] as const;

export const { useHomeQuery, useDayReviewQuery, useDayStudyQuery, useRetentionsQuery } =
  journalApi.injectEndpoints({
    endpoints: build => ({
      home: build.query<Home, Day>({
        queryFn: reading(getHome),
        providesTags: ['notions', ...REVIEW_TOPICS, 'quizSessions', 'drafts', 'synced', 'owner'],
      }),
      dayReview: build.query<DayReview, Day>({
        queryFn: reading(getDayReview),
        providesTags: REVIEW_TOPICS,
      }),
      retentions: build.query<MonthMemory, DayRange & { today: Day }>({
        queryFn: reading(async (sql, days) => ({
          month: days.first,
          retentions: await getRetentions(sql, days),
        })),
        providesTags: ['cards'],
      }),
      dayStudy: build.query<DayStudy, { day: Day; today: Day }>({
        queryFn: reading(getDayStudy),
        providesTags: ['cards'],
      }),
    }),
  });
