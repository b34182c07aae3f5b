import { isAcademicTitle } from '#domain/personName.js';
import { toWesternDigits } from '#domain/text.js';
import { tidy } from '../cells.js';
import { ImportRefusal } from '../problems.js';
import { recogniseHeader } from './headers.js';

export const HEADER_SEARCH_ROWS = 50;
const MAX_DESCRIBED_COLUMNS = 200;

const BARE_CODE = /^\s*(?:code|الرمز)\s*$/i;
const STAFF_NUMBER = /^(?:(?:emp|stf|staff|id)[ -]?|[a-z]-?(?=\d{4}))?\d+$/i;

const UNIVERSITY_FIELDS = [
  ...['slug', 'name', 'nameAr', 'aliases', 'emirate', 'city'],
  ...['websiteDomain', 'emailDomains', 'logoUrl'],
];
const ROSTER_FIELDS = [
  ...['university', 'professor', 'coProfessor', 'firstName', 'middleName'],
  ...['lastName', 'department', 'code', 'subject', 'number', 'title'],
  'subjectName',
];

/** Maps each field to the columns that carry its surest header. */
function findFields(cells) {
  const fields = {};
  const ranks = {};
  cells.forEach((cell, index) => {
    const { field, rank } = recogniseHeader(cell) ?? {};
    if (!field || rank > ranks[field]) return;
    fields[field] = rank === ranks[field] ? [...fields[field], index] : [index];
    ranks[field] = rank;
  });
  return fields;
}

/** Gives the vague headers the meaning that the other columns leave to them. */
function settleRoster(found) {
  const fields = { ...found };
  if (fields.subject && !fields.code) {
    const serial = fields.serial?.[0] > 0 ? fields.serial : undefined;
    fields.number ??= fields.bareNumber ?? serial;
  }
  // Beside "Surname", "Name" is the given name.
  if (fields.lastName) fields.firstName ??= fields.name;
  if (fields.course) {
    const hasCode = fields.code || fields.number;
    fields[hasCode ? 'title' : 'code'] ??= fields.course;
  }
  const hasCode = Boolean(fields.code || fields.number || fields.subject);
  // Without a course beside it, "Title" is the professor's.
  if (!hasCode) delete fields.title;
  if (!fields.firstName || !fields.lastName || fields.professor) {
    delete fields.firstName;
    delete fields.middleName;
    delete fields.lastName;
  }
  if (fields.professor || fields.lastName) return { fields };

  fields.professor = fields.name ?? fields.faculty;
  const isUnclear = fields.name && hasCode && !fields.title;
  return { fields, unclearColumn: isUnclear ? fields.name[0] : undefined };
}

const pick = (fields, names) =>
  Object.fromEntries(
    names.filter((name) => fields[name]).map((name) => [name, fields[name]])
  );

/** What a row means as a header, or null if it cannot be one. */
export function readHeader(cells) {
  const found = findFields(cells);
  const header = { cells, score: Object.keys(found).length };
  if (found.slug && found.name && found.emirate) {
    const fields = pick(found, UNIVERSITY_FIELDS);
    return { ...header, kind: 'universities', fields };
  }
  const { fields, unclearColumn } = settleRoster(found);
  const { professor, lastName, code, number } = fields;
  if (!professor && !lastName && !code && !number) return null;
  const used = pick(fields, ROSTER_FIELDS);
  return { ...header, kind: 'roster', fields: used, unclearColumn };
}

/**
 * A bare "Code" beside names, with no other word of a course, numbers the staff if it
 * holds nothing but such numbers. A "Title" that holds ranks is no word of a course.
 */
function withoutStaffNumbers(header, rowsBelow) {
  const { code, title, ...fields } = header.fields;
  if (!BARE_CODE.test(header.cells[code?.[0]] ?? '')) return header;
  const valuesIn = ([column]) =>
    rowsBelow
      .filter((cells) => cells[column] !== header.cells[column])
      .map((cells) => tidy(cells[column]))
      .filter(Boolean);
  const codes = valuesIn(code);
  const isStaffList =
    (fields.professor || fields.lastName) &&
    !(fields.subject || fields.number) &&
    (!title || valuesIn(title).some(isAcademicTitle)) &&
    codes.length > 0 &&
    codes.every((value) => STAFF_NUMBER.test(toWesternDigits(value)));
  return isStaffList ? { ...header, fields, unclearColumn: undefined } : header;
}

/** The likeliest header among the first rows, below any title rows. */
export function findHeader(rows) {
  let best = null;
  let widestAbove = 0;
  rows.slice(0, HEADER_SEARCH_ROWS).forEach((cells, index) => {
    const header = readHeader(cells);
    const width = cells.filter((cell) => cell.trim() !== '').length;
    // Inside some other table, one known word does not make a header.
    const isChance = header?.score === 1 && width > 1 && width <= widestAbove;
    if (header?.score > (best?.score ?? 0) && !isChance)
      best = { ...header, index };
    widestAbove = Math.max(widestAbove, width);
  });
  return best && withoutStaffNumbers(best, rows.slice(best.index + 1));
}

/** Each named column with the field that it fills, or null if it is ignored. */
export function describeColumns({ cells, fields, unclearColumn }) {
  if (unclearColumn !== undefined) {
    throw new ImportRefusal('unclear_column', { value: cells[unclearColumn] });
  }
  const fieldAt = (index) =>
    Object.keys(fields).find((field) => fields[field].includes(index)) ?? null;
  return cells
    .slice(0, MAX_DESCRIBED_COLUMNS)
    .map((cell, index) => ({ header: cell.trim(), field: fieldAt(index) }))
    .filter(({ header }) => header !== '');
}
