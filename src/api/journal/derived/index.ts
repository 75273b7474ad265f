import type { Kind, Notion, RecordOf } from '../../../models/records';
import { arrayOf, type Sql } from '../../database/sql';
import type { OnProgress } from '../../progress';
import { oneStepOf } from '../records';
import type { Writer } from '../transaction';
import { deriveFromAnswers } from './answers';
import { deriveFromSettings } from './cards';
import { refileNotions } from './categories';
import type { Change } from './change';
import { deriveFromNotions } from './notions';

export type { Change };

type Deriver<T> = (
  writer: Writer,
  changes: Change<T>[],
  onProgress?: OnProgress,
) => Promise<string[] | void>;

const DERIVERS: { [K in Kind]?: Deriver<RecordOf<K>> } = {
  settings: deriveFromSettings,
  categories: refileNotions,
  notions: deriveFromNotions,
  quizAnswers: deriveFromAnswers,
};

/** Brings the derived tables up to records that have just been written. Gives any refiled notions. */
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
export async function deriveAll(sql: Sql, onProgress: OnProgress): Promise<void> {
  const total = await sql.json<number>(`SELECT count(*) FROM records WHERE kind = 'notions'`);
  const nextKeys = oneStepOf(
    `SELECT key, octet_length(json) AS size FROM records WHERE +kind = 'notions' AND key > ? ORDER BY key`,
  );
  for (let [done, last] = [0, 0]; done < total; onProgress(done / total)) {
    const changes = await sql.json<Change<Notion>[]>(
      `SELECT ${arrayOf(`concat('{"key":', key, ',"after":', json, '}')`)}
       FROM records WHERE key IN (${nextKeys})`,
      [last],
    );
    await deriveFromNotions({ sql, changed: new Set() }, changes);
    done += changes.length;
    last = Math.max(...changes.map(({ key }) => key));
  }
}
