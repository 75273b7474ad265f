import { filesIn } from '../../../models/body/files';
import { isLive, type Notion } from '../../../models/records';
import { IN_LIST, insertAll, runOver } from '../../database/sql';
import type { Writer } from '../transaction';
import type { Change } from './change';

const filesOf = (notion: Notion | undefined): string[] =>
  isLive(notion) ? filesIn(notion.bodyHtml) : [];

/** Keeps the table of the files that each live notion refers to. */
export function deriveFiles({ sql, changed }: Writer, changes: Change<Notion>[]): void {
  const outdated = changes.filter(({ before }) => filesOf(before).length > 0).map(({ key }) => key);
  const rows = changes.flatMap(({ key, after }) =>
    filesOf(after).map(hash => ({ recordKey: key, hash })),
  );
  runOver(sql, `DELETE FROM notionFiles WHERE recordKey ${IN_LIST}`, outdated);
  insertAll(sql, 'notionFiles', rows);
  if (outdated.length + rows.length > 0) changed.add('files');
}
