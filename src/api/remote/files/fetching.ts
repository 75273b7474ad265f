import { PACK, type PackedFile } from '../../../models/protocol/files';
import { awaitedLater } from '../../../shared/awaitedLater';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { holdingFiles } from '../../journal/files/files';
import type { Parts } from './parts';

/** Downloads leave this much of the device free, so that a notion can always be saved. */
const RESERVE_BYTES = 50_000_000;

/** Says whether each is what its hash says. One that is not gets its true name, and clean-up takes it. */
const store = ({ journal, files }: Parts, arrived: PackedFile[]): Promise<boolean> =>
  holdingFiles(files, async hold => {
    // A reply can outlive a sign-out. After this check, an erasure ends the hold instead.
    await journal.checkOwner();
    const hashes = await hold.put(arrived.map(({ bytes }) => bytes));
    return arrived.every(({ hash }, at) => hash === hashes[at]);
  });

/**
 * Downloads files in their order, for as long as `goesOn` allows. While a pack is stored, the next
 * travels. A damaged file fails it only at the end.
 */
export async function fetchFiles(
  parts: Parts,
  hashes: string[],
  goesOn: (done: number) => boolean = () => true,
): Promise<void> {
  const { files, remote, known } = parts;
  const left = [...hashes];
  let areSound = Promise.resolve(true);
  try {
    while (left.length > 0 && goesOn(hashes.length - left.length)) {
      const { lacked } = known;
      const asked = left.splice(0, PACK.files).filter(hash => !lacked.has(hash));
      if (asked.length === 0) continue;
      if ((await files.freeBytes()) < RESERVE_BYTES) {
        throw new UserError(strings.sync.noRoomHere, { kind: 'storageFull' });
      }
      const packed = await remote.download(asked);
      left.unshift(...asked.slice(packed.length));
      for (const { hash, bytes } of packed) if (bytes.length === 0) lacked.add(hash);
      const arrived = packed.filter(({ bytes }) => bytes.length > 0);
      const wereSound = await areSound;
      areSound = awaitedLater(store(parts, arrived).then(isSound => isSound && wereSound));
    }
  } finally {
    await areSound;
  }
  if (!(await areSound)) throw new UserError(strings.sync.damagedDownload);
}
