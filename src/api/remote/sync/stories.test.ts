import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { plusDays } from '../../../../test/arbitraries';
import { certificateIn } from '../../../../test/certificate.mjs';
import { signedIn, stateOf, syncAll } from '../../../../test/devices';
import { newDevice } from '../../../../test/journal';
import { category, NOW, notion, quizOn, TODAY } from '../../../../test/records.mjs';
import { DAY, PASSWORD, startServer } from '../../../../test/server.mjs';
import { network } from '../../../../test/standIns/networking';
import { disk } from '../../../../test/standIns/opSqlite';
import { editedNotion } from '../../../models/changes/notions';
import { deleteCategory, saveCategory } from '../../journal/actions/categories';
import { keepDraft } from '../../journal/actions/drafts';
import { deleteNotions, moveNotion, saveNotion, stopCard } from '../../journal/actions/notions';
import { answerCard, startQuiz, undoAnswer } from '../../journal/actions/quizzes';
import { chooseSchedule } from '../../journal/actions/settings';
import { applyEdits } from '../../journal/apply';
import { reminderChoice } from '../../journal/device';
import { eraseJournal } from '../../journal/erase';
import { listCategories } from '../../journal/queries/categories';
import { countDue } from '../../journal/queries/decks';
import { getEditorStart } from '../../journal/queries/drafts';
import { getQuiz } from '../../journal/queries/quizzes';
import { cursor, forgetServer, getCursor, listSetAside } from './state';

let server, session, a, b, rome;

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.dispose());

async function signIn(device) {
  const body = { email: session.user.email, password: PASSWORD };
  return signedIn(server, (await server.request('POST', '/auth/login', { body })).body, device);
}

beforeEach(async () => {
  session = await server.register();
  [a, b] = [await signIn(), await signIn()];
  rome = await a.save({ title: 'Rome', bodyHtml: 'first' });
  await syncAll(a, b);
});

const on = days => `${plusDays(TODAY, days)}T12:00:00.000Z`;
const write = (device, bodyHtml, at) => device.save({ id: rome, bodyHtml }, at);
const createCategory = (device, name) =>
  device.change(saveCategory, { look: { name, color: '#123', icon: 'book' } });
const textsOn = async device =>
  (await device.listAll()).map(({ title, preview }) => `${title}: ${preview}`).sort();

async function review(device, result, at) {
  const sessionId = await device.change(startQuiz, { categoryIds: [], source: 'due', size: 5 }, at);
  await device.change(answerCard, { sessionId, notionId: rome, part: 'whole', result }, at);
  return sessionId;
}

/** After syncing, every device is the same, and has exactly these texts. */
async function expectEverywhere(texts, devices = [a, b]) {
  await syncAll(...devices);
  const all = [...devices, await signIn()];
  await all.at(-1).pull();
  for (const device of all) {
    expect(await textsOn(device)).toEqual(texts.toSorted());
    expect(await stateOf(device)).toEqual(await stateOf(all[0]));
  }
}

function copyOf(device) {
  const file = `copy-${device.file}`;
  copyFileSync(join(disk.folder, device.file), join(disk.folder, file));
  return newDevice(file);
}

test('A edits offline on Monday and connects on Friday; B has synced since', async () => {
  await write(a, 'Monday', on(1));
  await b.save({ title: 'Other' }, on(3));
  await b.sync();
  await expectEverywhere(['Rome: Monday', 'Other: ']);
});

test('Both edit one notion offline', async () => {
  await write(a, 'later', on(2));
  await write(b, 'earlier', on(1));
  await expectEverywhere(['Rome: later', 'Rome (conflict copy): earlier']);
});

test('Both edit one notion and push before they pull', async () => {
  await write(a, 'earlier', on(1));
  await write(b, 'later', on(2));
  await Promise.all([a.push(), b.push()]);
  expect([await a.waiting(), await b.waiting()]).toEqual([0, 0]);
  await expectEverywhere(['Rome: later', 'Rome (conflict copy): earlier']);
});

test('One edits a notion, while the other moves it or deletes it', async () => {
  const art = await createCategory(b, 'Art');
  await b.change(moveNotion, { id: rome, to: art }, on(2));
  await write(a, 'second', on(1));
  await expectEverywhere(['Rome: second']);
  expect(await a.titles({ categoryId: art })).toEqual(['Rome']);

  await b.change(deleteNotions, [rome], on(4));
  await write(a, 'third', on(3));
  await expectEverywhere(['Rome: third'], [b, a]);
});

