import type { CategoryMemory, ForgottenNotion, Remembered } from '../../../models/cards/strength';
import type { Day } from '../../../shared/days';
import type { Sql } from '../../database/sql';
import { NEVER_ANSWERED } from '../derived/cards';
import { listCategories } from './categories';

const MOST_FORGOTTEN = 5;

/** Each sum is one stretch of the count table's key, so no row is compared or sorted. */
const cardsThatFade = (when: string): string =>
  `(SELECT total(count) FROM fadingCounts WHERE categoryId = value AND fadesOn ${when})`;

async function memoryByCategory(sql: Sql, today: Day): Promise<CategoryMemory[]> {
  const categories = (await listCategories(sql)).filter(({ notionCount }) => notionCount > 0);
  const counts = await sql.json<Record<string, CategoryMemory['cards']>>(
    `SELECT json_group_object(value, json_object(
       'new', ${cardsThatFade('= ?')},
       'fading', ${cardsThatFade('> ? AND fadesOn <= ?')},
       'solid', ${cardsThatFade('> ?')}))
     FROM json_each(?)`,
    [NEVER_ANSWERED, NEVER_ANSWERED, today, today, JSON.stringify(categories.map(({ id }) => id))],
  );
  return categories
    .map(({ id, name, color }) => ({ id, name, color, cards: counts[id]! }))
    .filter(({ cards }) => Object.values(cards).some(count => count > 0));
}

const mostForgotten = (sql: Sql): Promise<ForgottenNotion[]> =>
  sql.all(
    `SELECT notions.id, json ->> 'title' AS title, timesForgotten
     FROM notions INDEXED BY forgottenNotions CROSS JOIN records ON records.key = recordKey
     WHERE timesForgotten > 0 ORDER BY timesForgotten DESC, notions.key DESC
     LIMIT ${MOST_FORGOTTEN}`,
  );

export const getRemembered = async (sql: Sql, today: Day): Promise<Remembered> => ({
  categories: await memoryByCategory(sql, today),
  mostForgotten: await mostForgotten(sql),
});
