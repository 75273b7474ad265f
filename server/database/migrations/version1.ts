import { sql, type RawBuilder } from 'kysely';
import type { Queries } from '../types';

export async function version1(db: Queries, key: RawBuilder<unknown>): Promise<void> {
  for (const statement of [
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
  ]) {
    await statement.execute(db);
  }
}
