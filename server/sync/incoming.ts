import { MAX_PUSH_RECORDS, type PushReply, type PushRequest } from '../../src/models/protocol/sync';
import { isTombstone, type AnyRecord, type QuizAnswer } from '../../src/models/records';
import { decode } from '../../src/models/records/codec';
import { ID } from '../../src/models/records/fields';
import type { StoredRecord } from '../database/types';
import { Refusal } from '../http/refusal';
import { keyOf } from './keys';
import { fromWire } from './revisions';

/** A pushed record that the codec accepts. */
export interface Incoming extends Omit<StoredRecord, 'accountId' | 'revision' | 'deletedAt'> {
  base: number;
}

function idOf(value: unknown): string | null {
  const id = (value as Partial<AnyRecord> | null)?.id;
  return typeof id === 'string' && ID.test(id) ? id : null;
}

export function decodeChanges(
  accountId: string,
  changes: PushRequest['changes'],
): {
  incoming: Incoming[];
  refused: PushReply['refused'];
} {
  if (changes.reduce((sum, { records }) => sum + records.length, 0) > MAX_PUSH_RECORDS) {
    throw new Refusal('tooLarge', `A push holds at most ${MAX_PUSH_RECORDS} records.`);
  }
  const incoming: Incoming[] = [];
  const refused: PushReply['refused'] = [];
  const keys = new Set<string>();

  for (const change of changes) {
    const { kind } = change;
    const base = fromWire(change.base);
    for (const value of change.records) {
      const id = idOf(value);
      const key = keyOf(accountId, kind, id ?? '');
      if (id && keys.has(key)) throw new Refusal('invalid', 'A record is repeated in the push.');
      keys.add(key);

      const decoded = decode(kind, value);
      if (decoded.problem) {
        const { field, message } = decoded.problem;
        refused.push({ kind, id, reason: field ? `${field}: ${message}` : message });
        continue;
      }
      const { record, json } = decoded;
      // With its comma.
      const bytes = Buffer.byteLength(json) + 1;
      const notionKey =
        kind === 'quizAnswers'
          ? keyOf(accountId, 'notions', (record as QuizAnswer).notionId)
          : null;
      incoming.push({ key, kind, base, json, bytes, deleted: +isTombstone(record), notionKey });
    }
  }
  return { incoming, refused };
}
