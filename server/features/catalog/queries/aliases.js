import { insertRows } from '#server/db/insertRows.js';

export const listAliases = (db, professorId) =>
  db
    .selectFrom('professorAliases')
    .selectAll()
    .where('professorId', '=', professorId)
    .orderBy('nameKey')
    .execute();

/** Lets imports go on finding `professorId` by the name and department of `former`. */
export const addAliases = (db, professorId, formers) =>
  insertRows(
    db,
    'professorAliases',
    formers.map(({ name, nameKey, departmentKey, departmentOrigin }) => ({
      professorId,
      name,
      nameKey,
      departmentKey: departmentOrigin === 'subject' ? '' : departmentKey,
    })),
    { skipExisting: true }
  );

export const deleteAliases = (db, professorId) =>
  db
    .deleteFrom('professorAliases')
    .where('professorId', '=', professorId)
    .execute();
