import type { UnknownAction } from '@reduxjs/toolkit';
import type { Time } from '../../shared/times';
import { reminderChoice } from '../journal/device';
import { notifier } from '../reminder/notifier';
import type { Permission } from '../reminder/types';
import { journalApi, using, writing, type Services } from '../store';

export interface ReminderSetting {
  time: Time | null;
  permission: Permission;
}

const getSetting = async ({ journal }: Services): Promise<ReminderSetting> => ({
  time: (await journal.read(reminderChoice.get))?.time ?? null,
  permission: await notifier.permission(),
});

/** The action that has the permission read again. */
export const recheckPermission = (): UnknownAction => journalApi.util.invalidateTags(['reminder']);

export const { useReminderQuery, useChooseReminderMutation } = journalApi.injectEndpoints({
  endpoints: build => ({
    reminder: build.query<ReminderSetting, void>({
      queryFn: using(getSetting),
      providesTags: ['reminder'],
    }),
    chooseReminder: build.mutation<void, Time | null>({
      queryFn: writing((tx, time) => reminderChoice.set(tx, { time, isUnsent: true })),
    }),
  }),
});
