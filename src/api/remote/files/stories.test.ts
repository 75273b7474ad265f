import { signedIn, syncAll } from '../../../../test/devices';
import { filesOn, hashesOf, saveShowing, withFiles } from '../../../../test/deviceFiles';
import { newDevice } from '../../../../test/journal';
import { DAY, startServer } from '../../../../test/server.mjs';
import { device as phone } from '../../../../test/standIns/files';
import { network } from '../../../../test/standIns/networking';
import { bodyWith, newFile, packOf } from '../../../../test/storedFiles.mjs';
import { UserError } from '../../../shared/errors';
import { deleteNotions } from '../../journal/actions/notions';
import { answerCard } from '../../journal/actions/quizzes';
import { eraseJournal } from '../../journal/erase';
import { cleanUpFiles } from '../../journal/files/cleanUp';
import { getUnsent } from '../account/unsent';

const ACCOUNT_BYTES = 20_000_000;

let server, session, a, b, heart;

beforeAll(async () => {
  server = await startServer({ limits: { accountBytes: ACCOUNT_BYTES, signInsPerHour: 1e9 } });
});
afterAll(() => server.dispose());

const signIn = async device => signedIn(server, await server.signIn(session.user.email), device);

beforeEach(async () => {
  session = await server.register();
  [a, b, heart] = [await signIn(), await signIn(), newFile()];
});

const requestsTo = name => network().requests.filter(({ path }) => path === `/sync/files/${name}`);
const unsentOn = async ({ journal }) => (await getUnsent(journal)).files;

/** After syncing and cleaning up, every device has exactly these, and so has a new one. */
async function expectEverywhere(files) {
  await syncAll(a, b);
  const fresh = await signIn();
  await syncAll(fresh);
  for (const device of [a, b, fresh]) {
    await cleanUpFiles(device.journal);
    expect(await filesOn(device.journal)).toEqual(hashesOf(files));
    expect(await device.rows('SELECT * FROM fileOutbox')).toEqual([]);
  }
}

async function sharedNotion() {
  const id = await saveShowing(a, [heart]);
  await syncAll(a, b);
  return id;
}

test('a notion arrives before its picture, which is asked for again only once the server has news', async () => {
  await saveShowing(a, [heart]);
  expect(await a.sendFiles()).toBe(true);
  await a.sync();
  expect([await a.waiting(), await unsentOn(a)]).toEqual([0, 1]);

  await syncAll(b);
  expect([await b.titles(), await filesOn(b.journal), await unsentOn(b)]).toEqual([
    ['Heart'],
    [],
    0,
  ]);
  const asked = network().requests.length;
  await Promise.all([b.sendFiles(), b.fetchFiles()]);
  expect(network().requests).toHaveLength(asked);

  await a.sendFiles();
  expect(await unsentOn(a)).toBe(0);
  await b.listen();
  await b.fetchFiles();
  expect(heart.bytes.equals(await b.journal.files.get(heart.hash))).toBe(true);
});

test('a journal without files asks nothing about them', async () => {
  await a.save({ title: 'Rome' });
  await syncAll(a, b);
  expect(network().requests.filter(({ path }) => path.includes('files'))).toEqual([]);
});

test('pictures from before the account go up, many to a request, and each once', async () => {
  const [own, files] = [newDevice(), Array.from({ length: 450 }, () => newFile(500))];
  for (const some of [files.slice(0, 300), files.slice(200)]) await saveShowing(own, some);
  a = await signIn(own);
  await syncAll(a, b);
  expect([requestsTo('upload').length, requestsTo('download').length]).toEqual([3, 3]);
  await expectEverywhere(files);
});

test('a change to a notion does not send its picture again, or count it as unsent', async () => {
  const id = await sharedNotion();
  await b.save({ id, title: 'Cor' });
  expect(await unsentOn(b)).toBe(0);
  await expectEverywhere([heart]);
  expect(requestsTo('upload')).toHaveLength(1);
});

test('a lost reply costs no second upload', async () => {
  await saveShowing(a, [heart]);
  await a.sync();
  await a.sendFilesAndLoseReply();
  expect(await unsentOn(a)).toBe(1);
  await expectEverywhere([heart]);
  expect(requestsTo('upload')).toHaveLength(1);
});

