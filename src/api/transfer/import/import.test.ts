import { plusDays } from '../../../../test/arbitraries';
import { signedIn, stateOf, syncAll } from '../../../../test/devices';
import {
  cardsOf,
  change,
  listAll,
  query,
  save,
  seed,
  stored,
  titles,
} from '../../../../test/journal';
import { category, notion, TODAY } from '../../../../test/records.mjs';
import { startServer } from '../../../../test/server.mjs';
import { disk } from '../../../../test/standIns/opSqlite';
import { learnerOn } from '../../../../test/studying';
import { readList } from '../../../models/import/list';
import { defaultLayout, planImport } from '../../../models/import/plan';
import { keepDraft } from '../../journal/actions/drafts';
import { moveNotion } from '../../journal/actions/notions';
import { listCategories } from '../../journal/queries/categories';
import { getEditorStart } from '../../journal/queries/drafts';
import { importEntries, lastImport, listNamesakes } from './importEntries';
import { undoImport } from './undoImport';

function jobFor(text, choices = {}, onProgress = () => {}) {
  const list = readList(text);
  const { entries } = planImport(list, defaultLayout(list));
  const usual = { categoryId: 'uncategorized', usesDecks: true, bothWays: false, pace: 20 };
  return { entries, placement: { ...usual, ...choices }, onProgress };
}
const bringIn = (...given) => change(importEntries, jobFor(...given));
const undo = () => change(undoImport, () => {});
const counts = async () =>
  Object.fromEntries((await query(listCategories)).map(each => [each.name, each.notionCount]));
const words = count => Array.from({ length: count }, (_, at) => `w${at}`);
const listOf = count =>
  words(count)
    .map(word => `${word},x`)
    .join('\n');
const decks = (...rows) => `#separator:comma\n#deck column:1\n${rows.join('\n')}`;

test('a list keeps its order, and its first rows are due first', async () => {
  const progress = [];
  await bringIn(listOf(1500), {}, fraction => progress.push(fraction));
  const listed = await listAll();
  expect(listed.map(({ title }) => title)).toEqual(words(1500));
  expect(progress).toEqual([2 / 3, 1]);

  const dueDates = new Map(stored('notions').map(({ title, firstDue }) => [title, firstDue]));
  expect(['w0', 'w19', 'w20', 'w1499'].map(title => dueDates.get(title))).toEqual(
    [0, 0, 1, 74].map(days => plusDays(TODAY, days)),
  );
});

test('a second list waits behind the first, and its pace becomes the setting', async () => {
  const { offered } = learnerOn({ change, query });
  expect(await bringIn(listOf(25), { pace: undefined })).toEqual({ count: 25, dueToday: 20 });
  expect(stored('settings')).toEqual([]);
  expect(await bringIn('a,1\nb,2', { pace: 26 })).toEqual({ count: 2, dueToday: 1 });
  expect(stored('settings')).toMatchObject([{ id: 'newCardsADay', value: '26' }]);

  const titleOf = ({ notionId }) => stored('notions').find(({ id }) => id === notionId).title;
  expect((await offered()).map(titleOf)).toEqual([...words(25), 'a']);
});

test('both ways adds a card only where there is a plain body to ask from', async () => {
  await bringIn('plain\tbody\nbare\t\n{{c1::a}} {{c2::b}} {{c1::c}}\t', {
    bothWays: true,
    pace: Infinity,
  });
  const cards = await Promise.all((await listAll()).map(({ id }) => cardsOf(id)));
  expect(cards.map(each => each.map(({ part }) => part))).toEqual([
    ['whole', 'reverse'],
    ['whole'],
    ['c0000001', 'c0000002'],
  ]);
});

test('decks join the categories of their names, or make new ones', async () => {
  const law = category('Law');
  await seed({ categories: [law] });
  const text = decks('LAW,a,1', 'Art,b,2', 'art,c,3', 'All,d,4', ',e,5');
  await bringIn(text);
  expect(await counts()).toEqual({ Law: 1, Art: 2, 'All (deck)': 1, Uncategorized: 1 });

  await undo();
  await bringIn(text, { usesDecks: false, categoryId: law.id });
  expect(await counts()).toEqual({ Law: 5, Uncategorized: 0 });
});

test('a failure at the end leaves nothing', async () => {
  disk.failing = /REPLACE INTO device/;
  await expect(bringIn(decks('Art,a,1'))).rejects.toThrow();
  expect([...stored('notions'), ...stored('categories')]).toEqual([]);
});

test('undoing spares what was there before, and what the learner has changed since', async () => {
  await seed({ notions: [notion('old')] });
  await bringIn(decks('Art,edited,1', 'Art,drafted,2', 'Law,moved,3', 'Law,left,4'));
  const [edited, drafted, moved] = (await listAll()).filter(({ title }) => title !== 'old');
  await save({ id: edited.id, bodyHtml: '<p>better</p>' });
  const { base, saved } = await query(getEditorStart, drafted.id);
  await change(keepDraft, { base, content: { ...saved, title: 'half done' } });
  await change(moveNotion, { id: moved.id, to: 'uncategorized' });

  expect(await undo()).toEqual({ removed: 1, kept: 3 });
  expect((await titles()).sort()).toEqual(['drafted', 'edited', 'moved', 'old']);
  expect(await counts()).toEqual({ Art: 2, Uncategorized: 2 });
  expect(await query(lastImport.get)).toBeNull();
});

test('only live notions can be duplicated', async () => {
  await bringIn('"a ""b""",1');
  const namesakes = () => query(listNamesakes, ['a "b"', 'c']);
  expect(await namesakes()).toEqual([{ title: 'a "b"', bodyHtml: '<p>1</p>' }]);
  await undo();
  expect(await namesakes()).toEqual([]);
});

describe('with an account', () => {
  let server;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.dispose());

  test('an import reaches a second device, and so does its undoing, which an edit survives', async () => {
    const session = await server.register();
    const [a, b] = [await signedIn(server, session), await signedIn(server, session)];
    const text = decks(...words(45).map(word => `Art,${word},x`));
    await a.change(importEntries, jobFor(text, { bothWays: true }));
    await syncAll(a, b);
    expect(await b.titles()).toEqual(words(45));
    expect(await stateOf(b)).toEqual(await stateOf(a));

    const [first] = await b.listAll();
    await b.save({ id: first.id, title: 'edited offline' });
    await a.change(undoImport, () => {});
    await syncAll(a, b);
    expect(await b.titles()).toEqual(['edited offline']);
    expect(await stateOf(b)).toEqual(await stateOf(a));
  });
});
