import { category, notion, quizOn, TODAY } from '../test/records.mjs';
import { expect, test } from './test.mjs';

const fill = ({ id, name }, count) =>
  Array.from({ length: count }, (_, at) => notion(`${name} ${at}`, { categoryId: id }));

test('four notions in Science and one in Languages are 80% and 20%', async ({ app }) => {
  const [science, languages] = [category('Science'), category('Languages')];
  await app.seed({
    categories: [science, languages],
    notions: [...fill(science, 4), ...fill(languages, 1)],
  });
  await app.tab('Statistics');
  await expect(app.item('Science')).toHaveText('Science80%(4)');
  await expect(app.item('Languages')).toHaveText('Languages20%(1)');

  await app.tab('Notions');
  await app.rows.filter({ hasText: 'Languages 0' }).click();
  await app.press(/^Change category/);
  await app.choose('Science');
  await app.press('Back');
  await app.tab('Statistics');
  await expect(app.item('Science')).toHaveText('Science100%(5)');
});

test('equal counts read alike', async ({ app }) => {
  const categories = ['Art', 'Law', 'Music'].map(name => category(name));
  await app.seed({ categories, notions: categories.flatMap((each, at) => fill(each, at ? 2 : 3)) });
  await app.tab('Statistics');
  await expect(app.item('%')).toHaveText(['Art43%(3)', 'Law29%(2)', 'Music29%(2)']);
});

test('the axis has whole numbers, and a bar stands over its label', async ({ app, page }) => {
  await app.seed({ notions: [notion('Pi')] });
  await app.tab('Statistics');
  const chart = page.getByRole('img', { name: /1 notion$/ });
  await expect(chart.getByText(/\d/)).toHaveText(['2', '1', '0']);
  const [bar] = await app.centerOf(chart.getByTestId('bar'));
  const [label] = await app.centerOf(chart.getByText('Wed'));
  expect(Math.abs(bar - label)).toBeLessThan(1);
});

test('arrows lead back as far as the journal goes', async ({ app }) => {
  const pi = notion('Pi', { localDate: '2027-03-01' });
  const quizzes = ['2027-03-01', '2027-03-02', TODAY].map(day => quizOn(day, [pi, 'knew']));
  await app.seed({ notions: [pi], quizzes });
  await app.tab('Statistics');
  await expect(app.item('Days studied')).toContainText('1 of 4');
  await expect(app.button('Next week')).toBeDisabled();

  await app.press('Previous week');
  await expect(app.text('Week of Feb 28, 2027')).toBeVisible();
  await expect(app.item('Added that week')).toContainText('1');
  await expect(app.item('Days studied')).toContainText('2 of 7');
  await expect(app.button('Previous week')).toBeDisabled();
  await app.choose('Month');
  await expect(app.item('Days studied')).toContainText('3 of 10');
});

test('a fading card is quizzed from Statistics, and is then solid', async ({ app }) => {
  const [pi, tau] = ['Pi', 'Tau'].map(title => notion(title, { localDate: '2027-03-01' }));
  await app.seed({ notions: [pi, tau], quizzes: [quizOn('2027-03-01', [pi, 'forgot'])] });
  await app.tab('Statistics');
  await app.press(/1 fading.*1 new/, 'Show answer', 'Knew it', 'Done');
  await app.tab('Statistics');
  await expect(app.text('1 solid')).toBeVisible();
  await expect(app.text('Quiz fading')).toBeHidden();
  await app.press(/^Pi.*Forgotten 1 time/);
  await expect(app.text(/^Solid, about \d+% likely to recall/)).toBeVisible();
});
