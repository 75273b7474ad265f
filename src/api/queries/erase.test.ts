import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { change, exportFile, query, save, seed, titles } from '../../../test/journal';
import { backupOf, category, notion, quizOn, TODAY } from '../../../test/records.mjs';
import { disk } from '../../../test/standIns/opSqlite';
import { keepDraft } from './drafts';
import { eraseJournal } from './erase';

// Three letters, so that it is also a whole token of the search index.
const SECRET = 'qzj';
const onDisk = () =>
  readdirSync(disk.folder).some(name => readFileSync(join(disk.folder, name)).includes(SECRET));

test('no text stays in any file, even if the app ends before the file is shrunk', async () => {
  const card = notion(SECRET, { bodyHtml: `<p>${SECRET} </p>`.repeat(5000) });
  await seed({
    categories: [category(SECRET)],
    notions: [card],
    quizzes: [quizOn(TODAY, [card, 'knew'])],
  });
  await change(keepDraft, { content: { ...card, categoryId: 'uncategorized' } });
  expect(onDisk()).toBe(true);

  disk.failing = /VACUUM/;
  await query(eraseJournal);

  expect(onDisk()).toBe(false);
  expect(await exportFile()).toEqual(backupOf({}));
  await save({ title: 'A new start' });
  expect(await titles({ search: 'start' })).toEqual(['A new start']);
});
