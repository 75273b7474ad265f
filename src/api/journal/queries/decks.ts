import {
  deckFrom,
  drawAtRandom,
  isPutOff,
  OLDEST_FIRST,
  shuffled,
  sorted,
  WEAKEST_FIRST,
  type Candidate,
} from '../../../models/cards/choice';
import { dueRanges } from '../../../models/cards/due';
import { BOXES } from '../../../models/cards/leitner';
import type { CardId } from '../../../models/cards/parts';
import { withTiesShuffled } from '../../../models/cards/review';
import { standingRanges } from '../../../models/cards/strength';
import { chosenCategories } from '../../../models/category';
import { deckSize, MAX_DECK, type CardCounts, type QuizSetup } from '../../../models/quiz';
import type { Day } from '../../../shared/days';
import { IN_LIST, joined, within, type Clause, type Sql } from '../../database/sql';
import {
  candidates,
  dueCards,
  firstCards,
  inSequence,
  IS_DATED,
  limited,
  waitingCards,
} from './candidates';
import { joinNotion } from './notions';
import { getAllowance, getPlan } from './review';

/** Read beyond a quiz's size, so that the shuffle also varies which cards of a day it takes. */
const SPARE_CARDS = 100;

/** One card of a notion's two directions, as a quiz asks no more. */
const IS_DRAWN = `dueDate IS NOT NULL AND lane <> 'otherWay'`;

/** The waiting cards that count as due. */
const newToday = async (sql: Sql, today: Day): Promise<Clause> =>
  waitingCards(today, (await getAllowance(sql, today)).left.newCards);

/** How many cards are due in each category that has any. Misdated ones are few. */
export async function countDue(sql: Sql, today: Day): Promise<CardCounts> {
  const [isReached, ...reached] = joined([IS_DATED, within(dueRanges(today).reached)], ' AND ');
  const [isMisdated, ...misdated] = joined([IS_DATED, within(dueRanges(today).misdated)], ' AND ');
  const [newCards, ...ofNew] = await newToday(sql, today);
  return sql.json(
    `SELECT json_group_object(categoryId, due) FROM (
       SELECT categoryId, sum(count) AS due FROM (
         SELECT categoryId, sum(count) AS count FROM dueCounts WHERE ${isReached} GROUP BY categoryId
         UNION ALL
         SELECT categoryId, 1 FROM cards INDEXED BY cardsByDatedOn WHERE ${isMisdated}
         UNION ALL
         SELECT categoryId, 1 FROM (${newCards}))
       GROUP BY categoryId)`,
    [...reached, ...misdated, ...ofNew],
  );
}

/** How many cards a quiz can draw from each category, due or not. */
export const countCards = (sql: Sql): Promise<CardCounts> =>
  sql.json(
    `SELECT json_group_object(categoryId, cards) FROM (
       SELECT categoryId, sum(count) AS cards FROM dueCounts WHERE ${IS_DRAWN} GROUP BY categoryId)`,
  );

interface Choice {
  /** That a card is in one of the chosen categories. */
  isChosen: Clause;
  size: number;
  today: Day;
  random(): number;
}

async function allDue(sql: Sql, { isChosen, size, today, random }: Choice): Promise<Candidate[]> {
  const chosenNew = joined(
    [inSequence([await newToday(sql, today)]), ['WHERE'], isChosen, limited(size)],
    ' ',
  );
  const [dated, waiting] = await Promise.all([
    candidates(sql, dueCards(today, size + SPARE_CARDS, [isChosen])),
    candidates(sql, chosenNew),
  ]);
  return [...sorted(dated, OLDEST_FIRST, random), ...waiting];
}

