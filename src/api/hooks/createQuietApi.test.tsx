import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { UserError } from '../../shared/errors';
import { createStore, journalApi, refresh, using } from './store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a refetch draws nothing until it brings something new, or fails', async () => {
  const read = jest.fn(async () => ({ title: 'Rome' }));
  const { useTitleQuery } = journalApi.injectEndpoints({
    endpoints: build => ({
      title: build.query({ providesTags: ['notions'], queryFn: using(read) }),
    }),
  });
  const Title = jest.fn(() => {
    const { data, error } = useTitleQuery();
    return <Text>{error ? 'Failed' : data?.title}</Text>;
  });
  const store = createStore({});
  const commit = () =>
    act(async () => {
      await refresh(store, new Set(['notions']));
      await jest.advanceTimersByTimeAsync(0);
    });
  await render(
    <Provider store={store}>
      <Title />
    </Provider>,
  );
  await screen.findByText('Rome');

  Title.mockClear();
  await commit();
  expect(read).toHaveBeenCalledTimes(2);
  expect(Title).not.toHaveBeenCalled();

  read.mockResolvedValue({ title: 'Carthage' });
  await commit();
  expect(screen.getByText('Carthage')).toBeTruthy();

  read.mockRejectedValue(new UserError('No'));
  await commit();
  expect(screen.getByText('Failed')).toBeTruthy();
});
