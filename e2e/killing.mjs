// What the kill tests share. For a long run: KILLS=200 SEED=7 npx playwright test kill
import { cp, readFile, rm } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { unzipSync } from 'fflate';
import { launchOptions, PHONE } from '../scripts/chromium.mjs';
import { seededRandom } from '../test/random.mjs';
import { NOW } from '../test/records.mjs';
import { hashOf } from '../test/storedFiles.mjs';
import { App } from './app.mjs';
import { setClock } from './clock.mjs';
import { expect, test as base } from './test.mjs';

const SEED = Number(process.env.SEED ?? 20270105);
const TIME_PER_KILL_MS = 90_000;

/** A browser on a profile of its own, which outlives its process. */
class Device {
  constructor(profile, origin) {
    Object.assign(this, { profile, origin });
  }

  async launch() {
    this.context = await chromium.launchPersistentContext(this.profile, {
      ...launchOptions(),
      viewport: PHONE,
    });
    this.app = new App(this.context.pages()[0], this.origin);
    await setClock(this.app.page, NOW);
    const cdp = await this.context.browser().newBrowserCDPSession();
    const { processInfo } = await cdp.send('SystemInfo.getProcessInfo');
    this.pid = processInfo.find(({ type }) => type === 'browser').id;
  }

  /**
   * Signs in, syncs nothing, and starts the browser again on a blank page. Chromium writes a new
   * cookie after 30 seconds or as it quits, and a kill before that leaves no session to keep.
   */
  async signInForGood(email) {
    await this.context.route('**/sync/*', route => route.abort());
    await this.app.open('/sign-in');
    await this.app.signIn(email);
    await expect(this.app.streak).toBeVisible();
    await this.context.close();
    await this.launch();
  }

  /** The browser and all its processes. */
  async kill() {
    const closed = this.context.waitForEvent('close', { timeout: 0 });
    process.kill(-this.pid, 'SIGKILL');
    await closed;
  }
}

export const test = base.extend({
  /** Gives the function that starts a device, new or as a copy of one that is closed. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  async launch({}, provide, testInfo) {
    const devices = [];
    await provide(async (origin, original) => {
      const device = new Device(testInfo.outputPath(`profile${devices.length}`), origin);
      if (original) await cp(original.profile, device.profile, { recursive: true });
      devices.push(device);
      await device.launch();
      return device;
    });
    for (const { context, profile } of devices) {
      await context.close();
      if (testInfo.status === 'passed') await rm(profile, { recursive: true, maxRetries: 3 });
    }
  },
});

/**
 * Defines a test that kills `kills` times, and repeats it with other seeds until it has its `share`
 * of KILLS. It tells `note` where each kill fell.
 */
export function testWithKills(title, { kills, share }, body) {
  const runs = Math.ceil((Number(process.env.KILLS ?? 1) * share) / kills);
  for (let run = 0; run < runs; run++) {
    test(`${title}, seed ${SEED + run}`, async ({ launch, origin }) => {
      test.setTimeout(test.info().timeout + kills * TIME_PER_KILL_MS);
      const random = seededRandom(SEED + run);
      // Neighbouring seeds begin alike.
      for (let skipped = 0; skipped < 3; skipped++) random();
      const note = outcome => process.env.KILLS && console.log(`Killed ${outcome}`);
      await body({ launch, origin, random, note });
    });
  }
}

/** Holds a button down, so that letting go starts the write at a known moment. */
export async function poise(app, button) {
  await expect(button).toBeEnabled();
  await button.hover();
  await app.page.mouse.down();
  return () => app.page.mouse.up();
}

/** What the screens say of the whole journal, which comes from its derived tables. */
export async function figuresOf(app) {
  const count = async locator => Number((await locator.textContent()).replace(/\D/g, ''));
  await app.tab('Statistics');
  const total = await count(app.item('Total notions'));
  await app.tab('Quiz');
  return { total, due: await count(app.text(/^[\d,]+ cards? due$/)) };
}

/** The records of a backup. It must have the bytes of each picture that they show, whole. */
async function backUp(app) {
  await ((await app.page.getByRole('tablist').isVisible())
    ? app.tab('Settings')
    : app.open('/settings'));
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Back up')]);
  const bytes = await readFile(await download.path());
  const isZip = download.suggestedFilename().endsWith('.zip');
  const { 'backup.json': json, ...files } = isZip ? unzipSync(bytes) : { 'backup.json': bytes };
  const text = String(Buffer.from(json));
  const pictures = (text.match(/(?<=data-file=\\")\w+/g) ?? []).sort();
  expect(Object.values(files).map(hashOf).sort()).toEqual(pictures);
  return { ...JSON.parse(text), pictures };
}

/** The whole journal, in an order that does not depend on the device. */
export async function contentsOf(app) {
  const { pictures, ...backup } = await backUp(app);
  const lists = Object.entries(backup)
    .filter(([, value]) => Array.isArray(value))
    .map(([kind, records]) => [kind, records.sort((a, b) => a.id.localeCompare(b.id))]);
  return { ...Object.fromEntries(lists), pictures, ...(await figuresOf(app)) };
}

export const picturesOf = async app => (await backUp(app)).pictures;
