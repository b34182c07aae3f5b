import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';

const COLUMNS = { student: 'studentId', tutor: 'tutorId' };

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

const listsFor = (column) => {
  const page = (db, { userId, start, id, limit }, beyond, direction) =>
    selectFor(db, userId)
      .where(column, '=', userId)
      .where(sql`(start, bookings.id) ${sql.raw(beyond)} (${start}, ${id})`)
      .orderBy('start', direction)
      .orderBy('bookings.id', direction)
      .limit(limit);
  const isOpen = ({ now }) => sql`coalesce("dueAt", 0) > ${now}`;
  return {
    upcoming: precompile((db, values) =>
      page(db, values, '>', 'asc').where(isOpen(values))
    ),
    past: precompile((db, values) =>
      page(db, values, '<', 'desc').where(sql`not ${isOpen(values)}`)
    ),
  };
};

/** By the user's role, and then `upcoming` (still open) or `past`. */
export const listBookings = {
  student: listsFor(COLUMNS.student),
  tutor: listsFor(COLUMNS.tutor),
};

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
export async function insertBooking(db, booking) {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('bookings')
    .values(booking)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}

/** Applies `changes` only while the booking has the `expected` values. */
export async function updateBooking(db, expected, changes) {
  const { numUpdatedRows } = await db
    .updateTable('bookings')
    .set(changes)
    .where((row) => row.and(expected))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
