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

const me = sql.ref('users.id');
const partner = sql.ref('members.partnerId');

function watchersOf(db, { ids, showOnline }) {
  const users = db
    .selectFrom('users')
    .where(inJson(db, 'users.id', ids))
    .where('showOnline', '=', showOnline);
  const partners = users
    .innerJoin('members', 'members.userId', 'users.id')
    .select(['users.id as userId', 'partnerId as watcherId'])
    .where(sql`not ${blockedEitherWay(me, partner)}`);
  // A block also removes the connection.
  const connections = users
    .innerJoin('connections', 'connections.userId', 'users.id')
    .select(['users.id as userId', 'otherId as watcherId'])
    .where('state', '=', sql.lit('connected'));
  return partners.union(connections);
}

const selectWatchers = precompile(watchersOf);

/**
 * Who may see the presence of each of these users, as `{ userId, watcherId }`: their
 * connections and conversation partners.
 */
export const listWatchers = (db, userIds) =>
  selectWatchers(db, { ids: JSON.stringify(userIds), showOnline: 1 });

/** The same for a user who hides being online: who would see it otherwise. */
export const listFormerWatchers = (db, userId) =>
  selectWatchers(db, { ids: JSON.stringify([userId]), showOnline: 0 });

/** The user's one row of `listWatchers` for this watcher, if there is one. */
export const findWatcher = (db, userId, watcherId) =>
  db
    .selectFrom(
      watchersOf(db, { ids: JSON.stringify([userId]), showOnline: 1 }).as(
        'watchers'
      )
    )
    .selectAll()
    .where('watcherId', '=', watcherId)
    .executeTakeFirst();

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
