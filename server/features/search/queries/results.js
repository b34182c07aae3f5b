import { withRating } from '#server/features/reviews/queries/totals.js';

const UNIVERSITY_COLUMNS = [
  'university.id as universityId',
  'university.name as universityName',
  'university.nameAr as universityNameAr',
];

export const professorResults = (db, ids) =>
  withRating(db.selectFrom('professors as professor'), 'professor.id')
    .innerJoin(
      'universities as university',
      'university.id',
      'professor.universityId'
    )
    .select([
      'professor.id',
      'professor.name',
      'professor.department',
      'professor.addedByStudent',
      ...UNIVERSITY_COLUMNS,
    ])
    .where('professor.id', 'in', ids)
    .execute();

export const universityResults = (db, ids) =>
  withRating(db.selectFrom('universities'), 'universities.id')
    .select(['id', 'name', 'nameAr', 'emirate', 'city', 'logoUrl'])
    .where('id', 'in', ids)
    .execute();

export const courseResults = (db, ids) =>
  db
    .selectFrom('courses as course')
    .innerJoin(
      'universities as university',
      'university.id',
      'course.universityId'
    )
    .select([
      'course.id',
      'course.title as name',
      'course.code',
      'course.title',
      'course.addedByStudent',
      ...UNIVERSITY_COLUMNS,
    ])
    .where('course.id', 'in', ids)
    .execute();
