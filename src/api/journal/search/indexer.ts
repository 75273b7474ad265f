import { toFailure } from '../../../shared/failure';
import type { Sql } from '../../database/sql';
import type { Journal } from '../journal';
import type { Transaction } from '../transaction';
import {
  eraseStaleTexts,
  FOLDED,
  foldSomeTexts,
  hasTextsAt,
  indexSomeTexts,
  QUEUED,
} from './searchIndex';

/** How long the journal must have had no other job. */
const QUIET_MS = 400;

/** Runs a search when it is right: every text is folded, though perhaps not yet indexed. */
export async function onceSearchable<T>(
  journal: Journal,
  search: (sql: Sql) => Promise<T>,
): Promise<T> {
  for (;;) {
    // In one job, so that no change can queue a text between the two.
    const [isBehind, found] = await journal.read(sql =>
      Promise.all([hasTextsAt(sql, QUEUED), search(sql)]),
    );
    if (!isBehind) return found;
    await journal.write(({ sql }) => foldSomeTexts(sql));
  }
}

/** Does a little of the waiting work, and says whether there was any. */
export async function indexOneStep({ sql }: Transaction): Promise<boolean> {
  // First, since a notion's new text takes the row that its old one had in the index.
  if (await eraseStaleTexts(sql)) return true;
  if (await hasTextsAt(sql, QUEUED)) await foldSomeTexts(sql);
  else if (await hasTextsAt(sql, FOLDED)) await indexSomeTexts(sql);
  else return false;
  return true;
}

/** Builds the search index while the journal is otherwise idle. Gives the function that stops it. */
export function startIndexer(journal: Journal): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function hasBeenWanted(givenBefore: number): boolean {
    const { given, open } = journal.jobs();
    return given > givenBefore || open > 0;
  }

  function stepAfter(pause: number): void {
    if (isStopped) return;
    const { given } = journal.jobs();
    clearTimeout(timer);
    timer = setTimeout(() => (hasBeenWanted(given) ? stepAfter(QUIET_MS) : step()), pause);
  }

  function step(): void {
    const stepping = journal.write(indexOneStep);
    const { given } = journal.jobs();
    stepping.then(
      didWork => didWork && stepAfter(hasBeenWanted(given) ? QUIET_MS : 0),
      // The next change tries again, and search is right meanwhile.
      toFailure,
    );
  }

  const stopListening = journal.onChange(changed => changed.has('notions') && stepAfter(QUIET_MS));
  stepAfter(QUIET_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopListening();
  };
}
