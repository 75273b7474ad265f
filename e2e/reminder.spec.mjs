import { advanceClock } from './clock.mjs';
import { expect, test } from './test.mjs';

const HOUR = 3_600_000;
/** Nothing on the page tells when a reminder has been planned, or has been handed to the browser. */
const SETTLING_MS = 1000;

const shown = page =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.getRegistration('/reminder/');
    return (await registration.getNotifications()).map(({ title, tag }) => `${tag} ${title}`);
  });

async function turnOn(app) {
  await app.open('/settings');
  await app.page.getByRole('switch', { name: 'Daily reminder' }).click();
}

test('the reminder appears at its time, opens the editor, and skips a day with a notion', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['notifications']);
  const started = context.waitForEvent('serviceworker', worker => /reminder/.test(worker.url()));
  await turnOn(app);
  await expect(app.text(/only while the app is open/)).toBeVisible();
  await page.getByLabel('Time').fill('13:00');
  const worker = await started;
  // Jobs take turns, so once this shows, the time is saved.
  await app.tab('Statistics');
  await expect(app.text('No data yet.')).toBeVisible();
  await worker.evaluate(async () => {
    while (!globalThis.registration.active) await new Promise(done => setTimeout(done, 20));
  });
  await page.waitForTimeout(SETTLING_MS);
  expect(await shown(page)).toEqual([]);

  await advanceClock(page, HOUR);
  await page.waitForTimeout(SETTLING_MS);
  await expect.poll(() => shown(page)).toEqual(['2027-03-10 What did you learn today?']);

  // No test can click outside the page, so the browser's event is given to the worker.
  await worker.evaluate(async () => {
    const { registration, NotificationEvent } = globalThis;
    const [notification] = await registration.getNotifications();
    globalThis.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  });
  await app.field('Title').fill('Pi');

  await advanceClock(page, 23 * HOUR);
  await app.save();
  await app.tab('Notions');
  await expect(app.rows).toHaveCount(1);
  await advanceClock(page, HOUR);
  expect(await shown(page)).toEqual([]);
  await advanceClock(page, 24 * HOUR);
  await page.waitForTimeout(SETTLING_MS);
  await expect.poll(() => shown(page)).toEqual(['2027-03-12 What did you learn today?']);
});

test('without permission Settings says so, until it is given', async ({ app, page, context }) => {
  await context.grantPermissions([]);
  await turnOn(app);
  await expect(app.text('Notifications are off')).toBeVisible();
  await expect(app.text(/browser’s settings for this site/)).toBeVisible();

  await context.grantPermissions(['notifications']);
  await expect(app.text('Notifications are off')).toBeHidden();
  await page.reload();
  await expect(page.getByLabel('Time')).toHaveValue('20:00');
});

test('the app goes on while the browser’s question stays unanswered', async ({ app, page }) => {
  await page.addInitScript(() => (Notification.requestPermission = () => new Promise(() => {})));
  await turnOn(app);
  await expect(page.getByLabel('Time')).toHaveValue('20:00');
});
