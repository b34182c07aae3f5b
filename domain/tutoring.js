import { subHours } from 'date-fns/subHours';
import * as z from 'zod';
import { clearable, id, text } from './fields.js';
import { REVIEW_LENGTH, stars } from './reviews.js';
import { DAY, HOUR, MINUTE } from './time.js';

export const RATE_AED = { min: 20, max: 1000 };
export const TUTOR_BIO_LENGTH = { min: 20, max: 1000 };
const MAX_SUBJECTS = 20;
export const MAX_NOTE_LENGTH = 300;
export const DURATIONS = [30, 60, 90];
export const MAX_FUTURE_SLOTS = 200;

/** Students see slots this far ahead, and tutors may add them further. */
export const SHOWN_AHEAD = 14 * DAY;
export const PLANNED_AHEAD = 56 * DAY;
const CANCEL_NOTICE_HOURS = 12;
export const COMPLETES_AFTER = HOUR;

export const TUTOR_STATUSES = ['pending', 'verified', 'rejected'];
export const BOOKING_STATES = [
  'requested',
  'confirmed',
  'declined',
  'cancelled',
  'completed',
];

export const tutorProfileSchema = z.object({
  bio: text(TUTOR_BIO_LENGTH.min, TUTOR_BIO_LENGTH.max),
  subjects: z.array(id).min(1).max(MAX_SUBJECTS),
  hourlyRateAed: z.int().min(RATE_AED.min).max(RATE_AED.max),
});

export const slotSchema = z.object({
  start: z.iso.datetime({ offset: true }),
  durationMin: z.literal(DURATIONS),
});

export const bookingSchema = z.object({
  slotId: id,
  note: clearable(text(1, MAX_NOTE_LENGTH)),
});

export const tutorReviewSchema = z.object({
  stars,
  text: clearable(text(1, REVIEW_LENGTH.max)),
});

export const endOf = ({ start, durationMin }) => start + durationMin * MINUTE;

export const priceOf = ({ hourlyRateAed, durationMin }) =>
  (hourlyRateAed * durationMin) / 60;

/** What time alone makes of each open state. */
export const LAPSES = { requested: 'declined', confirmed: 'completed' };

/** When time alone changes a booking's `state`, or null if it is final. */
export function dueTime(booking) {
  if (booking.state === 'requested') return booking.start;
  if (booking.state === 'confirmed') return endOf(booking) + COMPLETES_AFTER;
  return null;
}

/** The state at `now`, whether or not it has been stored yet. */
export function stateAt(booking, now) {
  const due = dueTime(booking);
  return due !== null && due <= now ? LAPSES[booking.state] : booking.state;
}

export const isInTimeToCancel = ({ start }, now) =>
  now < subHours(start, CANCEL_NOTICE_HOURS);
