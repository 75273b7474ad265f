import assert from 'node:assert/strict';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { build } from 'esbuild';
import { CompiledQuery } from 'kysely';

await build({
  entryPoints: ['server/database/embedded.ts', 'server/database/compiled.ts'],
  outdir: 'build/test-database',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
});
const { openEmbedded } = await import('../../build/test-database/embedded.mjs');
const { compiledOnce } = await import('../../build/test-database/compiled.mjs');

const run = (db, text) => db.executeQuery(CompiledQuery.raw(text));
const add = (db, word, after = null) => db.insertInto('words').values({ word, after }).execute();
const wordsIn = async db =>
  (await db.selectFrom('words').select('word').orderBy('word').execute()).map(({ word }) => word);
const outcomesOf = async promises =>
  (await Promise.allSettled(promises)).map(({ value, reason }) => value ?? reason.message);

/** A word that comes after an unknown one is refused only at the commit. */
async function databaseFor(t) {
  const folder = await mkdtemp(join(tmpdir(), 'notes-test-'));
  const database = await openEmbedded(folder, 'owner');
  t.after(async () => {
    await database.close();
    await rm(folder, { recursive: true });
  });
  await database.transact(db =>
    run(
      db,
      'create table words (word text primary key, after references words deferrable initially deferred)',
    ),
  );
  return {
    ...database,
    logSize: async () => (await stat(join(folder, 'server.db-wal'))).size,
    store: (word, after) => database.transact(db => add(db, word, after).then(() => 'stored')),
  };
}

test('transactions that arrive together write to the disk as much as one', async t => {
  const { reader, store, logSize } = await databaseFor(t);
  const empty = await logSize();
  await store('a');
  const afterOne = await logSize();
  await Promise.all([...'bcdef'].map(word => store(word)));
  assert.equal((await logSize()) - afterOne, afterOne - empty);
  assert.deepEqual(await wordsIn(reader), [...'abcdef']);
});

test('a transaction that fails is undone, and harms no other of its group', async t => {
  const { reader, transact, store } = await databaseFor(t);
  const refused = async db => {
    await add(db, 'b');
    throw new Error('refused');
  };
  assert.deepEqual(await outcomesOf([store('a'), transact(refused), store('a'), store('c')]), [
    'stored',
    'refused',
    'UNIQUE constraint failed: words.word',
    'stored',
  ]);
  assert.deepEqual(await wordsIn(reader), ['a', 'c']);
});

test('a failed commit answers none of its group, not even with a refusal', async t => {
  const { reader, store } = await databaseFor(t);
  assert.deepEqual(
    await outcomesOf([store('a'), store('a'), store('b', 'unknown'), store('c')]),
    Array(4).fill('FOREIGN KEY constraint failed'),
  );
  await store('d');
  assert.deepEqual(await wordsIn(reader), ['d']);
});

test('a full disk refuses what does not fit with the cause, and stores nothing of it', async t => {
  const { reader, transact, store } = await databaseFor(t);
  await transact(db => run(db, 'pragma max_page_count = 10'));
  await assert.rejects(store('b'.repeat(1e6)), { code: 'diskFull' });
  await store('d');
  assert.deepEqual(await wordsIn(reader), ['d']);
});

test('nothing is answered or shown before its group is committed', async t => {
  const { reader, transact, store } = await databaseFor(t);
  const events = [];
  await Promise.all([
    store('a').then(() => events.push('answered')),
    transact(async () => {
      await setImmediate();
      events.push(`the reader has ${(await wordsIn(reader)).length}`);
    }),
  ]);
  assert.deepEqual(events, ['the reader has 0', 'answered']);
});

test('a transaction that arrives during a group joins the next one', async t => {
  const { reader, transact, store } = await databaseFor(t);
  let late;
  const failing = transact(async db => {
    late = store('b');
    await setImmediate();
    await add(db, 'a', 'unknown');
  });
  await assert.rejects(failing, /FOREIGN KEY/);
  await late;
  assert.deepEqual(await wordsIn(reader), ['b']);
});

test('a query is compiled once for each length of its list, and takes new values', async t => {
  const { transact } = await databaseFor(t);
  const lengths = [];
  const insert = compiledOnce((queries, after, items) => {
    lengths.push(items.length);
    const rows = items.map(({ word }) => ({ word, after }));
    return queries.insertInto('words').values(rows).returningAll();
  });
  const addAll = (...args) => transact(db => insert(db, ...args));
  await addAll(null, [{ word: 'a' }]);
  await addAll(null, [{ word: 'b' }, { word: 'c' }]);
  assert.deepEqual(await addAll('a', [{ word: 'd' }, { word: 'e' }]), [
    { word: 'd', after: 'a' },
    { word: 'e', after: 'a' },
  ]);
  assert.deepEqual(lengths, [1, 2]);
});
