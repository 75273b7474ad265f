import { counted } from './counted';

const IS_DATED = `lane IN ('forgotten', 'unasked', 'seen')`;

/** The records stay as they are. Cards gain what their rules read, and texts are folded anew. */
export const version3: string[] = [
  ...['cards', 'dueCounts', 'fadingCounts'].map(table => `DROP TABLE ${table}`),
  ...['notions', 'studyDays', 'searchTexts', 'staleTexts'].map(table => `DELETE FROM ${table}`),
  `INSERT INTO searchIndex (searchIndex) VALUES ('delete-all')`,

  'ALTER TABLE notions ADD COLUMN copyOf TEXT',
  'CREATE INDEX copiesByOriginal ON notions (copyOf) WHERE copyOf IS NOT NULL',
  'ALTER TABLE notions ADD COLUMN hasCards INTEGER NOT NULL DEFAULT 1',
  'CREATE INDEX notionsWithCards ON notions (id) WHERE hasCards',
  'CREATE INDEX notionsWithoutCards ON notions (key) WHERE NOT hasCards',
  'ALTER TABLE studyDays ADD COLUMN cards INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE studyDays ADD COLUMN newCards INTEGER NOT NULL DEFAULT 0',

  `CREATE TABLE notionFiles (
     recordKey INTEGER NOT NULL,
     hash TEXT NOT NULL,
     PRIMARY KEY (recordKey, hash)
   ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX notionFilesByHash ON notionFiles (hash)',
  `CREATE TABLE fileOutbox (
     hash TEXT NOT NULL,
     recordKey INTEGER NOT NULL,
     edits INTEGER NOT NULL DEFAULT 1,
     isUnsent INTEGER NOT NULL,
     PRIMARY KEY (hash, recordKey)
   ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE cards (
     notionKey INTEGER NOT NULL,
     part TEXT NOT NULL,
     categoryId TEXT NOT NULL,
     lane TEXT NOT NULL,
     turn REAL NOT NULL,
     dueDate TEXT,
     leitnerDue TEXT,
     adaptiveDue TEXT,
     box INTEGER NOT NULL,
     timesReviewed INTEGER NOT NULL,
     isNew INTEGER NOT NULL,
     stability REAL,
     answeredOn TEXT,
     fadesOn TEXT NOT NULL,
     datedOn TEXT NOT NULL,
     lastAskedPart TEXT,
     seenOn TEXT NOT NULL,
     examRecall REAL,
     isUnreached INTEGER NOT NULL,
     PRIMARY KEY (notionKey, part)
   ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX cardsByLane ON cards (lane, dueDate, turn, categoryId)',
  `CREATE INDEX cardsByBox ON cards (box, dueDate, isNew, categoryId) WHERE ${IS_DATED}`,
  'CREATE INDEX cardsByFading ON cards (categoryId, fadesOn) WHERE NOT isNew',
  `CREATE INDEX cardsByDatedOn ON cards (datedOn) WHERE ${IS_DATED}`,
  `CREATE INDEX cardsByExam ON cards (categoryId, examRecall, turn, isUnreached)
   WHERE examRecall IS NOT NULL`,
  ...counted('dueCounts', 'cards', ['categoryId', 'lane', 'dueDate']),
  ...counted('fadingCounts', 'cards', ['categoryId', 'fadesOn']),
];
