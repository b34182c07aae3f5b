import * as z from 'zod';
import { EMIRATES } from './emirates.js';
import { clearable, id, line, refuse, text } from './fields.js';
import { cleanName, isPlaceholder } from './personName.js';
import { fold, foldCompact } from './search/fold.js';
import { toWesternDigits } from './text.js';

export const ENTRY_TYPES = ['professor', 'course', 'university'];
export const PROFESSOR_STATUSES = ['active', 'locked', 'withdrawn'];
export const LISTED_STATUSES = ['active', 'locked'];
export const QUEUE_KINDS = ['addition', 'correction'];
export const DAILY_ADDITIONS = 20;
export const DAILY_CORRECTIONS = 20;
export const MAX_LENGTH = {
  name: 120,
  department: 120,
  code: 20,
  title: 200,
  correction: 500,
};

/** Two cleaned names with one key are the same name. */
export const professorKey = foldCompact;

/** Codes match without case, spaces or hyphens, and keep leading zeros. */
export const courseKey = foldCompact;

const DEPARTMENT_WORDS = /\b(?:the|department|dept|of|and)\b|^قسم | /g;

/** "Dept. of Physics & Astronomy" is "Physics and Astronomy". No department is ''. */
export const departmentKey = (department) =>
  fold(department ?? '').replace(DEPARTMENT_WORDS, '');

export const cleanCode = (code) => toWesternDigits(code).toUpperCase();

export const isCourseCode = (code) =>
  code.length <= MAX_LENGTH.code &&
  /^[\p{L}\d][\p{L}\d ./&_-]*$/u.test(code) &&
  courseKey(code) !== '';

// Cleaning runs only on a name of a sane length.
const professorName = line(1, MAX_LENGTH.name).pipe(
  z
    .string()
    .overwrite(cleanName)
    .check((payload) => {
      if (isPlaceholder(payload.value)) refuse(payload, 'not_a_name');
    })
    .pipe(line(1, MAX_LENGTH.name))
);
const department = clearable(line(1, MAX_LENGTH.department));
const code = line(1, MAX_LENGTH.code)
  .overwrite(cleanCode)
  .check((payload) => {
    if (!isCourseCode(payload.value)) refuse(payload, 'invalid_course_code');
  });
const title = line(1, MAX_LENGTH.title);
const domainName = line(1, 253)
  .toLowerCase()
  .regex(/^[a-z\d-]+(?:\.[a-z\d-]+)+$/);

/** A list, or text with an item on each line. A bad item is the fault of the list. */
const listOf = (item, max) =>
  z
    .preprocess(
      (value) =>
        typeof value === 'string'
          ? value.split('\n').filter((one) => one.trim())
          : value,
      z.array(z.string()).max(max)
    )
    .transform((values, payload) => {
      const { data } = z.array(item).safeParse(values);
      if (!data) refuse(payload, 'invalid');
      return data;
    })
    .optional();

export const newProfessorSchema = z.object({
  name: professorName,
  universityId: id,
  department,
  courseId: id.nullish(),
  // Says that this is someone else than the professor of the same name.
  namesake: z.boolean().optional(),
});

export const newCourseSchema = z.object({ universityId: id, code, title });

export const correctionSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  id,
  text: text(5, MAX_LENGTH.correction),
});

export const professorEditSchema = z
  .object({ name: professorName, department })
  .partial();

export const professorStatusSchema = z.object({
  status: z.enum(PROFESSOR_STATUSES),
});

export const courseEditSchema = z.object({ code, title }).partial();

export const mergeSchema = z.object({ intoId: id });

const universityFields = z.object({
  name: line(2, 200),
  nameAr: clearable(line(1, 200)),
  aliases: listOf(line(1, 200), 50),
  emirate: z.enum(EMIRATES),
  city: line(1, 80),
  websiteDomain: clearable(domainName),
  emailDomains: listOf(domainName, 20),
  logoUrl: clearable(line(1, 500).pipe(z.url({ protocol: /^https$/ }))),
});

export const newUniversitySchema = universityFields.extend({
  id: line(1, 64).regex(/^[a-z\d]+(?:-[a-z\d]+)*$/),
});

export const universityEditSchema = universityFields.partial();
