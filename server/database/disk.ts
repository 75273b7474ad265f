import { statfsSync } from 'node:fs';
import { Refusal } from '../http/refusal';
import type { Space } from './types';

export function spaceAt(folder: string): Space {
  const { bavail, blocks, bsize } = statfsSync(folder);
  return { free: bavail * bsize, size: blocks * bsize };
}

export const diskFull = (): Refusal =>
  new Refusal('diskFull', 'The server’s disk is full. Whoever runs it has to make room.');
