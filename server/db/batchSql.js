import { PostgresAdapter, sql } from 'kysely';

// A batch travels as one JSON parameter, so one prepared statement serves any size.

const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** The condition that a text column is in a JSON array. */
export const inJson = (db, column, json) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(array(select json_array_elements_text(${json})))`
    : sql`${sql.ref(column)} in (select value from json_each(${json}))`;

/** A `select` of `{ column: type }` from a JSON array of arrays, to insert from. */
export function selectJson(db, columns, json) {
  const elements = isPostgres(db) ? 'json_array_elements' : 'json_each';
  const values = Object.values(columns).map((type, index) =>
    sql.raw(`cast(value ->> ${index} as ${type})`)
  );
  // SQLite needs the `where` to tell a following `on conflict` from a join.
  return sql`select ${sql.join(values)} from ${sql.raw(elements)}(${json}) where true`;
}

export const toJsonRows = (columns, rows) =>
  JSON.stringify(
    rows.map((row) => Object.keys(columns).map((name) => row[name]))
  );

/** Locks a table's selected rows in the query's order. SQLite has one writer anyway. */
export const lockingRows = (db, query, table) =>
  isPostgres(db) ? query.forUpdate(table) : query;
