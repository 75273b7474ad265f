import { category, inlineMath, notion, tableOf } from '../test/records.mjs';
import { expect, test } from './test.mjs';

const filler = '<p>Nothing of interest is said in this paragraph.</p>'.repeat(40);

test('results show their count, and the matching words in context', async ({ app, page }) => {
  await app.seed({
    notions: [
      notion('Enzymes', { bodyHtml: `${filler}<p>They follow Michaelis–Menten kinetics.</p>` }),
      notion('Photon', { bodyHtml: `<p>Its energy is ${inlineMath('h\\nu')}.</p>` }),
      ...Array.from({ length: 2100 }, (_, at) => notion(`Word ${at}`)),
    ],
  });
  await app.tab('Notions');
  const count = page.getByTestId('result-count');

  await app.field('Search').fill('michaelis-menten');
  await expect(app.rows).toHaveText([/They follow Michaelis–Menten kinetics\./]);
  await expect(page.getByTestId('match')).toHaveText('Michaelis–Menten');
  await expect(count).toHaveText('1 notion');

  await app.field('Search').fill('photon');
  await expect(app.rows).toHaveText([/Its energy is hν\./]);

  await app.field('Search').fill('word');
  await expect(count).toHaveText('2,100 notions');
  await app.press('Clear');
  await expect(count).toBeHidden();
});

test('formulas and raised or lowered text are found as they read, and marked', async ({
  app,
  page,
}) => {
  await app.seed({
    notions: [
      notion('Energy', { bodyHtml: `${filler}<p>So ${inlineMath('E=mc^2')} holds.</p>` }),
      notion('Water', { bodyHtml: inlineMath('\\mathrm{H_2O}') }),
      notion('Realism', { bodyHtml: '<p>The 19<sup>th</sup> century</p>' }),
      notion('Cells', { bodyHtml: '<p>The Krebs cycle</p>' }),
    ],
  });
  await app.tab('Notions');
  for (const [search, marks] of [
    ['mc2', ['mc²']],
    ['H2O', ['H₂O']],
    ['19th', ['19^th']],
    ['"Krebs cycle"', ['Krebs', 'cycle']],
  ]) {
    await app.field('Search').fill(search);
    await expect(page.getByTestId('match')).toHaveText(marks);
  }
});

test.describe('a long notion opens at its match', () => {
  const columns = Array.from({ length: 12 }, (_, at) => `Column ${at}`);
  const bodyHtml = [
    '<p>Every cycle has a start.</p>',
    '<p>The <strong>Kre</strong>bs cycle turns.</p>',
    '<p>Then V<sub>max</sub> is reached.</p>',
    `<p>A photon has ${inlineMath('E=h\\nu')}.</p>`,
    tableOf([[...columns, 'Far right']]),
    '<p>End</p>',
  ].join(filler);

  async function openBy(app, search) {
    await expect(app.rows).toHaveCount(2);
    await app.field('Search').fill(search);
    await expect(app.rows).toHaveCount(1);
    await app.rows.click();
  }

  test.beforeEach(async ({ app }) => {
    await app.seed({ notions: [notion('Enzymes', { bodyHtml }), notion('Other')] });
    await app.tab('Notions');
  });

  test('in words, formulas and wide tables', async ({ app, page }) => {
    for (const [search, mark] of [
      ['cycle krebs', 'Kre'],
      ['vmax', 'max'],
      ['hν', 'E=h'],
      ['\\nu', 'E=h'],
      ['enzymes right', 'right'],
    ]) {
      await openBy(app, search);
      await expect(app.article.locator('.match', { hasText: mark })).toBeInViewport();
      expect(page.url()).not.toContain('?');
      await app.press('Back', 'Clear');
    }
  });

  test('but not if its title matches, and the marks are not saved', async ({ app }) => {
    await openBy(app, 'enzymes');
    await expect(app.article.getByText('has a start')).toBeInViewport();
    await app.press('Back', 'Clear');

    await openBy(app, 'reached');
    await app.press('Edit');
    await expect(app.body).toContainText('reached');
    await expect(app.body.locator('.match')).toHaveCount(0);
  });

  test('and lets the learner read on', async ({ app, page }) => {
    await openBy(app, 'krebs');
    await app.article.getByText('cycle turns').hover();
    await page.mouse.wheel(0, 100_000);
    await expect(app.article.getByText('End', { exact: true })).toBeInViewport();
    const height = await app.article.evaluate(() => innerHeight);
    await page.setViewportSize({ width: 390, height: 944 });
    await expect.poll(() => app.article.evaluate(() => innerHeight)).toBeGreaterThan(height);
    await expect(app.article.getByText('End', { exact: true })).toBeInViewport();
  });
});

test('a category that is chosen by "Find…" has its pill in view', async ({ app, page }) => {
  const categories = Array.from({ length: 45 }, (_, at) =>
    category(`Subject ${at + 1}`, { position: at }),
  );
  await app.seed({ categories });
  await app.tab('Notions');
  for (const name of ['Subject 30', 'Subject 45']) {
    await app.press('Find…');
    await app.field('Find a category').fill(name);
    await page.getByRole('dialog').getByRole('radio').click();
    await expect(page.getByRole('radio', { name, checked: true })).toBeInViewport({ ratio: 1 });
  }
});

test('a notion added under a filter starts in that category', async ({ app }) => {
  await app.seed({ categories: [category('Law')] });
  await app.tab('Notions');
  await app.choose('Law');
  await app.press('Add notion');
  await expect(app.button(/^Change category.*Law/)).toBeVisible();
});

test('conflict copies have a filter for as long as there are any', async ({ app, page }) => {
  await app.seed({ notions: [notion('Rome'), notion('Rome (conflict copy)')] });
  await app.tab('Notions');
  const filter = page.getByRole('switch', { name: /conflict cop/ });
  await filter.click();
  await expect(app.rows).toHaveText([/Rome \(conflict copy\)/]);

  await app.rows.click();
  await app.press('Delete', 'Delete notion');
  await expect(filter).toBeHidden();
  await expect(app.rows).toHaveCount(1);
});
