import { toFailure } from '../../shared/failure';
import type { Journal } from './journal';
import type { Topic } from './transaction';

/** How long the journal must have had no other job. */
const QUIET_MS = 400;

/**
 * Takes steps while the journal is otherwise idle, until one says that there was no work. It starts
 * again after a change of one of `topics`. Gives the function that stops it.
 */
export function whileIdle(
  journal: Journal,
  topics: Topic[],
  takeStep: () => Promise<boolean>,
): () => void {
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
    const stepping = takeStep();
    const { given } = journal.jobs();
    stepping.then(
      didWork => didWork && stepAfter(hasBeenWanted(given) ? QUIET_MS : 0),
      // The next change tries again.
      toFailure,
    );
  }

  const stopListening = journal.onChange(
    changed => topics.some(topic => changed.has(topic)) && stepAfter(QUIET_MS),
  );
  stepAfter(QUIET_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopListening();
  };
}
