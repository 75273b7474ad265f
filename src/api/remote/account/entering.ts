import { isFailure } from '../../../shared/errors';
import { owner, type Owner } from '../../journal/device';
import type { Journal } from '../../journal/journal';
import { checkNotDeleted, logIn, register, type Credentials, type Grant } from '../http/auth';
import type { TokenStore } from '../http/tokens';
import { adoptJournal } from '../sync/state';
import type { Leaving } from './leaving';
import { awaitsFirstSync, wasAskedToSignIn, wasDeleted } from './state';
import type { Syncing } from './syncing';
import { getUnsent, type Unsent } from './unsent';

export interface SignIn extends Credentials {
  /** The account is to be created. */
  isNew: boolean;
  /** Gives the sign-in up, also while its handover waits. */
  signal?: AbortSignal;
}

/** Someone signed in over another account's journal. Nothing has changed yet. */
export interface Handover {
  from: Owner;
  to: Owner;
  unsent: Unsent;
}

export type HandoverChoice = 'add' | 'replace' | 'cancel';

/** The way in which a journal comes to an account. */
export interface Entering {
  /** A handover waits for `settle`. */
  signIn(signIn: SignIn): Promise<Handover | null>;
  settle(choice: HandoverChoice): Promise<void>;
}

type Offer = Grant & { isNew: boolean };

interface Parts {
  journal: Journal;
  tokens: TokenStore;
  syncing: Syncing;
  leaving: Leaving;
}

export function createEntering({ journal, tokens, syncing, leaving }: Parts): Entering {
  /** A sign-in that waits for the learner's choice. */
  let offered: Offer | undefined;

  async function enter({ account, tokens: granted, isNew }: Offer): Promise<void> {
    syncing.stop();
    await tokens.save(account, granted);
    await journal.write(async tx => {
      if (!isNew && (await owner.get(tx.sql))?.id !== account.id) awaitsFirstSync.set(tx, true);
      await adoptJournal(tx, account);
      wasAskedToSignIn.set(tx, null);
      wasDeleted.set(tx, null);
    });
    await syncing.link();
  }

  async function settle(choice: HandoverChoice): Promise<void> {
    const offer = offered;
    if (!offer) return;
    // It is taken first, as the erasure takes Sign-in away, which would otherwise cancel it.
    offered = undefined;
    if (choice === 'cancel') return leaving.endSession(offer.account.server, offer.tokens);
    try {
      if (choice === 'replace') await leaving.erase('replaced');
      await enter(offer);
    } catch (error) {
      offered = offer;
      throw error;
    }
  }

  /** What its owner has deleted is offered to no one. */
  const leaveIfDeleted = (account: Owner, signal?: AbortSignal): Promise<void> =>
    checkNotDeleted(account, signal).catch(async (error: unknown) => {
      if (isFailure(error, 'accountDeleted')) await leaving.leave('deleted');
      throw error;
    });

  return {
    settle,

    async signIn({ isNew, signal, ...credentials }) {
      await leaving.whenLeft();
      const [from, unsent] = await Promise.all([journal.read(owner.get), getUnsent(journal)]);
      if (from?.server === credentials.server) await leaveIfDeleted(from, signal);
      const grant = await (isNew ? register : logIn)(credentials, signal);
      const offer = (offered = { ...grant, isNew });
      if (signal?.aborted) return settle('cancel').then(() => null);
      if (!from || from.id === offer.account.id) return settle('add').then(() => null);
      signal?.addEventListener('abort', () => void (offered === offer && settle('cancel')));
      return { from, to: offer.account, unsent };
    },
  };
}
