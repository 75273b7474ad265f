import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { notion } from '../../test/records.mjs';
import { replaceJournal } from '../journalFile.mjs';

/**
 * Runs in the page. No worker is sent anything before the first screen or while a progress bar
 * shows, so the journal's job stands still for as long as its progress is looked at.
 */
function holdWorkers() {
  const { postMessage } = Worker.prototype;
  const held = [];
  let isLetGo = false;
  function sendHeld() {
    if (!document.querySelector('[role=progressbar]')) isLetGo = false;
    else if (!isLetGo) return;
    if (!document.querySelector('[role=main]')) return;
    for (const [worker, args] of held.splice(0)) postMessage.apply(worker, args);
  }
  Worker.prototype.postMessage = function (...args) {
    held.push([this, args]);
    setTimeout(sendHeld);
  };
  new MutationObserver(sendHeld).observe(document, { childList: true, subtree: true });
  globalThis.letGo = () => {
    isLetGo = true;
    sendHeld();
  };
}

export async function progress(app, stop) {
  const bar = app.page.getByRole('progressbar');
  async function stopAndLetGo(name) {
    await stop(name, bar);
    await app.page.evaluate(() => globalThis.letGo());
    await expect(bar).toBeHidden();
  }

  await app.open('/');
  await app.page.addInitScript(holdWorkers);
  await replaceJournal(app, await readFile('test/fixtures/0.1.0/journal.db'));
  await app.goTo('/settings');
  await stopAndLetGo('upgrade');
  await app.press('Back up');
  await stopAndLetGo('backing-up');
  await app.pickFile('test/fixtures/0.1.0/backup.json');
  await stopAndLetGo('restoring');
  await app.press(/^Export/);
  await stopAndLetGo('exporting');
  await app.press('Import');
  await app.field('Rows').fill('el perro,the dog\nel gato,the cat');
  await app.press('Preview', 'Import 2 notions');
  await stopAndLetGo('importing');
}

export async function syncing(app, stop, server) {
  const context = app.page.context();
  const revision = '2000-01-01T00:00:00.000Z';
  const unreadable = { kind: 'notions', revision, records: [{ ...notion('Later'), title: 7 }] };
  // The first two pages of a long pull. The third is never answered.
  const pages = [
    { batches: [unreadable], remaining: 10 },
    { batches: [], remaining: 6 },
  ];
  let answer = route => {
    const page = pages.shift();
    return page && route.fulfill({ json: { ...page, until: revision, reminderTime: null } });
  };
  async function answerWith(next) {
    answer = next;
    await app.page.reload();
  }
  await context.route('**/sync/pull*', route => answer(route));

  await app.goTo('/');
  await app.signIn((await server.register()).user.email);
  await stop('first-sync', app.page.locator('[role=progressbar][aria-valuenow="40"]'));
  await app.tab('Settings');
  await expect(app.text('1 record set aside')).toBeVisible();
  await stop('settings-syncing', app.page.getByRole('progressbar'));
  await app.press('Sign out');
  await stop('signing-out', app.page.getByRole('dialog'));

  await answerWith(route => route.fulfill({ status: 503 }));
  await stop('settings-failed', app.text('Sync failed, will retry'));
  await app.tab('Calendar');
  await stop('not-arrived', app.button('Retry'));
  await app.tab('Notions');
  await stop('notions-not-arrived', app.button('Retry'));
  await app.tab('Settings');

  const nothingNew = { batches: [], remaining: 0, until: revision, reminderTime: null };
  const isWaiting = route => new URL(route.request().url()).searchParams.has('wait');
  await answerWith(route => isWaiting(route) || route.fulfill({ json: nothingNew }));
  await stop('settings-set-aside', app.text('Not everything is synced'));
}
