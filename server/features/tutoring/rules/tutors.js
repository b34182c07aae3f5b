import { briefRating } from '#domain/ratings.js';
import { RATE_AED, SHOWN_AHEAD } from '#domain/tutoring.js';
import { listReviews } from '#server/features/reviews/rules/reading.js';
import { found } from '#server/support/errors.js';
import { toPage } from '#server/support/paging.js';
import {
  findBookableTutor,
  listSubjects,
  listTutorsAt,
  listTutorsElsewhere,
  listTutorsOfCourse,
} from '../queries/tutors.js';
import { readSlots } from './slots.js';

const FIRST_REVIEWS = { limit: 20, sort: 'newest' };

/** Adds each tutor's subjects and rating to their row. */
export async function presentTutors(db, rows) {
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const row of rows) {
    const { reviewCount, overall } = briefRating('tutor', row);
    row.reviewCount = reviewCount;
    row.ratingAvg = overall;
    row.verified = row.status === 'verified';
    row.subjects = [];
  }
  for (const subject of await listSubjects(db, [...byId.keys()])) {
    byId.get(subject.tutorId).subjects.push(subject);
  }
  return rows;
}

/**
 * A course's tutors, or else those of the viewer's university and then the rest.
 * A cursor is `[part, rate, id]`, where `part` says which of those lists it is in.
 */
export async function readTutors({ db }, viewer, query) {
  const { courseId, cursor, limit } = query;
  const maxRate = query.maxRate ?? RATE_AED.max;
  const [start, ...last] = cursor ?? [0];
  const lists = courseId
    ? [listTutorsOfCourse]
    : [listTutorsAt, listTutorsElsewhere];
  const rows = [];
  for (const [part, list] of lists.entries()) {
    if (part < start || rows.length > limit) continue;
    const tutors = await list(db, {
      viewerId: viewer.id,
      universityId: viewer.universityId,
      courseId,
      maxRate,
      cursor: cursor && part === start && last,
      limit: limit - rows.length,
    });
    for (const tutor of tutors)
      tutor.next = [part, tutor.hourlyRateAed, tutor.id];
    rows.push(...tutors);
  }
  const page = toPage(rows, limit, (row) => row.next);
  return { ...page, items: await presentTutors(db, page.items) };
}

const requireTutor = async ({ db }, viewer, id) =>
  found(await findBookableTutor(db, viewer.id, id));

export async function readTutor(context, viewer, id) {
  const row = await requireTutor(context, viewer, id);
  const [tutor] = await presentTutors(context.db, [row]);
  const slots = await readSlots(context, id, SHOWN_AHEAD);
  return {
    ...tutor,
    slots: slots.filter(({ booked }) => !booked),
    reviews: await listReviews(context, viewer, row, FIRST_REVIEWS),
  };
}

export async function readTutorReviews(context, viewer, id, query) {
  const tutor = await requireTutor(context, viewer, id);
  return listReviews(context, viewer, tutor, query);
}
