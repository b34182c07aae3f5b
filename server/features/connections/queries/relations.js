import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';

// Each condition takes two user ids: a value, or a column as `sql.ref('users.id')`.

export const hasBlocked = (userId, otherId) =>
  sql`exists (select 1 from blocks where blocks."userId" = ${userId} and blocks."blockedId" = ${otherId})`;

export const blockedEitherWay = (userId, otherId) =>
  sql`(${hasBlocked(userId, otherId)} or ${hasBlocked(otherId, userId)})`;

export const connected = (userId, otherId) =>
  sql`exists (select 1 from connections as pair where pair."userId" = ${userId} and pair."otherId" = ${otherId} and pair.state = 'connected')`;

/** `requested`, `incoming`, `connected` or `none`, as the first user sees it. */
export const connectionState = (userId, otherId) =>
  sql`coalesce((select state from connections as pair where pair."userId" = ${userId} and pair."otherId" = ${otherId}), 'none')`;

const selectRelation = precompile((db, { userId, otherId }) =>
  db.selectNoFrom([
    connectionState(userId, otherId).as('state'),
    hasBlocked(userId, otherId).as('hasBlocked'),
    hasBlocked(otherId, userId).as('isBlocked'),
  ])
);

/** `{ state, hasBlocked, isBlocked }`. `isBlocked` must never reach that user. */
export async function findRelation(db, userId, otherId) {
  const [row] = await selectRelation(db, { userId, otherId });
  return {
    state: row.state,
    hasBlocked: Boolean(row.hasBlocked),
    isBlocked: Boolean(row.isBlocked),
  };
}