test('due cards’ files come before the rest, which a metered connection leaves', async () => {
  const [later, due, onScreen] = [newFile(), newFile(), newFile()];
  const ids = [];
  for (const file of [later, due, onScreen]) ids.push(await saveShowing(a, [file]));
  for (const notionId of [ids[0], ids[2]]) {
    await a.change(answerCard, { sessionId: 'q', notionId, part: 'whole', result: 'knew' });
  }
  await syncAll(a);
  await b.sync();
  jest.useFakeTimers({
    now: Date.parse(a.clock.usual) + DAY,
    doNotFake: ['nextTick', 'setImmediate'],
  });
  const isCutShort = await b.fileExchange.fetchMissing(() => false).finally(jest.useRealTimers);
  expect([isCutShort, await filesOn(b.journal)]).toEqual([true, [due.hash]]);

  b.journal.files.hold().want(onScreen.hash);
  await b.fileExchange.fetchWanted();
  expect(await filesOn(b.journal)).toEqual(hashesOf([due, onScreen]));
  expect(b.journal.files.wanted()).toEqual([]);
});

test('A deletes a notion before its picture went up, while B edits it', async () => {
  const id = await saveShowing(a, [heart]);
  await a.sync();
  await b.sync();
  await b.save({ id, title: 'Cor' });
  await a.change(deleteNotions, [id]);
  await cleanUpFiles(a.journal);
  await syncAll(a);
  await cleanUpFiles(a.journal);
  expect(await filesOn(a.journal)).toEqual([]);
  await expectEverywhere([heart]);
});

test('a picture that is removed before its notion was sent never leaves the device', async () => {
  await a.save({ id: await saveShowing(a, [heart]), bodyHtml: '' });
  await expectEverywhere([]);
  expect(requestsTo('upload')).toEqual([]);
});

test('both edit one notion, each with a picture, and the conflict copy keeps its own', async () => {
  const [id, ours, theirs] = [await sharedNotion(), newFile(), newFile()];
  await saveShowing(a, [ours], { id });
  await saveShowing(b, [theirs], { id });
  await expectEverywhere([ours, theirs]);
});

test.each([
  ['an edit', id => b.save({ id, title: 'Cor' })],
  ['a new notion with that picture', () => b.save({ title: 'Cor', bodyHtml: bodyWith(heart) })],
])(
  'B returns after two months with %s, and sends the file that the server purged',
  async (_, change) => {
    const id = await sharedNotion();
    await change(id);
    await a.change(deleteNotions, [id]);
    await expect(
      syncAll(a)
        .then(() => cleanUpFiles(a.journal))
        .then(() => filesOn(a.journal)),
    ).resolves.toEqual([]);
    await server.advanceClock(60 * DAY);
    await expectEverywhere([heart]);
    expect(requestsTo('upload')).toHaveLength(2);
  },
);

test.each(['notion', 'upload'])(
  'the server is restored to before the %s, and B, who only fetched it, sends it',
  async lost => {
    let snapshot = await server.snapshotAccount(session.user.id);
    await saveShowing(a, [heart]);
    await a.sync();
    if (lost === 'upload') snapshot = await server.snapshotAccount(session.user.id);
    await syncAll(a, b);
    await server.restoreAccount(snapshot);
    a = await signIn();
    await expectEverywhere([heart]);
  },
);

test('the server is restored just after an upload, of which no pull has told', async () => {
  await saveShowing(a, [heart]);
  await a.sync();
  const snapshot = await server.snapshotAccount(session.user.id);
  await a.sendFiles();
  await server.restoreAccount(snapshot);
  await expectEverywhere([heart]);
});

test('the server is wiped, and a new account gets the pictures', async () => {
  await sharedNotion();
  session = await server.register();
  [a, b] = [await signIn(), await signIn(b)];
  await expectEverywhere([heart]);
});

test('the only device with a picture is lost, and a backup brings the file to another', async () => {
  await saveShowing(a, [heart]);
  await a.sync();
  a = await signIn();
  await syncAll(a, b);
  await withFiles(b.journal, [heart]);
  await expectEverywhere([heart]);
});

