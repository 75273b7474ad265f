import { dequal } from 'dequal/lite';
import { asBase } from '../../models/merge/merge';
import type { AnyRecord } from '../../models/records';
import { IN_LIST, insertAll, runOver } from '../database/sql';
import type { Stored } from './records';
import type { Writer } from './transaction';

/** A version of a record that has passed the codec. */
export interface Incoming {
  record: AnyRecord;
  /** As the codec gave it, which spares writing it out again. */
  json?: string;
  /** The version that it and the stored one were both made from, where that is known. */
  base?: AnyRecord;
  /** Set if it is the server's own record. */
  revision?: string;
  /** False if the server has that revision, but no longer a record to go with it. */
  isOnServer?: boolean;
}

/** What merging made of one record. */
export interface Outcome {
  key: number;
  stored: Stored | undefined;
  incoming: Incoming;
  record: AnyRecord;
  isChanged: boolean;
}

/** A record waits in the outbox for as long as it differs from the server's. */
export function trackSync({ sql, changed }: Writer, kind: string, all: Outcome[]): void {
  const own = all.filter(({ incoming, isChanged }) => !incoming.revision && isChanged);
  const pulled = all.filter(({ incoming }) => incoming.revision);
  const differs = ({ record, incoming }: Outcome): boolean =>
    incoming.isOnServer === false || !dequal(record, incoming.record);
  const outgrown = pulled.filter(differs);

  insertAll(
    sql,
    'outbox',
    own.map(({ key, stored }) => ({ key, base: stored ? asBase(kind, stored.record) : null })),
    'ON CONFLICT DO UPDATE SET edits = edits + 1',
  );
  insertAll(
    sql,
    'outbox',
    outgrown.map(({ key, incoming }) => ({
      key,
      base: incoming.isOnServer === false ? null : asBase(kind, incoming.record),
    })),
    'ON CONFLICT DO UPDATE SET base = excluded.base',
  );
  runOver(
    sql,
    `DELETE FROM outbox WHERE key ${IN_LIST}`,
    pulled.filter(each => each.stored?.isWaiting && !differs(each)).map(({ key }) => key),
  );
  insertAll(
    sql,
    'revisions',
    pulled.map(({ key, incoming }) => ({ key, revision: incoming.revision })),
    'ON CONFLICT DO UPDATE SET revision = excluded.revision',
  );
  // A record that was set aside has another chance once it changes.
  runOver(
    sql,
    `DELETE FROM setAside WHERE kind || ' ' || id ${IN_LIST}`,
    own.filter(({ stored }) => stored).map(({ record }) => `${kind} ${record.id}`),
  );
  if (own.length + outgrown.length > 0) changed.add('outbox');
  if (pulled.length > 0) changed.add('synced');
}
