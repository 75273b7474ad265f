import { useEffect, useEffectEvent, useState } from 'react';
import { searchTerms } from '../../models/text/search';
import { toFailure } from '../../shared/failure';
import type { NotionPage } from '../journal/queries/notionLists';
import { foldBacklog } from '../journal/search/backlog';
import { useServices } from './ServicesProvider';

interface Results {
  data?: { pages: NotionPage[] };
  isError: boolean;
  refetch(): Promise<unknown>;
}

/** Says whether a search may find more than its results, and adds to them until it may not. */
export function useSearchBacklog(search: string, { data, isError, refetch }: Results): boolean {
  const { journal } = useServices();
  const isBehind = !isError && Boolean(data?.pages.some(page => page.isBehind));
  const readAgain = useEffectEvent(refetch);
  // A sync may queue more texts just as the last are folded.
  const [round, setRound] = useState(0);

  useEffect(() => {
    const terms = searchTerms(search);
    if (!isBehind || terms.length === 0) return;
    let isWanted = true;
    void foldBacklog(journal, terms, { isWanted: () => isWanted, onMatch: () => readAgain() })
      // The list meets the same failure, and shows it.
      .catch(toFailure)
      .then(() => isWanted && readAgain())
      .then(() => isWanted && setRound(round + 1));
    return () => void (isWanted = false);
  }, [journal, search, isBehind, round]);

  return isBehind;
}
