import { test as base, chromium, expect } from '@playwright/test';
import { launchOptions, PHONE } from '../scripts/chromium.mjs';
import { startServer } from '../test/server.mjs';
import { NOW } from '../test/records.mjs';
import { App } from './app.mjs';
import { setClock } from './clock.mjs';

export { expect };

/** Each test gets the production build, an empty journal and a clock that starts at NOW. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],

  origin: [({ server }, provide) => provide(server.origin), { scope: 'worker' }],

  /** Gives the function that opens one more device: a browser profile of its own, on disk. */
  async newDevice({ origin: usualOrigin, locale, timezoneId }, provide, testInfo) {
    const [contexts, errors] = [[], []];
    await provide(async (origin = usualOrigin) => {
      const context = await chromium.launchPersistentContext(
        testInfo.outputPath(`profile${contexts.length}`),
        { ...launchOptions(), viewport: PHONE, locale, timezoneId },
      );
      contexts.push(context);
      context.on('weberror', failure => errors.push(failure.error()));
      return new App(context.pages()[0], origin);
    });
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },

  async app({ page, origin }, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await setClock(page, NOW);
    await provide(new App(page, origin));
    expect(errors).toEqual([]);
  },
});
