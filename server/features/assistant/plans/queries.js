import { sql } from 'kysely';

const selectPlans = (db, userId) =>
  db
    .selectFrom('studyPlans')
    .innerJoin('courses', 'courses.id', 'studyPlans.courseId')
    .selectAll('studyPlans')
    .select(['courses.code as courseCode', 'courses.title as courseTitle'])
    .where('userId', '=', userId);

export const findPlan = (db, userId, id) =>
  selectPlans(db, userId).where('studyPlans.id', '=', id).executeTakeFirst();

export const listPlansOf = (db, userId) => selectPlans(db, userId).execute();

export const listSavedPlans = (db, userId, { cursor, limit }) =>
  selectPlans(db, userId)
    .where('saved', '=', 1)
    .$if(Boolean(cursor), (query) =>
      query.where(
        sql`("createdAt", "studyPlans".id)`,
        '<',
        sql`(${sql.join(cursor)})`
      )
    )
    .orderBy('createdAt', 'desc')
    .orderBy('studyPlans.id', 'desc')
    .limit(limit + 1)
    .execute();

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
