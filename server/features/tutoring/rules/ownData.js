import { listAllBookings, updateBooking } from '../queries/bookings.js';
import { deleteTutor } from '../queries/tutors.js';
import { ownTutoring } from '../responses.js';
import { readOwnTutoring } from './applications.js';
import { presentBooking } from './bookingViews.js';
import { callOff } from './endings.js';

export async function exportTutoring(context, { userId }) {
  const now = context.clock.now();
  const bookings = await listAllBookings(context.db, userId);
  return {
    tutoring: ownTutoring.parse(await readOwnTutoring(context, userId)),
    bookings: bookings.map((row) => presentBooking(row, userId, now)),
  };
}

/** The other person keeps each booking, without this user's name or notes. */
export async function eraseTutoring(tx, { userId }) {
  await callOff(tx, userId);
  await updateBooking(tx.db, { studentId: userId }, { note: null });
  // Left to the user's cascade, PostgreSQL would check a booking against a deleted slot.
  await deleteTutor(tx.db, userId);
}
