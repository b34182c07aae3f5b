import { sql } from 'kysely';

export const saveCode = (db, code) =>
  db
    .insertInto('oneTimeCodes')
    .values(code)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'purpose'])
        .doUpdateSet({ ...code, attempts: 0 })
    )
    .execute();

export const countAttempt = (db, key) =>
  db
    .updateTable('oneTimeCodes')
    .set({ attempts: sql`attempts + 1` })
    .where((row) => row.and(key))
    .returningAll()
    .executeTakeFirst();

export const takeCode = (db, key) =>
  db
    .deleteFrom('oneTimeCodes')
    .where((row) => row.and(key))
    .returningAll()
    .executeTakeFirst();
