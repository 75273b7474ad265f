import { sql, type RawBuilder } from 'kysely';
import { FILE_ATTRIBUTE, filesIn } from '../../src/models/body/files';
import type { Notion } from '../../src/models/records';
import { chunks } from '../database/bulk';
import type { Queries, StoredFile } from '../database/types';

// A file's key begins with its account, so no query can meet another account's file.

export const fileKey = (accountId: string, hash: string): string => `${accountId} ${hash}`;

export const accountOf = (key: string): string => key.slice(0, key.indexOf(' '));

/** The rows of one account, in a table whose keys begin with it. `!` follows the space. */
export const isOfAccount = (accountId: string): RawBuilder<boolean> =>
  sql`key > ${`${accountId} `} and key < ${`${accountId}!`}`;

export const filesOfNotion = (json: string): string[] =>
  json.includes(FILE_ATTRIBUTE) ? filesIn((JSON.parse(json) as Notion).bodyHtml) : [];

/** What the server knows of these files, by hash. */
export async function findFiles(
  db: Queries,
  accountId: string,
  hashes: string[],
): Promise<Map<string, StoredFile>> {
  const found = new Map<string, StoredFile>();
  for (const keys of chunks(hashes.map(hash => fileKey(accountId, hash)))) {
    const files = await db.selectFrom('files').selectAll().where('key', 'in', keys).execute();
    for (const file of files) found.set(file.key.slice(accountId.length + 1), file);
  }
  return found;
}

export async function storeFiles(db: Queries, files: StoredFile[]): Promise<void> {
  for (const chunk of chunks(files)) {
    await db
      .insertInto('files')
      .values(chunk)
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet(({ ref }) => ({
          uses: ref('excluded.uses'),
          size: ref('excluded.size'),
          unusedSince: ref('excluded.unusedSince'),
        })),
      )
      .execute();
  }
}
