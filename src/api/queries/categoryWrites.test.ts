import { change, query, save, seed, titles } from '../../../test/journal';
import { category, NOW, notion } from '../../../test/records.mjs';
import { disk } from '../../../test/standIns/opSqlite';
import { listCategories } from './categoryReads';
import { deleteCategory, saveCategory } from './categoryWrites';
import { keepDraft } from './drafts';

const history = category('History');
const [rome, troy] = ['Rome', 'Troy'].map(title =>
  notion(title, { categoryId: history.id, bodyHtml: '<p>It fell</p>' }),
);
const create = name => change(saveCategory, { look: { name, color: '#123456', icon: 'book' } });
const counts = async () => (await query(listCategories)).map(c => [c.name, c.notionCount]);

beforeEach(() => seed({ categories: [history], notions: [rome, troy, notion('Loose')] }));

test('deleting with its notions leaves blank tombstones, and no drafts', async () => {
  await change(keepDraft, { id: rome.id, content: rome });
  await change(deleteCategory, { id: history.id, notions: 'delete' });

  expect(await counts()).toEqual([['Uncategorized', 1]]);
  const tombstone = { title: '', preview: '', bodyHtml: null, deletedAt: NOW };
  expect(
    disk.rows(`SELECT title, preview, bodyHtml, deletedAt FROM notions LEFT JOIN bodies USING (key)
               WHERE deletedAt IS NOT NULL`),
  ).toEqual([tombstone, tombstone]);
  expect(disk.rows('SELECT * FROM drafts')).toEqual([]);
});

test.each(['move', 'delete'])(
  'a "%s" that fails at its last step changes nothing',
  async notions => {
    disk.failing = /UPDATE categories SET name/;
    await expect(change(deleteCategory, { id: history.id, notions })).rejects.toThrow();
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
