import { BACKUP_FORMAT, BACKUP_VERSION } from '../../../models/backup/format';
import { KINDS } from '../../../models/records';
import type { Append } from '../../../shared/fileContents';
import type { OnProgress } from '../../../shared/progress';
import type { Sql } from '../../database/sql';
import { forLiveRecords } from '../../journal/queries/liveRecords';

/** Writes the backup in pages, so that a large journal is never in memory. Gives its notions. */
export async function writeBackup(
  sql: Sql,
  append: Append,
  now: Date,
  onProgress: OnProgress,
): Promise<number> {
  const stored = await sql.all<{ kind: string; count: number }>(
    'SELECT kind, count(*) AS count FROM records GROUP BY kind',
  );
  const total = stored.reduce((sum, { count }) => sum + count, 0);
  let [written, notions] = [0, 0];

  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt: now.toISOString() };
  await append(JSON.stringify(header).slice(0, -1));
  for (const kind of new Set([...KINDS, ...stored.map(each => each.kind)])) {
    await append(`,\n"${kind}":[`);
    let separator = '\n';
    await forLiveRecords(sql, kind, async page => {
      await append(separator + page.json);
      separator = ',\n';
      written += page.count;
      if (kind === 'notions') notions += page.count;
      onProgress(written / total);
    });
    await append(']');
  }
  await append('}\n');
  return notions;
}
