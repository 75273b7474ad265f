import {
  change,
  exportFile,
  query,
  restoreFile,
  save,
  seed,
  stored,
  titles,
} from '../../../../test/journal';
import { category, notion, TODAY } from '../../../../test/records.mjs';
import { disk } from '../../../../test/standIns/opSqlite';
import { listCategories } from '../queries/categories';
import { deleteCategory, reorderCategories, saveCategory } from './categories';
import { keepDraft } from './drafts';

const history = category('History');
const [rome, troy] = ['Rome', 'Troy'].map(title =>
  notion(title, { categoryId: history.id, bodyHtml: '<p>It fell</p>' }),
);
const create = name => change(saveCategory, { look: { name, color: '#123456', icon: 'book' } });
const counts = async () => (await query(listCategories)).map(c => [c.name, c.notionCount]);

beforeEach(() => seed({ categories: [history], notions: [rome, troy, notion('Loose')] }));

test('deleting with its notions leaves blank tombstones, and no drafts', async () => {
  await change(keepDraft, { base: rome, content: rome });
  await change(deleteCategory, { id: history.id, notions: 'delete' });

  expect(await counts()).toEqual([['Uncategorized', 1]]);
  const tombstone = { title: '', bodyHtml: '', deletedAt: expect.stringContaining(TODAY) };
  expect(stored('notions')).toMatchObject([tombstone, tombstone, { title: 'Loose' }]);
  expect(disk.holds('It fell')).toBe(false);
  expect(disk.rows('SELECT * FROM drafts')).toEqual([]);
});

test.each(['move', 'delete'])(
  'a "%s" that fails at its last step changes nothing',
  async notions => {
    disk.failing = /^COMMIT/;
    await expect(change(deleteCategory, { id: history.id, notions })).rejects.toThrow();
    disk.failing = null;
    expect(await counts()).toEqual([
      ['History', 2],
      ['Uncategorized', 1],
    ]);
    expect(await titles({ search: 'fell', categoryId: history.id })).toEqual(['Troy', 'Rome']);
  },
);

test('a draft that names a deleted category is saved as Uncategorized', async () => {
  await change(deleteCategory, { id: history.id, notions: 'move' });
  await save({ title: 'Late', categoryId: history.id });
  expect(await counts()).toEqual([['Uncategorized', 4]]);
});

test('names are unique among live categories, and Uncategorized is reserved', async () => {
  await expect(create('HISTORY')).rejects.toThrow('already');
  await expect(create('uncategorized')).rejects.toThrow('already');
  await change(deleteCategory, { id: history.id, notions: 'move' });
  await create('HISTORY');
  expect(await counts()).toEqual([
    ['HISTORY', 0],
    ['Uncategorized', 3],
  ]);
});

test('a reorder is stamped, so that it wins over the order in an older backup', async () => {
  const art = await create('Art');
  const file = await exportFile();
  await change(reorderCategories, [art, history.id]);
  await restoreFile(file);
  expect((await counts()).map(([name]) => name)).toEqual(['Art', 'History', 'Uncategorized']);
});

test('two categories that became one are renamed and deleted as one', async () => {
  const twin = category('history');
  await seed({ categories: [twin], notions: [notion('Carthage', { categoryId: twin.id })] });
  await change(saveCategory, { id: history.id, look: { name: 'Past' } });
  expect(await counts()).toEqual([
    ['Past', 3],
    ['Uncategorized', 1],
  ]);
  await change(deleteCategory, { id: history.id, notions: 'delete' });
  expect(await counts()).toEqual([['Uncategorized', 1]]);
});

test('a setting is stamped on all that are united, and leaves the look’s stamps alone', async () => {
  await seed({ categories: [category('history')] });
  const before = stored('categories');
  await change(saveCategory, { id: history.id, settings: { language: 'fr-FR' } });
  const languageAt = expect.stringContaining(TODAY);
  expect(stored('categories')).toEqual(
    before.map(each => ({ ...each, language: 'fr-FR', languageAt })),
  );
  expect((await query(listCategories))[0].language).toBe('fr-FR');
});
