import { expect } from '@playwright/test';

/** In the browser's storage, the name of a database's file comes before its bytes. */
const HEADER_BYTES = 4096;

/** Leaves the app, and puts the bytes in place of its journal. */
export async function replaceJournal(app, bytes) {
  await app.page.goto(`${app.origin}/health`);
  const write = async ([base64, position]) => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('.opsqlite-opfs-sahpool');
    for await (const file of (await pool.getDirectoryHandle('.opaque')).values()) {
      const header = await (await file.getFile()).slice(0, position).text();
      if (!header.includes('journal.db\0')) continue;
      const stream = await file.createWritable({ keepExistingData: true });
      await stream.truncate(position);
      const data = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
      await stream.write({ type: 'write', position, data });
      return stream.close();
    }
    throw new Error('There is no journal.');
  };
  // The app's worker may still hold the file.
  await expect(() => app.page.evaluate(write, [bytes.toString('base64'), HEADER_BYTES])).toPass();
}
