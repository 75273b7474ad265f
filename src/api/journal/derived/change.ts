import type { AnyRecord } from '../../../models/records';

/** A record's row, and what a write made of it. */
export interface Change<T = AnyRecord> {
  key: number;
  before: T | undefined;
  after: T;
}
