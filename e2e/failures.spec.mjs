import { backupOf, notion } from '../test/records.mjs';
import { App } from './app.mjs';
import { expect, test } from './test.mjs';

// Files that the service worker holds would get past the routes that break them.
test.use({ serviceWorkers: 'block' });

const journal = { notions: [notion('Kept')] };

async function expectRetryToWork(app) {
  await app.press('Retry');
  await expect(app.rows).toHaveText([/Kept/]);
}

/** Runs `fault` in SQLite's worker, before the worker's own code. */
const breakWorker = (context, fault) =>
  context.route('**/sqliteWorker*', async route => {
    const response = await route.fetch();
    await route.fulfill({ response, body: `(${fault})();${await response.text()}` });
  });

test('when SQLite fails to start once, Retry shows everything', async ({ app, context }) => {
  await app.seed(journal);
  await context.route('**/*.wasm', route => route.abort());
  await app.open('/notions');
  await expect(app.alert).toContainText('could not be opened');
  await context.unroute('**/*.wasm');
  await expectRetryToWork(app);
});

test('a screen whose code did not arrive loads at Retry', async ({ app, context }) => {
  await app.seed(journal);
  await context.route('**/NotionsScreen-*', route => route.abort());
  await app.open('/notions');
  await expect(app.alert).toContainText('did not arrive');
  await context.unroute('**/NotionsScreen-*');
  await expectRetryToWork(app);
});

test('an open that fails inside the storage layer erases nothing', async ({ app, context }) => {
  await app.seed(journal);
  // The one failure for which sqlite-wasm would, by default, delete its folder.
  await breakWorker(context, () => {
    self.FileSystemSyncAccessHandle.prototype.read = () => {
      throw new Error('Bad sector');
    };
  });
  await app.open('/notions');
  await expect(app.alert).toContainText('Bad sector');
  await context.unroute('**/sqliteWorker*');
  await expectRetryToWork(app);
});

test('Safari’s private tab, which has no file system, gets the advice for one', async ({
  app,
  context,
}) => {
  await breakWorker(context, () => {
    const message = 'The operation failed for an unknown transient reason (e.g. out of memory).';
    navigator.storage.getDirectory = () =>
      Promise.reject(new DOMException(message, 'UnknownError'));
  });
  await app.open('/notions');
  await expect(app.alert).toContainText('as in a private window');
});

test('a reload waits for files that Safari has not yet let go of', async ({ app, context }) => {
  await app.seed(journal);
  await breakWorker(context, () => {
    const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
    let refusals = 8;
    FileSystemFileHandle.prototype.createSyncAccessHandle = async function () {
      // The file that sqlite-wasm makes to check the API is new, and so never held.
      if (this.name.includes('sync-check') || refusals-- <= 0)
        return createSyncAccessHandle.call(this);
      throw new DOMException('The object is in an invalid state.', 'InvalidStateError');
    };
  });
  await app.open('/notions');
  await expect(app.rows).toHaveText([/Kept/]);
});

test('a second tab says so, and works once the first is closed', async ({
  app,
  context,
  origin,
}) => {
  await app.seed(journal);
  const second = new App(await context.newPage(), origin);
  await second.open('/notions');
  await expect(second.alert).toContainText('open in another tab');
  await app.page.close();
  await expectRetryToWork(second);
});

test('of two tabs that open at once, one gets the whole journal', async ({
  app,
  context,
  origin,
}) => {
  await app.seed(journal);
  await app.page.close();
  const tabs = [new App(await context.newPage(), origin), new App(await context.newPage(), origin)];
  await Promise.all(tabs.map(tab => tab.open('/notions')));
  const shown = await Promise.all(tabs.map(tab => tab.rows.or(tab.alert).textContent()));
  expect(shown.sort()).toEqual([
    expect.stringMatching(/^Kept/),
    expect.stringMatching(/another tab/),
  ]);
});

test('an editor frame that dies comes back with its text', async ({ app, page }) => {
  await app.startNotion('Nephron');
  await page.keyboard.type('Filters blood');
  await page.waitForTimeout(500);
  // A hang, since Playwright gives up on the whole page when one frame's process crashes.
  await app.body.evaluate(
    () =>
      void setTimeout(() => {
        for (;;);
      }),
  );

  await app.press('Save');
  await expect(app.alert).toContainText('The editor stopped');
  await expect(app.body).toHaveText('Filters blood');
  await app.save();
  expect((await app.downloadBackup()).notions).toMatchObject([
    { bodyHtml: '<p>Filters blood</p>' },
  ]);
});

test('a full disk fails an open, a restore and a save, says so, and loses nothing', async ({
  newDevice,
  origin,
}) => {
  // Quotas apply only to a profile on disk.
  const app = await newDevice();
  const cdp = await app.page.context().newCDPSession(app.page);
  const limit = quotaSize => cdp.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  const text = Array.from({ length: 15_000 }, (_, at) => at).join(' ');
  await app.seed(journal);

  await limit(1);
  await app.open('/settings');
  await expect(app.alert).toHaveText(/could not be opened.*storage is full/);

  await limit(undefined);
  await app.press('Retry');
  await app.tab('Calendar');
  await expect(app.streak).toBeVisible();
  await limit(1);
  await app.tab('Settings');
  const large = Array.from({ length: 30 }, () => notion('Large', { bodyHtml: text }));
  await app.pickFile(Buffer.from(JSON.stringify(backupOf({ notions: large }))));
  await expect(app.alert).toHaveText(/Nothing was restored.*storage is full/);

  await app.tab('Calendar');
  await app.press('Add notion');
  await app.field('Title').fill('Patient');
  await app.paste({ plain: text });
  await app.press('Save');
  await expect(app.text(/Not saved.*storage is full/)).toBeVisible();
  await expect(app.body).toHaveText(text);

  await limit(undefined);
  await app.save();
  expect((await app.downloadBackup()).notions.map(({ title }) => title).sort()).toEqual([
    'Kept',
    'Patient',
  ]);
});

test('Save fails and keeps the text once the browser’s storage was cleared', async ({
  newDevice,
  origin,
}) => {
  const app = await newDevice();
  await app.startNotion('Nephron');
  await app.page.keyboard.type('Filters blood');
  const cdp = await app.page.context().newCDPSession(app.page);
  await cdp.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });

  await app.press('Save');
  await expect(app.text(/Not saved.*was cleared/)).toBeVisible();
  await expect(app.field('Title')).toHaveValue('Nephron');
  await expect(app.body).toHaveText('Filters blood');
});
