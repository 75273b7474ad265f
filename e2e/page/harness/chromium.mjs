import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from '../../../scripts/chromium.mjs';

function copyAs(types) {
  const fill = event => {
    event.stopImmediatePropagation();
    event.preventDefault();
    for (const [type, data] of Object.entries(types))
      event.clipboardData.setData(`text/${type}`, data);
  };
  addEventListener('copy', fill, { capture: true, once: true });
  document.execCommand('copy');
}

/** A browser as `EditorPage` needs it. Each one has a clipboard of its own. */
export async function startChromium() {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: PHONE, locale: 'en-US' });
  const evaluate = (run, argument) => page.frames().at(-1).evaluate(run, argument);
  return {
    page,
    evaluate,
    goTo: url => page.goto(url),
    type: text => page.keyboard.type(text),
    press: keys => page.keyboard.press(keys),
    click: (x, y, clickCount) => page.mouse.click(x, y, { clickCount }),
    async drag(from, to) {
      await page.mouse.move(...from);
      await page.mouse.down();
      await page.mouse.move(...to, { steps: 2 });
      await page.mouse.up();
    },
    fillClipboard: types => evaluate(copyAs, types),
    screenshot: () => page.screenshot(),
    close: () => browser.close(),
  };
}
