import {
  change,
  exportFile,
  indexAll,
  save,
  seed,
  theJournal,
  titles,
} from '../../../test/journal';
import { backupOf, category, notion, quizOn, TODAY } from '../../../test/records.mjs';
import { disk } from '../../../test/standIns/opSqlite';
import { keepDraft } from './actions/drafts';
import { eraseJournal } from './erase';

// Three letters, so that it is also a whole token of the search index.
const SECRET = 'qzj';

test('nothing stays in any table or file, even if the app ends before the file is shrunk', async () => {
  const secret = notion(SECRET, { bodyHtml: `<p>${SECRET} </p>`.repeat(5000) });
  await seed({
    categories: [category(SECRET)],
    notions: [secret],
    quizzes: [quizOn(TODAY, [secret, 'knew'])],
  });
  await indexAll();
  await change(keepDraft, { base: null, content: secret });
  expect(disk.holds(SECRET)).toBe(true);

  disk.failing = /VACUUM/;
  await eraseJournal(theJournal());

  expect(disk.holds(SECRET)).toBe(false);
  const tables = disk.rows(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'searchIndex%'`,
  );
  expect(tables.filter(({ name }) => disk.rows(`SELECT 1 FROM ${name}`).length > 0)).toEqual([]);
  expect(await exportFile()).toEqual({ ...backupOf({}), version: 2, settings: [] });
  await save({ title: 'A new start' });
  expect(await titles({ search: 'start' })).toEqual(['A new start']);
});

test('what was opened before an erasure writes nothing after it, even if it was already waiting', async () => {
  const opened = theJournal().untilErased();
  const draft = tx => keepDraft(tx, { base: null, content: { title: SECRET } });
  await opened.write(draft);

  const [, waiting] = await Promise.allSettled([eraseJournal(opened), opened.write(draft)]);
  expect(waiting.status).toBe('rejected');
  await expect(opened.write(draft)).rejects.toThrow('no longer');
  expect(disk.holds(SECRET)).toBe(false);

  await theJournal().untilErased().write(draft);
  expect(disk.holds(SECRET)).toBe(true);
});
