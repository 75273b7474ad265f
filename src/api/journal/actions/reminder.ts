import { DEFAULT_REMINDER_TIME } from '../../../models/reminder';
import type { Time } from '../../../shared/times';
import { earlierReminderTime, owner, reminderChoice } from '../device';
import type { Transaction } from '../transaction';

export interface ReminderWish {
  isOn: boolean;
  /** Without it, the reminder has the time that it had before. */
  at?: Time;
}

export async function chooseReminder(tx: Transaction, { isOn, at }: ReminderWish): Promise<void> {
  const time = isOn
    ? (at ?? (await earlierReminderTime.get(tx.sql)) ?? DEFAULT_REMINDER_TIME)
    : null;
  // Turned off before a first sign-in, it must not turn off the reminder that the account has.
  const isUnsent = isOn || (await owner.get(tx.sql)) !== null;
  reminderChoice.set(tx, { time, isUnsent });
}
