import { device } from '../../../../test/standIns/files';
import { files } from './files';

const kept = () => [...device.files.keys()].filter(path => !path.startsWith('content://'));
const bytes = Uint8Array.from({ length: 250_001 }, (_, at) => (at % 255) + 1);

test.each([bytes.length, null, 0])(
  'a file whose size is reported as %s is read whole, in chunks',
  async size => {
    device.picked = { bytes, size, name: '50% #1.csv' };
    const file = await files.pick();
    expect(file).toMatchObject({ name: '50% #1.csv', size: bytes.length });

    const chunks = await Promise.all([0, 1, 2, 3].map(at => file.read(at * 100_000, 100_000)));
    expect(chunks.map(chunk => chunk.length)).toEqual([100_000, 100_000, 50_001, 0]);
    expect(Buffer.concat(chunks).equals(bytes)).toBe(true);
    await file.release();
    expect(kept()).toEqual([]);
  },
);

test('several files are chosen together, and each is read and released by itself', async () => {
  device.picked = ['a', 'b'].map(text => ({ text, name: 'note.md' }));
  const [first, second] = await files.pickSeveral();
  expect([...(await first.read(0, 9))]).toEqual([97]);
  await first.release();
  expect([...(await second.read(0, 9))]).toEqual([98]);
  await second.release();
  expect(kept()).toEqual([]);

  device.picked = null;
  expect(await files.pickSeveral()).toEqual([]);
});

test('a huge file gives its size without needing room for a copy', async () => {
  Object.assign(device, { capacity: 0, picked: { bytes, size: 4e9 } });
  expect((await files.pick()).size).toBe(4e9);
  await files.discardCopies();
  expect(kept()).toEqual([]);
});

test('text and bytes are saved in order, under any name', async () => {
  const saved = await files.save('心 #1?.zip', 'application/zip', async append => {
    await append('é');
    await append(Uint8Array.of(0, 255));
  });
  expect(saved).toEqual({ size: 4, confirmed: true });
  expect(device.saved).toMatchObject({ name: '心 #1?.zip', mimeType: 'application/zip' });
  expect([...device.saved.bytes]).toEqual([0xc3, 0xa9, 0, 255]);
  expect(kept()).toEqual([]);
});

test.each([5, 15, 25])('room for %i bytes gives a message and no partial file', async capacity => {
  device.capacity = capacity;
  const saving = files.save('a.txt', 'text/plain', async append => {
    await append('0123456789');
    await append('0123456789');
  });
  await expect(saving).rejects.toThrow('storage is full');
  expect([device.saved, kept()]).toEqual([null, []]);
});

test('a cancelled dialog gives null and leaves nothing', async () => {
  device.cancelsSave = true;
  expect(await files.pick()).toBeNull();
  expect(await files.save('a.txt', 'text/plain', append => append('a'))).toBeNull();
  expect(kept()).toEqual([]);
});
