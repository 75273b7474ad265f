import { test as base, expect } from '@playwright/test';
import { startChromium } from './harness/chromium.mjs';
import { EditorPage } from './harness/editorPage.mjs';
import { startSite } from './harness/site.mjs';
import { startWebKit } from './harness/webkit.mjs';

export { expect };

const START = { chromium: startChromium, webkit: startWebKit };

/** Each test runs once in each engine, on a newly loaded page. PAGE_ROOT names another checkout. */
export const test = base.extend({
  engine: ['chromium', { scope: 'worker', option: true }],
  takesScreenshots: [false, { scope: 'worker', option: true }],

  workerEditor: [
    async ({ engine, takesScreenshots }, provide) => {
      const [browser, site] = await Promise.all([
        START[engine]({ takesScreenshots }),
        startSite(process.env.PAGE_ROOT),
      ]);
      await provide(new EditorPage(browser, site));
      await browser.close();
      site.close();
    },
    { scope: 'worker' },
  ],

  async editor({ workerEditor: editor }, provide) {
    await editor.open();
    await provide(editor);
    expect(await editor.evaluate(() => window.phone.errors)).toEqual([]);
  },
});
