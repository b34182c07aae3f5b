import * as z from 'zod';
import { CRITERIA } from '#domain/ratings.js';
import { REVIEW_STATUSES, SAVED_TYPES } from '#domain/reviews.js';
import { pageOf } from '#server/support/paging.js';
import {
  courseBrief,
  optionalText,
  universityBrief,
} from '#server/support/schemas.js';

const average = z.number().nullable();

const byCriterion = (names, value) =>
  z.object(Object.fromEntries(names.map((name) => [name, value])));

/** The two numbers of a row in any list: spread it into the row's schema. */
export const briefRatingFields = { reviewCount: z.int(), overall: average };

const ratingFields = (kind) => ({
  ...briefRatingFields,
  averages: byCriterion(CRITERIA[kind], average),
  ...(kind === 'professor' && { wouldTakeAgainPct: average }),
  // How many reviews give one star overall, then two, up to five.
  histogram: z.array(z.int()).nullable(),
});

const professor = z.object({
  id: z.string(),
  name: z.string(),
  department: optionalText,
  universityId: z.string(),
});

const universityNames = {
  universityName: z.string(),
  universityNameAr: optionalText,
};

export const review = z.object({
  id: z.string(),
  kind: z.string(),
  professorId: z.string().optional(),
  universityId: z.string().optional(),
  courseId: z.string().optional(),
  course: courseBrief.optional(),
  ratings: byCriterion(Object.values(CRITERIA).flat(), z.int().optional()),
  overall: z.number(),
  wouldTakeAgain: z.boolean().optional(),
  grade: optionalText.optional(),
  text: z.string(),
  anonymous: z.boolean(),
  author: z
    .object({
      id: z.string(),
      displayName: z.string(),
      avatarUrl: optionalText,
    })
    .nullable(),
  verified: z.boolean(),
  helpfulCount: z.int(),
  status: z.enum(REVIEW_STATUSES),
  createdAt: z.string(),
  updatedAt: z.string(),
  mine: z.boolean(),
  votedHelpful: z.boolean(),
  reportedByMe: z.boolean(),
  // Only the author gets these two.
  showGrade: z.boolean().optional(),
  outcome: optionalText.optional(),
});

export const reviewList = pageOf(review);

export const reviewTarget = z.object({
  type: z.string(),
  id: z.string(),
  name: optionalText,
  nameAr: optionalText,
});

export const myReviewList = pageOf(
  review.extend({ target: reviewTarget, editable: z.boolean() })
).extend({ barred: z.boolean() });

export const vote = z.object({
  helpfulCount: z.int(),
  votedHelpful: z.boolean(),
});

export const professorPage = professor.extend({
  university: universityBrief,
  addedByStudent: z.boolean(),
  locked: z.boolean(),
  saved: z.boolean(),
  courseIds: z.array(z.string()),
  courses: z.array(courseBrief.extend(briefRatingFields)),
  // The course that the numbers and the reviews are narrowed to.
  courseId: optionalText,
  ...ratingFields('professor'),
  reviews: reviewList,
});

export const universityPage = universityBrief.extend({
  websiteDomain: optionalText,
  professorCount: z.int(),
  courseCount: z.int(),
  ...ratingFields('university'),
  reviews: reviewList,
});

const courseProfessors = z.array(professor.extend(ratingFields('professor')));

export const coursePage = courseBrief.extend({
  universityId: z.string(),
  university: universityBrief,
  addedByStudent: z.boolean(),
  saved: z.boolean(),
  enrolled: z.boolean(),
  professorIds: z.array(z.string()),
  professors: courseProfessors,
});

export const myCourseList = pageOf(
  courseBrief.extend({ universityId: z.string(), professors: courseProfessors })
);

export const suggestionList = pageOf(
  z.object({ professor, course: courseBrief })
);

export const rankedProfessorList = pageOf(
  professor.extend({
    rank: z.int(),
    ...universityNames,
    ...ratingFields('professor'),
  })
);

export const rankedUniversityList = pageOf(
  universityBrief.extend({
    rank: z.int(),
    value: z.number(),
    ...ratingFields('university'),
  })
);

export const savedList = pageOf(
  z.object({
    type: z.enum(SAVED_TYPES),
    id: z.string(),
    name: z.string(),
    code: z.string().optional(),
    title: z.string().optional(),
    department: optionalText.optional(),
    universityId: z.string(),
    ...universityNames,
    ...z.object(briefRatingFields).partial().shape,
  })
);
