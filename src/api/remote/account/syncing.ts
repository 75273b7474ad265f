import { toFailure } from '../../../shared/failure';
import { owner, type Owner } from '../../journal/device';
import type { Journal } from '../../journal/journal';
import { createClient, type Client } from '../http/client';
import type { TokenStore } from '../http/tokens';
import { startSyncLoop, type SyncLoop } from '../sync/loop';
import { ownedBy } from '../sync/owned';
import { STARTING, type SyncStatus } from '../sync/status';
import { awaitsFirstSync, lastSync } from './state';

/** The time of the last sync is shown to the minute, and so is stored no more often. */
const MINUTE = '2027-01-01T00:00'.length;

/** The journal's tie to its account. It has one client, as two would spend each other's tokens. */
export interface Link {
  server: string;
  client: Client;
  loop: SyncLoop;
  /** Notes the account's address, if it has changed. */
  takeEmail(email: string): Promise<void>;
}

export interface Syncing {
  /** Starts to sync, unless that runs already. Null for a journal without an owner. */
  link(): Promise<Link | null>;
  /** It also stops when the journal is erased. */
  stop(): void;
}

interface Listeners {
  onStatus(status: SyncStatus): void;
  onDeleted(): void;
}

export function createSyncing(
  journal: Journal,
  tokens: TokenStore,
  { onStatus, onDeleted }: Listeners,
): Syncing {
  let current: Link | undefined;

  function start(account: Owner, lastSyncAt: string | undefined, isFirst: boolean): Link {
    const owned = ownedBy(journal, account.id);
    const client = createClient(account, tokens);
    let knownEmail = account.email;

    async function takeEmail(email: string): Promise<void> {
      if (email !== knownEmail) await owned.write(tx => owner.set(tx, { ...account, email }));
      knownEmail = email;
    }

    const pull: Client['pull'] = async query => {
      const reply = await client.pull(query);
      if (reply.email) await takeEmail(reply.email);
      return reply;
    };

    const loop = startSyncLoop({
      journal,
      client: { ...client, pull },
      ownerId: account.id,
      onDeleted,
      async onPulled() {
        if (isFirst) await owned.write(tx => awaitsFirstSync.set(tx, null));
        isFirst = false;
      },
      onStatus(status) {
        const at = status.lastSyncAt;
        if (at && at.slice(0, MINUTE) !== lastSyncAt?.slice(0, MINUTE)) {
          owned.write(tx => lastSync.set(tx, at)).catch(toFailure);
        }
        lastSyncAt = at ?? lastSyncAt;
        onStatus({ ...status, lastSyncAt });
      },
    });
    return { server: account.server, client, loop, takeEmail };
  }

  function stop(): void {
    current?.loop.stop();
    current = undefined;
    onStatus(STARTING);
  }

  journal.onChange(changed => changed.has('erased') && stop());

  return {
    stop,
    async link() {
      if (current) return current;
      const [account, at, isFirst] = await journal.read(sql =>
        Promise.all([owner.get(sql), lastSync.get(sql), awaitsFirstSync.get(sql)]),
      );
      return account && (current ??= start(account, at ?? undefined, isFirst ?? false));
    },
  };
}
