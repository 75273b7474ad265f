import { sql, type RawBuilder } from 'kysely';
import { FILE_ATTRIBUTE, filesIn } from '../../src/models/body/files';
import type { Notion } from '../../src/models/records';
import { chunks } from '../database/bulk';
import { compiledOnce } from '../database/compiled';
import type { Queries, StoredFile } from '../database/types';

// A file's key begins with its account, so no query can meet another account's file.

export const fileKey = (accountId: string, hash: string): string => `${accountId} ${hash}`;

export const accountOf = (key: string): string => key.slice(0, key.indexOf(' '));

/** The rows of one account, in a table whose keys begin with it. `!` follows the space. */
export const isOfAccount = (accountId: string): RawBuilder<boolean> =>
  sql`key > ${`${accountId} `} and key < ${`${accountId}!`}`;

export const filesOfNotion = (json: string): string[] =>
  json.includes(FILE_ATTRIBUTE) ? filesIn((JSON.parse(json) as Notion).bodyHtml) : [];

const selectFiles = compiledOnce((db, keys: string[]) =>
  db.selectFrom('files').selectAll().where('key', 'in', keys),
);

/** What the server knows of these files, by hash. */
export async function findFiles(
  db: Queries,
  accountId: string,
  hashes: string[],
): Promise<Map<string, StoredFile>> {
  const found = new Map<string, StoredFile>();
  for (const keys of chunks(hashes.map(hash => fileKey(accountId, hash)))) {
    for (const file of await selectFiles(db, keys))
      found.set(file.key.slice(accountId.length + 1), file);
  }
  return found;
}

const upsertFiles = compiledOnce((db, files: StoredFile[]) =>
  db
    .insertInto('files')
    .values(files)
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(({ ref }) => ({
        uses: ref('excluded.uses'),
        size: ref('excluded.size'),
        unusedSince: ref('excluded.unusedSince'),
      })),
    ),
);

export async function storeFiles(db: Queries, files: StoredFile[]): Promise<void> {
  for (const chunk of chunks(files)) await upsertFiles(db, chunk);
}
