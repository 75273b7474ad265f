import { copyFileSync } from 'node:fs';
import Database from '../../../../test/sqlite/index.mjs';
import { filesOn, hashesOf, saveShowing, withFiles } from '../../../../test/deviceFiles';
import { newDevice, reopen } from '../../../../test/journal';
import { notion, NOW } from '../../../../test/records.mjs';
import { device as phone, FileSystem } from '../../../../test/standIns/files';
import { disk } from '../../../../test/standIns/opSqlite';
import { bodyWith, newFile, showing } from '../../../../test/storedFiles.mjs';
import { adoptJournal } from '../../remote/sync/state';
import { discardDrafts, keepDraft } from '../actions/drafts';
import { deleteNotions, saveNotion } from '../actions/notions';
import { applyOwn } from '../apply';
import { eraseJournal } from '../erase';
import { getEditorStart } from '../queries/drafts';
import { cleanUpFiles, noteCopiedFiles, startCleaningUp } from './cleanUp';
import { listUnsentFiles, unqueueFilesOf } from './outbox';
import { listUsedFiles } from './references';

const OWNER = { id: 'ada', email: 'ada@example.com', server: 'http://127.0.0.1' };

let a, heart, lung;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  [a, heart, lung] = [newDevice(), newFile(), newFile()];
});
afterEach(() => jest.useRealTimers());

async function expectKept(...files) {
  await cleanUpFiles(a.journal);
  expect(await filesOn(a.journal)).toEqual(hashesOf(files));
  expect(phone.files.size).toBe(files.length);
}

test('a file stays while any notion shows it', async () => {
  const [one, other] = [await saveShowing(a, [heart, lung]), await saveShowing(a, [heart])];
  await expectKept(heart, lung);
  await a.save({ id: one, bodyHtml: '<p>None</p>' });
  await expectKept(heart);
  await a.change(deleteNotions, [other]);
  await expectKept();
});

test('a draft keeps its files and its base’s', async () => {
  const id = await saveShowing(a, [heart]);
  const { base, saved } = await a.query(getEditorStart, id);
  await withFiles(a.journal, [lung], () =>
    a.change(keepDraft, { base, content: { ...saved, bodyHtml: bodyWith(lung) } }),
  );
  // As another device's edit would.
  await a.change(tx =>
    applyOwn(tx, 'notions', [{ ...base, bodyHtml: '', updatedAt: '2028-01-01T00:00:00.000Z' }]),
  );
  expect(await a.query(listUsedFiles)).toEqual([]);
  await expectKept(heart, lung);
  await a.change(discardDrafts, [id]);
  await expectKept();
});

test('a conflict copy keeps its files', async () => {
  const id = await a.save({ title: 'Chest' });
  const { base, saved } = await a.query(getEditorStart, id);
  await saveShowing(a, [heart], { id, title: 'Chest' });
  await withFiles(a.journal, [lung], () =>
    a.change(saveNotion, { base, content: { ...saved, bodyHtml: bodyWith(lung) } }),
  );
  expect((await a.titles()).sort()).toEqual(['Chest', 'Chest (conflict copy)']);
  await expectKept(heart, lung);
});

test('an open editor keeps what it added and what its Undo may bring back', async () => {
  const id = await saveShowing(a, [heart]);
  const editor = a.journal.files.hold();
  editor.keep([heart.hash]);
  await editor.put([lung.bytes]);
  await a.change(deleteNotions, [id]);
  await expectKept(heart, lung);
  editor.release();
  await expectKept();
});

test('a picture that was cut can be pasted for a day', async () => {
  await withFiles(a.journal, [heart, lung], () => a.change(noteCopiedFiles, [heart.hash]));
  jest.advanceTimersByTime(23 * 3_600_000);
  await expectKept(heart);
  jest.advanceTimersByTime(2 * 3_600_000);
  await expectKept();
});

