import type { Day } from '../../../shared/days';
import type { Sql } from '../../database/sql';
import { getPlan } from '../queries/review';

/** The files of the cards that Review would ask now, in that order. Some may be repeated. */
export async function listDueFiles(sql: Sql, today: Day): Promise<string[]> {
  const { cards } = await getPlan(sql, today);
  return sql.json(
    `SELECT json_group_array(hash) FROM json_each(?) AS card
     CROSS JOIN records ON kind = 'notions' AND records.id = card.value
     CROSS JOIN notionFiles ON recordKey = records.key`,
    [JSON.stringify(cards.map(({ notionId }) => notionId))],
  );
}
