import { UserError, type FailureKind } from './errors';
import { strings } from './strings';

/** What went wrong: a kind for code, and a sentence for the learner. */
export interface Failure {
  kind: FailureKind;
  message: string;
}

// The drivers report errors only as text.
const KNOWN_CAUSES: [RegExp, FailureKind, string][] = [
  [/disk is full|disk I\/O error|quota|no space left/i, 'storageFull', strings.failure.storage],
  [/not a database|malformed/i, 'unreadable', strings.failure.unreadable],
  [/security ?error|missing required OPFS/i, 'storageBlocked', strings.failure.blocked],
  [new RegExp(strings.failure.blocked), 'storageBlocked', strings.failure.blocked],
  [new RegExp(strings.failure.inUse), 'inUse', strings.failure.inUse],
];

function classify(error: unknown): Failure {
  if (error instanceof UserError) return { kind: error.kind, message: error.message };
  const text = error instanceof Error ? error.message : String(error);
  const [, kind, message] = KNOWN_CAUSES.find(([pattern]) => pattern.test(text)) ?? [];
  return {
    kind: kind ?? 'unexpected',
    message: message ?? strings.failure.other(text),
  };
}

/** Turns an error into a failure, and logs its cause. */
export function toFailure(error: unknown): Failure {
  const failure = classify(error);
  const cause = error instanceof UserError ? error.cause : error;
  if (cause !== undefined) console.warn(`Failure: ${failure.kind}`, cause);
  return failure;
}
