import { inJson } from '#server/db/batchSql.js';
import { pageBy } from '#server/db/pageBy.js';
import { precompile } from '#server/db/precompile.js';
import { UNIVERSITY_DETAILS, UNIVERSITY_NAMES } from './columns.js';
import { currentId } from './entries.js';

const selectCourses = (db) =>
  db
    .selectFrom('courses')
    .innerJoin('universities', 'universities.id', 'courses.universityId')
    .selectAll('courses')
    .select(UNIVERSITY_NAMES);

export const findCourse = (db, id) =>
  selectCourses(db).where('courses.id', '=', id).executeTakeFirst();

const selectCurrent = precompile((db, { id }) =>
  selectCourses(db)
    .select(UNIVERSITY_DETAILS)
    .where('courses.id', '=', currentId('courses', id))
);

/** The course of that id or, after a merge, the one that it became. */
export const findCurrentCourse = async (db, id) =>
  (await selectCurrent(db, { id }))[0];

const selectByIds = precompile((db, { ids }) =>
  selectCourses(db).where(inJson(db, 'courses.id', ids))
);

export const findCourses = (db, ids) =>
  selectByIds(db, { ids: JSON.stringify(ids) });

/** The rows with these codes, those that point at another course included. */
export const findCoursesByKey = (db, universityId, codeKeys) =>
  db
    .selectFrom('courses')
    .select(['id', 'code', 'codeKey', 'title', 'mergedInto'])
    .where('universityId', '=', universityId)
    .where('codeKey', 'in', codeKeys)
    .execute();

export function listCourses(db, { universityId, cursor, limit }) {
  const order = ['universityId', 'codeKey'];
  const from = universityId ? 1 : 0;
  return selectCourses(db)
    .where('mergedInto', 'is', null)
    .$if(Boolean(universityId), (query) =>
      query.where('universityId', '=', universityId)
    )
    .$call(pageBy(order.slice(from), { cursor: cursor?.slice(from), limit }))
    .execute();
}

export const insertCourse = (db, row) =>
  db.insertInto('courses').values(row).execute();

export const updateCourse = (db, id, changes) =>
  db.updateTable('courses').set(changes).where('id', '=', id).execute();

/** The rows that point at a course: its earlier codes. */
export const listRedirects = (db, id) =>
  db
    .selectFrom('courses')
    .select('code')
    .where('mergedInto', '=', id)
    .orderBy('codeKey')
    .execute();
