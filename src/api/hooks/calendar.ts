import type { Day } from '../../shared/days';
import { getDayStudy, type DayStudy } from '../journal/queries/activity';
import { getHome, type Home } from '../journal/queries/home';
import { journalApi, reading } from './store';

export type { DayStudy, Home };

export const { useHomeQuery, useDayStudyQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    home: build.query<Home, Day>({
      queryFn: reading(getHome),
      providesTags: ['notions', 'cards', 'quizSessions', 'drafts', 'synced', 'owner'],
    }),
    dayStudy: build.query<DayStudy, { day: Day; today: Day }>({
      queryFn: reading(getDayStudy),
      providesTags: ['cards'],
    }),
  }),
});
