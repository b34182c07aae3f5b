import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';

export const findReview = (db, id) =>
  db.selectFrom('reviews').selectAll().where('id', '=', id).executeTakeFirst();

/** An author's reviews of one target, in any state. */
export const listByAuthorAndTarget = precompile((db, { authorId, targetId }) =>
  db
    .selectFrom('reviews')
    .selectAll()
    .where('authorId', '=', authorId)
    .where('targetId', '=', targetId)
);

/** Whole rows, by `id`, `targetId`, `scopeId` or `authorId`. */
export const listReviewsBy = (db, column, ids) =>
  db.selectFrom('reviews').selectAll().where(column, 'in', ids).execute();

export const insertReview = (db, review) =>
  db.insertInto('reviews').values(review).returningAll().executeTakeFirst();

export const updateReview = (db, id, changes) =>
  db
    .updateTable('reviews')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const deleteReview = (db, id) =>
  db.deleteFrom('reviews').where('id', '=', id).execute();

export const deleteReviewsOf = (db, targetId) =>
  db.deleteFrom('reviews').where('targetId', '=', targetId).execute();

export const moveReviews = (db, column, { fromId, intoId }) =>
  db
    .updateTable('reviews')
    .set(column, intoId)
    .where(column, '=', fromId)
    .execute();

/** Cuts reviews loose from an account. A grade that nobody will see is erased. */
export const disownReviews = (db, authorId, strangerId) =>
  db
    .updateTable('reviews')
    .set({
      authorId: strangerId,
      anonymous: 1,
      grade: sql`case when "showGrade" = 1 then grade end`,
    })
    .where('authorId', '=', authorId)
    .execute();

export async function listTargetsNaming(db, authorId) {
  const rows = await db
    .selectFrom('reviews')
    .select('targetId')
    .where('authorId', '=', authorId)
    .where('anonymous', '=', 0)
    .execute();
  return rows.map(({ targetId }) => targetId);
}

export async function isBarred(db, authorId) {
  const bar = await db
    .selectFrom('reviewBars')
    .select('reviewId')
    .where('authorId', '=', authorId)
    .limit(1)
    .executeTakeFirst();
  return Boolean(bar);
}
