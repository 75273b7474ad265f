import {
  countNotions,
  FIRST_PAGE,
  type CountStep,
  type NotionFilter,
} from '../journal/queries/notionLists';
import { journalApi, readLast, using } from './store';

export type { NotionFilter };

export const { useNotionCountInfiniteQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    notionCount: build.infiniteQuery<CountStep, NotionFilter, number>({
      infiniteQueryOptions: { initialPageParam: FIRST_PAGE, getNextPageParam: ({ next }) => next },
      queryFn: using(({ journal }, { queryArg, pageParam }) =>
        countNotions(journal, queryArg, pageParam),
      ),
      providesTags: readLast(['notions']),
    }),
  }),
});
