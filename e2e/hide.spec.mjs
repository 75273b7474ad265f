import { blockMath, inlineMath, notion, tableOf } from '../test/records.mjs';
import { expect, test } from './test.mjs';

const hidden = (id, html) => `<span data-hidden="${id}">${html}</span>`;
const CAPITALS = tableOf([
  ['Country', 'Capital'],
  ['France', 'Paris'],
  ['Peru', 'Lima'],
  ['India', 'New Delhi'],
  ['Kenya', 'Nairobi'],
]).replace(/<td>(<p>(Country|Capital)<\/p>)<\/td>/g, '<th>$1</th>');

async function edit(app, bodyHtml) {
  await app.seed({ notions: [notion('Facts', { bodyHtml })] });
  await app.openNotion('Facts');
  await app.press('Edit');
  await expect(app.body).toBeVisible();
}

/** Selects `words` or, with an offset, puts the cursor that far into them. */
async function select(app, words, offset) {
  await app.body.focus();
  await app.body.evaluate(
    async (body, [words, offset]) => {
      const texts = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
      while (texts.nextNode() && !texts.currentNode.data.includes(words));
      const text = texts.currentNode;
      const at = text.data.indexOf(words);
      getSelection().setBaseAndExtent(
        text,
        at + (offset ?? 0),
        text,
        at + (offset ?? words.length),
      );
      document.dispatchEvent(new Event('selectionchange'));
    },
    [words, offset],
  );
}

const partsIn = app => app.body.locator('[data-hidden]');
const idsIn = app => partsIn(app).evaluateAll(all => all.map(part => part.dataset.hidden));

test('three taps make four cards of a table, and its header stays', async ({ app }) => {
  await edit(app, CAPITALS);
  await app.body.getByText('Lima').click();
  await app.press('Hide', 'Whole column');
  await expect(partsIn(app)).toHaveText(['Paris', 'Lima', 'New Delhi', 'Nairobi']);
  expect(new Set(await idsIn(app)).size).toBe(4);
  await expect(app.body).toBeFocused();
  await expect(app.text('4 cards')).toBeVisible();
  await expect(app.page.getByRole('switch')).toBeHidden();

  await app.press('Hide', 'Unhide column');
  await expect(partsIn(app)).toHaveCount(0);
  await app.press('Undo');
  await expect(partsIn(app)).toHaveCount(4);
  await app.save();
  await expect(app.text('Makes 4 cards, one for each hidden part.')).toBeVisible();
  await expect(app.article.locator('[data-hidden]')).toHaveCount(4);
});

test('every item becomes a card, and one that was hidden keeps its id', async ({ app }) => {
  await edit(
    app,
    `<ol><li><p>Prophase</p><ul><li><p>condense</p></li></ul></li><li><p>${hidden('aaaaaaaa', 'Meta')}phase <strong>plate</strong></p></li><li><p></p></li></ol>`,
  );
  await select(app, 'Prophase', 2);
  await app.press('Hide', 'Every item');
  await expect(partsIn(app)).toHaveText(['Prophase', 'Metaphase plate']);
  expect((await idsIn(app))[1]).toBe('aaaaaaaa');
});

test('Hide takes the selection or the word at the cursor, and gives it back', async ({ app }) => {
  await edit(app, '<p>The Krebs cycle makes ATP.</p><pre><code>git rebase</code></pre><p></p>');
  await select(app, ' Krebs cycle ');
  await app.press('Hide');
  await expect(partsIn(app)).toHaveCount(1);
  await select(app, 'ATP', 3);
  await app.press('Hide');
  await expect(partsIn(app)).toHaveCount(2);
  await select(app, 'rebase');
  await app.press('Hide');
  await expect.poll(() => partsIn(app).allTextContents()).toEqual(['Krebs cycle', 'ATP', 'rebase']);

  await select(app, 'Krebs', 2);
  await expect(app.button('Hide')).toHaveAttribute('aria-pressed', 'true');
  await app.press('Hide');
  await expect(partsIn(app)).toHaveText(['ATP', 'rebase']);
});

test('with nothing to hide, Hide says how it works', async ({ app }) => {
  await app.startNotion('Empty');
  await app.press('Hide');
  await expect(app.text(/Each hidden part becomes a card/)).toBeVisible();
});

