import { UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';
import type * as Twin from './storage';
import { POOL_NAME } from './worker/pool';

// Clearing site data unlinks the file, but SQLite's open handle goes on taking writes.
export const checkStorage: typeof Twin.checkStorage = async () => {
  try {
    await (await navigator.storage.getDirectory()).getDirectoryHandle(`.${POOL_NAME}`);
  } catch (cause) {
    throw new UserError(strings.failure.cleared, { kind: 'storageCleared', cause });
  }
};

let kept: Promise<boolean> | undefined;

export const keepStorage: typeof Twin.keepStorage = () => (kept ??= navigator.storage.persist());

// A file that failed to load may belong to a version of the app that the server no longer has.
export const resetDriver: typeof Twin.resetDriver = () => location.reload();
