import * as z from 'zod';
import { REVIEW_SORTS } from '#domain/reviews.js';
import { findCurrentCourse } from '#server/features/catalog/queries/courses.js';
import { pageQuery, textKey, toPage } from '#server/support/paging.js';
import {
  listOthers,
  listOwn,
  listOwnOfTarget,
  positionOf,
} from '../queries/lists.js';
import { listMarks } from '../queries/marks.js';
import { isBarred } from '../queries/reviews.js';
import { openCursor, sealCursor } from './cursors.js';
import { presentOwnReview, presentReview, presentTarget } from './present.js';

export const reviewListQuery = pageQuery(textKey).extend({
  sort: z.enum(REVIEW_SORTS).default('newest'),
});

/** A viewer with no reviews, votes or reports: what all such viewers share. */
export const ANYONE = { id: '' };

/** A link from before a merge names the course that is gone. */
export async function followingMerges({ db }, query) {
  const course =
    query.courseId && (await findCurrentCourse(db, query.courseId));
  return course ? { ...query, courseId: course.id } : query;
}

async function markFor({ db }, viewer, targetId, reviews) {
  const byId = new Map(reviews.map((review) => [review.id, review]));
  for (const { reviewId, mark } of await listMarks(db, {
    viewerId: viewer.id,
    targetId,
  })) {
    const review = byId.get(reviewId);
    if (review)
      review[mark === 'vote' ? 'votedHelpful' : 'reportedByMe'] = true;
  }
}

async function listPinned({ db }, viewer, targetId, courseId) {
  const rows = await listOwnOfTarget(db, { viewerId: viewer.id, targetId });
  return rows.filter(({ scopeId }) => !courseId || scopeId === courseId);
}

/**
 * A page of a target's reviews. The viewer's own, in any status, come first. A page
 * that ends among those has a cursor of `{ ownShown }` instead of a position.
 */
export async function listReviews(context, viewer, { id: targetId }, query) {
  const { sort, courseId, limit } = query;
  const isPersonal = viewer !== ANYONE;
  const cursor = openCursor(context, sort, query.cursor) ?? { ownShown: 0 };
  const after = 'ownShown' in cursor ? undefined : cursor;
  const own =
    isPersonal && !after
      ? await listPinned(context, viewer, targetId, courseId)
      : [];
  const pinned = own.slice(cursor.ownShown);
  const others = await listOthers(context.db, {
    targetId,
    viewerId: viewer.id,
    courseId,
    sort,
    cursor: after,
    limit,
  });
  const placeOf = (row) =>
    own.includes(row)
      ? { ownShown: own.indexOf(row) + 1 }
      : positionOf(sort, row);
  const page = toPage(
    [...pinned, ...others],
    limit,
    (row) => sealCursor(context, sort, placeOf(row)),
    (row) =>
      (own.includes(row) ? presentOwnReview : presentReview)(context, row)
  );
  if (isPersonal) await markFor(context, viewer, targetId, page.items);
  return page;
}

export async function listMyReviews(context, user, { cursor, limit }) {
  const rows = await listOwn(context.db, user.id, {
    cursor: openCursor(context, 'mine', cursor),
    limit,
  });
  const barred = await isBarred(context.db, user.id);
  const isOpen = ({ kind, targetStatus }) =>
    kind === 'university' || targetStatus === 'active';
  const page = toPage(
    rows,
    limit,
    (row) => sealCursor(context, 'mine', positionOf('newest', row)),
    (row) => ({
      ...presentOwnReview(context, row),
      target: presentTarget(row),
      editable: !barred && row.standing === 'current' && isOpen(row),
    })
  );
  return { ...page, barred };
}
