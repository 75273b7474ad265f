import { plusDays } from '../../../../test/arbitraries';
import { signedIn, stateOf, syncAll } from '../../../../test/devices';
import { bringIn, deckOf, undo } from '../../../../test/imports';
import { category, TODAY } from '../../../../test/records.mjs';
import { DAY, PASSWORD, startServer } from '../../../../test/server.mjs';
import { deleteCategory, saveCategory } from '../../journal/actions/categories';
import { deleteNotions, moveNotion, stopCard } from '../../journal/actions/notions';
import { listCategories } from '../../journal/queries/categories';
import { listSetAside } from '../../remote/sync/state';

let server, session, a, b;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.dispose());

async function signIn() {
  const body = { email: session.user.email, password: PASSWORD };
  return signedIn(server, (await server.request('POST', '/auth/login', { body })).body);
}

beforeEach(async () => {
  session = await server.register();
  [a, b] = [await signIn(), await signIn()];
});

const on = days => `${plusDays(TODAY, days)}T12:00:00.000Z`;
const NOTES = [
  { title: 'one', answers: [[on(-30)], [on(-20)]] },
  { title: 'two' },
  { title: 'three', answers: [[on(-5), 'forgot']] },
  { title: 'four', stopped: ['whole'] },
];
const deck = deckOf(NOTES);
const [one, two, three, four] = deck.entries.map(({ id }) => id);
const WHOLE_DECK = { titles: ['four', 'one', 'three', 'two'], categories: { Deck: 4 }, answers: 3 };
const NOTHING = { titles: [], categories: {}, answers: 0 };

/** After syncing, every device is the same, and has this. */
async function expectEverywhere(expected, devices = [a, b]) {
  await syncAll(...devices);
  const [first, ...others] = devices;
  for (const other of others) expect(await stateOf(other)).toEqual(await stateOf(first));
  for (const device of devices) {
    expect([await device.waiting(), await device.query(listSetAside)]).toEqual([0, []]);
  }
  const shown = (await first.query(listCategories)).filter(
    ({ id, notionCount }) => id !== 'uncategorized' || notionCount > 0,
  );
  expect({
    titles: (await first.titles()).sort(),
    categories: Object.fromEntries(shown.map(each => [each.name, each.notionCount])),
    answers: (await stateOf(first)).days.reduce((sum, day) => sum + day.answers, 0),
  }).toEqual(expected);
}