test('a running import keeps its files, whenever clean-up began', async () => {
  await withFiles(a.journal, [heart]);
  const hold = a.journal.files.hold();
  const cleaning = cleanUpFiles(a.journal);
  await a.change(async tx => {
    await hold.put([heart.bytes, lung.bytes]);
    await applyOwn(tx, 'notions', [notion('Chest', showing(heart, lung))]);
  });
  hold.release();
  await cleaning;
  await expectKept(heart, lung);
});

test('what a cancelled or a killed import stored goes', async () => {
  const cancelled = withFiles(a.journal, [heart], () =>
    a.change(async tx => {
      await applyOwn(tx, 'notions', [notion('Chest', showing(heart))]);
      throw new Error('Cancelled');
    }),
  );
  await expect(cancelled).rejects.toThrow('Cancelled');
  await expectKept();

  await a.journal.files.hold().put([lung.bytes]);
  await expectKept(lung);
  a = newDevice(a.file);
  await expectKept();
});

test('with an account, a deleted notion’s unsent file stays, unless its import was undone', async () => {
  await a.change(adoptJournal, OWNER);
  const ids = [await saveShowing(a, [heart]), await saveShowing(a, [lung])];
  await a.change(deleteNotions, ids);
  await expectKept(heart, lung);
  await a.change(unqueueFilesOf, [ids[1]]);
  await expectKept(heart);
});

test('erasing takes every file, held or not, and what was open stores no more', async () => {
  await a.change(adoptJournal, OWNER);
  await saveShowing(a, [heart]);
  const editor = a.journal.files.hold();
  await editor.put([lung.bytes]);
  await a.change(noteCopiedFiles, [lung.hash]);
  await eraseJournal(a.journal);
  await expect(editor.put([lung.bytes])).rejects.toThrow('no longer');
  expect(phone.files.size).toBe(0);
});

test('an erasure that is killed midway is ended by the next start', async () => {
  await saveShowing(
    a,
    Array.from({ length: 250 }, () => newFile()),
  );
  const unlink = jest.spyOn(FileSystem, 'unlink');
  await new Promise(killed => {
    unlink.mockImplementation(() => new Promise(() => killed()));
    void eraseJournal(a.journal);
  });
  await jest.advanceTimersByTimeAsync(0);
  unlink.mockRestore();
  expect(phone.files.size).toBe(250);

  const stop = startCleaningUp(newDevice(a.file).journal);
  await jest.advanceTimersByTimeAsync(2000);
  expect(phone.files.size).toBe(0);
  stop();
});

test('it runs by itself once the journal is idle, after a delete, a release or a discarded draft', async () => {
  const afterIdling = () => jest.advanceTimersByTimeAsync(2000).then(() => filesOn(a.journal));
  const stop = startCleaningUp(a.journal);
  const id = await saveShowing(a, [heart]);
  const editor = a.journal.files.hold();
  await editor.put([lung.bytes]);
  await a.change(keepDraft, { base: null, content: { bodyHtml: bodyWith(lung) } });
  expect(await afterIdling()).toEqual(hashesOf([heart, lung]));

  await a.change(deleteNotions, [id]);
  expect(await afterIdling()).toEqual([lung.hash]);
  await editor.put([heart.bytes]);
  expect(await afterIdling()).toHaveLength(2);
  editor.release();
  expect(await afterIdling()).toEqual([lung.hash]);
  await a.change(discardDrafts, [undefined]);
  expect(await afterIdling()).toEqual([]);
  stop();
});

test('a journal of 0.2.0 that synced a notion with a picture knows of it after the upgrade', async () => {
  copyFileSync('test/fixtures/0.2.0/journal.db', disk.file);
  new Database(disk.file)
    .prepare(
      `UPDATE records SET json = json_patch(json, ?)
       WHERE key = (SELECT min(key) FROM records WHERE kind = 'notions' AND json ->> 'deletedAt' IS NULL)`,
    )
    .bind(JSON.stringify(showing(heart)))
    .run();
  const journal = reopen();
  expect(await journal.read(listUsedFiles)).toEqual([heart.hash]);
  expect(await journal.read(listUnsentFiles)).toEqual([heart.hash]);
});
