import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '../../models/backup';
import {
  answerFields,
  categoryFields,
  notionFields,
  sessionFields,
} from '../../models/backupFields';
import { UNCATEGORIZED } from '../../models/category';
import type { Sql } from '../database/sql';
import type { OnProgress } from './types';

const RECORDS_PER_CHUNK = 2000;

interface Section {
  fields: object;
  /** Selects the live records, each with its fields and a rising `cursor`. */
  records: string;
}

const SECTIONS: Record<keyof Backup, Section> = {
  categories: {
    fields: categoryFields,
    records: `SELECT rowid AS cursor, * FROM categories
              WHERE deletedAt IS NULL AND id <> '${UNCATEGORIZED}'`,
  },
  notions: {
    fields: notionFields,
    records: `SELECT key AS cursor, id, nullif(categoryId, '${UNCATEGORIZED}') AS categoryId, title,
                bodyHtml, createdAt, localDate, updatedAt
              FROM notions JOIN bodies USING (key)`,
  },
  quizSessions: { fields: sessionFields, records: 'SELECT rowid AS cursor, * FROM quizSessions' },
  quizAnswers: {
    fields: answerFields,
    records: `SELECT answer.rowid AS cursor, answer.*, notions.id AS notionId
              FROM quizAnswers AS answer CROSS JOIN notions ON key = notionKey WHERE deletedAt IS NULL`,
  },
};

const asMember = (field: string): string =>
  `'${field}', ${field.endsWith('Ids') ? `json(${field})` : field}`;

interface Chunk {
  json: string;
  count: number;
  last: number;
}

const chunkAfter = (
  sql: Sql,
  { fields, records }: Section,
  cursor: number,
): Promise<Chunk | undefined> =>
  sql.get<Chunk>(
    `SELECT group_concat(json_object(${Object.keys(fields).map(asMember).join(', ')}), ',\n') AS json,
       count(*) AS count, max(cursor) AS last
     FROM (SELECT * FROM (${records}) WHERE cursor > ? ORDER BY cursor LIMIT ${RECORDS_PER_CHUNK})`,
    [cursor],
  );

/** Writes the backup in chunks, so that a large journal is never in memory. Gives its notions. */
export async function writeBackup(
  sql: Sql,
  append: (text: string) => Promise<void>,
  now: Date,
  onProgress: OnProgress,
): Promise<number> {
  const [notions, others] = await sql.json<[number, number]>(
    `SELECT json_array(sum(notionCount), count(*) + (SELECT count(*) FROM quizSessions)
       + (SELECT count(*) FROM quizAnswers)) FROM categories`,
  );
  let written = 0;

  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt: now.toISOString() };
  await append(JSON.stringify(header).slice(0, -1));
  for (const [name, section] of Object.entries(SECTIONS)) {
    await append(`,\n"${name}":[`);
    let chunk = await chunkAfter(sql, section, Number.MIN_SAFE_INTEGER);
    for (let separator = '\n'; chunk?.count; separator = ',\n') {
      await append(separator + chunk.json);
      written += chunk.count;
      onProgress(written / (notions + others));
      chunk = await chunkAfter(sql, section, chunk.last);
    }
    await append(']');
  }
  await append('}\n');
  return notions;
}
