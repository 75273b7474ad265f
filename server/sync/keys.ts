// A record is found by one column. With three, PostgreSQL takes a new account to be small, and
// reads all of it for each lookup.

export const keyOf = (accountId: string, kind: string, id: string): string =>
  `${accountId} ${kind} ${id}`;

export function partsOf(key: string): { kind: string; id: string } {
  const [, kind = '', id = ''] = key.split(' ');
  return { kind, id };
}
