import { UserError } from '../shared/errors';
import { strings } from '../shared/strings';

// The drivers report SQLite's errors only as text.
const CAUSES: [RegExp, string][] = [
  [/disk is full|disk I\/O error|quota|no space left/i, strings.failure.storage],
  [/not a database|malformed/i, strings.failure.unreadable],
];

/** What to tell the learner about an error. */
export function describeFailure(error: unknown): string {
  if (error instanceof UserError) return error.message;
  const message = error instanceof Error ? error.message : String(error);
  if (message.includes(strings.failure.inUse)) return strings.failure.inUse;
  const known = CAUSES.find(([pattern]) => pattern.test(message));
  return known?.[1] ?? strings.failure.other(message.replace(/^.*Original error: /s, ''));
}
