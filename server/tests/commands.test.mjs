import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { notion } from '../../test/records.mjs';
import { DAY, HOUR, newEmail } from '../../test/server.mjs';
import { newFile, showing } from '../../test/storedFiles.mjs';
import {
  assertFailed,
  assertRefused,
  bodyOf,
  confirm,
  largeNotions,
  login,
  newDevice,
  onBothDatabases,
  storedText,
  temporaryFolder,
  tokenIn,
} from './helpers.mjs';

onBothDatabases(test => {
  test('account add makes an account on a closed server, with a link that lasts a week', async ({
    start,
  }) => {
    const server = await start({ env: { SIGN_UP: 'closed' } });
    const [link, unused] = await Promise.all([
      server.addAccount(' Ada@Example.com'),
      server.addAccount(newEmail()),
    ]);
    assert.ok(link.startsWith(`${server.origin}/reset-password?new=1#token=`));
    assertFailed(
      await server.command('account', 'add', 'ada@example.com'),
      /already has an account/,
    );
    await assertRefused(login(server, 'ada@example.com'), 401, 'wrongCredentials');

    await server.advanceClock(7 * DAY - HOUR);
    await bodyOf(confirm(server, tokenIn(link)));
    await assertRefused(confirm(server, tokenIn(link)), 400, 'resetLinkInvalid');
    await server.signIn('ada@example.com', 'a new password');
    await server.advanceClock(HOUR);
    await assertRefused(confirm(server, tokenIn(unused)), 400, 'resetLinkInvalid');
  });

  test('account link resets a password, and signs no one out until it is used', async ({
    server,
  }) => {
    const ada = await newDevice(server);
    const { output } = await server.command('account', 'link', ada.email);
    await bodyOf(ada.pull());
    await bodyOf(confirm(server, tokenIn(output)));
    await assertRefused(ada.pull(), 401, 'unauthorized');
    await server.signIn(ada.email, 'a new password');
  });

  test('account list gives address, size and last sync, and account delete does as the owner would', async ({
    start,
  }) => {
    const server = await start();
    await server.setClock('2027-03-10T12:00:00Z', { isFrozen: true });
    await server.register('bob@example.com');
    const ada = await newDevice(server);
    await bodyOf(ada.push(largeNotions(3, 'xylophone')));
    const list = async () =>
      (await server.command('account', 'list')).output
        .trim()
        .split('\n')
        .map(line => line.split(/ {2,}/));
    const others = [
      ['Address', 'Size', 'Last sync'],
      ['bob@example.com', '0.00 MB', 'never'],
    ];
    assert.deepEqual(await list(), [...others, [ada.email, '0.30 MB', '2027-03-10T12:00Z']]);

    assert.equal((await server.command('account', 'delete', ada.email)).code, 0);
    await assertRefused(ada.pull(), 401, 'accountDeleted');
    assert.deepEqual(await list(), others);
    await server.advanceClock(0);
    assert.ok(!(await storedText(server)).includes('xylophone'));
  });

  test('an unknown address is named', async ({ server }) => {
    for (const verb of ['link', 'delete']) {
      assertFailed(
        await server.command('account', verb, 'nobody@example.com'),
        /No account has the address nobody@/,
      );
    }
  });

  test('backup writes a private copy and overwrites nothing, or points to pg_dump', async ({
    server,
    postgres,
  }) => {
    const folder = temporaryFolder();
    const file = join(folder, "it’s a 'copy'.db");
    if (postgres) return assertFailed(await server.command('backup', file), /pg_dump/);

    const [ada, picture] = [await newDevice(server), newFile(1000)];
    await bodyOf(ada.push([notion('Xylophone', showing(picture))]));
    await bodyOf(ada.upload([picture]));
    assert.equal((await server.command('backup', file)).code, 0);
    const copy = readFileSync(file);
    assert.ok(copy.includes('Xylophone') && copy.includes(picture.bytes));
    assert.equal(statSync(file).mode & 0o077, 0);
    assertFailed(await server.command('backup', file), /exists already/);
    assertFailed(
      await server.command('backup', join(folder, 'missing', 'copy.db')),
      /Cannot write/,
    );
    assert.deepEqual([readFileSync(file), readdirSync(folder).length], [copy, 1]);
  });
});
