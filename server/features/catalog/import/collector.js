import {
  courseKey,
  departmentKey,
  MAX_LENGTH,
  newUniversitySchema,
  professorKey,
} from '#domain/catalog.js';
import { EMIRATES } from '#domain/emirates.js';
import { foldCompact } from '#domain/search/fold.js';
import { truncate } from '#domain/text.js';
import { validate } from '#domain/validation.js';
import { readCourse, readName, readNameCell, tidy } from './cells.js';
import { ImportRefusal, LIMITS } from './problems.js';
import { indexUniversityNames } from './universityNames.js';

const MAX_QUOTED_LENGTH = 80;

/** For values that most rows repeat. */
function remember(compute) {
  const known = new Map();
  return (value) => {
    if (!known.has(value)) known.set(value, compute(value));
    return known.get(value);
  };
}

const readDepartment = (written) => {
  const name = truncate(tidy(written), MAX_LENGTH.department).trim();
  const key = departmentKey(name);
  return { name: key ? name : null, key };
};

// Of two spellings of one name, accents and inner capitals show the more careful.
const countDetail = (name) => name.replace(/[a-z ]/g, '').length;

const findEmirate = (written) =>
  EMIRATES.find((name) => foldCompact(name) === foldCompact(written));

/**
 * Gathers a file's rows by course and by name, so that what is decided about
 * a name never depends on the order of its rows. Readers call its methods.
 */
export function createCollector({ knownUniversities, university }) {
  const findUniversity = remember(indexUniversityNames(knownUniversities));
  const departmentOf = remember(readDepartment);
  const defaultId = university ? findUniversity(university) : null;
  if (university && !defaultId) {
    throw new ImportRefusal('unknown_university', { value: university });
  }

  const universities = new Map();
  const courses = new Map();
  const names = new Map();
  const skipped = [];
  let rows = 0;
  let rowsWithoutUniversity = 0;

  function countRow() {
    rows += 1;
    if (rows > LIMITS.rows) throw new ImportRefusal('too_large');
  }

  function skip(place, reason, value = '') {
    // An address in the wrong column must not reach a report either.
    const quoted = value
      .slice(0, MAX_QUOTED_LENGTH * 2)
      .replace(/[^\s@]*@\S*/g, '…@…')
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
    skipped.push({
      ...place,
      reason,
      value: truncate(quoted, MAX_QUOTED_LENGTH),
    });
  }

  function addCourse(place, universityId, { code, title }) {
    const key = courseKey(code);
    const id = `${universityId} ${key}`;
    if (!courses.has(id)) {
      courses.set(id, { universityId, key, code, title, place });
    }
    courses.get(id).title ||= title;
    return key;
  }

  /** A mention is all that the file says of one name under one department. */
  function addMention(place, universityId, name, row, course) {
    const key = professorKey(name);
    const id = `${universityId} ${key}`;
    let group = names.get(id);
    if (!group) {
      group = { universityId, key, name, mentions: [] };
      names.set(id, group);
    } else if (countDetail(name) > countDetail(group.name)) {
      group.name = name;
    }

    const department = departmentOf(row.department);
    let mention = group.mentions.find(
      (one) => one.departmentKey === department.key
    );
    if (!mention) {
      mention = {
        department: department.name,
        departmentKey: department.key,
        subject: null,
        courses: [],
        places: [],
      };
      group.mentions = [...group.mentions, mention];
    }
    mention.subject ??= departmentOf(row.subjectName).name;
    mention.places.push(place);
    if (course) mention.courses.push({ key: course, place });
  }

  function findRowUniversity(place, written) {
    const universityId = written ? findUniversity(written) : defaultId;
    if (universityId) return universityId;
    if (!written) rowsWithoutUniversity += 1;
    skip(place, written ? 'unknown_university' : 'no_university', written);
    return null;
  }

  function addRow(place, row) {
    countRow();
    const course = readCourse(row);
    const people = [
      ...(row.nameCells ?? []).flatMap(readNameCell),
      ...row.names.filter(Boolean).map(readName),
    ];
    if (!course && people.length === 0) {
      skip(place, 'nothing_to_import');
      return;
    }
    const universityId = findRowUniversity(place, tidy(row.university));
    if (!universityId) return;

    if (course?.reason) skip(place, course.reason, course.value);
    const key = course?.code && addCourse(place, universityId, course);
    for (const { name, reason, value } of people) {
      if (reason) skip(place, reason, value);
      else addMention(place, universityId, name, row, key);
    }
  }

  function addUniversity(place, written) {
    countRow();
    const { data, fields } = validate(newUniversitySchema, {
      ...written,
      emirate: findEmirate(written.emirate),
    });
    if (fields) skip(place, 'bad_university', Object.keys(fields)[0]);
    else if (!universities.has(data.id)) universities.set(data.id, data);
  }

  function finish() {
    if (rows === 0) throw new ImportRefusal('empty');
    const isEmpty = courses.size + names.size === 0;
    if (isEmpty && rowsWithoutUniversity * 2 > rows && !defaultId) {
      throw new ImportRefusal('needs_university');
    }
    return { rows, skipped, universities, courses, names };
  }

  return {
    addRow,
    addUniversity,
    skipRow(place, reason, value) {
      countRow();
      skip(place, reason, value);
    },
    knowsUniversity: (name) => findUniversity(tidy(name)) !== null,
    finish,
  };
}
