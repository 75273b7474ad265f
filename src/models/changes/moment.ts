import type { Day } from '../../shared/days';

/** The clock and the chance that a change is made with. */
export interface Moment {
  now: string;
  today: Day;
  newId(): string;
}

const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

/** Now or, under a clock that is behind, just after every instant in the records. */
export function stampAfter({ now }: Moment, ...records: (object | undefined)[]): string {
  const known = records
    .flatMap(record => Object.entries(record ?? {}))
    .map(([name, value]) => (name.endsWith('At') && Date.parse(value)) || 0);
  const next = Math.max(Date.parse(now), Math.max(0, ...known) + 1);
  return new Date(Math.min(next, LAST_INSTANT)).toISOString();
}
