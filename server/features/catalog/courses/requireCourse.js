import { fieldError } from '#server/support/errors.js';
import { findCourse } from './queries.js';

/** The course that a form's `courseId` names, or the one that it was merged into. */
export async function requireCourse(db, id) {
  const course = await findCourse(db, id);
  if (!course) {
    throw fieldError(
      400,
      'courseId',
      'no_such_course',
      'Choose a course from the list.'
    );
  }
  return course.mergedInto ? findCourse(db, course.mergedInto) : course;
}
