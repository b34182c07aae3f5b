import { insertRows } from '#server/db/insertRows.js';

/** Adds links, each `{ professorId, courseId, source? }`, that outlive any review. */
export const addCatalogLinks = (db, links) =>
  insertRows(db, 'professorCourses', links, { skipExisting: true });

const whereLink = (query, { professorId, courseId }) =>
  query.where('professorId', '=', professorId).where('courseId', '=', courseId);

export const updateLink = (db, link, changes) =>
  whereLink(db.updateTable('professorCourses'), link).set(changes).execute();

/** The links of these professors, those that a moderator removed included. */
export async function listLinks(db, professorIds) {
  const from = (table) =>
    db
      .selectFrom(table)
      .select(['professorId', 'courseId'])
      .where('professorId', 'in', professorIds);
  const present = await from('professorCourses').select('origin').execute();
  const removed = await from('removedLinks').execute();
  return [
    ...present,
    ...removed.map((link) => ({ ...link, origin: 'removed' })),
  ];
}
