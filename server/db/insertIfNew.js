/** Inserts a row unless its key is taken, and says whether it did. */
export async function insertIfNew(db, table, row) {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto(table)
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}
