// Both databases take over 32,000 parameters; smaller statements are reused more.
const PARAMETERS_PER_STATEMENT = 2000;

/** Inserts any number of rows that have the same columns. */
export async function insertRows(
  db,
  table,
  rows,
  { skipExisting = false } = {}
) {
  if (rows.length === 0) return;
  const size = Math.floor(
    PARAMETERS_PER_STATEMENT / Object.keys(rows[0]).length
  );
  for (let start = 0; start < rows.length; start += size) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + size))
      .$if(skipExisting, (query) =>
        query.onConflict((conflict) => conflict.doNothing())
      )
      .execute();
  }
}
