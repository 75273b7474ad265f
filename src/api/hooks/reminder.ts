import type { UnknownAction } from '@reduxjs/toolkit';
import { DEFAULT_REMINDER_TIME } from '../../models/reminder';
import type { Time } from '../../shared/times';
import { notifier } from '../device/reminder/notifier';
import type { Permission } from '../device/reminder/types';
import { earlierReminderTime, owner, reminderChoice } from '../journal/device';
import type { Transaction } from '../journal/transaction';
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

interface Wish {
  isOn: boolean;
  /** Without it, the reminder has the time that it had before. */
  at?: Time;
}

async function chooseReminder(tx: Transaction, { isOn, at }: Wish): Promise<void> {
  const time = isOn
    ? (at ?? (await earlierReminderTime.get(tx.sql)) ?? DEFAULT_REMINDER_TIME)
    : null;
  // Turned off before a first sign-in, it must not turn off the reminder that the account has.
  const isUnsent = isOn || (await owner.get(tx.sql)) !== null;
  reminderChoice.set(tx, { time, isUnsent });
}

/** The action that has the permission read again. */
export const recheckPermission = (): UnknownAction => journalApi.util.invalidateTags(['reminder']);

export const { useReminderQuery, useChooseReminderMutation } = journalApi.injectEndpoints({
  endpoints: build => ({
    reminder: build.query<ReminderSetting, void>({
      queryFn: using(getSetting),
      providesTags: ['reminder'],
    }),
    chooseReminder: build.mutation<void, Wish>({ queryFn: writing(chooseReminder) }),
  }),
});
