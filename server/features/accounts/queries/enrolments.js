import { insertRows } from '#server/db/insertRows.js';

export const listEnrolledCourses = (db, userId) =>
  db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .select(['courses.id', 'code', 'title'])
    .where('userId', '=', userId)
    .orderBy('codeKey')
    .execute();

export const findCourses = (db, universityId, ids) =>
  db
    .selectFrom('courses')
    .select(['id', 'mergedInto'])
    .where('id', 'in', ids)
    .where('universityId', '=', universityId)
    .execute();

export async function replaceEnrolments(db, userId, courseIds) {
  await db.deleteFrom('enrolments').where('userId', '=', userId).execute();
  const rows = courseIds.map((courseId) => ({ userId, courseId }));
  await insertRows(db, 'enrolments', rows, { skipExisting: true });
}

export async function moveEnrolments(db, { fromId, intoId }) {
  const moved = await db
    .deleteFrom('enrolments')
    .where('courseId', '=', fromId)
    .returning('userId')
    .execute();
  const rows = moved.map(({ userId }) => ({ userId, courseId: intoId }));
  await insertRows(db, 'enrolments', rows, { skipExisting: true });
}
