import { insertIfNew } from '#server/db/insertIfNew.js';
import { precompile } from '#server/db/precompile.js';
import { precompilePage } from '#server/db/precompilePage.js';
import { withPerson } from './people.js';

export const insertBlock = (db, block) => insertIfNew(db, 'blocks', block);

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

export const listBlocked = precompilePage(
  ['blocks.createdAt', 'blockedId'],
  'desc',
  (db, { userId }) =>
    selectBlocked(db, userId)
      .$call(withPerson)
      .select('blocks.createdAt as since')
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
