import { category, notion, quizOn } from '../test/records.mjs';
import { setClock } from './clock.mjs';
import { expect, test } from './test.mjs';

const cards = (...titles) =>
  titles.map(title => notion(title, { bodyHtml: `<p>Back of ${title}</p>` }));

test('without notions, Start is disabled and says why', async ({ app }) => {
  await app.open('/quiz');
  await expect(app.text('Add notions to build a quiz.')).toBeVisible();
  await expect(app.button('Start')).toBeDisabled();
});

test('"Knew it" at box 2 makes the card due in four days, and then in eight', async ({
  app,
  page,
}) => {
  const card = notion('Osmosis', { localDate: '2027-03-01' });
  await app.seed({ notions: [card], quizzes: [quizOn('2027-03-02', [card, 'knew'])] });

  for (const [lastDayOff, dueDay] of [
    ['13', '14'],
    ['21', '22'],
  ]) {
    await app.open('/quiz');
    await app.press('Start', 'Show answer', 'Knew it', 'Done');
    for (const [day, due] of [
      [lastDayOff, '0 cards due'],
      [dueDay, '1 card due'],
    ]) {
      await setClock(page, `2027-03-${day}T12:00:00Z`);
      await app.open('/quiz');
      await expect(app.text(due)).toBeVisible();
    }
  }
});

test('a quiz survives a reload, ends in a score, and retries the forgotten', async ({
  app,
  page,
}) => {
  await app.seed({ notions: cards('A', 'B', 'C') });
  await app.tab('Quiz');
  await expect(app.text('This quiz will have 3 cards.')).toBeVisible();
  await app.press('Start', 'Show answer');
  await expect(app.article).toHaveText('Back of A');
  await app.press('Knew it');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '33');
  await page.reload();
  await app.press('Show answer', 'Forgot', 'Show answer', 'Knew it');
  await expect(app.text(/^2 of 3$/)).toBeVisible();

  await app.rows.click();
  await expect(app.text(/Reviewed 1 time$/)).toBeVisible();
  await app.press('Back', 'Retry forgotten', 'Show answer');
  await expect(app.article).toHaveText('Back of B');
  await app.press('Knew it', 'Done');
  await expect(app.streak).toBeVisible();
});

test('a double tap only reveals, or answers once, with no glimpse of the next back', async ({
  app,
}) => {
  await app.seed({ notions: cards('A', 'B') });
  await app.tab('Quiz');
  await app.press('Start');
  await app.doubleTap('Show answer');
  await expect(app.article).toHaveText('Back of A');
  await app.article.evaluate(article => {
    window.seen = '';
    new MutationObserver(() => (window.seen += article.textContent)).observe(article, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });

  await app.doubleTap('Knew it');
  await expect(app.text('Card 2 of 2')).toBeVisible();
  await expect(app.button('Show answer')).toBeVisible();
  expect(await app.frame.locator('body').evaluate(() => window.seen)).toBe('');

  await app.press('Show answer');
  await app.doubleTap('Knew it');
  await expect(app.text('You knew every card.')).toBeVisible();
  expect((await app.downloadBackup()).quizAnswers).toHaveLength(2);
});

test('the deck follows the chosen categories, size and source', async ({ app, page }) => {
  const [law, art, empty] = ['Law', 'Art', 'Empty'].map(name => category(name));
  const laws = [...'123456'].map(title => notion(title, { categoryId: law.id }));
  await app.seed({
    categories: [law, art, empty],
    notions: [...laws, notion('Oil', { categoryId: art.id })],
  });
  await app.tab('Quiz');
  await page.getByRole('checkbox', { name: 'Empty' }).click();
  await expect(app.button('Start')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Law' }).click();
  await expect(app.text('6 cards due')).toBeVisible();
  await app.choose('5');
  await app.choose('Random');
  await app.press('Start', 'Quit quiz');
  await expect(app.button('Start')).toBeVisible();

  const [quiz] = (await app.downloadBackup()).quizSessions;
  expect(quiz).toMatchObject({ mode: 'random', size: 5, status: 'abandoned' });
  expect(laws.filter(({ id }) => quiz.notionIds.includes(id))).toHaveLength(5);
});
