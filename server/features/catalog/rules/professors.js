import { fieldError } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { toPage } from '#server/support/paging.js';
import { professorColumns } from '../queries/columns.js';
import { addCatalogLinks } from '../queries/links.js';
import { findNamesakes } from '../queries/namesakes.js';
import {
  findProfessor,
  insertProfessor,
  listDepartments,
  listProfessors,
} from '../queries/professors.js';
import { presentProfessor } from '../responses.js';
import { addUnlessThere, recordAddition } from './additions.js';
import { countOnce } from './counts.js';
import { requireCourseAt } from './requireCourse.js';
import { requireUniversity } from './universities.js';
import { describeUniversity } from './universityAdmin.js';

export const browseProfessors = async ({ db }, query) =>
  toPage(
    await listProfessors(db, query),
    query.limit,
    (row) => [row.universityId, row.nameKey, row.id],
    presentProfessor
  );

export async function browseDepartments(context, universityId, query) {
  const { db } = context;
  await describeUniversity(db, universityId);
  const rows = await countOnce(
    context,
    ['departments', universityId, query],
    () => listDepartments(db, universityId, query)
  );
  return toPage(rows, query.limit, (row) => [row.departmentKey]);
}

/** The professor that an addition would double. A namesake needs another department. */
async function findDouble(db, { universityId, namesake, ...person }) {
  const { nameKey, departmentKey } = professorColumns(person);
  const namesakes = await findNamesakes(db, universityId, [nameKey]);
  const people = namesakes.get(nameKey) ?? [];
  const colleague = people.find(({ ownDepartments }) =>
    ownDepartments.includes(departmentKey)
  );
  const withdrawn = people.find(({ status }) => status === 'withdrawn');
  const listed = people.find(({ status }) => status !== 'withdrawn');
  // Typing another department must not bring a withdrawn page back.
  if (namesake && departmentKey) return colleague ?? withdrawn;
  return colleague ?? listed ?? withdrawn;
}

export const withdrawnError = (field) =>
  fieldError(
    409,
    field,
    'professor_withdrawn',
    'This professor’s page was withdrawn.'
  );

async function offerExisting(db, input) {
  const double = await findDouble(db, input);
  if (double?.status === 'withdrawn') throw withdrawnError('name');
  return double && { id: double.id, existing: true };
}

async function insertNew(tx, by, input, revision) {
  const { universityId, courseId, name, department } = input;
  const id = newId();
  await insertProfessor(tx.db, {
    id,
    universityId,
    ...professorColumns(input),
    ...(await recordAddition(tx, by, {
      type: 'professor',
      id,
      name,
      texts: { name, department },
    })),
    revision,
  });
  if (courseId) {
    const course = await requireCourseAt(tx.db, universityId, courseId);
    await addCatalogLinks(tx.db, [{ professorId: id, courseId: course.id }]);
  }
  return { id, existing: false };
}

/** Adds a professor, or gives the one who is already there with `existing`. */
export async function addProfessor(context, by, input) {
  await requireUniversity(context.db, input.universityId);
  const { id, existing } = await addUnlessThere(
    context,
    (db) => offerExisting(db, input),
    (tx, revision) => insertNew(tx, by, input, revision)
  );
  return { ...presentProfessor(await findProfessor(context.db, id)), existing };
}
