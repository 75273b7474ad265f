import { expect } from './test.mjs';

/** Shows `html` in a tab of its own, with the libraries in node_modules, and copies all of it. */
export async function copyFromPage(app, html, isDrawn = () => true) {
  const page = await app.page.context().newPage();
  await page.route('**/*', route => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill(
      pathname === '/'
        ? { contentType: 'text/html; charset=utf-8', body: `<!doctype html>${html}` }
        : { path: `node_modules${pathname}` },
    );
  });
  await page.goto(app.origin);
  await page.waitForFunction(isDrawn);
  await page.keyboard.press('Control+a');
  await page.keyboard.press('Control+c');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();
}

/** Saves the open notion, and gives its body as stored. */
export async function savedBody(app) {
  await app.save();
  const { notions } = await app.downloadBackup();
  expect(notions).toHaveLength(1);
  return notions[0].bodyHtml;
}
