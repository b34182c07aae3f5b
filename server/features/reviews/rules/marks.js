import { DAILY_REPORTS, REPORTS_TO_HIDE } from '#domain/reviews.js';
import { DAY } from '#domain/time.js';
import { ApiError, notFound } from '#server/support/errors.js';
import { spend } from '#server/support/limits.js';
import {
  deleteVotes,
  insertReport,
  insertVote,
  summariseOpenReports,
} from '../queries/marks.js';
import { updateReview } from '../queries/reviews.js';
import { actAs, changeReview, claimReview } from './changes.js';
import { isShown } from './rows.js';

const REPORTS = {
  name: 'report',
  max: DAILY_REPORTS,
  window: DAY,
  code: 'report_limit',
};

async function claimOthersReview(db, user, id) {
  const review = await claimReview(db, id);
  if (review.standing !== 'current') throw notFound();
  if (review.authorId === user.id) {
    throw new ApiError(
      403,
      'own_review',
      'You cannot vote on or report your own review.'
    );
  }
  return review;
}

export const setHelpful = (context, user, id, votedHelpful) =>
  actAs(context, user, async ({ db }) => {
    const review = await claimOthersReview(db, user, id);
    if (!isShown(review)) throw notFound();
    const vote = { reviewId: id, userId: user.id };
    const change = votedHelpful
      ? Number(await insertVote(db, { ...vote, targetId: review.targetId }))
      : -(await deleteVotes(db, vote));
    const helpfulCount = review.helpfulCount + change;
    if (change !== 0) await updateReview(db, id, { helpfulCount });
    return { helpfulCount, votedHelpful };
  });

/** Queues a claimed review while it has open reports, and hides it at three. */
export async function weighReports(tx, review) {
  const { since, reporters } = await summariseOpenReports(tx.db, review);
  const mustHide = review.status === 'visible' && reporters >= REPORTS_TO_HIDE;
  await changeReview(tx, review, {
    queuedAt: since,
    status: mustHide ? 'reported' : review.status,
  });
}

export const reportReview = (context, user, id, reason) =>
  actAs(context, user, async (tx) => {
    const review = await claimOthersReview(tx.db, user, id);
    // Nothing is left to ask of a moderator who has hidden it.
    if (review.status === 'hidden') return;
    const isNew = await insertReport(tx.db, {
      reviewId: id,
      reporterId: user.id,
      edition: review.edition,
      targetId: review.targetId,
      reason,
      text: review.text,
      createdAt: tx.clock.now(),
    });
    if (!isNew) return;
    await spend(tx, REPORTS, user.id);
    await weighReports(tx, review);
  });
