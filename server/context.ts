import type { Queries, Transact } from './database/types';
import type { Limits } from './limits';
import type { Background } from './log';
import type { Mailer } from './mail/mailer';
import type { News } from './sync/news';

/** What the routes work with. */
export interface Context {
  db: Queries;
  reader: Queries;
  transact: Transact;
  news: News;
  mailer: Mailer;
  background: Background;
  limits: Limits;
  /** Milliseconds since 1970. */
  now(): number;
  /** The public address, known once the server listens. */
  origin(): string;
}
