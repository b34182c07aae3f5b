import { DAY } from '#domain/time.js';
import { dueTime } from '#domain/tutoring.js';
import { transaction } from '#server/db/transaction.js';
import {
  lockPair,
  requireOther,
} from '#server/features/connections/rules/pairs.js';
import { postBookingLine } from '#server/features/messaging/rules/bookings.js';
import { publishReview } from '#server/features/reviews/rules/publish.js';
import { ApiError, found } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { spend } from '#server/support/limits.js';
import {
  findBooking,
  insertBooking,
  updateBooking,
} from '../queries/bookings.js';
import { findSlot } from '../queries/slots.js';
import { findBookableTutor } from '../queries/tutors.js';
import { isCancellable, presentBooking, readBooking } from './bookingViews.js';
import { moveBooking } from './endings.js';
import { announceBooking } from './news.js';

// Each request locks a slot, so one student could otherwise lock them all.
const REQUESTS = { name: 'booking', max: 20, window: DAY };

const refusal = (code, message) => new ApiError(409, code, message);
const hasMovedOn = () =>
  refusal('booking_changed', 'This booking has changed meanwhile.');

export const requestBooking = (context, studentId, { slotId, note = null }) =>
  transaction(context, async (tx) => {
    const { tutorId, start, durationMin } = found(
      await findSlot(tx.db, slotId)
    );
    requireOther(studentId, tutorId);
    await lockPair(tx, studentId, tutorId);
    const tutor = found(await findBookableTutor(tx.db, studentId, tutorId));
    const now = tx.clock.now();
    if (start <= now) throw refusal('slot_passed', 'This slot has begun.');
    await spend(tx, REQUESTS, studentId);

    const booking = {
      id: newId(),
      slotId,
      studentId,
      tutorId,
      start,
      durationMin,
      note,
      hourlyRateAed: tutor.hourlyRateAed,
      state: 'requested',
      createdAt: now,
    };
    if (
      !(await insertBooking(tx.db, { ...booking, dueAt: dueTime(booking) }))
    ) {
      throw refusal('slot_taken', 'Someone has just taken this slot.');
    }
    await announceBooking(tx, booking, studentId);
    return readBooking(tx, studentId, booking.id);
  });

/** Runs `change(tx, row, view)` on one of the user's bookings, and reads it again. */
const changeBooking = (context, userId, id, change) =>
  transaction(context, async (tx) => {
    const { otherId } = found(await findBooking(tx.db, userId, id));
    // Read again under the lock that a block or a deleted account also takes.
    if (otherId) await lockPair(tx, userId, otherId);
    const row = found(await findBooking(tx.db, userId, id));
    await change(tx, row, presentBooking(row, userId, tx.clock.now()));
    return readBooking(tx, userId, id);
  });

async function moveOrRefuse(...move) {
  if (!(await moveBooking(...move))) throw hasMovedOn();
}

/** `state` is confirmed or declined. Repeating an answer changes nothing. */
export const answerBooking = (context, userId, id, state) =>
  changeBooking(context, userId, id, async (tx, row, view) => {
    if (view.role !== 'tutor') {
      throw new ApiError(403, 'tutor_only', 'Only the tutor can answer.');
    }
    if (view.state === state) return;
    if (!view.canAnswer) throw hasMovedOn();
    await moveOrRefuse(tx, row, state, userId);
    if (state !== 'confirmed') return;
    const conversationId = await postBookingLine(tx, { ...row, bookingId: id });
    await updateBooking(tx.db, { id }, { conversationId });
  });

export const cancelBooking = (context, userId, id) =>
  changeBooking(context, userId, id, async (tx, row, view) => {
    if (view.state === 'cancelled') return;
    if (!isCancellable(view)) throw hasMovedOn();
    if (!view.canCancel) {
      throw refusal(
        'too_late_to_cancel',
        'A lesson cannot be cancelled within 12 hours of its start.'
      );
    }
    await moveOrRefuse(tx, row, 'cancelled', userId);
  });

export const rateBooking = (context, user, id, { stars, text }) =>
  changeBooking(context, user.id, id, async (tx, row, view) => {
    if (view.rated) throw refusal('already_rated', 'You rated this lesson.');
    if (!view.canRate) {
      throw refusal(
        'not_completed',
        'A student can rate a confirmed lesson from an hour after its end.'
      );
    }
    await updateBooking(tx.db, { id }, { rated: 1 });
    await publishReview(tx, user, {
      kind: 'tutor',
      targetId: row.tutorId,
      scopeId: id,
      ratings: { stars },
      text: text ?? '',
    });
  });
