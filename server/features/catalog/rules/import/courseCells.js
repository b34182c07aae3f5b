import {
  cleanCode,
  courseKey,
  isCourseCode,
  MAX_LENGTH,
} from '#domain/catalog.js';
import { isAcademicTitle } from '#domain/personName.js';
import { toWesternDigits } from '#domain/text.js';
import { tidy } from './cells.js';
import { remember } from './remember.js';

const CODE_AND_TITLE =
  /^([a-z&-]{2,8}[ -]?[a-z]?\d{2,7}[a-z]?|\d{5,9})(?:\s*[-–—:]\s+|:|\s+)(\p{L}{2}.+)$/iu;
// "MTH 110-01" and "MTH 110 (2)" are sections of one course.
const SECTION =
  /(?<=^[a-z]\D{1,9}\d{3,4}[a-z]?)(?:-\d\d|-0\d\d| ?\(\d{1,3}\))$/i;
const BEFORE_A_CODE =
  /\s*[;؛,،|/&\n]\s*(?=[A-Z][A-Z-]{1,7} ?[A-Z]?\d{3}|\d{6})|(?<=^[A-Z]{2,5} ?\d{3,4}) (?=[A-Z]{2,5} ?\d{3,4}$)/;
// "MTH 410/510" is listed under two numbers.
const TWO_NUMBERS =
  /^([A-Z][A-Z-]{1,7} ?)(\d{3,4}[A-Z]?) ?\/ ?(?=\d{3,4}[A-Z]?$)/;

const isRank = remember(isAcademicTitle);

/** "MTH" and "110" give "MTH 110"; "0103" and "103" give "0103103". */
function joinCode({ code, subject, number }) {
  const isWhole = (text) => /^\p{L}{2}|^\d{6}/u.test(text);
  // Beside a subject and a number, a code of digits is an internal id.
  const isInternal = number && /^\d+$/.test(code);
  if (!subject || (isWhole(code) && !isInternal)) return code || number;
  const prefix = toWesternDigits(subject);
  const rest = toWesternDigits(number || code);
  // The subject column may hold the whole code, or a field such as "Mathematics".
  if (rest === '') return /\p{L}.*\d\d/u.test(prefix) ? prefix : '';
  if (isWhole(rest)) return rest;
  return /^\d+$/.test(prefix) ? prefix + rest : `${prefix} ${rest}`;
}

const readCode = remember((written) => {
  if (written.length > MAX_LENGTH.title)
    return { reason: 'too_long', value: written };
  const [, codeAlone = written, title = ''] =
    CODE_AND_TITLE.exec(written) ?? [];
  const code = cleanCode(codeAlone).replace(/[‐‑–]/g, '-').replace(SECTION, '');
  // A title such as "Physics 1" in the place of a code must not become one.
  const isCode =
    isCourseCode(code) && /\d\d/.test(code) && !/\p{L}{9}/u.test(code);
  return isCode
    ? { code, key: courseKey(code), title }
    : { reason: 'bad_code', value: written };
});

/** Gives `{ code, key, title }`, `{ reason, value }` for a skip, or null for no course. */
export function readCourse(row) {
  const written = joinCode({
    code: tidy(row.code),
    subject: tidy(row.subject),
    number: tidy(row.number),
  });
  const ownTitle = tidy(row.title);
  const title = isRank(ownTitle) ? '' : ownTitle;
  if (written === '') return title ? { reason: 'no_code', value: title } : null;
  if (title.length > MAX_LENGTH.title)
    return { reason: 'too_long', value: title };

  const course = readCode(written);
  return course.reason || !title
    ? course
    : { code: course.code, key: course.key, title };
}

const splitCodes = remember((cell = '') =>
  cell.length > MAX_LENGTH.title * 10
    ? [cell]
    : cell.trim().replace(TWO_NUMBERS, '$1$2/$1').split(BEFORE_A_CODE)
);

/** Codes joined by a slash share a title. Any other list needs as many titles. */
function titlesFor(codes, { code, title }) {
  const titles = (title ?? '').split(/[;؛|\n]/);
  if (titles.length === codes.length) return titles;
  return codes.map(() => (code.includes('/') ? title : ''));
}

/** The same for each course of a row, whose `code` may list several. */
export function readCourses(row) {
  const codes = splitCodes(row.code);
  if (codes.length === 1) return [readCourse(row)].filter(Boolean);
  const titles = titlesFor(codes, row);
  return codes
    .map((code, at) => readCourse({ code, title: titles[at] }))
    .filter(Boolean);
}
