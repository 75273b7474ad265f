import { createHash } from 'node:crypto';
import { expect } from '@playwright/test';

export const hashOf = bytes => createHash('sha256').update(bytes).digest('hex');

export const picture = (bytes, width, height, more = '') =>
  `<img data-file="${hashOf(bytes)}" width="${width}" height="${height}"${more}>`;

export const sound = bytes => `<span data-type="sound" data-file="${hashOf(bytes)}"></span>`;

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
