import { isField, isLive, isTombstone, type AnyRecord } from '../records';
import { later } from './order';

// The rule for every field that has none of its own, known to this version or not.

type Fields = Record<string, unknown>;

const valueOf = (side: AnyRecord | undefined, name: string): string | undefined =>
  JSON.stringify((side as Fields | undefined)?.[name]);

/** Names the last change to a record's text, or to whatever `updatedAt` stamps in its kind. */
const textVersion = (side: AnyRecord | undefined): string =>
  `${valueOf(side, 'updatedAt')} ${valueOf(side, 'editId')}`;

export const haveSameTextVersion = (a: AnyRecord, b: AnyRecord | undefined): boolean =>
  textVersion(a) === textVersion(b);

/** Gives the stamp that a field merges by, if it has one. A stamp merges by itself. */
function stampsAmong(kind: string, names: Set<string>): (name: string) => string | undefined {
  const isStamped = (name: string): boolean =>
    isField(kind, name)
      ? isField(kind, `${name}At`)
      : names.has(`${name}At`) && !isField(kind, `${name}At`);
  return name => {
    if (isStamped(name)) return `${name}At`;
    const field = name.replace(/At$/, '');
    return names.has(field) && isStamped(field) ? name : undefined;
  };
}

/** A later version's fields that have no stamp, and so belong to the text. */
export function fieldsOfText(kind: string, record: AnyRecord): Fields {
  const stampOf = stampsAmong(kind, new Set(Object.keys(record)));
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => !isField(kind, name) && !stampOf(name)),
  );
}

/**
 * No change takes a stamp away. Where one is missing, a version that does not know the field has
 * dropped it with a delete that lost, so the field stays as it was.
 */
export function withDroppedFields(kind: string, next: AnyRecord, base: AnyRecord): AnyRecord {
  const missing = Object.entries(base).filter(([name]) => !(name in next));
  if (missing.length === 0 || isTombstone(next)) return next;
  const stampOf = stampsAmong(kind, new Set(missing.map(([name]) => name)));
  const dropped = missing.filter(([name]) => {
    const stamp = stampOf(name);
    return stamp !== undefined && !(stamp in next);
  });
  return { ...next, ...Object.fromEntries(dropped) };
}

/** Leaves out what is undefined, as stored JSON does. */
export const defined = <T extends object>(record: T): T =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined)) as T;

/** A field goes to its later stamp or, with none, to the side whose text has won. */
export function mergeFields<T extends AnyRecord>(kind: string, winner: T, loser: T, from?: T): T {
  // A tombstone has dropped the fields that it would tell of.
  const base = isLive(from) ? from : undefined;
  const names = new Set([winner, loser].flatMap(Object.keys));
  const stampOf = stampsAmong(kind, names);
  const hasLostText = !haveSameTextVersion(loser, winner) && !haveSameTextVersion(loser, base);

  function sourceOf(name: string): T {
    // A tombstone neither keeps words that a later version added, nor takes them from an edit.
    if (!isField(kind, name) && isTombstone(winner) !== isTombstone(loser)) return winner;
    const stamp = stampOf(name);
    if (stamp) {
      const field = stamp.slice(0, -'At'.length);
      return later(winner, loser, side => [
        (side as Fields)[stamp] as string | null | undefined,
        valueOf(side, field),
        stamp in side,
      ]);
    }
    if (isField(kind, name) || hasLostText) return winner;
    // It changed with no text of its own, so no copy would keep it.
    return later(winner, loser, side => [
      base && valueOf(side, name) !== valueOf(base, name),
      haveSameTextVersion(side, winner),
      valueOf(side, name),
    ]);
  }
  return Object.fromEntries(
    [...names].flatMap(name => Object.entries(sourceOf(name)).filter(([each]) => each === name)),
  ) as T;
}
