import type { Sql } from '../../database/sql';

/** As many as keep the year 9999 within a safe integer. */
const KEYS_PER_MILLISECOND = 32;

/** Merges overlapping stretches of `length` keys that begin at the sorted `starts`. */
function stretches(starts: number[], length: number): [first: number, last: number][] {
  const merged: [number, number][] = [];
  for (const start of starts) {
    const previous = merged.at(-1);
    if (previous && start <= previous[1]) previous[1] = start + length;
    else merged.push([start, start + length]);
  }
  return merged;
}

/**
 * Row keys for new notions: each takes the first free number from the instant of its creation. Key
 * order is thus "oldest first" in every index, also after older notions arrive.
 */
export async function newNotionKeys(sql: Sql, createdAts: string[]): Promise<number[]> {
  if (createdAts.length === 0) return [];
  const wanted = createdAts.map(instant => Date.parse(instant) * KEYS_PER_MILLISECOND);
  // No search for a free key can pass more keys than there are notions.
  const reach =
    wanted.length + (await sql.json<number>('SELECT coalesce(sum(count), 0) FROM categoryCounts'));
  const starts = [...wanted].sort((a, b) => a - b);
  const taken = new Set(
    await sql.json<number[]>(
      `SELECT json_group_array(notions.key) FROM jsonb_each(?) CROSS JOIN notions
       WHERE notions.key BETWEEN value ->> 0 AND value ->> 1`,
      [JSON.stringify(stretches(starts, reach))],
    ),
  );

  // Remembers where each search ended, or many notions of one instant would take quadratic time.
  const lastClaimed = new Map<number, number>();
  return wanted.map(first => {
    let key = lastClaimed.get(first) ?? first;
    while (taken.has(key)) key++;
    taken.add(key);
    lastClaimed.set(first, key);
    return key;
  });
}
