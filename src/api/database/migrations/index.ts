import type { OnProgress } from '../../progress';
import type { Sql } from '../sql';
import { version1 } from './version1';
import { version2 } from './version2';

export type Migration = string[] | ((sql: Sql, onProgress: OnProgress) => Promise<void>);

/**
 * Step N takes the schema from version N to N + 1, and leaves the derived tables empty: they are
 * filled after the last step. A released step never changes, and calls none of the app's rules.
 */
export const migrations: Migration[] = [version1, version2];
