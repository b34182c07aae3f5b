import { MINUTE, toIso } from '#domain/time.js';
import {
  DURATIONS,
  endOf,
  MAX_FUTURE_SLOTS,
  PLANNED_AHEAD,
} from '#domain/tutoring.js';
import { transaction } from '#server/db/transaction.js';
import { lockUser } from '#server/features/accounts/queries/users.js';
import { ApiError, fieldError, notFound } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import {
  deleteSlot,
  findSlot,
  insertSlot,
  listSlots,
} from '../queries/slots.js';
import { findTutor } from '../queries/tutors.js';

const LONGEST = Math.max(...DURATIONS) * MINUTE;

const presentSlot = (slot) => ({
  ...slot,
  start: toIso(slot.start),
  booked: Boolean(slot.booked),
});

export async function readSlots({ db, clock }, tutorId, ahead) {
  const now = clock.now();
  const slots = await listSlots(db, {
    tutorId,
    after: now,
    until: now + ahead,
  });
  return slots.map(presentSlot);
}

async function requireFreeTime({ db, clock }, slot) {
  const now = clock.now();
  const until = now + PLANNED_AHEAD;
  if (slot.start <= now || slot.start > until) {
    throw fieldError(
      400,
      'start',
      'slot_out_of_range',
      'Choose a time within the next eight weeks.'
    );
  }
  const others = await listSlots(db, { ...slot, after: now - LONGEST, until });
  if (
    others.some((one) => one.start < endOf(slot) && slot.start < endOf(one))
  ) {
    throw fieldError(
      409,
      'start',
      'slot_overlaps',
      'This overlaps another of your slots.'
    );
  }
  if (others.length >= MAX_FUTURE_SLOTS) {
    throw new ApiError(409, 'too_many_slots', 'Remove a slot first.');
  }
}

export const addSlot = (context, tutorId, { start, durationMin }) =>
  transaction(context, async (tx) => {
    await lockUser(tx.db, tutorId);
    if ((await findTutor(tx.db, tutorId))?.status !== 'verified') {
      throw new ApiError(
        403,
        'tutor_not_verified',
        'Only a verified tutor can add slots.'
      );
    }
    const slot = {
      id: newId(),
      tutorId,
      start: Date.parse(start),
      durationMin,
    };
    await requireFreeTime(tx, slot);
    await insertSlot(tx.db, slot);
    return presentSlot(slot);
  });

export const removeSlot = (context, tutorId, id) =>
  transaction(context, async (tx) => {
    await lockUser(tx.db, tutorId);
    const slot = await findSlot(tx.db, id);
    if (slot?.tutorId !== tutorId) throw notFound();
    if (slot.booked) {
      throw new ApiError(
        409,
        'slot_booked',
        'This slot is booked. Decline or cancel the booking first.'
      );
    }
    await deleteSlot(tx.db, id);
  });
