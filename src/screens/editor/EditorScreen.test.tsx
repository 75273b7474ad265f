import { act, fireEvent, screen } from '@testing-library/react-native';
import { seed, stored as records } from '../../../test/journal';
import { launch, see, tap, type, wait } from '../../../test/phone';
import { category, TODAY } from '../../../test/records.mjs';
import { disk } from '../../../test/standIns/opSqlite';
import { page } from '../../../test/standIns/webView';

const stored = () =>
  records('notions').map(({ title, bodyHtml, localDate }) => ({ title, bodyHtml, localDate }));

async function write(title, html) {
  await launch();
  await tap('Add notion');
  await type('Title', title);
  await act(() => page.type(html));
  await wait(0);
}

test('Save commits once, with the word still being composed, and the calendar shows it', async () => {
  await write('Hangul', '<p>한</p>');
  page.composing = '<p>글</p>';
  const save = screen.getByRole('button', { name: 'Save' });
  await fireEvent.press(save);
  await fireEvent.press(save);

  await see('1 notion added today');
  expect(stored()).toEqual([{ title: 'Hangul', bodyHtml: '<p>한</p><p>글</p>', localDate: TODAY }]);
  expect(disk.rows('SELECT * FROM drafts')).toEqual([]);
});

test('a blank title blocks the save', async () => {
  await write('   ', '<p>Text</p>');
  await tap('Save');
  await see('Title required');
  expect(stored()).toEqual([]);
});

test('a failed write keeps the editor and its text, and can be tried again', async () => {
  await write('Nephron', '<p>Filters</p>');
  disk.failing = /^COMMIT/;
  await tap('Save');
  await see(/Not saved.*storage is full/);
  expect(stored()).toEqual([]);

  disk.failing = null;
  await tap('Save');
  await see('1 notion added today');
  expect(stored()).toMatchObject([{ title: 'Nephron', bodyHtml: '<p>Filters</p>' }]);
});

test('a draft outlives the app, until it is discarded', async () => {
  await seed({ categories: [category('Biology')] });
  await write('Nephron', '<p>Filters</p>');
  await tap(/^Change category/);
  await tap('Biology', 'radio');
  await screen.unmount();

  await launch();
  expect(screen.getByTestId('streak')).toHaveTextContent('0 day streak');
  await tap('Add notion');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Nephron');
  expect(page.html).toBe('<p>Filters</p>');
  await see('Biology');

  await tap('Back');
  await tap('Discard');
  await see('Add your first notion.');
  expect(disk.rows('SELECT * FROM drafts')).toEqual([]);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'after %s the text is back',
  async event => {
    await write('Nephron', '<p>Filters</p>');
    await fireEvent(screen.getByTestId('web-view'), event);
    await see(/editor stopped/);
    expect(page.html).toBe('<p>Filters</p>');
  },
);

test('the page may navigate nowhere', async () => {
  await write('A', '');
  const { onShouldStartLoadWithRequest: allows, originWhitelist } =
    screen.getByTestId('web-view').props;
  expect(originWhitelist).toEqual(['*']);
  expect(['about:blank', 'https://example.com', 'tel:1'].map(url => allows({ url }))).toEqual([
    true,
    false,
    false,
  ]);
});

test('the toolbar shows the active formats and sends commands', async () => {
  await write('A', '');
  await act(() =>
    page.send({ type: 'cursor', cursor: { formats: ['bold'], inTable: false, hideChoices: [] } }),
  );
  expect(screen.getByRole('button', { name: 'Bold' })).toBeSelected();
  await tap('Table');
  await tap('More columns');
  await tap('Insert table');
  expect(page.received.at(-1)).toEqual({ type: 'insertTable', rows: 3, columns: 4 });
});
