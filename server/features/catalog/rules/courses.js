import { courseKey } from '#domain/catalog.js';
import { newId } from '#server/support/ids.js';
import { toPage } from '#server/support/paging.js';
import { courseColumns } from '../queries/columns.js';
import {
  findCourse,
  findCoursesByKey,
  insertCourse,
  listCourses,
} from '../queries/courses.js';
import { addUnlessThere, recordAddition } from './additions.js';
import { requireUniversity } from './universities.js';

export const browseCourses = async ({ db }, query) =>
  toPage(await listCourses(db, query), query.limit, (row) => [
    row.universityId,
    row.codeKey,
  ]);

async function offerExisting(db, { universityId, code }) {
  const [double] = await findCoursesByKey(db, universityId, [courseKey(code)]);
  return double && { id: double.mergedInto ?? double.id, existing: true };
}

async function insertNew(tx, by, input, revision) {
  const { universityId, code, title } = input;
  const id = newId();
  await insertCourse(tx.db, {
    id,
    universityId,
    ...courseColumns(input),
    ...(await recordAddition(tx, by, {
      type: 'course',
      id,
      name: code,
      texts: { code, title },
    })),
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
