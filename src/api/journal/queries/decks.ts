import {
  deckFrom,
  drawAtRandom,
  dueFirst,
  isDue,
  shuffled,
  type Candidate,
} from '../../../models/cards/choice';
import type { CardId } from '../../../models/cards/parts';
import { lastPlausibleDay } from '../../../models/cards/replay';
import { MAX_DECK, type CardCounts, type QuizSetup } from '../../../models/quiz';
import type { Day } from '../../../shared/days';
import { type Param, type Sql } from '../../database/sql';

/** Cards that are due only because a wrong clock answered them. They are few. */
const MISDATED = 'cards INDEXED BY cardsByLastAsked WHERE lastAskedOn > ? AND dueDate > ?';

/** Matches the categories in a list, or all if it is empty. */
const CHOSEN = `IN (SELECT categoryId FROM categoryCounts LEFT JOIN json_each(?) WHERE value IS NULL OR value = categoryId)`;

/** Read beyond a quiz's size, so that the shuffle also varies which cards of a day it takes. */
const SPARE_CARDS = 100;

/** How many cards are due in each category that has any. */
export async function countDue(sql: Sql, today: Day): Promise<CardCounts> {
  const counts = await sql.json<[categoryId: string, count: number][]>(
    `SELECT json_group_array(json_array(categoryId, due)) FROM (
       SELECT categoryId, sum(count) AS due FROM dueCounts WHERE dueDate <= ? GROUP BY categoryId
       UNION ALL
       SELECT categoryId, count(*) FROM ${MISDATED} GROUP BY categoryId)`,
    [today, lastPlausibleDay(today), today],
  );
  const totals = new Map<string, number>();
  for (const [id, count] of counts) totals.set(id, (totals.get(id) ?? 0) + count);
  return Object.fromEntries(totals);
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
       'timesReviewed', card.timesReviewed, 'lastAskedOn', lastAskedOn, 'lastAskedPart', lastAskedPart))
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

async function dueCards(sql: Sql, { categories, size, today }: Choice): Promise<Candidate[]> {
  const [due, misdated] = await Promise.all([
    candidates(
      sql,
      `cards INDEXED BY cardsByDueDate WHERE dueDate <= ? AND +categoryId ${CHOSEN}
       ORDER BY dueDate, timesReviewed = 0 LIMIT ?`,
      [today, categories, size + SPARE_CARDS],
    ),
    candidates(sql, `${MISDATED} AND categoryId ${CHOSEN} LIMIT ?`, [
      lastPlausibleDay(today),
      today,
      categories,
      size,
    ]),
  ]);
  return [...due, ...misdated];
}

async function dueThenWeakest(sql: Sql, choice: Choice): Promise<Candidate[]> {
  const { categories, size, today, random } = choice;
  const due = await dueCards(sql, choice);
  if (due.length >= size) return dueFirst(due, today, random);
  const others = await candidates(
    sql,
    `cards INDEXED BY cardsByBox WHERE box IN (1, 2, 3, 4, 5) AND dueDate > ? AND +categoryId ${CHOSEN}
     ORDER BY box, dueDate, timesReviewed = 0 LIMIT ?`,
    [today, categories, size],
  );
  return dueFirst([...due, ...others.filter(card => !isDue(card, today))], today, random);
}

/** Draws from the counts by category and day, and then steps through one day's cards only. */
async function randomCards(sql: Sql, { categories, size, random }: Choice): Promise<Candidate[]> {
  const byCategory = await sql.json<[id: string, counts: number[]][]>(
    `SELECT json_group_array(json_array(categoryId, json((
       SELECT json_group_array(count) FROM (
         SELECT count FROM dueCounts WHERE categoryId = chosen.categoryId ORDER BY dueDate)))))
     FROM categoryCounts AS chosen WHERE categoryId ${CHOSEN}`,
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
  const { categories, size, today, random } = choice;
  const longestFading = await candidates(
    sql,
    `cards INDEXED BY cardsByFading WHERE categoryId ${CHOSEN} AND fadesOn <> '' AND fadesOn <= ?
     ORDER BY fadesOn LIMIT ?`,
    [categories, today, 2 * size],
  );
  return shuffled(longestFading, random);
}

const SOURCES = { due: dueThenWeakest, random: randomCards, fading: fadingCards };

export async function buildDeck(
  sql: Sql,
  setup: QuizSetup,
  today: Day,
  random: () => number,
): Promise<CardId[]> {
  const size = setup.size === 'allDue' ? MAX_DECK : Math.min(setup.size, MAX_DECK);
  const choice = { categories: JSON.stringify(setup.categoryIds), size, today, random };
  const cards =
    setup.size === 'allDue'
      ? dueFirst(await dueCards(sql, choice), today, random)
      : await SOURCES[setup.source](sql, choice);
  return deckFrom(cards, size, today);
}
