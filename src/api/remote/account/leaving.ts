import { isFailure } from '../../../shared/errors';
import { toFailure } from '../../../shared/failure';
import { strings } from '../../../shared/strings';
import { owner } from '../../journal/device';
import { eraseJournal } from '../../journal/erase';
import type { Journal } from '../../journal/journal';
import { logOut } from '../http/auth';
import { usesCookie, type Tokens, type TokenStore } from '../http/tokens';
import { confirmed } from './confirmed';
import { untoldServer, wasDeleted } from './state';
import type { Syncing } from './syncing';
import { getUnsent } from './unsent';

/** How long Sign out waits for a last sync before it asks the learner. */
const LAST_SYNC_MS = 5000;

/** Why the account erased the journal. `replaced` is for another account's own. */
export type Erasure = 'signedOut' | 'deleted' | 'replaced';

/** The ways in which a journal and a session leave the device. */
export interface Leaving {
  erase(cause: Erasure): Promise<void>;
  /** Erases the journal and ends its session. */
  leave(cause: Erasure): Promise<void>;
  /** Tells the server, without waiting for it. */
  endSession(server: string, held: Tokens | null): void;
  /** A sign-in waits for it, as a late sign-out would end the new cookie's session. */
  whenLeft(): Promise<unknown>;
  /** Signs out only if the server has just shown that it has everything, and says whether. */
  signOutIfSafe(): Promise<boolean>;
  deleteAccount(): Promise<void>;
}

interface Parts {
  journal: Journal;
  tokens: TokenStore;
  syncing: Syncing;
  /** Comes before the screens start anew. Null takes it back. */
  onErasure(cause: Erasure | null): void;
}

export function createLeaving({ journal, tokens, syncing, onErasure }: Parts): Leaving {
  let leaving: Promise<void> | undefined;
  let loggingOut: Promise<unknown> = Promise.resolve();

  async function noteUntold(server: string | null): Promise<void> {
    if (usesCookie) await journal.write(tx => untoldServer.set(tx, server)).catch(toFailure);
  }

  /**
   * A browser cannot drop its cookie by itself, so it tells the server again at each start until
   * that answers. The note comes first, as the tab may be closed while the request hangs.
   */
  function endSession(server: string, held: Tokens | null): void {
    loggingOut = noteUntold(server)
      .then(() => logOut(server, held))
      .then(
        () => noteUntold(null),
        () => undefined,
      );
  }

  async function erase(cause: Erasure): Promise<void> {
    onErasure(cause);
    try {
      await eraseJournal(journal, tx => cause === 'deleted' && wasDeleted.set(tx, true));
    } catch (error) {
      onErasure(null);
      throw error;
    }
  }

  async function eraseAndLogOut(cause: Erasure): Promise<void> {
    const account = await journal.read(owner.get);
    if (!account) return;
    const held = await tokens.load(account);
    await erase(cause);
    endSession(account.server, held);
    await tokens.clear();
  }

  const leave = (cause: Erasure): Promise<void> =>
    (leaving ??= eraseAndLogOut(cause).finally(() => (leaving = undefined)));

  return {
    erase,
    leave,
    endSession,
    whenLeft: () => Promise.resolve(leaving).then(() => loggingOut),

    async signOutIfSafe() {
      const link = await syncing.link();
      let timer: ReturnType<typeof setTimeout> | undefined;
      const isSynced = await Promise.race([
        link?.loop.syncNow(),
        new Promise(resolve => (timer = setTimeout(resolve, LAST_SYNC_MS, false))),
      ]);
      clearTimeout(timer);
      const { changes, drafts, files } = await getUnsent(journal);
      if (!isSynced || changes + drafts + files > 0) return false;
      return leave('signedOut').then(() => true);
    },

    async deleteAccount() {
      const link = await syncing.link();
      if (!link) return;
      const unsure = strings.account.deletionUnconfirmed;
      await confirmed(link, link.client.deleteAccount, unsure).catch(async (error: unknown) => {
        // Sync may have heard of the deletion first, and cut this request off.
        if (!isFailure(error, 'accountDeleted') && (await syncing.link())) throw error;
      });
      await leave('deleted');
    },
  };
}
