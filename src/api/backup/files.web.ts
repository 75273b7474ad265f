import type { BackupFiles } from './types';

const DOWNLOAD_GRACE_MS = 60_000;

export const backupFiles: BackupFiles = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file
            ? { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
            : null,
        );
      };
      document.body.append(input);
      input.click();
    }),

  async save(name, produce) {
    const parts: Blob[] = [];
    await produce(async text => void parts.push(new Blob([text])));
    const file = new Blob(parts, { type: 'application/json' });
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
    return file.size;
  },

  // The browser writes the download itself, so the app never has a copy on disk.
  discardCopies: () => Promise.resolve(),
};
