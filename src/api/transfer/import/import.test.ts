import { plusDays } from '../../../../test/arbitraries';
import { png, wav } from '../../../../test/files.mjs';
import { bringIn, compare, deckOf, goOn, sourceOfList, undo } from '../../../../test/imports';
import { newDevice } from '../../../../test/journal';
import { category, notion, TODAY } from '../../../../test/records.mjs';
import { disk } from '../../../../test/standIns/opSqlite';
import { learnerOn } from '../../../../test/studying';
import { filesIn } from '../../../models/body/files';
import { createFileList } from '../../../models/import/fileList';
import { UserError } from '../../../shared/errors';
import { keepDraft } from '../../journal/actions/drafts';
import { deleteNotions, moveNotion } from '../../journal/actions/notions';
import { answerCard, startReview } from '../../journal/actions/quizzes';
import { chooseLimit } from '../../journal/actions/settings';
import { listUsedFiles } from '../../journal/files/references';
import { listCategories } from '../../journal/queries/categories';
import { getEditorStart } from '../../journal/queries/drafts';
import { getDayReview } from '../../journal/queries/review';
import { getLimits, getSchedule } from '../../journal/queries/settings';
import { lastImport } from './lastImport';
import { planUndo } from './undoImport';

let device;
beforeEach(() => {
  device = newDevice();
});

const live = async kind => (await device.exportFile())[kind];
const counts = async () =>
  Object.fromEntries(
    (await device.query(listCategories)).map(each => [each.name, each.notionCount]),
  );
const words = count => Array.from({ length: count }, (_, at) => `w${at}`);
const listOf = count =>
  words(count)
    .map(word => `${word},x`)
    .join('\n');
const decks = (...rows) => `#separator:comma\n#deck column:1\n${rows.join('\n')}`;
const ago = days => `${plusDays(TODAY, -days)}T08:00:00.000Z`;

describe('a list', () => {
  test('keeps its order, and its first rows are due first', async () => {
    const progress = [];
    await bringIn(device, listOf(1500), {}, async fraction => progress.push(fraction));
    expect(await device.titles()).toEqual(words(1500));
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect(progress.at(-1)).toBe(1);

    const dueDates = new Map((await live('notions')).map(each => [each.title, each.firstDue]));
    expect(['w0', 'w19', 'w20', 'w1499'].map(title => dueDates.get(title))).toEqual(
      [0, 0, 1, 74].map(days => plusDays(TODAY, days)),
    );
  });

  test('waits behind an earlier one, and its pace becomes the setting', async () => {
    expect(await bringIn(device, listOf(25))).toMatchObject({ notions: 25, dueToday: 20 });
    expect(await live('settings')).toEqual([]);
    await bringIn(device, 'a,1\nb,2', { pace: 26 });
    expect(await live('settings')).toMatchObject([{ id: 'newCardsADay', value: '26' }]);

    const titles = new Map((await live('notions')).map(({ id, title }) => [id, title]));
    const offered = await learnerOn(device).offered();
    expect(offered.map(({ notionId }) => titles.get(notionId))).toEqual([...words(25), 'a']);
  });

  test('is asked both ways only where there is a plain body, and its cards are counted', async () => {
    const text = 'plain\tbody\nbare\t\n{{c1::a}} {{c2::b}} {{c1::c}}\t';
    const imported = await bringIn(device, text, { bothWays: true });
    const cards = await Promise.all((await device.listAll()).map(({ id }) => device.cardsOf(id)));
    expect(cards.map(each => each.map(({ part }) => part))).toEqual([
      ['whole', 'reverse'],
      ['whole'],
      ['c0000001', 'c0000002'],
    ]);
    expect(imported).toMatchObject({ notions: 3, dueToday: 4 });
  });

  test('has its decks join the categories of their names, or make new ones', async () => {
    const law = category('Law');
    await device.seed({ categories: [law] });
    const text = decks('LAW,a,1', 'Art,b,2', 'art,c,3', 'All,d,4', ',e,5', 'Uncategorized,f,6');
    await bringIn(device, text);
    expect(await counts()).toEqual({ Law: 1, Art: 2, 'All (deck)': 1, Uncategorized: 2 });

    await undo(device);
    await bringIn(device, text, { usesCategories: false, categoryId: law.id });
    expect(await counts()).toEqual({ Law: 6, Uncategorized: 0 });
  });

  test('gives other notions when it is read with other columns', async () => {
    await bringIn(device, 'a,b,c');
    const source = await sourceOfList('a,b,c', { bodyColumns: [2] });
    expect(await bringIn(device, source)).toMatchObject({ notions: 1 });
  });

  test('takes no cloze for another of the same sentence', async () => {
    await bringIn(device, '{{c1::Rome}} is old\t');
    expect(await bringIn(device, 'Rome is {{c1::old}}\t')).toMatchObject({ notions: 1 });
  });

  test.each([
    ['a plain row', 'bank,shore', ['bank', '<p><em>shore</em></p>']],
    ['a row of more columns', 'expression,reading,meaning\n犬,いぬ,dog', ['犬', '<p>いぬ</p>']],
    ['a back that repeats its front', '#html:true\nQ\tQ<hr id=answer>A', ['Q', 'Q<hr>A']],
    ['a front with a list', '#html:true\n<ul><li>a</li><li>b</li></ul>\tc', ['a b', '<p>c</p>']],
    ['a row under “Back, Front”', 'Back,Front\ndog,perro', ['dog', '<p>perro</p>']],
    ['a sound', '#html:true\nperro\tdog[sound:a.mp3]', ['perro', '<p>dog</p>']],
    ['an old export', 'perro\tthe&nbsp;dog', ['perro', '<p>the&amp;nbsp;dog</p>']],
    [
      'a cloze',
      '#html:true\n{{c1::Rome}} is old\tsee map',
      [
        '[…] is old',
        '<p><span data-hidden="c0000001">Rome</span> is old</p><p><span data-hidden="c0000001">see map</span></p>',
      ],
    ],
  ])('sees what 0.2.0 made of %s as a duplicate', async (_, text, [title, bodyHtml]) => {
    await device.seed({
      notions: [notion(title, { id: 'a-random-id', bodyHtml, firstDue: TODAY })],
    });
    expect((await compare(device, await sourceOfList(text))).held.size).toBe(1);
    expect(await bringIn(device, text)).toMatchObject({ notions: 0 });
  });
});

