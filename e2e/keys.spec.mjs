import { inlineMath, notion } from '../test/records.mjs';
import { expect, test } from './test.mjs';

const [SAVE, ANOTHER, HIDE, MATH] = ['Enter', 'Shift+Enter', 'Shift+1', 'Shift+2'].map(
  keys => `Control+${keys}`,
);

/** The stored notions by title, with `?` for each part's id. */
async function savedTexts(app) {
  await expect(app.button('Save')).toBeHidden();
  const { notions } = await app.downloadBackup();
  return Object.fromEntries(
    notions.map(({ title, bodyHtml }) => [title, bodyHtml.replace(/ data-hidden="\w+"/g, ' ?')]),
  );
}

test('notions are written, hidden in and saved with no pointer', async ({ app, page }) => {
  const { keyboard } = page;
  const [title, latex] = [app.field('Title'), app.field('LaTeX')];
  await app.open('/new');
  await expect(app.text(/^Ctrl\+Enter saves/)).toBeVisible();
  await expect(app.body).toBeVisible();
  await keyboard.type('Peru\n');
  await expect(app.body).toBeFocused();
  await keyboard.type('Lima');
  await keyboard.press(HIDE);
  await keyboard.type(' is big');
  await keyboard.press(ANOTHER);

  await expect(title).toBeFocused();
  await keyboard.type('Ohm');
  await keyboard.press(MATH);
  await expect(latex).toBeFocused();
  await keyboard.type('V=IR');
  await keyboard.press(HIDE);
  await keyboard.press(MATH);
  await expect(latex).toBeHidden();
  await keyboard.type(' or ');
  await keyboard.press(MATH);
  await expect(latex).toBeFocused();
  await keyboard.type('U');
  await keyboard.press(ANOTHER);

  await expect(title).toBeFocused();
  await keyboard.type('Last');
  await keyboard.press(SAVE);
  expect(await savedTexts(app)).toEqual({
    Peru: '<p><span ?>Lima</span> is big</p>',
    Ohm: `<p><span ?>${inlineMath('V=IR')}</span> or ${inlineMath('U')}</p>`,
    Last: '',
  });
});

test('the key for Save leads to a missing title, and adds no line', async ({ app, page }) => {
  await app.startNotion('');
  await page.keyboard.type('Text');
  await page.keyboard.press(SAVE);
  await expect(app.field('Title')).toBeFocused();
  await page.keyboard.type('Named');
  await page.keyboard.press(SAVE);
  expect(await savedTexts(app)).toEqual({ Named: '<p>Text</p>' });
});

test('typing goes on in the body after a refused Save', async ({ app, page }) => {
  await app.startNotion('Long');
  await app.paste({ plain: 'a'.repeat(102_393) });
  await page.keyboard.type('bc');
  await page.keyboard.press(SAVE);
  await expect(app.alert).toHaveText(/at most 100 KB/);
  await page.keyboard.type('d');
  await expect(app.body).toHaveText(/abcd$/);
});

test('AltGr and a sheet keep their keys', async ({ app, page }) => {
  await app.seed({ notions: [notion('Kept', { bodyHtml: '<p>word</p>' })] });
  await app.openNotion('Kept');
  await app.press('Edit');
  await app.body.getByText('word').click();
  await page.keyboard.press('Control+Alt+Shift+1');
  await app.press(/^Change category/, 'New category');
  await app.field('Name').press(HIDE);
  await app.press('Cancel');
  await app.field('Title').press(HIDE);
  await expect(app.body.locator('[data-hidden]')).toHaveText('word');
});

test('no key is lost while the app is busy moving the cursor', async ({ app, page }) => {
  /** The app hears nothing from the page until the text has been typed. */
  async function typeAhead(keys, text) {
    await page.evaluate(() => {
      const [port, waiting] = [window.textPort, []];
      const receive = port.onmessage;
      port.onmessage = event =>
        event.data.includes('pong') ? receive(event) : waiting.push(event);
      window.resume = () => waiting.forEach((port.onmessage = receive));
    });
    await page.keyboard.press(keys);
    await page.keyboard.type(text);
    await page.evaluate(() => window.resume());
  }
  await page.addInitScript(() =>
    addEventListener('message', ({ ports }) => (window.textPort = ports[0])),
  );
  await app.startNotion('First');
  await typeAhead(MATH, 'x^');
  await expect(app.field('LaTeX')).toHaveValue('x^');
  await page.keyboard.type('2');
  await page.keyboard.press(MATH);
  await expect(app.field('LaTeX')).toBeHidden();
  await typeAhead(ANOTHER, 'Sec');
  await expect(app.field('Title')).toHaveValue('Sec');
  await page.keyboard.type('ond');
  await page.keyboard.press(SAVE);
  expect(await savedTexts(app)).toEqual({ First: `<p>${inlineMath('x^2')}</p>`, Second: '' });
});

test('typing at once after "Save and add another" loses no key', async ({ app, page }) => {
  await app.startNotion('Word 0');
  const texts = { 'Word 0': '' };
  for (let count = 1; count <= 5; count++) {
    await app.press('Save and add another');
    await page.keyboard.type(`Word ${count}\n`);
    await page.keyboard.type(`Mot ${count}`);
    texts[`Word ${count}`] = `<p>Mot ${count}</p>`;
  }
  await app.press('Save');
  expect(await savedTexts(app)).toEqual(texts);
});
