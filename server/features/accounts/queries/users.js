import { insertIfNew } from '#server/db/insertIfNew.js';

export const findUser = (db, id) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export const findUserByEmail = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

/** False if the email is taken. */
export const insertUser = (db, user) => insertIfNew(db, 'users', user);

export const updateUser = (db, id, changes) =>
  db.updateTable('users').set(changes).where('id', '=', id).execute();

/** Reads the user, and makes other changes to them wait for this transaction. */
export const lockUser = (db, id) =>
  db
    .updateTable('users')
    .set((row) => ({ role: row.ref('role') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const markSeen = (db, ids, lastSeenAt) =>
  db.updateTable('users').set({ lastSeenAt }).where('id', 'in', ids).execute();

export const deleteUser = (db, id) =>
  db.deleteFrom('users').where('id', '=', id).execute();
