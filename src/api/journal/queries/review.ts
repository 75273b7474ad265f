import type { Candidate } from '../../../models/cards/choice';
import { dueRanges } from '../../../models/cards/due';
import {
  examOutlooks,
  examsAhead,
  WEAK_AT_EXAM,
  type Exam,
  type ExamOutlook,
  type ExamTotals,
} from '../../../models/cards/exam';
import { FIRST_LANES } from '../../../models/cards/lanes';
import { leftOf, reviewOrder, reviewSize, type DaySpent } from '../../../models/cards/review';
import type { DailyLimits } from '../../../models/settings';
import type { Day } from '../../../shared/days';
import { IN_LIST, within, type Sql } from '../../database/sql';
import { candidates, dueCards, firstCards, isRested, waitingCards } from './candidates';
import { unitedCategories } from './categories';
import { getLimits } from './settings';

interface Allowance {
  limits: DailyLimits;
  spent: DaySpent;
  left: DailyLimits;
}

export async function getAllowance(sql: Sql, today: Day): Promise<Allowance> {
  const [limits, spent = { cards: 0, newCards: 0 }] = await Promise.all([
    getLimits(sql),
    sql.get<DaySpent>('SELECT cards, newCards FROM studyDays WHERE localDate = ?', [today]),
  ]);
  return { limits, spent, left: leftOf(limits, spent) };
}

/** Twice as many as are wanted, since the two directions of a notion make one. */
const weakestFor = (sql: Sql, exam: Exam, today: Day, size: number): Promise<Candidate[]> =>
  candidates(
    sql,
    firstCards({
      index: 'cardsByExam',
      where: [['categoryId = ?', exam.categoryId], within(WEAK_AT_EXAM), isRested(today)],
      order: ['examRecall', 'turn'],
      limit: 2 * size,
    }),
  );

interface Plan extends Allowance {
  exams: Exam[];
  /** What Review asks or, once nothing is left of the day's number, what Keep going asks. */
  cards: Candidate[];
  /** More cards would follow those. */
  hasMore: boolean;
}

export async function getPlan(sql: Sql, today: Day): Promise<Plan> {
  const [allowance, { shown }] = await Promise.all([
    getAllowance(sql, today),
    unitedCategories(sql),
  ]);
  const { left } = allowance;
  const exams = examsAhead(shown, today);
  const size = reviewSize(left);
  const read = size + 1;
  const [due, waiting, ...weakest] = await Promise.all([
    candidates(sql, dueCards(today, read, 'forReview')),
    candidates(sql, waitingCards(today, Math.min(read, left.newCards))),
    ...exams.map(exam => weakestFor(sql, exam, today, read)),
  ]);
  const cards = reviewOrder({ due, waiting, exams: weakest }, read, left.newCards);
  return { ...allowance, exams, cards: cards.slice(0, size), hasMore: cards.length > size };
}

async function totalsOf(
  sql: Sql,
  exam: Exam,
  today: Day,
  planned: Candidate[],
): Promise<Exam & ExamTotals> {
  const { categoryId } = exam;
  const [isReached, ...reached] = within(dueRanges(today).reached);
  const [cards, recalled, unreached, backlog] = await sql.json<[number, number, number, number]>(
    `SELECT json_array(count(*), total(examRecall), total(isUnreached), (
       SELECT count(*) FROM cards INDEXED BY cardsByLane
       WHERE lane ${IN_LIST} AND ${isReached} AND categoryId <> ?))
     FROM cards INDEXED BY cardsByExam WHERE categoryId = ? AND examRecall IS NOT NULL`,
    [JSON.stringify(FIRST_LANES), ...reached, categoryId, categoryId],
  );
  const own = planned.filter(card => card.categoryId === categoryId && card.isUnreached);
  const before = planned.filter(
    card => card.categoryId !== categoryId && FIRST_LANES.some(lane => lane === card.lane),
  );
  return {
    ...exam,
    cards,
    recalled,
    unreached: unreached - own.length,
    backlog: backlog - before.length,
  };
}

/** Where today's review stands. */
export interface DayReview {
  /** The length of the quiz that Review starts. */
  due: number;
  /** The cards that were answered today. */
  done: number;
  /** The day's number is reached, and more is due. */
  canKeepGoing: boolean;
  exams: ExamOutlook[];
}

export async function getDayReview(sql: Sql, today: Day): Promise<DayReview> {
  const { limits, spent, left, exams, cards, hasMore } = await getPlan(sql, today);
  const planned = left.cards > 0 ? cards : [];
  const canKeepGoing = cards.length > planned.length;
  const totals = await Promise.all(exams.map(exam => totalsOf(sql, exam, today, planned)));
  return {
    due: planned.length,
    done: spent.cards,
    canKeepGoing,
    exams: examOutlooks(
      totals,
      limits.cards,
      canKeepGoing || (hasMore && planned.length === left.cards),
    ),
  };
}
