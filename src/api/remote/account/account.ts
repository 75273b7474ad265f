import { isFailure } from '../../../shared/errors';
import { toFailure } from '../../../shared/failure';
import { owner, type Owner } from '../../journal/device';
import { eraseJournal } from '../../journal/erase';
import type { Journal } from '../../journal/journal';
import { logIn, logOut, register, type Credentials, type Grant } from '../http/auth';
import { createClient } from '../http/client';
import { createTokenStore, usesCookie } from '../http/tokens';
import { startSyncLoop, type SyncLoop } from '../sync/loop';
import { adoptJournal, listSetAside, retrySetAside } from '../sync/state';
import { STARTING, type SyncStatus } from '../sync/status';
import { lastSync, untoldServer, wasAskedToSignIn } from './state';
import { getUnsent, type Unsent } from './unsent';

/** How long Sign out waits for a last sync before it asks the learner. */
const LAST_SYNC_MS = 5000;
/** The time of the last sync is shown to the minute, and so is stored no more often. */
const MINUTE = '2027-01-01T00:00'.length;

/** Why the account erased the journal. `replaced` is for another account's own. */
export type Erasure = 'signedOut' | 'deleted' | 'replaced';

/** Someone signed in over another account's journal. Nothing has changed yet. */
export interface Handover {
  from: Owner;
  to: Owner;
  unsent: Unsent;
}

export type HandoverChoice = 'add' | 'replace' | 'cancel';

export interface Account {
  /** Starts to sync for the journal's owner, if it has one. */
  resume(): Promise<void>;
  stop(): void;
  syncNow(): Promise<void>;
  /** A handover waits for `settle`. */
  signIn(credentials: Credentials, isNew: boolean): Promise<Handover | null>;
  settle(choice: HandoverChoice): Promise<void>;
  /** Signs out only if the server has just shown that it has everything, or else says what waits. */
  signOutIfSafe(): Promise<Unsent | null>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

interface Listeners {
  onStatus(status: SyncStatus): void;
  /** Comes before the screens start anew. Null takes it back. */
  onErasure(cause: Erasure | null): void;
}

export function createAccount(journal: Journal, { onStatus, onErasure }: Listeners): Account {
  const tokens = createTokenStore();
  let loop: SyncLoop | undefined;
  /** A sign-in that waits for the learner's choice. */
  let offered: Grant | undefined;
  let leaving: Promise<void> | undefined;
  /** A sign-in waits for it, as a late sign-out would end the new cookie's session. */
  let loggingOut: Promise<unknown> = Promise.resolve();

  function stop(): void {
    loop?.stop();
    loop = undefined;
  }

  function sync(account: Owner, lastSyncAt: string | undefined): void {
    stop();
    loop = startSyncLoop({
      journal,
      client: createClient(account, tokens),
      ownerId: account.id,
      onStatus(status) {
        const at = status.lastSyncAt;
        if (at && at.slice(0, MINUTE) !== lastSyncAt?.slice(0, MINUTE)) {
          journal.write(tx => lastSync.set(tx, at)).catch(toFailure);
        }
        lastSyncAt = at ?? lastSyncAt;
        onStatus({ ...status, lastSyncAt });
      },
      onEnd(kind) {
        loop = undefined;
        onStatus({ phase: 'expired', lastSyncAt });
        if (kind === 'accountDeleted') leave('deleted').catch(toFailure);
      },
    });
  }

  async function noteUntold(server: string | null): Promise<void> {
    if (usesCookie) await journal.write(tx => untoldServer.set(tx, server)).catch(toFailure);
  }

  /**
   * A browser cannot drop its cookie by itself, so it tells the server again at each start until
   * that answers. The note comes first, as the tab may be closed while the request hangs.
   */
  function endSession(server: string, held: Grant['tokens'] | null): void {
    loggingOut = noteUntold(server)
      .then(() => logOut(server, held))
      .then(
        () => noteUntold(null),
        () => undefined,
      );
  }

  async function resume(): Promise<void> {
    const [account, at, untold] = await journal.read(sql =>
      Promise.all([owner.get(sql), lastSync.get(sql), untoldServer.get(sql)]),
    );
    if (account && !loop) sync(account, at ?? undefined);
    else if (!account && untold) endSession(untold, null);
  }

  async function erase(cause: Erasure): Promise<void> {
    stop();
    onErasure(cause);
    await eraseJournal(journal).catch((error: unknown) => {
      onErasure(null);
      throw error;
    });
    onStatus(STARTING);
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

  async function enter({ account, tokens: granted }: Grant): Promise<void> {
    stop();
    await tokens.save(account, granted);
    await journal.write(async tx => {
      await adoptJournal(tx, account);
      wasAskedToSignIn.set(tx, null);
    });
    await resume();
  }

  /** If the job fails, the learner is still signed in, and sync goes on. */
  async function pausingSync(job: () => Promise<void>): Promise<void> {
    stop();
    await job().catch(async (error: unknown) => {
      await resume();
      throw error;
    });
  }

  const signOut = (): Promise<void> => pausingSync(() => leave('signedOut'));

  return {
    resume,
    stop,
    signOut,

    async syncNow() {
      if (!loop) await resume();
      const [, setAside] = await Promise.all([loop?.syncNow(), journal.read(listSetAside)]);
      if (setAside.length === 0) return;
      await journal.write(retrySetAside);
      await loop?.syncNow();
    },

    async signIn(credentials, isNew) {
      await Promise.all([leaving, loggingOut]);
      const grant = await (isNew ? register : logIn)(credentials);
      const [from, unsent] = await journal.read(sql =>
        Promise.all([owner.get(sql), getUnsent(sql)]),
      );
      if (!from || from.id === grant.account.id) return enter(grant).then(() => null);
      offered = grant;
      return { from, to: grant.account, unsent };
    },

    async settle(choice) {
      const grant = offered;
      if (!grant) return;
      if (choice === 'cancel') endSession(grant.account.server, grant.tokens);
      if (choice === 'replace') await erase('replaced');
      if (choice !== 'cancel') await enter(grant);
      offered = undefined;
    },

    async signOutIfSafe() {
      await resume();
      let timer: ReturnType<typeof setTimeout> | undefined;
      const isSynced = await Promise.race([
        loop?.syncNow(),
        new Promise(resolve => (timer = setTimeout(resolve, LAST_SYNC_MS, false))),
      ]);
      clearTimeout(timer);
      const unsent = await journal.read(getUnsent);
      if (!isSynced || unsent.changes + unsent.drafts > 0) return unsent;
      return signOut().then(() => null);
    },

    async deleteAccount() {
      const account = await journal.read(owner.get);
      if (!account) return;
      await pausingSync(async () => {
        await createClient(account, tokens)
          .deleteAccount()
          .catch((error: unknown) => {
            if (!isFailure(error, 'accountDeleted')) throw error;
          });
        await leave('deleted');
      });
    },
  };
}
