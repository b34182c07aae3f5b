import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';
import { IS_FINDABLE, peopleByIds, THEM } from './people.js';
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

/**
 * Up to `limit` strangers of a group, from the viewer's own id on and then round
 * from the start. Ids are random, so each viewer gets other people.
 */
const strangersIn = (idColumn, selectGroup) =>
  precompile((db, values) => {
    const { viewerId, limit } = values;
    const side = (operator) =>
      db
        .selectFrom(
          selectGroup(db, values)
            .select('users.id')
            .where(idColumn, operator, viewerId)
            .where(isStranger(viewerId, THEM))
            .orderBy(idColumn)
            .limit(limit)
            .as('side')
        )
        .select('id');
    return side('>').unionAll(side('<')).limit(limit);
  });

export const strangersInCourse = strangersIn(
  'enrolments.userId',
  (db, { courseId }) =>
    db
      .selectFrom('enrolments')
      .innerJoin('users', 'users.id', 'enrolments.userId')
      .where('courseId', '=', courseId)
      .where(IS_FINDABLE)
);

const inCohort = ({ universityId, year, major }) =>
  sql`(${IS_FINDABLE} and users."universityId" = ${universityId} and users.year = ${year} and lower(users.major) = lower(${major}))`;

export const strangersInCohort = strangersIn('users.id', (db, viewer) =>
  db.selectFrom('users').where(inCohort(viewer))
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
