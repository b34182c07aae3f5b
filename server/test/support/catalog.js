import { transaction } from '#server/db/transaction.js';
import {
  courseColumns,
  professorColumns,
} from '#server/features/catalog/queries/columns.js';
import { nextRevision } from '#server/features/catalog/queries/entries.js';
import { newId } from '#server/support/ids.js';
import { UNIVERSITY } from './client.js';

const insertEntry = (server, table, entry) =>
  transaction(server.context, async ({ db }) =>
    db
      .insertInto(table)
      .values({
        id: newId(),
        universityId: UNIVERSITY,
        ...entry,
        revision: await nextRevision(db),
      })
      .returningAll()
      .executeTakeFirst()
  );

let courseNumber = 100;

export const addCourse = (
  server,
  { code = `MTH ${++courseNumber}`, title = 'Calculus I', ...rest } = {}
) =>
  insertEntry(server, 'courses', {
    ...courseColumns({ code, title }),
    ...rest,
  });

/** A professor who teaches `courses`, as an import would have added them. */
export async function addProfessor(
  server,
  {
    name = 'Huda Al-Tarifi',
    department = 'Mathematics',
    courses = [],
    ...rest
  } = {}
) {
  const professor = await insertEntry(server, 'professors', {
    ...professorColumns({ name, department }),
    ...rest,
  });
  for (const course of courses) {
    await server.context.db
      .insertInto('professorCourses')
      .values({ professorId: professor.id, courseId: course.id })
      .execute();
  }
  return professor;
}
