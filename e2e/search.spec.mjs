import { category, inlineMath, notion } from '../test/records.mjs';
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