test('A deletes a notion of which B has a draft', async () => {
  const { base, saved } = await b.query(getEditorStart, rome);
  await b.change(keepDraft, { base, content: { ...saved, bodyHtml: 'draft' } });
  await a.change(deleteNotions, [rome]);
  await expectEverywhere([]);

  const start = await b.query(getEditorStart, rome);
  await b.change(saveNotion, { base: start.base, content: start.draft });
  await expectEverywhere(['Rome: draft']);
});

test('A push commits and its reply is lost; the learner edits again meanwhile', async () => {
  await write(a, 'second');
  await a.pushAndLoseReply();
  await write(a, 'third');
  await a.push();
  await expectEverywhere(['Rome: third']);
});

test('A push commits and its reply is lost; B edits that text meanwhile', async () => {
  await write(a, 'second');
  await a.pushAndLoseReply();
  await b.sync();
  await write(b, 'third');
  await expectEverywhere(['Rome: third'], [b, a]);
});

test('The learner edits again while a push is on its way', async () => {
  await write(a, 'second');
  a.line.afterReply = async () => {
    a.line.afterReply = undefined;
    await write(a, 'third');
  };
  await a.push();
  expect(await a.listAll()).toMatchObject([{ syncState: 'pending' }]);
  await expectEverywhere(['Rome: third']);
  expect(await a.listAll()).toMatchObject([{ syncState: 'synced' }]);
});

test.each([365, -365])('One clock is a year ahead or behind (%i days)', async days => {
  a.clock.usual = on(days);
  for (const [turn, device] of [a, b, a, b].entries()) {
    await write(device, `turn ${turn}`);
    await device.change(moveNotion, { id: rome, to: await createCategory(device, `C${9 - turn}`) });
    await expectEverywhere([`Rome: turn ${turn}`]);
    expect((await a.query(listCategories)).find(each => each.notionCount).name).toBe(
      `C${9 - turn}`,
    );
  }
});

test('Both review the same card offline', async () => {
  await review(a, 'knew', on(1));
  await review(b, 'knew', on(2));
  await expectEverywhere(['Rome: first']);
  expect(await a.cardsOf(rome)).toMatchObject([
    { timesReviewed: 2, box: 3, due: { leitner: plusDays(TODAY, 6) } },
  ]);
});

test('Undo restores the earlier schedule on the other device too', async () => {
  await a.change(chooseSchedule, { schedule: 'adaptive' });
  await review(a, 'knew', on(1));
  await syncAll(a, b);
  const before = await b.rows('SELECT * FROM cards');
  expect(before[0].dueDate).toBe(before[0].adaptiveDue);

  const quiz = await review(a, 'forgot', on(5));
  await syncAll(a, b);
  expect(await b.rows('SELECT * FROM cards')).not.toEqual(before);
  await a.change(undoAnswer, (await a.query(getQuiz, quiz)).lastAnswer.id);
  await syncAll(a, b);
  expect(await b.rows('SELECT * FROM cards')).toEqual(before);
});

test('Both create "History" offline', async () => {
  await a.save({ title: 'Troy', categoryId: await createCategory(a, 'History') });
  await b.save({ title: 'Ur', categoryId: await createCategory(b, 'history') });
  await expectEverywhere(['Rome: first', 'Troy: ', 'Ur: ']);
  expect(await b.query(listCategories)).toMatchObject([
    { notionCount: 2 },
    { name: 'Uncategorized' },
  ]);
});

test('A deletes a category with its notions, while B adds one to it', async () => {
  const history = await createCategory(a, 'History');
  await a.change(moveNotion, { id: rome, to: history });
  await syncAll(a, b);
  await a.change(deleteCategory, { id: history, notions: 'delete' });
  await b.save({ title: 'Troy', categoryId: history });
  await expectEverywhere(['Troy: ']);
  expect(await b.query(listCategories)).toMatchObject([{ name: 'Uncategorized', notionCount: 1 }]);
  expect((await stateOf(a)).cards).toMatchObject([{ categoryId: 'uncategorized' }]);
});

test('A renames a category, and B recolours it', async () => {
  const id = await createCategory(a, 'History');
  await syncAll(a, b);
  await a.change(saveCategory, { id, look: { name: 'Past' } }, on(1));
  await b.change(saveCategory, { id, look: { color: '#456' } }, on(2));
  await expectEverywhere(['Rome: first']);
  expect((await a.query(listCategories))[0]).toMatchObject({ name: 'Past', color: '#456' });
});

