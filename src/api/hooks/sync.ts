import { getUnsent, type Unsent } from '../remote/account/unsent';
import { listSetAside, type SetAside } from '../remote/sync/state';
import { journalApi, reading } from './store';

export type { SetAside };

export const { useUnsentQuery, useSetAsideQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    unsent: build.query<Unsent, void>({
      queryFn: reading(getUnsent),
      providesTags: ['outbox', 'synced', 'reminder', 'drafts'],
    }),
    setAside: build.query<SetAside[], void>({
      queryFn: reading(listSetAside),
      providesTags: ['outbox', 'synced'],
    }),
  }),
});
