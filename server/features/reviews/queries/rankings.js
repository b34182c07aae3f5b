import { sql } from 'kysely';
import { departmentKey, LISTED_STATUSES } from '#domain/catalog.js';
import { pageBy } from '#server/db/pageBy.js';
import { UNIVERSITY_NAMES } from '#server/features/catalog/queries/columns.js';
import { WHOLE } from './totals.js';

// Literals, so that both planners see that the partial indexes apply.
const selectRanked = (db) =>
  db
    .selectFrom('ratingTotals as totals')
    .selectAll('totals')
    .where('totals.courseId', '=', sql.lit(WHOLE))
    .where('score', '>', sql.lit(0));

// Checks a university's ranked ids against an index, so that only the rows kept are read.
// The `|| ''` keeps the planner from reading and sorting the whole department instead.
const inDepartmentAt = (universityId, key) => (row) =>
  row(
    sql`"targetId" || ''`,
    'in',
    row
      .selectFrom('professors')
      .select('id')
      .where('departmentKey', '=', key)
      .where('universityId', '=', universityId)
  );

export const listRankedProfessors = (
  db,
  { universityId, department, ...page }
) =>
  selectRanked(db)
    .innerJoin('professors', 'professors.id', 'targetId')
    .innerJoin('universities', 'universities.id', 'professors.universityId')
    .select(['professors.id', 'professors.name', 'department'])
    .select(UNIVERSITY_NAMES)
    .where('professors.status', 'in', LISTED_STATUSES)
    .where((row) =>
      universityId
        ? row('totals.universityId', '=', universityId)
        : row('kind', '=', 'professor')
    )
    .$if(Boolean(department), (query) =>
      universityId
        ? query.where(inDepartmentAt(universityId, departmentKey(department)))
        : query.where('departmentKey', '=', departmentKey(department))
    )
    .$call(pageBy(['score', 'targetId'], page, 'desc'))
    .execute();

export const listRankedUniversities = (db, emirate) =>
  selectRanked(db)
    .innerJoin('universities', 'universities.id', 'targetId')
    .select(['id', 'name', 'nameAr', 'emirate', 'city', 'logoUrl'])
    .where('kind', '=', 'university')
    .$if(Boolean(emirate), (query) => query.where('emirate', '=', emirate))
    .execute();
