import { createBackupReader, type RecordBatch } from '../../models/backup/reader';
import { asRestored } from '../../models/changes/restoring';
import type { PickedFile } from '../files/types';
import { apply } from '../journal/apply';
import { STEP } from '../journal/records';
import type { Transaction } from '../journal/transaction';
import type { OnProgress } from '../progress';
import { started } from '../started';

/** What a restore added, brought back or updated. */
export interface Restored {
  /** With the conflict copies, and those that are back in a category. */
  notions: number;
  conflicts: number;
  categories: number;
  answers: number;
}

/** Adds what a backup holds to the journal. A fault anywhere in the file undoes the transaction. */
export async function restoreBackup(
  tx: Transaction,
  file: Pick<PickedFile, 'size' | 'read'>,
  onProgress: OnProgress,
): Promise<Restored> {
  const reader = createBackupReader();
  const notionIds = new Set<string>();
  const restored = { conflicts: 0, categories: 0, answers: 0 };

  const readFrom = async (offset: number): Promise<RecordBatch[]> =>
    offset < file.size ? reader.push(await file.read(offset, STEP.bytes)) : [];

  let coming = readFrom(0);
  for (let offset = 0; offset < file.size; offset += STEP.bytes) {
    const batches = await coming;
    // The next piece is checked while SQLite stores this one.
    coming = started(readFrom(offset + STEP.bytes));
    for (const { kind, records } of batches) {
      const { changes, copies, refiled } = await apply(tx, kind, records, (record, stored) => ({
        record: asRestored(kind, record, stored?.record, tx),
      }));
      const notions = kind === 'notions' ? changes : [];
      for (const { after } of [...notions, ...copies]) notionIds.add(after.id);
      for (const id of refiled) notionIds.add(id);
      restored.conflicts += copies.length;
      if (kind === 'categories') restored.categories += changes.length;
      if (kind === 'quizAnswers') restored.answers += changes.length;
    }
    onProgress(Math.min(1, (offset + STEP.bytes) / file.size));
  }
  reader.end();
  return { notions: notionIds.size, ...restored };
}
