import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { connect } from '../database/libsql';
import { causeOf } from '../database/open';
import { SetupError, type Settings } from '../settings';
import { existingFile } from './existingFile';

export async function backUp(settings: Settings, name: string): Promise<void> {
  if (settings.postgres)
    throw new SetupError('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  const source = existingFile(settings);
  const target = resolve(name);
  if (existsSync(target)) throw new SetupError(`${target} exists already. Choose another name.`);

  // Renamed once it is whole and on disk, so that no part of one passes for a backup.
  const partial = `${target}.${process.pid}.partial`;
  const sqlite = await connect(source);
  try {
    const file = await open(partial, 'wx', 0o600);
    try {
      sqlite.prepare('vacuum into ?').run([partial]);
      await file.sync();
    } finally {
      await file.close();
    }
    await rename(partial, target);
  } catch (error) {
    await rm(partial, { force: true }).catch(() => {});
    throw new SetupError(`Cannot write ${target}: ${causeOf(error)}`);
  } finally {
    sqlite.close();
  }
  console.log(`Backed up to ${target}`);
}
