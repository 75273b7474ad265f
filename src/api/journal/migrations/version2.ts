import type { OnProgress } from '../../../shared/progress';
import type { WritingSql } from '../../database/sql';
import { counted } from './counted';

const ROWS_PER_STEP = 2000;

const STORED = [
  `CREATE TABLE records (
     key INTEGER PRIMARY KEY,
     kind TEXT NOT NULL,
     id TEXT NOT NULL,
     json TEXT NOT NULL,
     UNIQUE (kind, id)
   ) STRICT`,
  `CREATE TABLE revisions (key INTEGER PRIMARY KEY, revision TEXT NOT NULL) STRICT`,
  `CREATE TABLE outbox (
     key INTEGER PRIMARY KEY,
     edits INTEGER NOT NULL DEFAULT 1,
     base TEXT
   ) STRICT`,
  `CREATE TABLE setAside (
     kind TEXT NOT NULL,
     id TEXT NOT NULL,
     reason TEXT NOT NULL,
     PRIMARY KEY (kind, id)
   ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE device (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT, WITHOUT ROWID`,
];

/** For each old table: its kind of record, the rows that are records, and one of them as JSON. */
const COPIES: [kind: string, rows: string, json: string][] = [
  [
    'categories',
    `categories AS old WHERE id <> 'uncategorized'`,
    `'id', id, 'name', name, 'color', color, 'icon', icon, 'position', position,
     'createdAt', createdAt, 'updatedAt', updatedAt, 'movedAt', NULL, 'restoredAt', NULL,
     'deletedAt', deletedAt`,
  ],
  [
    'notions',
    'notions AS old LEFT JOIN bodies USING (key) WHERE true',
    // Deleting a category stamped the notions that it moved with its own instant.
    `'id', id, 'categoryId', coalesce(nullif(categoryId, 'uncategorized'),
       (SELECT id FROM categories WHERE deletedAt = old.updatedAt)),
     'title', title, 'bodyHtml', coalesce(bodyHtml, ''), 'bodyFormat', 1, 'createdAt', createdAt,
     'localDate', localDate, 'updatedAt', updatedAt, 'editId', NULL, 'replaced', json_array(),
     'movedAt', NULL, 'bothWays', json('false'), 'bothWaysAt', NULL, 'stopped', json_array(),
     'stoppedAt', NULL, 'firstDue', NULL, 'copyOf', NULL, 'restoredAt', NULL, 'deletedAt', deletedAt`,
  ],
  [
    'quizSessions',
    'quizSessions AS old WHERE true',
    `'id', id, 'categoryIds', json(categoryIds), 'notionIds', json(notionIds), 'parts', json_array(),
     'retryOf', retryOf, 'mode', mode, 'size', size, 'startedAt', startedAt,
     'finishedAt', finishedAt, 'status', status`,
  ],
  [
    'quizAnswers',
    'quizAnswers AS old WHERE true',
    `'id', id, 'sessionId', sessionId, 'notionId', (SELECT id FROM notions WHERE key = notionKey),
     'part', 'whole', 'result', result, 'answeredAt', answeredAt, 'localDate', localDate,
     'deletedAt', NULL`,
  ],
];

const AFTER_COPYING = [
  `CREATE INDEX answersByNotion ON records (json ->> 'notionId') WHERE kind = 'quizAnswers'`,
  `CREATE INDEX answersByQuiz ON records (json ->> 'sessionId') WHERE kind = 'quizAnswers'`,
  'INSERT INTO outbox (key) SELECT key FROM records',
  `INSERT INTO device SELECT 'quizId', json_quote(id) FROM quizSessions WHERE status = 'active'
   ORDER BY startedAt DESC LIMIT 1`,

  'ALTER TABLE drafts RENAME TO oldDrafts',
  'CREATE TABLE drafts (slot TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT',
  `INSERT INTO drafts SELECT slot, json_object(
     'base', json((SELECT json FROM records WHERE kind = 'notions' AND id = slot)),
     'content', json_object(
       'title', title, 'bodyHtml', bodyHtml, 'categoryId', categoryId, 'bothWays', json('false')))
   FROM oldDrafts`,

  // prettier-ignore
  ...['oldDrafts', 'quizAnswers', 'quizSessions', 'searchIndex', 'bodies', 'notions', 'days', 'categories']
    .map(table => `DROP TABLE ${table}`),
];

