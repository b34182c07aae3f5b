import { toIso } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { claimReview } from '#server/features/reviews/rules/changes.js';
import { toPage } from '#server/support/paging.js';
import {
  deleteBar,
  findReportedText,
  insertBar,
  listBars,
} from '../queries.js';
import { auditReview, excerptOf } from './log.js';

/**
 * Bars whoever wrote a review. The answer is the same if they are already
 * barred through another review, or have deleted their account.
 */
export const barAuthor = (context, moderator, reviewId) =>
  transaction(context, async (tx) => {
    const { db, clock } = tx;
    const review = await claimReview(db, reviewId);
    const { text } = (await findReportedText(db, reviewId)) ?? review;
    const isNew = await insertBar(db, {
      reviewId,
      authorId: review.authorId,
      excerpt: excerptOf(text),
      createdAt: clock.now(),
    });
    if (isNew) await auditReview(tx, moderator, 'review.bar', reviewId);
  });

/** Lifts the bar set through this review, and no other on the same author. */
export const liftBar = (context, moderator, reviewId) =>
  transaction(context, async (tx) => {
    if (await deleteBar(tx.db, reviewId))
      await auditReview(tx, moderator, 'review.unbar', reviewId);
  });

export const readBars = async ({ db }, query) =>
  toPage(
    await listBars(db, query),
    query.limit,
    ({ createdAt, reviewId }) => [createdAt, reviewId],
    (bar) => ({ ...bar, createdAt: toIso(bar.createdAt) })
  );
