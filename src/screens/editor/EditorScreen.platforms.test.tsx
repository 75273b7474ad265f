import { act, fireEvent, screen } from '@testing-library/react-native';
import { change, save, seed, stored as records } from '../../../test/journal';
import { launch, see, tap, type, wait } from '../../../test/phone';
import { category, notion, TODAY } from '../../../test/records.mjs';
import { disk } from '../../../test/standIns/opSqlite';
import { page } from '../../../test/standIns/webView';
import { deleteNotions } from '../../api/journal/actions/notions';
import { applyEdits } from '../../api/journal/apply';
import { strings } from '../../shared/strings';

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

test('a notice from the page leaves word of a failing draft in view', async () => {
  await write('Nephron', '<p>Filters</p>');
  disk.failing = /^COMMIT/;
  await type('Title', 'Nephrons');
  await act(() => page.send({ type: 'notice', message: 'Pictures were left out.' }));
  await see('Pictures were left out.');
  await see(/draft is not being kept/);
});

test('"Save and add another" keeps the category and both ways, and a double tap is one', async () => {
  const french = category('French');
  await seed({ categories: [french] });
  await write('house', '<p>maison</p>');
  await tap(/^Change category/);
  await tap('French', 'radio');
  await tap('Both ways', 'switch');
  await see('2 cards');
  await tap('Save and add another');
  await see(/^1 notion added/);
  await tap('Save and add another');
  expect(screen.queryByText('Title required')).toBeNull();
  expect(page.html).toBe('');

  await type('Title', 'tree');
  await tap('Save');
  await see('2 notions added today');
  expect(records('notions')).toMatchObject([
    { title: 'house', bodyHtml: '<p>maison</p>', categoryId: french.id, bothWays: true },
    { title: 'tree', bodyHtml: '', categoryId: french.id, bothWays: true },
  ]);
  expect(disk.rows('SELECT * FROM drafts')).toEqual([]);
});

test('"Save and add another" empties the form before its commit, and takes turns', async () => {
  await write('one', '<p>1</p>');
  let finish;
  const slowWrite = change(() => new Promise(resolve => (finish = resolve)));
  for (const [title, html] of [
    ['two', '<p>2</p>'],
    ['three', '<p>3</p>'],
  ]) {
    await tap('Save and add another');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(page.html).toBe('');
    await type('Title', title);
    await act(() => page.type(html));
  }
  await tap('Save');
  expect(stored()).toEqual([]);

  finish();
  await act(() => slowWrite);
  await see('3 notions added today');
  expect(stored()).toMatchObject([
    { title: 'one', bodyHtml: '<p>1</p>' },
    { title: 'two', bodyHtml: '<p>2</p>' },
    { title: 'three', bodyHtml: '<p>3</p>' },
  ]);
});

test('a notion whose commit fails comes back, above what has been typed since', async () => {
  await write('one', '<p>1</p>');
  let finish;
  const slowWrite = change(() => new Promise(resolve => (finish = resolve)));
  await tap('Save and add another');
  await type('Title', 'a < b');
  await act(() => page.type('<p>2</p>'));
  disk.failing = /INTO records/;
  finish();
  await act(() => slowWrite);

  await see(/Not saved.*storage is full/);
  const bodyHtml = '<p>1</p><p>a &lt; b</p><p>2</p>';
  expect(page.html).toBe(bodyHtml);
  disk.failing = null;
  await tap('Save');
  await see('1 notion added today');
  expect(stored()).toMatchObject([{ title: 'one', bodyHtml }]);
});

test('the picker refuses a taken name, and files the notion under a new one', async () => {
  await seed({ categories: [category('French')] });
  await write('Haus', '');
  await tap(/^Change category/);
  await tap('New category');
  await type('Name', 'french');
  await tap('Create');
  await see(/already a category/);
  await type('Name', 'German');
  await tap('Create');
  await screen.findByRole('button', { name: 'Change category: German' });
  await tap('Save');
  await see('1 notion added today');
  expect(records('notions')[0].categoryId).toBe(records('categories').at(-1).id);
});

describe('a notion that is stored', () => {
  const pi = notion('Pi', { bodyHtml: '<p>3</p>' });

  async function edit() {
    await launch();
    await tap('Notions', 'tab');
    await fireEvent.press(await screen.findByText('Pi'));
    await tap('Edit');
  }

  beforeEach(() => seed({ notions: [pi] }));

  test('is not disturbed by a change from elsewhere, and Save keeps both texts', async () => {
    await edit();
    await screen.findByLabelText('Title');
    await act(() => page.type('<p>3.14</p>'));
    await act(() => save({ id: pi.id, bodyHtml: '<p>22/7</p>' }));
    await wait(200);
    expect(page.html).toBe('<p>3.14</p>');
    await tap('Save');
    await wait(200);
    expect(
      stored()
        .map(({ bodyHtml }) => bodyHtml)
        .sort(),
    ).toEqual(['<p>22/7</p>', '<p>3.14</p>']);
  });

  const texts = () => stored().map(({ title, bodyHtml }) => `${title} ${bodyHtml}`);

  async function whileEditing(changeElsewhere, touch) {
    await edit();
    await screen.findByLabelText('Title');
    await touch?.();
    await act(changeElsewhere);
    await wait(200);
  }

  const rewrite = () => save({ id: pi.id, title: 'π', bodyHtml: '<p>22/7</p>' });
  const remove = () => change(tx => deleteNotions(tx, [pi.id]));

  test('follows a change from elsewhere while untouched, so typing makes no copy', async () => {
    await whileEditing(rewrite);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('π');
    expect(page.html).toBe('<p>22/7</p>');
    await act(() => page.type('<p>22/7 or so</p>'));
    await tap('Save');
    await wait(200);
    expect(texts()).toEqual(['π <p>22/7 or so</p>']);
  });

  test('does not follow it if a first key is still on its way from the page', async () => {
    await whileEditing(rewrite, () => (page.html = '<p>3.</p>'));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pi');
    expect(page.html).toBe('<p>3.</p>');
    await tap('Save');
    await wait(200);
    expect(texts().sort()).toEqual([
      expect.stringContaining('<p>3.</p>'),
      expect.stringContaining('22/7'),
    ]);
  });

  test('says so when it is deleted elsewhere while untouched, and is not brought back', async () => {
    await whileEditing(remove);
    await see(strings.notions.missing);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    expect(records('notions')[0].deletedAt).not.toBeNull();
  });

  test('stays when it is deleted elsewhere after a touch, and Save brings it back', async () => {
    await whileEditing(remove, () => type('Title', 'Pi!'));
    await tap('Save');
    await wait(200);
    expect(records('notions')).toMatchObject([{ title: 'Pi!', deletedAt: null }]);
  });

  test('turns read-only when a newer version writes it', async () => {
    await whileEditing(() =>
      change(tx => applyEdits(tx, 'notions', [pi.id], kept => ({ ...kept, bodyFormat: 99 }))),
    );
    await see(/newer version of the app/);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('opens read-only if a newer version wrote it', async () => {
    await change(tx => applyEdits(tx, 'notions', [pi.id], kept => ({ ...kept, bodyFormat: 99 })));
    await edit();
    await see(/newer version of the app/);
    expect([page.html, page.editable]).toEqual(['<p>3</p>', false]);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
