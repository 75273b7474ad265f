import { openAsync, type DB } from '@op-engineering/op-sqlite';
import type { Execute } from './inOrder';
import { newFile, newFolder, remove } from './workFolder';

const NAME = 'copy.db';

/** Gives a database's bytes, piece by piece. */
export type Produce = (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>;

export interface Copy {
  execute: Execute;
  /** From then on nothing can write to it. */
  seal(): Promise<void>;
}

/** Opens a working copy of a database, apart from the journal. It is gone once `work` is over. */
export async function withCopy<T>(produce: Produce, work: (copy: Copy) => Promise<T>): Promise<T> {
  const location = await newFolder();
  let db: DB | undefined;

  async function close(): Promise<void> {
    const open = db;
    db = undefined;
    await open?.closeAsync();
  }

  try {
    await produce(await newFile(`${location}/${NAME}`));
    db = await openAsync({ name: NAME, location });
    return await work({
      execute: async (statement, params) => (await db!.execute(statement, params)).rows,
      async seal() {
        await close();
        db = await openAsync({ name: NAME, location, readOnly: true });
      },
    });
  } finally {
    await close().finally(() => remove(location));
  }
}
