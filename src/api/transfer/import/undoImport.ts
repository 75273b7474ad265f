import { deletedWithImport, tombstoneOf } from '../../../models/changes/deletion';
import { isUntouched } from '../../../models/import/records';
import { isCounted } from '../../../models/quiz';
import { isLive, type Notion } from '../../../models/records';
import { isImportedAnswer } from '../../../models/records/imported';
import { inStages, type Checkpoint } from '../../../shared/progress';
import type { Sql } from '../../database/sql';
import { setSetting } from '../../journal/actions/settings';
import { applyEdits } from '../../journal/apply';
import { unqueueFilesOf } from '../../journal/files/outbox';
import { listCategories, unitedCategories } from '../../journal/queries/categories';
import { listDrafts } from '../../journal/queries/drafts';
import { allRecords, answersWith, STEP, storedRecords } from '../../journal/records';
import type { Transaction } from '../../journal/transaction';
import { lastImport, type ChangedSetting } from './lastImport';
import { inSteps } from './steps';

export interface Undone {
  removed: number;
  /** Notions that the learner has changed since, or has begun to. They keep their history. */
  kept: number;
  importedAnswers: number;
  /** Those that the learner gave here to the removed notions. They come back if those do. */
  ownAnswers: number;
  restoresSettings: boolean;
}

interface Undoing {
  outcome: Undone;
  notionIds: string[];
  answerIds: string[];
  categoryIds: string[];
  /** Those that still are as the import left them. */
  settings: ChangedSetting[];
}

/** The import's answers to notions that it did not create, as a newer export has. */
const answersToOthers = (sql: Sql, importId: string, notionIds: string[]): Promise<string[]> =>
  sql.json(
    `SELECT json_group_array(id) FROM records INDEXED BY answersByQuiz
     WHERE kind = 'quizAnswers' AND json ->> 'sessionId' = ? AND json ->> 'deletedAt' IS NULL
       AND json ->> 'notionId' NOT IN (SELECT value FROM json_each(?))`,
    [importId, JSON.stringify(notionIds)],
  );

/** What undoing the last import would do now. */
export async function planUndo(sql: Sql, checkpoint: Checkpoint): Promise<Undoing> {
  const [last, drafts, present] = await Promise.all([
    lastImport.get(sql),
    listDrafts(sql),
    allRecords(sql, 'settings'),
  ]);
  const { notionIds: created = [], categoryIds = [], importId } = last ?? {};
  const drafted = new Set(drafts.map(({ notionId }) => notionId));
  const goes = (notion: Notion): boolean =>
    isUntouched(notion, importId) && !drafted.has(notion.id);

  const notionIds: string[] = [];
  const answerIds = importId ? await answersToOthers(sql, importId, created) : [];
  let [kept, ownAnswers] = [0, 0];
  await inSteps(created, checkpoint, async ids => {
    const stored = await storedRecords(sql, 'notions', ids);
    const live = [...stored.values()].map(({ record }) => record as Notion).filter(isLive);
    const going = live.filter(goes).map(({ id }) => id);
    notionIds.push(...going);
    kept += live.length - going.length;
    for (const answer of (await answersWith(sql, 'notionId', going)).filter(isCounted)) {
      if (isImportedAnswer(answer)) answerIds.push(answer.id);
      else ownAnswers++;
    }
  });
  const settings = (last?.settings ?? []).filter(({ id, after }) =>
    present.some(setting => setting.id === id && setting.value === after),
  );
  const outcome = {
    removed: notionIds.length,
    kept,
    importedAnswers: answerIds.length,
    ownAnswers,
    restoresSettings: settings.length > 0,
  };
  return { outcome, notionIds, answerIds, categoryIds, settings };
}

async function deleteIfEmpty(tx: Transaction, categoryIds: string[]): Promise<void> {
  const { shownId } = await unitedCategories(tx.sql);
  const categories = await listCategories(tx.sql);
  const empty = new Set(categories.filter(each => each.notionCount === 0).map(({ id }) => id));
  await applyEdits(tx, 'categories', categoryIds, category =>
    isLive(category) && empty.has(shownId(category.id))
      ? deletedWithImport('categories', category, tx)
      : undefined,
  );
}

/** Deletes what the last import created, as changes that sync spreads. Its files are then unused. */
export async function undoImport(tx: Transaction, checkpoint: Checkpoint): Promise<Undone> {
  const [ofPlan, ofChanges] = inStages(checkpoint, 1, 5);
  const { outcome, notionIds, answerIds, categoryIds, settings } = await planUndo(tx.sql, ofPlan);
  const [ofNotions, ofAnswers] = inStages(ofChanges, notionIds.length, answerIds.length / 2);
  // Notions go first, so that no card is replayed for its lost answers.
  await inSteps(notionIds, ofNotions, ids =>
    applyEdits(tx, 'notions', ids, notion => deletedWithImport('notions', notion!, tx)),
  );
  unqueueFilesOf(tx, notionIds);
  const deleteAnswers = (ids: string[]): unknown =>
    applyEdits(tx, 'quizAnswers', ids, answer => tombstoneOf('quizAnswers', answer!, tx));
  await inSteps(answerIds, ofAnswers, deleteAnswers, STEP.records);
  await deleteIfEmpty(tx, categoryIds);
  for (const { id, before } of settings) await setSetting(tx, id, before);
  lastImport.set(tx, null);
  return outcome;
}
