import { dueTime, LAPSES } from '#domain/tutoring.js';
import { transaction } from '#server/db/transaction.js';
import { listDue, listUnstarted, updateBooking } from '../queries/bookings.js';
import { announceBooking } from './news.js';

const BATCH = 50;

/** Moves a booking on from the state that was read. False if another change won. */
export async function moveBooking(tx, booking, state, actorId) {
  const moved = { ...booking, state };
  const hasMoved = await updateBooking(
    tx.db,
    { id: booking.id, state: booking.state },
    { state, dueAt: dueTime(moved) }
  );
  if (hasMoved) await announceBooking(tx, moved, actorId);
  return hasMoved;
}

/**
 * Cancels a user's lessons that have not begun, at any notice. One that has begun
 * still completes, so that a tutor cannot escape its review by blocking.
 */
export async function callOff(tx, userId, applies = () => true) {
  const bookings = await listUnstarted(tx.db, userId, tx.clock.now());
  for (const booking of bookings.filter(applies)) {
    await moveBooking(tx, booking, 'cancelled', userId);
  }
}

/** Stores and announces what time has changed. Reads do not depend on it. */
export async function settleDueBookings(context) {
  let due;
  do {
    due = await listDue(context.db, context.clock.now(), BATCH);
    for (const booking of due) {
      await transaction(context, (tx) =>
        moveBooking(tx, booking, LAPSES[booking.state], booking.tutorId)
      );
    }
  } while (due.length === BATCH);
}
