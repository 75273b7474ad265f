/** The schema of 0.1.0. */
export const version1: string[] = [
  `CREATE TABLE categories (
       id TEXT PRIMARY KEY,
       name TEXT NOT NULL,
       color TEXT NOT NULL,
       icon TEXT NOT NULL,
       position INTEGER NOT NULL,
       createdAt TEXT NOT NULL,
       updatedAt TEXT NOT NULL,
       deletedAt TEXT,
       notionCount INTEGER NOT NULL DEFAULT 0
     ) STRICT`,
  `INSERT INTO categories (id, name, color, icon, position, createdAt, updatedAt)
     VALUES ('uncategorized', 'Uncategorized', '#8C8579', 'inbox', -1,
             '1970-01-01T00:00:00.000Z', '1970-01-01T00:00:00.000Z')`,

  `CREATE TABLE notions (
       key INTEGER PRIMARY KEY,
       id TEXT NOT NULL UNIQUE,
       categoryId TEXT NOT NULL REFERENCES categories,
       title TEXT NOT NULL,
       preview TEXT NOT NULL,
       createdAt TEXT NOT NULL,
       localDate TEXT NOT NULL,
       updatedAt TEXT NOT NULL,
       deletedAt TEXT,
       box INTEGER NOT NULL,
       dueDate TEXT NOT NULL,
       timesReviewed INTEGER NOT NULL,
       timesForgotten INTEGER NOT NULL,
       lastReviewedAt TEXT
     ) STRICT`,
  'CREATE INDEX notionsByDay ON notions (localDate) WHERE deletedAt IS NULL',
  'CREATE INDEX notionsByCategory ON notions (categoryId) WHERE deletedAt IS NULL',
  'CREATE INDEX notionsByDueDate ON notions (categoryId, dueDate) WHERE deletedAt IS NULL',
  'CREATE INDEX deletedNotions ON notions (deletedAt) WHERE deletedAt IS NOT NULL',

  `CREATE TABLE bodies (
       key INTEGER PRIMARY KEY REFERENCES notions,
       foldedText TEXT NOT NULL,
       bodyHtml TEXT NOT NULL
     ) STRICT`,
  `CREATE VIRTUAL TABLE searchIndex USING fts5(
       grams, content = '', contentless_delete = 1, detail = none, tokenize = ascii, prefix = '1 2'
     )`,

  `CREATE TABLE days (
       localDate TEXT PRIMARY KEY,
       notionCount INTEGER NOT NULL
     ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER countNewNotion AFTER INSERT ON notions BEGIN
       INSERT INTO days VALUES (new.localDate, 1)
         ON CONFLICT DO UPDATE SET notionCount = notionCount + 1;
       UPDATE categories SET notionCount = notionCount + 1 WHERE id = new.categoryId;
     END`,
  `CREATE TRIGGER recountNotion AFTER UPDATE OF categoryId, deletedAt ON notions BEGIN
       UPDATE days SET notionCount = notionCount + (new.deletedAt IS NULL) - (old.deletedAt IS NULL)
         WHERE localDate = new.localDate;
       UPDATE categories SET notionCount = notionCount - (old.deletedAt IS NULL)
         WHERE id = old.categoryId;
       UPDATE categories SET notionCount = notionCount + (new.deletedAt IS NULL)
         WHERE id = new.categoryId;
     END`,

  `CREATE TABLE quizSessions (
       id TEXT PRIMARY KEY,
       categoryIds TEXT NOT NULL,
       notionIds TEXT NOT NULL,
       retryOf TEXT,
       mode TEXT NOT NULL,
       size INTEGER NOT NULL,
       startedAt TEXT NOT NULL,
       finishedAt TEXT,
       status TEXT NOT NULL
     ) STRICT`,
  `CREATE INDEX activeQuizzes ON quizSessions (status) WHERE status = 'active'`,

  `CREATE TABLE quizAnswers (
       id TEXT PRIMARY KEY,
       sessionId TEXT NOT NULL REFERENCES quizSessions,
       notionKey INTEGER NOT NULL REFERENCES notions,
       result TEXT NOT NULL,
       answeredAt TEXT NOT NULL,
       localDate TEXT NOT NULL,
       UNIQUE (notionKey, sessionId)
     ) STRICT`,
  'CREATE INDEX answersByDay ON quizAnswers (localDate, result, notionKey)',

  `CREATE TABLE drafts (
       slot TEXT PRIMARY KEY,
       categoryId TEXT NOT NULL,
       title TEXT NOT NULL,
       bodyHtml TEXT NOT NULL
     ) STRICT`,
];
