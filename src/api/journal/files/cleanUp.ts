import { FILE_ATTRIBUTE, filesIn } from '../../../models/body/files';
import type { NotionEdit } from '../../../models/notion';
import { arrayOf, IN_LIST, type Sql } from '../../database/sql';
import { deviceValue } from '../device';
import { whileIdle } from '../idle';
import type { Journal } from '../journal';
import type { Transaction } from '../transaction';
import { FILE_STEP } from './files';
import { listUsedFiles } from './references';

/** The clipboard holds only the names of files, and the app cannot see when it lets go of them. */
const CLIPBOARD_MS = 24 * 3_600_000;

const clipboard = deviceValue<{ hashes: string[]; at: string }>('copiedFiles', 'files');

export const noteCopiedFiles = (tx: Transaction, hashes: string[]): void =>
  clipboard.set(tx, { hashes, at: tx.now });

/** All that these are needed by, apart from holds. */
async function neededAmong(sql: Sql, hashes: string[]): Promise<Set<string>> {
  const list = JSON.stringify(hashes);
  const [named, drafts, copied] = await Promise.all([
    sql.json<string[]>(
      `SELECT json_group_array(hash) FROM (SELECT hash FROM notionFiles WHERE hash ${IN_LIST}
         UNION SELECT hash FROM fileOutbox WHERE hash ${IN_LIST})`,
      [list, list],
    ),
    sql.json<NotionEdit[]>(`SELECT ${arrayOf('json')} FROM drafts WHERE instr(json, ?)`, [
      FILE_ATTRIBUTE,
    ]),
    clipboard.get(sql),
  ]);
  return new Set([
    ...named,
    ...drafts.flatMap(({ base, content }) =>
      filesIn(content.bodyHtml).concat(filesIn(base?.bodyHtml ?? '')),
    ),
    ...(copied && Math.abs(Date.now() - Date.parse(copied.at)) < CLIPBOARD_MS ? copied.hashes : []),
  ]);
}

/** The files here that no live notion refers to. */
async function listStrays(journal: Journal): Promise<string[]> {
  const here = await journal.files.here();
  if (here.size === 0) return [];
  const used = new Set(await journal.read(listUsedFiles));
  return [...here].filter(hash => !used.has(hash));
}

/** Within one read, so that no notion or draft can come to name a file while it is being removed. */
const removeSome = (journal: Journal, strays: string[]): Promise<void> =>
  journal.read(async sql => {
    const some = strays.splice(0, FILE_STEP.files);
    const needed = await neededAmong(sql, some);
    await journal.files.removeUnheld(some.filter(hash => !needed.has(hash)));
  });

/** Removes every file that nothing needs. */
export async function cleanUpFiles(journal: Journal): Promise<void> {
  const strays = await listStrays(journal);
  while (strays.length > 0) await removeSome(journal, strays);
}

/** Does that a step at a time, whenever the journal is idle. Gives the function that stops it. */
export function startCleaningUp(journal: Journal): () => void {
  /** Listing them reads every use of a file, so the list stands until a notion or a file changes it. */
  let strays: Promise<string[]> | undefined;
  let stopStepping = (): void => {};

  function startOver(): void {
    let unchecked: string[] | undefined;
    stopStepping();
    stopStepping = whileIdle(journal, [], async () => {
      try {
        if (unchecked) await removeSome(journal, unchecked);
        else unchecked = [...(await (strays ??= listStrays(journal)))];
        return unchecked.length > 0;
      } catch (error) {
        strays = undefined;
        throw error;
      }
    });
  }

  const stopWatchingJournal = journal.onChange(changed => {
    if (changed.has('files')) strays = undefined;
    if (changed.has('files') || changed.has('fileOutbox') || changed.has('drafts')) startOver();
  });
  const stopWatchingFiles = journal.files.onEvent(({ type }) => {
    if (type === 'arrived') strays = undefined;
    if (type === 'released') startOver();
  });
  startOver();
  return () => {
    stopStepping();
    stopWatchingJournal();
    stopWatchingFiles();
  };
}
