import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, test } from './test.mjs';

test('the command refuses to move to another port, where the journal would seem gone', async () => {
  // If the app is running on this machine, the port is taken already.
  const blocker = createServer().listen(4827, '127.0.0.1');
  await once(blocker, 'listening').catch(() => {});
  await expect(promisify(execFile)(process.execPath, ['bin/serve.mjs'])).rejects.toThrow(
    'Port 4827 is taken',
  );
  blocker.close();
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
