import { fieldError } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { recordAddition } from '../additions.js';
import { changeCatalog } from '../change.js';
import { requireCourseAt } from '../courses/rules.js';
import { addCatalogLinks } from '../links/queries.js';
import { professorColumns } from '../rows.js';
import { requireUniversity } from '../universities/rules.js';
import { findNamesakes } from './namesakeQueries.js';
import { findProfessor, insertProfessor } from './queries.js';

/** The professor that an addition would double. A namesake needs another department. */
async function findDouble(db, { universityId, namesake }, columns) {
  const { nameKey, departmentKey } = columns;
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

/** Adds a professor, or gives the one who is already there with `existing`. */
export async function addProfessor(context, by, input) {
  const { universityId, courseId } = input;
  const columns = professorColumns(input);
  await requireUniversity(context.db, universityId);

  return changeCatalog(context, async (tx, revision) => {
    const double = await findDouble(tx.db, input, columns);
    if (double?.status === 'withdrawn') {
      throw fieldError(
        409,
        'name',
        'professor_withdrawn',
        'This professor’s page was withdrawn and cannot be added again.'
      );
    }
    if (double) {
      return { ...(await findProfessor(tx.db, double.id)), existing: true };
    }

    const id = newId();
    const origin = await recordAddition(tx, by, 'professor', id, input.name);
    await insertProfessor(tx.db, {
      id,
      universityId,
      ...columns,
      ...origin,
      revision,
    });
    if (courseId) {
      const course = await requireCourseAt(tx.db, universityId, courseId);
      await addCatalogLinks(tx.db, [{ professorId: id, courseId: course.id }]);
    }
    return { ...(await findProfessor(tx.db, id)), existing: false };
  });
}
