import { DAILY_REVIEWS, MAX_COURSES_PER_PROFESSOR } from '#domain/reviews.js';
import { DAY } from '#domain/time.js';
import { findListedProfessor } from '#server/features/catalog/queries/professors.js';
import { findUniversity } from '#server/features/catalog/queries/universities.js';
import { requireCourseAt } from '#server/features/catalog/rules/requireCourse.js';
import {
  ApiError,
  fieldError,
  found,
  notFound,
} from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { spend } from '#server/support/limits.js';
import { listOwnOfTarget } from '../queries/lists.js';
import { deleteVotes } from '../queries/marks.js';
import { isBarred, listByAuthorAndTarget } from '../queries/reviews.js';
import { claim } from '../queries/totals.js';
import {
  actAs,
  addReview,
  changeReview,
  claimFound,
  claimReview,
  eraseReview,
} from './changes.js';
import { presentOwnReview } from './present.js';
import { ratingColumns } from './rows.js';
import { requirePublishable } from './textCheck.js';

const NEW_REVIEWS = {
  name: 'review',
  max: DAILY_REVIEWS,
  window: DAY,
  code: 'review_limit',
};
const PRIVATE = { anonymous: 1, showGrade: 0, grade: null };

function requireRoom(kind, own) {
  const written = own.filter(({ standing }) => standing === 'current');
  if (kind !== 'professor' || written.length < MAX_COURSES_PER_PROFESSOR)
    return;
  throw fieldError(
    409,
    'courseId',
    'too_many_courses',
    `You can review one professor for at most ${MAX_COURSES_PER_PROFESSOR} courses.`
  );
}

// Moderators see a deleted text's reports beside the review that takes its row.
function requireSameDisclosure(deleted, { anonymous }) {
  if (!deleted?.anonymous || anonymous !== false) return;
  throw new ApiError(
    409,
    'must_stay_anonymous',
    'The anonymous review that you deleted here was reported. Signing this one would show moderators who wrote it, so post it anonymously.'
  );
}

function columnsOf(account, input, kept) {
  return {
    ...ratingColumns(input.kind, input.ratings),
    text: input.text,
    wouldTakeAgain:
      input.kind === 'professor' ? Number(input.wouldTakeAgain) : null,
    grade: input.grade === undefined ? kept.grade : input.grade,
    showGrade: Number(input.showGrade ?? kept.showGrade),
    anonymous: Number(input.anonymous ?? kept.anonymous),
    // Stamped now. Were it read from the account, all of an author's reviews
    // would gain the mark at one moment, and so be tied together.
    verified: Number(account.verifiedUniversityId === input.universityId),
  };
}

async function store(tx, account, input) {
  const { kind, targetId, scopeId } = input;
  const authorId = account.id;
  if (await isBarred(tx.db, authorId)) {
    throw new ApiError(
      403,
      'review_barred',
      'A moderator has barred you from writing reviews.'
    );
  }
  requirePublishable(input.text);
  requirePublishable(input.grade ?? '', 'grade');

  const own = await listByAuthorAndTarget(tx.db, { authorId, targetId });
  const before = own.find(
    (row) => row.scopeId === scopeId && row.standing !== 'superseded'
  );
  const isEdit = before?.standing === 'current';
  if (!isEdit) {
    requireSameDisclosure(before, input);
    requireRoom(kind, own);
    await spend(tx, NEW_REVIEWS, authorId);
  }

  const now = tx.clock.now();
  const columns = {
    ...columnsOf(account, input, isEdit ? before : PRIVATE),
    standing: 'current',
    createdAt: isEdit ? before.createdAt : now,
    updatedAt: now,
  };
  const { id } = before
    ? await changeReview(tx, before, {
        ...columns,
        edition: before.edition + Number(input.text !== before.text),
      })
    : await addReview(tx, {
        ...columns,
        id: newId(),
        kind,
        targetId,
        scopeId,
        authorId,
      });

  const rows = await listOwnOfTarget(tx.db, { viewerId: authorId, targetId });
  return presentOwnReview(
    tx,
    rows.find((row) => row.id === id)
  );
}

/**
 * Writes or edits the user's review of `targetId` within `scopeId`, anonymous
 * unless it says otherwise. The caller has checked that the user may review it.
 */
export const publishReview = (context, user, input) =>
  actAs(context, user, async (tx, account) => {
    await claim(tx.db, input.targetId);
    return store(tx, account, input);
  });

export async function reviewUniversity(context, user, id, input) {
  found(await findUniversity(context.db, id));
  const target = {
    kind: 'university',
    targetId: id,
    scopeId: '',
    universityId: id,
  };
  return publishReview(context, user, { ...input, ...target });
}

export const reviewProfessor = (context, user, id, input) =>
  actAs(context, user, async (tx, account) => {
    const { db } = tx;
    const { universityId } = found(await findListedProfessor(db, id));
    const course = await claimFound(db, () =>
      requireCourseAt(db, universityId, input.courseId)
    );
    const professor = await claimFound(db, () => findListedProfessor(db, id));
    if (professor.status === 'locked') {
      throw new ApiError(
        409,
        'professor_locked',
        'This page is not taking reviews at present.'
      );
    }
    const target = {
      kind: 'professor',
      targetId: professor.id,
      scopeId: course.id,
      universityId,
    };
    return store(tx, account, { ...input, ...target });
  });

export const deleteOwnReview = (context, user, id) =>
  actAs(context, user, async (tx) => {
    const review = await claimReview(tx.db, id);
    if (review.authorId !== user.id || review.standing === 'deleted')
      throw notFound();

    const isInQuestion =
      review.status !== 'visible' || review.queuedAt !== null;
    if (!isInQuestion || review.standing === 'superseded')
      return eraseReview(tx, review);
    // An empty row keeps the status and the reports for a review posted again.
    await deleteVotes(tx.db, { reviewId: id });
    await changeReview(tx, review, {
      ...PRIVATE,
      anonymous: review.anonymous,
      text: '',
      helpfulCount: 0,
      standing: 'deleted',
    });
  });
