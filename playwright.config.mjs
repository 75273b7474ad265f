import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './scripts/chromium.mjs';
import { hasWebKit } from './scripts/webkit.mjs';

const engines = hasWebKit() ? ['chromium', 'webkit'] : ['chromium'];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  // These only end a test that is stuck. None is a measure of speed.
  timeout: 300_000,
  expect: { timeout: 45_000 },
  use: {
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 45_000,
    launchOptions: launchOptions(),
  },
  // The long tests start first, so that the short ones fill the cores at the end.
  projects: [
    { name: 'app', testIgnore: 'e2e/page/**' },
    ...engines.map(engine => ({ name: engine, testDir: 'e2e/page', use: { engine } })),
  ],
});
