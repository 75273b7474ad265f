import { newDevice } from '../../../../test/journal';
import { notion } from '../../../../test/records.mjs';
import { countNotions, FIRST_PAGE, listNotionIds, listNotions } from '../queries/notionLists';
import { foldBacklog } from './backlog';

test('a notion that arrives during a search does not empty its result', async () => {
  const { journal, save, titles } = newDevice();
  await save({ title: 'Rome' });
  const { read } = journal;
  let reads = 0;
  journal.read = async job => {
    const result = await read(job);
    if (++reads === 2) await save({ title: 'Paris' });
    return result;
  };
  expect(await titles({ search: 'rome' })).toEqual(['Rome']);
});

/** More than three steps of folding. The oldest are the only ones about Rome. */
async function justRestored() {
  const device = newDevice();
  const titles = ['Rôme', 'ROME', ...Array.from({ length: 3500 }, (_, at) => `Paris ${at}`)];
  await device.seed({ notions: titles.map(title => notion(title)) });
  return device;
}

function foldToFirstMatch({ journal }, term) {
  const onMatch = jest.fn();
  return foldBacklog(journal, [term], { isWanted: () => onMatch.mock.calls.length === 0, onMatch });
}

async function firstPage({ journal }, search) {
  const { notions, isBehind } = await listNotions(journal, { search }, FIRST_PAGE);
  return [notions.map(({ title }) => title), isBehind];
}

test('the first search waits for nothing, says that more may come, and gets the newest first', async () => {
  const device = await justRestored();
  expect(await firstPage(device, 'paris')).toEqual([[], true]);
  await foldToFirstMatch(device, 'paris');
  const [[newest], isBehind] = await firstPage(device, 'paris');
  expect([newest, isBehind]).toEqual(['Paris 3499', true]);
});

test('an old match is found before the texts between are folded, and none is missed', async () => {
  const device = await justRestored();
  await foldToFirstMatch(device, 'rome');
  expect(await firstPage(device, 'rome')).toEqual([['ROME'], true]);

  const onMatch = jest.fn();
  await foldBacklog(device.journal, ['rome'], { isWanted: () => true, onMatch });
  expect(onMatch).toHaveBeenCalledTimes(1);
  expect(await firstPage(device, 'rome')).toEqual([['ROME', 'Rôme'], false]);
});

test('all that match, and their count, wait for every text', async () => {
  expect(await listNotionIds((await justRestored()).journal, { search: 'rome' })).toHaveLength(2);
  const { journal } = await justRestored();
  expect(await countNotions(journal, { search: 'rome' }, FIRST_PAGE)).toEqual({ count: 2 });
  expect(await listNotionIds(journal, { search: 'paris' })).toHaveLength(3500);
});
