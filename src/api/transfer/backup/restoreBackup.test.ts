import fc from 'fast-check';
import { journal } from '../../../../test/arbitraries';
import {
  change,
  exportFile,
  fileOf,
  listAll,
  newDevice,
  query,
  reinstall,
  restoreFile,
  reviewStates,
  save,
  seed,
  stored,
  titles,
} from '../../../../test/journal';
import { backupOf, category, notion, quizOn, TODAY } from '../../../../test/records.mjs';
import { disk } from '../../../../test/standIns/opSqlite';
import { UserError } from '../../../shared/errors';
import { deleteCategory, saveCategory } from '../../journal/actions/categories';
import { deleteNotions, moveNotion } from '../../journal/actions/notions';
import { getActivity } from '../../journal/queries/activity';
import { listCategories } from '../../journal/queries/categories';
import { restoreBackup } from './restoreBackup';

const NOTHING = { notions: 0, conflicts: 0, categories: 0, united: [], answers: 0 };
const LISTS = ['categories', 'notions', 'quizSessions', 'quizAnswers'];

const unstamped = records =>
  records.map(record => ({ ...record, restoredAt: null })).sort((a, b) => a.id.localeCompare(b.id));
const recordsIn = file =>
  LISTS.map(list => file[list].toSorted((a, b) => a.id.localeCompare(b.id)));

const everything = async () => ({
  file: recordsIn(await exportFile()).map(unstamped),
  reviews: reviewStates(),
  activity: await query(getActivity),
  categories: unstamped(await query(listCategories)),
  order: await titles(),
});

const awkward = fc.constantFrom(
  '\0',
  '\ud800',
  '\u200b',
  ' ',
  ' (conflict copy)',
  'é',
  '😀',
  '"',
  '\\',
);
const text = longest =>
  fc
    .array(fc.tuple(awkward, fc.constantFrom(1, 1, longest / 5, longest / 2)), { maxLength: 4 })
    .map(runs => runs.map(([unit, times]) => unit.repeat(times)).join(''));
const ifValid = saving =>
  saving.catch(error => {
    if (!(error instanceof UserError)) throw error;
  });

test('whatever can be saved survives backup and restore, with the same review state', async () => {
  const written = fc.array(
    fc.record({ title: text(200), bodyHtml: text(80_000), bothWays: fc.boolean() }),
    {
      maxLength: 4,
    },
  );
  await fc.assert(
    fc.asyncProperty(journal, written, text(40), async (records, contents, name) => {
      reinstall();
      await seed(records);
      expect(recordsIn(await exportFile())).toMatchObject(recordsIn(backupOf(records)));
      await change(deleteNotions, [records.notions[0].id]);
      await change(deleteCategory, { id: records.categories[0].id, notions: 'move' });
      await ifValid(change(saveCategory, { look: { name, color: '#123', icon: 'book' } }));
      for (const content of contents) await ifValid(save(content));
      const [file, before] = [await exportFile(), await everything()];

      reinstall();
      expect(await restoreFile(file)).toMatchObject({ notions: file.notions.length, conflicts: 0 });
      expect(await everything()).toEqual(before);
      expect(await restoreFile(file)).toEqual(NOTHING);
      expect(await everything()).toEqual(before);
    }),
    { numRuns: 30 },
  );
});

test('a title of U+200B and the suffix, and a body of 40,000 NULs, survive', async () => {
  await save({ title: '\u200b (conflict copy)' });
  await seed({ notions: [notion('Zeros', { bodyHtml: '\0'.repeat(40_000) })] });
  const file = await exportFile();
  reinstall();
  expect(await restoreFile(file)).toMatchObject({ notions: 2 });
});

test('a large journal comes through whole, in steps that are bounded by bytes', async () => {
  const notions = Array.from({ length: 4300 }, (_, index) =>
    notion(`N${index}`, { bodyHtml: index < 30 ? 'a'.repeat(100_000) : '' }),
  );
  const quizzes = ['01', '02'].map(day =>
    quizOn(`2027-04-${day}`, ...notions.map(each => [each, 'knew'])),
  );
  const file = fileOf(Buffer.from(JSON.stringify(backupOf({ notions, quizzes }))));
  const read = jest.spyOn(file, 'read');
  await change(tx => restoreBackup(tx, file, () => {}));

  expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThan(file.size / 5);
  expect(recordsIn(await exportFile())).toMatchObject(recordsIn(backupOf({ notions, quizzes })));
  expect(reviewStates().filter(({ box }) => box !== 3)).toEqual([]);
});

test('fields and kinds of a later version are kept', async () => {
  const exams = [{ id: 'finals', on: '2027-06-01' }];
  await restoreFile({
    ...backupOf({ notions: [notion('A', { tags: ['x'] })] }),
    exams,
    other: [{}],
  });
  await save({ id: stored('notions')[0].id, title: 'B' });
  expect(await exportFile()).toMatchObject({ exams, notions: [{ title: 'B', tags: ['x'] }] });
});

