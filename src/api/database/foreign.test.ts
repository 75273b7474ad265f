import Database from '../../../test/sqlite/index.mjs';
import { device } from '../../../test/standIns/files';
import { withCopy } from './copy';
import { readForeign, UnreadableDatabase } from './foreign';
import { WORK_FOLDER } from './workFolder';

function bytesOf(schema) {
  const db = new Database(':memory:').unsafeMode().exec(`${schema}; PRAGMA writable_schema = ON;
    UPDATE sqlite_schema SET sql = replace(sql, 'nocase', 'theirs')`);
  return db.serialize().fill(2, 18, 20);
}

const inPieces = bytes => async append => {
  for (const [from, to] of [[0, 19], [19, 600], [600]]) await append(bytes.subarray(from, to));
};
const select = (bytes, columns = 'a') =>
  readForeign(inPieces(bytes), 'theirs', db => db.rows(columns, 't'));

afterEach(() => expect([...device.files.keys()]).toEqual([]));

test('a table is read despite its log, its collation and text that is not UTF-8', async () => {
  const bytes = bytesOf(`CREATE TABLE t (a PRIMARY KEY, b COLLATE nocase) WITHOUT ROWID;
    INSERT INTO t VALUES (1700000000000, CAST(x'61ff62' AS TEXT)), (2, 'é' || char(0) || '"')`);
  expect(await select(bytes, 'a, b')).toEqual([
    [2, 'é\0"'],
    [1700000000000, 'a\ufffdb'],
  ]);
});

test.each([
  [
    'a view without end',
    bytesOf('CREATE VIEW t AS WITH r(a) AS (SELECT 1 UNION ALL SELECT a FROM r) SELECT a FROM r'),
  ],
  ['a computed column', bytesOf('CREATE TABLE t (b, a AS (b + 1))')],
  [
    'a cut-off file',
    bytesOf('CREATE TABLE t (a); INSERT INTO t VALUES (hex(zeroblob(9000)))').subarray(0, 9000),
  ],
  ['a wrong file', Buffer.alloc(5000, 'text ')],
  ['an empty file', Buffer.alloc(0)],
])('%s is unreadable', (_, bytes) => expect(select(bytes)).rejects.toThrow(UnreadableDatabase));

test('a sealed copy takes no write, and lies where a start clears up after a kill', () =>
  withCopy(
    inPieces(new Database(':memory:').exec('CREATE TABLE t (a)').serialize()),
    async copy => {
      await copy.seal();
      await expect(copy.execute('INSERT INTO t VALUES (1)')).rejects.toThrow('readonly');
      expect([...device.files.keys()].every(path => path.startsWith(WORK_FOLDER))).toBe(true);
    },
  ));

test('a full disk is told as that', async () => {
  device.capacity = 1000;
  await expect(select(bytesOf('CREATE TABLE t (a)'))).rejects.toThrow(/storage|space/i);
});
