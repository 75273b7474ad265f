import { tableOf } from '../../test/records.mjs';
import { expect, test } from './test.mjs';
import { listOf } from './writing.mjs';

const numbered = (...items) => listOf(...items).replaceAll('ul>', 'ol>');

for (const [typed, body] of [
  ['1789. A year', '<p>1789. A year</p>'],
  ['9. November', '<p>9. November</p>'],
  ['+ 5', '<p>+ 5</p>'],
  ['- a\nb', listOf('a', 'b')],
  ['* a', listOf('a')],
  ['1. a\nb', numbered('a', 'b')],
  ['1. a\n\n2. b', numbered('a', 'b')],
  ['# a', '<h1>a</h1>'],
]) {
  test(`typing ${JSON.stringify(typed)}`, async ({ editor }) => {
    await editor.type(typed);
    expect(await editor.body()).toBe(body);
  });
}

test('a long list number has room, which is not stored', async ({ editor }) => {
  const list = '<ol start="17890"><li><p>a</p></li></ol>';
  await editor.show(list);
  const [room, needed] = await editor.evaluate(() => {
    const item = document.querySelector('li');
    const pen = document.createElement('canvas').getContext('2d');
    const { fontSize, fontFamily, paddingLeft } = getComputedStyle(item.parentElement);
    pen.font = `${fontSize} ${fontFamily}`;
    return [parseFloat(paddingLeft), pen.measureText('17890. ').width];
  });
  expect(room).toBeGreaterThanOrEqual(needed);
  await editor.type('b');
  expect(await editor.body()).toBe(list.replace('>a', '>ba'));
});

test('"Next cell" keeps the cursor clear of a wide table’s arrow', async ({ editor }) => {
  await editor.show(tableOf([['Start', ...Array(9).fill('Wider')]]));
  for (let cell = 1; cell < 10; cell++) {
    await editor.send({ type: 'editTable', edit: 'nextCell' });
    const [room, hasArrow] = await editor.evaluate(() => {
      const box = document.querySelector('.scrolls');
      const cursor = getSelection().getRangeAt(0).getClientRects()[0];
      const beyond = box.scrollWidth - box.clientWidth - box.scrollLeft;
      return [box.getBoundingClientRect().right - cursor.right, beyond > 2];
    });
    expect(room).toBeGreaterThanOrEqual(hasArrow ? 36 : 0);
  }
});

test('a new table goes after the selection, and stays within its list', async ({ editor }) => {
  const insert = async () => {
    await editor.send({ type: 'insertTable', rows: 1, columns: 1 });
    await editor.type('x');
  };
  await editor.show('<p>one two</p>');
  await editor.select('one');
  await insert();
  expect(await editor.body()).toBe(`<p>one</p>${tableOf([['x']])}<p> two</p>`);

  await editor.show(listOf(''));
  await insert();
  expect(await editor.body()).toBe(`<ul><li><p></p>${tableOf([['x']])}</li></ul>`);
});

test('what is typed before the app has moved the cursor is passed on to it', async ({ editor }) => {
  await editor.type('Body');
  await editor.press('Control+Shift+Enter');
  await editor.type('Nexx');
  await editor.press('Backspace');
  await editor.send({ type: 'snapshot', empties: true });
  await editor.type('t');
  await editor.evaluate(() => void dispatchEvent(new Event('blur')));
  expect(await editor.messages('save')).toMatchObject([{ another: true }]);
  expect(await editor.messages('snapshot')).toMatchObject([{ html: '<p>Body</p>' }]);
  expect(await editor.messages('typedAhead')).toMatchObject([{ text: 'Next' }]);
  expect(await editor.texts('p')).toEqual(['']);
});

test('the page follows a change only while it is untouched, and keeps the cursor', async ({
  editor,
}) => {
  await editor.show('<p>one</p>');
  await editor.select('one', 'end');
  await editor.send({ type: 'follow', from: '<p>one</p>', to: '<p>two three</p>' });
  await editor.type('!');
  await editor.send({ type: 'follow', from: '<p>two three</p>', to: '<p>four</p>' });
  expect(await editor.texts('p')).toEqual(['two! three']);
  expect((await editor.messages('snapshot')).map(({ html }) => html)).toEqual([
    '<p>one</p>',
    '<p>two! three</p>',
  ]);
});
