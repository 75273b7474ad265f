import type { Sql } from '../../database/sql';
import type { Journal } from '../journal';

/** Every file that a live notion refers to, each once, whether or not it is on this device. */
export const listUsedFiles = (sql: Sql): Promise<string[]> =>
  sql.json('SELECT json_group_array(DISTINCT hash) FROM notionFiles');

/** Those of them that are not here. Call it outside any job of the journal. */
export async function listMissingFiles(journal: Journal): Promise<string[]> {
  const used = await journal.read(listUsedFiles);
  if (used.length === 0) return used;
  const here = await journal.files.here();
  return used.filter(hash => !here.has(hash));
}
