/** Triggers that keep `table` counting the rows of `source` by the `columns` that are its key. */
export function counted(table: string, source: string, columns: string[]): string[] {
  const add = (row: string, step: number): string =>
    `INSERT INTO ${table} SELECT ${columns.map(column => `${row}.${column}`)}, ${step}
       WHERE ${row}.${columns.at(-1)} IS NOT NULL
       ON CONFLICT DO UPDATE SET count = count + excluded.count;`;
  const remove = `${add('old', -1)}
    DELETE FROM ${table} WHERE count = 0 AND (${columns}) = (${columns.map(name => `old.${name}`)});`;
  return [
    `CREATE TABLE ${table} (${columns.map(column => `${column} TEXT NOT NULL`)},
       count INTEGER NOT NULL, PRIMARY KEY (${columns})) STRICT, WITHOUT ROWID`,
    `CREATE TRIGGER ${table}Insert AFTER INSERT ON ${source} BEGIN ${add('new', 1)} END`,
    `CREATE TRIGGER ${table}Delete AFTER DELETE ON ${source} BEGIN ${remove} END`,
    `CREATE TRIGGER ${table}Update AFTER UPDATE OF ${columns} ON ${source}
       BEGIN ${remove} ${add('new', 1)} END`,
  ];
}
