import fc from 'fast-check';
import { category, notion, quizOn, TODAY } from '../../../test/records.mjs';
import { categoryNameProblem } from '../category';
import { decode } from './codec';

const problemOf = fields => decode('notions', notion('A', fields)).problem?.message;

test.each(['', '   ', '\u200b\u00a0', '\u3164', '\u2800', '\u0301'])(
  'the title %j is blank',
  title => {
    expect(problemOf({ title })).toBe('Title required');
  },
);

test('a title has at most 200 code points, after NFC and trimming, and without the suffix', () => {
  expect(problemOf({ title: ` ${'😀'.repeat(200)} ` })).toBeUndefined();
  expect(problemOf({ title: 'e\u0301'.repeat(200) })).toBeUndefined();
  expect(problemOf({ title: `${'a'.repeat(200)} (conflict copy)` })).toBeUndefined();
  expect(problemOf({ title: 'a'.repeat(201) })).toContain('at most 200');
});

test('a body has at most 102,400 bytes', () => {
  expect(problemOf({ bodyHtml: 'é'.repeat(51_200) })).toBeUndefined();
  expect(problemOf({ bodyHtml: `${'é'.repeat(51_200)}a` })).toContain('at most 100 KB');
});

test('a tombstone may hold no words', () => {
  const deletedAt = `${TODAY}T10:00:00.000Z`;
  expect(problemOf({ deletedAt, title: '' })).toBeUndefined();
  expect(decode('notions', notion('Secret', { deletedAt })).problem.field).toBe('title');
});

test('a problem never quotes the value, which may reach a log', () => {
  expect(problemOf({ localDate: 'my secret' })).not.toContain('secret');
});

test('fields and kinds of a later version pass through', () => {
  expect(decode('notions', notion('A', { tags: ['x'] })).record.tags).toEqual(['x']);
  expect(decode('exams', { id: 'e', on: TODAY }).record).toEqual({ id: 'e', on: TODAY });
});

test('any value is either refused, or comes out in a form that decodes to itself', () => {
  const { session, answers } = quizOn(TODAY, [notion('A'), 'knew']);
  const samples = Object.entries({
    notions: notion('A'),
    categories: category('A'),
    quizSessions: session,
    quizAnswers: answers[0],
    settings: { id: 'schedule', value: 'adaptive', updatedAt: session.startedAt },
    exams: { id: 'e' },
  });
  const value = fc.oneof(
    fc.jsonValue({ stringUnit: 'binary' }),
    fc.date({ noInvalidDate: true }).map(date => date.toISOString()),
    fc.constantFrom('0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-01:00', '\0', '\ud800'),
  );
  const damaged = fc.constantFrom(...samples).chain(([kind, sample]) => {
    const name = fc.constantFrom(...Object.keys(sample), 'deletedAt', 'replaced', '__proto__', 'x');
    const changed = fc
      .dictionary(name, value, { maxKeys: 2 })
      .map(part => ({ ...sample, ...part }));
    return fc.tuple(fc.constant(kind), fc.oneof({ arbitrary: changed, weight: 9 }, value));
  });

  let accepted = 0;
  fc.assert(
    fc.property(damaged, ([kind, input]) => {
      const { json, problem } = decode(kind, JSON.parse(JSON.stringify(input)));
      if (problem) return void expect(problem.message).toMatch(/\w/);
      accepted++;
      expect(decode(kind, JSON.parse(json)).json).toBe(json);
    }),
    { numRuns: Number(process.env.FUZZ ?? 3000) },
  );
  expect(accepted).toBeGreaterThan(300);
});

test('deep nesting and great size are refused', () => {
  const deep = JSON.parse('['.repeat(100_000) + ']'.repeat(100_000));
  expect(problemOf({ extra: deep })).toContain('nested');
  expect(problemOf({ extra: 'a'.repeat(1_000_000) })).toContain('too large');
  expect(problemOf({ title: `a${'\u0301\u0316'.repeat(500_000)}` })).toContain('at most 200');
});

describe('a category name', () => {
  const live = [
    { id: '1', name: 'Économie' },
    { id: '2', name: 'Art History' },
  ];

  test.each([
    [' ', 'Name required'],
    ['a'.repeat(41), 'at most 40'],
    [' E\u0301CONOMIE ', 'already a category named “Économie”'],
    ['Art  History', 'already a category named “Art History”'],
    ['Art His\u200btory', 'already a category named “Art History”'],
    ['all', 'already a category named “All”'],
  ])('%j is refused', (name, message) => {
    expect(categoryNameProblem(name, live)).toContain(message);
  });

  test('may change its own case', () => {
    expect(categoryNameProblem('économie', live, '1')).toBeUndefined();
  });
});
