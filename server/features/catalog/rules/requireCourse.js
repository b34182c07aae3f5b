import { claim } from '#server/features/reviews/queries/totals.js';
import { fieldError } from '#server/support/errors.js';
import { findCourses, findCurrentCourse } from '../queries/courses.js';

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
      'unknown_course',
      'Choose a course of the same university.'
    );
  }
  return course;
}

/**
 * Today's ids of the courses in a form's `field`, all at `universityId` if that is given.
 * They are claimed, so that a merge cannot leave the caller's rows behind.
 */
export async function claimCourses(db, ids, { field, universityId }) {
  if (ids.length === 0) return [];
  await claim(db, ...ids);
  const courses = (await findCourses(db, ids)).filter(
    (course) => !universityId || course.universityId === universityId
  );
  if (courses.length < new Set(ids).size) {
    throw fieldError(
      400,
      field,
      'unknown_course',
      universityId
        ? 'Choose courses of your university.'
        : 'Choose courses from the list.'
    );
  }
  return courses.map(({ id, mergedInto }) => mergedInto ?? id);
}
