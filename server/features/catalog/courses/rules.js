import { fieldError } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { recordAddition } from '../additions.js';
import { changeCatalog } from '../change.js';
import { courseColumns } from '../rows.js';
import { requireUniversity } from '../universities/rules.js';
import { findCourse, findCoursesByKey, insertCourse } from './queries.js';

/** The university's course of that id, or the one that it was merged into. */
export async function requireCourseAt(db, universityId, id) {
  const course = await findCourse(db, id);
  if (course?.universityId !== universityId) {
    throw fieldError(
      400,
      'courseId',
      'course_elsewhere',
      'Choose a course of the same university.'
    );
  }
  return course.mergedInto ? findCourse(db, course.mergedInto) : course;
}

/** Adds a course, or gives the one that has its code with `existing`. */
export async function addCourse(context, by, input) {
  const { universityId } = input;
  const columns = courseColumns(input);
  await requireUniversity(context.db, universityId);

  return changeCatalog(context, async (tx, revision) => {
    const [double] = await findCoursesByKey(tx.db, universityId, [
      columns.codeKey,
    ]);
    if (double) {
      const course = await findCourse(tx.db, double.mergedInto ?? double.id);
      return { ...course, existing: true };
    }

    const id = newId();
    const origin = await recordAddition(tx, by, 'course', id, input.code);
    await insertCourse(tx.db, {
      id,
      universityId,
      ...columns,
      ...origin,
      revision,
    });
    return { ...(await findCourse(tx.db, id)), existing: false };
  });
}
