import { dequal } from 'dequal/lite';
import { createBackupReader } from '../../../models/backup/reader';
import { asRestored } from '../../../models/changes/restoring';
import type { UnitedCategories } from '../../../models/merge/categories';
import type { AnyRecord, Category, Notion } from '../../../models/records';
import { awaitedLater } from '../../../shared/awaitedLater';
import type { PickedFile } from '../../../shared/fileContents';
import type { OnProgress } from '../../../shared/progress';
import { apply } from '../../journal/apply';
import { inBulk } from '../../journal/bulk';
import { unitedCategories } from '../../journal/queries/categories';
import { STEP } from '../../journal/records';
import type { Transaction } from '../../journal/transaction';

const PIECE_BYTES = STEP.bytes / 8;
/** Text that is held for longer outlives the quick collections, and piles up until a full one. */
const NOTION_BYTES_PER_STEP = STEP.bytes / 4;

/** What a restore added, brought back or updated. */
export interface Restored {
  /** With the conflict copies, and those that are back in a category. */
  notions: number;
  conflicts: number;
  categories: number;
  /** The names of the categories that it made one with another. */
  united: string[];
  answers: number;
}

/** Counts what the learner sees, as several records may stand behind one category. */
function categoriesRestored(
  before: UnitedCategories,
  after: UnitedCategories,
): Pick<Restored, 'categories' | 'united'> {
  const changed = after.shown.filter(each => !before.shown.some(old => dequal(old, each)));
  const shownBefore = ({ id }: Category): string => before.membersOf(id)[0]?.id ?? id;
  const united = after.shown.filter(
    ({ id }) => new Set(after.membersOf(id).map(shownBefore)).size > 1,
  );
  return { categories: changed.length, united: united.map(({ name }) => name) };
}

async function restoreRecords(
  tx: Transaction,
  file: Pick<PickedFile, 'size' | 'read'>,
  onProgress: OnProgress,
  onNotions?: (notions: Notion[]) => void,
): Promise<Restored> {
  const reader = createBackupReader();
  const notionIds = new Set<string>();
  const restored = { conflicts: 0, answers: 0 };
  const before = await unitedCategories(tx.sql);

  /** One step's records by kind. Its small pieces leave SQLite's replies room in between. */
  async function readFrom(start: number): Promise<[Map<string, AnyRecord[]>, end: number]> {
    const byKind = new Map<string, AnyRecord[]>();
    const room = (): number => (byKind.has('notions') ? NOTION_BYTES_PER_STEP : STEP.bytes);
    let at = start;
    for (; at < Math.min(start + room(), file.size); at += PIECE_BYTES) {
      for (const { kind, records } of reader.push(await file.read(at, PIECE_BYTES))) {
        byKind.set(kind, (byKind.get(kind) ?? []).concat(records));
      }
    }
    return [byKind, at];
  }

  let coming = readFrom(0);
  for (let done = 0; done < file.size; onProgress(Math.min(1, done / file.size))) {
    const [batches, end] = await coming;
    // The next step is checked while SQLite stores this one.
    coming = awaitedLater(readFrom((done = end)));
    for (const [kind, records] of batches) {
      const { changes, copies, refiled } = await apply(tx, kind, records, (record, stored) => ({
        record: asRestored(kind, record, stored?.record, tx),
      }));
      if (kind === 'notions') onNotions?.(records as Notion[]);
      const notions = kind === 'notions' ? changes : [];
      for (const { after } of [...notions, ...copies]) notionIds.add(after.id);
      for (const id of refiled) notionIds.add(id);
      restored.conflicts += copies.length;
      if (kind === 'quizAnswers') restored.answers += changes.length;
    }
  }
  reader.end();
  const categories = categoriesRestored(before, await unitedCategories(tx.sql));
  return { notions: notionIds.size, ...restored, ...categories };
}

/**
 * Adds the records of a backup's JSON, which it reads once and in order. A fault anywhere in it undoes
 * the transaction. `onNotions` hears of all its notions, whether or not they change anything.
 */
export const restoreBackup: typeof restoreRecords = (tx, file, onProgress, onNotions) =>
  inBulk(tx, onProgress, (bulk, report) => restoreRecords(bulk, file, report, onNotions));
