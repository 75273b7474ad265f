import { saveNotion } from '../src/api/journal/actions/notions';
import { createJournal } from '../src/api/journal/journal';
import { getCards } from '../src/api/journal/queries/cards';
import { getEditorStart } from '../src/api/journal/queries/drafts';
import { FIRST_PAGE, listNotions } from '../src/api/journal/queries/notionLists';
import { onceSearchable } from '../src/api/journal/search/backlog';
import { indexOneStep } from '../src/api/journal/search/indexer';
import { restoreBackup } from '../src/api/transfer/backup/restoreBackup';
import { writeBackup } from '../src/api/transfer/backup/writeBackup';
import { BLANK_CONTENT } from '../src/models/notion';
import { backupOf, NOW } from './records.mjs';
import { disk } from './standIns/opSqlite';

export const fileOf = bytes => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** Ways to use the journal that `current` gives. Its clock is `clock.at` during a change. */
function helpersFor(current, clock) {
  const query = (job, ...args) => current().read(sql => job(sql, ...args));

  async function change(action, arg, at = clock.usual) {
    clock.at = at;
    try {
      return await current().write(tx => action(tx, arg));
    } finally {
      clock.at = undefined;
    }
  }

  /** Opens the editor on the notion `id` or on a new one, changes some fields, and saves. */
  async function save({ id, ...changes }, at) {
    const { base, saved } = await query(getEditorStart, id);
    return change(saveNotion, { base, content: { ...(saved ?? BLANK_CONTENT), ...changes } }, at);
  }

  const restoreFile = file =>
    change(tx => restoreBackup(tx, fileOf(Buffer.from(JSON.stringify(file))), () => {}));

  async function exportFile() {
    let text = '';
    const append = async part => void (text += part);
    await query(writeBackup, append, new Date(NOW), () => {});
    return JSON.parse(text);
  }

  /** Every page of a list. */
  async function listAll(filter = {}) {
    const all = [];
    for (;;) {
      const page = await listNotions(current(), filter, all.at(-1)?.key ?? FIRST_PAGE);
      if (page.isBehind) await onceSearchable(current(), async () => {});
      else if (page.notions.length === 0) return all;
      else all.push(...page.notions);
    }
  }

  return {
    query,
    change,
    save,
    restoreFile,
    exportFile,
    listAll,
    seed: records => restoreFile(backupOf(records)),
    titles: async filter => (await listAll(filter)).map(({ title }) => title),
    cardsOf: id => query(getCards, id),
    rows: statement => query(sql => sql.all(statement)),
    async indexAll() {
      while (await current().write(indexOneStep));
    },
  };
}

let serial = 0;

/** One more device, with a journal in a file of its own. `clock.usual` is its time. */
export function newDevice(file = `device-${++serial}.db`) {
  const clock = { usual: NOW };
  const folder = file === ':memory:' ? `memory-${++serial}.files` : undefined;
  const journal = createJournal({ file, folder, clock: () => new Date(clock.at ?? clock.usual) });
  return { journal, file, clock, ...helpersFor(() => journal, clock) };
}

// The rest is for tests of one device. Its journal is the app's, and outside `change` it reads the
// test's own clock.

const clock = { usual: NOW };
let opened;

/** Opens the journal anew, as after a kill. */
export function reopen() {
  const journal = createJournal({ clock: () => new Date(clock.at ?? Date.now()) });
  opened = { journal, wipes: disk.wipes };
  return journal;
}

export const theJournal = () => (opened?.wipes === disk.wipes ? opened.journal : reopen());

export const reinstall = () => disk.wipe();

// prettier-ignore
export const {
  query, change, save, restoreFile, exportFile, listAll, seed, titles, cardsOf, rows, indexAll,
} = helpersFor(theJournal, clock);

/** What is committed of a kind, tombstones included. */
export const stored = kind =>
  disk
    .rows(`SELECT json FROM records WHERE kind = '${kind}' ORDER BY key`)
    .map(({ json }) => JSON.parse(json));

export const reviewStates = () =>
  disk.rows(
    `SELECT id, box, dueDate, cards.timesReviewed, timesForgotten
     FROM notions JOIN cards ON notionKey = key ORDER BY id, part`,
  );
