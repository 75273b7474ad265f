import type { Reminder } from '../../../models/reminder';

export type Permission = 'granted' | 'notAsked' | 'denied' | 'unavailable';

/** The system's notifications. Each `on…` gives the function that stops the listening. */
export interface Notifier {
  /** Whether reminders appear while the app is closed. */
  outlivesApp: boolean;
  /** Never prompts. */
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** Absent where an app cannot open them. */
  openSettings?(): Promise<void>;
  /** Withdraws every other reminder, waiting or shown, and schedules those still to come. */
  keepOnly(reminders: Reminder[]): Promise<void>;
  /** Also hears a tap that started the app. */
  onTap(listener: () => void): () => void;
  /** Hears when the permission may have changed. */
  onReturn(listener: () => void): () => void;
}
