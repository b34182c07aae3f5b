import { sql } from 'kysely';
import { inJson } from '#server/db/batchSql.js';
import { precompile } from '#server/db/precompile.js';
import {
  blockedEitherWay,
  connected,
} from '#server/features/connections/queries/relations.js';
import { shareLesson } from '#server/features/tutoring/queries/lessons.js';

export const findRecipient = (db, senderId, id) =>
  db
    .selectFrom('users')
    .select([
      'messagePolicy',
      sql`(${connected(senderId, id)} or ${shareLesson(senderId, id)})`.as(
        'knowsSender'
      ),
    ])
    .where('id', '=', id)
    .where('suspendedAt', 'is', null)
    .where(sql`not ${blockedEitherWay(senderId, id)}`)
    .executeTakeFirst();

const selectWatchers = precompile((db, { ids }) => {
  const shown = db
    .selectFrom('users')
    .where(inJson(db, 'users.id', ids))
    .where('showOnline', '=', sql.lit(1));
  const partners = shown
    .innerJoin('members', 'members.userId', 'users.id')
    .select(['users.id as userId', 'partnerId as watcherId'])
    .where(
      sql`not ${blockedEitherWay(sql.ref('users.id'), sql.ref('members.partnerId'))}`
    );
  // A block also removes the connection.
  const connections = shown
    .innerJoin('connections', 'connections.userId', 'users.id')
    .select(['users.id as userId', 'otherId as watcherId'])
    .where('state', '=', sql.lit('connected'));
  return partners.union(connections);
});

/** Who may see the presence of each of these users, as `{ userId, watcherId }`. */
export const listWatchers = (db, userIds) =>
  selectWatchers(db, { ids: JSON.stringify(userIds) });

const selectUsableSessions = precompile((db, { ids }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('sessions.id')
    .where(inJson(db, 'sessions.id', ids))
    .where('suspendedAt', 'is', null)
);

export async function findUsableSessions(db, ids) {
  const rows = await selectUsableSessions(db, { ids: JSON.stringify(ids) });
  return new Set(rows.map(({ id }) => id));
}
