import { newUniversitySchema } from '#domain/catalog.js';
import { EMIRATES } from '#domain/emirates.js';
import { foldCompact } from '#domain/search/fold.js';
import { truncate } from '#domain/text.js';
import { validate } from '#domain/validation.js';
import { readName, readNameCell, tidy } from './cells.js';
import { readCourses } from './courseCells.js';
import { ImportRefusal, LIMITS } from './problems.js';
import { remember } from './remember.js';
import { createRoster } from './roster.js';
import { indexUniversityNames } from './universityNames.js';

const MAX_QUOTED_LENGTH = 80;

const findEmirate = (written) =>
  EMIRATES.find((name) => foldCompact(name) === foldCompact(written));

/**
 * Takes the rows that a reader finds, and sorts each into its university's
 * roster or into the skips.
 */
export function createCollector({ knownUniversities, university }) {
  const findUniversity = remember(indexUniversityNames(knownUniversities));
  const defaultId = university ? findUniversity(university) : null;
  if (university && !defaultId) {
    throw new ImportRefusal('unknown_university', { value: university });
  }

  const universities = new Map();
  const rosters = new Map();
  const skipped = [];
  const unclear = [];
  let surnamesFirst = 0;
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

  function rosterOf(universityId) {
    if (!rosters.has(universityId)) {
      rosters.set(universityId, createRoster(universityId));
    }
    return rosters.get(universityId);
  }

  function findRowUniversity(place, written) {
    const universityId = written ? findUniversity(written) : defaultId;
    if (universityId) return universityId;
    if (!written) rowsWithoutUniversity += 1;
    skip(place, written ? 'unknown_university' : 'no_university', written);
    return null;
  }

  function addPerson(person, { place, row, courseKeys, roster }) {
    if (person.reason) skip(place, person.reason, person.value);
    else roster.addMention(place, person, row, courseKeys);
  }

  function addRow(place, row) {
    countRow();
    const courses = readCourses(row);
    const people = [
      ...(row.nameCells ?? []).flatMap(readNameCell),
      ...row.names.filter(Boolean).map(readName),
    ];
    if (courses.length === 0 && people.length === 0) {
      skip(place, 'nothing_to_import');
      return;
    }
    const universityId = findRowUniversity(place, tidy(row.university));
    if (!universityId) return;

    const roster = rosterOf(universityId);
    const courseKeys = [];
    for (const course of courses) {
      if (course.reason) skip(place, course.reason, course.value);
      else {
        roster.addCourse(place, course);
        courseKeys.push(course.key);
      }
    }
    const found = { place, row, courseKeys, roster };
    for (const person of people) {
      if (person.isSurnameFirst) surnamesFirst += 1;
      if (person.asOne) unclear.push({ person, ...found });
      else addPerson(person, found);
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
    // Where most commas follow a surname, so do the unclear ones.
    const isOnePerson = surnamesFirst > unclear.length;
    for (const { person, ...found } of unclear) {
      addPerson(isOnePerson ? person.asOne : person, found);
    }
    if (rows === 0) throw new ImportRefusal('empty');
    if (rosters.size === 0 && rowsWithoutUniversity * 2 > rows && !defaultId) {
      throw new ImportRefusal('needs_university');
    }
    return {
      rows,
      skipped,
      universities: [...universities.values()],
      rosters: [...rosters.values()],
    };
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
