import { joined, type Clause, type Sql } from '../../database/sql';
import type { Journal } from '../journal';
import { atStage, foldSomeTexts, QUEUED, QUEUED_TEXTS } from './searchIndex';

// Searching while texts are queued, as for some seconds after a restore, an import or a first sync.

const MANY_QUEUED = 200;
/** About a frame's work. */
const SKIMMED_AT_ONCE = 1000;
const SKIMMED_TERMS = 3;
const SKIMMED_LENGTH = 40;
/** A screenful, after which the rest can come in its order. */
const ENOUGH_FOUND = 12;

type Search<T> = (sql: Sql) => Promise<T>;

const foldStep = (journal: Journal, among?: number[]): Promise<string[]> =>
  journal.write(({ sql }) => foldSomeTexts(sql, among));

/** Counts up to `MANY_QUEUED`, in the same job, so that no change can queue a text between the two. */
const searchFolded = <T>(journal: Journal, search: Search<T>): Promise<[T, queued: number]> =>
  journal.read(sql =>
    Promise.all([
      search(sql),
      sql.json<number>(
        `SELECT count(*) FROM (SELECT 1 FROM searchTexts WHERE ${atStage(QUEUED)} LIMIT ${MANY_QUEUED})`,
      ),
    ]),
  );

/** Runs a search at once. Only the few texts that ordinary changes leave are folded first. */
export async function searchSoFar<T>(
  journal: Journal,
  search: Search<T>,
): Promise<[T, isBehind: boolean]> {
  let [found, queued] = await searchFolded(journal, search);
  if (queued > 0 && queued < MANY_QUEUED) {
    await foldStep(journal);
    [found, queued] = await searchFolded(journal, search);
  }
  return [found, queued > 0];
}

/** Runs a search when it misses nothing, however long that takes. */
export async function onceSearchable<T>(journal: Journal, search: Search<T>): Promise<T> {
  for (;;) {
    const [found, queued] = await searchFolded(journal, search);
    if (queued === 0) return found;
    while ((await foldStep(journal)).length > 0);
  }
}

/** Of some queued texts below a key: those whose records hold the terms as typed, and the last key. */
function skim(sql: Sql, terms: string[], before: number): Promise<[number[], number | null]> {
  const [holdsTerms, ...patterns] = joined(
    terms
      .slice(0, SKIMMED_TERMS)
      .map((term): Clause => ['json LIKE ?', `%${term.slice(0, SKIMMED_LENGTH)}%`]),
    ' AND ',
  );
  return sql.json(
    `SELECT json_array(json_group_array(key) FILTER (WHERE isLikely), min(key)) FROM (
       SELECT searchTexts.key, ${holdsTerms} AS isLikely FROM ${QUEUED_TEXTS}
       AND searchTexts.key < CAST(? AS INTEGER)
       ORDER BY searchTexts.key DESC LIMIT ${SKIMMED_AT_ONCE})`,
    [...patterns, before],
  );
}

interface Searcher {
  isWanted(): boolean;
  /** A text that holds all the terms can now be found. */
  onMatch(): Promise<unknown>;
}

/**
 * Folds every queued text, for a search that waits. Skimming is some ten times as fast as folding,
 * so the likely matches go first. It misses a word with an accent, say, which then comes in its turn.
 */
export async function foldBacklog(
  journal: Journal,
  terms: string[],
  { isWanted, onMatch }: Searcher,
): Promise<void> {
  let found = 0;
  async function fold(among?: number[]): Promise<boolean> {
    const texts = await foldStep(journal, among);
    const matches = texts.filter(text => terms.every(term => text.includes(term))).length;
    found += matches;
    if (matches > 0 && isWanted()) await onMatch();
    return texts.length > 0;
  }

  for (let before = Number.MAX_SAFE_INTEGER; found < ENOUGH_FOUND && isWanted();) {
    const [likely, last] = await journal.read(sql => skim(sql, terms, before));
    if (last === null) break;
    if (likely.length > 0) await fold(likely);
    before = last;
  }
  while (isWanted() && (await fold()));
}
