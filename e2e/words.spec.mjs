import { category, notion } from '../test/records.mjs';
import { expect, test } from './test.mjs';
import { addVoices } from './voices.mjs';

const NUMBERS = 'un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze'.split(
  ' ',
);

/** A title, its body, what is typed, and the verdict. With `reverse`, the title is what is asked. */
const PAIRS = [
  ['café', 'coffee', 'cafe', 'Almost', 'reverse'],
  ['会う', 'to meet, to see', 'To see.', 'Right'],
  ['会う (あう)', 'to meet', 'あう', 'Right', 'reverse'],
  ['un quart', '1 in 4', '1 in 4', 'Right'],
  ['pleine lune', 'full moon', 'full noon', 'Not quite'],
  ['eau', 'water', 'eau', 'Right', 'reverse'],
  ...NUMBERS.map((word, at) => [word, `${at + 1}`, `${at + 1}`, 'Right']),
];

const said = page => page.evaluate(() => window.said.map(({ text }) => text));

async function seedPairs(app, pairs) {
  const [french, japanese] = [
    ['French', 'fr-FR'],
    ['Japanese', 'ja'],
  ].map(([name, language]) => category(name, { language, typesAnswer: true }));
  const notions = pairs.map(([title, body, , , reverse], at) =>
    notion(title, {
      bodyHtml: `<p>${body}</p>`,
      categoryId: (title.startsWith('会') ? japanese : french).id,
      localDate: `2027-02-${String(at + 1).padStart(2, '0')}`,
      ...(reverse && { bothWays: true, stopped: ['whole'] }),
    }),
  );
  await app.seed({ categories: [french, japanese], notions });
}

/** As an input method does: the Enter that ends the composition must not turn the card. */
async function compose(app, text) {
  const cdp = await app.page.context().newCDPSession(app.page);
  await cdp.send('Input.imeSetComposition', { text, selectionStart: 2, selectionEnd: 2 });
  const enter = { key: 'Enter', code: 'Enter', windowsVirtualKeyCode: 229 };
  await cdp.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', ...enter });
  await cdp.send('Input.insertText', { text });
}

test('twenty word pairs are heard and typed with the keyboard alone', async ({ app, page }) => {
  await addVoices(page, [
    ['fr-FR', false],
    ['fr-CA', true],
    ['ja-JP', true],
  ]);
  await seedPairs(app, PAIRS);
  await app.button(/^Review/).press('Enter');

  for (const [at, [title, , typed, verdict, reverse]] of PAIRS.entries()) {
    await expect(app.text(`Card ${at + 1} of 20`)).toBeVisible();
    await expect(app.field('Your answer')).toBeFocused();
    await expect.poll(() => said(page)).toHaveLength(reverse ? at : at + 1);
    await (typed === 'あう' ? compose(app, typed) : page.keyboard.type(typed));
    await expect(app.field('Your answer')).toHaveValue(typed);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('status')).toContainText(verdict);
    await expect.poll(async () => (await said(page)).slice(at)).toEqual([title]);
    await page.keyboard.press('Enter');
  }
  await expect(app.text(/^19 of 20/)).toBeVisible();
  expect(await page.evaluate(() => window.said.every(voice => voice.localService))).toBe(true);
});

test('keys listen and overrule a verdict, and Enter on a button is that button’s', async ({
  app,
  page,
}) => {
  await addVoices(page, [['fr-FR', true]]);
  await seedPairs(app, PAIRS.slice(3, 5));
  await app.press(/^Review/);
  await app.field('Your answer').fill('a quarter');
  await page.keyboard.press('Enter');
  await page.keyboard.press('l');
  await expect.poll(() => said(page)).toEqual(['un quart', 'un quart']);
  await page.keyboard.press('2');
  await expect(app.text('Card 2 of 2')).toBeVisible();
  await app.field('Your answer').fill('sun');
  await page.keyboard.press('Enter');
  await app.button('Knew it').press('Enter');
  await expect(app.text(/^2 of 2/)).toBeVisible();
});

test('a voice that sends text to a server is never used', async ({ app, page }) => {
  await addVoices(page, [
    ['fr-FR', false],
    ['en-US', true],
  ]);
  await seedPairs(app, PAIRS.slice(3, 4));
  await app.openNotion('un quart');
  await app.press('Listen');
  await expect(app.text(/no offline voice for French/)).toBeVisible();
  expect(await said(page)).toEqual([]);
});
