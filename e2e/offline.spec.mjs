import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { extname } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../scripts/chromium.mjs';
import { App } from './app.mjs';
import { expect, test as base } from './test.mjs';

const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.wasm': 'application/wasm',
};

/** The next release: every script has another name, and the old names are gone. */
const inNextRelease = (name, text) =>
  text
    .replace(/(-[\w-]{8})\.js/g, '$1.next.js')
    .replace('<html', name === '/index.html' ? '<html data-next' : '$&')
    .replace(/(url:"index\.html",revision:")/, '$1next');

/** A plain file server of the build, which can stop or move on to the next release. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  async site({}, provide) {
    const site = { isNext: false };
    const server = createServer(async (request, response) => {
      const name = request.url === '/' ? '/index.html' : request.url;
      const isGone = site.isNext && /^\/assets\/.*(?<!\.next)\.js$/.test(name);
      const file = await readFile(`dist${name.replace('.next', '')}`).catch(() => null);
      if (!file || isGone) return response.writeHead(404).end('Not here');
      const changes = site.isNext && /\.(html|js)$/.test(name);
      response
        .writeHead(200, { 'content-type': TYPES[extname(name)] ?? 'application/octet-stream' })
        .end(changes ? inNextRelease(name, file.toString()) : file);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    site.origin = `http://127.0.0.1:${server.address().port}`;
    site.stop = () => server.close().closeAllConnections();
    await provide(site);
    site.stop();
  },

  /** The app after one visit. */
  async app({ app: { page }, site }, provide) {
    const app = new App(page, site.origin);
    await app.open('/');
    await app.installed();
    await provide(app);
  },
});

const expectNext = app => expect(app.page.locator('html[data-next]')).toBeAttached();

test('with the server gone, it starts at any address, saves and quizzes', async ({ app, site }) => {
  site.stop();
  await app.startNotion('Tunnel');
  await app.insertFormula('x^2');
  await app.save();
  await app.open('/statistics?from=train');
  await expect(app.text('Added this week')).toBeVisible();
  await app.open('/quiz');
  await app.press('Start', 'Show answer');
  await expect(app.frame.locator('.katex')).toBeVisible();
});

test('the server’s routes never come from the cache', async ({ app, page }) => {
  for (const path of ['/health', '/me', '/auth/login', '/sync/pull?since=0', '/openapi.json']) {
    const response = await app.open(path);
    expect([await response.text(), response.fromServiceWorker()]).toEqual(['Not here', false]);
    expect(await page.evaluate(async url => (await fetch(url)).status, path)).toBe(404);
  }
});

test('an untouched page takes a new version at once', async ({ app, site }) => {
  site.isNext = true;
  await app.open('/notions');
  await expectNext(app);
  await expect(app.text('No notions yet.')).toBeVisible();
});

test('a new version leaves an edit alone, and starts next time, even offline', async ({
  app,
  page,
  site,
}) => {
  await app.startNotion('Half written');
  await page.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update();
    window.isSamePage = true;
  });
  await page.keyboard.type('Before');

  site.isNext = true;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
  await page.keyboard.type(' and after');
  await app.save();
  expect(await page.evaluate(() => window.isSamePage)).toBe(true);

  site.stop();
  await app.open('/notions');
  await expectNext(app);
  await app.rows.click();
  await expect(app.article).toHaveText('Before and after');
});

base('Chromium finds it installable', async ({ origin }, testInfo) => {
  // A private window installs nothing.
  const context = await chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    launchOptions(),
  );
  const [page] = context.pages();
  await page.goto(origin);
  await new App(page, origin).installed();
  const cdp = await context.newCDPSession(page);
  expect((await cdp.send('Page.getAppManifest')).data).toContain('maskable');
  expect(await cdp.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await context.close();
});
