// A throwaway PostgreSQL for the tests and the benchmark. PG_BIN names the folder of its programs.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { aptInstall, canUseApt } from './apt.mjs';

const DEBIAN_FOLDER = '/usr/lib/postgresql';
const NOBODY = 65534;
const START_TIMEOUT_MS = 60_000;

const isRoot = process.getuid?.() === 0;

function findPrograms() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  return [
    process.env.PG_BIN,
    ...versions.sort((a, b) => b - a).map(version => join(DEBIAN_FOLDER, version, 'bin')),
    ...process.env.PATH.split(delimiter),
  ].find(folder => folder && existsSync(join(folder, 'initdb')));
}

/** The folder of PostgreSQL's programs, which it installs if it must and can. */
export function ensurePostgres() {
  if (!findPrograms() && canUseApt) aptInstall('postgresql');
  const folder = findPrograms();
  if (!folder) throw new Error('Install PostgreSQL, or set PG_BIN to the folder of its initdb.');
  return folder;
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

export async function startPostgres() {
  const programs = ensurePostgres();
  const folder = mkdtempSync(join(tmpdir(), 'notes-postgres-'));
  // PostgreSQL refuses to run as root.
  const asUser = { cwd: folder, ...(isRoot && { uid: NOBODY, gid: NOBODY }) };
  if (isRoot) chownSync(folder, NOBODY, NOBODY);
  const initOptions = '--username=postgres --auth=trust --encoding=UTF8 --no-locale --no-sync';
  execFileSync(join(programs, 'initdb'), [...initOptions.split(' '), folder], asUser);

  const port = await freePort();
  const urlOf = name => `postgres://postgres@127.0.0.1:${port}/${name}`;
  let child;
  let exited;
  let databases = 0;

  async function query(text, { url } = { url: urlOf('postgres') }) {
    const client = new pg.Client(url);
    await client.connect();
    return client
      .query(text)
      .then(({ rows }) => rows)
      .finally(() => client.end());
  }

  async function start() {
    const options = ['-D', folder, '-h', '127.0.0.1', '-p', port, '-k', ''];
    child = spawn(join(programs, 'postgres'), options, { ...asUser, stdio: 'ignore' });
    exited = once(child, 'exit');
    for (const deadline = Date.now() + START_TIMEOUT_MS; ; await sleep(50)) {
      try {
        return await query('select 1');
      } catch (error) {
        if (child.exitCode !== null || Date.now() > deadline) throw error;
      }
    }
  }

  /** Stops at once, with no checkpoint, so the next start recovers as from a crash. */
  async function stop() {
    child.kill('SIGQUIT');
    await exited;
  }

  process.once('exit', () => child.kill('SIGQUIT'));
  await start();
  return {
    start,
    stop,
    query,
    /** An empty database, or a copy of one that nothing is connected to. */
    async createDatabase(original) {
      const name = `notes${++databases}`;
      await query(`create database ${name} template ${original?.name ?? 'template0'}`);
      return { name, url: urlOf(name) };
    },
    async dispose() {
      await stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
