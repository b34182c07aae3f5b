import { transaction } from '#server/db/transaction.js';
import { lockUser } from '#server/features/accounts/queries/users.js';
import {
  addReviewLink,
  endReviewLink,
} from '#server/features/catalog/queries/entries.js';
import { found } from '#server/support/errors.js';
import {
  deleteReview,
  findReview,
  insertReview,
  listByAuthorAndTarget,
  updateReview,
} from '../queries/reviews.js';
import { claim } from '../queries/totals.js';
import { isShown } from './rows.js';
import { adjustTotals } from './totals.js';

// Every write locks in one order: the user, the course, then the target.

/** Runs `work(tx, account)` while the account can be neither changed nor deleted. */
export const actAs = (context, user, work) =>
  transaction(context, async (tx) =>
    work(tx, found(await lockUser(tx.db, user.id)))
  );

/** Claims what `find` gives, and gives it as it is once nothing can move it. */
export async function claimFound(db, find, idOf = ({ id }) => id) {
  for (let claimed; ;) {
    const row = found(await find());
    if (idOf(row) === claimed) return row;
    claimed = idOf(row);
    await claim(db, claimed);
  }
}

/** A review's row, with its target claimed. */
export const claimReview = (db, id) =>
  claimFound(
    db,
    () => findReview(db, id),
    ({ targetId }) => targetId
  );

/** A link that only reviews made lasts as long as one of them is visible. */
export const settleLink = ({ db }, { targetId, courseId, reviewCount }) =>
  (reviewCount > 0 ? addReviewLink : endReviewLink)(db, {
    professorId: targetId,
    courseId,
  });

async function settleTotals(tx, before, after) {
  const [removed, added] = [before, after].map((row) =>
    isShown(row) ? row : null
  );
  const review = removed ?? added;
  if (!review) return;
  const siblings = await listByAuthorAndTarget(tx.db, review);
  const hasSibling = siblings.some(
    (row) => row.id !== review.id && isShown(row)
  );
  const totals = await adjustTotals(tx.db, removed, added, hasSibling);
  if (review.kind === 'professor' && !(removed && added))
    await settleLink(tx, totals);
}

// These three keep the totals true. The caller has claimed the target.

export async function addReview(tx, values) {
  const review = await insertReview(tx.db, values);
  await settleTotals(tx, null, review);
  return review;
}

export async function changeReview(tx, before, changes) {
  const review = await updateReview(tx.db, before.id, changes);
  await settleTotals(tx, before, review);
  return review;
}

export async function eraseReview(tx, review) {
  await deleteReview(tx.db, review.id);
  await settleTotals(tx, review, null);
}
