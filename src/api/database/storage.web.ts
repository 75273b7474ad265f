import { UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';
import type * as Twin from './storage';

/** sqlite-wasm names its folder after the name that op-sqlite gives it. */
const FOLDER = '.opsqlite-opfs-sahpool';

// Clearing site data unlinks the file, but SQLite's open handle goes on taking writes.
export const checkStorage: typeof Twin.checkStorage = async () => {
  try {
    await (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER);
  } catch (cause) {
    throw new UserError(strings.failure.cleared, { kind: 'storageCleared', cause });
  }
};

let kept: Promise<boolean> | undefined;

export const keepStorage: typeof Twin.keepStorage = () => (kept ??= navigator.storage.persist());

// op-sqlite's worker remembers a failed start for as long as the page lives.
export const resetDriver: typeof Twin.resetDriver = () => location.reload();
