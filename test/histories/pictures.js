// The pictures of one history, and what must hold for them.
import { cleanUpFiles } from '../../src/api/journal/files/cleanUp';
import { filesIn } from '../../src/models/body/files';
import { filesOn } from '../deviceFiles';
import { newFile } from '../storedFiles.mjs';

/** From its records, and not from the table that is derived from them. */
export async function shownOn(device) {
  const notions = await device.rows(
    `SELECT json ->> 'bodyHtml' AS body FROM records
     WHERE kind = 'notions' AND json ->> 'deletedAt' IS NULL`,
  );
  return [...new Set(notions.flatMap(({ body }) => filesIn(body)))].sort();
}

export class Pictures {
  all = new Map();
  /** The server may have lost them, so they need last only if some device has them. */
  atRisk = new Set();

  add() {
    const file = newFile();
    this.all.set(file.hash, file);
    return file;
  }

  noteRisk(hashes = this.all.keys()) {
    for (const hash of hashes) this.atRisk.add(hash);
  }

  /** A backup has those that the device has. */
  async backUp(device) {
    const [shown, here] = [await shownOn(device), await filesOn(device.journal)];
    this.noteRisk(shown.filter(hash => !here.includes(hash)));
    return shown.filter(hash => here.includes(hash)).map(hash => this.all.get(hash));
  }

  /** Gives the check for the end, once the devices have synced. */
  async expectedOf(devices) {
    const held = (await Promise.all(devices.map(({ journal }) => filesOn(journal)))).flat();
    return async device => {
      device.editor.hold?.release();
      await cleanUpFiles(device.journal);
      const [shown, here] = [await shownOn(device), await filesOn(device.journal)];
      const lost = shown.filter(hash => !here.includes(hash));
      expect(lost.filter(hash => held.includes(hash) || !this.atRisk.has(hash))).toEqual([]);
      expect(here.filter(hash => !shown.includes(hash))).toEqual([]);
    };
  }
}

/** It may take none that a notion or the open editor shows. */
export async function cleanUp(device) {
  const needed = [
    ...(await shownOn(device)),
    ...filesIn(device.editor.start?.base?.bodyHtml ?? ''),
  ];
  const neededHere = async () =>
    (await filesOn(device.journal)).filter(hash => needed.includes(hash));
  const before = await neededHere();
  await cleanUpFiles(device.journal);
  expect(await neededHere()).toEqual(before);
}
