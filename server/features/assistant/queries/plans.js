import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';
import { precompilePage } from '#server/db/precompilePage.js';

const selectPlans = (db, userId) =>
  db
    .selectFrom('studyPlans')
    .innerJoin('courses', 'courses.id', 'studyPlans.courseId')
    .selectAll('studyPlans')
    .select(['courses.code as courseCode', 'courses.title as courseTitle'])
    .where('userId', '=', userId);

const byId = precompile((db, { userId, id }) =>
  selectPlans(db, userId).where('studyPlans.id', '=', id)
);

export const findPlan = async (db, userId, id) =>
  (await byId(db, { userId, id }))[0];

export const listPlansOf = (db, userId) => selectPlans(db, userId).execute();

export const listSavedPlans = precompilePage(
  ['createdAt', 'studyPlans.id'],
  'desc',
  (db, { userId }) => selectPlans(db, userId).where('saved', '=', sql.lit(1))
);

export const insertPlan = (db, row) =>
  db.insertInto('studyPlans').values(row).execute();

export const markSaved = (db, userId, id) =>
  db
    .updateTable('studyPlans')
    .set({ saved: 1 })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();

export const deletePlan = (db, userId, id) =>
  db
    .deleteFrom('studyPlans')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();

export const deleteUnsavedBefore = (db, time) =>
  db
    .deleteFrom('studyPlans')
    .where('saved', '=', sql.lit(0))
    .where('createdAt', '<', time)
    .execute();

export const movePlans = (db, { fromId, intoId }) =>
  db
    .updateTable('studyPlans')
    .set({ courseId: intoId })
    .where('courseId', '=', fromId)
    .execute();
