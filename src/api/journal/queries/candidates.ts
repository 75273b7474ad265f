import type { Candidate } from '../../../models/cards/choice';
import { dueRanges, restDays, waitingRanges } from '../../../models/cards/due';
import { DATED_LANES, WAITING_LANES } from '../../../models/cards/lanes';
import { isNewestFirst } from '../../../models/cards/review';
import type { Day } from '../../../shared/days';
import { IN_LIST, joined, within, type Clause, type Sql } from '../../database/sql';

// Reading cards for quizzes. Each read follows an index and ends once it has enough.

/** Spelled out, as SQLite needs it to use the indexes that hold only these cards. */
export const IS_DATED: Clause = [`lane IN (${DATED_LANES.map(lane => `'${lane}'`)})`];

/** Neither the card nor its other direction was seen today. */
export const isRested = (today: Day): Clause => [
  `seenOn NOT ${IN_LIST}`,
  JSON.stringify(restDays(today)),
];

export interface Reading {
  index: string;
  where: Clause[];
  order: readonly string[];
  limit: number;
  isReversed?: boolean;
}

/** SQLite's word for no limit is -1. */
export const limited = (limit: number): Clause => ['LIMIT ?', Number.isFinite(limit) ? limit : -1];

/** Selects cards with their notions' ids. Those settle ties, so that all devices read the same. */
export function firstCards({ index, where, order, limit, isReversed }: Reading): Clause {
  const columns = [...order, 'notionId'].map(column => (isReversed ? `${column} DESC` : column));
  return joined(
    [
      [
        `SELECT *, (SELECT id FROM notions WHERE key = notionKey) AS notionId
         FROM cards INDEXED BY ${index} WHERE`,
      ],
      joined(where, ' AND '),
      [`ORDER BY ${columns}`],
      limited(limit),
    ],
    ' ',
  );
}

/** The rows of each selection, one after the other. */
export const inSequence = (selections: Clause[]): Clause =>
  joined(
    selections.map(([text, ...params]) => [`SELECT * FROM (${text})`, ...params]),
    ' UNION ALL ',
  );

/** `cards` selects rows of that table, each with its `notionId`. */
export const candidates = (sql: Sql, [cards, ...params]: Clause): Promise<Candidate[]> =>
  sql.json(
    `SELECT json_group_array(json_object(
       'notionId', notionId, 'part', part, 'categoryId', categoryId, 'lane', lane, 'box', box,
       'dueDate', dueDate, 'isNew', isNew, 'datedOn', datedOn, 'lastAskedPart', lastAskedPart,
       'isUnreached', isUnreached))
     FROM (${cards})`,
    params,
  );

const IN_LANE = { index: 'cardsByLane', order: ['dueDate', 'turn'] };

/** The first `limit` of each dated lane that are due, oldest first unless it is for Review. */
export function dueCards(today: Day, limit: number, among: Clause[] | 'forReview'): Clause {
  const { reached, misdated } = dueRanges(today);
  const where = among === 'forReview' ? [] : among;
  return inSequence([
    ...DATED_LANES.map(lane =>
      firstCards({
        ...IN_LANE,
        where: [['lane = ?', lane], within(reached), ...where],
        limit,
        isReversed: among === 'forReview' && isNewestFirst(lane),
      }),
    ),
    firstCards({
      ...IN_LANE,
      index: 'cardsByDatedOn',
      where: [IS_DATED, within(misdated), ...where],
      limit,
    }),
  ]);
}

/** The first waiting cards that can be asked today. */
export function waitingCards(today: Day, limit: number, among: Clause[] = []): Clause {
  const lanes = WAITING_LANES.map(lane =>
    firstCards({
      ...IN_LANE,
      where: [['lane = ?', lane], within(waitingRanges(today)[lane]), isRested(today), ...among],
      limit,
    }),
  );
  return joined([inSequence(lanes), limited(limit)], ' ');
}
