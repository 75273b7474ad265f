import { png } from '../../../../test/files.mjs';
import { goOn } from '../../../../test/imports';
import { backupOf } from '../../../../test/records.mjs';
import { pickedFile, zipOf } from '../../../../test/zips';
import { openSource } from './openSource';

const open = async (...files) => {
  const picked = files.map(async ([name, content]) => pickedFile(Buffer.from(await content), name));
  return openSource(await Promise.all(picked), goOn);
};
const BACKUP = JSON.stringify(backupOf({}), null, 2);

test.each([
  ['a list under any name', () => ['words.apkg', 'a,b'], 'list'],
  ['a zipped list', () => ['words.zip', zipOf([['Words/words.csv', 'a,b']])], 'list'],
  ['a file of one Markdown table', () => ['words.md', '| a | b |\n|---|---|\n| c | d |\n'], 'list'],
  ['a Markdown note', () => ['Rome.md', 'Rome, the ==capital=='], 'notes'],
  ['a text with front matter', () => ['Rome.txt', '---\ntitle: Rome\n---\nA city'], 'notes'],
  ['a zip of notes under any name', () => ['vault', zipOf([['a/Rome.md', 'A city']])], 'notes'],
])('%s is told by what it holds', async (_, file, kind) => {
  expect(await open(file())).toMatchObject({ kind });
});

test('notes are chosen together with their pictures', async () => {
  const opened = await open(['a.png', png(2, 2)], ['Rome.md', '![](a.png)'], ['Oslo.md', 'A city']);
  expect(opened).toMatchObject({ name: '3 files', source: { files: [{ path: 'a.png' }] } });
  expect(opened.source.entries).toHaveLength(2);
});

test.each([
  ['a backup', () => [['words.csv', `\ufeff${BACKUP}`]], /backup.*Restore/],
  ['a backup with files', () => [['b.zip', zipOf([['backup.json', BACKUP]])]], /backup.*Restore/],
  [
    'a workbook',
    () => [
      [
        'w',
        zipOf([
          ['[Content_Types].xml', ''],
          ['xl/workbook.xml', ''],
        ]),
      ],
    ],
    /CSV UTF-8/,
  ],
  ['a Word document', () => [['w', zipOf([['[Content_Types].xml', '']])]], /is a document/],
  ['a PDF', () => [['w.csv', '%PDF-1.7\n']], /is a document/],
  ['a picture', () => [['w.csv', png(2, 2)]], /is a picture/],
  ['a bare collection', () => [['collection.anki2', 'SQLite format 3\0']], /In Anki, use/],
  ['another kind of archive', () => [['w.zip', 'Rar!\x1a\x07']], /not a zip/],
  [
    'a zip of other things',
    () => [
      [
        'w.zip',
        zipOf([
          ['a.js', ''],
          ['b.csv', ''],
        ]),
      ],
    ],
    /holds no/,
  ],
  [
    'two lists',
    () => [
      ['a.csv', 'a,b'],
      ['b.csv', 'c,d'],
    ],
    /one list or package at a time/,
  ],
  [
    'a zip that is cut off',
    () => [['w.apkg', zipOf([['a.md', 'a']]).then(zip => zip.subarray(0, 40))]],
    /cut off/,
  ],
])('%s is refused, with what it is and where it belongs', async (_, files, message) => {
  await expect(open(...files())).rejects.toThrow(message);
});

test('too much is refused unread', async () => {
  const file = { ...pickedFile(Buffer.from('PK')), size: 2.1e9 };
  await expect(openSource([file], goOn)).rejects.toThrow('limit is 2 GB');
  expect(file.reads).toEqual([]);
});
