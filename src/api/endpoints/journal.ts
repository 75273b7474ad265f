import type { Activity } from '../../models/activity';
import type { CountedCategory } from '../../models/category';
import { getActivity } from '../queries/activity';
import { listCategories } from '../queries/categories';
import { listDrafts, type WaitingDraft } from '../queries/drafts';
import {
  FIRST_PAGE,
  listNotions,
  PAGE_SIZE,
  type ListedNotion,
  type NotionFilter,
} from '../queries/notionLists';
import { getNotion, type StoredNotion } from '../queries/notions';
import { journalApi, reading, using } from '../store';

export type { StoredNotion, WaitingDraft };

/** The reads that most screens share. */
export const {
  useActivityQuery,
  useCategoriesQuery,
  useDraftsQuery,
  useNotionQuery,
  useNotionsInfiniteQuery,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    activity: build.query<Activity, void>({
      queryFn: reading(getActivity),
      providesTags: ['notions'],
    }),
    categories: build.query<CountedCategory[], void>({
      queryFn: reading(listCategories),
      providesTags: ['categories', 'notions'],
    }),
    drafts: build.query<WaitingDraft[], void>({
      queryFn: reading(listDrafts),
      providesTags: ['drafts'],
    }),
    notion: build.query<StoredNotion | null, string>({
      queryFn: reading(getNotion),
      providesTags: ['notions', 'quizAnswers', 'synced', 'owner'],
    }),
    notions: build.infiniteQuery<ListedNotion[], NotionFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE,
        getNextPageParam: page => page[PAGE_SIZE - 1]?.key,
      },
      queryFn: using(({ journal }, { queryArg, pageParam }) =>
        listNotions(journal, queryArg, pageParam),
      ),
      providesTags: ['notions', 'synced', 'owner'],
    }),
  }),
});
