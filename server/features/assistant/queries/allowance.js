import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';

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

const usage = precompile((db, { userId, day }) =>
  db
    .selectFrom('aiUsage')
    .select('used')
    .where('userId', '=', userId)
    .where('day', '=', day)
);

export const readUsed = async (db, today) =>
  (await usage(db, today))[0]?.used ?? 0;

export const deleteUsageBefore = (db, day) =>
  db.deleteFrom('aiUsage').where('day', '<', day).execute();

export const insertHold = (db, hold) =>
  db.insertInto('aiHolds').values(hold).execute();

/** Deletes the holds that meet a condition and gives them, so only one caller has each. */
export const takeHolds = (db, ...condition) =>
  db
    .deleteFrom('aiHolds')
    .where(...condition)
    .returning(['userId', 'day'])
    .execute();
