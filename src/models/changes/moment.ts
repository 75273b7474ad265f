import type { Day } from '../../shared/days';
import { FIELDS } from '../records';

/** The clock and the chance that a change is made with. */
export interface Moment {
  now: string;
  today: Day;
  newId(): string;
}

const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

/** Only those that this version knows: a later one's `examAt` may be a date to come. */
const STAMPS = new Set(
  Object.values(FIELDS)
    .flatMap(Object.keys)
    .filter(name => name.endsWith('At')),
);

/** Now or, under a clock that is behind, just after every stamp in the records. */
export function stampAfter({ now }: Moment, ...records: (object | undefined)[]): string {
  const known = records
    .flatMap(record => Object.entries(record ?? {}))
    .map(([name, value]) => (STAMPS.has(name) && Date.parse(value)) || 0);
  const next = Math.max(Date.parse(now), Math.max(0, ...known) + 1);
  return new Date(Math.min(next, LAST_INSTANT)).toISOString();
}

/** Changes to `stamped` fields, each with its stamp. */
export const withStamps = <Changes extends object>(changes: Changes, stamp: string): Changes => ({
  ...changes,
  ...Object.fromEntries(Object.keys(changes).map(name => [`${name}At`, stamp])),
});
