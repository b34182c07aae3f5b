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

/** The university's course of that id, or the one that it was merged into. */
export async function requireCourseAt(db, universityId, id) {
  const course = await findCurrentCourse(db, id);
  if (course?.universityId !== universityId) {
    throw fieldError(
      400,
      'courseId',
      'course_elsewhere',
      'Choose a course of the same university.'
    );
  }
  return course;
}
