import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { signedIn } from '../../../test/devices';
import { exportFile, query, restoreFile, rows, titles } from '../../../test/journal';
import { PASSWORD, startServer } from '../../../test/server.mjs';
import { disk } from '../../../test/standIns/opSqlite';
import { KINDS } from '../../models/records';
import { countWaiting } from '../remote/sync/state';
import { owner } from './device';
import { listDrafts } from './queries/drafts';

// What 0.2.0 wrote. open.test.ts has the files of 0.1.0.
const FIXTURES = 'test/fixtures/0.2.0';
const fixture = name => JSON.parse(readFileSync(`${FIXTURES}/${name}`, 'utf8'));
const UNSENT = 'Not yet sent';

async function expectWhole(device, lacks = []) {
  const comparable = file =>
    KINDS.map(kind =>
      file[kind]
        .filter(({ title }) => !lacks.includes(title))
        .map(record => ({ ...record, restoredAt: null }))
        .sort((a, b) => a.id.localeCompare(b.id)),
    );
  const [file, then] = [await device.exportFile(), fixture('backup.json')];
  expect(comparable(file)).toMatchObject(comparable(then));
  const lacking = then.notions.filter(({ title }) => lacks.includes(title)).map(({ id }) => id);
  expect(
    await device.rows(
      `SELECT id, part, box, dueDate, cards.timesReviewed
       FROM notions JOIN cards ON notionKey = key ORDER BY id, part`,
    ),
  ).toEqual(fixture('cards.json').filter(({ id }) => !lacking.includes(id)));
  expect(await device.titles({ search: 'MENIERE 内耳 vertigo' })).toEqual(['Ménière disease']);
}

test('the journal of 0.2.0 opens whole, with its owner, its draft and what waits', async () => {
  copyFileSync(`${FIXTURES}/journal.db`, disk.file);
  await expectWhole({ exportFile, rows, titles });
  expect(await query(owner.get)).toMatchObject({ email: 'learner@example.com' });
  expect(await query(listDrafts)).toEqual([{ notionId: null, title: 'Nephron' }]);
  expect(await query(countWaiting)).toBe(1);
});

test('the backup of 0.2.0 restores whole', async () => {
  await restoreFile(fixture('backup.json'));
  await expectWhole({ exportFile, rows, titles });
});

test('the server database of 0.2.0 signs its learner in, and gives a device all that it had', async () => {
  const [server, snapshot] = [await startServer(), join(disk.folder, 'snapshot')];
  try {
    mkdirSync(snapshot);
    copyFileSync(`${FIXTURES}/server.db`, join(snapshot, 'server.db'));
    await server.restore(snapshot);
    const body = { email: 'learner@example.com', password: PASSWORD };
    const device = await signedIn(
      server,
      (await server.request('POST', '/auth/login', { body })).body,
    );
    await device.pull();
    await expectWhole(device, [UNSENT]);
  } finally {
    await server.dispose();
  }
});
