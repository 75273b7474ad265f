import { useMemo } from 'react';
import { useStore } from 'react-redux';
import type { Activity } from '../../models/activity';
import type { CountedCategory } from '../../models/category';
import { getActivity } from '../journal/queries/activity';
import { listCategories } from '../journal/queries/categories';
import {
  FIRST_PAGE,
  listNotions,
  pageSize,
  type NotionFilter,
  type NotionPage,
} from '../journal/queries/notionLists';
import { getNotion, type StoredNotion } from '../journal/queries/notions';
import { journalApi, reading, readLast, using } from './store';

export type { StoredNotion };

/** The reads that most screens share. */
const sharedApi = journalApi.injectEndpoints({
  endpoints: build => ({
    activity: build.query<Activity, void>({
      queryFn: reading(getActivity),
      providesTags: ['notions'],
    }),
    categories: build.query<CountedCategory[], void>({
      queryFn: reading(listCategories),
      providesTags: ['categories', 'notions'],
    }),
    notion: build.query<StoredNotion | null, string>({
      queryFn: reading(getNotion),
      providesTags: ['notions', 'quizAnswers', 'drafts', 'synced', 'owner'],
    }),
    notions: build.infiniteQuery<NotionPage, NotionFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE,
        getNextPageParam: ({ notions }, _, before) => notions[pageSize(before) - 1]?.key,
      },
      queryFn: using(({ journal }, { queryArg, pageParam }) =>
        listNotions(journal, queryArg, pageParam),
      ),
      providesTags: readLast(['notions', 'synced', 'owner']),
    }),
  }),
});

export const { useActivityQuery, useCategoriesQuery, useNotionQuery, useNotionsInfiniteQuery } =
  sharedApi;

type CacheState = Parameters<typeof sharedApi.util.selectCachedArgsForQuery>[0];

/** A notion as a list last read it, if one did. It can be shown while its own read is under way. */
export function useListedNotion(id: string): StoredNotion | undefined {
  const store = useStore<CacheState>();
  return useMemo(() => {
    const state = store.getState();
    return sharedApi.util
      .selectCachedArgsForQuery(state, 'notions')
      .flatMap(filter => sharedApi.endpoints.notions.select(filter)(state).data?.pages ?? [])
      .flatMap(page => page.notions)
      .find(notion => notion.id === id);
  }, [store, id]);
}
