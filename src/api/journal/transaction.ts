import type { Moment } from '../../models/changes/moment';
import { KINDS } from '../../models/records';
import type { WritingSql } from '../database/sql';

/** What a commit can report as changed: each kind of record, and these. */
export const TOPICS = [
  ...KINDS,
  /** Their schedules, which follow from notions, answers and the setting. */
  'cards',
  'drafts',
  /** Which pictures and sounds are in use. */
  'files',
  /** Which of them the server may lack. */
  'fileOutbox',
  /** What this device remembers for itself. */
  'device',
  /** A change now waits to be sent. */
  'outbox',
  /** What the server is known to hold. */
  'synced',
  'reminder',
  /** Whose journal it is. */
  'owner',
  /** Everything is gone. */
  'erased',
] as const;

export type Topic = (typeof TOPICS)[number];

export interface Writer {
  sql: WritingSql;
  /** Whatever writes adds its topics. They are reported once the transaction commits. */
  changed: Set<Topic>;
  /** New notions get no cards yet, as their answers may still come. See `bulk.ts`. */
  putsOffCards?: boolean;
}

/** A write in progress, with one reading of the clock. */
export interface Transaction extends Writer, Moment {}
