import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';
import { precompilePage } from '#server/db/precompilePage.js';
import { THEM, visibleTo, withPerson } from './people.js';
import { connected } from './relations.js';

const opposite = (state) => (state === 'requested' ? 'incoming' : state);

/** The two rows of a pair, where `state` is as `userId` sees it. */
export const pairRows = (userId, otherId, state, since) => [
  { userId, otherId, state, since },
  { userId: otherId, otherId: userId, state: opposite(state), since },
];

export const savePair = (db, ...pair) =>
  db
    .insertInto('connections')
    .values(pairRows(...pair))
    .onConflict((conflict) =>
      conflict.columns(['userId', 'otherId']).doUpdateSet({
        state: sql.ref('excluded.state'),
        since: sql.ref('excluded.since'),
      })
    )
    .execute();

/** False if there was nothing between them. */
export async function deletePair(db, userId, otherId) {
  const { numDeletedRows } = await db
    .deleteFrom('connections')
    .where('userId', 'in', [userId, otherId])
    .where('otherId', 'in', [userId, otherId])
    .executeTakeFirst();
  return numDeletedRows > 0;
}

const selectOwn = (db, userId) =>
  db
    .selectFrom('connections')
    .innerJoin('users', 'users.id', 'connections.otherId')
    .where('connections.userId', '=', userId)
    .where('users.suspendedAt', 'is', null);

export const listConnections = precompilePage(
  ['since', 'otherId'],
  'desc',
  (db, { userId, state }) =>
    selectOwn(db, userId)
      .$call(withPerson)
      .select(['state', 'since'])
      .where('state', '=', state)
);

export const countConnections = precompile((db, { userId }) =>
  selectOwn(db, userId)
    .select(['state', db.fn.countAll().as('count')])
    .groupBy('state')
);

export const listMutuals = precompile((db, { viewerId, id, limit }) =>
  selectOwn(db, viewerId)
    .$call(withPerson)
    .select(sql`count(*) over ()`.as('total'))
    .where('state', '=', 'connected')
    .where(connected(id, THEM))
    .where(visibleTo(viewerId))
    .orderBy('since', 'desc')
    .limit(limit)
);

export const listAllConnections = (db, userId) =>
  selectOwn(db, userId)
    .select(['users.id', 'displayName', 'state', 'since'])
    .execute();
