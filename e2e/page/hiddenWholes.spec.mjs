import { inlineMath, tableOf } from '../../test/records.mjs';
import { showSide } from './sides.mjs';
import { expect, test } from './test.mjs';
import { A, B, compose, hidden, idsIn, listOf, partsIn, writeFormula } from './writing.mjs';

const WHOLES = {
  cell: (html, other = 'Peru') => tableOf([[other, html]]),
  item: (html, other = 'Peru') => listOf(other, html),
};

const FILLINGS = {
  typing: editor => editor.type('Cusco, once'),
  'a paste': editor => editor.paste({ plain: 'Cusco, once' }),
  'a paste of Markdown': editor => editor.paste({ plain: '**Cusco**, once' }),
  'a paste of paragraphs': editor => editor.paste({ html: '<p>Cusco</p><p>once</p>' }),
  'a paste of a list': editor => editor.paste({ html: listOf('Cusco') }),
  'a paste of a cell': editor => editor.paste({ html: tableOf([['Cusco']]) }),
  'a paste of a hidden word': editor => editor.paste({ html: hidden(B, 'Cusco') }),
  'a formula': editor => writeFormula(editor, { latex: 'x' }),
  'a block formula': editor => writeFormula(editor, { latex: 'x', block: true }),
};

/** What the front of the card shows. */
async function front(editor, html) {
  await showSide(editor, { bodyHtml: html }, A, 'front');
  return (await editor.texts('.tiptap'))[0].replace(/\?+/, '?');
}

for (const [whole, bodyOf] of Object.entries(WHOLES)) {
  const emptied = async editor => {
    await editor.show(bodyOf(hidden(A, 'Lima')));
    await editor.select('Lima');
    await editor.press('Backspace');
  };

  for (const [filling, fill] of Object.entries(FILLINGS)) {
    test(`an emptied hidden ${whole} keeps its card through ${filling}`, async ({ editor }) => {
      await emptied(editor);
      await fill(editor);
      await editor.type(' more');
      const html = await editor.body();
      expect(new Set(await idsIn(editor))).toEqual(new Set([A]));
      expect(html).not.toContain('data-hides');
      // After a pasted table or list the cursor is on a line of its own, still within the whole.
      expect(await front(editor, html)).toBe('Peru?');
    });
  }

  test(`a hidden ${whole} that is stored empty is still hidden, and can be shown again`, async ({
    editor,
  }) => {
    await emptied(editor);
    const stored = await editor.body();
    expect(stored).toContain(`data-hides="${A}"><p></p>`);
    expect(stored).not.toContain('data-hidden');

    await editor.show(stored);
    await editor.click('[data-hides] p');
    await editor.type('New Lima');
    expect(await editor.body()).toBe(bodyOf(hidden(A, 'New Lima')));

    await editor.show(stored);
    await editor.click('[data-hides] p');
    await editor.send({ type: 'hide', scope: whole });
    await editor.type('Lima');
    expect(await editor.body()).toBe(bodyOf('Lima'));
  });

  test(`what is added at either end of a hidden ${whole} is covered`, async ({ editor }) => {
    await editor.show(bodyOf(hidden(A, 'Lima')));
    await editor.select('Lima', 'start');
    await editor.type('Old ');
    await editor.select('Lima', 'end');
    await editor.type(', at ');
    await editor.paste({ plain: 'sea' });
    await writeFormula(editor, { latex: 'x' });
    expect(await editor.body()).toBe(bodyOf(hidden(A, `Old Lima, at sea${inlineMath('x')}`)));
  });

  test(`a hidden ${whole} ends when some of it is shown again`, async ({ editor }) => {
    await editor.show(bodyOf(hidden(A, 'Lima is')));
    await editor.select('is');
    await editor.send({ type: 'hide', scope: 'here' });
    await editor.type(' big');
    expect(await editor.body()).toBe(bodyOf(`${hidden(A, 'Lima ')}is big`));

    await editor.show(bodyOf(hidden(A, inlineMath('x'))));
    await editor.click('.formula');
    await writeFormula(editor, { hidden: false });
    expect(await editor.body()).toBe(bodyOf(inlineMath('x')));
  });

  test(`text that is moved out of a hidden ${whole} takes its card along`, async ({ editor }) => {
    await editor.show(`<p>Here </p>${bodyOf(hidden(A, 'Lima'))}`);
    await editor.select('Lima');
    await editor.press('Control+x');
    await editor.select('Here ', 'end');
    await editor.press('Control+v');
    await editor.click('[data-hides] p');
    await editor.type('Cusco');
    expect(await partsIn(editor)).toEqual(['Lima', 'Cusco']);
    expect(await idsIn(editor)).toEqual([A, expect.not.stringContaining(A)]);
  });

  test(`a word is composed in an emptied hidden ${whole}`, async ({ editor, engine }) => {
    test.skip(engine !== 'chromium', 'WebDriver cannot compose');
    await emptied(editor);
    await editor.show(await editor.body());
    await editor.click('[data-hides] p');
    await compose(editor, 'r', 'り', 'りm', 'りま', 'リマ');
    await editor.type('!');
    expect(await editor.body()).toBe(bodyOf(hidden(A, 'リマ!')));
  });
}

test('the items that Enter makes around a hidden one are plain', async ({ editor }) => {
  await editor.show(listOf(hidden(A, 'Lima')));
  await editor.select('Lima', 'end');
  await editor.type('\nafter');
  await editor.select('Lima', 'start');
  await editor.press('Enter');
  await editor.click('li p');
  await editor.type('before');
  expect(await editor.body()).toBe(listOf('before', hidden(A, 'Lima'), 'after'));
});

test('a column pasted over a hidden one keeps its cards, and a removed row gives none away', async ({
  editor,
}) => {
  await editor.show(tableOf([[hidden(A, 'one')], [hidden(B, 'two')], ['three']]));
  await editor.select('one', 'end');
  await editor.paste({ html: tableOf([['uno'], ['dos']]) });
  expect(await editor.body()).toBe(tableOf([[hidden(A, 'uno')], [hidden(B, 'dos')], ['three']]));
  await editor.send({ type: 'editTable', edit: 'removeRow' });
  expect(await editor.body()).toBe(tableOf([[hidden(A, 'uno')], ['three']]));
});
