import { sql } from 'kysely';
import { insertRows } from '#server/db/insertRows.js';
import { precompile } from '#server/db/precompile.js';

/** The `courseId` of the totals over all of a target's reviews. */
export const WHOLE = '';

/**
 * For any list: adds the columns that `briefRating(kind, row)` presents.
 * `idColumn` names the professor, university or tutor, as in 'professors.id'.
 */
export const withRating = (query, idColumn) =>
  query
    .leftJoin('ratingTotals', (join) =>
      join
        .onRef('ratingTotals.targetId', '=', idColumn)
        .on('ratingTotals.courseId', '=', sql.lit(WHOLE))
    )
    .select(['ratingTotals.reviewCount', 'ratingTotals.points']);

/** A target's totals as a whole, and for each course. */
export const listTotals = precompile((db, { targetId }) =>
  db.selectFrom('ratingTotals').selectAll().where('targetId', '=', targetId)
);

const raiseVersion = precompile((db, { id }) =>
  db
    .insertInto('reviewVersions')
    .values({ id, version: 1 })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ version: sql`"reviewVersions".version + 1` })
    )
);

/**
 * Outdates the cached pages of targets or courses, and makes their other
 * writers wait for this transaction. One order keeps writers from deadlocking.
 */
export async function claim(db, ...ids) {
  for (const id of [...new Set(ids)].sort()) await raiseVersion(db, { id });
}

export const deleteVersion = (db, id) =>
  db.deleteFrom('reviewVersions').where('id', '=', id).execute();

export const saveTotals = (db, totals) =>
  db
    .insertInto('ratingTotals')
    .values(totals)
    .onConflict((conflict) =>
      conflict.columns(['targetId', 'courseId']).doUpdateSet(totals)
    )
    .execute();

export async function replaceTotals(db, targetIds, rows) {
  await db
    .deleteFrom('ratingTotals')
    .where('targetId', 'in', targetIds)
    .execute();
  await insertRows(db, 'ratingTotals', rows);
}

export async function listReviewedTargetIds(db) {
  const rows = await db
    .selectFrom('reviews')
    .select('targetId')
    .union(db.selectFrom('ratingTotals').select('targetId'))
    .orderBy('targetId')
    .execute();
  return rows.map(({ targetId }) => targetId);
}

export const listCountedReviews = (db, targetIds) =>
  db
    .selectFrom('reviews')
    .select([
      'kind',
      'targetId',
      'scopeId',
      'authorId',
      'points',
      'wouldTakeAgain',
    ])
    .select(['stars1', 'stars2', 'stars3', 'stars4', 'stars5'])
    .where('targetId', 'in', targetIds)
    .where('status', '=', 'visible')
    .where('standing', '=', 'current')
    .execute();

/** Maps each of `ids` that is a professor to their university. */
export async function mapUniversities(db, ids) {
  const rows = await db
    .selectFrom('professors')
    .select(['id', 'universityId'])
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map(({ id, universityId }) => [id, universityId]));
}
