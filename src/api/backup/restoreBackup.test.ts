import fc from 'fast-check';
import { journal } from '../../../test/arbitraries';
import {
  change,
  exportFile,
  query,
  reinstall,
  restoreFile,
  reviewStates,
  save,
  seed,
  titles,
} from '../../../test/journal';
import { backupOf, category, notion, quizOn, TODAY } from '../../../test/records.mjs';
import { disk } from '../../../test/standIns/opSqlite';
import { getActivity } from '../queries/activity';
import { listCategories } from '../queries/categoryReads';
import { deleteCategory } from '../queries/categoryWrites';
import { deleteNotions } from '../queries/notionWrites';

const unordered = file =>
  Object.values(file).map(list =>
    Array.isArray(list) ? list.toSorted((a, b) => a.id.localeCompare(b.id)) : list,
  );

const everything = async () => ({
  file: unordered(await exportFile()),
  reviews: reviewStates(),
  activity: await query(getActivity),
  categories: await query(listCategories),
  order: await titles(),
});

test('backup, then restore on a new install, gives the same journal and review state', async () => {
  await fc.assert(
    fc.asyncProperty(journal, async records => {
      reinstall();
      await seed(records);
      expect(unordered(await exportFile())).toEqual(unordered(backupOf(records)));
      await change(deleteNotions, { by: 'id', value: records.notions[0].id });
      await save({ title: 'Written here' });
      const [file, before] = [await exportFile(), await everything()];

      reinstall();
      expect(await restoreFile(file)).toEqual({ notions: file.notions.length, conflicts: 0 });
      expect(await everything()).toEqual(before);
      expect(await restoreFile(file)).toEqual({ notions: 0, conflicts: 0 });
      expect(await everything()).toEqual(before);
    }),
    { numRuns: 25 },
  );
});

test('a journal of many batches comes through whole', async () => {
  const notions = Array.from({ length: 2600 }, (_, index) => notion(`N${index}`));
  const quizzes = ['01', '02'].map(day =>
    quizOn(`2027-04-${day}`, ...notions.map(card => [card, 'knew'])),
  );
  await seed({ notions, quizzes });
  expect(unordered(await exportFile())).toEqual(unordered(backupOf({ notions, quizzes })));
  expect(reviewStates().filter(({ box }) => box !== 3)).toEqual([]);
});

describe('into a journal in use', () => {
  const law = category('Law');
  const tort = notion('Tort', { categoryId: law.id, bodyHtml: '<p>from the file</p>' });
  const records = { categories: [law], notions: [tort], quizzes: [quizOn(TODAY, [tort, 'knew'])] };

  test('what was deleted comes back', async () => {
    await seed(records);
    const before = await everything();
    await change(deleteCategory, { id: law.id, notions: 'delete' });
    expect(await seed(records)).toEqual({ notions: 1, conflicts: 0 });
    expect(await everything()).toMatchObject({
      reviews: before.reviews,
      activity: before.activity,
    });
    expect(await titles({ categoryId: law.id, search: 'file' })).toEqual(['Tort']);
  });

  test.each([
    ['2027-04-01T00:00:00.000Z', 'here', 'file'],
    ['2027-01-01T00:00:00.000Z', 'file', 'here'],
  ])('edited on %s, "%s" stays and "%s" is kept once as a copy', async (at, stays, copied) => {
    await seed(records);
    await save({ ...tort, bodyHtml: '<p>edited here</p>' }, at);
    expect(await seed(records)).toMatchObject({ conflicts: 1 });
    expect(await seed(records)).toEqual({ notions: 0, conflicts: 0 });
    expect(await titles({ search: stays })).toEqual(['Tort']);
    expect(await titles({ search: copied })).toEqual(['Tort (conflict copy)']);
  });

  test('the copy of a longest title is not cut, and survives another backup', async () => {
    const long = notion('a'.repeat(200));
    await seed({ notions: [long] });
    await save({ id: long.id, title: 'Short' });
    await seed({ notions: [long] });
    const file = await exportFile();
    reinstall();
    await restoreFile(file);
    expect(await titles()).toEqual([`${long.title} (conflict copy)`, 'Short']);
  });

  test('a notion that was only moved gets no copy', async () => {
    await seed(records);
    await change(deleteCategory, { id: law.id, notions: 'move' });
    expect(await seed(records)).toEqual({ notions: 0, conflicts: 0 });
  });

  test('a category of the same name is reused', async () => {
    const local = category('LAW');
    await seed({ categories: [local] });
    await seed(records);
    expect(await query(listCategories)).toMatchObject([
      { id: local.id, notionCount: 1 },
      { notionCount: 0 },
    ]);
  });

  test('a failure at the end changes nothing', async () => {
    await save({ title: 'Mine' });
    const before = await everything();
    disk.failing = /INSERT INTO quizAnswers/;
    await expect(seed(records)).rejects.toThrow('full');
    expect(await everything()).toEqual(before);
  });
});