test('A deletes a category whose sheet is open on B', async () => {
  const id = await createCategory(a, 'History');
  await a.change(deleteCategory, { id, notions: 'move' });
  await syncAll(a, b);
  await expect(b.change(saveCategory, { id, look: { name: 'Past' } })).rejects.toThrow('deleted');
  expect(await b.query(listCategories)).toHaveLength(1);
});

test('A saves an editor whose category has gone, and B moves that notion', async () => {
  const [history, art] = [await createCategory(a, 'History'), await createCategory(a, 'Art')];
  await a.change(moveNotion, { id: rome, to: history });
  await syncAll(a, b);
  const { base, saved } = await a.query(getEditorStart, rome);
  await b.change(moveNotion, { id: rome, to: art }, on(1));
  await a.change(deleteCategory, { id: history, notions: 'move' });
  await a.change(saveNotion, { base, content: { ...saved, bodyHtml: 'second' } }, on(2));
  await expectEverywhere(['Rome: second']);
  expect(await a.titles({ categoryId: art })).toEqual(['Rome']);
});

test('A and B stop different cards of one notion, and then A resumes its own', async () => {
  const stop = (device, part, isStopped, at) =>
    device.change(stopCard, { notionId: rome, part, isStopped }, at);
  const stopped = async () => (await a.cardsOf(rome)).map(({ isStopped }) => isStopped);
  await a.save({ id: rome, bothWays: true });
  await syncAll(a, b);
  await stop(a, 'whole', true, on(1));
  await stop(b, 'reverse', true, on(2));
  await expectEverywhere(['Rome: first']);
  expect(await stopped()).toEqual([true, true]);

  await stop(a, 'whole', false, on(3));
  await stop(b, 'reverse', true, on(4));
  await expectEverywhere(['Rome: first']);
  expect(await stopped()).toEqual([false, true]);
});

test.each([0, 40])(
  'A deletes a category with its notions, and B, who moved one out, connects %i days later',
  async days => {
    const [history, art] = [await createCategory(a, 'History'), await createCategory(a, 'Art')];
    await a.change(moveNotion, { id: rome, to: history });
    await a.save({ title: 'Troy', categoryId: history });
    await review(a, 'knew');
    await syncAll(a, b);
    await b.change(moveNotion, { id: rome, to: art }, on(1));
    await a.change(deleteCategory, { id: history, notions: 'delete' }, on(2));
    await a.sync();
    await server.advanceClock(days * DAY);

    await expectEverywhere(['Rome: first']);
    expect(await a.titles({ categoryId: art })).toEqual(['Rome']);
    expect(await a.cardsOf(rome)).toMatchObject([{ box: 2 }]);
  },
);

test('A is away for 60 days, and B deleted a notion 40 days ago', async () => {
  const [edited, moved] = [await a.save({ title: 'Edited' }), await a.save({ title: 'Moved' })];
  await syncAll(a, b);
  const file = await b.exportFile();
  await a.save({ title: 'Unsent' });
  await a.save({ id: edited, bodyHtml: 'unsent' });
  await a.change(moveNotion, { id: moved, to: 'art' });
  await server.advanceClock(20 * DAY);
  await b.change(deleteNotions, [rome, edited, moved]);
  await b.sync();
  await server.advanceClock(40 * DAY);

  const purged = [];
  a.line.afterReply = ({ batches = [] }) =>
    purged.push(...batches.flatMap(each => each.purged ?? []));
  await expectEverywhere(['Unsent: ', 'Edited: unsent']);
  expect(purged).toContain(rome);

  // A device that never had the tombstones can still restore what they deleted.
  const c = await signIn();
  await c.sync();
  await c.restoreFile({ ...file, notions: file.notions.filter(({ id }) => id === rome) });
  await expectEverywhere(['Unsent: ', 'Edited: unsent', 'Rome: first'], [c, a, b]);
});

