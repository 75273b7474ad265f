import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect } from '@playwright/test';
import { hashOf } from '../../test/files.mjs';

export { hashOf, picture, sound } from '../../test/files.mjs';

/** Answers the page's need of files, as the app does. */
export async function supply(editor, ...files) {
  for (const bytes of files) {
    await editor.send({ type: 'file', file: hashOf(bytes), base64: bytes.toString('base64') });
  }
}

/** Waits until the page's pictures are drawn, and gives the size of each file. */
export async function drawnSizes(editor) {
  const sizes = () =>
    editor.evaluate(() =>
      Array.from(document.querySelectorAll('.picture > img'), image => [
        image.naturalWidth,
        image.naturalHeight,
      ]),
    );
  await expect.poll(async () => (await sizes()).flat()).not.toContain(0);
  return sizes();
}

/** Gives `run` the address of a server of its own, and then the paths that were asked of that. */
export async function requestsDuring(run) {
  const paths = [];
  const server = createServer(({ url }, response) => response.end(void paths.push(url)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  try {
    await run(origin);
    // It comes after any that the page has made.
    await fetch(`${origin}/last`);
    return paths.filter(path => path !== '/last');
  } finally {
    server.close().closeAllConnections();
  }
}
