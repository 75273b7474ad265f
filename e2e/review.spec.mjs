import { category, imported, notion, quizOn, TODAY } from '../test/records.mjs';
import { advanceClock } from './clock.mjs';
import { expect, test } from './test.mjs';

const KNOW = ['Show answer', 'Knew it'];

test('the day ends at its number, Keep going goes past it, and midnight begins another', async ({
  app,
  page,
}) => {
  await app.seed({ notions: [...'abcde'].map(title => notion(title)) });
  await app.tab('Settings');
  await app.field('Cards a day').fill('2');
  await app.tab('Calendar');
  await app.press('Review 2 due', ...KNOW, ...KNOW);
  await expect(app.text('Today’s review is done')).toBeVisible();
  await app.press('Keep going');
  await expect(app.text('Card 1 of 3')).toBeVisible();
  await app.press('Quit quiz');
  await expect(app.text('All done for today.')).toBeVisible();
  await expect(app.button('Keep going')).toBeVisible();
  await expect(page.getByTestId('study-run')).toBeHidden();

  await advanceClock(page, 13 * 3_600_000);
  await app.press('Review 2 due', ...KNOW);
  await expect(app.text('Card 2 of 2')).toBeVisible();
  await app.press('Quit quiz');
  await expect(app.text('You reviewed 1 card')).toBeVisible();
  await app.press('Done');
  await expect(page.getByTestId('study-run')).toHaveText('2 day study run');
  await expect(app.streak).toHaveText('1 day streak');
});

test('a day’s number can be empty for no limit, and a wrong one changes nothing', async ({
  app,
}) => {
  await app.seed({ notions: imported(130) });
  await app.tab('Settings');
  await app.field('New cards a day').fill('');
  await app.field('Cards a day').fill('');
  await app.field('Cards a day').pressSequentially('12x');
  await expect(app.alert).toHaveText(/whole number from 1 to 9999/);
  await app.tab('Calendar');
  await expect(app.button('Review 100 due')).toBeVisible();
  await app.tab('Settings');
  await app.field('Cards a day').fill('');
  await app.tab('Calendar');
  await expect(app.button('Review 130 due')).toBeVisible();
});

test('"Quiz these" asks a search, a category, a day and one notion', async ({ app }) => {
  const law = category('Law');
  const parts =
    '<p><span data-hidden="aaaaaaaa">a</span> <span data-hidden="bbbbbbbb">b</span></p>';
  await app.seed({
    categories: [law],
    notions: [
      ...imported(30, { localDate: '2027-03-02', categoryId: law.id }),
      notion('Tort', { bodyHtml: parts, categoryId: law.id }),
      notion('Osmosis'),
    ],
  });
  async function quizzes(count) {
    await app.press('Quiz these');
    await expect(app.text(`Card 1 of ${count}`)).toBeVisible();
    await app.press('Quit quiz');
  }
  await app.day('2027-03-02').click();
  await quizzes(30);
  await app.open('/notions');
  await app.choose('Law');
  await quizzes(32);
  await app.page.getByLabel('Search', { exact: true }).fill('w2');
  await expect(app.rows).toHaveCount(11);
  await quizzes(11);
  await app.openNotion('Tort');
  await quizzes(2);
});

test('an exam’s date brings its cards forward, and offers a number that reaches them', async ({
  app,
  page,
}) => {
  const anatomy = category('Anatomy');
  await app.seed({ categories: [anatomy], notions: imported(600, { categoryId: anatomy.id }) });
  await expect(app.button('Review 20 due')).toBeVisible();
  await app.open('/categories');
  await app.press(/^Anatomy/);
  await page.getByLabel('Exam date').fill('2027-03-22');
  await app.save();

  await app.open('/');
  await expect(app.text('Anatomy in 12 days')).toBeVisible();
  await expect(app.button('Review 100 due')).toBeVisible();
  await app.press('Do 140 cards a day');
  await expect(app.button('Review 140 due')).toBeVisible();
  await expect(app.button(/cards a day$/)).toBeHidden();

  await app.open('/categories');
  await app.press(/^Anatomy/, 'Remove date');
  await expect(page.getByLabel('Exam date')).toHaveValue('');
  await app.save();
  await app.open('/');
  await expect(app.button('Review 20 due')).toBeVisible();
});

test('Remembered inks the days, and a quiz of the palest brings its ink back', async ({
  app,
  page,
}) => {
  const [faded, solid] = ['01', '08'].map(day => notion(day, { localDate: `2027-03-${day}` }));
  await app.seed({
    notions: [faded, solid, notion('New')],
    quizzes: [quizOn('2027-03-01', [faded, 'knew']), quizOn('2027-03-09', [solid, 'knew'])],
  });
  await expect(page.getByTestId('dot-1')).toHaveCount(3);
  await page.getByRole('switch', { name: 'Remembered' }).click();
  await expect(page.getByTestId('percent-2027-03-01')).toHaveText('78%');
  await expect(app.day('2027-03-01')).toHaveAccessibleName(/About 78% still remembered/);
  await expect(app.day(TODAY)).toHaveAccessibleName(/Not quizzed yet/);
  await expect(page.getByTestId('dot-1')).toHaveCount(0);

  await expect(app.text('Faintest: March 1, at 78%')).toBeVisible();
  await app.press('Quiz these', ...KNOW, 'Done');
  await expect(page.getByTestId('percent-2027-03-01')).toHaveText('99%');
  await expect(app.button('Quiz these')).toBeHidden();
});
