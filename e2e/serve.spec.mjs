import { expect, test } from './test.mjs';

test('the app and its editor frame run within the server’s policy', async ({ page, origin }) => {
  const violations = [];
  page.on('console', message => {
    if (message.text().includes('Content Security Policy')) violations.push(message.text());
  });
  const response = await page.goto(`${origin}/new`);
  expect(response.headers()['content-security-policy']).toContain("default-src 'self'");
  await expect(page.frameLocator('iframe').locator('.ProseMirror')).toBeAttached();
  expect(violations).toEqual([]);
});

test('a screen’s URL gets the app, and a missing asset does not', async ({ origin, request }) => {
  expect(await (await request.get(`${origin}/notions/some-id`)).text()).toContain(
    '<div id="root">',
  );
  expect((await request.get(`${origin}/assets/gone.js`)).status()).toBe(404);
});

test('localhost leads to the one address that has the journal', async ({ origin, request }) => {
  const headers = { host: `localhost:${new URL(origin).port}` };
  const response = await request.get(`${origin}/notions`, { headers, maxRedirects: 0 });
  expect(response.headers().location).toBe(`${origin}/notions`);
});
