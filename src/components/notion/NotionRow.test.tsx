import { render, screen } from '@testing-library/react-native';
import { NotionRow } from './NotionRow';

const ROME = {
  id: 'r',
  title: 'Rome',
  preview: '',
  categoryId: 'c',
  localDate: '2027-01-05',
  stops: 'none',
};
const show = fields =>
  render(<NotionRow notion={{ ...ROME, ...fields }} categories={[]} onOpen={() => {}} />);

test.each([
  ['pending', ['Pending']],
  ['synced', ['Synced']],
  ['conflict', ['Conflict']],
  [null, []],
])('a row whose state is %s tells screen readers %j', async (syncState, words) => {
  await show({ syncState });
  expect(screen.queryAllByLabelText(/./).map(({ props }) => props['aria-label'])).toEqual(words);
});

test('matches are marked, and the text around them is whole', async () => {
  await show({ preview: 'A city of the Romans', terms: ['rom', 'city'] });
  expect(screen.getAllByTestId('match').flatMap(({ children }) => children)).toEqual([
    'Rom',
    'city',
    'Rom',
  ]);
  expect(screen.getByText('A city of the Romans')).toBeOnTheScreen();
});

test('a row tells of stopped cards and of a picture', async () => {
  await show({ stops: 'all', hasPicture: true });
  expect(screen.getAllByLabelText(/./).map(({ props }) => props['aria-label'])).toEqual([
    'Stopped',
    'Picture',
  ]);
});