test.each([
  ['on that device', async () => a],
  ['on a new device, before signing in', async () => newDevice()],
])('The learner deletes everything, syncs, then restores a backup %s', async (_, deviceFor) => {
  const history = await createCategory(a, 'History');
  await a.change(moveNotion, { id: rome, to: history });
  await review(a, 'knew');
  const file = await a.exportFile();
  await write(a, 'second');
  await a.change(deleteCategory, { id: history, notions: 'delete' });
  await expectEverywhere([]);

  const restoring = await deviceFor();
  await restoring.restoreFile(file);
  await expectEverywhere(['Rome: first'], [await signIn(restoring), a, b]);
  expect(await b.listAll()).toMatchObject([{ categoryId: history }]);
  expect(await b.cardsOf(rome)).toMatchObject([{ box: 2 }]);
});

test('The server is restored from last week’s snapshot, and another device writes to it first', async () => {
  const [gone, shared] = [await a.save({ title: 'Gone' }), await a.save({ title: 'Shared' })];
  await syncAll(a, b);
  const snapshot = await server.snapshot();
  await write(a, 'second');
  await a.save({ title: 'New' });
  await a.save({ id: shared, bodyHtml: 'by A' }, on(1));
  await a.change(deleteNotions, [gone]);
  await a.sync();
  await server.restore(snapshot);

  await b.save({ id: shared, bodyHtml: 'by B' }, on(2));
  await b.sync();
  await expectEverywhere(['Rome: second', 'New: ', 'Shared: by B', 'Shared (conflict copy): by A']);
});

test('The server loses a push that it had acknowledged, and that its device never pulled past', async () => {
  await b.save({ title: 'Between' });
  await b.sync();
  const snapshot = await server.snapshot();
  await write(a, 'second');
  await a.push();
  await server.restore(snapshot);
  await expectEverywhere(['Rome: second', 'Between: ']);
});

test('A phone is restored from an old system backup', async () => {
  const troy = await a.save({ title: 'Troy' });
  await write(a, 'second');
  const old = copyOf(a);
  await a.sync();
  await write(a, 'third');
  await a.change(deleteNotions, [troy]);
  await a.sync();
  await expectEverywhere(['Rome: third'], [await signIn(old), b]);
});

describe('Either side is killed in the middle of a first sync', () => {
  const notions = Array.from({ length: 40 }, (_, at) =>
    notion(`N${at}`, { bodyHtml: 'x'.repeat(100_000) }),
  );
  const count = async device => (await device.rows('SELECT count(*) AS n FROM notions'))[0].n;

  beforeEach(() => a.seed({ notions, quizzes: [quizOn(TODAY, [notions[0], 'knew'])] }));

  test('the server', async () => {
    a.line.afterReply = () => server.kill();
    await expect(a.push()).rejects.toThrow();
    expect(await a.waiting()).toBeGreaterThan(0);
    expect(await a.waiting()).toBeLessThan(42);
    a.line.afterReply = undefined;
    await server.start();
    await syncAll(a, b);
    expect([await count(b), await stateOf(b)]).toEqual([41, await stateOf(a)]);
  });

  test('the device', async () => {
    await a.sync();
    let killed;
    const stop = b.journal.onChange(() => void (killed ??= copyOf(b)));
    await b.pull();
    stop();
    const resumed = await signIn(killed);
    expect(await count(resumed)).toBeLessThan(41);
    await syncAll(resumed);
    expect([await count(resumed), await stateOf(resumed)]).toEqual([41, await stateOf(a)]);
  });
});

test('A pull makes way for the learner within a page, which a kill repeats or the server loses', async () => {
  const count = async device => (await device.rows('SELECT count(*) AS n FROM notions'))[0].n;
  const snapshot = await server.snapshot();
  await a.seed({ notions: Array.from({ length: 2500 }, (_, at) => notion(`N${at}`)) });
  await a.sync();

  let killed;
  const stop = b.journal.onChange(() => void (killed ??= copyOf(b)));
  const { write } = b.journal;
  b.journal.write = job => Promise.all([write(job), count(b)]).then(([result]) => result);
  await b.pull();
  stop();
  expect([await count(killed), await count(b)]).toEqual([2001, 2501]);
  const carriedOn = await signIn(copyOf(killed));
  await carriedOn.pull();
  expect(await count(carriedOn)).toBe(2501);

  await server.restore(snapshot);
  const [resumed, fresh] = [await signIn(killed), await signIn()];
  await syncAll(resumed, fresh);
  expect(await count(fresh)).toBe(2001);
});

const pushRaw = (kind, records, { accessToken } = session) =>
  server.request('POST', '/sync/push', {
    token: accessToken,
    body: { changes: [{ kind, base: null, records }] },
  });

