// Photographs every screen, light and dark: node scripts/screenshots.mjs FOLDER
import { chromium } from '@playwright/test';
import { startServer } from '../test/server.mjs';
import { App } from '../e2e/app.mjs';
import { setClock } from '../e2e/clock.mjs';
import { tour } from '../e2e/tour.mjs';
import { NOW } from '../test/records.mjs';
import { launchOptions, PHONE } from './chromium.mjs';

const ANIMATION_MS = 300;

const [folder = 'test-results/screens'] = process.argv.slice(2);
const server = await startServer();
const browser = await chromium.launch(launchOptions());
try {
  for (const colorScheme of ['light', 'dark']) {
    const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: 2, colorScheme });
    page.on('pageerror', console.error);
    await setClock(page, NOW);
    await tour(new App(page, server.origin), async name => {
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({ path: `${folder}/${name}-${colorScheme}.png` });
    });
  }
} finally {
  await browser.close();
  await server.dispose();
}
