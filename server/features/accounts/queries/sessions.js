import { precompile } from '#server/db/precompile.js';

/** What `request.user` holds. It is read on every request, so it stays short. */
export const findSessionUsers = precompile((db, { sessionId }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'users.id',
      'universityId',
      'role',
      'tier',
      'tierExpiresAt',
      'suspendedAt',
      'lastUsedAt',
    ])
    .where('sessions.id', '=', sessionId)
);

export const insertSession = (db, session) =>
  db.insertInto('sessions').values(session).execute();

export const updateSession = (db, id, changes) =>
  db.updateTable('sessions').set(changes).where('id', '=', id).execute();

/** Deletes the sessions that `where` picks, and gives their ids. */
export const deleteSessions = (db, where) =>
  db.deleteFrom('sessions').where(where).returning(['id', 'userId']).execute();
