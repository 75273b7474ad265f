import { configureStore, type Store } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { read, write } from './database/connection';
import type { Sql } from './database/sql';
import { describeFailure } from './failure';

/** A failed endpoint's error. Its message is for the learner. */
export interface Failure {
  message: string;
}

type Outcome<T> = { data: T } | { error: Failure };

/** A cache over SQLite. Each area adds its endpoints, so its code loads with its screens. */
export const journalApi = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['notions', 'categories', 'reviews'],
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});

export const outcomeOf = <T>(work: Promise<T>): Promise<Outcome<T>> =>
  work.then(
    // RTK Query takes undefined for a mistake, so work without a result gives null.
    data => ({ data: (data ?? null) as T }),
    error => ({ error: { message: describeFailure(error) } }),
  );

export const reading =
  <Arg, T>(query: (sql: Sql, arg: Arg) => Promise<T>) =>
  (arg: Arg): Promise<Outcome<T>> =>
    outcomeOf(read(sql => query(sql, arg)));

/** Runs a change as one transaction, with one reading of the clock. */
export const writing =
  <Arg, T>(change: (sql: Sql, arg: Arg, now: Date) => Promise<T>) =>
  (arg: Arg): Promise<Outcome<T>> =>
    outcomeOf(write(sql => change(sql, arg, new Date())));

export const createStore = (): Store =>
  configureStore({
    reducer: { [journalApi.reducerPath]: journalApi.reducer },
    // Restore and backup take a progress callback as their argument.
    middleware: defaults => defaults({ serializableCheck: false }).concat(journalApi.middleware),
    // By default, results would wait for the next frame before reaching the screen.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
