import { notion, quizOn, TODAY } from '../test/records.mjs';
import { advanceClock, setClock } from './clock.mjs';
import { expect, test } from './test.mjs';

const HOUR = 3_600_000;

const onDays = (...days) =>
  days.map((day, at) => notion(`Notion ${at}`, { localDate: `2027-03-${day}` }));

test('a new install has the prompt, no streak and no statistics', async ({ app }) => {
  await app.open('/');
  await expect(app.text('Add your first notion.')).toBeVisible();
  await expect(app.streak).toHaveText('0 day streak');
  await app.tab('Statistics');
  await expect(app.text('No data yet.')).toBeVisible();
});

test('notions on the last three days make a streak of 3, with dots by count', async ({ app }) => {
  await app.seed({ notions: onDays('08', '09', '09', '10', '10', '10', '10') });
  await expect(app.streak).toHaveText('3 day streak');
  await expect(app.day('2027-03-08').getByTestId('dot-1')).toBeVisible();
  await expect(app.day('2027-03-09').getByTestId('dot-2')).toBeVisible();
  await expect(app.day(TODAY).getByTestId('dot-3')).toBeVisible();
  await expect(app.day('2027-03-07')).toHaveAccessibleName('Sunday, March 7, 2027, 0 notions');
});

test('a swipe and the arrows turn the month, and a swipe opens no day', async ({ app }) => {
  await app.open('/');
  await app.drag(await app.centerOf(app.day('2027-03-12')), [-150, 0]);
  await expect(app.text('April 2027')).toBeVisible();
  await app.drag(await app.centerOf(app.day('2027-04-12')), [150, 0]);
  await expect(app.text('March 2027')).toBeVisible();
  await app.press('Previous month');
  await expect(app.text('February 2027')).toBeVisible();
  await app.press('Today');
  await expect(app.day(TODAY)).toBeVisible();
});

test('saving from a past day adds to today, and says so', async ({ app }) => {
  await app.open('/day/2027-03-02');
  await app.press('Add notion');
  await app.field('Title').fill('Late');
  await app.save();
  await expect(app.text('Added to today')).toBeVisible();
  await expect(app.text('Nothing added on this day.')).toBeVisible();
  await app.press('Back');
  await expect(app.day(TODAY)).toHaveAccessibleName(/ 1 notion$/);
});

test('at midnight today, the streak and the due count move on', async ({ app, page }) => {
  const notions = onDays('08', '09');
  await app.seed({ notions, quizzes: [quizOn(TODAY, [notions[0], 'forgot'])] });
  await expect(app.streak).toHaveText('2 day streak');
  await app.tab('Quiz');
  await expect(app.text('1 card due')).toBeVisible();

  await advanceClock(page, 12 * HOUR);
  await expect(app.text('2 cards due')).toBeVisible();
  await app.tab('Calendar');
  await expect(app.day('2027-03-11')).toHaveAttribute('aria-current', 'date');
  await expect(app.streak).toHaveText('0 day streak');
});

for (const [locale, column, activeDays] of [
  ['en-US', 0, '2 of 2'],
  ['fr-FR', 6, '1 of 1'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`1 August 2027 is in column ${column}, and week statistics agree`, async ({
      app,
      page,
    }) => {
      await setClock(page, '2027-08-02T12:00:00Z');
      await app.seed({
        notions: ['01', '02'].map(day => notion(day, { localDate: `2027-08-${day}` })),
      });
      const [x] = await app.centerOf(app.day('2027-08-01'));
      expect(Math.floor((x / 390) * 7)).toBe(column);
      await app.tab('Statistics');
      await expect(app.item('Active days')).toContainText(activeDays);
    });
  });
}

test.describe('with other digits, a day ahead of UTC', () => {
  test.use({ locale: 'ar-EG', timezoneId: 'Pacific/Kiritimati' });

  test('the stored day is the local one, in ASCII', async ({ app }) => {
    await app.startNotion('Salam');
    await app.save();
    expect((await app.downloadBackup()).notions[0].localDate).toBe('2027-03-11');
  });
});