test('a formula is hidden where it is edited, and typing goes on outside it', async ({
  app,
  page,
}) => {
  await edit(app, `<p>Ohm: ${inlineMath('V=IR')}</p>`);
  await app.body.locator('.formula').click();
  await expect(app.field('LaTeX')).toBeVisible();
  await app.press('Hide', 'Done');
  await expect(app.body).toBeFocused();
  await page.keyboard.type('holds');
  await expect(app.text('1 card')).toBeVisible();
  await app.save();
  const { bodyHtml } = (await app.downloadBackup()).notions[0];
  expect(bodyHtml.replace(/hidden="\w+"/, 'hidden="id"')).toBe(
    `<p>Ohm: ${hidden('id', inlineMath('V=IR'))}holds</p>`,
  );
});

test('a formula keeps its card through a correction and a change of layout', async ({ app }) => {
  await edit(app, `<p>Ohm: ${hidden('aaaaaaaa', inlineMath('V=I'))}</p>`);
  await app.body.locator('.formula').click();
  await app.field('LaTeX').fill('V=IR');
  await app.choose('Block');
  await app.press('Done');
  await app.save();
  expect((await app.downloadBackup()).notions[0].bodyHtml).toBe(
    `<p>Ohm: </p>${blockMath('V=IR').replace('">', '" data-hidden="aaaaaaaa">')}`,
  );
});

test('a part keeps its id while it is corrected or retyped', async ({ app, page }) => {
  const { keyboard } = page;
  await edit(app, `<p>${hidden('aaaaaaaa', 'Lyo')}</p><p>In ${hidden('bbbbbbbb', 'Goa')}.</p>`);
  await select(app, 'Lyo', 3);
  await keyboard.type('n is French');
  await select(app, 'Lyon', 0);
  await keyboard.type('Old ');
  await expect(app.body.locator('p').first()).toHaveText('Old Lyon is French');
  await expect(partsIn(app)).toHaveText(['Lyon', 'Goa']);

  await select(app, 'Lyon');
  await keyboard.type('Le Mans');
  await select(app, 'Goa', 3);
  for (let letters = 3; letters > 0; letters--) await keyboard.press('Backspace');
  await keyboard.type('New Delhi');
  await expect(partsIn(app)).toHaveText(['Le Mans', 'New Delhi']);
  expect(await idsIn(app)).toEqual(['aaaaaaaa', 'bbbbbbbb']);
});

test('a part that is moved keeps its id, and a copy gets another', async ({ app, page }) => {
  const { keyboard } = page;
  await edit(app, `<p>Cut ${hidden('aaaaaaaa', 'Paris')} here</p><p>To there</p>`);
  await select(app, 'Paris');
  await keyboard.press('Control+x');
  await select(app, 'there', 0);
  await keyboard.press('Control+v');
  await expect(app.body.locator('p')).toHaveText(['Cut here', 'To Paristhere']);
  expect(await idsIn(app)).toEqual(['aaaaaaaa']);

  await select(app, 'Cut', 0);
  await keyboard.press('Control+v');
  await expect(partsIn(app)).toHaveCount(2);
  const [copy, original] = await idsIn(app);
  expect(original).toBe('aaaaaaaa');
  expect(copy).not.toBe(original);
});

test('words pasted over or into a part join it, and those after it do not', async ({ app }) => {
  await edit(app, `<p>In ${hidden('aaaaaaaa', 'Lyon')}</p>`);
  await select(app, 'Lyon');
  await app.paste({ plain: 'Le Mns' });
  await select(app, 'Mns', 1);
  await app.paste({ html: '<span>a</span>' });
  await select(app, 'Mans', 4);
  await app.paste({ plain: ' they race' });
  await expect(app.body).toHaveText('In Le Mans they race');
  await expect(partsIn(app)).toHaveText(['Le Mans']);
  expect(await idsIn(app)).toEqual(['aaaaaaaa']);
});

test('Markdown pasted over a part keeps its card, and so does its raw text', async ({ app }) => {
  await edit(app, `<p>In ${hidden('aaaaaaaa', 'Lyon')} too</p>`);
  await select(app, 'Lyon');
  await app.paste({ plain: '**Le** Mans' });
  await expect(partsIn(app)).toHaveText(['Le Mans']);
  expect(await idsIn(app)).toEqual(['aaaaaaaa']);
  await app.press('Undo');
  await expect(partsIn(app)).toHaveText(['**Le** Mans']);
});

