// All other data hangs on a row of one of these, or on a bundled university.
const ROOT_TABLES = ['users', 'professors', 'courses', 'auditLog'];

/** Whether anyone has added anything since the database was created. */
export async function holdsData(db) {
  for (const table of ROOT_TABLES) {
    if (await db.selectFrom(table).select('id').limit(1).executeTakeFirst())
      return true;
  }
  return false;
}
