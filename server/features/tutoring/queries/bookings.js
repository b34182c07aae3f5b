import { sql } from 'kysely';
import { insertIfNew } from '#server/db/insertIfNew.js';
import { precompile } from '#server/db/precompile.js';
import { precompilePage } from '#server/db/precompilePage.js';

const selectFor = (db, userId) =>
  db
    .selectFrom('bookings')
    .leftJoin('users', (join) =>
      join.on(
        sql`users.id = case when "studentId" = ${userId} then "tutorId" else "studentId" end`
      )
    )
    .selectAll('bookings')
    .select(['users.id as otherId', 'displayName', 'avatarUrl']);

const selectOwn = (db, userId) =>
  selectFor(db, userId).where(
    sql`("studentId" = ${userId} or "tutorId" = ${userId})`
  );

const selectBooking = precompile((db, { userId, id }) =>
  selectOwn(db, userId).where('bookings.id', '=', id)
);

/** A booking of the user's, with the other person. */
export const findBooking = async (db, userId, id) =>
  (await selectBooking(db, { userId, id }))[0];

const isOpen = (now) => sql`coalesce("dueAt", 0) > ${now}`;

function listsFor(column) {
  const list = (direction, condition) =>
    precompilePage(['start', 'bookings.id'], direction, (db, { userId, now }) =>
      selectFor(db, userId).where(column, '=', userId).where(condition(now))
    );
  return {
    upcoming: list('asc', isOpen),
    past: list('desc', (now) => sql`not ${isOpen(now)}`),
  };
}

/** By the user's role, and then `upcoming` (still open) or `past`. */
export const listBookings = {
  student: listsFor('studentId'),
  tutor: listsFor('tutorId'),
};

const selectRequestCount = precompile((db, { tutorId, now }) =>
  db
    .selectFrom('bookings')
    .select(db.fn.countAll().as('requested'))
    .where('tutorId', '=', tutorId)
    .where('start', '>', now)
    .where('state', '=', 'requested')
);

export const countRequests = async (db, tutorId, now) =>
  (await selectRequestCount(db, { tutorId, now }))[0];

export const listAllBookings = (db, userId) =>
  selectOwn(db, userId).orderBy('start').execute();

export const listUnstarted = (db, userId, now) =>
  selectOwn(db, userId)
    .where('start', '>', now)
    .where('dueAt', 'is not', null)
    .execute();

export const listDue = (db, now, limit) =>
  db
    .selectFrom('bookings')
    .selectAll()
    .where('dueAt', '<=', now)
    .limit(limit)
    .execute();

/** False if the slot has a live booking. */
export const insertBooking = (db, booking) =>
  insertIfNew(db, 'bookings', booking);

/** Applies `changes` only while the booking has the `expected` values. */
export async function updateBooking(db, expected, changes) {
  const { numUpdatedRows } = await db
    .updateTable('bookings')
    .set(changes)
    .where((row) => row.and(expected))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
