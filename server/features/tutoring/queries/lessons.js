import { sql } from 'kysely';

const teaches = (tutorId, studentId) =>
  sql`exists (select 1 from bookings where bookings."studentId" = ${studentId} and bookings."tutorId" = ${tutorId} and bookings.state in ('confirmed', 'completed'))`;

/** The condition that either of two users confirmed a booking of the other. */
export const shareLesson = (userId, otherId) =>
  sql`(${teaches(userId, otherId)} or ${teaches(otherId, userId)})`;
