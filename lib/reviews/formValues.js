import { CRITERIA, overallOf, pointsOf } from '@/domain/ratings';
import { publicGrade } from '@/domain/reviews';

/** What a form starts from: the `review` being edited, or else no answers. */
export function startingValues(type, review) {
  const values = {
    ratings: Object.fromEntries(
      CRITERIA[type].map((name) => [name, review?.ratings[name] ?? null])
    ),
    text: review?.text ?? '',
  };
  if (type === 'university') return values;
  return {
    ...values,
    wouldTakeAgain: review?.wouldTakeAgain ?? null,
    grade: review?.grade ?? null,
    showGrade: review?.showGrade ?? false,
    anonymous: review?.anonymous ?? true,
  };
}

const answersOf = ({
  ratings,
  text,
  wouldTakeAgain,
  grade,
  showGrade,
  anonymous,
}) =>
  JSON.stringify([
    Object.entries(ratings).sort(),
    text,
    wouldTakeAgain,
    grade,
    showGrade,
    anonymous,
  ]);

/** Choosing a course alone is not worth a draft. */
export const hasOwnWork = (values, start) =>
  answersOf(values) !== answersOf(start);

/** A form's values as the review that other students would get. */
export function asOthersSee(
  type,
  values,
  { course, user, isVerified, createdAt }
) {
  const { ratings, anonymous = true } = values;
  const isRated = CRITERIA[type].every((name) => ratings[name]);
  return {
    ...values,
    kind: type,
    course,
    text: values.text.trim(),
    overall: isRated ? overallOf(type, pointsOf(type, ratings)) : null,
    grade: publicGrade(values),
    author: anonymous ? null : user,
    verified: isVerified,
    createdAt,
  };
}

/** Courses to offer with one tap: the professor's first, and of those the student's own. */
export function likelyCourses(professor, user) {
  const enrolled =
    user.universityId === professor.universityId ? user.courses : [];
  const isTaught = ({ id }) => professor.courseIds.includes(id);
  const shared = enrolled.filter(isTaught);
  const all = [...shared, ...professor.courses, ...enrolled];
  const candidates = shared.length > 0 ? shared : professor.courses;
  return {
    courses: all.filter(
      (course, index) => all.findIndex(({ id }) => id === course.id) === index
    ),
    obvious: candidates.length === 1 ? candidates[0] : null,
  };
}
