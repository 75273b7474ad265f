import { copyFileSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { filesOn } from '../../../test/deviceFiles';
import { signedIn } from '../../../test/devices';
import { exportFile, query, rows, theJournal, titles } from '../../../test/journal';
import { PASSWORD, startServer } from '../../../test/server.mjs';
import { Dirs, FileSystem } from '../../../test/standIns/files';
import { disk } from '../../../test/standIns/opSqlite';
import { hashOf } from '../../../test/storedFiles.mjs';
import { pickedFile } from '../../../test/zips';
import { filesIn } from '../../models/body/files';
import { KINDS } from '../../models/records';
import { countWaiting } from '../remote/sync/state';
import { restoreFile } from '../transfer/backup/restoreFile';
import { owner } from './device';
import { cleanUpFiles } from './files/cleanUp';
import { listUnsentFiles } from './files/outbox';
import { getEditorStart, listDrafts } from './queries/drafts';

// What each release wrote. open.test.ts has the files of 0.1.0.
const RELEASES = [
  { release: '0.2.0', backup: 'backup.json', hasFiles: false },
  { release: '0.3.0', backup: 'backup.zip', hasFiles: true, session: 'session.json' },
];
const EMAIL = 'learner@example.com';
const UNSENT = 'Not yet sent';

const theDevice = () => ({ exportFile, rows, titles, journal: theJournal() });
const shownBy = notions => notions.flatMap(({ bodyHtml }) => filesIn(bodyHtml)).sort();

describe.each(RELEASES)('what $release wrote', ({ release, backup, hasFiles, session }) => {
  const pathOf = name => join('test/fixtures', release, name);
  const read = name => readFileSync(pathOf(name));
  const then = JSON.parse(
    hasFiles ? Buffer.from(unzipSync(read(backup))['backup.json']) : read(backup),
  );
  const unsent = then.notions.filter(({ title }) => title === UNSENT);

  async function expectWhole(device, lacking = []) {
    const isThere = ({ id }) => !lacking.some(each => each.id === id);
    const comparable = file =>
      KINDS.map(kind =>
        file[kind]
          .filter(isThere)
          .map(record => ({ ...record, restoredAt: null }))
          .sort((a, b) => a.id.localeCompare(b.id)),
      );
    expect(comparable(await device.exportFile())).toMatchObject(comparable(then));
    expect(
      await device.rows(
        `SELECT id, part, box, dueDate, cards.timesReviewed
         FROM notions JOIN cards ON notionKey = key ORDER BY id, part`,
      ),
    ).toEqual(JSON.parse(read('cards.json')).filter(isThere));
    expect(await device.titles({ search: 'MENIERE 内耳 vertigo' })).toEqual(['Ménière disease']);

    const shown = shownBy(then.notions.filter(isThere));
    const files = await Promise.all(shown.map(hash => device.journal.files.get(hash)));
    expect(files.map(hashOf)).toEqual(shown);
    expect(files.length > 0).toBe(hasFiles);
  }

  async function copyFiles(name) {
    await FileSystem.mkdir(`${Dirs.LibraryDir}/${name}`);
    for (const hash of readdirSync(pathOf(name))) {
      await FileSystem.writeFile(`${Dirs.LibraryDir}/${name}/${hash}`, read(join(name, hash)));
    }
  }

  test('the journal opens whole, with its owner, its draft and what waits', async () => {
    copyFileSync(pathOf('journal.db'), disk.file);
    if (hasFiles) await copyFiles('journal.db.files');
    await cleanUpFiles(theJournal());
    await expectWhole(theDevice());
    expect(await query(owner.get)).toMatchObject({ email: EMAIL });
    expect(await query(listDrafts)).toEqual([{ notionId: null, title: 'Nephron' }]);
    const { draft } = await query(getEditorStart);
    expect(await filesOn(theJournal())).toEqual(shownBy([...then.notions, draft]));
    expect(await query(countWaiting)).toBe(1);
    expect(await query(listUnsentFiles)).toEqual(shownBy(unsent));
  });

  test('the backup restores whole', async () => {
    await restoreFile(theJournal(), pickedFile(read(backup)), () => {});
    await expectWhole(theDevice());
  });

  test('the server’s database signs its learner in, and gives a device all that it had', async () => {
    const dataDir = join(disk.folder, 'server');
    mkdirSync(dataDir);
    copyFileSync(pathOf('server.db'), join(dataDir, 'server.db'));
    const server = await startServer({ dataDir, startTime: Date.parse(then.exportedAt) });
    try {
      const fresh = await server.signIn(EMAIL, PASSWORD);
      const renewed =
        session && (await server.request('POST', '/auth/refresh', { body: read(session) }));
      const device = await signedIn(server, renewed?.body ?? fresh);
      await device.pull();
      await device.fetchFiles();
      await expectWhole(device, unsent);
    } finally {
      await server.dispose();
    }
  });
});
