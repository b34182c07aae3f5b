const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  fileBytes: 100 * MEGABYTE,
  workbookBytes: 64 * MEGABYTE,
  readerHeapMegabytes: 256,
  rows: 500_000,
  rowBytes: MEGABYTE,
  jsonValues: 4_000_000,
  departmentsPerName: 100,
};

// Real lists shrink some twentyfold; a file made to exhaust memory, a thousandfold.
const MAX_RATIO = 200;
const HARMLESS_BYTES = 8_000_000;

/** How many bytes an archive may unpack to. */
export const mostUnpacked = (archive, limit) =>
  Math.min(Math.max(archive.length * MAX_RATIO, HARMLESS_BYTES), limit);

const REFUSALS = {
  missing_file: () => 'There is no such file.',
  unreadable_file: ({ value }) => `It cannot be opened as a file (${value}).`,
  empty: () => 'The file has no rows to import.',
  too_large: () =>
    'The file is too large to import at once. Split it into smaller files.',
  not_text: ({ line }) =>
    `Line ${line} is not UTF-8 text, so names would be misread. Save the file again as "CSV UTF-8" or as XLSX.`,
  bad_quotes: ({ line }) =>
    `A quotation mark on or after line ${line} is never closed. Close or remove it.`,
  bad_gzip: () => 'The gzip file is damaged or cut short. Download it again.',
  bad_workbook: () =>
    'This is not a readable XLSX workbook. Open it in a spreadsheet program and save it as XLSX, without a password.',
  json_not_utf8: () => 'The JSON is not UTF-8 text. Save it again as UTF-8.',
  bad_json: ({ line }) =>
    `The JSON that starts on line ${line} is damaged or cut short. Download it again.`,
  unknown_json: () =>
    'The JSON holds neither Banner 9 sections nor OpenAlex authors.',
  no_header: () =>
    'No header row was found. Name the columns, for example: university, professor, department, course_code, course_title.',
  unclear_column: ({ value }) =>
    `The column "${value}" could hold professors or course titles. Rename it to "professor" or "course_title".`,
  wrong_columns: ({ value }) =>
    `"${value}" has over ${LIMITS.departmentsPerName} departments. Check that each header is above the right column.`,
  needs_university: () =>
    'The file does not name its university. Say which it is, with --university SLUG.',
  unknown_university: ({ value }) =>
    `No university is known as "${value}". Use its slug, name or alias.`,
};

/** Why a whole file is refused, and what to do about it. */
export class ImportRefusal extends Error {
  constructor(reason, details = {}) {
    super(REFUSALS[reason](details));
    this.reason = reason;
    this.details = details;
  }
}

const SKIPS = {
  placeholder: (value) => `"${value}" is a placeholder, not a person`,
  not_a_name: (value) => `"${value}" does not look like a name`,
  several_names: (value) =>
    `"${value}" could be one person or several: part people with ";", or put the given name first`,
  bad_code: (value) => `"${value}" is not a course code`,
  no_code: (value) => `the course "${value}" has no code`,
  too_long: (value) => `"${value}" is too long`,
  extra_cells: () =>
    'the row has more cells than the header: quote values that hold the separator',
  no_header: () => 'the sheet has no header row',
  nothing_to_import: () => 'the row names no professor and no course',
  no_university: () => 'the row names no university',
  unknown_university: (value) =>
    `"${value}" is not a known university: add it, or add this name as an alias`,
  outside_uae: (value) => `"${value}" is outside the UAE`,
  bad_university: (value) => `the university has no valid ${value}`,
  namesakes: (value) =>
    `"${value}" could be more than one professor: give each a department`,
  withdrawn: (value) => `the page of "${value}" was withdrawn`,
};

/** Why a row, or one name or course in it, was left out. */
export const describeSkip = ({ reason, value }) => SKIPS[reason](value);

export function describePlace({ sheet, line, record }) {
  if (sheet) return `sheet ${sheet}, row ${line}`;
  return line ? `line ${line}` : `record ${record}`;
}
