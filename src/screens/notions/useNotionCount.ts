import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { useNotionCountInfiniteQuery, type NotionFilter } from '../../api/hooks/notionCount';

export interface Count {
  count: number;
  isPartial: boolean;
}

/** Counts in steps, so that other reads get their turn and a new filter ends the old count. */
export function useNotionCount(filter: NotionFilter | undefined): Count | undefined {
  const { steps, hasNextPage, isFetching, isError, fetchNextPage } = useNotionCountInfiniteQuery(
    filter ?? skipToken,
    {
      // No step can start during a refetch, which only a result of one's own choosing tells of.
      selectFromResult: result => ({
        steps: result.currentData?.pages,
        hasNextPage: result.hasNextPage,
        isFetching: result.isFetching,
        isError: result.isError,
      }),
    },
  );

  useEffect(() => {
    if (filter && hasNextPage && !isFetching && !isError) void fetchNextPage();
  });

  if (!filter || !steps) return;
  const count = steps.reduce((sum, step) => sum + step.count, 0);
  return { count, isPartial: hasNextPage };
}