describe('a history', () => {
  const deck = deckOf([
    { title: 'fresh' },
    { title: 'mature', answers: [[ago(400)], [ago(390)], [ago(350)], [ago(250)], [ago(30)]] },
    { title: 'lapsed', answers: [[ago(9)], [ago(2), 'forgot']] },
    { title: 'today', answers: [[ago(0)]] },
    { title: 'suspended', stopped: ['whole'], answers: [[ago(50)]] },
  ]);
  const offered = async () => {
    const cards = await learnerOn(device).offered();
    return cards.map(card => deck.entries.find(({ id }) => id === card.notionId).title);
  };

  test('dates its notes, makes their cards due by it, and takes nothing of today’s numbers', async () => {
    const imported = await bringIn(device, deck, { pace: 1 });
    expect(imported).toMatchObject({ notions: 5, answers: 9, dueToday: 2 });
    expect(await live('quizSessions')).toEqual([]);
    expect(await offered()).toEqual(['lapsed', 'fresh']);
    expect(await device.query(getDayReview, TODAY)).toMatchObject({ due: 2, done: 0 });
    const days = (await device.listAll()).map(({ title, localDate }) => [title, localDate]);
    expect(Object.fromEntries(days)).toMatchObject({ fresh: TODAY, mature: plusDays(TODAY, -400) });
  });

  test('can keep Leitner, or be left out', async () => {
    await bringIn(device, deck, { isAdaptive: false });
    expect(await offered()).toEqual(['lapsed', 'mature', 'fresh']);

    await undo(device);
    await bringIn(device, deck, { takesHistory: false });
    expect(await offered()).toEqual(['fresh', 'mature', 'lapsed', 'today']);
    expect([await live('quizAnswers'), await live('settings')]).toEqual([[], []]);
  });

  test('changes the schedule only if it brings an answer', async () => {
    await bringIn(device, deck, { isAdaptive: false });
    await bringIn(device, {
      ...deck,
      entries: [...deck.entries, ...deckOf([{ title: 'new' }]).entries],
    });
    expect(await live('settings')).toEqual([]);
  });

  test('that is newer adds only its new notes and answers, and Undo takes just those', async () => {
    await bringIn(device, deckOf([{ title: 'a', answers: [[ago(9)]] }]));
    const before = await device.exportFile();
    const newer = deckOf([
      { title: 'a', bodyHtml: '<p>changed there</p>', answers: [[ago(9)], [ago(1)]] },
      { title: 'b' },
    ]);
    expect(await bringIn(device, newer)).toMatchObject({ notions: 1, answers: 1 });
    expect((await device.listAll()).map(each => each.preview)).toEqual(['about b', 'about a']);
    expect(await bringIn(device, newer)).toMatchObject({ notions: 0, answers: 0 });

    expect(await undo(device)).toMatchObject({ removed: 1, importedAnswers: 1 });
    expect(await device.exportFile()).toEqual(before);
  });

  test('joins the notion that a list of the same deck made', async () => {
    await bringIn(device, 'lapsed,about lapsed');
    expect(await bringIn(device, deck)).toMatchObject({ notions: 4, answers: 9 });
    const { id } = (await device.listAll()).find(({ title }) => title === 'lapsed');
    expect(await device.cardsOf(id)).toMatchObject([{ timesReviewed: 2 }]);
  });

  test('comes back from a backup after its import was undone', async () => {
    await bringIn(device, deck);
    const backup = await device.exportFile();
    await undo(device);
    expect(await device.restoreFile(backup)).toMatchObject({ notions: 5, answers: 9 });
    expect(await device.restoreFile(backup)).toMatchObject({ notions: 0, answers: 0 });
  });
});

