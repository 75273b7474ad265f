import {
  deckFrom,
  drawAtRandom,
  OLDEST_FIRST,
  shuffled,
  sorted,
  WEAKEST_FIRST,
  type Candidate,
} from '../../../models/cards/choice';
import { dueRanges } from '../../../models/cards/due';
import type { CardId } from '../../../models/cards/parts';
import type { Range } from '../../../models/cards/ranges';
import { standingRanges } from '../../../models/cards/strength';
import { chosenCategories } from '../../../models/category';
import { MAX_DECK, type CardCounts, type QuizSetup } from '../../../models/quiz';
import type { Day } from '../../../shared/days';
import { IN_LIST, within, type Param, type Sql } from '../../database/sql';

/** Read beyond a quiz's size, so that the shuffle also varies which cards of a day it takes. */
const SPARE_CARDS = 100;

/** How many cards are due in each category that has any. Misdated ones are few. */
export function countDue(sql: Sql, today: Day): Promise<CardCounts> {
  const [isReached, ...reached] = within(dueRanges(today).reached);
  const [isMisdated, ...misdated] = within(dueRanges(today).misdated);
  return sql.json(
    `SELECT json_group_object(categoryId, due) FROM (
       SELECT categoryId, sum(count) AS due FROM (
         SELECT categoryId, sum(count) AS count FROM dueCounts WHERE ${isReached} GROUP BY categoryId
         UNION ALL
         SELECT categoryId, 1 FROM cards INDEXED BY cardsByDatedOn WHERE ${isMisdated})
       GROUP BY categoryId)`,
    [...reached, ...misdated],
  );
}

/** How many cards a quiz can draw from each category, due or not. */
export const countCards = (sql: Sql): Promise<CardCounts> =>
  sql.json(
    `SELECT json_group_object(categoryId, cards)
     FROM (SELECT categoryId, sum(count) AS cards FROM dueCounts GROUP BY categoryId)`,
  );

/** `cards` is what follows FROM in a query for cards. */
const candidates = (sql: Sql, cards: string, params: Param[]): Promise<Candidate[]> =>
  sql.json(
    `SELECT json_group_array(json_object(
       'notionId', id, 'part', part, 'box', box, 'dueDate', dueDate,
       'isNew', isNew, 'datedOn', datedOn, 'lastAskedPart', lastAskedPart))
     FROM (SELECT * FROM ${cards}) AS card CROSS JOIN notions ON key = notionKey`,
    params,
  );

interface Choice {
  /** The chosen categories' ids, as JSON. */
  categories: string;
  size: number;
  today: Day;
  random(): number;
}

interface Reading {
  index: string;
  /** A condition that the range implies, and that SQLite needs to use the index. */
  hint?: string;
  range: Range<string>;
  order: readonly string[];
  limit: number;
}

function firstCards(sql: Sql, { categories }: Choice, reading: Reading): Promise<Candidate[]> {
  const { index, hint = 'true', range, order, limit } = reading;
  const [isInRange, ...bounds] = within(range);
  return candidates(
    sql,
    `cards INDEXED BY ${index} WHERE ${hint} AND ${isInRange} AND categoryId ${IN_LIST}
     ORDER BY ${order} LIMIT ?`,
    [...bounds, categories, limit],
  );
}

async function dueCards(sql: Sql, choice: Choice): Promise<Candidate[]> {
  const { reached, misdated } = dueRanges(choice.today);
  const due = { order: OLDEST_FIRST, limit: choice.size + SPARE_CARDS };
  const cards = await Promise.all([
    firstCards(sql, choice, { ...due, index: 'cardsByDueDate', range: reached }),
    firstCards(sql, choice, { ...due, index: 'cardsByDatedOn', range: misdated }),
  ]);
  return sorted(cards.flat(), OLDEST_FIRST, choice.random);
}

async function dueThenWeakest(sql: Sql, choice: Choice): Promise<Candidate[]> {
  const { size, today, random } = choice;
  const due = await dueCards(sql, choice);
  if (due.length >= size) return due;
  const others = await firstCards(sql, choice, {
    index: 'cardsByBox',
    hint: 'box IN (1, 2, 3, 4, 5)',
    range: dueRanges(today).ahead,
    order: WEAKEST_FIRST,
    limit: size,
  });
  return [...due, ...sorted(others, WEAKEST_FIRST, random)];
}

/** Draws from the counts by category and day, and then steps through one day's cards only. */
async function randomCards(sql: Sql, { categories, size, random }: Choice): Promise<Candidate[]> {
  const byCategory = await sql.json<[id: string, counts: number[]][]>(
    `SELECT json_group_array(json_array(categoryId, json((
       SELECT json_group_array(count) FROM (
         SELECT count FROM dueCounts WHERE categoryId = chosen.categoryId ORDER BY dueDate)))))
     FROM categoryCounts AS chosen WHERE categoryId ${IN_LIST}`,
    [categories],
  );
  const cards = drawAtRandom(
    byCategory.map(([, counts]) => counts),
    size,
    random,
  ).map(({ set, group, place }) =>
    candidates(
      sql,
      `cards INDEXED BY cardsByDueDate WHERE (categoryId, dueDate) = (
         SELECT categoryId, dueDate FROM dueCounts WHERE categoryId = ? ORDER BY dueDate LIMIT 1 OFFSET ?)
       LIMIT 1 OFFSET ?`,
      [byCategory[set]![0], group, place],
    ),
  );
  return (await Promise.all(cards)).flat();
}

/** Twice as many as asked for, since the two directions of a notion make one. */
async function fadingCards(sql: Sql, choice: Choice): Promise<Candidate[]> {
  const longestFading = await firstCards(sql, choice, {
    index: 'cardsByFading',
    hint: 'NOT isNew',
    range: standingRanges(choice.today).fading,
    order: ['fadesOn'],
    limit: 2 * choice.size,
  });
  return shuffled(longestFading, choice.random);
}

const SOURCES = { due: dueThenWeakest, random: randomCards, fading: fadingCards };

export async function buildDeck(
  sql: Sql,
  setup: QuizSetup,
  today: Day,
  random: () => number,
): Promise<CardId[]> {
  const all = await sql.all<{ id: string }>('SELECT categoryId AS id FROM categoryCounts');
  const categories = JSON.stringify(chosenCategories(all, setup.categoryIds).map(({ id }) => id));
  const size = setup.size === 'allDue' ? MAX_DECK : Math.min(setup.size, MAX_DECK);
  const source = setup.size === 'allDue' ? dueCards : SOURCES[setup.source];
  return deckFrom(await source(sql, { categories, size, today, random }), size, today);
}
