import type { PickedFile } from '../../../shared/fileContents';

export type Bytes = Pick<PickedFile, 'size' | 'read'>;

const WINDOW = { count: 4, minBytes: 1 << 12, maxBytes: 1 << 20 };

interface Window {
  start: number;
  length: number;
  bytes: Promise<Uint8Array>;
}

/**
 * Serves small reads from larger ones, as each read on a phone is a call into native code. A window
 * doubles while reading goes on where it ended, so jumping about stays cheap too. What it gives is
 * a view of the window, which must not be changed.
 */
export function withReadAhead(file: Bytes): Bytes {
  /** The one used last comes first. */
  let windows: Window[] = [];

  return {
    size: file.size,
    async read(start, wanted) {
      const near = windows.find(
        each => start >= each.start && start < each.start + 2 * each.length,
      );
      let used = near;
      if (!used || start + wanted > used.start + used.length) {
        const ahead = near ? Math.min(2 * near.length, WINDOW.maxBytes) : WINDOW.minBytes;
        const length = Math.max(wanted, ahead);
        used = { start, length, bytes: file.read(start, length) };
      }
      windows = [used, ...windows.filter(each => each !== near)].slice(0, WINDOW.count);
      const from = start - used.start;
      return (await used.bytes).subarray(from, from + wanted);
    },
  };
}
