import * as v from 'valibot';
import { isDay } from '../../shared/days';
import { storable } from '../text/characters';

type Field<T> = v.GenericSchema<T, T>;

/** Ids go into URLs as they are. */
export const ID = /^[\w-]{1,100}$/;

export const id = v.pipe(v.string(), v.regex(ID));

export const ids = v.pipe(
  v.array(id),
  v.check(list => new Set(list).size === list.length),
);

export const integer = v.pipe(v.number(), v.safeInteger());

export const day = v.pipe(v.string(), v.check(isDay));

const INSTANT = /^.{10}T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d+)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;
const CANONICAL_LENGTH = '2027-01-05T09:00:00.000Z'.length;

/** Any ISO 8601 instant with a zone. It comes out in UTC, so that instants compare as strings. */
export const instant = v.pipe(
  v.string(),
  v.rawTransform<string, string>(({ dataset: { value }, addIssue }) => {
    const isValid = INSTANT.test(value) && isDay(value.slice(0, 10));
    const isCanonical = value.length === CANONICAL_LENGTH && value.endsWith('Z');
    const utc = isValid && !isCanonical ? new Date(value).toISOString() : value;
    if (!isValid || utc.length !== CANONICAL_LENGTH) addIssue();
    return utc;
  }),
);

/** When something happened, or null if it never has. */
export const stamp = v.optional(v.nullable(instant), null);

type OwnStamp = v.NullishSchema<typeof instant, undefined>;

/**
 * A field that merges apart from the others, by the stamp `<name>At` beside it. Give a new one no
 * default, and the records that are already stored need no migration.
 */
export const stamped = <Name extends string, Schema>(
  name: Name,
  schema: Schema,
): Record<Name, Schema> & Record<`${Name}At`, OwnStamp> =>
  ({ [name]: schema, [`${name}At`]: v.nullish(instant) }) as ReturnType<
    typeof stamped<Name, Schema>
  >;

/** When each piece under one shared stamp last changed. `merge/pieces` reads it. */
export const pieceStamps = v.optional(v.record(v.string(), instant));

/** One of some words, or a later version's. */
export const choice = id;

/** Text within the limits that `problemWith` sets. */
export const text = (problemWith: (value: string) => string | undefined): Field<string> =>
  v.pipe(
    v.string(),
    v.transform(storable),
    v.rawCheck(({ dataset, addIssue }) => {
      const message = dataset.typed ? problemWith(dataset.value) : undefined;
      if (message !== undefined) addIssue({ message });
    }),
  );
