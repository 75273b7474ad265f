import { notionsIn, UNCATEGORIZED } from '../../../models/category';
import { createNamer } from '../../../models/markdown/fileNames';
import { notionFile } from '../../../models/markdown/notionFile';
import type { Notion } from '../../../models/records';
import { UserError } from '../../../shared/errors';
import type { Append } from '../../../shared/fileContents';
import type { OnProgress } from '../../../shared/progress';
import { strings } from '../../../shared/strings';
import type { Sql } from '../../database/sql';
import { listCategories } from '../../journal/queries/categories';
import { forLiveRecords } from '../../journal/queries/liveRecords';
import { createZip } from '../zip/zip';

/** Writes a zip with a folder for each category, a page of notions at a time. Gives their count. */
export async function writeExport(
  sql: Sql,
  append: Append,
  onProgress: OnProgress,
): Promise<number> {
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
  let written = 0;
  await forLiveRecords(sql, 'notions', async page => {
    for (const notion of JSON.parse(`[${page.json}]`) as Notion[]) {
      const folder = folders.get(notion.categoryId ?? UNCATEGORIZED);
      if (!folder) throw new Error(`Notion ${notion.id} is in no live category`);
      const path = `${folder.path}/${folder.nameFile(notion.title)}.md`;
      await zip.add(path, notionFile(notion, folder.name), new Date(notion.updatedAt));
    }
    written += page.count;
    onProgress(written / total);
  });
  await zip.end();
  return written;
}
