import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from '../../test/sqlite/index.mjs';
import pg from 'pg';
import { DAY, launch, outcomeOf } from '../../test/server.mjs';
import { newFile, showing } from '../../test/storedFiles.mjs';
import {
  assertFailed,
  assertRefused,
  bodyOf,
  device,
  onBothDatabases,
  rowsOf,
  temporaryFolder,
} from './helpers.mjs';

const SESSION = `select "accountId", "sessionId", "expiresAt" from tokens where purpose = 'refresh'`;

/** Adds a refresh token to the fixture's session, as 0.2.0 made them. */
function addToken(sqlite, generation) {
  const session = sqlite.prepare(SESSION).get();
  const token = `${session.accountId}.token${generation}`;
  sqlite
    .prepare(
      `insert into tokens values (@hash, @accountId, 'refresh', @sessionId, @generation, @expiresAt)`,
    )
    .run({ ...session, generation, hash: createHash('sha256').update(token).digest('base64url') });
  return token;
}

/** 0.2.0 made the same tables on both databases, but for the collation of their keys. */
async function copyToPostgres(sqlite, { url }) {
  const client = new pg.Client(url);
  await client.connect();
  const schema = sqlite.prepare('select type, name, sql from sqlite_schema where sql not null');
  for (const { type, name, sql } of schema.all()) {
    await client.query(sql.replaceAll(/\b(id|hash|key|kind|Id") text/gi, '$& collate "C"'));
    if (type !== 'table') continue;
    const rows = JSON.stringify(sqlite.prepare(`select * from ${name}`).all());
    await client.query(
      `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`,
      [rows],
    );
  }
  await client.end();
}

const byId = records => records.toSorted((a, b) => a.id.localeCompare(b.id));

onBothDatabases(test => {
  test('the database of 0.2.0 opens whole, with its sessions, and is purged by today’s rules', async ({
    start,
    postgres,
  }) => {
    const dataDir = temporaryFolder();
    copyFileSync('test/fixtures/0.2.0/server.db', join(dataDir, 'server.db'));
    const sqlite = new Sqlite(join(dataDir, 'server.db'));
    const [spent, refreshToken] = [addToken(sqlite, 1), addToken(sqlite, 2)];
    // A newer app's notions, which 0.2.0 stored without their pictures.
    const picture = newFile();
    sqlite
      .prepare(
        `update records set json = json_patch(json, ?)
         where key in (select key from records where kind = 'notions' and deleted = 0 limit 2)`,
      )
      .run(JSON.stringify(showing(picture)));
    const stored = sqlite
      .prepare('select json from records')
      .pluck()
      .all()
      .map(json => JSON.parse(json));
    const { revision } = sqlite.prepare('select revision from accounts').get();
    const database = await postgres?.createDatabase();
    if (database) await copyToPostgres(sqlite, database);
    sqlite.close();

    const beside = launch({ DATA_DIR: dataDir, DATABASE_URL: database?.url }, 'account', 'list');
    assertFailed(await outcomeOf(beside), /older version/);

    const server = await start({ dataDir, database, startTime: revision });
    const refreshed = async session =>
      device(server, await bodyOf(device(server, session).refresh()));
    const user = { email: 'learner@example.com' };
    const learner = await refreshed({ user, refreshToken });
    await assertRefused(
      device(server, { user, refreshToken: spent }).refresh(),
      401,
      'unauthorized',
    );
    assert.deepEqual(byId(await learner.allRecords()), byId(stored));
    const seen = new Date(revision).toISOString();
    assert.deepEqual((await bodyOf(learner.pull({ since: seen, seen }))).batches, []);
    assert.equal((await bodyOf(learner.send('GET', '/me/devices'))).devices.length, 1);
    await server.signIn(user.email);
    assert.deepEqual((await bodyOf(learner.lacking([picture]))).lacking, [picture.hash]);
    const counts = await rowsOf(server, 'select uses, "fileCount" from files, accounts');
    assert.deepEqual(
      counts.map(row => Object.values(row).map(Number)),
      [[2, 1]],
    );

    await server.advanceClock(31 * DAY);
    const deleted = stored.filter(({ deletedAt }) => deletedAt).map(({ id }) => id);
    const kept = stored.filter(
      ({ id, notionId }) => !deleted.includes(id) && !deleted.includes(notionId),
    );
    assert.ok(kept.length < stored.length - deleted.length);
    assert.deepEqual(byId(await (await refreshed(learner)).allRecords()), byId(kept));
  });
});
