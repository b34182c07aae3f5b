import { overallScore, STARS, wholeStarsOf } from '#domain/ratings.js';
import { transaction } from '#server/db/transaction.js';
import {
  claim,
  listCountedReviews,
  listReviewedTargetIds,
  listTotals,
  mapUniversities,
  replaceTotals,
  saveTotals,
  WHOLE,
} from '../queries/totals.js';

const TARGETS_PER_BATCH = 500;
const SUMS = STARS.map((n) => [`sum${n}`, `stars${n}`]);

const emptyTotals = ({ kind, targetId }, courseId, universities) => ({
  targetId,
  courseId,
  kind,
  universityId: universities.get(targetId) ?? null,
  reviewCount: 0,
  reviewerCount: 0,
  points: 0,
  takeAgainCount: 0,
  score: 0,
  ...{ sum1: 0, sum2: 0, sum3: 0, sum4: 0, sum5: 0 },
  ...{ count1: 0, count2: 0, count3: 0, count4: 0, count5: 0 },
});

const courseIdsOf = ({ kind, scopeId }) =>
  kind === 'professor' ? [WHOLE, scopeId] : [WHOLE];

/** Adds a review to `totals`, or with a `sign` of -1 takes it out. */
function tally(totals, review, sign, hasSibling) {
  totals.reviewCount += sign;
  if (!hasSibling || totals.courseId !== WHOLE) totals.reviewerCount += sign;
  totals.points += sign * review.points;
  totals.takeAgainCount += sign * (review.wouldTakeAgain ?? 0);
  totals[`count${wholeStarsOf(review.kind, review.points)}`] += sign;
  for (const [sum, stars] of SUMS) totals[sum] += sign * review[stars];
  totals.score = overallScore(totals);
}

/**
 * Moves a claimed target's totals from one counted state of a review to the
 * next; either may be null. `hasSibling` says that another of its author's
 * reviews counts there. Gives the totals of the review's course, if it has one.
 */
export async function adjustTotals(db, removed, added, hasSibling) {
  const review = added ?? removed;
  const stored = await listTotals(db, review);
  const universities = await mapUniversities(db, [review.targetId]);
  let totals;
  for (const courseId of courseIdsOf(review)) {
    totals =
      stored.find((row) => row.courseId === courseId) ??
      emptyTotals(review, courseId, universities);
    if (removed) tally(totals, removed, -1, hasSibling);
    if (added) tally(totals, added, 1, hasSibling);
    await saveTotals(db, totals);
  }
  return totals;
}

/** Counts the totals of some targets afresh. */
export async function recount(db, targetIds) {
  await claim(db, ...targetIds);
  const universities = await mapUniversities(db, targetIds);
  const rows = new Map();
  const reviewers = new Set();
  for (const review of await listCountedReviews(db, targetIds)) {
    const reviewer = `${review.targetId} ${review.authorId}`;
    for (const courseId of courseIdsOf(review)) {
      const key = `${review.targetId} ${courseId}`;
      if (!rows.has(key))
        rows.set(key, emptyTotals(review, courseId, universities));
      tally(rows.get(key), review, 1, reviewers.has(reviewer));
    }
    reviewers.add(reviewer);
  }
  await replaceTotals(db, targetIds, [...rows.values()]);
}

/** Counts every total afresh, as after inserting reviews in bulk. */
export const rebuildTotals = (context) =>
  transaction(context, async ({ db }) => {
    const ids = await listReviewedTargetIds(db);
    for (let start = 0; start < ids.length; start += TARGETS_PER_BATCH) {
      await recount(db, ids.slice(start, start + TARGETS_PER_BATCH));
    }
  });
