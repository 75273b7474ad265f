import { act, screen } from '@testing-library/react-native';
import { change, save, seed, stored } from '../../../test/journal';
import { launch, see, tap, type } from '../../../test/phone';
import { category, notion } from '../../../test/records.mjs';
import { deleteCategory, saveCategory } from '../../api/journal/actions/categories';

test('a category is created, moved and deleted', async () => {
  const history = category('History');
  await seed({ categories: [history], notions: [notion('Rome', { categoryId: history.id })] });
  await launch();
  await tap('Settings', 'tab');
  await tap('Categories');

  await tap('New category');
  await type('Name', 'history');
  await tap('Save');
  await see(/already a category/);
  await type('Name', 'Law');
  await tap('Teal', 'radio');
  await tap('law', 'radio');
  await tap('Save');
  await tap('Actions for Law');
  await tap('Move up');
  expect(stored('categories')).toMatchObject([
    { name: 'History', position: 1 },
    { name: 'Law', color: '#23918C', icon: 'law', position: 0 },
  ]);

  await tap('Actions for History');
  await tap('Delete');
  await tap('Move notions to Uncategorized');
  expect(screen.queryByText('History')).toBeNull();
  expect(screen.getAllByTestId('category-row').at(-1)).toHaveTextContent('Uncategorized1 notion');
});

test('the question before a delete counts a notion that arrives while it is open', async () => {
  const history = category('History');
  await seed({ categories: [history], notions: [notion('Rome', { categoryId: history.id })] });
  await launch();
  await tap('Settings', 'tab');
  await tap('Categories');
  await tap('Actions for History');
  await tap('Delete');
  await see('It holds 1 notion.');
  await act(() => save({ title: 'Carthage', categoryId: history.id }));
  await see('It holds 2 notions.');
});

describe('while a category’s sheet is open', () => {
  const history = category('History');
  beforeEach(async () => {
    await seed({ categories: [history] });
    await launch();
    await tap('Settings', 'tab');
    await tap('Categories');
    await tap(/^History/);
    await tap('Teal', 'radio');
  });

  test('a new name arrives, which Save leaves alone', async () => {
    await act(() => change(saveCategory, { id: history.id, look: { name: 'Past' } }));
    await tap('Save');
    expect(stored('categories')).toMatchObject([{ name: 'Past', color: '#23918C' }]);
  });

  test('its delete arrives, and Save says so', async () => {
    await act(() => change(deleteCategory, { id: history.id, notions: 'move' }));
    await tap('Save');
    await see('This category has been deleted on another device.');
    expect(stored('categories')).toMatchObject([{ name: '' }]);
  });
});

test('a language and typing are chosen, and a setting that arrives meanwhile stays', async () => {
  const french = category('French');
  await seed({ categories: [french] });
  await launch();
  await tap('Settings', 'tab');
  await tap('Categories');
  await tap(/^French/);
  await tap(/^Language.*None/);
  await tap('French', 'radio');
  await act(() => change(saveCategory, { id: french.id, settings: { typesAnswer: true } }));
  await tap('Save');
  expect(stored('categories')).toMatchObject([{ language: 'fr-FR', typesAnswer: true }]);

  await tap(/^French/);
  await tap('Type the answer', 'switch');
  await tap('Save');
  const { updatedAt } = french;
  expect(stored('categories')).toMatchObject([
    { language: 'fr-FR', typesAnswer: false, updatedAt },
  ]);
});
