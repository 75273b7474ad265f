import { backupOf, category, notion, quizOn, TODAY } from '../../test/records.mjs';
import { parseBackup } from './backup';

const group = category('Médecine');
const card = notion('Ménière', { categoryId: group.id });
const file = backupOf({
  categories: [group],
  notions: [card],
  quizzes: [quizOn(TODAY, [card, 'knew'])],
});
const [answer] = file.quizAnswers;
const text = JSON.stringify(file);
const changed = fields => Buffer.from(JSON.stringify({ ...file, ...fields }));
const withNotion = fields => changed({ notions: [{ ...card, ...fields }] });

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
  ['not UTF-8', Buffer.from(text, 'latin1')],
  ['not UTF-8', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['cut short', Buffer.from(text.slice(0, -40))],
  ['newer version', changed({ version: 2 })],
  ['version is missing', changed({ version: '1' })],
  ['quizAnswers is missing', changed({ quizAnswers: undefined })],
  ['notions[0].id is missing', changed({ notions: [null] })],
  ['notions[0].id', withNotion({ id: '../a.b' })],
  ['notions[0].title', withNotion({ title: ' ' })],
  ['notions[0].bodyHtml', withNotion({ bodyHtml: 'a'.repeat(102_401) })],
  ['notions[0].localDate', withNotion({ localDate: '2027-02-30' })],
  ['notions[0].createdAt', withNotion({ createdAt: '2027-03-10T25:00:00Z' })],
  ['notions[0].categoryId names a record', withNotion({ categoryId: 'gone' })],
  ['notions[1].id repeats', changed({ notions: [card, card] })],
  ['categories[0].color', changed({ categories: [{ ...group, color: 'url(x)' }] })],
  ['quizAnswers[0].sessionId names a record', changed({ quizSessions: [] })],
  ['quizAnswers[0].notionId names a record', changed({ notions: [] })],
  ['quizAnswers[1] repeats', changed({ quizAnswers: [answer, { ...answer, id: 'other' }] })],
])('refuses with "%s"', (cause, bytes) => {
  expect(() => parseBackup(bytes)).toThrow(cause);
});
