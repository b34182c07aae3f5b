import { briefRating } from '#domain/ratings.js';
import { RATE_AED, SHOWN_AHEAD } from '#domain/tutoring.js';
import { listReviews } from '#server/features/reviews/rules/reading.js';
import { found } from '#server/support/errors.js';
import { toPage } from '#server/support/paging.js';
import {
  findBookableTutor,
  listSubjects,
  listTutors,
  listTutorsOfCourse,
} from '../queries/tutors.js';
import { readSlots } from './slots.js';

const FIRST_REVIEWS = { limit: 20, sort: 'newest' };

/** Adds each tutor's subjects and rating to their row. */
export async function presentTutors(db, rows) {
  const byId = new Map();
  for (const row of rows) {
    const { reviewCount, overall } = briefRating('tutor', row);
    const verified = row.status === 'verified';
    byId.set(
      row.id,
      Object.assign(row, {
        subjects: [],
        reviewCount,
        ratingAvg: overall,
        verified,
      })
    );
  }
  for (const subject of await listSubjects(db, [...byId.keys()])) {
    byId.get(subject.tutorId).subjects.push(subject);
  }
  return rows;
}

export async function readTutors({ db }, viewerId, query) {
  const { courseId, maxRate = RATE_AED.max, cursor = [0, ''], limit } = query;
  const [rate, id] = cursor;
  const list = courseId ? listTutorsOfCourse : listTutors;
  const values = { viewerId, courseId, maxRate, rate, id, limit: limit + 1 };
  const rows = await list(db, values);
  const page = toPage(rows, limit, (row) => [row.hourlyRateAed, row.id]);
  return { ...page, items: await presentTutors(db, page.items) };
}

const requireTutor = async ({ db }, viewer, id) =>
  found(await findBookableTutor(db, viewer.id, id));

const reviewsOf = (context, viewer, id, query) =>
  listReviews(context, viewer, { kind: 'tutor', id }, query);

export async function readTutor(context, viewer, id) {
  const row = await requireTutor(context, viewer, id);
  const [tutor] = await presentTutors(context.db, [row]);
  const slots = await readSlots(context, id, SHOWN_AHEAD);
  return {
    ...tutor,
    slots: slots.filter(({ booked }) => !booked),
    reviews: await reviewsOf(context, viewer, id, FIRST_REVIEWS),
  };
}

export async function readTutorReviews(context, viewer, id, query) {
  await requireTutor(context, viewer, id);
  return reviewsOf(context, viewer, id, query);
}
