import { toFailure } from '../failure';
import type { Journal } from '../journal/journal';
import type { Transaction } from '../journal/transaction';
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

/** Makes a search right: every text is folded, though perhaps not yet indexed. */
export async function foldAllTexts(journal: Journal): Promise<void> {
  while (await journal.read(sql => hasTextsAt(sql, QUEUED))) {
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

  function stepAfter(pause: number): void {
    if (isStopped) return;
    const jobs = journal.jobCount();
    clearTimeout(timer);
    timer = setTimeout(() => (journal.jobCount() > jobs ? stepAfter(QUIET_MS) : step()), pause);
  }

  function step(): void {
    const stepping = journal.write(indexOneStep);
    const jobs = journal.jobCount();
    stepping.then(
      didWork => didWork && stepAfter(journal.jobCount() > jobs ? QUIET_MS : 0),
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
