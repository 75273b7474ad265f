import { counted } from './counted';

/** The records stay as they are. Cards gain what their rules read, and texts are folded anew. */
export const version3: string[] = [
  ...['cards', 'dueCounts', 'fadingCounts'].map(table => `DROP TABLE ${table}`),
  ...['notions', 'studyDays', 'searchTexts', 'staleTexts'].map(table => `DELETE FROM ${table}`),
  `INSERT INTO searchIndex (searchIndex) VALUES ('delete-all')`,

  'ALTER TABLE notions ADD COLUMN copyOf TEXT',
  'CREATE INDEX copiesByOriginal ON notions (copyOf) WHERE copyOf IS NOT NULL',

  `CREATE TABLE cards (
     notionKey INTEGER NOT NULL,
     part TEXT NOT NULL,
     categoryId TEXT NOT NULL,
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
     PRIMARY KEY (notionKey, part)
   ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX cardsByDueDate ON cards (dueDate, isNew, categoryId)',
  'CREATE INDEX cardsByBox ON cards (box, dueDate, isNew, categoryId)',
  'CREATE INDEX cardsByFading ON cards (categoryId, fadesOn) WHERE NOT isNew',
  'CREATE INDEX cardsByDatedOn ON cards (datedOn)',
  ...counted('dueCounts', 'cards', ['categoryId', 'dueDate']),
  ...counted('fadingCounts', 'cards', ['categoryId', 'fadesOn']),
];
