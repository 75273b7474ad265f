import type { Card, Schedule } from '../../models/cards/replay';
import type { DailyLimits } from '../../models/settings';
import { chooseLimit, chooseSchedule } from '../journal/actions/schedule';
import { getCards } from '../journal/queries/cards';
import { getLimits, getSchedule } from '../journal/queries/settings';
import { journalApi, reading, writing } from './store';

export const {
  useScheduleQuery,
  useChooseScheduleMutation,
  useLimitsQuery,
  useChooseLimitMutation,
  useNotionCardsQuery,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    schedule: build.query<Schedule, void>({
      queryFn: reading(getSchedule),
      providesTags: ['settings'],
    }),
    chooseSchedule: build.mutation<void, Parameters<typeof chooseSchedule>[1]>({
      queryFn: writing(chooseSchedule),
    }),
    limits: build.query<DailyLimits, void>({
      queryFn: reading(getLimits),
      providesTags: ['settings'],
    }),
    chooseLimit: build.mutation<void, Parameters<typeof chooseLimit>[1]>({
      queryFn: writing(chooseLimit),
    }),
    notionCards: build.query<{ cards: Card[]; schedule: Schedule }, string>({
      queryFn: reading(async (sql, id) => ({
        cards: await getCards(sql, id),
        schedule: await getSchedule(sql),
      })),
      providesTags: ['cards'],
    }),
  }),
});
