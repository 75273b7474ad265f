import type { OnProgress } from '../../../shared/progress';
import type { WritingSql } from '../../database/sql';
import { deriveAll } from '../derived';
import { version1 } from './version1';
import { version2 } from './version2';
import { version3 } from './version3';

type Migration = string[] | ((sql: WritingSql, onProgress: OnProgress) => Promise<void>);

/**
 * Step N takes the schema from version N to N + 1, and leaves the derived tables empty: they are
 * filled after the last step. A released step never changes, and calls none of the app's rules.
 */
const MIGRATIONS: Migration[] = [version1, version2, version3];

export async function migrate(
  sql: WritingSql,
  from: number,
  onProgress: OnProgress,
): Promise<void> {
  const steps = [...MIGRATIONS.slice(from), deriveAll];
  for (const [index, step] of steps.entries()) {
    const report: OnProgress = fraction => onProgress((index + fraction) / steps.length);
    report(0);
    if (typeof step === 'function') await step(sql, report);
    else for (const statement of step) sql.run(statement);
  }
  sql.run(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
