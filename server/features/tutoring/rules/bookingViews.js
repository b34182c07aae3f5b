import { MINUTE, toIso } from '#domain/time.js';
import {
  COMPLETES_AFTER,
  DURATIONS,
  isInTimeToCancel,
  stateAt,
} from '#domain/tutoring.js';
import { found } from '#server/support/errors.js';
import { toPage } from '#server/support/paging.js';
import {
  countRequests,
  findBooking,
  listBookings,
} from '../queries/bookings.js';

const LONGEST_OPEN = Math.max(...DURATIONS) * MINUTE + COMPLETES_AFTER;

// A tutor declines a request, and cancels only what they have confirmed.
const CANCELLABLE = {
  student: ['requested', 'confirmed'],
  tutor: ['confirmed'],
};

export const isCancellable = ({ role, state }) =>
  CANCELLABLE[role].includes(state);

/** A booking as it stands at `now`, for one of its two people. */
export function presentBooking(row, userId, now) {
  const { otherId, displayName, avatarUrl, rated } = row;
  const role = row.studentId === userId ? 'student' : 'tutor';
  const state = stateAt(row, now);
  const isStudent = role === 'student';
  return {
    id: row.id,
    slotId: row.slotId,
    studentId: row.studentId,
    tutorId: row.tutorId,
    durationMin: row.durationMin,
    hourlyRateAed: row.hourlyRateAed,
    note: row.note,
    conversationId: row.conversationId,
    role,
    state,
    other: otherId ? { id: otherId, displayName, avatarUrl } : null,
    start: toIso(row.start),
    createdAt: toIso(row.createdAt),
    canAnswer: !isStudent && state === 'requested',
    canCancel: isCancellable({ role, state }) && isInTimeToCancel(row, now),
    canRate: isStudent && state === 'completed' && !rated && otherId !== null,
    rated: isStudent ? Boolean(rated) : undefined,
  };
}

export const readBooking = async ({ db, clock }, userId, id) =>
  presentBooking(found(await findBooking(db, userId, id)), userId, clock.now());

export async function readBookings({ db, clock }, userId, query) {
  const { role, when, limit } = query;
  const now = clock.now();
  // Skips the lessons that are too long ago to be still open.
  const first = when === 'upcoming' && [now - LONGEST_OPEN, ''];
  const values = { userId, now, cursor: query.cursor ?? first, limit };
  return toPage(
    await listBookings[role][when](db, values),
    limit,
    (row) => [row.start, row.id],
    (row) => presentBooking(row, userId, now)
  );
}

export const readBookingCounts = ({ db, clock }, userId) =>
  countRequests(db, userId, clock.now());