async function dueThenWeakest(sql: Sql, choice: Choice): Promise<Candidate[]> {
  const { isChosen, size, today, random } = choice;
  const due = await allDue(sql, choice);
  if (due.length >= size) return due;
  const ahead = firstCards({
    index: 'cardsByBox',
    where: [IS_DATED, [`box IN (${BOXES})`], within(dueRanges(today).ahead), isChosen],
    order: WEAKEST_FIRST,
    limit: size,
  });
  const others = await candidates(sql, inSequence([ahead, waitingCards(today, size, [isChosen])]));
  return [...due, ...sorted(others, WEAKEST_FIRST, random)];
}

/** Draws from the counts by category, lane and day, and then steps through one such group only. */
async function randomCards(sql: Sql, { isChosen, size, random }: Choice): Promise<Candidate[]> {
  const groupsOf = (id: string): string =>
    `FROM dueCounts WHERE categoryId = ${id} AND ${IS_DRAWN} ORDER BY lane, dueDate`;
  const [inCategories, ...params] = isChosen;
  const byCategory = await sql.json<[id: string, counts: number[]][]>(
    `SELECT json_group_array(json_array(categoryId, json((
       SELECT json_group_array(count) FROM (SELECT count ${groupsOf('chosen.categoryId')})))))
     FROM categoryCounts AS chosen WHERE ${inCategories}`,
    params,
  );
  const cards = drawAtRandom(
    byCategory.map(([, counts]) => counts),
    size,
    random,
  ).map(({ set, group, place }) =>
    candidates(sql, [
      `SELECT card.*, id AS notionId FROM (
         SELECT * FROM cards INDEXED BY cardsByLane WHERE (categoryId, lane, dueDate) = (
           SELECT categoryId, lane, dueDate ${groupsOf('?')} LIMIT 1 OFFSET ?)
         LIMIT 1 OFFSET ?) AS card CROSS JOIN notions ON key = notionKey`,
      byCategory[set]![0],
      group,
      place,
    ]),
  );
  return (await Promise.all(cards)).flat();
}

/** Twice as many as asked for, since the two directions of a notion make one. */
async function fadingCards(
  sql: Sql,
  { isChosen, size, today, random }: Choice,
): Promise<Candidate[]> {
  const longestFading = await candidates(
    sql,
    firstCards({
      index: 'cardsByFading',
      where: [['NOT isNew'], within(standingRanges(today).fading), isChosen],
      order: ['fadesOn'],
      limit: 2 * size,
    }),
  );
  // The direction that would stand in for such a card may be solid.
  return shuffled(
    longestFading.filter(card => !isPutOff(card, today)),
    random,
  );
}

const SOURCES = { due: dueThenWeakest, random: randomCards, fading: fadingCards };

export async function buildDeck(
  sql: Sql,
  setup: QuizSetup,
  today: Day,
  random: () => number,
): Promise<CardId[]> {
  const all = await sql.all<{ id: string }>('SELECT categoryId AS id FROM categoryCounts');
  const ids = chosenCategories(all, setup.categoryIds).map(({ id }) => id);
  const isChosen: Clause = [`categoryId ${IN_LIST}`, JSON.stringify(ids)];
  const size = deckSize(setup);
  const source = setup.size === 'allDue' ? allDue : SOURCES[setup.source];
  return deckFrom(await source(sql, { isChosen, size, today, random }), size, today);
}

export async function reviewDeck(sql: Sql, today: Day, random: () => number): Promise<CardId[]> {
  const { cards } = await getPlan(sql, today);
  return withTiesShuffled(cards, random).map(({ notionId, part }) => ({ notionId, part }));
}

/** The cards of some notions, due or not, weakest first. */
export async function deckOfNotions(
  sql: Sql,
  notionIds: string[],
  today: Day,
  random: () => number,
): Promise<CardId[]> {
  const cards = await candidates(sql, [
    `SELECT cards.*, notions.id AS notionId FROM json_each(?) ${joinNotion('value')}
     CROSS JOIN cards ON notionKey = notions.key WHERE ${IS_DRAWN}`,
    JSON.stringify(notionIds),
  ]);
  return deckFrom(sorted(cards, WEAKEST_FIRST, random), MAX_DECK, today);
}
