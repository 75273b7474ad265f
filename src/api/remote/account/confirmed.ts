import { isFailure, UserError } from '../../../shared/errors';
import { checkServer } from '../http/auth';
import type { Link } from './syncing';

/**
 * Sends a change whose outcome the learner must know. A server out of reach fails it beforehand.
 * After that, no answer means that it may have been made, which `unsure` says, and a sync follows.
 */
export async function confirmed<T>(link: Link, send: () => Promise<T>, unsure: string): Promise<T> {
  await checkServer(link.server);
  return send().catch((error: unknown) => {
    if (!isFailure(error, 'offline') && !isFailure(error, 'unavailable')) throw error;
    void link.loop.syncNow();
    throw new UserError(unsure, { kind: 'unconfirmed' });
  });
}
