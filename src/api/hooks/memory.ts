import type { Card, Schedule } from '../../models/cards/replay';
import { chooseSchedule } from '../journal/actions/schedule';
import { getCards } from '../journal/queries/cards';
import { getSchedule } from '../journal/queries/settings';
import { journalApi, reading, writing } from './store';

export const { useScheduleQuery, useChooseScheduleMutation, useNotionCardsQuery } =
  journalApi.injectEndpoints({
    endpoints: build => ({
      schedule: build.query<Schedule, void>({
        queryFn: reading(getSchedule),
        providesTags: ['settings'],
      }),
      chooseSchedule: build.mutation<void, Parameters<typeof chooseSchedule>[1]>({
        queryFn: writing(chooseSchedule),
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
