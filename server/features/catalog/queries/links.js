import { insertRows } from '#server/db/insertRows.js';
import { moveRows } from '#server/db/moveRows.js';
import { precompile } from '#server/db/precompile.js';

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

const selectCoursesOf = precompile((db, { professorId }) =>
  db
    .selectFrom('professorCourses')
    .innerJoin('courses', 'courses.id', 'courseId')
    .select(['id', 'code', 'title'])
    .where('professorId', '=', professorId)
    .orderBy('codeKey')
);

export const listCoursesOf = (db, professorId) =>
  selectCoursesOf(db, { professorId });

export async function restoreLink(db, link) {
  await whereLink(db.deleteFrom('removedLinks'), link).execute();
  await addCatalogLinks(db, [link]);
  await updateLink(db, link, { origin: 'catalog' });
}

/** Removes a link for good, except that it stays while a visible review holds it. */
export async function removeLink(db, link) {
  await insertRows(db, 'removedLinks', [link], { skipExisting: true });
  const isReviewed = await db
    .selectFrom('ratingTotals')
    .select('reviewCount')
    .where('targetId', '=', link.professorId)
    .where('courseId', '=', link.courseId)
    .where('reviewCount', '>', 0)
    .executeTakeFirst();
  if (isReviewed) await updateLink(db, link, { origin: 'review' });
  else await whereLink(db.deleteFrom('professorCourses'), link).execute();
}

/** Moves links to the entry that stays. `side` is professorId or courseId. */
export async function moveLinks(db, side, merge) {
  await moveRows(db, 'removedLinks', side, merge);
  for (const link of await moveRows(db, 'professorCourses', side, merge)) {
    if (link.origin === 'catalog')
      await updateLink(db, link, { origin: 'catalog' });
  }
}
