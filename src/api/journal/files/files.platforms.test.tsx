import { filesOn, hashesOf, withFiles } from '../../../../test/deviceFiles';
import { newDevice, reopen } from '../../../../test/journal';
import { device, FileSystem } from '../../../../test/standIns/files';
import { newFile } from '../../../../test/storedFiles.mjs';
import { toFailure } from '../../../shared/failure';

const onDisk = () => [...device.files.keys()].map(path => path.split('/').at(-1)).sort();
const pathOf = ({ hash }) => [...device.files.keys()].find(path => path.endsWith(hash));

afterEach(() => jest.spyOn(FileSystem, 'mv').mockRestore());

test('files are stored under their hashes, once, also within a write, and each journal has its own', async () => {
  const [journal, files] = [reopen(), [newFile(), newFile(300_000)]];
  const hold = journal.files.hold();
  const [first, second] = files.map(({ bytes }) => bytes);
  const hashes = await journal.write(() =>
    Promise.all([hold.put([first, second, first]), hold.put([second])]),
  );
  expect(hashes).toEqual([[0, 1, 0], [1]].map(places => places.map(at => files[at].hash)));
  expect(onDisk()).toEqual(hashesOf(files));

  expect(second.equals(await reopen().files.get(files[1].hash))).toBe(true);
  expect(await newDevice().journal.files.get(files[1].hash)).toBeNull();
});

test('a full disk gives a message, leaves no part of a file, and harms none that was there', async () => {
  const [journal, old] = [reopen(), newFile(1000)];
  await withFiles(journal, [old]);
  device.capacity = 1500;
  for (const files of [[newFile(100), newFile(1000)], [old]]) {
    const failure = await withFiles(journal, files).catch(toFailure);
    expect(failure).toEqual({
      kind: 'storageFull',
      message: expect.stringMatching(/storage is full/),
    });
    expect(onDisk()).toEqual([old.hash]);
  }
  expect(old.bytes.equals(await journal.files.get(old.hash))).toBe(true);
});

test('a kill before a file has its name leaves nothing that passes for it, or that stays', async () => {
  const file = newFile();
  await new Promise(killed => {
    jest.spyOn(FileSystem, 'mv').mockImplementation(() => new Promise(() => killed()));
    void withFiles(reopen(), [file]);
  });
  const journal = reopen();
  expect(await journal.files.get(file.hash)).toBeNull();
  expect(await filesOn(journal)).toEqual([]);
  expect(onDisk()).toEqual([]);
});

test('a file that a power cut left in part counts as missing, and storing it again mends it', async () => {
  const [journal, files] = [reopen(), [newFile(), newFile()]];
  await withFiles(journal, files);
  expect(await filesOn(journal)).toHaveLength(2);
  for (const file of files) device.files.set(pathOf(file), file.bytes.subarray(0, 10));

  expect(await journal.files.get(files[0].hash)).toBeNull();
  expect(await filesOn(journal)).toEqual([files[1].hash]);
  await withFiles(journal, files);
  for (const { hash, bytes } of files)
    expect(bytes.equals(await journal.files.get(hash))).toBe(true);
});
