// All other data hangs on a row of one of these.
const ROOT_TABLES = ['users', 'professors', 'courses', 'reviews', 'auditLog'];

const firstTwo = (db, table, column) =>
  db.selectFrom(table).select(column).distinct().limit(2).execute();

/** Whether the database holds more than the universities that it began with. */
export async function holdsData(db) {
  for (const table of ROOT_TABLES) {
    if ((await firstTwo(db, table, 'id')).length > 0) return true;
  }
  return (await firstTwo(db, 'universities', 'revision')).length > 1;
}
