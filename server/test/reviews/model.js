// The rules of reviews said again, as plainly as possible and sharing no code
// with the server: a list of reviews, recounted for every question.

const CRITERIA = {
  professor: ['teaching', 'grading', 'communication', 'difficulty', 'workload'],
  university: ['reputation', 'socialLife', 'clubs', 'wifi', 'costValue'],
};

const sum = (values) => values.reduce((total, value) => total + value, 0);
const mean = (values) => Math.round((10 * sum(values)) / values.length) / 10;
const scored = ({ kind, stars }) =>
  kind === 'professor' ? stars.slice(0, 3) : stars;

export function recount(kind, reviews) {
  const ifRated = (value) => (reviews.length < 3 ? null : value);
  const wholeStars = reviews.map((review) =>
    Math.round(sum(scored(review)) / scored(review).length)
  );
  return {
    reviewCount: reviews.length,
    overall: ifRated(mean(reviews.flatMap(scored))),
    averages: Object.fromEntries(
      CRITERIA[kind].map((name, index) => [
        name,
        ifRated(mean(reviews.map(({ stars }) => stars[index]))),
      ])
    ),
    histogram: ifRated(
      [1, 2, 3, 4, 5].map(
        (bar) => wholeStars.filter((stars) => stars === bar).length
      )
    ),
    ...(kind === 'professor' && {
      wouldTakeAgainPct: ifRated(
        mean(reviews.map(({ again }) => (again ? 100 : 0)))
      ),
    }),
  };
}

export class Model {
  reviews = [];
  #time = 0;

  shown = (targetId, courseId) =>
    this.reviews.filter(
      (review) =>
        review.targetId === targetId &&
        (!courseId || review.courseId === courseId) &&
        review.status === 'visible' &&
        !review.deleted &&
        !review.superseded
    );

  #samePlace = ({ author, targetId, courseId }) =>
    this.reviews.filter(
      (review) =>
        !review.superseded &&
        review.author === author &&
        review.targetId === targetId &&
        review.courseId === courseId
    );

  #drop(isGone) {
    this.reviews = this.reviews.filter((review) => !isGone(review));
  }

  submit(written) {
    let [review] = this.#samePlace(written);
    if (!review) {
      review = {
        status: 'visible',
        deleted: true,
        votes: new Set(),
        reports: [],
        edition: 0,
      };
      this.reviews.push(review);
    }
    if (review.deleted) review.time = ++this.#time;
    if (review.deleted || review.text !== written.text) review.edition++;
    Object.assign(review, written, { deleted: false });
  }

  remove(review) {
    const isInQuestion =
      review.status !== 'visible' || review.reports.some(({ open }) => open);
    if (isInQuestion && !review.superseded)
      Object.assign(review, { deleted: true, votes: new Set() });
    else this.#drop((other) => other === review);
  }

  report(review, reporter) {
    const { edition, reports } = review;
    const isRepeat = reports.some(
      (report) => report.reporter === reporter && report.edition === edition
    );
    if (isRepeat || review.status === 'hidden') return;
    reports.push({ reporter, edition, open: true });
    const counted = reports.filter(
      (report) => report.open && report.edition > (review.approved ?? 0)
    );
    if (new Set(counted.map((report) => report.reporter)).size >= 3)
      review.status = 'reported';
  }

  rule(review, decision) {
    for (const report of review.reports) report.open = false;
    review.status = decision === 'approve' ? 'visible' : 'hidden';
    if (decision === 'approve') review.approved = review.edition;
  }

  merge(field, fromId, intoId) {
    for (const review of this.reviews)
      if (review[field] === fromId) review[field] = intoId;
    for (const review of this.reviews) {
      const [, ...doubles] = this.#samePlace(review).sort(
        (a, b) => a.deleted - b.deleted || b.time - a.time
      );
      for (const double of doubles) double.superseded = true;
    }
    this.#drop(({ deleted, superseded }) => deleted && superseded);
  }

  deleteAccount(student, deleteReviews) {
    this.#drop(
      ({ author, superseded }) =>
        author === student && (deleteReviews || superseded)
    );
    for (const { votes } of this.reviews) votes.delete(student);
  }
}
