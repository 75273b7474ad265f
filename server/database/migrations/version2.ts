import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import { FILE_ATTRIBUTE, filesIn } from '../../../src/models/body/files';
import { chunks, pagesOf } from '../bulk';
import type { Queries } from '../types';

/** Not in SQL, as PostgreSQL cannot read JSON that has a \u0000 anywhere. */
async function tieAnswersToNotions(db: Queries): Promise<void> {
  const answers = db
    .selectFrom('records')
    .select(['key', 'accountId', 'json'])
    .where('kind', '=', 'quizAnswers')
    .where('json', 'is not', null);
  for await (const page of pagesOf(answers, ['key'])) {
    const pairs = page.map(
      ({ key, accountId, json }) =>
        sql`(${key}, ${`${accountId} notions ${JSON.parse(json!).notionId}`})`,
    );
    await sql`update records set "notionKey" = pairs.column2
      from (values ${sql.join(pairs)}) as pairs where key = pairs.column1`.execute(db);
  }
}

/** A newer app may have sent notions with pictures to the older server. */
async function countFileUses(db: Queries): Promise<void> {
  const notions = db
    .selectFrom('records')
    .select(['key', 'accountId', 'json'])
    .where('kind', '=', 'notions')
    .where('deleted', '=', 0)
    .where('json', 'like', `%${FILE_ATTRIBUTE}%`);
  for await (const page of pagesOf(notions, ['key'])) {
    for (const { key, accountId, json } of page) {
      const hashes = filesIn(JSON.parse(json!).bodyHtml);
      if (hashes.length === 0) continue;
      await sql`insert into "fileLists" values (${key}, ${hashes.join(' ')})`.execute(db);
      for (const chunk of chunks(hashes.map(hash => sql`(${`${accountId} ${hash}`}, 1)`))) {
        await sql`insert into files (key, uses) values ${sql.join(chunk)}
          on conflict (key) do update set uses = files.uses + 1`.execute(db);
      }
    }
  }
  await sql`update accounts set "fileCount" =
    (select count(*) from files where key > id || ' ' and key < id || '!')`.execute(db);
}

export async function version2(db: Queries, key: RawBuilder<unknown>): Promise<void> {
  for (const statement of [
    sql`create table served (origin text primary key)`,
    sql`alter table accounts add column "syncedAt" bigint`,
    sql`update accounts set "syncedAt" = nullif(revision, 0)`,
    sql`alter table attempts add column "emailHash" ${key}`,

    sql`alter table tokens drop column generation`,
    sql`alter table tokens add column "usedAt" bigint not null default 0`,
    sql`alter table tokens add column device text`,
    sql`alter table tokens add column "receiptKey" text`,
    sql`alter table tokens add column receipt text`,
    sql`update tokens set "usedAt" = "expiresAt" - ${90 * 86_400_000},
      "receiptKey" = ${randomUUID()}, receipt = '' where purpose = 'refresh'`,

    sql`alter table records add column "deletedAt" bigint`,
    sql`alter table records add column "notionKey" ${key}`,
    sql`update records set "deletedAt" = revision where deleted = 1`,
    sql`drop index records_to_purge`,
    sql`create index records_to_purge on records ("deletedAt") where "deletedAt" is not null`,

    ...['filesRevision', 'fileCount', 'fileBytes', 'unusedFileBytes'].map(
      column => sql`alter table accounts add column ${sql.ref(column)} bigint not null default 0`,
    ),
    sql`create table "fileLists" (key ${key} primary key, hashes text not null)`,
    sql`create table files (
      key ${key} primary key,
      uses integer not null,
      size integer,
      "unusedSince" bigint)`,
    sql`create index files_to_purge on files ("unusedSince") where "unusedSince" is not null`,
    sql`create table "fileBytes" (key ${key} primary key, bytes bytea not null)`,
  ]) {
    await statement.execute(db);
  }
  await tieAnswersToNotions(db);
  await countFileUses(db);
  await sql`create index answers_by_notion on records ("notionKey")
    where "notionKey" is not null`.execute(db);
}
