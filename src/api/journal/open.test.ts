import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import Database from '../../../test/sqlite/index.mjs';
import {
  cardsOf,
  change,
  exportFile,
  listAll,
  query,
  reopen,
  restoreFile,
  save,
  stored,
  theJournal,
  titles,
} from '../../../test/journal';
import { disk } from '../../../test/standIns/opSqlite';
import { KINDS } from '../../models/records';
import { decode } from '../../models/records/codec';
import { toFailure } from '../../shared/failure';
import { saveNotion } from './actions/notions';
import { DATABASE_VERSION } from './open';
import { getEditorStart } from './queries/drafts';

const FIXTURES = 'test/fixtures/0.1.0';
const fixture = name => JSON.parse(readFileSync(`${FIXTURES}/${name}`, 'utf8'));
const byId = records => records.toSorted((a, b) => a.id.localeCompare(b.id));

function installOld(changes = '') {
  copyFileSync(`${FIXTURES}/journal.db`, disk.file);
  new Database(disk.file).exec(changes).close();
}

test.each([
  ['newer', () => new Database(disk.file).exec('PRAGMA user_version = 999').close()],
  ['unreadable', () => new Database(disk.file).exec('CREATE TABLE decks (id)').close()],
  ['unreadable', () => writeFileSync(disk.file, 'not a database '.repeat(500))],
])('a file is refused as %s, and left untouched', async (kind, writeFile) => {
  writeFile();
  const before = readFileSync(disk.file);
  expect(await theJournal().open().catch(toFailure)).toMatchObject({ kind });
  expect(readFileSync(disk.file).equals(before)).toBe(true);
});

test('a failure has a kind and a sentence, and its cause is logged', () => {
  const cause = new Error('Security error when calling GetDirectory');
  expect(toFailure(cause)).toEqual({
    kind: 'storageBlocked',
    message: expect.stringContaining('private window'),
  });
  expect(console.warn).toHaveBeenLastCalledWith('Failure: storageBlocked', cause);
});

test('a new journal has the version that the next start expects', async () => {
  expect(await query(sql => sql.json('PRAGMA user_version'))).toBe(DATABASE_VERSION);
});

test('a commit is flushed to the drive, on iOS too', async () => {
  const settings = await query(sql =>
    Promise.all(['synchronous', 'fullfsync'].map(name => sql.json(`PRAGMA ${name}`))),
  );
  expect(settings).toEqual([2, 1]);
});

test('a read never sees a write that then fails', async () => {
  await theJournal().open();
  disk.failing = /^COMMIT/;
  const content = { title: 'Lost', bodyHtml: '', categoryId: 'uncategorized', bothWays: false };
  const [failure, seen] = await Promise.all([
    change(saveNotion, { base: null, content }).catch(toFailure),
    titles(),
  ]);
  expect(failure.kind).toBe('storageFull');
  expect(seen).toEqual([]);
});

describe.each([
  ['database', () => installOld()],
  ['backup', () => restoreFile(fixture('backup.json'))],
])('the %s of 0.1.0', (_, install) => {
  test('opens whole', async () => {
    await install();
    const [now, then] = [await exportFile(), fixture('backup.json')];
    for (const list of ['categories', 'notions', 'quizSessions', 'quizAnswers']) {
      expect(byId(now[list])).toMatchObject(byId(then[list]));
    }
    for (const { id, box, dueDate, timesReviewed, timesForgotten } of fixture('reviews.json')) {
      expect(await cardsOf(id)).toMatchObject([
        { box, due: { leitner: dueDate }, timesReviewed, timesForgotten },
      ]);
      expect(
        disk.rows(`SELECT dueDate FROM cards JOIN notions ON key = notionKey WHERE id = '${id}'`),
      ).toEqual([{ dueDate }]);
    }
    expect(await titles({ search: 'MENIERE 内耳' })).toEqual(['Ménière disease']);
    for (const kind of KINDS) {
      for (const record of stored(kind)) expect(decode(kind, record).record).toEqual(record);
    }
  });
});

describe('upgrading the database of 0.1.0', () => {
  const [meniere, , bare] = fixture('backup.json').notions;

  test('keeps its drafts, which save with no copy', async () => {
    installOld(
      `INSERT INTO drafts VALUES ('${meniere.id}', '${meniere.categoryId}', 'Edited', '')`,
    );
    expect(await query(getEditorStart, undefined)).toMatchObject({
      draft: { title: 'Nephron', bodyHtml: '<p>Filters blood</p>' },
    });
    const { base, draft } = await query(getEditorStart, meniere.id);
    await change(saveNotion, { base, content: draft });
    expect(await titles()).toEqual(['No body', 'Identity matrix', 'Edited']);
  });

  test('remembers which notions a deleted category held', async () => {
    installOld(
      `UPDATE notions SET updatedAt = (SELECT max(deletedAt) FROM categories) WHERE id = '${bare.id}'`,
    );
    await theJournal().open();
    const gone = stored('categories').find(({ deletedAt }) => deletedAt);
    const [old] = fixture('backup.json').categories;
    await restoreFile({
      ...(await exportFile()),
      categories: [...fixture('backup.json').categories, { ...old, id: gone.id, name: 'Back' }],
    });
    expect(await listAll({ categoryId: gone.id })).toMatchObject([{ id: bare.id }]);
  });

  test('reports progress, and if it is cut short leaves the file as it was', async () => {
    installOld();
    const before = disk.rows('SELECT * FROM notions JOIN bodies USING (key)');
    disk.failing = /user_version = /;
    await expect(theJournal().open()).rejects.toThrow();
    expect(disk.rows('SELECT * FROM notions JOIN bodies USING (key)')).toEqual(before);

    disk.failing = null;
    const fractions = [];
    await reopen().open(fraction => fractions.push(fraction));
    expect(fractions).toEqual(fractions.toSorted());
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
    await save({ title: 'After' });
    expect(await titles()).toHaveLength(4);
  });
});
