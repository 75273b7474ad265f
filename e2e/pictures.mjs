import { expect } from '@playwright/test';
import { hashOf } from '../test/files.mjs';
import { backupOf } from '../test/records.mjs';
import { zipSync } from 'fflate';

/** From an open editor. A file is a path, or a name with its bytes. */
export async function choosePictures(app, ...files) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Picture')]);
  await chooser.setFiles(
    files.map(file =>
      typeof file === 'string' ? file : { name: file[0], mimeType: 'image/png', buffer: file[1] },
    ),
  );
}

/** As `seed`, with those of the journal's files that are to be on the device. */
export async function seedWithFiles(app, journal, files) {
  const entries = [
    ['backup.json', Buffer.from(JSON.stringify(backupOf(journal)))],
    ...files.map(bytes => [`files/${hashOf(bytes)}`, bytes]),
  ];
  await app.open('/settings');
  await app.pickFile(Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 })));
  await expect(app.text(/^Restored/)).toBeVisible();
  await app.tab('Calendar');
}
