import type { PickedFile } from '../../../shared/fileContents';
import { clearSpool, createSpool } from './spool.web';
import type { Files } from './types';

const DOWNLOAD_GRACE_MS = 60_000;

const asPicked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  read: async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  // The browser reads the file itself, so the app has no copy of it.
  release: () => Promise.resolve(),
});

const ask = (multiple: boolean): Promise<PickedFile[]> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', multiple, hidden: true });
    input.onchange = input.oncancel = () => {
      const chosen = Array.from(input.files ?? [], asPicked);
      input.remove();
      resolve(chosen);
    };
    document.body.append(input);
    input.click();
  });

export const files: Files = {
  pick: async () => (await ask(false))[0] ?? null,
  pickSeveral: () => ask(true),

  async save(name, mimeType, produce) {
    const spool = createSpool();
    await produce(spool.append);
    const file = await spool.asBlob(mimeType);
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
    return { size: file.size, confirmed: false };
  },

  discardCopies: clearSpool,
};
