import { test as base, expect } from '@playwright/test';
import { startServer } from '../test/server.mjs';
import { NOW } from '../test/records.mjs';
import { App } from './app.mjs';
import { setClock } from './clock.mjs';

export { expect };

/** Each test gets the production build, an empty journal and a clock that starts at NOW. */
export const test = base.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
    async ({}, provide) => {
      const server = await startServer();
      await provide(server.origin);
      await server.dispose();
    },
    { scope: 'worker' },
  ],

  async app({ page, origin }, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await setClock(page, NOW);
    await provide(new App(page, origin));
    expect(errors).toEqual([]);
  },
});
