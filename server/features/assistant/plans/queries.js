import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';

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

const newestSaved = precompile((db, { userId, time, id, limit }) =>
  selectPlans(db, userId)
    .where('saved', '=', 1)
    .where(sql`("createdAt", "studyPlans".id)`, '<', sql`(${time}, ${id})`)
    .orderBy('createdAt', 'desc')
    .orderBy('studyPlans.id', 'desc')
    .limit(limit)
);

export const listSavedPlans = (
  db,
  userId,
  { cursor: [time, id] = [Number.MAX_SAFE_INTEGER, ''], limit }
) => newestSaved(db, { userId, time, id, limit: limit + 1 });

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
