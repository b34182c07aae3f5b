import * as z from 'zod';
import { clearable, id, line, text } from './fields.js';
import { CRITERIA } from './ratings.js';

export const REVIEW_LENGTH = { min: 30, max: 1000 };
const MAX_GRADE_LENGTH = 16;
export const MAX_COURSES_PER_PROFESSOR = 5;
export const DAILY_REVIEWS = 20;
export const DAILY_REPORTS = 20;
export const REPORTS_TO_HIDE = 3;
export const MAX_RULED_AT_ONCE = 200;

export const REVIEW_SORTS = ['newest', 'helpful', 'highest', 'lowest'];
export const REVIEW_STATUSES = ['visible', 'reported', 'hidden'];
export const SAVED_TYPES = ['professor', 'course'];
export const DECISIONS = ['approve', 'hide'];

/** What the form offers. Scales differ between universities, so the API takes others. */
// prettier-ignore
export const GRADES = [
  'A+', 'A', 'A-', 'B+', 'B', 'B-', 'C+', 'C', 'C-', 'D+', 'D', 'D-', 'F',
  'HD', 'P', 'W', 'I',
];

export const stars = z.int().min(1).max(5);

const ratingsOf = (kind) =>
  z.object(Object.fromEntries(CRITERIA[kind].map((name) => [name, stars])));

const reviewText = text(REVIEW_LENGTH.min, REVIEW_LENGTH.max);

/** An edit that leaves out `grade`, `showGrade` or `anonymous` keeps its value. */
export const professorReviewSchema = z.object({
  courseId: id,
  ratings: ratingsOf('professor'),
  wouldTakeAgain: z.boolean(),
  text: reviewText,
  grade: clearable(line(1, MAX_GRADE_LENGTH)),
  showGrade: z.boolean().optional(),
  anonymous: z.boolean().optional(),
});

export const universityReviewSchema = z.object({
  ratings: ratingsOf('university'),
  text: reviewText,
});

/** `editions` maps an id to the edition that the moderator read. */
export const rulingSchema = z.object({
  decision: z.enum(DECISIONS),
  ids: z.array(id).min(1).max(MAX_RULED_AT_ONCE),
  editions: z.record(id, z.int()).optional(),
});

/** The grade that others see: in a small class, a grade names a student. */
export const publicGrade = ({ grade, anonymous, showGrade }) =>
  anonymous && !showGrade ? null : (grade ?? null);
