import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { toFailure, type Failure } from '../../shared/failure';
import type { Sql } from '../database/sql';
import type { Journal } from '../journal/journal';
import { TOPICS, type Topic, type Transaction } from '../journal/transaction';
import type { Session } from '../remote/account/session';
import { createQuietApi } from './createQuietApi';

/** What the app is given at its start, and every endpoint can use. */
export interface Services {
  journal: Journal;
  session: Session;
}

type Outcome<T> = { data: T } | { error: Failure };
type QueryFn<Arg, T> = (arg: Arg, api: BaseQueryApi) => Promise<Outcome<T>>;

/**
 * Topics for a query that can be slow. After a commit it is read last, so that a search in a hidden
 * tab does not hold up the screen in view.
 */
export const readLast = (topics: readonly Topic[]): `${Topic}, last`[] =>
  topics.map(topic => `${topic}, last` as const);

/**
 * A cache over the journal. A query names the topics that it reads, and is fetched again when a
 * commit reports one. Each area adds its endpoints, so its code loads with its screens.
 */
export const journalApi = createQuietApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: [...TOPICS, ...readLast(TOPICS)],
  keepUnusedDataFor: 10,
  // By default every screen would wait for any long job, such as a sync or an open file dialog.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export const using =
  <Arg, T>(work: (services: Services, arg: Arg) => Promise<T>): QueryFn<Arg, T> =>
  (arg, { extra }) =>
    work(extra as Services, arg).then(
      // RTK Query takes undefined for a mistake, so work without a result gives null.
      data => ({ data: (data ?? null) as T }),
      error => ({ error: toFailure(error) }),
    );

export const reading = <Arg, T>(query: (sql: Sql, arg: Arg) => Promise<T>): QueryFn<Arg, T> =>
  using(({ journal }, arg) => journal.read(sql => query(sql, arg)));

export const writing = <Arg, T>(
  action: (tx: Transaction, arg: Arg) => T | Promise<T>,
): QueryFn<Arg, T> => using(({ journal }, arg) => journal.write(tx => action(tx, arg)));

export const createStore = (services: Services): Store =>
  configureStore({
    reducer: { [journalApi.reducerPath]: journalApi.reducer },
    middleware: defaults =>
      // Long jobs take a progress callback as their argument.
      defaults({ serializableCheck: false, thunk: { extraArgument: services } }).concat(
        journalApi.middleware,
      ),
    // By default, results would wait for the next frame before reaching the screen.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });

/**
 * Fetches again what a commit changed. A query under way may predate it, and so ends first.
 * Whatever waits for a person or a server must therefore be a mutation.
 */
export async function refresh(store: Store, changed: ReadonlySet<Topic>): Promise<void> {
  const dispatch = store.dispatch as ThunkDispatch<never, Services, UnknownAction>;
  await Promise.all(dispatch(journalApi.util.getRunningQueriesThunk()));
  dispatch(journalApi.util.invalidateTags([...changed, ...readLast([...changed])]));
}
