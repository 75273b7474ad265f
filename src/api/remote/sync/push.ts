import { latest } from '../../../models/merge/order';
import type { PushReply } from '../../../models/protocol/sync';
import { awaitedLater } from '../../../shared/awaitedLater';
import { isFailure } from '../../../shared/errors';
import type { OnProgress } from '../../../shared/progress';
import type { Sql } from '../../database/sql';
import { reminderChoice, type ReminderChoice } from '../../journal/device';
import type { Transaction } from '../../journal/transaction';
import { setAside, stepsToTake } from './incoming';
import { acknowledge, nextPage, type Page } from './outgoing';
import type { OwnedJournal } from './owned';
import type { Remote } from './remote';
import { countWaiting, cursor, getCursor, type Cursor } from './state';

/** A record that is stale this often in a row is left for the next push. */
const MAX_ROUNDS = 50;

interface Sending {
  page: Page;
  replying: Promise<PushReply>;
}

/** What a pass over the outbox starts with. */
type Outset = [from: Cursor, page: Page | null];

const getOutset = (sql: Sql, onlyDeletes: boolean): Promise<Outset> =>
  Promise.all([getCursor(sql), nextPage(sql, 0, onlyDeletes)]);

async function takeReply(tx: Transaction, page: Page, reply: PushReply, to: Cursor): Promise<void> {
  await acknowledge(tx, page, reply);
  for (const step of stepsToTake(reply.stale)) await step(tx);
  setAside(
    tx,
    reply.refused.map(({ kind, id, reason }) => ({ kind, id: id ?? '', reason })),
  );
  cursor.set(tx, to);
}

/**
 * One pass over the outbox, which says whether any record has to go again. While a page travels,
 * the reply to the one before is stored and the next two are read and packed. With only one, the
 * server waits for the packing, and 10,000 notions take 3.2 s and not 2.8.
 */
async function pushRound(
  journal: OwnedJournal,
  remote: Remote,
  [from, first]: Outset,
  onSent: (count: number) => void,
  onlyDeletes: boolean,
): Promise<boolean> {
  let isOver = false;
  function send(page: Page | null, after?: Promise<unknown>): Sending | null {
    if (!page || isOver) return null;
    const body = `{"seen":${JSON.stringify(from.seen)},"changes":${page.changes}}`;
    return { page, replying: awaitedLater(remote.push(body, after)) };
  }
  async function sendAfter(before: Sending | null): Promise<Sending | null> {
    if (!before) return null;
    const { page, replying } = before;
    return send(await journal.read(sql => nextPage(sql, page.lastKey, onlyDeletes)), replying);
  }

  let storing: Promise<void> | undefined;
  let goesAgain = false;
  try {
    let sending = send(first);
    for (let next = awaitedLater(sendAfter(sending)); sending;) {
      const { page, replying } = sending;
      const afterNext = awaitedLater(next.then(sendAfter));
      const reply = await replying;
      // It was packed before the last reply, whose revision it could not name. A pull can.
      if (page !== first && reply.previous !== from.seen) {
        await remote.pull({ since: reply.revision ?? undefined, seen: from.seen ?? undefined });
      }
      const since = reply.previous === from.since ? reply.revision : from.since;
      const to = (from = { since, seen: latest(from.seen, reply.revision) });
      await storing;
      storing = awaitedLater(journal.write(tx => takeReply(tx, page, reply, to)));
      goesAgain ||= reply.stale.length + reply.deferred.length > 0;
      onSent(page.sent.length);
      [sending, next] = [await next, afterNext];
    }
    return goesAgain;
  } finally {
    isOver = true;
    await storing;
  }
}

async function pushReminder(
  journal: OwnedJournal,
  remote: Remote,
  choice: ReminderChoice,
): Promise<void> {
  await remote.saveReminder(choice.time);
  await journal.write(async tx => {
    const isSame = (await reminderChoice.get(tx.sql))?.time === choice.time;
    if (isSame) reminderChoice.set(tx, { ...choice, isUnsent: false });
  });
}

/** Sends all that waits. */
export async function pushAll(
  journal: OwnedJournal,
  remote: Remote,
  onProgress?: OnProgress,
): Promise<void> {
  // Ahead of the screens that the same commit refreshes.
  const [total, choice, outset] = await journal.readAlone(sql =>
    Promise.all([countWaiting(sql), reminderChoice.get(sql), getOutset(sql, false)]),
  );
  let sent = 0;
  const onSent = (count: number): void => {
    if ((sent += count) < total) onProgress?.(sent / total);
  };
  const send = async (onlyDeletes: boolean, first?: Outset): Promise<void> => {
    for (let round = 0; round < MAX_ROUNDS; round++) {
      const from =
        (round === 0 && first) || (await journal.read(sql => getOutset(sql, onlyDeletes)));
      if (!(await pushRound(journal, remote, from, onSent, onlyDeletes))) return;
    }
  };
  if (choice?.isUnsent) await pushReminder(journal, remote, choice);
  await send(false, outset).catch(async (error: unknown) => {
    if (!isFailure(error, 'accountFull')) throw error;
    // A full account still takes deletes by themselves, which may make room for the rest.
    await send(true);
    await send(false);
  });
}
