import { countUnsentChanges } from '../remote/account/unsent';
import { listSetAside, type SetAside } from '../remote/sync/state';
import { journalApi, reading } from './store';

export type { SetAside };

export const { useWaitingQuery, useSetAsideQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    waiting: build.query<number, void>({
      queryFn: reading(countUnsentChanges),
      providesTags: ['outbox', 'synced', 'reminder'],
    }),
    setAside: build.query<SetAside[], void>({
      queryFn: reading(listSetAside),
      providesTags: ['outbox', 'synced'],
    }),
  }),
});
