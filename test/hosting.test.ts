// docs/server.md from its first command to its last, on the built command and with the app's journals.
import { once } from 'node:events';
import { copyFileSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { freePort, startPostgres } from '../scripts/postgres.mjs';
import { confirmReset, logIn, register } from '../src/api/remote/http/auth';
import { signedIn, syncAll } from './devices';
import { launch, outcomeOf, PASSWORD } from './server.mjs';
import { disk } from './standIns/opSqlite';

const MANUAL = readFileSync('docs/server.md', 'utf8');
const PUBLIC_URL = 'https://notes.example.com';

let settings, origin, server, postgres;

afterAll(async () => {
  server?.kill('SIGKILL');
  await postgres?.dispose();
});

async function start() {
  server = launch({ ...settings, PUBLIC_URL });
  return String(await once(server.stdout, 'data'));
}

async function stop() {
  server.kill('SIGTERM');
  expect(await outcomeOf(server)).toMatchObject({ code: 0, errors: '' });
}

/** In another shell, which knows only where the data is. */
async function run(line) {
  expect(MANUAL).toContain(`notes-quiz-learning ${line}`);
  const words = line.replace('copy.db', join(disk.folder, 'copy.db')).split(' ');
  const { output, ...rest } = await outcomeOf(launch(settings, ...words));
  expect(rest).toEqual({ code: 0, errors: '' });
  return output;
}

async function openLinkIn(output, password) {
  const link = new URL(output.match(/^https:\S+/m)[0]);
  expect(link.origin).toBe(PUBLIC_URL);
  return (await confirmReset(origin, link.hash.replace('#token=', ''), password)).email;
}

async function signIn(email, password, device) {
  const { account, tokens } = await logIn({ server: origin, email, password });
  return signedIn({ origin }, { user: account, ...tokens }, device);
}

test('A public server with no mail is started, backed up, restored and moved, and loses nothing', async () => {
  settings = { DATA_DIR: join(disk.folder, 'server'), PORT: await freePort() };
  // As the proxy in front reaches it.
  origin = `http://127.0.0.1:${settings.PORT}`;
  expect(await start()).toContain('notes-quiz-learning account add EMAIL');
  const stranger = { server: origin, email: 'stranger@example.com', password: PASSWORD };
  await expect(register(stranger)).rejects.toThrow(/whoever runs/);

  const ada = await openLinkIn(await run('account add ada@example.com'), PASSWORD);
  const bob = await openLinkIn(await run('account add bob@example.com'), PASSWORD);
  const [phone, laptop] = [await signIn(ada, PASSWORD), await signIn(ada, PASSWORD)];
  let tablet = await signIn(bob, PASSWORD);
  const written = ['First'];
  await phone.save({ title: 'First' });
  await tablet.save({ title: 'Bob’s' });
  await syncAll(phone, laptop, tablet);

  await openLinkIn(await run('account link bob@example.com'), 'a new password');
  await expect(tablet.sync()).rejects.toMatchObject({ kind: 'sessionExpired' });
  tablet = await signIn(bob, 'a new password', tablet);

  async function write(device) {
    written.push(`Notion ${written.length}`);
    await device.save({ title: written.at(-1) });
    await device.sync();
  }
  let isCopying = true;
  const copying = run('backup copy.db').finally(() => (isCopying = false));
  while (isCopying) await Promise.all([write(phone), tablet.sync()]);
  await copying;
  await write(phone);

  await stop();
  rmSync(settings.DATA_DIR, { recursive: true });
  mkdirSync(settings.DATA_DIR);
  copyFileSync(join(disk.folder, 'copy.db'), join(settings.DATA_DIR, 'server.db'));
  expect(await start()).not.toContain('account add');
  await write(laptop);
  await syncAll(phone, laptop, tablet);

  await stop();
  postgres = await startPostgres();
  settings.DATABASE_URL = (await postgres.createDatabase()).url;
  await run('move-to-postgres');
  rmSync(settings.DATA_DIR, { recursive: true });
  await start();

  await write(laptop);
  const newcomer = await signIn(ada, PASSWORD);
  await syncAll(phone, laptop, tablet, newcomer);
  for (const device of [phone, laptop, newcomer]) {
    expect((await device.titles()).sort()).toEqual(written.sort());
  }
  expect(await tablet.titles()).toEqual(['Bob’s']);
  expect(await run('account list')).toMatch(/ada@example\.com.*MB.*\nbob@example\.com/);
  await stop();
}, 180_000);
