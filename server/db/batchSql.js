import { PostgresAdapter, sql } from 'kysely';
import { precompile } from './precompile.js';

// Statements for batches, each prepared once whatever the batch's size.

const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** The condition that a text column is in a JSON array. */
export const inJson = (db, column, json) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(array(select json_array_elements_text(${json})))`
    : sql`${sql.ref(column)} in (select value from json_each(${json}))`;

/**
 * Gives a function of `(db, rows)` that inserts the columns `names`. `refine`
 * may add an `on conflict`. PostgreSQL takes all in one round trip. SQLite has no
 * round trips, and would journal each page that a many-row statement touches.
 */
export function precompileInsert(table, names, refine = (query) => query) {
  const insert = (db, source) =>
    refine(db.insertInto(table).columns(names).expression(source));
  const insertAll = precompile((db, { json }) =>
    insert(
      db,
      sql`select ${sql.join(names.map((name) => sql.ref(name)))}
        from json_populate_recordset(null::${sql.table(table)}, ${json})`
    )
  );
  let insertOne;

  return async (db, rows) => {
    if (isPostgres(db)) {
      await insertAll(db, { json: JSON.stringify(rows, names) });
    } else {
      // The names only hold the parameters' places.
      insertOne ??= insert(db, sql`values (${sql.join(names)})`).compile();
      const runs = rows.map((row) => names.map((name) => row[name]));
      await db.executeQuery({ runs, ...insertOne });
    }
  };
}

/** Locks a table's selected rows in the query's order. SQLite has one writer anyway. */
export const lockingRows = (db, query, table) =>
  isPostgres(db) ? query.forUpdate(table) : query;