const DERIVED = [
  `CREATE TABLE notions (
     key INTEGER PRIMARY KEY,
     recordKey INTEGER NOT NULL UNIQUE,
     id TEXT NOT NULL,
     categoryId TEXT NOT NULL,
     namedCategoryId TEXT,
     localDate TEXT NOT NULL,
     isCopy INTEGER NOT NULL,
     plan TEXT NOT NULL,
     timesReviewed INTEGER NOT NULL,
     timesForgotten INTEGER NOT NULL
   ) STRICT`,
  'CREATE INDEX notionsByDay ON notions (localDate)',
  'CREATE INDEX notionsByCategory ON notions (categoryId)',
  'CREATE INDEX conflictCopies ON notions (key) WHERE isCopy',
  'CREATE INDEX forgottenNotions ON notions (timesForgotten) WHERE timesForgotten > 0',
  ...counted('dayCounts', 'notions', ['localDate']),
  ...counted('categoryCounts', 'notions', ['categoryId']),

  `CREATE TABLE cards (
     notionKey INTEGER NOT NULL,
     part TEXT NOT NULL,
     categoryId TEXT NOT NULL,
     dueDate TEXT,
     leitnerDue TEXT,
     adaptiveDue TEXT,
     box INTEGER NOT NULL,
     timesReviewed INTEGER NOT NULL,
     stability REAL,
     answeredOn TEXT,
     fadesOn TEXT NOT NULL,
     lastAskedOn TEXT,
     lastAskedPart TEXT,
     PRIMARY KEY (notionKey, part)
   ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX cardsByDueDate ON cards (dueDate, timesReviewed = 0, categoryId)',
  'CREATE INDEX cardsByBox ON cards (box, dueDate, timesReviewed = 0, categoryId)',
  `CREATE INDEX cardsByFading ON cards (categoryId, fadesOn) WHERE fadesOn <> ''`,
  'CREATE INDEX cardsByLastAsked ON cards (lastAskedOn) WHERE lastAskedOn IS NOT NULL',
  ...counted('dueCounts', 'cards', ['categoryId', 'dueDate']),
  ...counted('fadingCounts', 'cards', ['categoryId', 'fadesOn']),

  `CREATE TABLE studyDays (
     localDate TEXT PRIMARY KEY,
     answers INTEGER NOT NULL,
     knew INTEGER NOT NULL
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE searchTexts (
     key INTEGER PRIMARY KEY,
     stage INTEGER NOT NULL DEFAULT 0,
     folded TEXT
   ) STRICT`,
  'CREATE INDEX unindexedTexts ON searchTexts (stage) WHERE stage < 2',
  'CREATE TABLE staleTexts (key INTEGER PRIMARY KEY, folded TEXT NOT NULL) STRICT',
  `CREATE VIRTUAL TABLE searchIndex USING fts5(
     grams, content = '', columnsize = 0, detail = none, tokenize = ascii, prefix = '1 2'
   )`,
  `INSERT INTO searchIndex (searchIndex, rank) VALUES ('secure-delete', 1)`,
];

async function copy(
  sql: WritingSql,
  [kind, rows, json]: (typeof COPIES)[number],
  onStep: () => void,
): Promise<void> {
  for (let after = Number.MIN_SAFE_INTEGER; ; onStep()) {
    const step = `FROM ${rows} AND old.rowid > CAST(? AS INTEGER) ORDER BY old.rowid LIMIT ${ROWS_PER_STEP}`;
    sql.run(
      `INSERT INTO records (kind, id, json) SELECT '${kind}', id, json_object(${json}) ${step}`,
      [after],
    );
    const last = await sql.json<number | null>(
      `SELECT json_quote(max(place)) FROM (SELECT old.rowid AS place ${step})`,
      [after],
    );
    if (last === null) return;
    after = last;
  }
}

/** Every record becomes JSON in one table. All other tables now follow from that one. */
export async function version2(sql: WritingSql, onProgress: OnProgress): Promise<void> {
  const total = await sql.json<number>(
    `SELECT ${COPIES.map(([table]) => `(SELECT count(*) FROM ${table})`).join(' + ')}`,
  );
  let steps = 0;
  const onStep = (): void => onProgress(Math.min(1, (++steps * ROWS_PER_STEP) / total));

  for (const statement of STORED) sql.run(statement);
  for (const table of COPIES) await copy(sql, table, onStep);
  for (const statement of [...AFTER_COPYING, ...DERIVED]) sql.run(statement);
}