test('An answer arrives before its notion or quiz', async () => {
  const art = category('Art');
  const late = notion('Late', { categoryId: art.id });
  const { session: quiz, answers } = quizOn(TODAY, [late, 'knew']);
  await pushRaw('quizAnswers', answers);
  await b.sync();
  expect((await stateOf(b)).days).toEqual([]);

  await pushRaw('notions', [late]);
  await b.sync();
  expect(await b.cardsOf(late.id)).toMatchObject([{ box: 2 }]);
  await pushRaw('quizSessions', [quiz]);
  await pushRaw('categories', [art]);
  await expectEverywhere(['Rome: first', 'Late: ']);
  expect(await b.query(getQuiz, quiz.id)).toMatchObject({ knew: 1 });
  expect(await b.titles({ categoryId: art.id })).toEqual(['Late']);
});

test('Another account uses the same record ids, or a stolen cursor', async () => {
  const other = await server.register();
  await pushRaw('notions', [notion('Theirs', { id: rome })], other);
  const { since } = await a.query(getCursor);
  const pull = query => server.request('GET', `/sync/pull?${query}`, { token: other.accessToken });
  expect(JSON.stringify((await pull(`since=${NOW.replace('2027', '2000')}`)).body)).not.toContain(
    'Rome',
  );
  expect((await pull(`since=${since}&seen=${since}`)).body.code).toBe('historyLost');
  await expectEverywhere(['Rome: first']);
});

test('One bad record is set aside with its reason, and blocks no other', async () => {
  const bad = await a.save({ title: 'Damaged' });
  await a.rows(
    `UPDATE records SET json = json_set(json, '$.localDate', 'soon') WHERE id = '${bad}'`,
  );
  await a.save({ title: 'Sound' });
  await a.sync();
  await b.sync();
  expect(await b.titles()).toEqual(['Sound', 'Rome']);
  const setAside = [{ id: bad, name: 'Damaged', reason: expect.stringContaining('localDate') }];
  expect(await a.query(listSetAside)).toMatchObject(setAside);

  await a.retrySetAside();
  await a.sync();
  expect(await a.query(listSetAside)).toMatchObject(setAside);
});

describe('B cannot read a record that A sent', () => {
  let troy;
  beforeEach(async () => {
    troy = await a.save({ title: 'Troy' });
    await a.sync();
    b.line.afterReply = ({ batches }) => void (batches[0].records[0].localDate = 'soon');
    await b.pull();
    b.line.afterReply = undefined;
    expect(await b.query(listSetAside)).toMatchObject([{ id: troy }]);
  });

  test('"Sync now" during a push fetches it again', async () => {
    await write(b, 'second');
    let retrying;
    b.line.afterReply = () => void (retrying ??= b.retrySetAside());
    await b.push();
    await retrying;
    await b.pull();
    expect([await b.titles(), await b.query(listSetAside)]).toEqual([
      expect.arrayContaining(['Troy']),
      [],
    ]);
  });

  test('a readable version ends the warning', async () => {
    await a.save({ id: troy, bodyHtml: 'mended' });
    await syncAll(a, b);
    expect(await b.query(listSetAside)).toEqual([]);
  });
});

test('Fields and kinds of a later version pass through a device that edits', async () => {
  const tagged = notion('Tagged', { tags: ['x'] });
  await pushRaw('notions', [tagged]);
  await pushRaw('exams', [{ id: 'finals', on: TODAY }]);
  await a.sync();
  await a.save({ id: tagged.id, bodyHtml: 'edited' });
  await syncAll(a, b);
  expect(await b.exportFile()).toMatchObject({
    exams: [{ id: 'finals' }],
    notions: [{}, { bodyHtml: 'edited', tags: ['x'] }],
  });
});

describe('A record of a later version’s kind', () => {
  const change = (device, fields) =>
    device.change(tx => applyEdits(tx, 'exams', ['finals'], old => ({ ...old, ...fields })));
  async function expectExam(fields) {
    await expectEverywhere(['Rome: first']);
    expect((await b.exportFile()).exams).toEqual([{ id: 'finals', ...fields }]);
  }
  beforeEach(async () => {
    await change(a, { id: 'finals', on: 'June', room: 1 });
    await syncAll(a, b);
  });

  test('keeps the changes of two devices', async () => {
    await change(a, { on: 'May' });
    await change(b, { room: 0 });
    await expectExam({ on: 'May', room: 0 });
  });

  test('is changed back while its change is on its way', async () => {
    await change(a, { on: 'May' });
    a.line.afterReply = async () => {
      a.line.afterReply = undefined;
      await change(a, { on: 'June' });
    };
    await a.push();
    await change(b, { room: 2 });
    await b.sync();
    await expectExam({ on: 'June', room: 2 });
  });
});

