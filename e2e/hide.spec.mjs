import { inlineMath, notion, tableOf } from '../test/records.mjs';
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
  await app.press('Hide');
  await app.closeFormula('Done');
  await page.keyboard.type('holds');
  await expect(app.text('1 card')).toBeVisible();
  await app.save();
  const { bodyHtml } = (await app.downloadBackup()).notions[0];
  expect(bodyHtml.replace(/hidden="\w+"/, 'hidden="id"')).toBe(
    `<p>Ohm: ${hidden('id', inlineMath('V=IR'))}holds</p>`,
  );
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

test('keys reach the app while a body that is read has the focus', async ({ app, page }) => {
  await app.seed({ notions: [notion('Facts', { bodyHtml: '<p>Text</p>' })] });
  await app.openNotion('Facts');
  await page.evaluate(() => {
    window.keys = [];
    addEventListener('keydown', ({ key }) => window.keys.push(key));
  });
  await app.article.getByText('Text').click();
  await page.keyboard.type(' 2');
  await expect.poll(() => page.evaluate(() => window.keys)).toEqual([' ', '2']);
});

test('a plain first row can be left out of a column', async ({ app }) => {
  await edit(app, CAPITALS.replaceAll('th>', 'td>'));
  await app.body.getByText('Lima').click();
  await app.press('Hide');
  await expect(app.button('Whole column')).toBeVisible();
  await app.press('Below the first row');
  await expect(partsIn(app)).toHaveText(['Paris', 'Lima', 'New Delhi', 'Nairobi']);
});

test('Hide goes by the present cursor, which the app has not yet heard of', async ({ app }) => {
  await edit(app, `<p>Some words</p>${CAPITALS}`);
  await select(app, 'Lima', 1);
  await expect(app.button('Next cell')).toBeVisible();
  // As on a busy machine, where the browser's word of the move is still waiting its turn.
  await app.body.evaluate(body => {
    addEventListener('selectionchange', event => event.isTrusted && event.stopPropagation(), true);
    getSelection().collapse(body.querySelector('p').firstChild, 7);
  });
  await app.press('Hide');
  await expect(partsIn(app)).toHaveText(['words']);
});

test('a hidden cell that is saved empty makes no card, and has its history back once filled', async ({
  app,
  page,
}) => {
  const rows = [
    ['Peru', hidden('aaaaaaaa', 'Lima')],
    ['Kenya', hidden('bbbbbbbb', 'Nairobi')],
  ];
  await app.seed({ notions: [notion('Facts', { bodyHtml: tableOf(rows) })] });
  await app.tab('Quiz');
  await app.press('Start', 'Show answer', 'Knew it', 'Show answer', 'Knew it', 'Done');
  await app.openNotion('Facts');
  await app.press('Edit');
  await select(app, 'Lima');
  await page.keyboard.press('Backspace');
  await app.save();
  await expect(app.text(/^Makes 1 card/)).toBeVisible();

  await app.press('Edit');
  await app.body.locator('td').nth(1).click();
  await page.keyboard.type('Lima, on the coast');
  await app.save();
  await expect(app.text(/^Makes 2 cards/)).toBeVisible();
  await app.open('/');
  await expect(app.streak).toBeVisible();
  await expect(app.text(/\d+ (cards? )?due/)).toBeHidden();
  const { notions, quizAnswers } = await app.downloadBackup();
  rows[0][1] = hidden('aaaaaaaa', 'Lima, on the coast');
  expect(notions).toMatchObject([{ bodyHtml: tableOf(rows), bodyFormat: 2 }]);
  expect(quizAnswers.map(({ part }) => part).sort()).toEqual(['aaaaaaaa', 'bbbbbbbb']);
});
