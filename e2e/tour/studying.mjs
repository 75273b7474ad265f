import { expect } from '@playwright/test';
import { category, imported } from '../../test/records.mjs';
import { journal, only } from './journal.mjs';
import { monthsOfStudy } from './months.mjs';

export async function studying(app, stop) {
  async function turnCard(name, answer) {
    await expect(app.button('Show answer')).toBeEnabled();
    await stop(`${name}-front`, app.button('Show answer'));
    await app.press('Show answer');
    await expect(app.button('Knew it')).toBeEnabled();
    await stop(`${name}-back`, app.article);
    await app.press(answer);
  }

  await app.seed(only('Photosynthesis'));
  await app.press('Review 1 due');
  await turnCard('card', 'Knew it');
  await stop('quiz-result-known', app.text('You knew every card.'));
  await app.press('Done');
  await stop('calendar-done', app.text('All done for today.'));

  const [osmosis] = only('Osmosis').notions;
  await app.seed({
    notions: [{ ...osmosis, categoryId: null, bothWays: true, stopped: ['whole'] }],
  });
  await app.press('Review 1 due');
  await turnCard('card-reverse', 'Knew it');
  await expect(app.button('Done')).toBeEnabled();

  await app.seed(only('Être in the present'));
  await app.press('Review 4 due');
  await turnCard('card-hidden', 'Forgot');
  await expect(app.text('Card 2 of 4')).toBeVisible();
  await app.press('Quit quiz');
  await expect(app.button('Done')).toBeEnabled();
  await stop('quiz-result', app.rows);

  await app.seed(journal);
  await app.tab('Quiz');
  await stop('quiz-setup', app.text(/cards due/));
  await app.press('Start');
  await expect(app.button('Show answer')).toBeVisible();
  await app.open('/');
  await stop('calendar-resume', app.button(/^Resume quiz/));
}

export async function planning(app, stop) {
  await app.seed(monthsOfStudy(40));
  await stop('calendar-studied', app.page.getByTestId('study-run'));
  await app.page.getByRole('switch', { name: 'Remembered' }).click();
  await app.press('Previous month');
  await stop('calendar-remembered', app.text(/% of February$/));
  await app.page
    .getByRole('button', { name: /still remembered/ })
    .first()
    .click();
  await stop('day-remembered', app.text(/still remembered$/));

  const anatomy = category('Anatomy', { examOn: '2027-03-22' });
  await app.seed({ categories: [anatomy], notions: imported(40, { categoryId: anatomy.id }) });
  await app.tab('Settings');
  await app.field('New cards a day').fill('0');
  await app.field('Cards a day').fill('1');
  await stop('settings-limits', app.alert);
  await app.tab('Calendar');
  await stop('calendar-exam', app.button(/cards a day$/));
  await app.press('Review 1 due', 'Show answer', 'Forgot');
  await expect(app.button('Done')).toBeEnabled();
  await stop('quiz-result-day-done', app.button('Keep going'));
  await app.press('Done');
  await stop('calendar-keep-going', app.text('All done for today.'));

  await app.open('/categories');
  await app.press(/^Anatomy/);
  await app.button('Remove date').scrollIntoViewIfNeeded();
  await stop('category-exam', app.button('Remove date'));
  await app.open('/import');
  await app.field('Rows').fill('la tibia,shinbone\nla rótula,kneecap');
  await app.press('Preview');
  await stop('import-behind', app.text(/^They follow/));
}
