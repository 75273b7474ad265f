import type { Kind, Notion, RecordOf } from '../../../models/records';
import type { OnProgress } from '../../../shared/progress';
import { arrayOf, IN_LIST, type WritingSql } from '../../database/sql';
import { stepOfKind } from '../records';
import type { Writer } from '../transaction';
import { deriveFromAnswers } from './answers';
import { deriveFromSettings } from './cards';
import { deriveFromCategories } from './categories';
import type { Change } from './change';
import { deriveFiles } from './files';
import { deriveFromNotions } from './notions';

export type { Change };

type Deriver<T> = (
  writer: Writer,
  changes: Change<T>[],
  onProgress?: OnProgress,
) => Promise<string[] | void>;

async function deriveWithFiles(writer: Writer, changes: Change<Notion>[]): Promise<void> {
  await deriveFromNotions(writer, changes);
  deriveFiles(writer, changes);
}

const DERIVERS: { [K in Kind]?: Deriver<RecordOf<K>> } = {
  settings: deriveFromSettings,
  categories: deriveFromCategories,
  notions: deriveWithFiles,
  quizAnswers: deriveFromAnswers,
};

/**
 * Brings the derived tables up to some changes, and gives any refiled notions. The changed records
 * may or may not be written yet, so a deriver takes them from `changes` alone.
 */
export async function derive(
  writer: Writer,
  kind: Kind,
  changes: Change[],
  onProgress?: OnProgress,
): Promise<string[]> {
  const deriver = DERIVERS[kind] as Deriver<unknown> | undefined;
  return (await deriver?.(writer, changes, onProgress)) ?? [];
}

/** Fills the empty derived tables from the records. */
export async function deriveAll(sql: WritingSql, onProgress: OnProgress): Promise<void> {
  const total = await sql.json<number>(`SELECT count(*) FROM records WHERE kind = 'notions'`);
  for (let [done, last] = [0, 0]; done < total; onProgress(done / total)) {
    const keys = await stepOfKind(sql, 'notions', last);
    const changes = await sql.json<Change<Notion>[]>(
      `SELECT ${arrayOf(`concat('{"key":', key, ',"after":', json, '}')`)}
       FROM records WHERE key ${IN_LIST}`,
      [JSON.stringify(keys)],
    );
    await deriveWithFiles({ sql, changed: new Set() }, changes);
    done += keys.length;
    last = Math.max(...keys);
  }
}
