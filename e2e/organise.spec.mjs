import { category, notion } from '../test/records.mjs';
import { expect, test } from './test.mjs';

const fill = (group, count) =>
  Array.from({ length: count }, (_, at) => notion(`${group.name} ${at}`, { categoryId: group.id }));
const categoryRows = app => app.page.getByTestId('category-row');

for (const [choice, left] of [
  ['Move notions to Uncategorized', 3],
  ['Delete notions too', 0],
]) {
  test(`deleting a category with "${choice}"`, async ({ app }) => {
    const history = category('History');
    await app.seed({ categories: [history], notions: fill(history, 3) });
    await app.tab('Notions');
    await app.choose('History');
    await app.press('Categories', 'Actions for History', 'Delete', choice);
    await expect(categoryRows(app)).toHaveText([`Uncategorized${left} notions`]);
    await app.press('Back');
    await expect(app.rows.filter({ hasText: 'Uncategorized' })).toHaveCount(left);
  });
}

test('on a small phone, the reason for refusing a name is in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.seed({ categories: [category('Art')] });
  await app.open('/categories');
  await app.press('New category');
  await app.field('Name').fill('art');
  for (let tries = 0; tries < 2; tries++) {
    await app.press('Save');
    await expect(app.alert).toBeInViewport({ ratio: 1 });
  }
});

test('categories are created, renamed and dragged into order', async ({ app, page }) => {
  await app.open('/categories');
  for (const name of ['Art', 'Law', 'Maths']) {
    await app.press('New category');
    await app.field('Name').fill(name);
    await app.save();
  }
  await app.press(/^Law/);
  await app.field('Name').fill('ART');
  await app.press('Save');
  await expect(app.alert).toHaveText(/already a category/);
  await app.field('Name').fill('Tax');
  await app.save();

  await app.drag(await app.centerOf(page.getByTestId('drag-handle').first()), [0, 150]);
  await expect(categoryRows(app)).toHaveText([/Tax/, /Maths/, /Art/, /Uncategorized/]);
  await app.press('Actions for Maths', 'Move up');
  await expect(app.text('Maths is now number 1')).toBeVisible();
  await page.reload();
  await expect(categoryRows(app)).toHaveText([/Maths/, /Tax/, /Art/, /Uncategorized/]);
});

test('a touch on a category’s handle is no change of order', async ({ app, page }) => {
  await app.seed({ categories: [category('Art'), category('Tax')] });
  await app.open('/categories');
  // Rows can be dragged only a moment after they appear, and nothing shows when.
  await page.waitForTimeout(1000);
  await app.drag(await app.centerOf(page.getByTestId('drag-handle').first()), [0, 20]);
  await app.press('Back');
  const { categories } = await app.downloadBackup();
  expect(categories.map(({ movedAt }) => movedAt)).toEqual([null, null]);
});

test('of 1,000 categories few are drawn, and each can be reached', async ({ app, page }) => {
  const categories = Array.from({ length: 1000 }, (_, at) => category(`Subject ${at}`));
  await app.seed({ categories, notions: [...fill(categories[0], 1), ...fill(categories[987], 2)] });
  async function find(role) {
    expect(await page.getByRole(role).count()).toBeLessThan(60);
    await app.press('Find…');
    await app.field('Find a category').fill('987 subj');
    await page.getByRole('dialog').getByRole(role).click();
    await expect(page.getByRole(role, { name: 'Subject 987' })).toBeChecked();
  }

  await app.tab('Quiz');
  await find('checkbox');
  await expect(app.text('2 cards due')).toBeVisible();
  await app.tab('Notions');
  await find('radio');
  await expect(app.rows).toHaveCount(2);

  await app.press('Categories', 'Actions for Subject 5', 'Move to top');
  await expect(categoryRows(app).first()).toHaveText(/^Subject 5/);
  expect(await categoryRows(app).count()).toBeLessThan(100);
});

test('search narrows as it is typed, and follows edits and deletes', async ({ app }) => {
  const titles = ['C++ templates', 'Vitamin C', 'Crohn’s disease', 'Ménière disease'];
  await app.seed({
    notions: [
      ...titles.map(title => notion(title)),
      notion('Heart', { bodyHtml: '心脏把血液送到全身' }),
    ],
  });
  await app.tab('Notions');
  for (const [query, found] of [
    ['C++', /C\+\+/],
    ["crohn's", /Crohn/],
    ['全身 心脏', /Heart/],
    ['MENIERE', /Ménière/],
  ]) {
    await app.field('Search').fill(query);
    await expect(app.rows).toHaveText([found]);
  }

  await app.rows.click();
  await app.press('Edit');
  await app.field('Title').fill('Vertigo');
  await app.save();
  await app.press('Back');
  await expect(app.text('No notions match.')).toBeVisible();
  await app.field('Search').fill('vertigo');
  await app.rows.click();
  await app.press('Delete', 'Delete notion', 'Clear');
  await expect(app.rows).toHaveCount(4);
});

test('a long list scrolls to its end, holds few rows, and keeps its place', async ({
  app,
  page,
}) => {
  const law = category('Law');
  await app.seed({ categories: [law], notions: fill(law, 200) });
  await app.tab('Notions');
  await app.rows.first().hover();
  const oldest = app.rows.filter({ hasText: /^Law 0/ });
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await app.rows.count()).toBeLessThan(100);
  await oldest.click();
  await app.press('Back');
  await expect(oldest).toBeInViewport();
});
