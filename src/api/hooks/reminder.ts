import type { UnknownAction } from '@reduxjs/toolkit';
import type { Time } from '../../shared/times';
import { notifier } from '../device/reminder/notifier';
import type { Permission } from '../device/reminder/types';
import { chooseReminder, type ReminderWish } from '../journal/actions/reminder';
import { reminderChoice } from '../journal/device';
import { journalApi, using, writing, type Services } from './store';

export { allowReminders } from '../device/reminder/refresh';
export { notifier, type Permission };

interface ReminderSetting {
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
    chooseReminder: build.mutation<void, ReminderWish>({ queryFn: writing(chooseReminder) }),
  }),
});
