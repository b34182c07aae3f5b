import * as z from 'zod';
import { BOOKING_STATES, TUTOR_STATUSES } from '#domain/tutoring.js';
import { person } from '#server/features/connections/responses.js';
import { reviewList } from '#server/features/reviews/responses.js';
import { courseBrief, optionalText } from '#server/support/schemas.js';

export const slot = z.object({
  id: z.string(),
  tutorId: z.string(),
  start: z.string(),
  durationMin: z.int(),
  booked: z.boolean(),
});

export const listedTutor = person.extend({
  hourlyRateAed: z.int(),
  subjects: z.array(courseBrief),
  ratingAvg: z.number().nullable(),
  reviewCount: z.int(),
});

export const tutor = listedTutor.extend({
  bio: z.string(),
  status: z.enum(TUTOR_STATUSES),
  verified: z.boolean(),
});

export const tutorPage = tutor.extend({
  slots: z.array(slot),
  reviews: reviewList,
});

export const ownTutoring = z.object({
  profile: tutor.nullable(),
  slots: z.array(slot),
});

export const booking = z.object({
  id: z.string(),
  slotId: optionalText,
  studentId: optionalText,
  tutorId: optionalText,
  // The viewer's own part, and the other person unless they deleted their account.
  role: z.enum(['student', 'tutor']),
  other: person
    .pick({ id: true, displayName: true, avatarUrl: true })
    .nullable(),
  start: z.string(),
  durationMin: z.int(),
  hourlyRateAed: z.int(),
  note: optionalText,
  state: z.enum(BOOKING_STATES),
  conversationId: optionalText,
  canAnswer: z.boolean(),
  canCancel: z.boolean(),
  canRate: z.boolean(),
  // Only the student gets this: it would tell a tutor who wrote a review.
  rated: z.boolean().optional(),
  createdAt: z.string(),
});
