import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { png } from '../test/files.mjs';
import { notion } from '../test/records.mjs';
import { hashOf, showing } from '../test/storedFiles.mjs';
import { seedWithFiles } from './pictures.mjs';
import { expect, test } from './test.mjs';

const countStored = ({ page }) =>
  page.evaluate(async () => {
    const resultOf = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('journal.db.files'));
    return resultOf(database.transaction('files').objectStore('files').count());
  });

/** The files under a folder that have the end of any of these in them. */
const holding = (folder, contents) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
    .filter(path => contents.some(bytes => readFileSync(path).includes(bytes.subarray(-32))));

test('pictures reach a second device, and a deleted account leaves none on either', async ({
  newDevice,
  server,
}, testInfo) => {
  // A browser stores small values and large ones in different ways.
  const files = [2000, 200_000].map(size => Buffer.concat([png(8, 8), randomBytes(size)]));
  const { email } = (await server.register()).user;
  const devices = [await newDevice(), await newDevice()];
  const [first, second] = devices;
  const shown = showing(...files.map(bytes => ({ hash: hashOf(bytes) })));
  await seedWithFiles(first, { notions: [notion('Heart', shown)] }, files);
  for (const app of devices) {
    await app.open('/sign-in');
    await app.signIn(email);
    await expect(app.streak).toBeVisible();
  }

  await second.openNotion('Heart');
  const widths = all => all.map(each => each.naturalWidth);
  await expect
    .poll(() => second.frame.locator('.picture > img').evaluateAll(widths))
    .toEqual([8, 8]);
  expect(await Promise.all(devices.map(countStored))).toEqual([2, 2]);

  await first.tab('Settings');
  await first.press('Delete my account and data');
  await first.field('Type DELETE to confirm').fill('DELETE');
  await first.press('Delete everything');
  await expect(second.text('Your account was deleted')).toBeVisible();
  await expect.poll(() => Promise.all(devices.map(countStored))).toEqual([0, 0]);
  for (const { page } of devices) await page.reload();
  await expect(() => expect(holding(testInfo.outputPath(), files)).toEqual([])).toPass({
    timeout: 45_000,
  });
});
