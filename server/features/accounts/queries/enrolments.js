import { insertRows } from '#server/db/insertRows.js';
import { moveRows } from '#server/db/moveRows.js';

export const listEnrolledCourses = (db, userId) =>
  db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .select(['courses.id', 'code', 'title'])
    .where('userId', '=', userId)
    .orderBy('codeKey')
    .execute();

export async function replaceEnrolments(db, userId, courseIds) {
  await db.deleteFrom('enrolments').where('userId', '=', userId).execute();
  const rows = courseIds.map((courseId) => ({ userId, courseId }));
  await insertRows(db, 'enrolments', rows, { skipExisting: true });
}

export const moveEnrolments = (db, merge) =>
  moveRows(db, 'enrolments', 'courseId', merge);
