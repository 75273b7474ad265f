export const BACKUP_FORMAT = 'notes-quiz-backup';
export const BACKUP_VERSION = 2;
export const MAX_BACKUP_MEGABYTES = 400;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The lists that a backup of any version has. */
export const REQUIRED_LISTS = ['categories', 'notions', 'quizSessions', 'quizAnswers'] as const;
