import type { PullQuery, PullReply, PushReply } from '../../../models/protocol/sync';

/** One account on its server. Replies have been checked, and a failure is a UserError. */
export interface Remote {
  /** `body` is a push request, as JSON. It is packed at once, and sent once `after` has succeeded. */
  push(body: string, after?: Promise<unknown>): Promise<PushReply>;
  pull(query: PullQuery): Promise<PullReply>;
  saveReminder(time: string | null): Promise<void>;
  /** Gives up the pulls that wait for news. */
  stopWaiting(): void;
}