test('notes keep their days, and those with no highlight are stopped unless chosen', async () => {
  const notes = deckOf([{ title: 'old', day: '2020-02-29', isUnmarked: true }]);
  await bringIn(device, notes);
  expect(await live('notions')).toMatchObject([{ localDate: '2020-02-29', stopped: ['whole'] }]);
  await undo(device);
  await bringIn(device, notes, { quizzesUnmarked: true });
  expect(await live('notions')).toMatchObject([{ stopped: [] }]);
});

test('a deleted notion stays deleted unless the learner asks for it, or has deleted all', async () => {
  await bringIn(device, 'a,1\nb,2');
  const [a, b] = (await device.listAll()).map(({ id }) => id);
  await device.change(deleteNotions, [a]);
  expect(await bringIn(device, 'a,1\nb,2\nc,3')).toMatchObject({ notions: 1 });
  expect(await bringIn(device, 'a,1\nb,2', { bringsBack: true })).toMatchObject({ notions: 1 });
  await device.change(deleteNotions, [a, b]);
  expect(await bringIn(device, 'a,1\nb,2')).toMatchObject({ notions: 2 });
});

describe('with files', () => {
  const fileOf = (path, bytes) => ({ path, size: bytes.length, read: jest.fn(async () => bytes) });
  const boxes = [{ part: 'c0000001', left: 0, top: 0, width: 0.5, height: 0.5 }];

  function illustrated() {
    const list = createFileList();
    const [good, bad] = [fileOf('a/map.png', png(30, 20)), fileOf('bad.png', Buffer.from('text'))];
    const torn = { path: 'torn.png', size: 9, read: () => Promise.reject(new UserError('Torn.')) };
    const huge = { path: 'huge.png', size: 11e6 };
    const bodies = {
      picture: list.picture('map.png', good, { description: 'a "map" <here>', boxes }),
      sound: list.sound('s.wav', fileOf('s.wav', wav(0.1))) + list.picture('map.png', good),
      marked: list.picture('x', bad) + list.picture('x', torn) + list.picture('huge.png', huge),
      boxed: list.picture('bad.png', bad, { boxes }),
    };
    const notes = Object.entries(bodies).map(([title, html]) => ({
      title,
      bodyHtml: `<p>${html}</p>`,
    }));
    return deckOf(notes, { files: list.files, leftOut: list.leftOut });
  }

  test('each is read once, after the preview, and a bad one leaves a mark', async () => {
    const source = illustrated();
    await compare(device, source);
    expect(source.files[0].read).not.toHaveBeenCalled();
    expect(source.leftOut).toEqual([{ where: 'huge.png', cause: 'It is larger than 10 MB.' }]);

    const { leftOut } = await bringIn(device, source);
    expect(source.files[0].read).toHaveBeenCalledTimes(1);
    expect(leftOut.map(({ where }) => where)).toEqual(['bad.png', 'torn.png', 'boxed']);
    const body = Object.fromEntries(
      (await live('notions')).map(each => [each.title, each.bodyHtml]),
    );
    expect(body.picture).toMatch(
      /width="30" height="20" alt="a &quot;map&quot; <here>" data-boxes/,
    );
    expect(body.marked).toBe('<p>[missing: bad.png][missing: torn.png][missing: huge.png]</p>');
    const stored = await Promise.all(filesIn(body.sound).map(device.journal.files.get));
    expect(stored.map(bytes => Buffer.from(bytes))).toEqual(
      [wav(0.1), png(30, 20)].map(each => Buffer.from(each)),
    );

    await undo(device);
    expect(await device.query(listUsedFiles)).toEqual([]);
  });

  test('Cancel at any point leaves no part of it, and frees its files', async () => {
    const source = { ...illustrated(), history: deckOf([]).history };
    source.entries[0].answers.push({
      key: '1',
      part: 'c0000001',
      result: 'knew',
      answeredAt: 1e12,
    });
    let left;
    const cancelling = () => {
      if (left-- === 0) throw new Error('Cancelled');
      return goOn();
    };
    for (let point = 0; ; point++) {
      left = point;
      const outcome = await bringIn(device, source, { pace: 7 }, cancelling).catch(error => error);
      if (!(outcome instanceof Error)) return expect(point).toBeGreaterThan(6);
      expect(outcome.message).toBe('Cancelled');
      expect(await device.rows('SELECT * FROM records')).toEqual([]);
      const { files } = device.journal;
      await files.removeUnheld([...(await files.here())]);
      expect((await files.here()).size).toBe(0);
    }
  });
});

