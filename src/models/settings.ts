import { SCHEDULES, type Schedule } from './cards/replay';
import type { Setting } from './records';

export const SCHEDULE_SETTING = 'schedule';

export const DEFAULT_SCHEDULE: Schedule = 'leitner';

/** The default also stands for a later version's schedule that this one lacks. */
export const scheduleOf = (setting: Setting | undefined): Schedule =>
  SCHEDULES.find(schedule => schedule === setting?.value) ?? DEFAULT_SCHEDULE;

/** How many cards Review asks in a day, and how many of them may be waiting ones. Infinity is no limit. */
export interface DailyLimits {
  cards: number;
  newCards: number;
}

export const DEFAULT_LIMITS: DailyLimits = { cards: 100, newCards: 20 };

export const LIMIT_SETTINGS = { cards: 'cardsADay', newCards: 'newCardsADay' } as const;

export const MOST_A_DAY = 9999;

const NO_LIMIT = 'none';

/** Undefined for anything but a whole number from 1 to the most. */
export const readLimit = (text: string): number | undefined =>
  /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MOST_A_DAY ? Number(text) : undefined;

/** A word, as 0.2.0 refuses a setting of any other kind. */
export const limitValue = (limit: number): string => (limit === Infinity ? NO_LIMIT : `${limit}`);

export function limitsOf(settings: Setting[]): DailyLimits {
  function limitOf(name: keyof DailyLimits): number {
    const value = settings.find(({ id }) => id === LIMIT_SETTINGS[name])?.value;
    if (value === NO_LIMIT) return Infinity;
    return (typeof value === 'string' && readLimit(value)) || DEFAULT_LIMITS[name];
  }
  return { cards: limitOf('cards'), newCards: limitOf('newCards') };
}
