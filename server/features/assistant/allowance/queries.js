import { sql } from 'kysely';

/** Counts one message unless `limit` is reached; one statement, so it cannot race. */
export async function countMessage(db, { userId, day }, limit) {
  const row = await db
    .insertInto('aiUsage')
    .values({ userId, day, used: 1 })
    .onConflict((conflict) => {
      const update = conflict
        .columns(['userId', 'day'])
        .doUpdateSet({ used: sql`"aiUsage".used + 1` });
      return limit === null ? update : update.where('aiUsage.used', '<', limit);
    })
    .returning('used')
    .executeTakeFirst();
  return row !== undefined;
}

export const uncountMessage = (db, { userId, day }) =>
  db
    .updateTable('aiUsage')
    .set({ used: sql`used - 1` })
    .where('userId', '=', userId)
    .where('day', '=', day)
    .execute();

export async function readUsed(db, { userId, day }) {
  const row = await db
    .selectFrom('aiUsage')
    .select('used')
    .where('userId', '=', userId)
    .where('day', '=', day)
    .executeTakeFirst();
  return row?.used ?? 0;
}

export const deleteUsageBefore = (db, day) =>
  db.deleteFrom('aiUsage').where('day', '<', day).execute();
