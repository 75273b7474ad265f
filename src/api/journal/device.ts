import type { Sql } from '../database/sql';
import type { Topic, Writer } from './transaction';

/** Something that this device remembers for itself. It is neither synced nor backed up. */
export interface DeviceValue<T> {
  get(sql: Sql): Promise<T | null>;
  set(writer: Writer, value: T | null): void;
}

/** The name is stored, so it never changes. A change is reported under `topic`, if there is one. */
export const deviceValue = <T>(name: string, topic: Topic | null = 'device'): DeviceValue<T> => ({
  get: sql => sql.json(`SELECT coalesce((SELECT json FROM device WHERE name = ?), 'null')`, [name]),
  set({ sql, changed }, value) {
    sql.run('REPLACE INTO device VALUES (?, ?)', [name, JSON.stringify(value)]);
    if (topic) changed.add(topic);
  },
});

/** The account that the journal belongs to, from the first sign-in on. */
export interface Owner {
  id: string;
  email: string;
  /** The server's origin. */
  server: string;
}

export const owner = deviceValue<Owner>('owner', 'owner');

/** An SQL condition. */
export const HAS_OWNER = `EXISTS (SELECT 1 FROM device WHERE name = 'owner' AND json <> 'null')`;

export interface ReminderChoice {
  /** `HH:mm`, or null for no reminder. */
  time: string | null;
  /** It was chosen here, and the account does not have it yet. */
  isUnsent: boolean;
}

const choice = deviceValue<ReminderChoice>('reminder', 'reminder');

/** The time to go back to when the reminder is turned on again. */
export const earlierReminderTime = deviceValue<string>('earlierReminderTime');

/** A choice made here or on another device keeps the time that it replaces. */
export const reminderChoice: DeviceValue<ReminderChoice> = {
  get: choice.get,
  set(writer, value) {
    writer.sql.run(
      `REPLACE INTO device SELECT 'earlierReminderTime', json -> 'time' FROM device
       WHERE name = 'reminder' AND json ->> 'time' IS NOT NULL`,
    );
    choice.set(writer, value);
  },
};