test('A later version’s result, mode and setting are kept, and count for nothing', async () => {
  const { session: quiz, answers } = quizOn(TODAY, [{ id: rome }, 'hard']);
  const setting = { id: 'schedule', value: { name: 'sm18' }, updatedAt: NOW, since: TODAY };
  await pushRaw('quizSessions', [{ ...quiz, mode: 'exam' }]);
  await pushRaw('quizAnswers', answers);
  await pushRaw('settings', [setting]);
  await a.sync();
  const file = await a.exportFile();
  expect(file).toMatchObject({
    settings: [setting],
    quizSessions: [{ mode: 'exam' }],
    quizAnswers: [{ result: 'hard' }],
  });
  const restored = newDevice();
  await restored.restoreFile(file);
  for (const device of [a, restored]) {
    expect(await stateOf(device)).toMatchObject({ cards: [{ timesReviewed: 0 }], days: [] });
    expect(await device.query(getQuiz, quiz.id)).toMatchObject({ knew: 0, forgot: 0 });
  }

  await a.change(chooseSchedule, { schedule: 'adaptive' });
  expect((await a.exportFile()).settings).toMatchObject([{ value: 'adaptive', since: TODAY }]);
});

test('An old draft is saved over a later version’s body', async () => {
  const { base, saved } = await b.query(getEditorStart, rome);
  const later = { bodyFormat: 99, layout: 'wide', stars: 3, starsAt: on(1), examAt: on(900) };
  await a.change(tx =>
    applyEdits(tx, 'notions', [rome], old => ({
      ...editedNotion(old, { bodyHtml: 'later' }, old, tx),
      ...later,
    })),
  );
  await syncAll(a, b);
  expect([await b.cardsOf(rome), await b.query(countDue, TODAY)]).toEqual([[], {}]);

  await b.change(saveNotion, { base, content: { ...saved, bodyHtml: 'draft' } }, on(2));
  await expectEverywhere(['Rome: draft', 'Rome (conflict copy): later']);
  const [original, copy] = (await a.exportFile()).notions;
  expect(original).toMatchObject({ bodyFormat: 2, stars: 3, updatedAt: on(2) });
  expect(original).not.toHaveProperty('layout');
  expect(copy).toMatchObject(later);
});

test('A waiting device hears of an edit, and a pull brings the reminder’s time', async () => {
  const hearing = b.listen();
  await write(a, 'second');
  await Promise.all([a.push(), hearing]);
  expect(await textsOn(b)).toEqual(['Rome: second']);

  await a.change(reminderChoice.set, { time: '19:30', isUnsent: true });
  await a.push();
  await b.pull();
  expect(await b.query(reminderChoice.get)).toEqual({ time: '19:30', isUnsent: false });
});

/** Resolves once the device's pull is waiting, to `{ hearing }`, which is its end. */
async function waitForNews(device) {
  const hearing = device.listen();
  await new Promise(resolve => setImmediate(resolve));
  await device.waiting();
  return { hearing };
}

test('A push ends the waiting pull, which would only bring its records back', async () => {
  const { hearing } = await waitForNews(a);
  const replies = [];
  a.line.afterReply = reply => void replies.push(reply);
  await write(a, 'second');
  await a.push();
  expect(await hearing).toBe(false);
  expect(replies).toEqual([expect.objectContaining({ stale: [] })]);
});

test('A device that pushes all the time still hears of other devices', async () => {
  await write(b, 'second');
  await b.push();
  await createCategory(a, 'History');
  await a.push();
  const { hearing } = await waitForNews(a);
  await createCategory(a, 'Latin');
  await Promise.all([a.push(), hearing]);
  expect(await textsOn(a)).toEqual(['Rome: second']);
});

test('A pull goes by the stored cursor, even if a waiting one has another', async () => {
  const { hearing } = await waitForNews(a);
  await a.change(forgetServer);
  await a.pull();
  expect(await a.waiting()).toBe(0);
  await write(a, 'second');
  await Promise.all([a.push(), hearing]);
});

