import { listCoursesOf } from '#server/features/catalog/queries/links.js';
import { moveMarks } from '../queries/marks.js';
import {
  deleteReview,
  listReviewsBy,
  moveReviews,
  updateReview,
} from '../queries/reviews.js';
import { moveSaved } from '../queries/saved.js';
import { claim, listTotals, WHOLE } from '../queries/totals.js';
import { settleLink } from './changes.js';
import { recount } from './totals.js';

const isDeleted = ({ standing }) => Number(standing === 'deleted');
const keeperFirst = (a, b) =>
  isDeleted(a) - isDeleted(b) || b.createdAt - a.createdAt;

/** Of an author's reviews that share `column` after a merge, only the newest counts. */
async function retireDoubles(db, reviews, column) {
  const taken = new Set();
  for (const review of reviews.toSorted(keeperFirst)) {
    if (review.standing === 'superseded') continue;
    const place = `${review.authorId} ${review[column]}`;
    if (!taken.has(place)) taken.add(place);
    else if (isDeleted(review)) await deleteReview(db, review.id);
    else await updateReview(db, review.id, { standing: 'superseded' });
  }
}

async function settleLinks(tx, targetId) {
  const linked = await listCoursesOf(tx.db, targetId);
  const counts = new Map(linked.map(({ id }) => [id, 0]));
  for (const { courseId, reviewCount } of await listTotals(tx.db, {
    targetId,
  })) {
    if (courseId !== WHOLE) counts.set(courseId, reviewCount);
  }
  for (const [courseId, reviewCount] of counts) {
    await settleLink(tx, { targetId, courseId, reviewCount });
  }
}

export async function mergeProfessors(tx, merge) {
  const { db } = tx;
  const ids = [merge.fromId, merge.intoId];
  await claim(db, ...ids);
  await retireDoubles(db, await listReviewsBy(db, 'targetId', ids), 'scopeId');
  await moveMarks(db, merge);
  await moveReviews(db, 'targetId', merge);
  await moveSaved(db, merge);
  await recount(db, ids);
  for (const id of ids) await settleLinks(tx, id);
}

export async function mergeCourses(tx, merge) {
  const { db } = tx;
  const ids = [merge.fromId, merge.intoId];
  await claim(db, ...ids);
  await moveSaved(db, merge);

  const listReviews = () => listReviewsBy(db, 'scopeId', ids);
  const targetIds = [
    ...new Set((await listReviews()).map(({ targetId }) => targetId)),
  ];
  if (targetIds.length === 0) return;
  await claim(db, ...targetIds);
  // Read again: until the claim, a review could still be deleted.
  await retireDoubles(db, await listReviews(), 'targetId');
  await moveReviews(db, 'scopeId', merge);
  await recount(db, targetIds);
  for (const targetId of targetIds) await settleLinks(tx, targetId);
}
