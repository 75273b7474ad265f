import { getUnsent, type Unsent } from '../remote/account/unsent';
import { listSetAside, type SetAside } from '../remote/sync/state';
import { journalApi, reading, using } from './store';

export type { SetAside };

export const { useUnsentQuery, useSetAsideQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    unsent: build.query<Unsent, void>({
      queryFn: using(({ journal }) => getUnsent(journal)),
      providesTags: ['outbox', 'synced', 'reminder', 'drafts', 'files', 'fileOutbox'],
    }),
    setAside: build.query<SetAside[], void>({
      queryFn: reading(listSetAside),
      providesTags: ['outbox', 'synced'],
    }),
  }),
});
