import { insertIfNew } from '#server/db/insertIfNew.js';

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
  await insertIfNew(db, 'installation', { key, value });
  return readFact(db, key);
}