describe('into a journal in use', () => {
  const law = category('Law');
  const tort = notion('Tort', { categoryId: law.id, bodyHtml: '<p>from the file</p>' });
  const records = { categories: [law], notions: [tort], quizzes: [quizOn(TODAY, [tort, 'knew'])] };

  test.each(['delete', 'move'])(
    'a category deleted with "%s" has its notions back',
    async notions => {
      await seed(records);
      const [file, before] = [await exportFile(), await everything()];
      await change(deleteCategory, { id: law.id, notions });
      expect(await restoreFile(file)).toEqual({ ...NOTHING, notions: 1, categories: 1 });
      expect(await everything()).toEqual(before);
      expect(await titles({ categoryId: law.id, search: 'file' })).toEqual(['Tort']);
    },
  );

  test.each([
    ['2027-04-01T00:00:00.000Z', 'here', 'file'],
    ['2027-01-01T00:00:00.000Z', 'file', 'here'],
  ])('edited on %s, "%s" stays and "%s" is kept once as a copy', async (at, stays, copied) => {
    await seed({
      notions: [
        {
          ...tort,
          categoryId: null,
          updatedAt: '2026-01-01T00:00:00.000Z',
          createdAt: '2026-01-01T00:00:00.000Z',
        },
      ],
    });
    await save({ id: tort.id, bodyHtml: '<p>edited here</p>' }, at);
    const newer = { ...records, notions: [{ ...tort, updatedAt: '2027-03-20T00:00:00.000Z' }] };
    expect(await seed(newer)).toMatchObject({ conflicts: 1 });
    expect(await seed(newer)).toEqual(NOTHING);
    expect(await titles({ search: stays })).toEqual(['Tort']);
    expect(await titles({ search: copied })).toEqual(['Tort (conflict copy)']);
  });

  test('an overwritten text comes back as a copy, which is not cut, and can be edited', async () => {
    const id = await save({ title: 'a'.repeat(200) });
    const file = await exportFile();
    await save({ id, title: 'Short' });
    expect(await restoreFile(file)).toEqual({ ...NOTHING, notions: 1, conflicts: 1 });
    const [copy] = await listAll({ conflictsOnly: true });
    await save({ id: copy.id, bodyHtml: '<p>more</p>' });

    expect(await restoreFile(file)).toEqual(NOTHING);
    expect(await listAll()).toMatchObject([
      { title: `${'a'.repeat(200)} (conflict copy)`, preview: 'more', syncState: 'conflict' },
      { title: 'Short', syncState: null },
    ]);
  });

  test('a correction made elsewhere and a move made here both hold, as does a later name', async () => {
    const [a, b] = [newDevice(), newDevice()];
    const art = category('Art');
    for (const device of [a, b]) await device.seed({ ...records, categories: [law, art] });
    await a.save({ id: tort.id, bodyHtml: '<p>corrected</p>' });
    await a.change(saveCategory, { id: art.id, look: { name: 'Aesthetics' } });
    await b.change(moveNotion, { id: tort.id, to: art.id }, '2027-03-11T00:00:00.000Z');

    await b.restoreFile(await a.exportFile());
    expect(await b.listAll()).toMatchObject([{ preview: 'corrected', categoryId: art.id }]);
    expect((await b.query(listCategories))[1].name).toBe('Aesthetics');
  });

  test('a conflict copy that was deleted does not come back from the same file', async () => {
    const id = await save({ title: 'Old' });
    const file = await exportFile();
    await save({ id, title: 'New' });
    await restoreFile(file);
    await change(deleteNotions, [(await listAll({ conflictsOnly: true }))[0].id]);
    const before = stored('notions');

    expect(await restoreFile(file)).toEqual(NOTHING);
    expect(stored('notions')).toEqual(before);
  });

  test('a category of the same name becomes one with it, and is named', async () => {
    await seed({ categories: [category('LAW')], notions: [] });
    expect((await seed(records)).united).toEqual(['Law']);
    expect(await query(listCategories)).toMatchObject([{ notionCount: 1 }, { notionCount: 0 }]);
  });

  test.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('a backup just made of the united categories %s and %s restores nothing', async (...ids) => {
    const categories = ids.map((id, at) =>
      category('Law', { id, createdAt: `2027-01-0${at + 1}T00:00:00.000Z`, icon: `icon${at}` }),
    );
    await seed({ categories, notions: ids.map(id => notion('Tort', { categoryId: id })) });
    expect(await restoreFile(await exportFile())).toEqual(NOTHING);
  });

  test('an old backup reverts no field of a later version', async () => {
    const withFields = (stars, day) => ({
      ...backupOf({ notions: [{ ...tort, categoryId: null, tags: [day], stars, starsAt: day }] }),
      exams: [{ id: 'finals', on: day }],
    });
    await restoreFile(withFields(1, '2027-02-01'));
    const before = await exportFile();
    const old = withFields(5, '2027-01-01');
    old.notions[0].tags = old.exams[0].on = 'z';

    expect(await restoreFile(old)).toEqual(NOTHING);
    expect(await exportFile()).toEqual(before);
  });

  test('a failure or a bad record at the end changes nothing', async () => {
    await save({ title: 'Mine' });
    const before = await everything();
    await expect(restoreFile({ ...backupOf(records), quizAnswers: [{}] })).rejects.toThrow(
      'quizAnswers[0].id',
    );
    disk.failing = /INSERT INTO studyDays/;
    await expect(seed(records)).rejects.toThrow('full');
    expect(await everything()).toEqual(before);
  });
});
