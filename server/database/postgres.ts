import { randomUUID } from 'node:crypto';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { logFailure } from '../log';
import type { Settings } from '../settings';
import { diskFull, spaceAt } from './disk';
import type { Database, Queries, Relay } from './types';

const CHANNEL = 'account_changed';
const NOTIFY_EACH = 'select pg_notify($1, payload) from unnest($2::text[]) as payload';
const RECONNECT_MS = 1000;
/** Any number that no other program on this database locks. */
const LAYOUT_LOCK = 4827;
const DISK_FULL = '53100';

const ignore = (): void => {};

// Revisions and sizes stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Lost news is harmless: it holds a pull back only until its wait is over. */
class NotifyRelay implements Relay {
  private readonly sender = randomUUID();
  private readonly unsent = new Set<string>();
  private client?: pg.Client;
  private retry?: NodeJS.Timeout;
  private isSending = false;
  private isClosed = false;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly pool: pg.Pool,
  ) {}

  // Outside the change's transaction, where NOTIFY would make all commits take turns.
  send(accountId: string): void {
    this.unsent.add(accountId);
    if (!this.isSending) void this.sendAll();
  }

  /** What gathers while one query is under way goes in the next. */
  private async sendAll(): Promise<void> {
    this.isSending = true;
    while (this.unsent.size > 0) {
      const payloads = [...this.unsent].map(accountId => `${this.sender} ${accountId}`);
      this.unsent.clear();
      await this.pool.query(NOTIFY_EACH, [CHANNEL, payloads]).catch(ignore);
    }
    this.isSending = false;
  }

  listen(listener: (accountId?: string) => void): void {
    const client = (this.client = new pg.Client(this.config));
    client.on('error', ignore);
    client.on('notification', ({ payload = '' }) => {
      const [sender, accountId] = payload.split(' ');
      if (sender !== this.sender) listener(accountId);
    });
    client.once('end', () => {
      if (!this.isClosed) this.retry = setTimeout(() => this.listen(listener), RECONNECT_MS);
    });
    client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .then(() => listener())
      .catch(() => client.end());
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }
}

export function openPostgres({
  url: connectionString,
  disk,
}: NonNullable<Settings['postgres']>): Database {
  const config = { connectionString, keepAlive: true, connectionTimeoutMillis: 10_000 };
  // A process that hangs in a transaction must not keep its account locked.
  const pool = new pg.Pool({ ...config, idle_in_transaction_session_timeout: 60_000 });
  pool.on('error', error => logFailure('A database connection', error));
  // A connection in use reports its loss through its query, and would also end the process.
  pool.on('connect', client => client.on('error', ignore));

  const db: Queries = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const relay = new NotifyRelay(config, pool);
  return {
    reader: db,
    transact: work =>
      db
        .transaction()
        .execute(work)
        .catch(error => Promise.reject(error.code === DISK_FULL ? diskFull() : error)),
    keyType: 'text collate "C"',
    relay,
    lockLayout: transaction =>
      sql`select pg_advisory_xact_lock(${LAYOUT_LOCK})`.execute(transaction),
    space: () => (disk ? spaceAt(disk) : undefined),
    // Its files are left to autovacuum.
    scrub: async () => {},
    async close() {
      await relay.close();
      await db.destroy();
    },
  };
}
