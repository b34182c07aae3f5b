import { stripVTControlCharacters } from 'node:util';
import {
  cleanCode,
  courseKey,
  departmentKey,
  isCourseCode,
  MAX_LENGTH,
  professorKey,
} from '#domain/catalog.js';
import {
  cleanName,
  isAcademicTitle,
  isPlaceholder,
  readCommas,
} from '#domain/personName.js';
import { toWesternDigits, truncate } from '#domain/text.js';
import { remember } from './remember.js';

const MAX_CELL_LENGTH = 2000;
// The slash of "N/A", "A/Prof.", "أ.د/" and "(Lecture/Lab)" parts nobody.
const BETWEEN_PEOPLE =
  /[;؛|\r\n]|(?<!(?:^|[\s./;])[ansdدأ]|\([^()]{0,40})\/|\s(?:&|and|\+)\s/iu;
const NAME = /^[\p{L}\p{M} .,'’‘`´ʼ()‐‑–-]+$/u;
const NO_VALUE = /^(?:[-–—.?]*|n\/?a|#n\/a|nan|null|none|tb[ad])$/i;
const CODE_AND_TITLE =
  /^([a-z&-]{2,8}[ -]?[a-z]?\d{2,7}[a-z]?|\d{5,9})(?:\s*[-–—:]\s+|:|\s+)(\p{L}{2}.+)$/iu;

const isRank = remember(isAcademicTitle);

const plain = (value) =>
  stripVTControlCharacters(value)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();

/** Text on one line, or '' for the ways in which files say "nothing". */
export const tidy = remember((value = '') => {
  const text = plain(value);
  return NO_VALUE.test(text) ? '' : text.normalize('NFC');
});

/** Gives `{ name, key }`, or `{ reason, value }` for a skip. */
export function readName(written) {
  const value = plain(written);
  if (value.length > MAX_LENGTH.name * 2) return { reason: 'too_long', value };
  const name = cleanName(value.replace(/^a\/\s*(?=prof)/i, ''));
  if (isPlaceholder(name)) return { reason: 'placeholder', value };
  if (name.length > MAX_LENGTH.name) return { reason: 'too_long', value };
  if (!NAME.test(name)) return { reason: 'not_a_name', value };
  return { name, key: professorKey(name) };
}

function readPeople(text) {
  const { meaning, parts } = readCommas(text);
  const unclear = { reason: 'several_names', value: text.trim() };
  if (meaning === 'people') return parts.map(readName);
  if (meaning === 'jumble') return [unclear];
  if (meaning === 'unclear') return [{ ...unclear, asOne: readName(text) }];
  const person = readName(text);
  person.isSurnameFirst = meaning === 'surname';
  return [person];
}

/** The same for each person in a cell. A skip with `asOne` may yet be one person. */
export const readNameCell = remember((cell) => {
  if (cell.length > MAX_CELL_LENGTH)
    return [{ reason: 'too_long', value: cell }];
  return cell
    .split(BETWEEN_PEOPLE)
    .filter((text) => text.trim() !== '')
    .flatMap(readPeople);
});

/** "MTH" and "110" give "MTH 110"; "0103" and "103" give "0103103". */
function joinCode({ code, subject, number }) {
  const isWhole = (text) => /^\p{L}{2}|^\d{6}/u.test(text);
  if (!subject || isWhole(code)) return code || number;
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
  const code = cleanCode(codeAlone);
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

export const readDepartment = remember((written) => {
  const name = truncate(tidy(written), MAX_LENGTH.department).trim();
  const key = departmentKey(name);
  return { department: key ? name : null, departmentKey: key };
});
