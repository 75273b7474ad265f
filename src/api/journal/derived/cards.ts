import { examStandingOf } from '../../../models/cards/exam';
import { replay, type Card, type CardPlan, type Schedule } from '../../../models/cards/replay';
import { NEVER_ANSWERED } from '../../../models/cards/strength';
import type { UnitedCategories } from '../../../models/merge/categories';
import type { QuizAnswer, Setting } from '../../../models/records';
import { SCHEDULE_SETTING, scheduleOf } from '../../../models/settings';
import type { Day } from '../../../shared/days';
import type { OnProgress } from '../../../shared/progress';
import { IN_LIST, insertAll, runOver, type Sql } from '../../database/sql';
import { unitedCategories } from '../queries/categories';
import { getSchedule } from '../queries/settings';
import { STEP } from '../records';
import type { Writer } from '../transaction';
import type { Change } from './change';

export interface ScheduledNotion {
  key: number;
  id: string;
  categoryId: string;
  plan: CardPlan;
}

/** Gives the answers to a notion that count. */
export type AnswersOf = (notionId: string) => QuizAnswer[];

export const reviewCounts = (
  answers: QuizAnswer[],
): { timesReviewed: number; timesForgotten: number } => ({
  timesReviewed: answers.length,
  timesForgotten: answers.filter(({ result }) => result === 'forgot').length,
});

/** Gives the date of a shown category's exam. */
export type ExamOf = (categoryId: string) => Day | undefined;

export function examsIn({ shown }: UnitedCategories): ExamOf {
  const exams = new Map(shown.map(({ id, examOn }) => [id, examOn ?? undefined]));
  return categoryId => exams.get(categoryId);
}

/** What cards follow from, besides their notions and answers. */
export interface Surroundings {
  shownId: UnitedCategories['shownId'];
  examOf: ExamOf;
  schedule: Schedule;
}

export async function getSurroundings(sql: Sql): Promise<Surroundings> {
  const [categories, schedule] = await Promise.all([unitedCategories(sql), getSchedule(sql)]);
  return { shownId: categories.shownId, examOf: examsIn(categories), schedule };
}

function cardRow(
  { key, categoryId }: ScheduledNotion,
  card: Card,
  { examOf, schedule }: Surroundings,
): object {
  const dueUnder = (name: Schedule): string | null => (card.isQueued[name] ? card.due[name] : null);
  return {
    notionKey: key,
    part: card.part,
    categoryId,
    lane: card.lane,
    turn: card.turn,
    dueDate: dueUnder(schedule),
    leitnerDue: dueUnder('leitner'),
    adaptiveDue: dueUnder('adaptive'),
    box: card.box,
    timesReviewed: card.timesReviewed,
    isNew: card.timesReviewed === 0,
    stability: card.stability,
    answeredOn: card.answeredOn,
    fadesOn: card.fadesOn ?? NEVER_ANSWERED,
    datedOn: card.datedOn,
    lastAskedPart: card.lastAskedPart,
    seenOn: card.seenOn ?? NEVER_ANSWERED,
    ...examStandingOf(card, examOf(categoryId)),
  };
}

/** Drops the cards of the notions with `oldKeys`, and stores a replay of `notions`. */
export function replaceCards(
  { sql, changed }: Writer,
  oldKeys: number[],
  notions: ScheduledNotion[],
  answersOf: AnswersOf,
  surroundings: Surroundings,
): void {
  runOver(sql, `DELETE FROM cards WHERE notionKey ${IN_LIST}`, oldKeys);
  const rows = notions.flatMap(notion =>
    replay(notion.plan, answersOf(notion.id))
      .filter(({ isStopped }) => !isStopped)
      .map(card => cardRow(notion, card, surroundings)),
  );
  insertAll(sql, 'cards', rows);
  changed.add('cards');
}

/** Each card has its date under both schedules, so a switch only chooses between them. */
export async function deriveFromSettings(
  { sql, changed }: Writer,
  changes: Change<Setting>[],
  onProgress?: OnProgress,
): Promise<void> {
  const change = changes.find(({ after }) => after.id === SCHEDULE_SETTING);
  if (!change || scheduleOf(change.before) === scheduleOf(change.after)) return;

  const column = `${scheduleOf(change.after)}Due`;
  const keys = await sql.json<number[]>(
    'SELECT json_group_array(key) FROM (SELECT key FROM notions ORDER BY key)',
  );
  for (let done = 0; done < keys.length; done += STEP.records) {
    // Awaited, as progress counts what is done.
    await sql.all(
      `UPDATE cards SET dueDate = ${column} WHERE notionKey ${IN_LIST} AND dueDate IS NOT ${column}`,
      [JSON.stringify(keys.slice(done, done + STEP.records))],
    );
    onProgress?.(Math.min(1, (done + STEP.records) / keys.length));
  }
  changed.add('cards');
}
