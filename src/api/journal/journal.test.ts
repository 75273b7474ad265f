import { newDevice } from '../../../test/journal';

const touch = async ({ changed }) => void changed.add('device');

test('a read that a listener starts at once ends before the write resolves', async () => {
  const { journal } = newDevice();
  let hasRead = false;
  journal.onChange(() => journal.read(sql => sql.json('SELECT 1')).then(() => (hasRead = true)));
  await journal.write(touch);
  expect(hasRead).toBe(true);
});

test('a write does not wait for a job that came after it', async () => {
  const { journal } = newDevice();
  const writing = journal.write(touch).then(() => 'written');
  void journal.read(() => new Promise(() => {}));
  expect(await writing).toBe('written');
});

test('a read waits for no other read, but for the write that came before it', async () => {
  const { journal } = newDevice();
  const order = [];
  let endLongRead;
  const gate = new Promise(resolve => (endLongRead = resolve));
  const long = journal.read(() => gate.then(() => order.push('long read')));
  await journal.read(async () => order.push('short read'));
  const rest = [
    journal.write(() => order.push('write')),
    journal.read(async () => order.push('last')),
  ];
  endLongRead();
  await Promise.all([long, ...rest]);
  expect(order).toEqual(['short read', 'long read', 'write', 'last']);
});
