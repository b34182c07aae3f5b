import { sql } from 'kysely';
import { LISTED_STATUSES } from '#domain/catalog.js';
import { pageBy } from '#server/db/pageBy.js';
import { precompile } from '#server/db/precompile.js';

const PROFESSOR = [
  'professors.id',
  'professors.name',
  'department',
  'professors.universityId',
];

/** A course's professors with their totals for it, the best first and the unrated last. */
export const listCourseProfessors = precompile((db, { id }) =>
  db
    .selectFrom('professorCourses as links')
    .innerJoin('professors', 'professors.id', 'links.professorId')
    .leftJoin('ratingTotals as totals', (join) =>
      join
        .onRef('totals.targetId', '=', 'links.professorId')
        .onRef('totals.courseId', '=', 'links.courseId')
    )
    .selectAll('totals')
    // After the totals, whose `universityId` is null where there are none.
    .select(PROFESSOR)
    .where('links.courseId', '=', id)
    .where('professors.status', 'in', LISTED_STATUSES)
    .orderBy(sql`coalesce(score, 0)`, 'desc')
    .orderBy(sql`coalesce("reviewCount", 0)`, 'desc')
    .orderBy('nameKey')
    .orderBy('professors.id')
);

export const findEnrolments = precompile((db, { userId, courseId }) =>
  db
    .selectFrom('enrolments')
    .select('courseId')
    .where('userId', '=', userId)
    .where('courseId', '=', courseId)
);

const selectEnrolled = (db, userId) =>
  db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .select(['code', 'codeKey', 'title'])
    .where('userId', '=', userId);

export const listEnrolled = (db, userId, page) =>
  selectEnrolled(db, userId)
    .select(['courses.id', 'courses.universityId'])
    .$call(pageBy(['codeKey'], page))
    .execute();

/** Pairs of an enrolled course and a professor whom the user has not reviewed. */
export const listUnrated = (db, userId, page) =>
  selectEnrolled(db, userId)
    .innerJoin('professorCourses as links', 'links.courseId', 'courses.id')
    .innerJoin('professors', 'professors.id', 'links.professorId')
    .select(['links.courseId', ...PROFESSOR])
    .where('professors.status', '=', 'active')
    .where(
      sql`not exists (select 1 from reviews where "authorId" = ${userId}
        and "targetId" = professors.id and standing <> 'deleted')`
    )
    .$call(pageBy(['codeKey', 'professors.id'], page))
    .execute();
