import { cardKey, isDirection, type CardId } from '../../../models/cards/parts';
import { withCardsFrom } from '../../../models/cards/spread';
import type { Sql } from '../../database/sql';
import { joinNotion } from './notions';

// What has become of a quiz's cards since they were drawn.

const keysOf = (cards: CardId[]): Set<string> => new Set(cards.map(cardKey));

/** Those of the cards that have a live notion, and meet one of the conditions below. */
export async function cardsWhere<Card extends CardId>(
  sql: Sql,
  cards: Card[],
  condition: string,
): Promise<Card[]> {
  if (cards.length === 0) return [];
  const places = await sql.json<number[]>(
    `SELECT json_group_array(deck.key) FROM jsonb_each(?) AS deck ${joinNotion('deck.value ->> 0')} ${condition}`,
    [JSON.stringify(cards.map(({ notionId, part }) => [notionId, part]))],
  );
  return places.flatMap(place => cards[place] ?? []);
}

const PART = 'deck.value ->> 1';
const isIn = (list: 'parts' | 'stopped'): string =>
  `${PART} IN (SELECT value FROM json_each(plan, '$.${list}'))`;

/** They still exist, and have not been stopped. */
export const ASKABLE = `CROSS JOIN cards ON notionKey = notions.key AND part = ${PART}`;
export const STOPPED = `WHERE ${isIn('parts')} AND ${isIn('stopped')}`;
/** An edit has given their notion other cards. */
const EDITED_AWAY = `WHERE NOT ${isIn('parts')}`;

/** The cards that take the place of one that was edited away: new hidden parts, or one direction. */
async function successorsOf(sql: Sql, { notionId }: CardId, given: CardId[]): Promise<CardId[]> {
  const answered = given.filter(card => card.notionId === notionId).map(({ part }) => part);
  const cards = await sql.all<{ part: string; isNew: 0 | 1 }>(
    `SELECT part, isNew FROM (SELECT ? AS wanted) ${joinNotion('wanted')}
     CROSS JOIN json_each(plan, '$.parts') AS planned
     CROSS JOIN cards ON notionKey = notions.key AND part = planned.value
     WHERE dueDate IS NOT NULL ORDER BY planned.key`,
    [notionId],
  );
  return cards
    .filter(({ part, isNew }) =>
      isDirection(part) ? !answered.some(isDirection) : isNew || answered.includes(part),
    )
    .map(({ part }) => ({ notionId, part }));
}

/** The cards without an answer that can be asked, in their order. */
export async function cardsLeft(sql: Sql, drawn: CardId[], given: CardId[]): Promise<CardId[]> {
  const answered = keysOf(given);
  const isOpen = (card: CardId): boolean => !answered.has(cardKey(card));
  const askable = keysOf(await cardsWhere(sql, drawn.filter(isOpen), ASKABLE));
  const missing = drawn.filter(card => isOpen(card) && !askable.has(cardKey(card)));

  let deck = drawn;
  for (const gone of await cardsWhere(sql, missing, EDITED_AWAY)) {
    const held = keysOf(deck);
    const added = (await successorsOf(sql, gone, given)).filter(card => !held.has(cardKey(card)));
    deck = withCardsFrom(deck, deck.indexOf(gone), added);
    for (const card of added) askable.add(cardKey(card));
  }
  return deck.filter(card => isOpen(card) && askable.has(cardKey(card)));
}