test.describe('where years are counted otherwise', () => {
  test.use({ locale: 'th-TH' });

  test('the labels are Gregorian, like the grid', async ({ app }) => {
    await app.open('/');
    await expect(app.text('มีนาคม 2027')).toBeVisible();
  });
});

for (const path of ['/day/2027-02-30', '/notions/gone', '/notions/gone/edit', '/quiz/gone']) {
  test(`${path} says that nothing is there`, async ({ app }) => {
    await app.open(path);
    await expect(app.text(/not exist|no longer exists/)).toBeVisible();
  });
}

// Each starts at 23:30 before the day on which the zone's clocks change.
for (const [timezoneId, start, [before, change, after], hours] of [
  ['America/Los_Angeles', '2027-03-13T23:30-08:00', ['03-13', '03-14', '03-15'], 23],
  ['America/Havana', '2027-11-06T23:30-04:00', ['11-06', '11-07', '11-08'], 25],
  ['Pacific/Auckland', '2027-04-03T23:30+13:00', ['04-03', '04-04', '04-05'], 25],
  ['Asia/Beirut', '2027-03-27T23:30+02:00', ['03-27', '03-28', '03-29'], 23],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`a day of ${hours} hours is one day, for the streak and the quiz`, async ({
      app,
      page,
    }) => {
      const expectToday = day =>
        expect(app.day(`2027-${day}`)).toHaveAttribute('aria-current', 'date');
      await setClock(page, start);
      const eve = notion('Eve', { localDate: `2027-${before}` });
      await app.seed({ notions: [eve] });
      await expectToday(before);

      await advanceClock(page, hours * HOUR);
      await expectToday(change);
      await app.press('Add notion');
      await app.field('Title').fill('Late');
      await app.save();
      await expect(app.day(`2027-${change}`)).toHaveAccessibleName(/ 1 notion$/);
      await expect(app.streak).toHaveText('2 day streak');
      await app.tab('Quiz');
      await app.press('Start', 'Show answer', 'Forgot');
      await app.press('Show answer', 'Forgot', 'Done');
      await app.tab('Quiz');
      await expect(app.text('0 cards due')).toBeVisible();

      await advanceClock(page, HOUR);
      await expect(app.text('2 cards due')).toBeVisible();
      await app.tab('Calendar');
      await expectToday(after);
    });
  });
}

test('the test clock keeps subclasses of Date, which the day arithmetic uses', async ({
  app,
  page,
}) => {
  await app.open('/');
  const seen = await page.evaluate(() => {
    class Subclass extends Date {}
    const now = new Subclass();
    return [now instanceof Subclass, now.toISOString().slice(0, 10)];
  });
  expect(seen).toEqual([true, TODAY]);
});

test('home leads from what is due to a tick, and Day tells of both', async ({ app, page }) => {
  await app.seed({ notions: onDays('08', '08', '10') });
  await expect(app.rows).toHaveText([/Notion 2/]);
  await app.press('Review 3 due', 'Show answer', 'Knew it');
  await expect(app.text('Card 2 of 3')).toBeVisible();

  // As after closing the app.
  await app.open('/');
  await expect(app.button('Review 2 due')).toBeVisible();
  await app.press('Resume quiz 2 cards left', 'Show answer', 'Knew it');
  await app.press('Show answer', 'Forgot', 'Done');
  await expect(app.text('All done for today.')).toBeVisible();
  await expect(page.getByTestId('tick')).toHaveCount(1);
  await expect(app.day(TODAY)).toHaveAccessibleName(/, 3 cards reviewed, 1 notion$/);

  await setClock(page, '2027-03-20T12:00:00Z');
  await app.open(`/day/${TODAY}`);
  await expect(app.text('3 cards reviewed')).toBeVisible();
  await app.open('/day/2027-03-08');
  await expect(app.text('About 77% still remembered')).toBeVisible();
  await expect(app.text(/reviewed/)).toBeHidden();
});
