import { category, notion, quizOn, TODAY } from '../test/records.mjs';
import { setClock } from './clock.mjs';
import { expect, test } from './test.mjs';

const cards = (...titles) =>
  // Each on a day of its own, which fixes their order.
  titles.map((title, at) =>
    notion(title, { localDate: `2027-03-0${at + 1}`, bodyHtml: `<p>Back of ${title}</p>` }),
  );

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
  await expect(page.getByRole('checkbox', { name: 'Law' })).toHaveAccessibleDescription('6 due');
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

test('the set-up is remembered, and "All due" asks only what is due', async ({ app, page }) => {
  const law = category('Law');
  const [known, ...due] = cards('A', 'B', 'C').map(card => ({ ...card, categoryId: law.id }));
  await app.seed({
    categories: [law],
    notions: [known, ...due, notion('Loose')],
    quizzes: [quizOn(TODAY, [known, 'knew'])],
  });
  await app.tab('Quiz');
  await page.getByRole('checkbox', { name: 'Law' }).click();
  await app.choose('All due');
  await app.press('Start');
  await expect(app.text('Card 1 of 2')).toBeVisible();
  await app.press('Show answer', 'Knew it', 'Show answer', 'Knew it', 'Done');

  await app.open('/quiz');
  await expect(page.getByRole('radio', { name: 'All due' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Law' })).toBeChecked();
  await expect(app.text(/^Nothing is due/)).toBeVisible();
  await expect(app.button('Start')).toBeDisabled();
});

test('the reason why an empty category far down cannot start is in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const categories = Array.from({ length: 20 }, (_, at) => category(`Subject ${at}`));
  await app.seed({ categories, notions: cards('A') });
  await app.tab('Quiz');
  await page.getByRole('checkbox', { name: 'Subject 19' }).click();
  await expect(app.text('Add notions to build a quiz.')).toBeInViewport({ ratio: 1 });
});

test('Continue goes on with what is still due, and no further', async ({ app }) => {
  await app.seed({ notions: cards(...'ABCDEFG') });
  await app.tab('Quiz');
  await app.choose('5');
  await app.press('Start');
  for (let card = 0; card < 5; card++) await app.press('Show answer', 'Knew it');
  await expect(app.text('2 cards still due')).toBeVisible();
  await app.press('Continue');
  await expect(app.text('Card 1 of 2')).toBeVisible();
  await app.press('Show answer', 'Knew it', 'Show answer', 'Knew it');
  await expect(app.text('You knew every card.')).toBeVisible();
  await expect(app.button('Continue')).toBeHidden();
});

test('Back shows the result, and an unfinished quiz can be resumed', async ({ app, page }) => {
  await app.seed({ notions: cards('A', 'B', 'C') });
  await app.press('Review 3 due', 'Show answer', 'Knew it');
  await expect(app.text('Card 2 of 3')).toBeVisible();
  await page.goBack();
  await expect(app.text('1 of 1, 2 not asked')).toBeVisible();
  await expect(app.text('You knew every card.')).toBeHidden();
  await expect(page).toHaveURL(/result$/);
  await app.press('Continue');
  await expect(app.text('Card 2 of 3')).toBeVisible();

  await app.press('Quit quiz', 'Done');
  await app.tab('Quiz');
  await app.press('Resume quiz 2 cards left');
  await expect(app.text('Card 2 of 3')).toBeVisible();
});

test('the score outlasts a retry that is quit at once, and a deleted notion', async ({ app }) => {
  await app.seed({ notions: cards('A', 'B') });
  await app.press('Review 2 due', 'Show answer', 'Forgot', 'Show answer', 'Knew it');
  await app.press('Retry forgotten', 'Quit quiz');
  await expect(app.text(/^1 of 2$/)).toBeVisible();
  await app.rows.click();
  await app.press('Delete', 'Delete notion');
  await expect(app.text('You forgot 1 card.')).toBeVisible();
  await expect(app.button('Retry forgotten')).toBeHidden();
  await expect(app.text(/^1 of 2$/)).toBeVisible();
});

test('a card can be edited, stopped and taken back, also from the result', async ({ app }) => {
  await app.seed({ notions: cards('A', 'B') });
  await app.press('Review 2 due');
  await expect(app.button('Undo')).toBeDisabled();
  await app.press('Show answer', 'Edit');
  await app.body.fill('Corrected');
  await app.save();
  await expect(app.article).toHaveText('Corrected');

  await app.press('Forgot');
  await expect(app.text('Card 2 of 2')).toBeVisible();
  await app.press('Stop quizzing this');
  await expect(app.text(/^0 of 1$/)).toBeVisible();
  await app.press('Undo');
  await expect(app.text('Card 2 of 2')).toBeVisible();
  await app.press('Undo');
  await expect(app.text('Card 1 of 2')).toBeVisible();
  await app.press('Show answer', 'Knew it', 'Show answer', 'Knew it');
  await expect(app.text(/^2 of 2$/)).toBeVisible();
});

test('keys turn, answer and undo, from inside the card too, but not in the editor', async ({
  app,
  page: { keyboard },
}) => {
  await app.seed({ notions: cards('A', 'B') });
  await app.press('Review 2 due');
  await expect(app.button('Show answer')).toBeVisible();
  await keyboard.press('2');
  await keyboard.press('Space');
  await app.article.getByText('Back of A').click();
  await keyboard.press('1');
  await expect(app.text('Card 2 of 2')).toBeVisible();
  await app.press('Undo');
  await expect(app.text('Card 1 of 2')).toBeVisible();
  await keyboard.press('Space');
  await app.press('Edit');
  await app.field('Title').pressSequentially('u 12');
  await app.save();

  await keyboard.press('2');
  await expect(app.text('Card 2 of 2')).toBeVisible();
  await keyboard.press('Space');
  await expect(app.button('Forgot')).toBeVisible();
  await keyboard.press('1');
  await expect(app.text(/^1 of 2$/)).toBeVisible();
  await keyboard.press('u');
  await expect(app.text('Card 2 of 2')).toBeVisible();
});

test('Space turns the first card from the moment it is there', async ({ app, page }) => {
  await app.seed({ notions: cards('A') });
  // Before the browser's next frame, while the button that began the quiz still has the focus.
  await page.evaluate(() => {
    new MutationObserver((_, observer) => {
      if (!document.body.textContent.includes('Show answer')) return;
      observer.disconnect();
      const space = { key: ' ', code: 'Space', bubbles: true, cancelable: true };
      document.activeElement.dispatchEvent(new KeyboardEvent('keydown', space));
    }).observe(document.body, { childList: true, subtree: true });
  });
  await app.press('Review 1 due');
  await expect(app.article).toHaveText('Back of A');
});

test('a double tap on Stop or on Undo moves one card, and no answer makes no score', async ({
  app,
}) => {
  await app.seed({ notions: cards('A', 'B', 'C') });
  await app.press('Review 3 due');
  await app.button('Stop quizzing this').click({ trial: true });
  await app.doubleTap('Stop quizzing this');
  await expect(app.text('Card 1 of 2')).toBeVisible();
  await app.press('Show answer');
  await expect(app.article).toHaveText('Back of B');
  await app.press('Stop quizzing this');
  await expect(app.text('Card 1 of 1')).toBeVisible();
  await app.doubleTap('Undo');
  await expect(app.text('Card 1 of 2')).toBeVisible();
  await app.press('Show answer');
  await expect(app.article).toHaveText('Back of B');

  await app.press('Stop quizzing this');
  await expect(app.text('Card 1 of 1')).toBeVisible();
  await app.press('Stop quizzing this');
  await expect(app.text('No cards were answered.')).toBeVisible();
  await expect(app.text('0 of 0')).toBeHidden();
});

test('stopping a direction names it, and the other is not due', async ({ app }) => {
  await app.seed({ notions: [notion('chien', { bodyHtml: '<p>dog</p>', bothWays: true })] });
  await app.press('Review 1 due', 'Stop quizzing this');
  await expect(app.text(/^“Title to body” is stopped/)).toBeVisible();
  await app.open('/quiz');
  await expect(app.text('0 cards due')).toBeVisible();
});

test('a quit quiz goes on after a retry, and home offers it if the app closes then', async ({
  app,
}) => {
  await app.seed({ notions: cards('A', 'B', 'C') });
  await app.press('Review 3 due', 'Show answer', 'Forgot');
  await expect(app.text('Card 2 of 3')).toBeVisible();
  await app.press('Quit quiz', 'Retry forgotten', 'Show answer', 'Knew it');
  await expect(app.text('2 cards left in this quiz')).toBeVisible();
  await app.press('Continue', 'Show answer', 'Knew it');
  await expect(app.text('Card 3 of 3')).toBeVisible();
  await app.open('/');
  await expect(app.button('Resume quiz 1 card left')).toBeVisible();
});
