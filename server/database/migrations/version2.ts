import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import { pagesOf } from '../bulk';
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
  ]) {
    await statement.execute(db);
  }
  await tieAnswersToNotions(db);
  await sql`create index answers_by_notion on records ("notionKey")
    where "notionKey" is not null`.execute(db);
}