test('A reply that outlives a sign-out reaches no journal', async () => {
  await write(a, 'second');
  await a.sync();
  b.line.afterReply = () => eraseJournal(b.journal);
  await expect(b.pull()).rejects.toThrow('no longer belongs');
  expect(await b.rows('SELECT * FROM records')).toEqual([]);
});

test('News that a push has overtaken undoes nothing', async () => {
  let deliver;
  const heard = new Promise(resolve => {
    b.line.afterReply = () => {
      b.line.afterReply = undefined;
      resolve();
      return new Promise(release => (deliver = release));
    };
  });
  const hearing = b.listen();
  await write(a, 'earlier', on(1));
  await a.push();
  await heard;
  await write(b, 'later', on(2));
  await b.push();
  deliver();
  await hearing;
  expect(await textsOn(b)).toEqual(['Rome (conflict copy): earlier', 'Rome: later']);
});

test('Records that come again at a known revision change nothing', async () => {
  await b.change(cursor.set, null);
  const heard = jest.fn();
  b.journal.onChange(heard);
  await b.pull();
  expect([heard.mock.calls, await b.query(getCursor)]).toEqual([[], await a.query(getCursor)]);
});

test('A full account says so, and deleting makes room', async () => {
  const small = await startServer({ limits: { accountRecords: 2 } });
  try {
    const device = await signedIn(small, await small.register());
    const [first] = [await device.save({ title: 'One' }), await device.save({ title: 'Two' })];
    await device.sync();
    await device.save({ title: 'Three' });
    await expect(device.push()).rejects.toMatchObject({ kind: 'accountFull' });
    const fourth = await device.save({ title: 'Four' });
    await device.change(deleteNotions, [first]);
    await expect(device.push()).rejects.toThrow('full');
    expect(await device.waiting()).toBe(2);

    await device.change(deleteNotions, [fourth]);
    await device.push();
    expect(await device.waiting()).toBe(0);
  } finally {
    await small.dispose();
  }
});

test('Two devices sync over TLS, once they can verify the certificate', async () => {
  const { cert, key } = certificateIn(disk.folder);
  const secure = await startServer({ env: { TLS_CERT: cert, TLS_KEY: key } });
  try {
    const [ca, body] = [readFileSync(cert), { email: session.user.email, password: PASSWORD }];
    const { body: grant } = await secure.request('POST', '/auth/register', { body, ca });
    const [first, second] = [await signedIn(secure, grant, a), await signedIn(secure, grant)];
    await expect(first.sync()).rejects.toMatchObject({ kind: 'badCertificate' });

    network().ca = ca;
    await syncAll(first, second);
    expect(await textsOn(second)).toEqual(['Rome: first']);
  } finally {
    await secure.dispose();
  }
});

test.each([0, 30])(
  'The server loses a page of a long push, and B pushes %i times before the page that follows it',
  async pushes => {
    await a.seed({
      notions: Array.from({ length: 25 }, (_, at) =>
        notion(`N${at}`, { bodyHtml: 'x'.repeat(100_000) }),
      ),
    });
    const snapshot = await server.snapshotAccount(session.user.id);
    a.line.afterReply = async () => {
      a.line.afterReply = undefined;
      await server.restoreAccount(snapshot);
      for (let turn = 0; turn < pushes; turn++)
        await createCategory(b, `${turn}`).then(() => b.push());
    };
    await a.push();
    await b.pull();
    expect(await b.titles()).toHaveLength(26);
  },
);

test('an answer line and two devices’ settings of one category reach both', async () => {
  const id = await createCategory(a, 'Latin');
  await syncAll(a, b);
  const bodyHtml = '<p>Founded?</p><hr data-type="answer-line"><p>753 BC</p>';
  await write(a, bodyHtml, on(1));
  await a.change(saveCategory, { id, settings: { language: 'it' } }, on(1));
  await b.change(saveCategory, { id, settings: { typesAnswer: true } }, on(2));

  await expectEverywhere(['Rome: Founded? · 753 BC']);
  expect(await b.exportFile()).toMatchObject({
    notions: [{ bodyHtml, bodyFormat: 3 }],
    categories: [{ language: 'it', typesAnswer: true }],
  });
  expect(await b.titles({ search: '753 founded' })).toEqual(['Rome']);
  expect(await b.titles({ search: 'answer' })).toEqual([]);
});
