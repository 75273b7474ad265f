import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { exportFile, query, restoreFile, reviewStates, save, titles } from '../../../test/journal';
import { disk } from '../../../test/standIns/opSqlite';
import { describeFailure } from '../failure';
import { getDraft } from '../queries/drafts';
import { connect } from './connection';

const FIXTURES = 'test/fixtures/0.1.0';
const fixture = name => JSON.parse(readFileSync(`${FIXTURES}/${name}`, 'utf8'));

test.each([
  ['newer version', () => new Database(disk.file).exec('PRAGMA user_version = 999').close()],
  ['not a journal', () => new Database(disk.file).exec('CREATE TABLE decks (id)').close()],
  ['damaged', () => writeFileSync(disk.file, 'not a database '.repeat(500))],
])('a file is refused as "%s", and left untouched', async (cause, writeFile) => {
  writeFile();
  const before = readFileSync(disk.file);
  expect(await connect().catch(describeFailure)).toContain(cause);
  expect(readFileSync(disk.file).equals(before)).toBe(true);
});

test('a read never sees a write that then fails', async () => {
  await connect();
  disk.failing = /^COMMIT/;
  const [failure, seen] = await Promise.all([
    save({ title: 'Lost' }).catch(describeFailure),
    titles(),
  ]);
  expect(failure).toContain('storage is full');
  expect(seen).toEqual([]);
});

describe.each([
  ['database', () => copyFileSync(`${FIXTURES}/journal.db`, disk.file)],
  ['backup', () => restoreFile(fixture('backup.json'))],
])('the %s of 0.1.0', (_, install) => {
  test('opens whole', async () => {
    await install();
    const [now, then] = [await exportFile(), fixture('backup.json')];
    for (const list of ['categories', 'notions', 'quizSessions', 'quizAnswers']) {
      expect(new Set(now[list])).toEqual(new Set(then[list]));
    }
    expect(reviewStates()).toEqual(fixture('reviews.json'));
    expect(await titles({ search: 'MENIERE 内耳' })).toEqual(['Ménière disease']);
  });
});

test('the database of 0.1.0 still has its draft', async () => {
  copyFileSync(`${FIXTURES}/journal.db`, disk.file);
  expect(await query(getDraft, undefined)).toMatchObject({
    title: 'Nephron',
    bodyHtml: '<p>Filters blood</p>',
  });
});
