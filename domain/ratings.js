/** What each kind of review rates. Stored stars and sums follow this order. */
export const CRITERIA = {
  professor: ['teaching', 'grading', 'communication', 'difficulty', 'workload'],
  university: ['reputation', 'socialLife', 'clubs', 'wifi', 'costValue'],
  tutor: ['stars'],
};

/** High is neither good nor bad, so these stay out of the overall score. */
export const NEUTRAL_CRITERIA = ['difficulty', 'workload'];

export const STARS = [1, 2, 3, 4, 5];
export const MIN_REVIEWS = 3;

// A ranking treats every target as if it also had this many middling reviews.
const PRIOR = { reviews: 5, stars: 3 };
const SCORE_SCALE = 1_000_000;

const SCORED = Object.fromEntries(
  Object.entries(CRITERIA).map(([kind, names]) => [
    kind,
    names.filter((name) => !NEUTRAL_CRITERIA.includes(name)),
  ])
);

// In integers, because 4.35 is just below itself as a double.
const roundHalfUp = (sum, count) => Math.floor((2 * sum + count) / (2 * count));

/** The mean of `count` integers, rounded half up to one decimal. */
const mean = (sum, count) => roundHalfUp(10 * sum, count) / 10;

/** The sum of the stars that make a review's overall score. */
export const pointsOf = (kind, ratings) =>
  SCORED[kind].reduce((sum, name) => sum + ratings[name], 0);

export const overallOf = (kind, points, reviewCount = 1) =>
  mean(points, SCORED[kind].length * reviewCount);

/** The histogram's bar for a review: its overall score in whole stars. */
export const wholeStarsOf = (kind, points) =>
  roundHalfUp(points, SCORED[kind].length);

/** A Bayesian mean in millionths: few reviews stay near the middle. */
export const rankingScore = (sum, reviewCount, criteria = 1) =>
  roundHalfUp(
    SCORE_SCALE * (sum + PRIOR.reviews * PRIOR.stars * criteria),
    (reviewCount + PRIOR.reviews) * criteria
  );

/** The ranking score of totals, or 0 until three students have reviewed. */
export const overallScore = ({ kind, points, reviewCount, reviewerCount }) =>
  reviewerCount < MIN_REVIEWS
    ? 0
    : rankingScore(points, reviewCount, SCORED[kind].length);

/** What a list shows of stored totals, which may be missing. */
export function briefRating(kind, totals) {
  const reviewCount = totals?.reviewCount ?? 0;
  return {
    reviewCount,
    overall:
      reviewCount < MIN_REVIEWS
        ? null
        : overallOf(kind, totals.points, reviewCount),
  };
}

/** Every number that a page shows of stored totals, which may be missing. */
export function fullRating(kind, totals) {
  const { reviewCount, overall } = briefRating(kind, totals);
  const isRated = overall !== null;
  const averages = {};
  CRITERIA[kind].forEach((name, index) => {
    averages[name] = isRated
      ? mean(totals[`sum${index + 1}`], reviewCount)
      : null;
  });
  return {
    reviewCount,
    overall,
    averages,
    wouldTakeAgainPct:
      isRated && kind === 'professor'
        ? mean(100 * totals.takeAgainCount, reviewCount)
        : null,
    histogram: isRated ? STARS.map((stars) => totals[`count${stars}`]) : null,
  };
}

/**
 * The index of the displayed value that Compare highlights, or -1. A tie has
 * no winner, and neither has a value with nothing rated to stand against.
 */
export function highlightIndex(values) {
  const rated = values.filter((value) => typeof value === 'number');
  const highest = Math.max(...rated);
  const isAlone = rated.indexOf(highest) === rated.lastIndexOf(highest);
  return rated.length > 1 && isAlone ? values.indexOf(highest) : -1;
}
