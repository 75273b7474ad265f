export const BACKUP_FORMAT = 'notes-quiz-backup';
export const BACKUP_VERSION = 2;
/** Of its JSON. Pictures and sounds have no limit. */
export const MAX_BACKUP_MEGABYTES = 400;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The lists that a backup of any version has. */
export const REQUIRED_LISTS = ['categories', 'notions', 'quizSessions', 'quizAnswers'] as const;

// A backup with pictures or sounds is a zip.

export const RECORDS_PATH = 'backup.json';

/** The extension is only for people who look inside. */
export const pathOfFile = (hash: string, extension?: string): string =>
  `files/${hash}${extension ? `.${extension}` : ''}`;

export const hashAtPath = (path: string): string | undefined =>
  /^files\/([\da-f]{64})(\.\w+)?$/.exec(path)?.[1];