test('typing after a refused paste makes no new card', async ({ app, page }) => {
  await edit(app, `<p>In ${hidden('aaaaaaaa', 'Lyo')}</p>`);
  await select(app, 'Lyo', 3);
  await app.paste({ html: '<img src="cell.png">' });
  await page.keyboard.type('n');
  await expect(partsIn(app)).toHaveText(['Lyon']);
});

test('a part inside a word with a reading, or a power in code, stays hidden', async ({ app }) => {
  await edit(
    app,
    `<p><ruby>${hidden('aaaaaaaa', '肩')}<rt>かた</rt></ruby> <code>x<sup>${hidden('bbbbbbbb', '2')}</sup></code></p>`,
  );
  await expect(partsIn(app)).toHaveText(['肩かた', '²']);
});

test('a row that is moved keeps its card, and a copy of it is a new one', async ({ app, page }) => {
  const { keyboard } = page;
  const row = ['Peru', hidden('aaaaaaaa', 'Lima')];
  await edit(app, tableOf([row, ['', ''], ['', '']]));
  const cells = app.body.locator('td');
  await app.drag(await app.centerOf(cells.nth(0)), [180, 0]);
  await expect(app.body.locator('.selectedCell')).toHaveCount(2);
  await keyboard.press('Control+x');
  for (const index of [4, 2]) {
    await cells.nth(index).click();
    await expect(app.body.locator('.selectedCell')).toHaveCount(0);
    await keyboard.press('Control+v');
    await expect(cells.nth(index)).toHaveText('Peru');
  }
  await expect(cells).toHaveText(['', '', 'Peru', 'Lima', 'Peru', 'Lima']);
  const [copy, moved] = await idsIn(app);
  expect(moved).toBe('aaaaaaaa');
  expect(copy).not.toBe(moved);
});

test.describe('as a card', () => {
  const bodyHtml = [
    `<p>${hidden('aaaaaaaa', 'O')} and ${hidden('bbbbbbbb', `a <b>much</b> longer ${inlineMath('x')}`)}</p>`,
    blockMath('secret').replace('">', '" data-hidden="cccccccc">'),
    '<p>Filler</p>'.repeat(40),
    tableOf([[...Array(5).fill('Electroencephalography'), hidden('dddddddd', 'Far')]]),
  ].join('');

  /** Shows a card in a notion's view, as the quiz would. */
  const ask = (page, asked) =>
    page.evaluate(message => window.textPort.postMessage(JSON.stringify(message)), {
      type: 'show',
      html: bodyHtml,
      editable: false,
      asked,
    });

  test.beforeEach(async ({ app, page }) => {
    await page.addInitScript(() =>
      addEventListener('message', ({ ports }) => (window.textPort = ports[0])),
    );
    await app.seed({ notions: [notion('Facts', { bodyHtml })] });
    await app.openNotion('Facts');
    await expect(app.article).toContainText('longer');
  });

  test('covers are alike and hold nothing, and only the answer is uncovered', async ({
    app,
    page,
  }) => {
    const covers = app.article.getByRole('img');
    await ask(page, { part: 'aaaaaaaa', revealed: false });
    await expect(covers).toHaveText(['?', '', '', '']);
    await expect(covers.first()).toHaveAccessibleName('The part to recall');
    const widths = await covers.evaluateAll(all => all.map(cover => cover.offsetWidth));
    expect(new Set(widths.slice(0, 3)).size).toBe(1);
    expect(await app.article.innerHTML()).not.toMatch(/longer|katex|secret|Far/);

    await ask(page, { part: 'dddddddd', revealed: true });
    await expect(covers).toHaveCount(3);
    await expect(app.article.getByText('Far')).toBeInViewport({ ratio: 1 });
  });

  test('keys reach the app while the page has the focus', async ({ app, page }) => {
    await page.evaluate(() => {
      window.keys = [];
      addEventListener('keydown', ({ key }) => window.keys.push(key));
    });
    await app.article.getByText('Filler').first().click();
    await page.keyboard.type(' 2');
    await expect.poll(() => page.evaluate(() => window.keys)).toEqual([' ', '2']);
  });
});
