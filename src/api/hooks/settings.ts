import type { Schedule } from '../../models/cards/replay';
import type { DailyLimits } from '../../models/settings';
import { chooseLimit, chooseSchedule } from '../journal/actions/settings';
import { getLimits, getSchedule } from '../journal/queries/settings';
import { journalApi, reading, writing } from './store';

export const {
  useScheduleQuery,
  useChooseScheduleMutation,
  useLimitsQuery,
  useChooseLimitMutation,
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
  }),
});
