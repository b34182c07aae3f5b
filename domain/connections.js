/** What each thing in common is worth in a suggestion. */
export const REASON_WEIGHTS = {
  sharedCourses: 3,
  mutualCount: 2,
  sameMajorAndYear: 2,
};

const REASONS = Object.keys(REASON_WEIGHTS);
const worth = (person, reason) => person[reason] * REASON_WEIGHTS[reason];

export const suggestionScore = (person) =>
  REASONS.reduce((sum, reason) => sum + worth(person, reason), 0);

export const strongestReason = (person) =>
  REASONS.reduce((best, reason) =>
    worth(person, reason) > worth(person, best) ? reason : best
  );
