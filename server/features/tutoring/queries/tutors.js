import { sql } from 'kysely';
import { inJson } from '#server/db/batchSql.js';
import { insertRows } from '#server/db/insertRows.js';
import { moveRows } from '#server/db/moveRows.js';
import { precompile } from '#server/db/precompile.js';
import { precompilePage } from '#server/db/precompilePage.js';
import { currentId } from '#server/features/catalog/queries/entries.js';
import {
  THEM,
  withPerson,
} from '#server/features/connections/queries/people.js';
import { blockedEitherWay } from '#server/features/connections/queries/relations.js';
import { withRating } from '#server/features/reviews/queries/totals.js';

const withOffer = (query) =>
  withRating(query.innerJoin('users', 'users.id', 'tutors.userId'), 'users.id')
    .$call(withPerson)
    .select('hourlyRateAed');

const selectInFull = (db) =>
  withOffer(db.selectFrom('tutors')).select([
    'tutors.bio',
    'status',
    'appliedAt',
  ]);

const bookableBy = (viewerId) =>
  sql`(status = 'verified' and users."suspendedAt" is null and not ${blockedEitherWay(viewerId, THEM)})`;

const selectTutor = (db, id) =>
  selectInFull(db).where('tutors.userId', '=', id);

const selectOwn = precompile((db, { id }) => selectTutor(db, id));
const selectBookable = precompile((db, { viewerId, id }) =>
  selectTutor(db, id).where(bookableBy(viewerId))
);

export const findTutor = async (db, id) => (await selectOwn(db, { id }))[0];

export const findBookableTutor = async (db, viewerId, id) =>
  (await selectBookable(db, { viewerId, id }))[0];

const cheapestFirst = (build) =>
  precompilePage(['hourlyRateAed', 'tutors.userId'], 'asc', (db, values) =>
    withOffer(build(db, values))
      .where(bookableBy(values.viewerId))
      .where('hourlyRateAed', '<=', values.maxRate)
  );

const byUniversity = (operator) =>
  cheapestFirst((db, { universityId }) =>
    db.selectFrom('tutors').where('tutors.universityId', operator, universityId)
  );

export const listTutorsAt = byUniversity('=');
export const listTutorsElsewhere = byUniversity('<>');

// A cross join makes SQLite start from the course's few tutors.
export const listTutorsOfCourse = cheapestFirst((db, { courseId }) =>
  db
    .selectFrom('tutorSubjects')
    .crossJoin('tutors')
    .whereRef('tutors.userId', '=', 'tutorSubjects.tutorId')
    .where('tutorSubjects.courseId', '=', currentId('courses', courseId))
);

export const listApplications = precompilePage(
  ['appliedAt', 'tutors.userId'],
  'asc',
  (db, { status }) => selectInFull(db).where('status', '=', status)
);

export const saveTutor = (db, tutor) =>
  db
    .insertInto('tutors')
    .values(tutor)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(tutor))
    .execute();

export const setTutorStatus = (db, userId, status) =>
  db
    .updateTable('tutors')
    .set({ status })
    .where('userId', '=', userId)
    .execute();

export const copyUniversity = precompile((db, { userId }) =>
  db
    .updateTable('tutors')
    .set({
      universityId: db
        .selectFrom('users')
        .select('universityId')
        .where('id', '=', userId),
    })
    .where('userId', '=', userId)
);

export const deleteTutor = (db, userId) =>
  db.deleteFrom('tutors').where('userId', '=', userId).execute();

const selectSubjects = precompile((db, { tutorIds }) =>
  db
    .selectFrom('tutorSubjects')
    .innerJoin('courses', 'courses.id', 'courseId')
    .select(['tutorId', 'id', 'code', 'title'])
    .where(inJson(db, 'tutorId', tutorIds))
    .orderBy('codeKey')
);

export const listSubjects = (db, tutorIds) =>
  selectSubjects(db, { tutorIds: JSON.stringify(tutorIds) });

export async function replaceSubjects(db, tutorId, courseIds) {
  await db.deleteFrom('tutorSubjects').where('tutorId', '=', tutorId).execute();
  const rows = courseIds.map((courseId) => ({ tutorId, courseId }));
  await insertRows(db, 'tutorSubjects', rows, { skipExisting: true });
}

export const moveSubjects = (db, merge) =>
  moveRows(db, 'tutorSubjects', 'courseId', merge);
