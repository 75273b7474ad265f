import { planOf, replay, type Card } from '../../../models/cards/replay';
import { isLive } from '../../../models/records';
import type { Sql } from '../../database/sql';
import { answersWith, getRecord } from '../records';

/** A notion's cards, stopped ones included. */
export async function getCards(sql: Sql, notionId: string): Promise<Card[]> {
  const notion = await getRecord(sql, 'notions', notionId);
  if (!isLive(notion)) return [];
  return replay(planOf(notion), await answersWith(sql, 'notionId', [notionId]));
}
