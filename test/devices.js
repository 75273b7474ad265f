// Real journals that sync with a real server, for tests of several devices.
import { Agent } from 'node:http';
import { adoptJournal, countWaiting } from '../src/api/sync/state';
import { createExchange } from '../src/api/sync/exchange';
import { UserError } from '../src/shared/errors';
import { newDevice } from './journal';
import { PASSWORD } from './server.mjs';

const agent = new Agent({ keepAlive: true });
afterAll(() => agent.destroy());

/** The protocol over plain HTTP. `line.afterReply` runs once the server has acted, and may throw. */
function remoteFor(server, session, line) {
  async function call(method, path, body) {
    const reply = await server.request(method, path, { body, token: session.accessToken, agent });
    if (reply.body.code === 'unauthorized') {
      const body = { email: session.user.email, password: PASSWORD };
      session = (await server.request('POST', '/auth/login', { body })).body;
    }
    if (reply.body.code === 'unauthorized' && session.accessToken) return call(method, path, body);
    if (reply.status >= 300) throw new UserError(reply.body.message, { kind: reply.body.code });
    await line.afterReply?.(method, reply.body);
    return reply.body;
  }
  return {
    push: body => call('POST', '/sync/push', body),
    pull(query) {
      const given = Object.entries(query).filter(([, value]) => value !== undefined);
      return call('GET', `/sync/pull?${new URLSearchParams(given)}`);
    },
    saveReminder: reminderTime => call('PATCH', '/me', { reminderTime }),
  };
}

/** Signs a device in, or a new one. It is offline except during `sync`, `push`, `pull` and `listen`. */
export async function signedIn(server, session, device = newDevice()) {
  const { id, email } = session.user;
  await device.change(adoptJournal, { id, email, server: server.origin });
  const line = {};
  const exchange = createExchange(device.journal, remoteFor(server, session, line), id);
  return {
    ...device,
    ...exchange,
    line,
    sync: () => exchange.pull().then(() => exchange.push()),
    waiting: () => device.query(countWaiting),

    /** The server commits the push, and the device never hears of it. */
    async pushAndLoseReply() {
      line.afterReply = () => Promise.reject(new UserError('Lost', { kind: 'offline' }));
      await exchange.push().catch(error => error.message === 'Lost' || Promise.reject(error));
      line.afterReply = undefined;
    },
  };
}

/** Syncs until no device has anything to send. */
export async function syncAll(...devices) {
  for (let round = 0; round < 5; round++) {
    let sent = 0;
    for (const device of devices) {
      await device.pull();
      sent += await device.waiting();
      await device.push();
    }
    if (sent === 0) return;
  }
  throw new Error('The devices keep sending');
}

/** All that a learner can see on a device, in an order that does not depend on arrival. */
export async function stateOf({ rows }) {
  const records = await rows(
    `SELECT kind, json FROM records WHERE json ->> 'deletedAt' IS NULL ORDER BY kind, id`,
  );
  return {
    records: records.map(({ kind, json }) => [kind, JSON.parse(json)]),
    cards: await rows(
      `SELECT id, part, cards.categoryId, box, dueDate, cards.timesReviewed
       FROM notions LEFT JOIN cards ON notionKey = key ORDER BY id, part`,
    ),
    days: await rows('SELECT * FROM studyDays WHERE answers > 0'),
  };
}
