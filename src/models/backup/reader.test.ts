import fc from 'fast-check';
import { backupOf, category, notion, quizOn, TODAY } from '../../../test/records.mjs';
import { createBackupReader } from './reader';

function parseBackup(bytes, chunk = 1000) {
  const reader = createBackupReader();
  const lists = {};
  for (let at = 0; at < bytes.length; at += chunk) {
    for (const { kind, records } of reader.push(bytes.subarray(at, at + chunk))) {
      (lists[kind] ??= []).push(...records);
    }
  }
  reader.end();
  return lists;
}

const group = category('Médecine');
const meniere = notion('Ménière', { categoryId: group.id });
const file = backupOf({
  categories: [group],
  notions: [meniere],
  quizzes: [quizOn(TODAY, [meniere, 'knew'])],
});
const [answer] = file.quizAnswers;
const text = JSON.stringify(file);
const changed = fields => Buffer.from(JSON.stringify({ ...file, ...fields }));
const withNotion = fields => changed({ notions: [{ ...meniere, ...fields }] });

test('a byte-order mark, line ends and indentation change nothing', () => {
  const resaved = `\ufeff\r\n${JSON.stringify(file, null, '\t').replace(/\n/g, '\r\n')}\r\n`;
  expect(parseBackup(Buffer.from(resaved))).toEqual(parseBackup(Buffer.from(text)));
});

test('instants are read as UTC, so that they sort as text', () => {
  const { notions } = parseBackup(withNotion({ updatedAt: '2027-03-10T10:00:00+02:00' }));
  expect(notions[0].updatedAt).toBe('2027-03-10T08:00:00.000Z');
});

test.each([
  ['The file is empty', Buffer.from(' \n')],
  ['not a Notes Quiz Learning backup', Buffer.from('front,back\n')],
  ['not a Notes Quiz Learning backup', Buffer.from('{"decks":[]}')],
  ['another encoding', Buffer.from(text, 'latin1')],
  ['another encoding', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['cut short', Buffer.from(text.slice(0, -40))],
  ['newer version', changed({ version: 3 })],
  ['version is missing', changed({ version: '1' })],
  ['quizAnswers is missing', changed({ quizAnswers: undefined })],
  ['notions is missing', changed({ notions: [null] })],
  ['notions[1] is missing', changed({ notions: [meniere, 7, meniere] })],
  [
    'newer version',
    Buffer.from(JSON.stringify({ notions: [{}], format: file.format, version: 3 })),
  ],
  ['not valid JSON', Buffer.from(text.replace('}],"notions', '},],"notions'))],
  ['not valid JSON', Buffer.from(`${text}}`)],
  ['not a Notes Quiz Learning backup', Buffer.from([0x89, 0x50, 0x4e, 0x47])],
  ['notions[0].id', withNotion({ id: '../a.b' })],
  ['notions[0].title', withNotion({ title: ' ' })],
  ['notions[0].bodyHtml', withNotion({ bodyHtml: 'a'.repeat(102_401) })],
  ['notions[0].localDate', withNotion({ localDate: '2027-02-30' })],
  ['notions[0].createdAt', withNotion({ createdAt: '2027-03-10T25:00:00Z' })],
  ['notions[0].categoryId names a record', withNotion({ categoryId: 'gone' })],
  ['notions[1].id repeats', changed({ notions: [meniere, meniere] })],
  ['categories[0].color', changed({ categories: [{ ...group, color: 'url(x)' }] })],
  ['quizAnswers[0].notionId names a record', changed({ notions: [] })],
  ['quizAnswers[1].id repeats', changed({ quizAnswers: [answer, answer] })],
])('refuses with "%s"', (cause, bytes) => {
  expect(() => parseBackup(bytes)).toThrow(cause);
});

test('the pieces that a file is read in, and the order of its members, change nothing', () => {
  const body = fc.string({ unit: fc.constantFrom(...'{}[]",:\\ é😀\n', '\\"', '"notions":[') });
  fc.assert(
    fc.property(
      fc.array(body),
      fc.integer({ min: 1, max: 300 }),
      fc.nat(2),
      (bodies, chunk, gap) => {
        const notions = [meniere, ...bodies.map(bodyHtml => notion('N', { bodyHtml }))];
        const members = Object.entries({ ...file, notions, note: { lists: [[{}]] } }).reverse();
        const bytes = Buffer.from(JSON.stringify(Object.fromEntries(members), null, gap));
        expect(parseBackup(bytes, chunk).notions).toMatchObject(notions);
      },
    ),
  );
});

test('a record that never ends is refused without reading on', () => {
  const reader = createBackupReader();
  reader.push(Buffer.from('{"notions":[{"title":"'));
  expect(() => reader.push(Buffer.alloc(9_000_000, 'a'))).toThrow('not a Notes Quiz');
});
