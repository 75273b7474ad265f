import { latest } from '../../models/merge/order';
import {
  MAX_WAIT_SECONDS,
  type PullQuery,
  type PullReply,
  type PushReply,
} from '../../models/protocol/sync';
import { UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';
import type { Sql } from '../database/sql';
import { owner, reminderChoice } from '../journal/device';
import type { Journal } from '../journal/journal';
import type { Transaction } from '../journal/transaction';
import type { OnProgress } from '../progress';
import { applyNews, setAside, sortNews, type SortedNews } from './incoming';
import { acknowledge, nextPage, type Page } from './outgoing';
import { countWaiting, cursor, forgetServer, getCursor, type Cursor } from './state';

/** One account on its server. Replies have been checked, and a failure is a UserError. */
export interface Remote {
  /** `body` is a push request, as JSON. */
  push(body: string): Promise<PushReply>;
  pull(query: PullQuery): Promise<PullReply>;
  saveReminder(time: string | null): Promise<void>;
}

/** The steps of sync. They take turns, so any may be called at any time. */
export interface Exchange {
  /** Takes in all that the server has. */
  pull(onProgress?: OnProgress): Promise<void>;
  /** Sends all that waits. */
  push(onProgress?: OnProgress): Promise<void>;
  /** Waits some seconds for news and takes it in. Pushes go on meanwhile. */
  listen(onProgress?: OnProgress): Promise<void>;
}

/** A record that is stale this often in a row is left for the next push. */
const MAX_ROUNDS = 50;

const queryOf = ({ since, seen }: Cursor): PullQuery => ({
  since: since ?? undefined,
  seen: seen ?? undefined,
});

/** Keeps a promise that is awaited later, or never, from counting as an unhandled rejection. */
function started<T>(promise: Promise<T>): Promise<T> {
  promise.catch(() => undefined);
  return promise;
}

async function takeNews(tx: Transaction, { byKind, unreadable }: SortedNews): Promise<void> {
  for (const [kind, news] of byKind) await applyNews(tx, kind, news);
  await setAside(tx, unreadable);
}

export function createExchange(journal: Journal, remote: Remote, ownerId: string): Exchange {
  let lastTurn: Promise<unknown> = Promise.resolve();
  /** Rises when a reply that is on its way may no longer be believed. */
  let generation = 0;

  // A reply can outlive a sign-out, and must then reach no journal.
  async function requireOwner(sql: Sql): Promise<void> {
    if ((await owner.get(sql))?.id !== ownerId) throw new UserError(strings.failure.otherOwner);
  }
  const read = <T>(job: (sql: Sql) => Promise<T>): Promise<T> =>
    journal.read(sql => requireOwner(sql).then(() => job(sql)));
  const write = <T>(job: (tx: Transaction) => Promise<T>): Promise<T> =>
    journal.write(tx => requireOwner(tx.sql).then(() => job(tx)));

  async function takePage(reply: PullReply, from: Cursor): Promise<void> {
    const reminder = await read(reminderChoice.get);
    const isNewTime = !reminder?.isUnsent && (reminder?.time ?? null) !== reply.reminderTime;
    const since = latest(from.since, reply.until);
    if (since === from.since && reply.batches.length === 0 && !isNewTime) return;

    const news = sortNews(reply.batches);
    await write(async tx => {
      await takeNews(tx, news);
      await cursor.set(tx, { since, seen: latest(from.seen, since) });
      if (isNewTime && !(await reminderChoice.get(tx.sql))?.isUnsent) {
        await reminderChoice.set(tx, { time: reply.reminderTime, isUnsent: false });
      }
    });
  }

  /** Each page is a transaction of its own, and the next one travels meanwhile. */
  async function pullAll(onProgress?: OnProgress, first?: PullReply): Promise<void> {
    let from = await read(getCursor);
    let reply = first ?? (await remote.pull(queryOf(from)));
    const total = reply.remaining;
    for (;;) {
      const next = { since: reply.until, seen: latest(from.seen, reply.until) };
      const coming = reply.remaining > 0 ? started(remote.pull(queryOf(next))) : undefined;
      if (coming) onProgress?.(Math.max(0, 1 - reply.remaining / total));
      await takePage(reply, from);
      if (!coming) return;
      [from, reply] = [next, await coming];
    }
  }

  async function pushPage(page: Page, from: Cursor): Promise<[PushReply, Cursor]> {
    const reply = await remote.push(
      `{"seen":${JSON.stringify(from.seen)},"changes":${page.changes}}`,
    );
    const since = reply.previous === from.since ? reply.revision : from.since;
    return [reply, { since, seen: latest(from.seen, reply.revision) }];
  }

  /** One pass over the outbox. It says whether any record has to go again. */
  async function pushRound(onSent: (count: number) => void): Promise<boolean> {
    let [from, page] = await read(sql => Promise.all([getCursor(sql), nextPage(sql, 0)]));
    let goesAgain = false;
    while (page) {
      const sending = page;
      // The next page is read while this one travels.
      const following = started(read(sql => nextPage(sql, sending.lastKey)));
      const [reply, to] = await pushPage(sending, from);
      const news = sortNews(reply.stale);
      await write(async tx => {
        await acknowledge(tx, sending, reply);
        await takeNews(tx, news);
        await setAside(
          tx,
          reply.refused.map(({ kind, id, reason }) => ({ kind, id: id ?? '', reason })),
        );
        await cursor.set(tx, to);
      });
      goesAgain ||= reply.stale.length + reply.deferred.length > 0;
      onSent(sending.sent.length);
      [from, page] = [to, await following];
    }
    return goesAgain;
  }

  async function pushReminder(): Promise<void> {
    const choice = await read(reminderChoice.get);
    if (!choice?.isUnsent) return;
    await remote.saveReminder(choice.time);
    generation++;
    await write(async tx => {
      const isSame = (await reminderChoice.get(tx.sql))?.time === choice.time;
      if (isSame) await reminderChoice.set(tx, { ...choice, isUnsent: false });
    });
  }

  async function pushAll(onProgress?: OnProgress): Promise<void> {
    const total = await read(countWaiting);
    let sent = 0;
    const onSent = (count: number): void => {
      if ((sent += count) < total) onProgress?.(sent / total);
    };
    for (let round = 0; total > 0 && round < MAX_ROUNDS && (await pushRound(onSent)); round++);
    await pushReminder();
  }

  /** Runs a step in its turn. If the server has lost history, it is filled again from here. */
  function inTurn(step: () => Promise<void>, onProgress?: OnProgress): Promise<void> {
    const turn = lastTurn.then(step).catch(async (error: unknown) => {
      if (!(error instanceof UserError && error.kind === 'historyLost')) throw error;
      generation++;
      await write(forgetServer);
      await pullAll(onProgress);
      await pushAll(onProgress);
    });
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  return {
    pull: onProgress => inTurn(() => pullAll(onProgress), onProgress),
    push: onProgress => inTurn(() => pushAll(onProgress), onProgress),

    async listen(onProgress) {
      await lastTurn;
      const [from, asked] = [await read(getCursor), generation];
      const waiting = remote.pull({ ...queryOf(from), wait: MAX_WAIT_SECONDS });
      await waiting.catch(() => undefined);
      await inTurn(async () => {
        const isCurrent = generation === asked && (await read(getCursor)).since === from.since;
        if (isCurrent) await pullAll(onProgress, await waiting);
      }, onProgress);
    },
  };
}
