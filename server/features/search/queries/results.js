const UNIVERSITY_COLUMNS = [
  'university.id as universityId',
  'university.name as universityName',
  'university.nameAr as universityNameAr',
];

export const professorResults = (db, ids) =>
  db
    .selectFrom('professors as professor')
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
  db
    .selectFrom('universities')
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
