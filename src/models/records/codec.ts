import * as v from 'valibot';
import { FIELDS, isKind, WORDS, type AnyRecord, type Kind, type RecordOf } from '.';
import { id } from './fields';

/** What may name a kind, in this version or a later one. */
export const KIND = /^[a-z][a-zA-Z]{0,39}$/;

/** Far above any record that the app writes. It bounds the fields that it does not know. */
const MAX_RECORD_LENGTH = 1_000_000;
const MAX_DEPTH = 8;

export type Decoded<T> =
  | { record: T; json: string; problem?: undefined }
  /** `field` is empty when the whole record is at fault. */
  | { record?: undefined; problem: { field: string; message: string } };

type Schema = v.GenericSchema<unknown, AnyRecord>;

// Loose, so that what a later version added passes through this one unharmed.
const schemaOf = (fields: v.ObjectEntries): Schema => v.looseObject({ ...fields, id });

const LIVE = new Map(Object.entries(FIELDS).map(([kind, fields]) => [kind, schemaOf(fields)]));
const TOMBSTONES = new Map(
  Object.entries(WORDS).map(([kind, words]) => [
    kind,
    schemaOf({ ...FIELDS[kind as Kind], ...v.entriesFromList(words, v.literal('')) }),
  ]),
);
const UNKNOWN_KIND = schemaOf({});

const isDeeperThan = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some(inner => isDeeperThan(inner, depth - 1)));

const refusal = (field: string, message: string): Decoded<never> => ({
  problem: { field, message },
});

/** The one check of a record, for forms, backups, the wire and the server. */
export function decode<K extends Kind>(kind: K, value: unknown): Decoded<RecordOf<K>>;
export function decode(kind: string, value: unknown): Decoded<AnyRecord>;
export function decode(kind: string, value: unknown): Decoded<AnyRecord> {
  if (!isKind(kind) && !KIND.test(kind)) return refusal('', 'The kind is not valid.');
  if (isDeeperThan(value, MAX_DEPTH)) return refusal('', 'It is nested too deeply.');

  const isDeleted = Boolean((value as AnyRecord | null | undefined)?.deletedAt);
  const schema = (isDeleted ? TOMBSTONES.get(kind) : undefined) ?? LIVE.get(kind) ?? UNKNOWN_KIND;
  const { success, output, issues } = v.safeParse(schema, value, {
    abortEarly: true,
    // The default messages quote the value, which may be a notion's text.
    message: 'It is missing or not valid.',
  });
  if (!success) return refusal(String(issues[0].path?.[0].key ?? ''), issues[0].message);

  const json = JSON.stringify(output);
  return json.length > MAX_RECORD_LENGTH
    ? refusal('', 'It is too large.')
    : { record: output, json };
}
