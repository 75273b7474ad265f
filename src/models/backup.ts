import { UserError } from '../shared/errors';
import { strings } from '../shared/strings';
import {
  answerFields,
  categoryFields,
  notionFields,
  sessionFields,
  type Fields,
} from './backupFields';
import { UNCATEGORIZED, type Category } from './category';
import type { Notion } from './notion';
import type { QuizAnswer, QuizSession } from './quiz';

export const BACKUP_FORMAT = 'notes-quiz-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 400;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface Backup {
  categories: Category[];
  notions: Notion[];
  quizSessions: QuizSession[];
  quizAnswers: QuizAnswer[];
}

type Json = Record<string, unknown>;

const causes = strings.backup;

function refuse(cause: string): never {
  throw new UserError(cause);
}

function orRefuse<T>(cause: string, attempt: () => T): T {
  try {
    return attempt();
  } catch {
    refuse(cause);
  }
}

function parseObject(bytes: Uint8Array): Json {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const text = orRefuse(causes.notUtf8, () => decoder.decode(bytes)).trimStart();
  if (text === '') refuse(causes.empty);
  if (!text.startsWith('{')) refuse(causes.foreign);
  return orRefuse(causes.notJson, () => JSON.parse(text));
}

function readRecords<T extends { id: string }>(file: Json, list: string, fields: Fields<T>): T[] {
  const records = file[list];
  if (!Array.isArray(records)) refuse(causes.invalid(list));
  const names = Object.keys(fields) as (keyof T & string)[];
  const seen = new Set<string>();

  return records.map((source: Json | null, index) => {
    const record = {} as T;
    for (const name of names) {
      const value = fields[name](source?.[name]);
      if (value === undefined) refuse(causes.invalid(`${list}[${index}].${name}`));
      record[name] = value;
    }
    if (seen.has(record.id)) refuse(causes.repeated(`${list}[${index}].id`));
    seen.add(record.id);
    return record;
  });
}

function checkReferences({ categories, notions, quizSessions, quizAnswers }: Backup): void {
  const categoryIds = new Set([UNCATEGORIZED, ...categories.map(({ id }) => id)]);
  notions.forEach(({ categoryId }, index) => {
    if (!categoryIds.has(categoryId)) refuse(causes.dangling(`notions[${index}].categoryId`));
  });

  const notionIds = new Set(notions.map(({ id }) => id));
  const answeredIn = new Map(quizSessions.map(({ id }) => [id, new Set<string>()]));
  quizAnswers.forEach(({ sessionId, notionId }, index) => {
    const answered = answeredIn.get(sessionId);
    if (!answered) refuse(causes.dangling(`quizAnswers[${index}].sessionId`));
    if (!notionIds.has(notionId)) refuse(causes.dangling(`quizAnswers[${index}].notionId`));
    if (answered.has(notionId)) refuse(causes.repeated(`quizAnswers[${index}]`));
    answered.add(notionId);
  });
}

/** Reads a backup file whole, or throws a UserError that names what is wrong with it. */
export function parseBackup(bytes: Uint8Array): Backup {
  const file = parseObject(bytes);
  if (file.format !== BACKUP_FORMAT) refuse(causes.foreign);
  if (typeof file.version === 'number' && file.version > BACKUP_VERSION) refuse(causes.newer);
  if (file.version !== BACKUP_VERSION) refuse(causes.invalid('version'));

  const backup = {
    categories: readRecords(file, 'categories', categoryFields),
    notions: readRecords(file, 'notions', notionFields),
    quizSessions: readRecords(file, 'quizSessions', sessionFields),
    quizAnswers: readRecords(file, 'quizAnswers', answerFields),
  };
  checkReferences(backup);
  return backup;
}
