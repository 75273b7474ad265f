// HABIT=whole npx playwright test habit   is the long run: two weeks of 60 answers, at the defaults.
import { seededRandom } from '../test/random.mjs';
import { NOW } from '../test/records.mjs';
import { setClock } from './clock.mjs';
import { expect, test } from './test.mjs';

const isWhole = process.env.HABIT === 'whole';
const { days, answersADay, cardsADay, newADay } = isWhole
  ? { days: 14, answersADay: 60, cardsADay: 100, newADay: 20 }
  : { days: 3, answersADay: 5, cardsADay: 7, newADay: 3 };
const DAYS_AWAY = 10;

test('300 imported pairs stay a habit, also after ten days away', async ({ app, page }) => {
  test.setTimeout(isWhole ? 3_600_000 : 180_000);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/');
  await app.tab('Settings');
  if (!isWhole) {
    await app.field('Cards a day').fill(`${cardsADay}`);
    await app.field('New cards a day').fill(`${newADay}`);
  }
  await app.press('Import');
  await app
    .field('Rows')
    .fill(Array.from({ length: 300 }, (_, at) => `palabra ${at},word ${at}`).join('\n'));
  await app.press('Preview', 'Import 300 notions');
  await expect(app.text(`${newADay} cards are due today.`)).toBeVisible();

  const random = seededRandom(20_270_310);
  const seen = new Set();
  let forgotten = [];

  async function study(day, most) {
    await setClock(page, Date.parse(NOW) + day * 86_400_000);
    await app.open('/');
    const review = app.button(/^Review \d+ due$/);
    const due = Number((await review.textContent()).match(/\d+/));
    expect(due).toBeLessThanOrEqual(cardsADay);
    await review.click();

    const [asked, known] = [[], new Set()];
    for (let card = 1; card <= Math.min(due, most); card++) {
      await expect(app.text(`Card ${card} of ${due}`)).toBeVisible();
      const word = await app.text(/^palabra \d+$/).textContent();
      if (random() < (seen.has(word) ? 0.8 : 0.4)) known.add(word);
      asked.push(word);
      await app.button('Show answer').press('Enter');
      await app.button(known.has(word) ? 'Knew it' : 'Forgot').press('Enter');
    }
    await expect(
      due > most ? app.text(`Card ${most + 1} of ${due}`) : app.text('Today’s review is done'),
    ).toBeVisible();

    const fresh = asked.filter(word => !seen.has(word));
    expect(asked.slice(0, forgotten.length).sort()).toEqual(forgotten.sort());
    expect(fresh.length).toBeLessThanOrEqual(newADay);
    expect(fresh).toEqual(fresh.map((_, at) => `palabra ${seen.size + at}`));
    if (isWhole)
      console.log(
        `Day ${day}: ${due} due, ${forgotten.length} forgotten first, ${fresh.length} new`,
      );
    for (const word of fresh) seen.add(word);
    forgotten = asked.filter(word => !known.has(word));
  }

  for (let day = 0; day < days; day++) await study(day, answersADay);

  // Every card that was met may be due by now, and one day's new ones.
  const back = days + DAYS_AWAY;
  await setClock(page, Date.parse(NOW) + back * 86_400_000);
  await app.open('/quiz');
  const due = Number((await app.text(/^\d+ cards due$/).textContent()).match(/\d+/));
  expect(due).toBeLessThanOrEqual(seen.size + newADay);
  await study(back, cardsADay);
});
