import type { Kysely } from 'kysely';

// Instants, revisions among them, are milliseconds since 1970.

/** After a deletion only the id and the dates are left, to tell the account's other devices. */
export interface Account {
  id: string;
  email: string | null;
  passwordHash: string | null;
  createdAt: number;
  reminderTime: string | null;
  timezone: string;
  deletionRequestedAt: number | null;
  purgedAt: number | null;
  /** That of the latest commit, or 0. */
  revision: number;
  /** How many times a record was stored, over all commits. */
  writes: number;
  liveRecords: number;
  bytes: number;
}

export interface Token {
  hash: string;
  accountId: string;
  purpose: 'access' | 'refresh' | 'reset';
  /** Shared by all the tokens that descend from one sign-in. */
  sessionId: string;
  /** How many refreshes lie between that sign-in and this token. */
  generation: number;
  expiresAt: number;
}

export interface Commit {
  accountId: string;
  revision: number;
  /** The account's `writes` just after this commit. */
  writes: number;
  /** The size of the records that no later commit has replaced. */
  bytes: number;
}

export interface StoredRecord {
  /** Its account, kind and id. */
  key: string;
  accountId: string;
  kind: string;
  revision: number;
  bytes: number;
  /** 1 for a tombstone. The embedded database cannot bind a boolean. */
  deleted: number;
  /** When the server got the tombstone, until it is purged. */
  deletedAt: number | null;
  /** Null once the tombstone is purged. */
  json: string | null;
}

interface Tables {
  layout: { version: number };
  accounts: Account;
  tokens: Token;
  attempts: { key: string; count: number; expiresAt: number };
  commits: Commit;
  records: StoredRecord;
}

/** The database, or a transaction in it. */
export type Queries = Kysely<Tables>;

/** Runs the work as a transaction, and settles once that is on disk or undone. */
export type Transact = <T>(work: (transaction: Queries) => Promise<T>) => Promise<T>;

/** Carries the news of a change between server processes. */
export interface Relay {
  send(accountId: string): void;
  /** The listener gets no id when news may have been missed. */
  listen(listener: (accountId?: string) => void): void;
}

/** All that differs between the two databases. */
export interface Database {
  db: Queries;
  /** For queries that change nothing. It sees what is on disk, and waits for no commit. */
  reader: Queries;
  transact: Transact;
  /** The column type for ids: text that compares by bytes. */
  keyType: string;
  relay?: Relay;
  /** Keeps other processes from migrating until the transaction ends. */
  lockLayout(transaction: Queries): Promise<unknown>;
  /** Clears what deleted rows left in the database's files. */
  scrub(): Promise<unknown>;
  close(): Promise<void>;
}
