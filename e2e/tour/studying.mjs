import { expect } from '@playwright/test';
import { journal, only } from './journal.mjs';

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
