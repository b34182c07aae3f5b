import { insertRows } from './insertRows.js';

/**
 * For a merge: points the rows whose key holds `fromId` in `column` at `intoId`, and
 * drops those that are then there twice. Gives all of them, as moved.
 */
export async function moveRows(db, table, column, { fromId, intoId }) {
  const rows = await db
    .deleteFrom(table)
    .where(column, '=', fromId)
    .returningAll()
    .execute();
  const moved = rows.map((row) => ({ ...row, [column]: intoId }));
  await insertRows(db, table, moved, { skipExisting: true });
  return moved;
}
