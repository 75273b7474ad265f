import { dequal } from 'dequal/lite';
import { latest } from '../../models/merge/order';
import {
  MAX_WAIT_SECONDS,
  type PullQuery,
  type PullReply,
  type PushReply,
} from '../../models/protocol/sync';
import { isFailure, UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';
import type { Sql } from '../database/sql';
import { owner, reminderChoice, type Owner, type ReminderChoice } from '../journal/device';
import type { Journal } from '../journal/journal';
import type { Transaction } from '../journal/transaction';
import type { OnProgress } from '../progress';
import { started } from '../started';
import { applyNews, setAside, sortNews, type SortedNews } from './incoming';
import { acknowledge, nextPage, type Page } from './outgoing';
import { countWaiting, cursor, forgetServer, getCursor, type Cursor } from './state';

/** One account on its server. Replies have been checked, and a failure is a UserError. */
export interface Remote {
  /** `body` is a push request, as JSON. It is packed at once, and sent once `after` has succeeded. */
  push(body: string, after?: Promise<unknown>): Promise<PushReply>;
  pull(query: PullQuery): Promise<PullReply>;
  saveReminder(time: string | null): Promise<void>;
  /** Gives up the pulls that wait for news. */
  stopWaiting(): void;
}

/** The steps of sync. They take turns, so any may be called at any time. */
export interface Exchange {
  /** Takes in all that the server has. */
  pull(onProgress?: OnProgress): Promise<void>;
  /** Sends all that waits. */
  push(onProgress?: OnProgress): Promise<void>;
  /** Waits some seconds for news and takes it in. False if another step cut in, as a push does. */
  listen(onProgress?: OnProgress): Promise<boolean>;
}

/** A record that is stale this often in a row is left for the next push. */
const MAX_ROUNDS = 50;

type PulledPage = Omit<PullReply, 'batches'> & { news: SortedNews };

interface Sending {
  page: Page;
  replying: Promise<PushReply>;
}

/** What a pass over the outbox starts with. */
type Outset = [from: Cursor, page: Page | null];

const getOutset = (sql: Sql, onlyDeletes: boolean): Promise<Outset> =>
  Promise.all([getCursor(sql), nextPage(sql, 0, onlyDeletes)]);

async function takeNews(tx: Transaction, { byKind, unreadable }: SortedNews): Promise<void> {
  for (const [kind, news] of byKind) await applyNews(tx, kind, news);
  await setAside(tx, unreadable);
}

export function createExchange(journal: Journal, remote: Remote, ownerId: string): Exchange {
  let lastTurn: Promise<unknown> = Promise.resolve();
  let turnsOpen = 0;
  /** Rises when a reply that is on its way may no longer be believed. */
  let generation = 0;
  /** The cursor of the pull that is waiting for news, if one is. */
  let waitingAt: Cursor | undefined;

  // A reply can outlive a sign-out, and must then reach no journal.
  function requireOwner(account: Owner | null): void {
    if (account?.id !== ownerId) throw new UserError(strings.failure.otherOwner);
  }
  const read = <T>(job: (sql: Sql) => Promise<T>): Promise<T> =>
    journal.read(async sql => {
      const [account, result] = await Promise.all([owner.get(sql), job(sql)]);
      requireOwner(account);
      return result;
    });
  const write = <T>(job: (tx: Transaction) => Promise<T>): Promise<T> =>
    journal.write(async tx => {
      requireOwner(await owner.get(tx.sql));
      return job(tx);
    });

  /** The records are checked here, so that this overlaps the storing of the page before. */
  async function fetchPage(from: Cursor, wait?: number): Promise<PulledPage> {
    const query = { since: from.since ?? undefined, seen: from.seen ?? undefined, wait };
    const { batches, ...reply } = await remote.pull(query);
    return { ...reply, news: sortNews(batches) };
  }

  async function takePage(
    { news, reminderTime }: PulledPage,
    from: Cursor,
    to: Cursor,
  ): Promise<void> {
    const isNewTime = async (sql: Sql): Promise<boolean> => {
      const choice = await reminderChoice.get(sql);
      return !choice?.isUnsent && (choice?.time ?? null) !== reminderTime;
    };
    if (to.since === from.since && !(await read(isNewTime))) return;
    await write(async tx => {
      await takeNews(tx, news);
      await cursor.set(tx, to);
      if (await isNewTime(tx.sql))
        await reminderChoice.set(tx, { time: reminderTime, isUnsent: false });
    });
  }

  /** Each page is a transaction of its own, and the next one travels meanwhile. */
  async function pullAll(from: Cursor, onProgress?: OnProgress, first?: PulledPage): Promise<void> {
    let page = first ?? (await fetchPage(from));
    const total = page.remaining;
    for (;;) {
      const to = { since: latest(from.since, page.until), seen: latest(from.seen, page.until) };
      const coming = page.remaining > 0 ? started(fetchPage(to)) : undefined;
      if (coming) onProgress?.(Math.max(0, 1 - page.remaining / total));
      await takePage(page, from, to);
      if (!coming) return;
      [from, page] = [to, await coming];
    }
  }

  /** A waiting pull's cursor is nearly always the stored one, so the request need not wait for that. */
  async function pullNow(onProgress?: OnProgress): Promise<void> {
    const likely = waitingAt;
    const early = likely && started(fetchPage(likely));
    const from = await read(getCursor);
    await pullAll(from, onProgress, dequal(from, likely) ? await early : undefined);
  }

  function sendPage(page: Page, { seen }: Cursor, after?: Promise<PushReply>): Sending {
    // The push would wake the waiting pull, which would only bring the same records back.
    if (waitingAt) {
      generation++;
      remote.stopWaiting();
    }
    const body = `{"seen":${JSON.stringify(seen)},"changes":${page.changes}}`;
    return { page, replying: started(remote.push(body, after)) };
  }

  const takeReply = (page: Page, reply: PushReply, to: Cursor): Promise<void> =>
    write(async tx => {
      await acknowledge(tx, page, reply);
      await takeNews(tx, sortNews(reply.stale));
      await setAside(
        tx,
        reply.refused.map(({ kind, id, reason }) => ({ kind, id: id ?? '', reason })),
      );
      await cursor.set(tx, to);
    });

  /**
   * One pass over the outbox, which says whether any record has to go again. While a page travels,
   * the reply to the one before is stored and the one after is read and packed.
   */
  async function pushRound(
    [from, first]: Outset,
    onSent: (count: number) => void,
    onlyDeletes: boolean,
  ): Promise<boolean> {
    let storing: Promise<void> | undefined;
    let goesAgain = false;
    try {
      for (let sending = first && sendPage(first, from); sending;) {
        const { page, replying }: Sending = sending;
        const following = started(
          read(sql => nextPage(sql, page.lastKey, onlyDeletes)).then(
            next => next && sendPage(next, from, replying),
          ),
        );
        const reply = await replying;
        // It may have been packed before the last reply, whose revision it then could not name.
        if (latest(from.seen, reply.previous) !== reply.previous) {
          throw new UserError(strings.account.unavailable, { kind: 'historyLost' });
        }
        const since = reply.previous === from.since ? reply.revision : from.since;
        from = { since, seen: latest(from.seen, reply.revision) };
        await storing;
        storing = started(takeReply(page, reply, from));
        goesAgain ||= reply.stale.length + reply.deferred.length > 0;
        onSent(page.sent.length);
        sending = await following;
      }
    } finally {
      await storing;
    }
    return goesAgain;
  }

  async function pushReminder(choice: ReminderChoice): Promise<void> {
    await remote.saveReminder(choice.time);
    generation++;
    await write(async tx => {
      const isSame = (await reminderChoice.get(tx.sql))?.time === choice.time;
      if (isSame) await reminderChoice.set(tx, { ...choice, isUnsent: false });
    });
  }

  async function pushAll(onProgress?: OnProgress): Promise<void> {
    // One job, which is ahead of those of the screens that the same commit refreshes.
    const [total, choice, outset] = await read(sql =>
      Promise.all([countWaiting(sql), reminderChoice.get(sql), getOutset(sql, false)]),
    );
    let sent = 0;
    const onSent = (count: number): void => {
      if ((sent += count) < total) onProgress?.(sent / total);
    };
    const send = async (onlyDeletes: boolean, first?: Outset): Promise<void> => {
      const readOutset = (): Promise<Outset> => read(sql => getOutset(sql, onlyDeletes));
      let goesAgain = await pushRound(first ?? (await readOutset()), onSent, onlyDeletes);
      for (let round = 1; goesAgain && round < MAX_ROUNDS; round++) {
        goesAgain = await pushRound(await readOutset(), onSent, onlyDeletes);
      }
    };
    if (choice?.isUnsent) await pushReminder(choice);
    await send(false, outset).catch(async (error: unknown) => {
      if (!isFailure(error, 'accountFull')) throw error;
      // A full account still takes deletes by themselves, which may make room for the rest.
      await send(true);
      await send(false);
    });
  }

  /** Runs a step in its turn, at once if it can. A server that has lost history is filled again. */
  function inTurn(step: () => Promise<void>, onProgress?: OnProgress): Promise<void> {
    const running = turnsOpen++ === 0 ? step() : lastTurn.then(step);
    const turn = running.catch(async (error: unknown) => {
      if (!isFailure(error, 'historyLost')) throw error;
      generation++;
      await write(forgetServer);
      await pullAll(await read(getCursor), onProgress);
      await pushAll(onProgress);
    });
    const ending = turn.finally(() => turnsOpen--);
    lastTurn = ending.catch(() => undefined);
    return ending;
  }

  return {
    pull: onProgress => inTurn(() => pullNow(onProgress), onProgress),
    push: onProgress => inTurn(() => pushAll(onProgress), onProgress),

    async listen(onProgress) {
      await lastTurn;
      const [from, asked] = [await read(getCursor), generation];
      // News that a push has told of is fetched without waiting, so that no further push ends that.
      const isBehind = from.since !== from.seen;
      waitingAt = isBehind ? undefined : from;
      const waiting = fetchPage(from, isBehind ? undefined : MAX_WAIT_SECONDS);
      await waiting.catch(() => undefined);
      waitingAt = undefined;
      let isCurrent = false;
      await inTurn(async () => {
        const now = await read(getCursor);
        isCurrent = generation === asked && now.since === from.since;
        if (isCurrent) await pullAll(now, onProgress, await waiting);
      }, onProgress);
      return isCurrent;
    },
  };
}
