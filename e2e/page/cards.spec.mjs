import fc from 'fast-check';
import { expectedOf, notionsWithParts } from '../../test/hiddenParts.mjs';
import { inlineMath, tableOf } from '../../test/records.mjs';
import { showSide } from './sides.mjs';
import { expect, test } from './test.mjs';

const LINE = '<hr data-type="answer-line">';
const hidden = (html, part = 'aaaaaaaa') => `<span data-hidden="${part}">${html}</span>`;

const toggle = editor => editor.send({ type: 'answerLine' });
const markup = editor => editor.evaluate(() => document.querySelector('.tiptap').innerHTML);

test('no front has its answer anywhere in the page, and every back has', async ({ editor }) => {
  for (const notion of fc.sample(notionsWithParts, {
    numRuns: 25,
    seed: Number(process.env.SEED ?? 1),
  })) {
    const asked = notion.parts.at(-1);
    const { covered, shown } = expectedOf(notion, asked);
    await showSide(editor, notion, asked.part, 'front');
    const front = await markup(editor);
    expect([asked.word, ...covered].filter(word => front.includes(word))).toEqual([]);
    expect(shown.filter(word => !front.includes(word))).toEqual([]);
    expect(await editor.texts('.cover')).toHaveLength(1 + covered.length);
    await showSide(editor, notion, asked.part, 'back');
    expect((await editor.texts('[data-hidden]')).join()).toContain(asked.word);
  }
});

test('a cell stays in view with its row’s name and its column’s header', async ({ editor }) => {
  const text = (row, column) => `Extraordinarily${row}x${column} long words`;
  const rows = Array.from({ length: 10 }, (_, row) =>
    Array.from({ length: 10 }, (__, column) =>
      hidden(text(row, column), `cell000${row}`.replace('0', column)),
    ),
  ).map((cells, row) => cells.map((cell, column) => (row && column ? cell : text(row, column))));
  const notion = { bodyHtml: `<p>Before</p>${tableOf(rows)}<p>After</p>` };

  for (const [row, column] of [
    [9, 9],
    [5, 6],
    [1, 1],
  ]) {
    for (const side of ['front', 'back']) {
      await showSide(editor, notion, `cell${column}00${row}`, side);
      const seen = await editor.evaluate(() => {
        const asked = document.querySelector('.asked, [data-hidden]');
        const cell = asked.closest('td');
        const header = cell.closest('table').rows[0].cells[cell.cellIndex];
        return [asked, cell.parentElement.cells[0], header].map(element => {
          const { left, right, top, bottom } = element.getBoundingClientRect();
          const y = (top + bottom) / 2;
          const places = [left + 3, right - 3].map(x => document.elementFromPoint(x, y));
          return places.every(found => element.closest('td').contains(found));
        });
      });
      expect(seen, `${side} of ${row}, ${column}`).toEqual([true, true, true]);
    }
  }
});

test('a tap on a formula is a tap on the card, however often', async ({ editor }) => {
  const bodyHtml = `<p>${inlineMath('x^2')} is ${hidden('a square')}</p><div data-type="block-math" data-latex="y"></div>`;
  await showSide(editor, { bodyHtml }, 'aaaaaaaa', 'front');
  await editor.click('span.formula');
  await editor.click('div.formula .katex .mord');
  expect(await editor.messages('tap')).toHaveLength(2);
});

test('the answer line parts a question from what is typed next, and can be taken out', async ({
  editor,
}) => {
  await editor.type('Q');
  await toggle(editor);
  await editor.type('A');
  expect(await editor.body()).toBe(`<p>Q</p>${LINE}<p>A</p>`);
  expect((await editor.cursor()).hasAnswerLine).toBe(true);
  await toggle(editor);
  expect(await editor.body()).toBe('<p>Q</p><p>A</p>');
  await editor.send({ type: 'undo' });
  expect(await editor.body()).toContain(LINE);
});

for (const [place, html, cursor, result] of [
  ['an empty body', '', null, `<p>x</p>${LINE}`],
  ['a line', '<p>one two</p>', 'one ', `<p>one </p>${LINE}<p>xtwo</p>`],
  [
    'a list',
    '<ul><li><p>a</p></li><li><p>b</p></li></ul>',
    'a',
    `<ul><li><p>a</p></li><li><p>b</p></li></ul>${LINE}<p>x</p>`,
  ],
]) {
  test(`the answer line is added from within ${place}`, async ({ editor }) => {
    await editor.show(html);
    if (cursor) await editor.select(cursor, 'end');
    await toggle(editor);
    await editor.type('x');
    expect(await editor.body()).toBe(result);
  });
}

test('the answer line is copied with a body, and a second one becomes a plain line', async ({
  editor,
}) => {
  const body = `<p>Q</p>${LINE}<p>A</p>`;
  await editor.show(body);
  await editor.press('Control+a', 'Control+c');
  await editor.open();
  await editor.press('Control+v');
  expect(await editor.body()).toBe(body);

  await editor.select('Q', 'start');
  await editor.press('Control+v');
  expect((await editor.body()).match(/<hr.*?>/g)).toEqual(['<hr>', LINE]);
  expect(await editor.notice()).toMatch(/one answer line/);
});

test('pasted into a list or a cell, the answer line stays outside it, and no word is lost', async ({
  editor,
}) => {
  for (const html of ['<ul><li><p>here</p></li></ul>', tableOf([['here', 'there']])]) {
    await editor.show(html);
    await editor.select('here', 'end');
    await editor.paste({ html: `<p>Q</p>${LINE}<p>A</p>` });
    expect((await editor.texts('.tiptap'))[0]).toMatch(/here.*Q.*A/);
    expect(await editor.texts(':is(li, td) .answer-line')).toEqual([]);
    expect(await editor.texts('table')).toHaveLength(html.includes('table') ? 1 : 0);
  }
});

test('an exported answer line is read back from its Markdown', async ({ editor }) => {
  await editor.paste({ plain: `Q\n\n${LINE}\n\nA` });
  expect(await editor.body()).toBe(`<p>Q</p>${LINE}<p>A</p>`);
});

test('a header too tall to stay in view does not lie over the gap', async ({ editor }) => {
  const bodyHtml = tableOf([
    ['Name', 'A long header. '.repeat(120)],
    ['Row', hidden('x')],
  ]);
  await showSide(editor, { bodyHtml }, 'aaaaaaaa', 'front');
  const onTop = await editor.evaluate(() => {
    const { x, y } = document.querySelector('.asked').getBoundingClientRect();
    return document.elementFromPoint(x + 5, y + 5).textContent;
  });
  expect(onTop).toBe('?');
});
