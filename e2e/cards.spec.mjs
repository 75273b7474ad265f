import fc from 'fast-check';
import { notionsWithParts } from '../test/hiddenParts.mjs';
import { notion, NOW, quizOn, tableOf } from '../test/records.mjs';
import { newEmail } from '../test/server.mjs';
import { setClock } from './clock.mjs';
import { expect, test } from './test.mjs';

const CAPITALS = { France: 'Paris', Peru: 'Lyma', India: 'New Delhi', Kenya: 'Nairobi' };
const TABLE = tableOf([['Country', 'Capital'], ...Object.entries(CAPITALS)]).replace(
  /<td>(<p>(Country|Capital)<\/p>)<\/td>/g,
  '<th>$1</th>',
);

const askedCountry = app => app.article.locator('tr:has(.asked) td').first();

/** Makes four cards, forgets Peru's and corrects its text. The others are known. */
async function studyCapitals(app) {
  await app.openNotion('Capitals');
  await app.press('Edit');
  await app.body.getByText('Lyma').click();
  await app.press('Hide', 'Whole column');
  await app.save();
  await app.open('/');
  await app.press('Review 4 due');

  const asked = [];
  for (let card = 1; card <= 4; card++) {
    await expect(app.text(`Card ${card} of 4`)).toBeVisible();
    await expect(app.article.locator('.cover')).toHaveCount(4);
    await expect(app.article).not.toContainText(/Paris|Lyma|Lima|Delhi|Nairobi/);
    const country = await askedCountry(app).textContent();
    asked.push(country);
    await app.press('Show answer');
    await expect(app.article.locator('[data-hidden]')).toHaveText([CAPITALS[country]]);
    if (country === 'Peru') {
      await app.press('Edit');
      await app.body.getByText('Lyma').dblclick();
      await app.page.keyboard.type('Lima');
      await app.save();
      await expect(app.article.locator('[data-hidden]')).toHaveText(['Lima']);
    }
    await app.press(country === 'Peru' ? 'Forgot' : 'Knew it');
  }
  expect(asked.sort()).toEqual(Object.keys(CAPITALS).sort());
  await expect(app.text(/^3 of 4$/)).toBeVisible();
}

/** A day later only the forgotten card is due, with its corrected text. */
async function expectHistories(app) {
  await setClock(app.page, '2027-03-11T12:00:00Z');
  await app.open('/');
  await app.press('Review 1 due');
  await expect(askedCountry(app)).toHaveText('Peru');
  await app.press('Show answer');
  await expect(app.article.locator('[data-hidden]')).toHaveText(['Lima']);
}

test('a table’s four cards keep their histories through an edit and a backup', async ({ app }) => {
  await app.seed({ notions: [notion('Capitals', { bodyHtml: TABLE })] });
  await studyCapitals(app);
  const backup = await app.downloadBackup();

  await app.press('Delete my data');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.press('Delete everything');
  await expect(app.text('Your data was deleted')).toBeVisible();
  await app.open('/settings');
  await app.pickFile(Buffer.from(JSON.stringify(backup)));
  await expect(app.text(/^Restored/)).toBeVisible();
  await expectHistories(app);
});

test('a reverse card has its title nowhere before it is revealed', async ({ app, page }) => {
  const bodyHtml = '<p>In osmosis, water crosses a membrane.</p>';
  const osmosis = notion('Osmosis', { localDate: '2027-03-09', bodyHtml, bothWays: true });
  await app.seed({ notions: [osmosis], quizzes: [quizOn('2027-03-09', [osmosis, 'knew'])] });
  await app.press('Review 1 due');
  await expect(app.article).toHaveText('In ?, water crosses a membrane.');
  await expect(app.article).toHaveCSS('text-align', 'center');
  expect(await page.getByRole('main').ariaSnapshot()).not.toMatch(/osmosis/i);

  await app.text('Uncategorized').click({ delay: 500 });
  await expect(page.getByRole('heading', { name: 'Osmosis' })).toBeVisible();
  await expect(app.article).toHaveText('In osmosis, water crosses a membrane.');
});

test('a title of one long word wraps inside the card', async ({ app, page }) => {
  const title = 'Dichlorodiphenyltrichloroethane';
  await page.setViewportSize({ width: 320, height: 568 });
  await app.seed({ notions: [notion(title)] });
  await app.press('Review 1 due');
  const heading = page.getByRole('heading', { name: title });
  await expect(heading).toBeInViewport({ ratio: 1 });
  expect(await heading.evaluate(text => text.scrollWidth - text.clientWidth)).toBe(0);
});

test('a double tap on Review reveals nothing, and a later tap on the card does', async ({
  app,
  page,
}) => {
  await app.seed({ notions: [notion('Osmosis', { bodyHtml: '<p>Water</p>' })] });
  await app.button('Review 1 due').hover();
  const [x, y] = await app.centerOf(app.button('Review 1 due'));
  // The taps carry their own times, so a slow machine cannot stretch the gap.
  const cdp = await page.context().newCDPSession(page);
  const start = Date.now();
  async function tapAt(ms) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      const event = { type, x, y, button: 'left', clickCount: 1, timestamp: (start + ms) / 1000 };
      await cdp.send('Input.dispatchMouseEvent', event);
    }
  }

  await tapAt(0);
  await expect(app.button('Show answer')).toBeVisible();
  await tapAt(300);
  await page.waitForTimeout(600);
  await expect(app.button('Show answer')).toBeVisible();
  await tapAt(900);
  await expect(app.article).toHaveText('Water');
});

