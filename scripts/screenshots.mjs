// Photographs every screen, light and dark: node scripts/screenshots.mjs [FOLDER [AREA…]]
import { chromium } from '@playwright/test';
import { startServer } from '../test/server.mjs';
import { App } from '../e2e/app.mjs';
import { setClock } from '../e2e/clock.mjs';
import { AREAS, tour } from '../e2e/tour/index.mjs';
import { NOW } from '../test/records.mjs';
import { launchOptions, PHONE } from './chromium.mjs';

const ANIMATION_MS = 300;

const [folder = 'test-results/screens', ...areas] = process.argv.slice(2);
const server = await startServer();
const options = launchOptions();
// The page's own scale does not reach the editor's frame, which would come out blurred.
options.args.push('--force-device-scale-factor=2');
const browser = await chromium.launch(options);

async function photograph(area, colorScheme) {
  const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: 2, colorScheme });
  page.on('pageerror', console.error);
  await setClock(page, NOW);
  await tour(area, new App(page, server.origin), server, async name => {
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `${folder}/${name}-${colorScheme}.png` });
  });
  await page.close();
}

try {
  for (const colorScheme of ['light', 'dark']) {
    for (const area of areas.length > 0 ? areas : AREAS) await photograph(area, colorScheme);
  }
} finally {
  await browser.close();
  await server.dispose();
}
