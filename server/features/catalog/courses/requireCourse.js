import { fieldError } from '#server/support/errors.js';
import { findCurrentCourse } from './queries.js';

/** The course that a form's `courseId` names, or the one that it was merged into. */
export async function requireCourse(db, id) {
  const course = await findCurrentCourse(db, id);
  if (!course) {
    throw fieldError(
      400,
      'courseId',
      'no_such_course',
      'Choose a course from the list.'
    );
  }
  return course;
}
