import { sql } from 'kysely';
import { insertIfNew } from '#server/db/insertIfNew.js';
import { precompile } from '#server/db/precompile.js';

// Marks are what readers leave on reviews: helpful votes and reports.

/** The viewer's marks on one target, as `{ reviewId, mark }`. */
export const listMarks = precompile((db, { viewerId, targetId }) =>
  db
    .selectFrom('reviewVotes')
    .select(['reviewId', sql.lit('vote').as('mark')])
    .where('userId', '=', viewerId)
    .where('targetId', '=', targetId)
    .unionAll(
      db
        .selectFrom('reviewReports')
        .innerJoin('reviews', (join) =>
          join
            .onRef('reviews.id', '=', 'reviewId')
            .onRef('reviews.edition', '=', 'reviewReports.edition')
        )
        .select(['reviewId', sql.lit('report').as('mark')])
        .where('reporterId', '=', viewerId)
        .where('reviewReports.targetId', '=', targetId)
    )
);

/** Points marks at a merge's survivor, while their reviews are still unmoved. */
export async function moveMarks(db, { fromId, intoId }) {
  const reviewIds = db
    .selectFrom('reviews')
    .select('id')
    .where('targetId', '=', fromId);
  for (const table of ['reviewVotes', 'reviewReports']) {
    await db
      .updateTable(table)
      .set({ targetId: intoId })
      .where('reviewId', 'in', reviewIds)
      .execute();
  }
}

/** False if the vote was there. */
export const insertVote = (db, vote) => insertIfNew(db, 'reviewVotes', vote);

/** Deletes the votes that have these values, and gives how many. */
export async function deleteVotes(db, values) {
  const result = await db
    .deleteFrom('reviewVotes')
    .where((row) => row.and(values))
    .executeTakeFirst();
  return Number(result.numDeletedRows);
}

export const listVotesBy = (db, userId) =>
  db
    .selectFrom('reviewVotes')
    .select(['reviewId', 'targetId'])
    .where('userId', '=', userId)
    .execute();

export const discountVotesBy = (db, userId) =>
  db
    .updateTable('reviews')
    .set({ helpfulCount: sql`"helpfulCount" - 1` })
    .where(
      'id',
      'in',
      db
        .selectFrom('reviewVotes')
        .select('reviewId')
        .where('userId', '=', userId)
    )
    .execute();

/** False if this user has reported this text before. */
export const insertReport = (db, report) =>
  insertIfNew(db, 'reviewReports', report);

/** When a review's open reports began, and how many users made those that can hide it. */
export const summariseOpenReports = (db, { id, approvedEdition }) =>
  db
    .selectFrom('reviewReports')
    .select([
      sql`min("createdAt")`.as('since'),
      sql`count(distinct case when edition > ${approvedEdition} then "reporterId" end)`.as(
        'reporters'
      ),
    ])
    .where('reviewId', '=', id)
    .where('rulingId', 'is', null)
    .executeTakeFirst();

export const closeReports = (db, reviewId, rulingId) =>
  db
    .updateTable('reviewReports')
    .set({ rulingId })
    .where('reviewId', '=', reviewId)
    .where('rulingId', 'is', null)
    .execute();

export const reopenReports = (db, reviewId, rulingId) =>
  db
    .updateTable('reviewReports')
    .set({ rulingId: null })
    .where('reviewId', '=', reviewId)
    .where('rulingId', '=', rulingId)
    .execute();

export const listReportsBy = (db, reporterId) =>
  db
    .selectFrom('reviewReports')
    .select(['reviewId', 'reason', 'createdAt'])
    .where('reporterId', '=', reporterId)
    .execute();

export const disownReports = (db, reporterId, strangerId) =>
  db
    .updateTable('reviewReports')
    .set({ reporterId: strangerId })
    .where('reporterId', '=', reporterId)
    .execute();
