import { courseKey } from '#domain/catalog.js';
import { fieldError } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { addUnlessThere, recordAddition } from '../additions.js';
import { courseColumns } from '../rows.js';
import { requireUniversity } from '../universities/rules.js';
import {
  findCourse,
  findCoursesByKey,
  findCurrentCourse,
  insertCourse,
} from './queries.js';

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

async function offerExisting(db, { universityId, code }) {
  const [double] = await findCoursesByKey(db, universityId, [courseKey(code)]);
  return double && { id: double.mergedInto ?? double.id, existing: true };
}

async function insertNew(tx, by, input, revision) {
  const { universityId, code } = input;
  const id = newId();
  await insertCourse(tx.db, {
    id,
    universityId,
    ...courseColumns(input),
    ...(await recordAddition(tx, by, { type: 'course', id, name: code })),
    revision,
  });
  return { id, existing: false };
}

/** Adds a course, or gives the one that has its code with `existing`. */
export async function addCourse(context, by, input) {
  await requireUniversity(context.db, input.universityId);
  const { id, existing } = await addUnlessThere(
    context,
    (db) => offerExisting(db, input),
    (tx, revision) => insertNew(tx, by, input, revision)
  );
  return { ...(await findCourse(context.db, id)), existing };
}
