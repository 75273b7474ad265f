import { v4 as uuid } from 'uuid';
import type { Backup } from '../../models/backup';
import { mergeCategories, mergeNotion } from '../../models/merge';
import type { Notion } from '../../models/notion';
import { compare } from '../../models/text/characters';
import type { Sql } from '../database/sql';
import { appendAnswers } from '../queries/answers';
import { listCategories } from '../queries/categoryReads';
import { putCategories } from '../queries/categoryWrites';
import { getNotions } from '../queries/notionReads';
import { putNotions } from '../queries/notionWrites';
import { putSessions } from '../queries/quizzes';
import type { OnProgress } from './types';

export interface Restored {
  /** Notions that were added, brought back or updated, conflict copies included. */
  notions: number;
  conflicts: number;
}

type Copy = Omit<Notion, 'id'>;

const NOTIONS_PER_BATCH = 500;
/** About as much work as a batch of notions, which keeps the progress even. */
const RECORDS_PER_BATCH = 5000;

const batches = <T>(records: T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(records.length / size) }, (_, index) =>
    records.slice(index * size, (index + 1) * size),
  );

async function mergeNotions(sql: Sql, notions: Notion[]): Promise<[Notion[], Copy[]]> {
  const ids = notions.map(({ id }) => id);
  const live = new Map((await getNotions(sql, ids)).map(notion => [notion.id, notion]));
  const merges = notions.map(notion => mergeNotion(notion, live.get(notion.id)));
  return [
    notions.filter((_, at) => merges[at]?.replaces),
    merges.flatMap(({ copy }) => copy ?? []),
  ];
}

/** Adds a conflict copy, unless an earlier restore or the file itself has brought it. */
async function keepOnce(sql: Sql, copy: Copy): Promise<boolean> {
  const kept = await sql.get(
    `SELECT 1 FROM notions JOIN bodies USING (key)
     WHERE deletedAt IS NULL AND localDate = ? AND createdAt = ? AND title = ? AND bodyHtml = ?`,
    [copy.localDate, copy.createdAt, copy.title, copy.bodyHtml],
  );
  if (!kept) await putNotions(sql, [{ ...copy, id: uuid() }]);
  return !kept;
}

/** Adds what a backup holds to the journal. The caller provides the transaction. */
export async function restoreBackup(
  sql: Sql,
  backup: Backup,
  onProgress: OnProgress,
): Promise<Restored> {
  const { added, localIds } = mergeCategories(backup.categories, await listCategories(sql));
  await putCategories(sql, added);
  const localId = (id: string): string => localIds.get(id) ?? id;

  // Oldest first, and answers by notion: the indexes then grow at their ends.
  const notions = backup.notions
    .map(notion => ({ ...notion, categoryId: localId(notion.categoryId) }))
    .sort((a, b) => compare(a.createdAt, b.createdAt));
  const places = new Map(notions.map(({ id }, place) => [id, place]));
  const answers = backup.quizAnswers
    .map(answer => ({ answer, place: places.get(answer.notionId) ?? 0 }))
    .sort((a, b) => a.place - b.place)
    .map(({ answer }) => answer);
  const sessions = backup.quizSessions.map(session => ({
    ...session,
    categoryIds: [...new Set(session.categoryIds.map(localId))],
  }));

  const restored: Restored = { notions: 0, conflicts: 0 };
  const copies: Copy[] = [];
  const steps = [
    ...batches(notions, NOTIONS_PER_BATCH).map(batch => async () => {
      const [winners, losers] = await mergeNotions(sql, batch);
      await putNotions(sql, winners);
      restored.notions += winners.length;
      copies.push(...losers);
    }),
    ...batches(sessions, RECORDS_PER_BATCH).map(batch => () => putSessions(sql, batch)),
    ...batches(answers, RECORDS_PER_BATCH).map(batch => () => appendAnswers(sql, batch)),
  ];
  for (const [index, step] of steps.entries()) {
    await step();
    onProgress((index + 1) / steps.length);
  }

  for (const copy of copies) if (await keepOnce(sql, copy)) restored.conflicts++;
  return { ...restored, notions: restored.notions + restored.conflicts };
}
