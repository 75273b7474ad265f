import {
  standingRanges,
  type CategoryMemory,
  type ForgottenNotion,
  type Remembered,
} from '../../../models/cards/strength';
import type { Day } from '../../../shared/days';
import { within, type Sql } from '../../database/sql';
import { listCategories } from './categories';

const MOST_FORGOTTEN = 5;

async function memoryByCategory(sql: Sql, today: Day): Promise<CategoryMemory[]> {
  const categories = (await listCategories(sql)).filter(({ notionCount }) => notionCount > 0);
  const standings = Object.entries(standingRanges(today)).map(([name, range]) => {
    const [isInRange, ...params] = within(range);
    // Each sum is one stretch of the count table's key, so no row is compared or sorted.
    const sum = `SELECT total(count) FROM fadingCounts WHERE categoryId = value AND ${isInRange}`;
    return { pair: `'${name}', (${sum})`, params };
  });
  const counts = await sql.json<Record<string, CategoryMemory['cards']>>(
    `SELECT json_group_object(value, json_object(${standings.map(({ pair }) => pair)}))
     FROM json_each(?)`,
    [...standings.flatMap(({ params }) => params), JSON.stringify(categories.map(({ id }) => id))],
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