test('a failure at the end leaves nothing', async () => {
  await device.titles();
  disk.failing = /REPLACE INTO device/;
  await expect(bringIn(device, decks('Art,a,1'))).rejects.toThrow();
  expect(await device.rows('SELECT * FROM records')).toEqual([]);
});

describe('Undo', () => {
  test('spares what was there before, and what the learner has changed since', async () => {
    await device.seed({ notions: [notion('old')] });
    await bringIn(device, decks('Art,edited,1', 'Art,drafted,2', 'Law,moved,3', 'Law,left,4'));
    const [edited, drafted, moved] = (await device.listAll()).filter(each => each.title !== 'old');
    await device.save({ id: edited.id, bodyHtml: '<p>better</p>' });
    const { base, saved } = await device.query(getEditorStart, drafted.id);
    await device.change(keepDraft, { base, content: { ...saved, title: 'half done' } });
    await device.change(moveNotion, { id: moved.id, to: 'uncategorized' });

    expect(await undo(device)).toMatchObject({ removed: 1, kept: 3 });
    expect((await device.titles()).sort()).toEqual(['drafted', 'edited', 'moved', 'old']);
    expect(await counts()).toEqual({ Art: 2, Uncategorized: 2 });
    expect(await device.query(lastImport.get)).toBeNull();
  });

  test('counts the learner’s own answers beforehand, and they come back with their notions', async () => {
    const deck = deckOf([{ title: 'a', answers: [[ago(3), 'forgot']] }]);
    const [{ id: notionId }] = deck.entries;
    await bringIn(device, deck);
    const sessionId = await device.change(startReview);
    await device.change(answerCard, { sessionId, notionId, part: 'whole', result: 'knew' });
    const cards = await device.cardsOf(notionId);

    const { outcome } = await device.query(planUndo, goOn);
    expect(outcome).toEqual({
      removed: 1,
      kept: 0,
      importedAnswers: 1,
      ownAnswers: 1,
      restoresSettings: true,
    });
    await undo(device);
    expect(await device.rows('SELECT * FROM studyDays WHERE answers > 0')).toEqual([]);
    await bringIn(device, deck);
    expect(await device.cardsOf(notionId)).toEqual(cards);
  });

  test('puts the schedule and the pace back, unless the learner has chosen anew', async () => {
    const deck = deckOf([{ title: 'a', answers: [[ago(3)]] }]);
    const settings = async () => [
      await device.query(getSchedule),
      (await device.query(getLimits)).newCards,
    ];
    await bringIn(device, deck, { pace: Infinity });
    expect(await settings()).toEqual(['adaptive', Infinity]);
    await undo(device);
    expect(await settings()).toEqual(['leitner', 20]);

    await bringIn(device, deck, { pace: 50 });
    await device.change(chooseLimit, { name: 'newCards', limit: 7 });
    await undo(device);
    expect(await settings()).toEqual(['leitner', 7]);
  });

  test('takes back an import that 0.2.0 made', async () => {
    const notions = [notion('left', { firstDue: TODAY }), notion('edited', { firstDue: TODAY })];
    await device.seed({ notions });
    await device.save({ id: notions[1].id, bodyHtml: '<p>better</p>' });
    await device.change(lastImport.set, {
      day: TODAY,
      notionIds: notions.map(({ id }) => id),
      categoryIds: [],
    });
    expect(await undo(device)).toMatchObject({ removed: 1, kept: 1 });
  });
});
