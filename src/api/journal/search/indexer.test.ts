import { newDevice } from '../../../../test/journal';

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
