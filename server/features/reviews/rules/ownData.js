import { toIso } from '#domain/time.js';
import { newId } from '#server/support/ids.js';
import { listOwn } from '../queries/lists.js';
import {
  deleteVotes,
  discountVotesBy,
  disownReports,
  listReportsBy,
  listVotesBy,
} from '../queries/marks.js';
import {
  deleteReviewsOf,
  disownReviews,
  listReviewsBy,
  listTargetsNaming,
} from '../queries/reviews.js';
import { listSaved } from '../queries/saved.js';
import { claim, deleteVersion, replaceTotals } from '../queries/totals.js';
import { claimReview, eraseReview } from './changes.js';
import { presentOwnReview, presentTarget } from './present.js';

/** A new name or photo shows at once on the pages where the user signed a review. */
export async function refreshSignedPages({ db }, { userId }) {
  await claim(db, ...(await listTargetsNaming(db, userId)));
}

export async function exportReviewData(context, { userId }) {
  const { db } = context;
  const reviews = await listOwn(db, userId);
  const votes = await listVotesBy(db, userId);
  const reports = await listReportsBy(db, userId);
  const saved = await listSaved(db, userId);
  return {
    reviews: reviews.map((row) => ({
      ...presentOwnReview(context, row),
      target: presentTarget(row),
    })),
    helpfulVotes: votes.map(({ reviewId }) => ({ reviewId })),
    reviewReports: reports.map((report) => ({
      ...report,
      createdAt: toIso(report.createdAt),
    })),
    saved: saved.map(({ type, id, name }) => ({ type, id, name })),
  };
}

/** What was written about a user as a tutor goes with their profile. */
async function forgetTutor(db, userId) {
  await claim(db, userId);
  await deleteReviewsOf(db, userId);
  await replaceTotals(db, [userId], []);
  await deleteVersion(db, userId);
}

export async function releaseReviewData(tx, { userId, deleteReviews }) {
  const { db } = tx;
  const reviews = await listReviewsBy(db, 'authorId', [userId]);
  const votes = await listVotesBy(db, userId);
  await claim(db, ...[...reviews, ...votes].map(({ targetId }) => targetId));

  await discountVotesBy(db, userId);
  await deleteVotes(db, { userId });
  await disownReports(db, userId, newId());
  for (const { id } of reviews) {
    const review = await claimReview(db, id);
    if (deleteReviews || review.standing === 'superseded')
      await eraseReview(tx, review);
  }
  await disownReviews(db, userId, newId());
  await forgetTutor(db, userId);
}
