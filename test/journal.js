import { restoreBackup } from '../src/api/backup/restoreBackup';
import { writeBackup } from '../src/api/backup/writeBackup';
import { disconnect, read, write } from '../src/api/database/connection';
import { FIRST_PAGE, listNotions } from '../src/api/queries/notionReads';
import { saveNotion } from '../src/api/queries/notionWrites';
import { parseBackup } from '../src/models/backup';
import { backupOf, NOW } from './records.mjs';
import { disk } from './standIns/opSqlite';

export function reinstall() {
  disconnect();
  disk.wipe();
}

export const query = (job, ...args) => read(sql => job(sql, ...args));
export const change = (job, arg, at = NOW) => write(sql => job(sql, arg, new Date(at)));

export const save = ({ id, ...content }, at) =>
  change(
    saveNotion,
    { id, content: { bodyHtml: '', categoryId: 'uncategorized', ...content } },
    at,
  );

export function restoreFile(file) {
  const backup = parseBackup(Buffer.from(JSON.stringify(file)));
  return write(sql => restoreBackup(sql, backup, () => {}));
}

export const seed = journal => restoreFile(backupOf(journal));

export async function exportFile() {
  let text = '';
  await query(
    writeBackup,
    async part => void (text += part),
    new Date(NOW),
    () => {},
  );
  return JSON.parse(text);
}

/** Every page of a list. */
export async function listAll(filter = {}) {
  const all = [];
  for (;;) {
    const page = await query(listNotions, filter, all.at(-1)?.key ?? FIRST_PAGE);
    if (page.length === 0) return all;
    all.push(...page);
  }
}

export const titles = async filter => (await listAll(filter)).map(({ title }) => title);

export const reviewStates = () =>
  disk.rows(
    `SELECT id, box, dueDate, timesReviewed, timesForgotten, lastReviewedAt FROM notions
     WHERE deletedAt IS NULL ORDER BY id`,
  );