describe.each([
  ['earlier', -3],
  ['later', 3],
])('B imports %s than A, before they sync', (_, days) => {
  beforeEach(() => {
    b.clock.usual = on(days);
  });

  test('the same 50 rows are 50 notions', async () => {
    const rows = Array.from({ length: 50 }, (__, at) => `w${at},x`);
    await bringIn(a, rows.join('\n'), { bothWays: true });
    await bringIn(b, rows.reverse().join('\r\n').replaceAll(',', ';'), { pace: 10 });
    const titles = rows.map(row => row.slice(0, -2)).sort();
    await expectEverywhere({ titles, categories: { Uncategorized: 50 }, answers: 0 });
  });

  test.each(['A', 'B'])(
    'with other choices, all that A did since holds if %s syncs first',
    async first => {
      const mine = category('Mine');
      await a.seed({ categories: [mine] });
      await bringIn(a, deck);
      for (let edit = 0; edit < 25; edit++)
        await a.save({ id: one, bodyHtml: `<p>edit ${edit}</p>` });
      await a.change(moveNotion, { id: two, to: mine.id });
      await a.change(stopCard, { notionId: three, part: 'whole', isStopped: true });
      await a.change(stopCard, { notionId: four, part: 'whole', isStopped: false });
      await bringIn(b, deck, { takesHistory: false, usesCategories: false, pace: 50 });

      const devices = first === 'A' ? [a, b] : [b, a];
      await expectEverywhere({ ...WHOLE_DECK, categories: { Mine: 1, Deck: 3 } }, devices);
      const notions = new Map((await b.exportFile()).notions.map(each => [each.id, each]));
      expect([one, three, four].map(id => notions.get(id))).toMatchObject([
        { bodyHtml: '<p>edit 24</p>', localDate: plusDays(TODAY, -30) },
        { stopped: ['whole'] },
        { stopped: [] },
      ]);
    },
  );

  test('from another export, there is no conflict copy, and a renamed category stays one', async () => {
    await bringIn(a, deck);
    const [{ id }] = await a.query(listCategories);
    await a.change(saveCategory, { id, look: { name: 'Renamed' } });
    const changed = NOTES.map(note => ({ ...note, bodyHtml: '<p>changed there</p>' }));
    await bringIn(b, deckOf([...changed, { title: 'zero', answers: [[on(-4)]] }]));
    const titles = [...WHOLE_DECK.titles, 'zero'];
    await expectEverywhere({ titles, categories: { Renamed: 5 }, answers: 4 });
  });

  test('what A has deleted stays deleted', async () => {
    await bringIn(a, deck);
    await a.change(deleteNotions, [two, three]);
    await bringIn(b, deck);
    await expectEverywhere({ titles: ['four', 'one'], categories: { Deck: 2 }, answers: 2 });
  });

  test.each(['A', 'B'])('A’s Undo leaves B’s import whole if %s syncs first', async first => {
    await bringIn(a, deck);
    await undo(a);
    await bringIn(b, deck);
    await expectEverywhere(WHOLE_DECK, first === 'A' ? [a, b] : [b, a]);
  });

  test('an Undo after they have synced takes it everywhere', async () => {
    await bringIn(a, deck);
    await bringIn(b, deck);
    await expectEverywhere(WHOLE_DECK);
    await undo(b);
    await expectEverywhere(NOTHING);
  });
});

test('Undo reaches B, where an edit survives it', async () => {
  await bringIn(a, deck);
  await expectEverywhere(WHOLE_DECK);
  await b.save({ id: two, title: 'edited offline' });
  await b.change(stopCard, { notionId: one, part: 'whole', isStopped: true });
  await undo(a);
  await expectEverywhere({
    ...NOTHING,
    titles: ['edited offline'],
    categories: { Uncategorized: 1 },
  });
});

test('Undo holds though the reply to the import’s push was lost', async () => {
  await bringIn(a, deck);
  await a.pushAndLoseReply();
  await undo(a);
  await expectEverywhere(NOTHING);
});

describe.each([
  ['at once', 0],
  ['after the server has purged it', 40],
])('importing again after Undo, %s', (_, days) => {
  test.each(['A', 'B', 'a new device'])('on %s brings everything back', async name => {
    await bringIn(a, deck);
    await expectEverywhere(WHOLE_DECK);
    await undo(a);
    await expectEverywhere(NOTHING);
    await server.advanceClock(days * DAY);

    const c = await signIn();
    await c.sync();
    await bringIn({ A: a, B: b }[name] ?? c, deck);
    await expectEverywhere(WHOLE_DECK, [a, b, c]);
    await expectEverywhere(WHOLE_DECK, [await signIn(), a]);
  });

  test('on a device that was away meanwhile brings everything back', async () => {
    await bringIn(a, deck);
    await expectEverywhere(WHOLE_DECK);
    await undo(a);
    await a.sync();
    await server.advanceClock(days * DAY);
    await expectEverywhere(NOTHING);
    await bringIn(b, deck);
    await expectEverywhere(WHOLE_DECK, [b, a, await signIn()]);
  });
});

test('a deck that was deleted with its category comes back by importing it', async () => {
  await bringIn(a, deck);
  await expectEverywhere(WHOLE_DECK);
  const [{ id }] = await a.query(listCategories);
  await b.change(deleteCategory, { id, notions: 'delete' });
  await expectEverywhere(NOTHING);
  await bringIn(a, deck);
  await expectEverywhere(WHOLE_DECK);
});
