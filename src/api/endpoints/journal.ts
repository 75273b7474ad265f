import type { Activity } from '../../models/activity';
import type { CountedCategory } from '../../models/category';
import { getActivity } from '../queries/activity';
import { listCategories } from '../queries/categoryReads';
import {
  FIRST_PAGE,
  getNotion,
  listNotions,
  PAGE_SIZE,
  type ListedNotion,
  type NotionFilter,
  type StoredNotion,
} from '../queries/notionReads';
import { journalApi, reading } from '../store';

export type { StoredNotion };

/** The reads that most screens share. */
export const { useActivityQuery, useCategoriesQuery, useNotionQuery, useNotionsInfiniteQuery } =
  journalApi.injectEndpoints({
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
        providesTags: ['notions', 'reviews'],
      }),
      notions: build.infiniteQuery<ListedNotion[], NotionFilter, number>({
        infiniteQueryOptions: {
          initialPageParam: FIRST_PAGE,
          getNextPageParam: page => page[PAGE_SIZE - 1]?.key,
        },
        queryFn: reading((sql, { queryArg, pageParam }) => listNotions(sql, queryArg, pageParam)),
        providesTags: ['notions'],
      }),
    }),
  });