test('their histories reach a second device, and so does an Undo', async ({ newDevice }) => {
  const email = newEmail();
  const [first, second] = [await newDevice(), await newDevice()];
  for (const app of [first, second]) {
    await setClock(app.page, NOW);
    await app.goTo('/');
    await app.signIn(email, { isNew: app === first });
    await expect(app.streak).toBeVisible();
  }
  await first.seed({ notions: [notion('Capitals', { bodyHtml: TABLE })] });
  await studyCapitals(first);
  await expect(second.text('All done for today.')).toBeVisible();

  await first.press('Undo');
  await expect(second.button('Review 1 due')).toBeVisible();
  const country = await askedCountry(first).textContent();
  await first.press('Show answer', country === 'Peru' ? 'Forgot' : 'Knew it');
  await expect(second.text('All done for today.')).toBeVisible();
  await expectHistories(second);
});

/** All that a screen reader can reach. */
const spoken = async app =>
  (await app.page.getByRole('main').ariaSnapshot()) + (await app.article.ariaSnapshot());

test('a screen reader meets no answer on a front, in the title or the body', async ({ app }) => {
  const seed = Number(process.env.SEED ?? 1);
  const inWords = notionsWithParts.filter(({ bodyHtml }) => !bodyHtml.includes('data-latex'));
  const samples = fc.sample(inWords, { numRuns: 8, seed });
  await app.seed({
    notions: samples.map(({ title, bodyHtml, parts }, at) =>
      notion(title, {
        ...{ bodyHtml, localDate: `2027-03-0${at + 1}` },
        stopped: parts.slice(1).map(({ part }) => part),
      }),
    ),
  });
  await app.press(/^Review/);
  for (const [at, { parts }] of samples.entries()) {
    await expect(app.text(`Card ${at + 1} of 8`)).toBeVisible();
    await expect(app.article.getByRole('img', { name: 'The part to recall' })).toBeVisible();
    expect((await spoken(app)).toLowerCase()).not.toContain(parts[0].word);
    await app.page.keyboard.press('Space');
    await expect.poll(() => spoken(app)).toContain(parts[0].word);
    await app.page.keyboard.press('2');
  }
});

test('an answer line asks without the title, and keeps the card’s history as it comes and goes', async ({
  app,
}) => {
  const valves = notion('Valves', { localDate: '2027-03-01', bodyHtml: '<p>Two cusps?</p>' });
  await app.seed({ notions: [valves], quizzes: [quizOn('2027-03-01', [valves, 'knew'])] });
  await app.press(/^Review/, 'Edit');
  await app.body.getByText('Two cusps?').click();
  await app.page.keyboard.press('End');
  await app.press('Answer line');
  await expect(app.button('Answer line')).toHaveAttribute('aria-pressed', 'true');
  await app.page.keyboard.type('Mitral');
  await app.save();

  await expect(app.article).toHaveText('Two cusps?');
  expect(await spoken(app)).not.toMatch(/Valves|Mitral/);
  await app.press('Show answer');
  await expect(app.article).toHaveText('Two cusps?Mitral');
  await expect(app.page.getByRole('heading', { name: 'Valves' })).toBeVisible();
  await app.press('Knew it', 'Done');
  const bodyHtml = '<p>Two cusps?</p><hr data-type="answer-line"><p>Mitral</p>';
  expect((await app.downloadBackup()).notions).toMatchObject([{ bodyHtml, bodyFormat: 3 }]);

  await app.open('/notions');
  await expect(app.rows).toContainText('Two cusps? · Mitral');
  await app.rows.click();
  await app.press('Edit');
  await expect(app.body.getByRole('separator')).toBeVisible();
  await app.press('Answer line');
  await expect(app.body.getByRole('separator')).toBeHidden();
  await app.save();
  await expect(app.text(/Reviewed 2 times/)).toBeVisible();
  expect((await app.downloadBackup()).notions).toMatchObject([{ bodyFormat: 2 }]);
});

test('at 320 points a far cell is asked beside its row’s name, under its header', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const rows = Array.from({ length: 10 }, (_, row) =>
    Array.from({ length: 10 }, (__, column) => `Electroencephalography ${row}-${column}`),
  );
  rows[8][7] = '<span data-hidden="aaaaaaaa">Far</span>';
  await app.seed({ notions: [notion('Wide', { bodyHtml: tableOf(rows) })] });
  await app.press(/^Review/);
  for (const seen of [
    app.article.getByRole('img'),
    ...['8-0', '0-7'].map(at => app.article.getByText(at)),
  ]) {
    await expect(seen).toBeInViewport({ ratio: 0.99 });
  }
});

test('Import previews the cards that a quiz will ask', async ({ app, page }) => {
  await app.open('/import');
  await app.field('Rows').fill('piano\tthe piano\n{{c1::Canberra}} is in {{c2::Australia}}\t');
  await app.press('Preview', 'Next notion');
  await expect(app.article.locator('p')).toHaveText([
    '? is in Australia',
    'Canberra is in Australia',
  ]);
  await app.press('Show its card 2 of 2');
  await expect(app.article.locator('p').first()).toHaveText('Canberra is in ?');
  await page.getByRole('switch', { name: 'Both ways' }).click();
  await app.press('Next notion', 'Show its card 2 of 2');
  await expect(app.article).toHaveText('the piano');
});
