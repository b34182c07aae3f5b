/** A fact about this installation that every process shares, or undefined. */
export async function readFact(db, key) {
  const row = await db
    .selectFrom('installation')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row?.value;
}

/** Stores `value` unless the key has one, and gives back the one that holds. */
export async function keepFact(db, key, value) {
  await db
    .insertInto('installation')
    .values({ key, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readFact(db, key);
}
