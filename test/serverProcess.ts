// The server as test/server.mjs runs it: the real one, with a clock and data that a test can put back.
import { sql } from 'kysely';
import { asBuffer, chunks } from '../server/database/bulk';
import { openDatabase } from '../server/database/open';
import type { Database } from '../server/database/types';
import { isOfAccount } from '../server/files/rows';
import { readSettings } from '../server/settings';
import { startServer } from '../server/start';

const options = JSON.parse(process.argv[2]!);
const settings = readSettings(process.env);
let clock: { offset: number; frozenAt?: number } = options.clock;

const server = await startServer(settings, {
  ...options,
  now: () => clock.frozenAt ?? Date.now() + clock.offset,
});

const FILE_TABLES = ['fileLists', 'files', 'fileBytes'] as const;
const TABLES = ['accounts', 'tokens', 'commits', 'records', ...FILE_TABLES] as const;
const isOwn = (table: string, id: string) =>
  FILE_TABLES.includes(table as never)
    ? isOfAccount(id)
    : sql<boolean>`${sql.ref(table === 'accounts' ? 'id' : 'accountId')} = ${id}`;

/** A connection beside the server's, as whoever restores a database has. */
let beside: Promise<Database> | undefined;
const transact: Database['transact'] = async work =>
  (await (beside ??= openDatabase(settings, 'guest'))).transact(work);

const actions = {
  setClock(next: typeof clock) {
    clock = next;
    return server.upkeep();
  },
  snapshotAccount: (id: string) =>
    transact(async db => {
      const rows: Record<string, object[]> = {};
      for (const table of TABLES) {
        rows[table] = await db.selectFrom(table).selectAll().where(isOwn(table, id)).execute();
      }
      for (const row of rows.fileBytes as { bytes: Buffer }[]) row.bytes = asBuffer(row.bytes);
      return { id, rows };
    }),
  restoreAccount: ({ id, rows }: { id: string; rows: Record<string, never[]> }) =>
    transact(async db => {
      for (const table of TABLES) {
        await db.deleteFrom(table).where(isOwn(table, id)).execute();
        for (const chunk of chunks(rows[table]!))
          await db.insertInto(table).values(chunk).execute();
      }
    }),
};

process.on('message', async (message: { action: keyof typeof actions; argument: never }) => {
  process.send!({ result: await actions[message.action](message.argument) });
});
process.on('disconnect', () => process.exit());
process.on('SIGTERM', async () => {
  await (await beside)?.close();
  await server.stop();
  process.channel?.unref();
});
process.send!({ origin: server.origin, port: server.port });
