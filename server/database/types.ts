import type { Kysely } from 'kysely';
import type { DeviceKind } from '../../src/models/protocol/account';

// Instants are milliseconds since 1970, and revisions have their form.

export interface FileUsage {
  /** Its rows in `files`. */
  fileCount: number;
  fileBytes: number;
  /** The part of them that no notion refers to. */
  unusedFileBytes: number;
}

/** After a deletion only the id and the dates are left, to tell the account's other devices. */
export interface Account extends FileUsage {
  id: string;
  email: string | null;
  /** Null until an added account's link is used. */
  passwordHash: string | null;
  createdAt: number;
  reminderTime: string | null;
  timezone: string;
  deletionRequestedAt: number | null;
  purgedAt: number | null;
  syncedAt: number | null;
  /** That of the latest commit, or 0. */
  revision: number;
  /** That of the latest commit of files, or 0. */
  filesRevision: number;
  /** How many times a record or a pack of files was stored, over all commits. */
  writes: number;
  liveRecords: number;
  /** Of its records. */
  bytes: number;
}

export interface Token {
  hash: string;
  accountId: string;
  purpose: 'access' | 'refresh' | 'reset' | 'firstPassword';
  /** Shared by all the tokens that descend from one sign-in. */
  sessionId: string;
  usedAt: number;
  expiresAt: number;
  // The rest is of a refresh token, whose row lasts as long as its session.
  device: DeviceKind | null;
  /** The last that was used. */
  receipt: string | null;
  receiptKey: string | null;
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
  /** When the server got the tombstone, until it and its answers are purged. */
  deletedAt: number | null;
  /** Of an answer. */
  notionKey: string | null;
  /** Null once the tombstone is purged. */
  json: string | null;
}

/** A file that a notion of the account refers to, or did within 30 days. */
export interface StoredFile {
  /** Its account and hash. */
  key: string;
  /** How many live notions refer to it. */
  uses: number;
  /** Null until it is uploaded. */
  size: number | null;
  unusedSince: number | null;
}

export interface Tables {
  layout: { version: number };
  /** The public address, as of the server's last start. */
  served: { origin: string };
  accounts: Account;
  tokens: Token;
  attempts: { key: string; emailHash: string | null; count: number; expiresAt: number };
  commits: Commit;
  records: StoredRecord;
  /** Of each live notion that has any, under its record's key. Spaces divide them. */
  fileLists: { key: string; hashes: string };
  files: StoredFile;
  /** Apart from `files`, as SQLite writes a whole row to change a column. It gives an ArrayBuffer. */
  fileBytes: { key: string; bytes: Buffer | ArrayBuffer };
}

/** The primary key of each table that holds data. */
export const TABLE_KEYS: { [Table in Exclude<keyof Tables, 'layout'>]: (keyof Tables[Table])[] } = {
  served: ['origin'],
  accounts: ['id'],
  tokens: ['hash'],
  attempts: ['key'],
  commits: ['accountId', 'revision'],
  records: ['key'],
  fileLists: ['key'],
  files: ['key'],
  fileBytes: ['key'],
};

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

/** The embedded database has one owner at a time. A guest works beside a server, and never upgrades. */
export type Role = 'owner' | 'guest';

/** A disk's, in bytes. */
export interface Space {
  free: number;
  size: number;
}

/** All that differs between the two databases. */
export interface Database {
  /** For queries that change nothing. It sees what is on disk, and waits for no commit. */
  reader: Queries;
  transact: Transact;
  /** The column type for ids: text that compares by bytes. */
  keyType: string;
  relay?: Relay;
  /** Keeps other processes from migrating until the transaction ends. */
  lockLayout(transaction: Queries): Promise<unknown>;
  /** Undefined if the disk cannot be seen from here. */
  space(): Space | undefined;
  /** Clears what deleted rows left in the database's files, with a pause after each step. */
  scrub(pause: () => Promise<void>): Promise<unknown>;
  close(): Promise<void>;
}
