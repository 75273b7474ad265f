import type { PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { awaitedLater } from '../../../shared/awaitedLater';
import type { Reply } from '../../../shared/workerCalls.web';
import { inOrder, type Execute } from '../inOrder';
import { openBytes } from './openBytes.web';
import { openFile } from './openFile.web';

// The worker's name is the file's, as a first message would wait for a page that is busy starting.
// One without a name is sent a database's bytes first.
let opening = self.name ? awaitedLater(openFile(self.name)) : undefined;

/** Preparing takes longer than most statements run. Values are parameters, so the texts are few. */
const prepared = new Map<string, PreparedStatement>();
const encoder = new TextEncoder();

/** Encodes straight into SQLite's memory, in a third of the time that the library's `bind` takes. */
function bindText(
  { capi, wasm }: Sqlite3Static,
  statement: PreparedStatement,
  place: number,
  text: string,
): number {
  const room = 3 * text.length + 1;
  const start = wasm.alloc(room);
  const { written } = encoder.encodeInto(text, wasm.heap8u().subarray(start, start + room));
  return capi.sqlite3_bind_text(statement, place, start, written, capi.SQLITE_WASM_DEALLOC);
}

const execute = inOrder(async (text, params = []) => {
  const [sqlite, db] = await opening!;
  const statement = prepared.get(text) ?? db.prepare(text);
  prepared.set(text, statement);
  try {
    params.forEach((value, at) =>
      typeof value === 'string'
        ? db.checkRc(bindText(sqlite, statement, at + 1, value))
        : statement.bind(at + 1, value),
    );
    const rows = [];
    while (statement.step()) rows.push(statement.get({}));
    return rows;
  } finally {
    statement.reset(true);
  }
});

const reply = (message: Reply<object[]>): void => postMessage(message);

addEventListener('message', ({ data }: MessageEvent<Parameters<Execute> | Blob>) =>
  (data instanceof Blob ? (opening = openBytes(data)).then(() => []) : execute(...data)).then(
    result => reply({ result }),
    ({ message }: Error) => reply({ error: message }),
  ),
);
