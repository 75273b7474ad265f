import { sql, type RawBuilder } from 'kysely';
import type { Database } from './types';

/** Append only: a database's version is the number of these that it has had. */
const MIGRATIONS: ((key: RawBuilder<unknown>) => RawBuilder<unknown>[])[] = [
  key => [
    sql`create table accounts (
      id ${key} primary key,
      email text unique,
      "passwordHash" text,
      "createdAt" bigint not null,
      "reminderTime" text,
      timezone text not null,
      "deletionRequestedAt" bigint,
      "purgedAt" bigint,
      revision bigint not null,
      writes bigint not null,
      "liveRecords" bigint not null,
      bytes bigint not null)`,
    sql`create index accounts_to_purge on accounts (id)
      where "deletionRequestedAt" is not null and "purgedAt" is null`,

    sql`create table tokens (
      hash ${key} primary key,
      "accountId" ${key} not null,
      purpose text not null,
      "sessionId" ${key} not null,
      generation integer not null,
      "expiresAt" bigint not null)`,
    sql`create index tokens_by_session on tokens ("accountId", "sessionId")`,
    sql`create index tokens_by_expiry on tokens ("expiresAt")`,

    sql`create table attempts (
      key ${key} primary key,
      count integer not null,
      "expiresAt" bigint not null)`,

    sql`create table commits (
      "accountId" ${key} not null,
      revision bigint not null,
      writes bigint not null,
      bytes bigint not null,
      primary key ("accountId", revision))`,

    sql`create table records (
      key ${key} primary key,
      "accountId" ${key} not null,
      kind ${key} not null,
      revision bigint not null,
      bytes integer not null,
      deleted integer not null,
      json text)`,
    sql`create index records_by_revision on records ("accountId", revision, kind)`,
    sql`create index records_to_purge on records (revision) where deleted = 1 and json is not null`,
  ],
  () => [
    sql`alter table records add column "deletedAt" bigint`,
    sql`update records set "deletedAt" = revision where deleted = 1`,
    sql`drop index records_to_purge`,
    sql`create index records_to_purge on records ("deletedAt") where "deletedAt" is not null`,
  ],
];

/** One transaction on both databases. Kysely's own migrator uses none on SQLite. */
export const migrate = ({ transact, keyType, lockLayout }: Database): Promise<void> =>
  transact(async transaction => {
    await lockLayout(transaction);
    await sql`create table if not exists layout (version integer primary key)`.execute(transaction);
    const { length: done } = await transaction.selectFrom('layout').select('version').execute();
    if (done > MIGRATIONS.length) throw new Error('a newer version of the app wrote it.');

    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < done) continue;
      for (const statement of migration(sql.raw(keyType))) await statement.execute(transaction);
      await transaction
        .insertInto('layout')
        .values({ version: index + 1 })
        .execute();
    }
  });
