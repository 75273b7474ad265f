import { toFailure } from '../../../shared/failure';
import type { OnProgress } from '../../../shared/progress';
import type { Journal } from '../../journal/journal';
import { openWayTo } from '../http/localNetwork';
import { createTokenStore } from '../http/tokens';
import type { SyncStatus } from '../sync/status';
import { createEntering, type Entering } from './entering';
import { createLeaving, type Erasure, type Leaving } from './leaving';
import { createProfile, type Profile } from './profile';
import { untoldServer } from './state';
import { createSyncing } from './syncing';

export interface Account
  extends Entering, Profile, Pick<Leaving, 'signOutIfSafe' | 'deleteAccount'> {
  /** Starts to sync for the journal's owner, if it has one. */
  resume(): Promise<void>;
  stop(): void;
  syncNow(): Promise<void>;
  /** Fetches the files that this device lacks, as far as it can. */
  fetchFiles(onProgress: OnProgress): Promise<void>;
  signOut(): Promise<void>;
}

interface Listeners {
  onStatus(status: SyncStatus): void;
  /** Comes before the screens start anew. Null takes it back. */
  onErasure(cause: Erasure | null): void;
}

export function createAccount(journal: Journal, { onStatus, onErasure }: Listeners): Account {
  const tokens = createTokenStore(journal);
  const syncing = createSyncing(journal, tokens, {
    onStatus,
    onDeleted: () => void leaving.leave('deleted').catch(toFailure),
  });
  const leaving = createLeaving({ journal, tokens, syncing, onErasure });

  return {
    ...createEntering({ journal, tokens, syncing, leaving }),
    ...createProfile(syncing),
    stop: syncing.stop,
    signOutIfSafe: leaving.signOutIfSafe,
    signOut: () => leaving.leave('signedOut'),
    deleteAccount: leaving.deleteAccount,

    fetchFiles: async onProgress => (await syncing.link())?.loop.fetchFiles(onProgress),

    async resume() {
      if (await syncing.link()) return;
      const untold = await journal.read(untoldServer.get);
      if (untold) leaving.endSession(untold, null);
    },

    async syncNow() {
      const link = await syncing.link();
      if (!link) return;
      await openWayTo(link.server);
      await link.loop.retrySetAside();
      await link.loop.syncNow();
    },
  };
}
