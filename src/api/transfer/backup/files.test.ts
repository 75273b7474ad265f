import { randomBytes } from 'node:crypto';
import { unzipSync, zipSync } from 'fflate';
import { png, wav } from '../../../../test/files.mjs';
import { newDevice } from '../../../../test/journal';
import { backupOf, notion, NOW } from '../../../../test/records.mjs';
import { device } from '../../../../test/standIns/files';
import { hashOf } from '../../../../test/storedFiles.mjs';
import { pickedFile, zipOf } from '../../../../test/zips';
import { pictureHtml, soundHtml } from '../../../models/body/files';
import { deleteNotions } from '../../journal/actions/notions';
import { holdingFiles } from '../../journal/files/files';
import { restoreFile } from './restoreFile';
import { AS_JSON, AS_ZIP } from './writeFile';

const [heart, beat] = [png(30, 20), wav(0.1)];
const showing = bytes =>
  pictureHtml({ file: hashOf(bytes), width: 30, height: 20, description: '', boxes: [] });
const NOTIONS = [
  notion('Heart', { bodyHtml: `<p>${showing(heart)}</p>`, bodyFormat: 3 }),
  notion('Beat', { bodyHtml: `<p>${showing(heart)}${soundHtml(hashOf(beat))}</p>`, bodyFormat: 3 }),
];
const JSON_TEXT = JSON.stringify(backupOf({ notions: NOTIONS }));

async function deviceWith(files, notions = NOTIONS) {
  const made = newDevice();
  await holdingFiles(made.journal.files, async hold => {
    await hold.put(files);
    await made.seed({ notions });
  });
  return made;
}

async function backUp({ journal }, { form = AS_ZIP, onProgress = () => {} } = {}) {
  const chunks = [];
  const append = async chunk => void chunks.push(Buffer.from(chunk));
  const written = await form.write(journal, append, new Date(NOW), onProgress);
  return { ...written, bytes: Buffer.concat(chunks) };
}

const restore = ({ journal }, bytes) => restoreFile(journal, pickedFile(bytes), () => {});
const holds = async ({ journal }, bytes) =>
  bytes.equals((await journal.files.get(hashOf(bytes))) ?? Buffer.alloc(0));

test('a zip holds the same JSON, and each file that is in use, once', async () => {
  const source = await deviceWith([heart, beat, png(1, 1)]);
  const { bytes, ...written } = await backUp(source);
  expect(written).toMatchObject({ notions: 2, files: 2, missingFiles: 0 });
  const entries = unzipSync(bytes);
  expect(Object.keys(entries).sort()).toEqual(
    ['backup.json', `files/${hashOf(heart)}.png`, `files/${hashOf(beat)}.wav`].sort(),
  );
  expect((await backUp(source, { form: AS_JSON })).bytes.equals(entries['backup.json'])).toBe(true);
});

const zippedAgain = bytes =>
  Buffer.from(
    zipSync({
      'My backup': unzipSync(bytes),
      '__MACOSX/My backup/._backup.json': Uint8Array.of(0, 5),
    }),
  );

test.each([
  ['as it was written', bytes => bytes],
  ['unpacked and zipped again', zippedAgain],
])('a backup %s restores its files, once', async (_, handle) => {
  const bytes = handle((await backUp(await deviceWith([heart, beat]))).bytes);
  const target = newDevice();
  expect(await restore(target, bytes)).toMatchObject({ notions: 2, files: 2, missingFiles: 0 });
  expect([await holds(target, heart), await holds(target, beat)]).toEqual([true, true]);
  expect(await restore(target, bytes)).toMatchObject({ notions: 0, files: 0, missingFiles: 0 });
});

test('many files and a long JSON go in steps', async () => {
  const files = Array.from({ length: 230 }, (_, at) => randomBytes(at % 100 ? 10 : 2_500_000));
  const words = 'é word '.repeat(1000);
  const notions = files.map(each => notion('A', { bodyHtml: `<p>${words}${showing(each)}</p>` }));
  const target = newDevice();
  const { bytes } = await backUp(await deviceWith(files, notions));
  expect(await restore(target, bytes)).toMatchObject({ notions: 230, files: 230, missingFiles: 0 });
  expect(await holds(target, files.at(-1))).toBe(true);
});

test('a file that is missing here comes back although no record changes', async () => {
  const { bytes } = await backUp(await deviceWith([heart, beat]));
  const target = await deviceWith([beat]);
  expect(await restore(target, bytes)).toMatchObject({ notions: 0, files: 1, missingFiles: 0 });
  expect(await holds(target, heart)).toBe(true);
});

test('what a backup lacks is counted on both ways, and nothing else is', async () => {
  const { bytes, ...written } = await backUp(await deviceWith([heart]));
  expect(written).toMatchObject({ files: 1, missingFiles: 1 });
  const target = await deviceWith([], [notion('Other', { bodyHtml: showing(png(2, 2)) })]);
  expect(await restore(target, bytes)).toMatchObject({ notions: 2, files: 1, missingFiles: 1 });
  expect(await restore(newDevice(), Buffer.from(JSON_TEXT))).toMatchObject({ missingFiles: 2 });
});

test('a file that is not what its name says, or is damaged, is left out', async () => {
  const bytes = await zipOf([
    ['backup.json', JSON_TEXT],
    [`files/${hashOf(heart)}.png`, png(9, 9)],
    [`files/${hashOf(beat)}.wav`, beat],
  ]);
  bytes[bytes.indexOf(beat) + 50]++;
  const target = newDevice();
  expect(await restore(target, bytes)).toMatchObject({ notions: 2, files: 0, missingFiles: 2 });
  expect(await target.journal.files.get(hashOf(heart))).toBeNull();
});

test('no record commits unless its files are stored', async () => {
  const { bytes } = await backUp(await deviceWith([heart, beat]));
  const target = newDevice();
  device.capacity = 0;
  await expect(restore(target, bytes)).rejects.toThrow('storage is full');
  expect(await target.titles()).toEqual([]);
});

test('a JSON that was changed inside its zip restores nothing', async () => {
  const { bytes } = await backUp(await deviceWith([heart, beat]));
  bytes.write('Heard', bytes.indexOf('Heart'));
  const target = newDevice();
  await expect(restore(target, bytes)).rejects.toThrow('“backup.json” in the archive is damaged');
  expect([await target.titles(), await holds(target, heart)]).toEqual([[], false]);
});

test('another zip is told from a backup, and a zipped JSON is one', async () => {
  await expect(restore(newDevice(), await zipOf([['a.md', 'a']]))).rejects.toThrow('use Import');
  const sent = await zipOf([['notes-quiz-backup-2027-03-10.json', JSON_TEXT]]);
  expect(await restore(newDevice(), sent)).toMatchObject({ notions: 2 });
});

test('the journal takes changes while files are written, and the backup stays whole', async () => {
  const source = await deviceWith([heart, beat]);
  const { files } = source.journal;
  const { get } = files;
  jest.spyOn(files, 'get').mockImplementationOnce(async hash => {
    await source.change(
      deleteNotions,
      NOTIONS.map(({ id }) => id),
    );
    await files.removeUnheld([heart, beat].map(hashOf));
    return get(hash);
  });
  expect(await backUp(source)).toMatchObject({ notions: 2, files: 2, missingFiles: 0 });
});
