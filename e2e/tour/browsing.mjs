import { expect } from '@playwright/test';
import { category, notion, TODAY } from '../../test/records.mjs';
import { journal } from './journal.mjs';

export async function empty(app, stop) {
  await app.open('/');
  await stop('calendar-empty', app.text('Add your first notion.'));
  await app.tab('Notions');
  await stop('notions-empty', app.text('No notions yet.'));
  await app.press('Categories');
  await stop('categories-empty', app.text('No categories yet.'));
  await app.press('Back');
  await app.tab('Quiz');
  await stop('quiz-empty', app.text('Add notions to build a quiz.'));
  await app.tab('Statistics');
  await stop('statistics-empty', app.text('No data yet.'));
  await app.open('/day/2027-03-03');
  await stop('day-empty', app.text('Nothing added on this day.'));
  await app.press('Add notion', 'Save');
  await stop('editor-empty', app.text('Title required'));
  await app.open('/no-such-page');
  await stop('not-found', app.text('This page does not exist.'));
}

export async function browsing(app, stop) {
  const dialog = app.page.getByRole('dialog');
  await app.seed(journal);
  await stop('calendar', app.button(/^Review \d+ due/));
  await app.day('2027-03-02').click();
  await stop('day-reviewed', app.text(/still remembered/));
  await app.press('Back');
  await app.day(TODAY).click();
  await app.rows.filter({ hasText: 'Photosynthesis' }).click();
  await stop('notion', app.frame.locator('.katex'));
  await app.press(/^Change category/);
  await stop('category-picker', dialog);
  await app.press('New category');
  await stop('category-picker-new', app.field('Name'));
  await app.press('Cancel', 'Delete');
  await stop('notion-delete', app.button('Delete notion'));
  await app.press('Cancel', 'Back');
  await app.rows.filter({ hasText: 'Être' }).click();
  await stop('notion-hidden', app.article.locator('[data-hidden]'));
  await app.press(/Next review/);
  await stop('notion-cards', dialog);
  await app.page.keyboard.press('Escape');
  await app.press('Back', 'Back');

  await app.tab('Statistics');
  await stop('statistics', app.text('Added this week'));
  await app.text('What I remember').evaluate(heading => heading.scrollIntoView());
  await stop('statistics-memory', app.text('Most forgotten'));
  await app.choose('Month');
  await stop('statistics-month', app.text('Added this month'));
  await app.choose('Year');
  await stop('statistics-year', app.text('Added this year'));

  await app.tab('Notions');
  await stop('notions', app.rows);
  await app.press('Categories');
  await stop('categories', app.button('Actions for Maths'));
  await app.press('Actions for Maths');
  await stop('category-actions', app.button('Move up'));
  await app.press('Delete');
  await expect(app.button('Delete notions too')).toBeEnabled();
  await stop('category-delete', app.button('Delete notions too'));
  await app.press('Cancel', 'New category');
  await stop('category-form', app.field('Name'));
  await app.press('Cancel', 'Back');
  await app.press('Select');
  await app.rows.first().click();
  await stop('selecting', app.text('1 selected'));
  await app.press('Move');
  await stop('selecting-move', app.text('Move 1 notion to'));
  await app.press('Cancel', 'Delete');
  await stop('selecting-delete', app.button('Delete 1 notion'));
  await app.press('Cancel', 'Stop');
  await stop('notions-stopped', app.rows.filter({ hasText: 'Stopped' }));
  await app.page.getByPlaceholder('Search').fill('the');
  await stop('search', app.text(/^10 notions$/));

  await app.seed({
    categories: Array.from({ length: 50 }, (_, at) => category(`Chapter ${at + 1}`)),
    notions: [notion('Osmosis (conflict copy)', { bodyHtml: '<p>Water moves.</p>' })],
  });
  await app.tab('Notions');
  await app.page.getByRole('switch', { name: /conflict cop/ }).click();
  await expect(app.rows).toHaveCount(1);
  await stop('conflicts', app.rows);
  await app.rows.click();
  await stop('conflict-copy', app.text('changed in two places'));
  await app.press(/^Change category/);
  await stop('category-search', app.field('Find a category'));
}
