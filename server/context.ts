import type { Background } from './background';
import type { Database } from './database/types';
import type { Shares } from './http/shares';
import type { Limits } from './limits';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { News } from './sync/news';

/** What the routes and the upkeep work with. */
export interface Context extends Pick<Database, 'reader' | 'transact' | 'space' | 'scrub'> {
  news: News;
  mailer: Mailer;
  background: Background;
  shares: Shares;
  limits: Limits;
  signUp: Settings['signUp'];
  /** Milliseconds since 1970. */
  now(): number;
  /** The public address, known once the server listens. */
  origin(): string;
}
