import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { listAll, seed, titles } from '../../../../test/journal';
import { launch, see, tap, type, wait } from '../../../../test/phone';
import { category, notion } from '../../../../test/records.mjs';

const law = category('Law');

async function listing(...names) {
  await seed({ categories: [law], notions: names.map(name => notion(name)) });
  await launch();
  await tap('Notions', 'tab');
}

async function hold(name) {
  await fireEvent(await screen.findByRole('button', { name }), 'longPress');
  await wait(0);
}

test('a long press selects, and Back ends the selection and nothing else', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await listing('Rome', 'Paris');
  await hold(/Rome/);
  await see('1 selected');
  expect(screen.getByRole('checkbox', { name: /Rome/ })).toBeChecked();
  expect(screen.queryByRole('tab', { name: 'Quiz' })).toBeNull();

  await act(() => listen.mock.calls.at(-1)[1]());
  expect(screen.getByRole('tab', { name: 'Notions' })).toBeSelected();
  await tap('Select');
  await see('None selected');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('Select all takes all that match, also beyond the rows, less those ticked off', async () => {
  await listing('Paris', ...Array.from({ length: 60 }, (_, at) => `Rome ${at}`));
  await type('Search', 'rome');
  await tap('Select');
  await tap('Select all', 'checkbox');
  await see('60 selected');
  await tap(/Rome 59/, 'checkbox');
  await tap('Delete');
  await see('Delete 59 notions?');
  await tap('Delete 59 notions');
  await see('Deleted 59 notions');
  expect(await titles()).toEqual(['Rome 59', 'Paris']);
  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

test('another search empties the selection', async () => {
  await listing('Rome', 'Paris');
  await hold(/Rome/);
  await type('Search', 'paris');
  await see('None selected');
});

test('selected notions are moved, stopped, resumed and quizzed', async () => {
  await listing('Rome', 'Paris');
  await hold(/Rome/);
  await tap('Move');
  await see('Move 1 notion to');
  await fireEvent.press(screen.getAllByRole('radio', { name: 'Law' }).at(-1));
  await see('Moved 1 notion');
  expect(await titles({ categoryId: law.id })).toEqual(['Rome']);

  await hold(/Rome/);
  await tap('Stop');
  await see('Stopped');
  await hold(/Rome/);
  await tap('Quiz');
  await see('There are no cards to ask.');
  await tap('Resume');
  await see('Resumed 1 notion');
  expect((await listAll()).map(({ stops }) => stops)).toEqual(['none', 'none']);

  await hold(/Paris/);
  await tap('Quiz');
  expect(await screen.findByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
});
