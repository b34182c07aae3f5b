import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';
import { withPerson } from './people.js';

export const insertBlock = (db, block) =>
  db
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** False if there was no such block. */
export async function deleteBlock(db, userId, blockedId) {
  const { numDeletedRows } = await db
    .deleteFrom('blocks')
    .where('userId', '=', userId)
    .where('blockedId', '=', blockedId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

const selectBlocked = (db, userId) =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .where('blocks.userId', '=', userId);

export const listBlocked = precompile((db, { userId, since, id, limit }) =>
  selectBlocked(db, userId)
    .$call(withPerson)
    .select('blocks.createdAt as since')
    .where(sql`(blocks."createdAt", "blockedId") < (${since}, ${id})`)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(limit)
);

export const listAllBlocked = (db, userId) =>
  selectBlocked(db, userId)
    .select(['users.id', 'displayName', 'blocks.createdAt as since'])
    .execute();

/** Everyone whom the user blocked or was blocked by. */
export const listEstranged = precompile((db, { userId }) =>
  db
    .selectFrom('blocks')
    .select('blockedId as id')
    .where('userId', '=', userId)
    .unionAll(
      db
        .selectFrom('blocks')
        .select('userId as id')
        .where('blockedId', '=', userId)
    )
);
