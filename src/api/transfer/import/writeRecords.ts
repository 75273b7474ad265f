import { WAITING_LANES } from '../../../models/cards/lanes';
import { asRestored } from '../../../models/changes/restoring';
import { countNewAnswers, type Choices, type Comparison } from '../../../models/import/choices';
import {
  fileEntries,
  importedAnswer,
  importedNotions,
  type Importing,
  type WaitingLine,
} from '../../../models/import/records';
import type { Entry, History, Source } from '../../../models/import/source';
import { cardsIn } from '../../../models/quiz';
import { isLive, type Kind, type Notion, type RecordOf } from '../../../models/records';
import { newImportId } from '../../../models/records/imported';
import { LIMIT_SETTINGS, limitValue, SCHEDULE_SETTING } from '../../../models/settings';
import { compare } from '../../../models/text/characters';
import { localDays } from '../../../shared/localDay';
import { inStages, type Checkpoint } from '../../../shared/progress';
import { IN_LIST, type Sql } from '../../database/sql';
import { setSetting } from '../../journal/actions/settings';
import { apply, checked } from '../../journal/apply';
import { inBulk } from '../../journal/bulk';
import { unitedCategories } from '../../journal/queries/categories';
import { countDue } from '../../journal/queries/decks';
import { getLimits, getSchedule } from '../../journal/queries/settings';
import { allRecords, STEP } from '../../journal/records';
import type { Transaction } from '../../journal/transaction';
import { lastImport, type ChangedSetting } from './lastImport';
import { inSteps } from './steps';

/** These take about as long to import as one notion does. */
export const LIKE_A_NOTION = { answers: 4, fileBytes: 10_000 };
/** About what a notion's record has besides its body. */
const NOTION_BYTES = 1000;

export interface ImportJob {
  source: Source;
  comparison: Comparison;
  choices: Choices;
}

export interface Written {
  notions: number;
  answers: number;
  /** Its cards that are due, or among today's new ones. */
  dueToday: number;
}

type Work = Transaction & Importing;

export const getWaitingLine = (sql: Sql): Promise<WaitingLine> =>
  sql.json(
    `SELECT json_object('count', count(*), 'lastDay', max(iif(lane = 'waiting', dueDate, NULL)))
     FROM cards WHERE lane ${IN_LIST}`,
    [JSON.stringify(WAITING_LANES)],
  );

/** Adds the records that are missing or deleted here, and gives their ids. It changes no other. */
async function addMissing<K extends Kind>(
  work: Work,
  kind: K,
  records: RecordOf<K>[],
): Promise<string[]> {
  const { changes } = await apply(work, kind, records, (record, stored) => {
    const here = stored?.record;
    if (isLive(here)) return;
    // An answer of a new import outlives a tombstone as it is.
    const next = here && kind !== 'quizAnswers' ? asRestored(kind, record, here, work) : record;
    return { record: checked(kind, next as RecordOf<K>), base: here };
  });
  return changes.map(({ after }) => after.id);
}

/** Saves the settings that the preview showed. */
async function chooseSettings(
  tx: Transaction,
  choices: Choices,
  hasHistory: boolean,
): Promise<{ pace: number; settings: ChangedSetting[] }> {
  const [{ newCards }, schedule] = await Promise.all([getLimits(tx.sql), getSchedule(tx.sql)]);
  const { pace = newCards, isAdaptive } = choices;
  const settings = [
    { id: LIMIT_SETTINGS.newCards, before: limitValue(newCards), after: limitValue(pace) },
    {
      id: SCHEDULE_SETTING,
      before: schedule,
      after: hasHistory && isAdaptive ? 'adaptive' : schedule,
    },
  ].filter(({ before, after }) => before !== after);
  for (const { id, after } of settings) await setSetting(tx, id, after);
  return { pace, settings };
}

function firstAnswersTo(entries: Entry[], history: History | undefined): Map<string, number> {
  const firstAnswers = new Map<string, number>();
  for (const entry of entries) {
    const [answers = []] = history?.answersTo([entry]) ?? [];
    const first = answers.reduce((least, { answeredAt }) => Math.min(least, answeredAt), Infinity);
    if (answers.length > 0) firstAnswers.set(entry.id, first);
  }
  return firstAnswers;
}

async function addAnswers(
  work: Work,
  entries: Entry[],
  { held }: Comparison,
  history: History,
  checkpoint: Checkpoint,
): Promise<number> {
  let count = 0;
  const entriesPerStep = Math.ceil(
    (STEP.records * entries.length) / (history.count + entries.length),
  );
  const add = async (some: Entry[]): Promise<void> => {
    const answers = history.answersTo(some).flatMap((log, at) => {
      const { id } = some[at]!;
      return log.map(answer => importedAnswer(held.get(id) ?? id, answer, work));
    });
    count += (await addMissing(work, 'quizAnswers', answers)).length;
  };
  await inSteps(entries, checkpoint, add, entriesPerStep);
  return count;
}

/** Writes an import's records. `entries` are the chosen ones, with their real files. */
export async function writeRecords(
  tx: Transaction,
  entries: Entry[],
  { source, comparison, choices }: ImportJob,
  checkpoint: Checkpoint,
): Promise<Written> {
  const history = choices.takesHistory ? source.history : undefined;
  const hasHistory = history !== undefined && countNewAnswers(entries, source, comparison) > 0;
  const { pace, settings } = await chooseSettings(tx, choices, hasHistory);
  const due = async (): Promise<number> => cardsIn(await countDue(tx.sql, tx.today));
  const [{ shown }, records, { lastDay }, dueBefore] = await Promise.all([
    unitedCategories(tx.sql),
    allRecords(tx.sql, 'categories'),
    getWaitingLine(tx.sql),
    due(),
  ]);
  const importId = newImportId(tx.newId());
  const { categories, categoryIdOf } = fileEntries(entries, choices, { shown, records }, tx);
  const placing = { categoryIdOf, lastDay, pace, firstAnswers: firstAnswersTo(entries, history) };

  const added = await inBulk(tx, checkpoint, async (bulk, onProgress) => {
    const work = { ...bulk, importId, dayOf: localDays() };
    const answerWork = (history?.count ?? 0) / LIKE_A_NOTION.answers;
    const ofRecords: Checkpoint = async fraction => onProgress(fraction);
    const [ofNotions, ofAnswers] = inStages(ofRecords, entries.length, answerWork);
    const categoryIds = await addMissing(work, 'categories', categories);

    // Oldest first, so that the indexes grow at their ends.
    const notions = importedNotions(entries, placing, work);
    notions.sort((a, b) => compare(a.createdAt, b.createdAt));
    const notionIds: string[] = [];
    const add = async (some: Notion[]): Promise<unknown> =>
      notionIds.push(...(await addMissing(work, 'notions', some)));
    const bytes = notions.reduce((sum, { bodyHtml }) => sum + NOTION_BYTES + bodyHtml.length, 0);
    await inSteps(notions, ofNotions, add, Math.ceil((STEP.bytes * notions.length) / bytes));

    const answered = [...entries, ...source.entries.filter(({ id }) => comparison.held.has(id))];
    const answers = history ? await addAnswers(work, answered, comparison, history, ofAnswers) : 0;
    return { categoryIds, notionIds, answers };
  });

  const { notionIds, answers } = added;
  if (notionIds.length + answers > 0)
    lastImport.set(tx, { day: tx.today, importId, settings, ...added });
  return { notions: notionIds.length, answers, dueToday: Math.max(0, (await due()) - dueBefore) };
}
