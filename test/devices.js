// Real journals that sync with a real server, for tests of several devices.
import './standIns/networking';
import { createFileExchange } from '../src/api/remote/files/exchange';
import { filesSeen } from '../src/api/remote/files/state';
import { createClient } from '../src/api/remote/http/client';
import { createExchange } from '../src/api/remote/sync/exchange';
import { adoptJournal, countWaiting, getCursor } from '../src/api/remote/sync/state';
import { UserError } from '../src/shared/errors';
import { newDevice } from './journal';

/** The app's own client. `line.afterReply` runs once the server has acted, and may throw. */
function remoteFor(account, session, line) {
  const client = createClient(account, { load: async () => session, save: async () => {} });
  const tapped =
    name =>
    async (...request) => {
      const reply = await client[name](...request);
      await line.afterReply?.(reply);
      return reply;
    };
  return { ...client, push: tapped('push'), pull: tapped('pull'), upload: tapped('upload') };
}

/** Signs a device in, or a new one. It is offline except during `sync`, `push`, `pull` and `listen`. */
export async function signedIn(server, session, device = newDevice()) {
  const account = { id: session.user.id, email: session.user.email, server: server.origin };
  await device.change(adoptJournal, account);
  const line = {};
  const remote = remoteFor(account, session, line);
  const fileExchange = createFileExchange(device.journal, remote, account.id);
  const pull = async query => {
    const reply = await remote.pull(query);
    fileExchange.hear(reply.filesRevision);
    return reply;
  };
  const exchange = createExchange(device.journal, { ...remote, pull }, account.id);

  /** The server commits the step, and the device never hears of it. */
  async function losingReply(step) {
    line.afterReply = () => Promise.reject(new UserError('Lost', { kind: 'offline' }));
    await step().catch(error => error.message === 'Lost' || Promise.reject(error));
    line.afterReply = undefined;
  }
  return {
    ...device,
    ...exchange,
    line,
    deleteAccount: remote.deleteAccount,
    sync: () => exchange.pull().then(() => exchange.push()),
    waiting: () => device.query(countWaiting),
    pushAndLoseReply: () => losingReply(exchange.push),

    fileExchange,
    sendFiles: fileExchange.send,
    sendFilesAndLoseReply: () => losingReply(fileExchange.send),
    fetchFiles: () => fileExchange.fetchMissing(() => true),
  };
}

/** Syncs records and files until a whole round moves no device's cursor. */
export async function syncAll(...devices) {
  const cursors = async () =>
    JSON.stringify(
      await Promise.all(
        devices.map(({ query }) => query(sql => Promise.all([getCursor(sql), filesSeen.get(sql)]))),
      ),
    );
  for (let round = 0; round < 6; round++) {
    const before = await cursors();
    for (const device of devices)
      await device.sync().then(device.sendFiles).then(device.fetchFiles);
    if ((await cursors()) === before) return;
  }
  throw new Error('The devices keep sending');
}

/** All that a learner can see on a device, in an order that does not depend on arrival. */
export async function stateOf({ rows }) {
  const records = await rows(
    `SELECT kind, json FROM records WHERE json ->> 'deletedAt' IS NULL ORDER BY kind, id`,
  );
  const all = records.map(({ kind, json }) => [kind, JSON.parse(json)]);
  const isLive = id => all.some(([, record]) => record.id === id);
  return {
    // The server purges the answers of a deleted notion, which count for nothing.
    records: all.filter(([kind, { notionId }]) => kind !== 'quizAnswers' || isLive(notionId)),
    cards: await rows(
      `SELECT id, part, cards.categoryId, box, dueDate, cards.timesReviewed
       FROM notions LEFT JOIN cards ON notionKey = key ORDER BY id, part`,
    ),
    days: await rows('SELECT * FROM studyDays WHERE answers > 0'),
  };
}
