import { randomBytes } from 'node:crypto';
import { rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { spaceAt } from './disk';

const MAX_BYTES = 16_000_000;

/** A file that only holds room, to be given up when another program has filled the disk. */
export class Ballast {
  readonly bytes: number;
  private readonly path: string;

  constructor(private readonly folder: string) {
    this.path = join(folder, 'ballast');
    this.bytes = Math.min(MAX_BYTES, Math.floor(spaceAt(folder).size / 16));
  }

  /** Puts it in place if there is room to spare, and says whether it is there. */
  keep(): boolean {
    if (statSync(this.path, { throwIfNoEntry: false })?.size === this.bytes) return true;
    if (spaceAt(this.folder).free < 2 * this.bytes) return false;
    // A file system may compress zeros.
    writeFileSync(this.path, randomBytes(this.bytes), { mode: 0o600 });
    return true;
  }

  drop(): void {
    rmSync(this.path, { force: true });
  }
}
