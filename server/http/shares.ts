import type { FastifyReply, FastifyRequest } from 'fastify';
import { FILE_ROUTES } from '../../src/models/protocol/routes';
import type { Limits } from '../limits';
import { Pacing } from './pacing';
import { Refusal } from './refusal';
import { whenOver } from './whenOver';

/** The limit of most bodies. Up to this size, a body or a reply needs no share. */
export const SMALL_BYTES = 16_000;

interface Share {
  name: string;
  accountId: string;
  requests: number;
  bytes: number;
}

/** One request's part of a share. */
interface Hold {
  share: Share;
  bytes: number;
  /** Its connection, and any work on it, which goes on if the connection drops. */
  users: number;
}

const busy = (): Refusal => new Refusal('unavailable', 'The server is busy. Try again.', 1);

const FILE_PATHS = Object.values(FILE_ROUTES);

/**
 * Divides the memory for requests and replies among the accounts. Files have a share of their own, so
 * that records never wait for them.
 */
export class Shares {
  private readonly shares = new Map<string, Share>();
  private readonly holds = new WeakMap<FastifyRequest, Hold>();
  private readonly pacing = new Pacing();
  private bytes = 0;

  constructor(private readonly limits: Limits) {}

  admit(accountId: string, request: FastifyRequest, reply: FastifyReply): void {
    const name = FILE_PATHS.includes(request.routeOptions.url!) ? `${accountId} files` : accountId;
    const share = this.shares.get(name) ?? { name, accountId, requests: 0, bytes: 0 };
    if (share.requests >= this.limits.accountRequestsInFlight) throw busy();
    const hold = { share, bytes: 0, users: 1 };
    share.requests++;
    this.shares.set(name, share);
    this.holds.set(request, hold);
    whenOver(request, reply, () => this.leave(hold));
  }

  /** Refuses a request that could not have these bytes. One alone may go past its account's share. */
  check(request: FastifyRequest, bytes: number): void {
    const hold = this.holds.get(request);
    if (!hold || bytes <= SMALL_BYTES) return;
    const { accountBytesInFlight, bytesInFlight } = this.limits;
    const isPastShare =
      hold.share.bytes > hold.bytes && hold.share.bytes + bytes > accountBytesInFlight;
    if (hold.users === 0 || isPastShare || this.bytes + bytes > bytesInFlight) throw busy();
  }

  reserve(request: FastifyRequest, bytes: number): void {
    this.check(request, bytes);
    const hold = this.holds.get(request);
    if (!hold || bytes <= SMALL_BYTES) return;
    hold.bytes += bytes;
    hold.share.bytes += bytes;
    this.bytes += bytes;
  }

  /** Keeps what the request holds until this work is over too, and any rest after it. */
  async during<T>(request: FastifyRequest, work: () => Promise<T>): Promise<T> {
    const hold = this.holds.get(request)!;
    const { share } = hold;
    if (hold.users === 0) throw busy();
    if (request.method === 'POST') this.pacing.notePush(share.accountId);
    hold.users++;
    try {
      return await work();
    } finally {
      if (hold.bytes > 0) await this.pacing.restAfter(share.accountId, share.bytes);
      this.leave(hold);
    }
  }

  private leave(hold: Hold): void {
    if (--hold.users > 0) return;
    const { share, bytes } = hold;
    this.bytes -= bytes;
    share.bytes -= bytes;
    if (--share.requests === 0) this.shares.delete(share.name);
  }
}
