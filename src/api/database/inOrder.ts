export type Param = string | number | null;

/** `transaction` is a number that all the statements of one transaction share. */
export type Execute = (
  statement: string,
  params?: Param[],
  transaction?: number,
) => Promise<object[]>;

/**
 * Runs statements in the order of the calls, so that a caller need not wait for each. Once one of a
 * transaction has failed, the rest fail with it and are not run: SQLite may have rolled back by
 * itself, and would commit each of them alone.
 */
export function inOrder(execute: Execute): Execute {
  let last: Promise<unknown> = Promise.resolve();
  let open: { transaction: number; soFar: Promise<unknown> } | undefined;

  return (statement, params, transaction) => {
    const earlier = open?.transaction === transaction ? open?.soFar : undefined;
    const rows = last.then(() => earlier).then(() => execute(statement, params));
    last = rows.catch(() => undefined);
    if (transaction !== undefined) open = { transaction, soFar: rows };
    return rows;
  };
}
