import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { useNotionCountInfiniteQuery, type NotionFilter } from '../../api/endpoints/notionCount';

export interface Count {
  count: number;
  isPartial: boolean;
}

/** Counts in steps, so that other reads get their turn and a new filter ends the old count. */
export function useNotionCount(filter: NotionFilter | undefined): Count | undefined {
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } =
    useNotionCountInfiniteQuery(filter ?? skipToken);

  useEffect(() => {
    if (filter && hasNextPage && !isFetching && !isError) void fetchNextPage();
  });

  if (!filter || !currentData) return;
  const count = currentData.pages.reduce((sum, step) => sum + step.count, 0);
  return { count, isPartial: hasNextPage };
}
