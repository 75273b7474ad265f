import type { Notion } from '../../models/notion';
import { IN_LIST, type Sql } from '../database/sql';

/** The keys of those among `ids` that are stored, live or deleted. */
export async function storedKeys(sql: Sql, ids: string[]): Promise<Map<string, number>> {
  return new Map(
    await sql.json<[string, number][]>(
      `SELECT json_group_array(json_array(id, key)) FROM notions WHERE id ${IN_LIST}`,
      [JSON.stringify(ids)],
    ),
  );
}

const secondOf = ({ createdAt }: Notion): number => Math.floor(Date.parse(createdAt) / 1000);

/**
 * Gives each notion its row key. A new one takes the first free number from the second of its
 * creation, so key order is "oldest first" in every index, also after older notions are restored.
 */
export async function withKeys(sql: Sql, notions: Notion[]): Promise<(Notion & { key: number })[]> {
  const stored = await storedKeys(
    sql,
    notions.map(({ id }) => id),
  );
  const earliest = Math.min(...notions.filter(({ id }) => !stored.has(id)).map(secondOf));
  const taken = new Set(
    Number.isFinite(earliest)
      ? await sql.json<number[]>('SELECT json_group_array(key) FROM notions WHERE key >= ?', [
          earliest,
        ])
      : [],
  );

  // Remembers where each search ended, or many notions of one second would take quadratic time.
  const lastClaimed = new Map<number, number>();
  const claim = (second: number): number => {
    let key = lastClaimed.get(second) ?? second;
    while (taken.has(key)) key++;
    taken.add(key);
    lastClaimed.set(second, key);
    return key;
  };
  return notions.map(notion => ({
    ...notion,
    key: stored.get(notion.id) ?? claim(secondOf(notion)),
  }));
}
