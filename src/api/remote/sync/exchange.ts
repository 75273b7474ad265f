import { dequal } from 'dequal/lite';
import { MAX_WAIT_SECONDS } from '../../../models/protocol/sync';
import { awaitedLater } from '../../../shared/awaitedLater';
import { isFailure } from '../../../shared/errors';
import type { OnProgress } from '../../../shared/progress';
import type { Journal } from '../../journal/journal';
import { ownedBy } from './owned';
import { fetchPage, pullFrom } from './pull';
import { pushAll } from './push';
import type { Remote } from './remote';
import { forgetServer, getCursor, retrySetAside, type Cursor } from './state';

/** The steps of sync. They take turns, so any may be called at any time. */
export interface Exchange {
  /** Takes in all that the server has. */
  pull(onProgress?: OnProgress): Promise<void>;
  /** Sends all that waits. */
  push(onProgress?: OnProgress): Promise<void>;
  /** Gives the records that were set aside another chance, at the next pull and push. */
  retrySetAside(): Promise<void>;
  /** Waits some seconds for news and takes it in. False if another step cut in, as a push does. */
  listen(onProgress?: OnProgress): Promise<boolean>;
}

export function createExchange(anyJournal: Journal, server: Remote, ownerId: string): Exchange {
  const journal = ownedBy(anyJournal, ownerId);
  let lastTurn: Promise<unknown> = Promise.resolve();
  let turnsOpen = 0;
  /** Rises when a reply that is on its way may no longer be believed. */
  let generation = 0;
  /** The cursor of the pull that is waiting for news, if one is. */
  let waitingAt: Cursor | undefined;

  const remote: Remote = {
    ...server,
    push(body, after) {
      // The push would wake the waiting pull, which would only bring the same records back.
      if (waitingAt) {
        generation++;
        server.stopWaiting();
      }
      return server.push(body, after);
    },
    async saveReminder(time) {
      await server.saveReminder(time);
      generation++;
    },
  };

  /** A waiting pull's cursor is nearly always the stored one, so the request need not wait for that. */
  async function pullNow(onProgress?: OnProgress): Promise<void> {
    const likely = waitingAt;
    const early = likely && awaitedLater(fetchPage(remote, likely));
    const from = await journal.read(getCursor);
    const first = await (early && dequal(from, likely) ? early : fetchPage(remote, from));
    await pullFrom(journal, remote, first, onProgress);
  }

  /** Runs a step in its turn, at once if it can. A server that has lost history is filled again. */
  function inTurn(step: () => Promise<void>, onProgress?: OnProgress): Promise<void> {
    const running = turnsOpen++ === 0 ? step() : lastTurn.then(step);
    const turn = running.catch(async (error: unknown) => {
      if (!isFailure(error, 'historyLost')) throw error;
      generation++;
      await journal.write(forgetServer);
      await pullNow(onProgress);
      await pushAll(journal, remote, onProgress);
    });
    const ending = turn.finally(() => turnsOpen--);
    lastTurn = ending.catch(() => undefined);
    return ending;
  }

  return {
    pull: onProgress => inTurn(() => pullNow(onProgress), onProgress),
    push: onProgress => inTurn(() => pushAll(journal, remote, onProgress), onProgress),
    // In its turn, or a reply on its way would move the cursor back past them.
    retrySetAside: () => inTurn(() => journal.write(retrySetAside)),

    async listen(onProgress) {
      await lastTurn;
      const [from, asked] = [await journal.read(getCursor), generation];
      // News that a push has told of is fetched without waiting, so that no further push ends that.
      const isBehind = from.since !== from.seen;
      waitingAt = isBehind ? undefined : from;
      const waiting = fetchPage(remote, from, isBehind ? undefined : MAX_WAIT_SECONDS);
      await waiting.catch(() => undefined);
      waitingAt = undefined;
      let isCurrent = false;
      await inTurn(async () => {
        const now = await journal.read(getCursor);
        isCurrent = generation === asked && now.since === from.since;
        if (isCurrent)
          await pullFrom(journal, remote, { ...(await waiting), from: now }, onProgress);
      }, onProgress);
      return isCurrent;
    },
  };
}
