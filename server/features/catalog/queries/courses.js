import { pageBy } from '#server/db/pageBy.js';

const selectCourses = (db) =>
  db
    .selectFrom('courses')
    .innerJoin('universities', 'universities.id', 'courses.universityId')
    .selectAll('courses')
    .select([
      'universities.name as universityName',
      'universities.nameAr as universityNameAr',
    ]);

export const findCourse = (db, id) =>
  selectCourses(db).where('courses.id', '=', id).executeTakeFirst();

/** The course of that id or, after a merge, the one that it became. */
export async function findCurrentCourse(db, id) {
  const course = await findCourse(db, id);
  return course?.mergedInto ? findCourse(db, course.mergedInto) : course;
}

export const findCourses = (db, ids) =>
  db
    .selectFrom('courses')
    .select(['id', 'universityId', 'mergedInto'])
    .where('id', 'in', ids)
    .execute();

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
