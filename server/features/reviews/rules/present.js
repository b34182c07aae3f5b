import { overallOf } from '#domain/ratings.js';
import { publicGrade } from '#domain/reviews.js';
import { GULF_OFFSET, toIso } from '#domain/time.js';
import { ratingsOf } from './rows.js';

// Named reviews are cut too: their exact times would date the anonymous
// reviews listed between them.
function toMonth(time) {
  const date = new Date(time + GULF_OFFSET);
  const month = String(date.getUTCMonth() + 1).padStart(2, '0');
  return `${date.getUTCFullYear()}-${month}-01T00:00:00.000Z`;
}

/** A row of `selectShown` as anyone but its author sees it, moderators included. */
export function presentReview({ config }, row) {
  const review = {
    id: row.id,
    kind: row.kind,
    ratings: ratingsOf(row),
    overall: overallOf(row.kind, row.points),
    text: row.text,
    anonymous: row.anonymous === 1,
    author: row.namedId && {
      id: row.namedId,
      displayName: row.displayName,
      avatarUrl: row.avatarUrl,
    },
    verified: row.verified === 1 && Boolean(config.smtpUrl),
    helpfulCount: row.helpfulCount,
    status: row.status,
    createdAt: toMonth(row.createdAt),
    updatedAt: toMonth(row.updatedAt),
    mine: false,
    votedHelpful: false,
    reportedByMe: false,
  };
  if (row.kind === 'university') review.universityId = row.targetId;
  if (row.kind === 'professor') {
    review.professorId = row.targetId;
    review.courseId = row.scopeId;
    review.course = { id: row.scopeId, code: row.code, title: row.title };
    review.wouldTakeAgain = row.wouldTakeAgain === 1;
    review.grade = publicGrade(row);
  }
  return review;
}

function outcomeOf({ standing, status, edition, approvedEdition }) {
  if (standing === 'superseded') return 'superseded';
  if (status === 'hidden') return 'hidden';
  return edition === approvedEdition ? 'approved' : null;
}

export const presentOwnReview = (context, row) => ({
  ...presentReview(context, row),
  ...(row.kind === 'professor' && {
    grade: row.grade,
    showGrade: row.showGrade === 1,
  }),
  status: row.standing === 'superseded' ? 'hidden' : row.status,
  outcome: outcomeOf(row),
  createdAt: toIso(row.createdAt),
  updatedAt: toIso(row.updatedAt),
  mine: true,
});

/** What a row of `withTarget` is about. A withdrawn professor's name is not shown. */
export const presentTarget = (row) => ({
  type: row.kind,
  id: row.targetId,
  name: row.targetStatus === 'withdrawn' ? null : row.targetName,
  nameAr: row.targetNameAr,
});
