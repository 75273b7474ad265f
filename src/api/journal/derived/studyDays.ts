import { logOf } from '../../../models/cards/replay';
import { spentBy, type DaySpent } from '../../../models/cards/review';
import type { QuizAnswer } from '../../../models/records';
import type { Day } from '../../../shared/days';
import { insertAll, type WritingSql } from '../../database/sql';

/** All the answers to one live notion. */
export type Log = [answers: QuizAnswer[], isImported: boolean];

const COUNTS = ['answers', 'knew', 'cards', 'newCards'] as const;

type Tally = DaySpent & { localDate: Day; answers: number; knew: number };

/** Keeps each day's counts. It takes whole logs, as an answer's worth depends on those before it. */
export function tallyLogs(sql: WritingSql, before: Log[], after: Log[]): void {
  const days = new Map<Day, Tally>();
  function tallyOf(localDate: Day): Tally {
    if (!days.has(localDate))
      days.set(localDate, { localDate, answers: 0, knew: 0, cards: 0, newCards: 0 });
    return days.get(localDate)!;
  }
  function count([answers, isImported]: Log, step: number): void {
    const log = logOf(answers);
    for (const { localDate, result } of log) {
      tallyOf(localDate).answers += step;
      if (result === 'knew') tallyOf(localDate).knew += step;
    }
    for (const [day, { cards, newCards }] of spentBy(log, isImported)) {
      tallyOf(day).cards += step * cards;
      tallyOf(day).newCards += step * newCards;
    }
  }
  for (const log of before) count(log, -1);
  for (const log of after) count(log, 1);
  insertAll(
    sql,
    'studyDays',
    [...days.values()].filter(day => COUNTS.some(name => day[name] !== 0)),
    `ON CONFLICT DO UPDATE SET ${COUNTS.map(name => `${name} = ${name} + excluded.${name}`)}`,
  );
}
