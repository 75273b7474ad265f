import type { Compilable, CompiledQuery } from 'kysely';
import type { Queries } from './types';

type Inputs = Record<string, unknown>;

/** Stands for the value at one place in a query's arguments. */
class Slot {
  constructor(private readonly path: string[]) {}

  valueIn(args: unknown): unknown {
    for (const key of this.path) args = (args as Inputs)[key];
    return args;
  }
}

function slotsFor(value: unknown, path: string[] = []): unknown {
  if (typeof value !== 'object' || value === null) return new Slot(path);
  const slots = Object.entries(value).map(([key, inner]) => [key, slotsFor(inner, [...path, key])]);
  return Array.isArray(value) ? slots.map(([, slot]) => slot) : Object.fromEntries(slots);
}

/**
 * A query that is built and compiled once, which otherwise costs about as much as running it. On
 * PostgreSQL, that takes small syncs from 0.8 times CouchDB's to 1.2 times.
 *
 * `build` gets slots in place of its arguments' values, so it may only pass them on as parameters.
 * One argument may be a list: the query is then compiled for each length. A process has one database.
 */
export function compiledOnce<Args extends unknown[], Row>(
  build: (db: Queries, ...args: Args) => Compilable<Row>,
): (db: Queries, ...args: Args) => Promise<Row[]> {
  const byLength = new Map<number | undefined, CompiledQuery<Row>>();
  return async (db, ...args) => {
    const length = args.find(Array.isArray)?.length;
    const query = byLength.get(length) ?? build(db, ...(slotsFor(args) as Args)).compile();
    byLength.set(length, query);
    const parameters = query.parameters.map(item =>
      item instanceof Slot ? item.valueIn(args) : item,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
