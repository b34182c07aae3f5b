import { LRUCache } from 'lru-cache';

// On Node 20 the library's own row objects cost twice as much as these.
function rowMaker(statement) {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++)
      row[names[index]] = values[index];
    return row;
  };
}

function prepare(handle, sql) {
  const statement = handle.prepare(sql);
  const { readonly } = statement;
  if (!statement.reader) {
    return {
      readonly,
      run: (parameters) => ({
        rows: [],
        numAffectedRows: BigInt(statement.run(parameters).changes),
      }),
    };
  }

  const toRow = rowMaker(statement.raw());
  return {
    readonly,
    run: (parameters) => ({ rows: statement.all(parameters).map(toRow) }),
    async *stream(parameters, batchSize) {
      let rows = [];
      for (const values of statement.iterate(parameters)) {
        if (rows.push(toRow(values)) < batchSize) continue;
        yield { rows };
        rows = [];
      }
      if (rows.length > 0) yield { rows };
    },
  };
}

/** Gives a function from SQL to its statement, prepared once for this connection. */
export function cacheStatements(handle) {
  const statements = new LRUCache({
    max: 1000,
    // A bulk insert's statement is large, and rarely the same twice.
    maxSize: 1_000_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => prepare(handle, sql),
  });
  return (sql) => statements.memo(sql);
}
