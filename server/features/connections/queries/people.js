import { sql } from 'kysely';
import { inJson } from '#server/db/batchSql.js';
import { precompile } from '#server/db/precompile.js';
import { precompilePage } from '#server/db/precompilePage.js';
import { UNIVERSITY_NAMES } from '#server/features/catalog/queries/columns.js';
import { blockedEitherWay, connectionState } from './relations.js';

export const THEM = sql.ref('users.id');
export const IS_FINDABLE = sql`users.findable = 1`;

const PUBLIC_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.avatarUrl',
  'users.universityId',
  'users.major',
  'users.year',
  ...UNIVERSITY_NAMES,
];

/** Adds a person's public columns to a query that has `users`. */
export const withPerson = (query) =>
  query
    .innerJoin('universities', 'universities.id', 'users.universityId')
    .select(PUBLIC_COLUMNS);

/** Keeps the `users` whom the viewer may find. */
export const visibleTo = (viewerId) =>
  sql`(users.id <> ${viewerId} and users."suspendedAt" is null and not ${blockedEitherWay(viewerId, THEM)})`;

export const selectPeople = (db, viewerId) =>
  db
    .selectFrom('users')
    .$call(withPerson)
    .select(connectionState(viewerId, THEM).as('state'));

/** Makes a query for the people of `ids` whom the viewer may find, in that order. */
export function peopleByIds(columnsOf = () => []) {
  const select = precompile((db, values) =>
    selectPeople(db, values.viewerId)
      .select(columnsOf(values))
      .where(inJson(db, 'users.id', values.ids))
      .where(visibleTo(values.viewerId))
  );
  return async (db, ids, values) => {
    if (ids.length === 0) return [];
    const rows = await select(db, { ...values, ids: JSON.stringify(ids) });
    return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  };
}

export const listPeople = peopleByIds();

const selectProfile = precompile((db, { id }) =>
  db
    .selectFrom('users')
    .$call(withPerson)
    .select(['users.bio', 'users.findable', 'users.suspendedAt'])
    .select(
      sql`exists (select 1 from tutors where "userId" = users.id and status = 'verified')`.as(
        'isTutor'
      )
    )
    .where('users.id', '=', id)
);

export const findPerson = async (db, id) =>
  (await selectProfile(db, { id }))[0];

export const listCoursesOf = precompile((db, { viewerId, id }) =>
  db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .select(['courses.id', 'code', 'title'])
    .select(
      sql`exists (select 1 from enrolments as mine where mine."userId" = ${viewerId} and mine."courseId" = courses.id)`.as(
        'shared'
      )
    )
    .where('enrolments.userId', '=', id)
    .orderBy('shared', 'desc')
    .orderBy('codeKey')
);

export const listClassmates = precompilePage(
  ['enrolments.userId'],
  'asc',
  (db, { viewerId, courseId }) =>
    selectPeople(db, viewerId)
      .innerJoin('enrolments', 'enrolments.userId', 'users.id')
      .where('enrolments.courseId', '=', courseId)
      .where(IS_FINDABLE)
      .where(visibleTo(viewerId))
);
