import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';
import { peopleByIds, THEM } from './people.js';
import { connectionState } from './relations.js';

const isStranger = (viewerId, id) =>
  sql`(${id} <> ${viewerId} and ${connectionState(viewerId, id)} = 'none')`;

export const listOwnCourseIds = precompile((db, { viewerId, limit }) =>
  db
    .selectFrom('enrolments')
    .select('courseId')
    .where('userId', '=', viewerId)
    .orderBy('courseId')
    .limit(limit)
);

export const strangersInCourse = precompile(
  (db, { viewerId, courseId, after, limit }) =>
    db
      .selectFrom('enrolments')
      .innerJoin('users', 'users.id', 'enrolments.userId')
      .select('users.id')
      .where('courseId', '=', courseId)
      .where('enrolments.userId', '>', after)
      .where('findable', '=', 1)
      .where(isStranger(viewerId, THEM))
      .orderBy('enrolments.userId')
      .limit(limit)
);

const inCohort = ({ universityId, year, major }) =>
  sql`(users.findable = 1 and users."universityId" = ${universityId} and users.year = ${year} and lower(users.major) = lower(${major}))`;

export const strangersInCohort = precompile((db, values) =>
  db
    .selectFrom('users')
    .select('id')
    .where(inCohort(values))
    .where('id', '>', values.after)
    .where(isStranger(values.viewerId, THEM))
    .orderBy('id')
    .limit(values.limit)
);

/** One row for each path through the viewer's newest connections. */
export const strangersTwoStepsAway = precompile(
  (db, { viewerId, through, limit }) =>
    db
      .selectFrom(
        db
          .selectFrom('connections')
          .select('otherId')
          .where('userId', '=', viewerId)
          .where('state', '=', 'connected')
          .orderBy('since', 'desc')
          .limit(through)
          .as('near')
      )
      .innerJoin('connections as far', 'far.userId', 'near.otherId')
      .select('far.otherId as id')
      .where('far.state', '=', 'connected')
      .where(isStranger(viewerId, sql.ref('far.otherId')))
      .limit(limit)
);

/** People with their exact reasons. Courses count only for who is findable. */
export const listWithReasons = peopleByIds((viewer) => [
  sql`users.findable * (
    select count(*) from enrolments as theirs
    where theirs."userId" = users.id
      and theirs."courseId" in (select "courseId" from enrolments where "userId" = ${viewer.viewerId})
  )`.as('sharedCourses'),
  sql`(
    select count(*) from connections as theirs
    where theirs."userId" = users.id and theirs.state = 'connected'
      and theirs."otherId" in (
        select "otherId" from connections join users as friend on friend.id = "otherId"
        where "userId" = ${viewer.viewerId} and state = 'connected' and friend."suspendedAt" is null
      )
  )`.as('mutualCount'),
  sql`coalesce(${inCohort(viewer)}, false)`.as('sameMajorAndYear'),
]);
