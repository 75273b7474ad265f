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

/** The keys in use within `reach` of any start, or further on if a search could get that far. */
async function takenNear(sql: Sql, starts: number[], reach: number): Promise<Set<number>> {
  const taken = await sql.json<number[]>(
    `SELECT json_group_array(notions.key) FROM jsonb_each(?) CROSS JOIN notions
     WHERE notions.key BETWEEN value ->> 0 AND value ->> 1`,
    [JSON.stringify(stretches(starts, reach))],
  );
  const passable = starts.length + taken.length;
  return passable <= reach ? new Set(taken) : takenNear(sql, starts, 8 * passable);
}

/**
 * Row keys for new notions: each takes the first free number from the instant of its creation. Key
 * order is thus "oldest first" in every index, also after older notions arrive.
 */
export async function newNotionKeys(sql: Sql, createdAts: string[]): Promise<number[]> {
  if (createdAts.length === 0) return [];
  const wanted = createdAts.map(instant => Date.parse(instant) * KEYS_PER_MILLISECOND);
  const taken = await takenNear(
    sql,
    [...wanted].sort((a, b) => a - b),
    2 * wanted.length,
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
