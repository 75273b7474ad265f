import { change, listAll, newDevice, rows, seed, stored, titles } from '../../../../test/journal';
import { category, notion, quizOn, TODAY } from '../../../../test/records.mjs';
import { actOnNotions, stopCard } from './notions';

const act = (type, notions, more = {}) =>
  change(actOnNotions, {
    action: { type, to: more.to },
    ids: notions.map(({ id }) => id),
    ...more,
  });
const stops = async () => Object.fromEntries((await listAll()).map(n => [n.title, n.stops]));
const cards = () => rows('SELECT * FROM cards');

const hidden = id => `<span data-hidden="${id}">word</span>`;
const plain = notion('Plain');
const both = notion('Both', { bodyHtml: '<p>back</p>', bothWays: true });
const cloze = notion('Cloze', {
  bodyHtml: `<p>${hidden('aaaaaaaa')} ${hidden('bbbbbbbb')}</p>`,
  bodyFormat: 2,
});

test('stopping takes every card of a notion out, and resuming leaves all as it was', async () => {
  const notions = [plain, both, cloze];
  await seed({ notions, quizzes: [quizOn(TODAY, [plain, 'knew'])] });
  const before = await cards();
  await change(stopCard, { notionId: cloze.id, part: 'aaaaaaaa', isStopped: true });
  expect(await stops()).toEqual({ Plain: 'none', Both: 'none', Cloze: 'some' });

  expect(await act('stop', notions)).toBe(3);
  expect(await stops()).toEqual({ Plain: 'all', Both: 'all', Cloze: 'all' });
  expect([await cards(), await act('stop', notions)]).toEqual([[], 0]);

  expect(await act('resume', notions)).toBe(3);
  expect([await cards(), await act('resume', notions)]).toEqual([before, 0]);
});

test('a move is no edit, and passes over those that are there or are gone', async () => {
  const law = category('Law');
  const there = notion('There', { categoryId: law.id });
  await seed({ categories: [law], notions: [plain, both, there] });
  await act('delete', [both]);
  expect(await act('move', [plain, both, there], { to: law.id })).toBe(1);
  expect(await titles({ categoryId: law.id })).toEqual(['There', 'Plain']);
  expect(await rows('SELECT DISTINCT categoryId FROM cards')).toEqual([{ categoryId: law.id }]);
  expect(stored('notions')[0].updatedAt).toBe(plain.updatedAt);
  expect(await act('move', [plain, there], { to: 'uncategorized' })).toBe(2);
});

test.each(['stop', 'delete'])('to %s many is all or nothing, with progress', async type => {
  const notions = Array.from({ length: 1200 }, (_, at) => notion(`N${at}`));
  await seed({ notions });
  const onProgress = fraction => {
    if (fraction > 0.5) throw new Error('Killed');
  };
  await expect(act(type, notions, { onProgress })).rejects.toThrow('Killed');
  expect(await cards()).toHaveLength(1200);
  expect([await act(type, notions), await cards()]).toEqual([1200, []]);
});

test('moved cards stand for the exam of their new category, as if they had been there', async () => {
  const exam = category('Law', { examOn: '2027-03-20' });
  const quizzes = [quizOn('2027-03-01', [plain, 'knew'], [both, 'forgot'])];
  const standings = async categoryId => {
    const device = newDevice();
    const notions = [plain, both].map(each => ({ ...each, categoryId }));
    await device.seed({ categories: [exam], notions, quizzes });
    return device.rows('SELECT * FROM cards');
  };
  await seed({ categories: [exam], notions: [plain, both], quizzes });
  await act('move', [plain, both], { to: exam.id });
  expect(await cards()).toEqual(await standings(exam.id));
  expect((await cards())[0].examRecall).not.toBeNull();
  await act('move', [plain, both], { to: 'uncategorized' });
  expect(await cards()).toEqual(await standings(null));
});
