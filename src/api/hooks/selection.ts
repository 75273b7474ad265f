import { actOnNotions, type ActionOnNotions, type NotionsAction } from '../journal/actions/notions';
import { listNotionIds, type NotionFilter } from '../journal/queries/notionLists';
import { journalApi, using, writing } from './store';

export type { NotionFilter, NotionsAction };

export const { useMatchingIdsMutation, useActOnNotionsMutation } = journalApi.injectEndpoints({
  endpoints: build => ({
    // No query, as what arrives after Select all must not join the selection unseen.
    matchingIds: build.mutation<string[], NotionFilter>({
      queryFn: using(({ journal }, filter) => listNotionIds(journal, filter)),
    }),
    actOnNotions: build.mutation<number, ActionOnNotions>({ queryFn: writing(actOnNotions) }),
  }),
});
