import { filesIn } from '../../../models/body/files';
import { isLive, type Notion } from '../../../models/records';
import { IN_LIST, insertAll, runOver } from '../../database/sql';
import { queueFiles, type FileUse } from '../files/outbox';
import type { Writer } from '../transaction';
import type { Change } from './change';

const filesOf = (notion: Notion | undefined): string[] =>
  isLive(notion) ? filesIn(notion.bodyHtml) : [];

/** Keeps the table of the files that each live notion refers to, and queues them for sync. */
export function deriveFiles(writer: Writer, changes: Change<Notion>[]): void {
  const outdated: number[] = [];
  const uses: FileUse[] = [];
  for (const { key, before, after } of changes) {
    const earlier = filesOf(before);
    if (earlier.length > 0) outdated.push(key);
    for (const hash of filesOf(after))
      uses.push({ hash, recordKey: key, isUnsent: !earlier.includes(hash) });
  }
  if (outdated.length + uses.length === 0) return;

  runOver(writer.sql, `DELETE FROM notionFiles WHERE recordKey ${IN_LIST}`, outdated);
  insertAll(
    writer.sql,
    'notionFiles',
    uses.map(({ recordKey, hash }) => ({ recordKey, hash })),
  );
  queueFiles(writer, uses);
  writer.changed.add('files');
}
