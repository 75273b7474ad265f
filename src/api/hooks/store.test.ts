import { createStore, journalApi, readLast, refresh, using } from './store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a commit refreshes a query that was under way, while a long job is still running', async () => {
  let [stored, finishRead] = ['old', undefined];
  const { endpoints } = journalApi.injectEndpoints({
    endpoints: build => ({
      endless: build.mutation({ queryFn: using(() => new Promise(() => {})) }),
      slow: build.query({
        providesTags: ['notions'],
        queryFn: using(async () => {
          const seen = stored;
          if (!finishRead) await new Promise(resolve => (finishRead = resolve));
          return seen;
        }),
      }),
    }),
  });
  const store = createStore({});
  store.dispatch(endpoints.endless.initiate());
  store.dispatch(endpoints.slow.initiate());
  await jest.advanceTimersByTimeAsync(0);

  stored = 'new';
  void refresh(store, new Set(['notions']));
  finishRead();
  await jest.advanceTimersByTimeAsync(0);
  expect(endpoints.slow.select()(store.getState()).data).toBe('new');
});

test('after a commit, a slow query is read after those that began later', async () => {
  const reads = [];
  const queryFn = using(async (_, name) => reads.push(name));
  const { endpoints } = journalApi.injectEndpoints({
    endpoints: build => ({
      list: build.query({ providesTags: readLast(['notions']), queryFn }),
      quick: build.query({ providesTags: ['notions'], queryFn }),
    }),
  });
  const store = createStore({});
  await store.dispatch(endpoints.list.initiate('search'));
  await store.dispatch(endpoints.quick.initiate('notion'));

  await refresh(store, new Set(['notions']));
  await jest.advanceTimersByTimeAsync(0);
  expect(reads).toEqual(['search', 'notion', 'notion', 'search']);
});
