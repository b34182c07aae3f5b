import { precompileInsert } from './batchSql.js';

const skipping = (query) =>
  query.onConflict((conflict) => conflict.doNothing());

const insertsByShape = new Map();

/** Inserts rows that have the same columns, all or none. */
export async function insertRows(
  db,
  table,
  rows,
  { skipExisting = false } = {}
) {
  if (rows.length === 0) return;
  const names = Object.keys(rows[0]);
  const shape = [table, skipExisting, ...names].join();
  if (!insertsByShape.has(shape)) {
    const refine = skipExisting ? skipping : undefined;
    insertsByShape.set(shape, precompileInsert(table, names, refine));
  }
  const insert = (on) => insertsByShape.get(shape)(on, rows);
  await (db.isTransaction ? insert(db) : db.transaction().execute(insert));
}