test('a full account is told, takes smaller files and records, and takes the rest once there is room', async () => {
  const [first, second] = [newFile(ACCOUNT_BYTES / 2), newFile(ACCOUNT_BYTES / 2)];
  const id = await saveShowing(a, [first]);
  await syncAll(a);
  await saveShowing(a, [second, heart]);
  await syncAll(a);
  expect(a.fileExchange.refusal()).toMatch(/account has no room/);
  expect([await a.waiting(), await unsentOn(a)]).toEqual([0, 1]);
  expect(requestsTo('upload').map(({ body }) => body.length > 1000)).toEqual([true, false]);

  await a.change(deleteNotions, [id]);
  await syncAll(a);
  expect([a.fileExchange.refusal(), await unsentOn(a)]).toEqual([undefined, 0]);
});

test('a file that is too large, or is damaged on its way up, is told and blocks no other', async () => {
  const [huge, unlucky] = [newFile(11_000_000), newFile(100, 'unlucky')];
  const id = await saveShowing(a, [huge]);
  await syncAll(a);
  expect(a.fileExchange.refusal()).toMatch(/too large/);

  await saveShowing(a, [unlucky, heart]);
  network().intercept = ({ path, body }, forward) => {
    if (path.endsWith('upload')) body[Buffer.from(body).indexOf('unlucky')]++;
    return forward();
  };
  await syncAll(a, b);
  expect([await filesOn(b.journal), await unsentOn(a)]).toEqual([[heart.hash], 2]);

  network().intercept = undefined;
  a.fileExchange.retryRefused();
  await syncAll(a, b);
  expect(await filesOn(b.journal)).toEqual(hashesOf([heart, unlucky]));
  await a.change(deleteNotions, [id]);
  await expectEverywhere([heart, unlucky]);
  expect(a.fileExchange.refusal()).toBeUndefined();
});

test('a download that is damaged, cut off or from a portal is not taken for the file', async () => {
  const lung = newFile();
  await saveShowing(a, [heart, lung]);
  await syncAll(a);
  await b.sync();
  const sent = ({ body }) =>
    JSON.parse(body).hashes.map(hash =>
      hash === lung.hash ? lung : { hash, bytes: Buffer.from('x') },
    );
  for (const [reply, message] of [
    [() => ({ status: 200, text: '<html>' }), /\w/],
    [() => ({ status: 502, text: 'Bad gateway' }), /\w/],
    [() => Promise.reject(new Error('Reset')), /\w/],
    [request => ({ status: 200, bytes: packOf(...sent(request)).subarray(0, -1) }), /\w/],
    [request => ({ status: 200, bytes: packOf(...sent(request)) }), /arrived damaged/],
  ]) {
    network().intercept = async request => reply(request);
    const error = await b.fetchFiles().catch(thrown => thrown);
    expect([error instanceof UserError, error.message]).toEqual([
      true,
      expect.stringMatching(message),
    ]);
    expect(await b.journal.files.get(heart.hash)).toBeNull();
  }
  expect(await b.journal.files.get(lung.hash)).not.toBeNull();
  network().intercept = undefined;
  await expectEverywhere([heart, lung]);
});

test('a download renews an expired token', async () => {
  await saveShowing(a, [heart]);
  await syncAll(a);
  await b.sync();
  await server.advanceClock(DAY);
  await b.fetchFiles();
  expect(await filesOn(b.journal)).toEqual([heart.hash]);
});

test('downloads leave a nearly full phone room to save notions', async () => {
  await saveShowing(a, [heart]);
  await syncAll(a);
  await b.sync();
  phone.capacity = 10_000_000;
  await expect(b.fetchFiles()).rejects.toThrow('no room');
  expect(await filesOn(b.journal)).toEqual([]);
});

test('a download that arrives after a sign-out is not kept', async () => {
  await saveShowing(a, [heart]);
  await syncAll(a);
  await b.sync();
  network().intercept = (_, forward) => eraseJournal(b.journal).then(forward);
  await expect(b.fetchFiles()).rejects.toThrow('no longer');
  expect(await filesOn(b.journal)).toEqual([]);
});

test('a server of 0.2.0 takes the notion, and the learner is told why not the picture', async () => {
  network().intercept = async (_, forward) => {
    const { status, text } = await forward();
    return { status, text: JSON.stringify({ ...JSON.parse(text), filesRevision: undefined }) };
  };
  await saveShowing(a, [heart]);
  await a.sync();
  await expect(a.sendFiles()).rejects.toThrow('too old');
  expect([await a.waiting(), await unsentOn(a)]).toEqual([0, 1]);
  network().intercept = undefined;
  await expectEverywhere([heart]);
});
