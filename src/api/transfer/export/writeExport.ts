import { filesIn } from '../../../models/body/files';
import { notionsIn, UNCATEGORIZED } from '../../../models/category';
import { identify } from '../../../models/files/identify';
import { ATTACHMENTS, attachmentName, createNamer } from '../../../models/markdown/fileNames';
import { notionFile } from '../../../models/markdown/notionFile';
import type { Notion } from '../../../models/records';
import { UserError } from '../../../shared/errors';
import type { Append } from '../../../shared/fileContents';
import type { OnProgress } from '../../../shared/progress';
import { strings } from '../../../shared/strings';
import type { Sql } from '../../database/sql';
import type { JournalFiles } from '../../journal/files/files';
import { listCategories } from '../../journal/queries/categories';
import { forLiveRecords } from '../../journal/queries/liveRecords';
import { createZip } from '../zip/zip';

export interface Written {
  notions: number;
  /** The files that notions link to, and that are not on this device. */
  missingFiles: number;
}

/**
 * Writes a zip with a folder for each category and one for pictures and sounds, a page of notions
 * at a time.
 */
export async function writeExport(
  sql: Sql,
  files: JournalFiles,
  append: Append,
  onProgress: OnProgress,
): Promise<Written> {
  const categories = await listCategories(sql);
  const total = notionsIn(categories);
  if (total === 0) throw new UserError(strings.exporting.nothing);

  const nameFolder = createNamer();
  const folders = new Map(
    categories.map(({ id, name }) => [
      id,
      { name, path: nameFolder(name), nameFile: createNamer() },
    ]),
  );
  const zip = createZip(append);
  const written = { notions: 0, missingFiles: 0 };
  const links = new Map<string, string>();

  async function attach(hash: string, modified: Date): Promise<void> {
    const bytes = await files.get(hash);
    const path = `${ATTACHMENTS}/${attachmentName(hash, bytes ? identify(bytes) : undefined)}`;
    links.set(hash, `../${path}`);
    if (bytes) await zip.add(path, bytes, modified);
    else written.missingFiles++;
  }

  await forLiveRecords(sql, 'notions', async page => {
    for (const notion of JSON.parse(`[${page.json}]`) as Notion[]) {
      const folder = folders.get(notion.categoryId ?? UNCATEGORIZED);
      if (!folder) throw new Error(`Notion ${notion.id} is in no live category`);
      const modified = new Date(notion.updatedAt);
      for (const hash of filesIn(notion.bodyHtml).filter(each => !links.has(each))) {
        await attach(hash, modified);
        onProgress(written.notions / total);
      }
      const text = notionFile(notion, folder.name, hash => links.get(hash));
      await zip.add(`${folder.path}/${folder.nameFile(notion.title)}.md`, text, modified);
      written.notions++;
    }
    onProgress(written.notions / total);
  });
  await zip.end();
  return written;
}
