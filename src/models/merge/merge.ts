import { dequal } from 'dequal/lite';
import {
  FIELDS,
  isKind,
  isTombstone,
  QUIZ_STATUSES,
  type AnyRecord,
  type Kind,
  type Notion,
  type RecordOf,
} from '../records';
import { mergeCategories } from './categories';
import { mergeNotions } from './notions';
import { later } from './order';

export interface Merged<T = AnyRecord> {
  record: T;
  /** The text that lost, to be kept as a notion of its own. */
  copy?: Notion;
}

type Rule<T> = (a: T, b: T, base: T | undefined) => Merged<T>;
type Fields = Record<string, unknown>;

const contentOf = (record: object, names: string[]): string =>
  JSON.stringify(names.map(name => (record as Fields)[name]));

/** For records that change as a whole: the higher rank wins, and content breaks a tie. */
const byRank =
  <K extends Kind>(kind: K, rankOf: (side: RecordOf<K>) => string | number | null) =>
  (a: RecordOf<K>, b: RecordOf<K>): Merged<RecordOf<K>> => ({
    record: later(a, b, side => [rankOf(side), contentOf(side, Object.keys(FIELDS[kind]))]),
  });

const RULES: { [K in Kind]: Rule<RecordOf<K>> } = {
  settings: byRank('settings', ({ updatedAt }) => updatedAt),
  categories: (a, b) => ({ record: mergeCategories(a, b) }),
  notions: mergeNotions,
  quizSessions: byRank('quizSessions', ({ status }) => QUIZ_STATUSES.indexOf(status)),
  quizAnswers: byRank('quizAnswers', ({ deletedAt }) => deletedAt),
};

/** What a later version added, field by field: the side that changed it wins. */
function withUnknownFields(
  merged: AnyRecord,
  known: object,
  sides: AnyRecord[],
  base: AnyRecord | undefined,
): AnyRecord {
  // A live side's fields may hold words, which a tombstone must not keep.
  const sources = sides.filter(side => !isTombstone(merged) || isTombstone(side));
  const isKnown = (name: string): boolean => Object.hasOwn(known, name);
  const names = new Set(sources.flatMap(Object.keys).filter(name => !isKnown(name)));

  const unknown = [...names].flatMap(name => {
    const valueIn = (side: object): string => contentOf(side, [name]);
    const source = sources.reduce((a, b) =>
      later(a, b, side => [base && valueIn(side) !== valueIn(base), name in side, valueIn(side)]),
    );
    return Object.entries(source).filter(([field]) => field === name);
  });
  return Object.fromEntries([
    ...Object.entries(merged).filter(([name]) => isKnown(name)),
    ...unknown,
  ]) as AnyRecord;
}

/**
 * The one result of two versions of a record, whichever is local. `base` is the version that both
 * were made from, where that is known. docs/data.md has the rules.
 */
export function merge(
  kind: string,
  local: AnyRecord | undefined,
  incoming: AnyRecord,
  base?: AnyRecord,
): Merged {
  if (local === undefined || dequal(local, base)) return { record: incoming };
  if (dequal(incoming, base) || dequal(incoming, local)) return { record: local };

  const sides = [local, incoming];
  if (!isKind(kind)) return { record: withUnknownFields({ id: local.id }, { id: 0 }, sides, base) };
  const { record, copy } = (RULES[kind] as unknown as Rule<AnyRecord>)(local, incoming, base);
  return { record: withUnknownFields(record, FIELDS[kind], sides, base), copy };
}

/** All that `merge` needs of a base. It holds no text, which would outlive an edit or a delete. */
export const asBase = (kind: string, record: AnyRecord): AnyRecord =>
  kind === 'notions' ? ({ ...record, title: '', bodyHtml: '' } as Notion) : record;
