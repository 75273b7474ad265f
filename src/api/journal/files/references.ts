import type { Sql } from '../../database/sql';

/** Every file that a live notion refers to, each once, whether or not it is on this device. */
export const listUsedFiles = (sql: Sql): Promise<string[]> =>
  sql.json('SELECT json_group_array(DISTINCT hash) FROM notionFiles');
