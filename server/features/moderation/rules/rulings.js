import { transaction } from '#server/db/transaction.js';
import {
  closeReports,
  reopenReports,
} from '#server/features/reviews/queries/marks.js';
import { listReviewsBy } from '#server/features/reviews/queries/reviews.js';
import { claim } from '#server/features/reviews/queries/totals.js';
import {
  changeReview,
  claimReview,
} from '#server/features/reviews/rules/changes.js';
import { weighReports } from '#server/features/reviews/rules/marks.js';
import { ApiError, found } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { insertRuling, takeRuling } from '../queries.js';
import { auditReview } from './log.js';

const changedMeanwhile = () =>
  new ApiError(
    409,
    'review_changed',
    'A review changed meanwhile. Reload and read it again.'
  );

// All at once and in order, so that two moderators cannot deadlock.
async function claimTargets(db, ids) {
  const reviews = await listReviewsBy(db, 'id', ids);
  await claim(db, ...reviews.map(({ targetId }) => targetId));
}

const effectOf = (decision, { edition }) =>
  decision === 'approve'
    ? { status: 'visible', approvedEdition: edition }
    : { status: 'hidden' };

/** Approves or hides all of `ids` or none, and gives the id that undoes it. */
export const ruleOnReviews = (
  context,
  moderator,
  { decision, ids, editions = {} }
) =>
  transaction(context, async (tx) => {
    const { db } = tx;
    const rulingId = newId();
    const count = new Set(ids).size;
    const readEditions = new Map(Object.entries(editions));
    await claimTargets(db, ids);
    for (const id of new Set(ids)) {
      const review = await claimReview(db, id);
      // Approval shields a text from reports, so it must be the text that was read.
      if ((readEditions.get(id) ?? review.edition) !== review.edition)
        throw changedMeanwhile();
      const { status, approvedEdition, rulingId: previousId } = review;
      await insertRuling(db, {
        id: rulingId,
        reviewId: id,
        status,
        approvedEdition,
        previousId,
      });
      await closeReports(db, id, rulingId);
      await changeReview(tx, review, {
        ...effectOf(decision, review),
        queuedAt: null,
        rulingId,
      });
      await auditReview(tx, moderator, `review.${decision}`, id, {
        rulingId,
        ...(count > 1 && { together: count }),
      });
    }
    return { id: rulingId, count };
  });

/** Puts reviews and their reports back, unless a later ruling stands on one. */
export const undoRuling = (context, moderator, rulingId) =>
  transaction(context, async (tx) => {
    const { db } = tx;
    const replaced = await takeRuling(db, rulingId);
    found(replaced[0]);
    await claimTargets(
      db,
      replaced.map(({ reviewId }) => reviewId)
    );
    for (const { reviewId, status, approvedEdition, previousId } of replaced) {
      const review = await claimReview(db, reviewId);
      if (review.rulingId !== rulingId) throw changedMeanwhile();
      await reopenReports(db, reviewId, rulingId);
      const restored = await changeReview(tx, review, {
        status,
        approvedEdition,
        rulingId: previousId,
      });
      await weighReports(tx, restored);
      await auditReview(tx, moderator, 'review.undo', reviewId);
    }
  });
