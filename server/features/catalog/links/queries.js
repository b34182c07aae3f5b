import { insertRows } from '#server/db/insertRows.js';

/** Adds links, each `{ professorId, courseId, source? }`, that outlive any review. */
export const addCatalogLinks = (db, links) =>
  insertRows(db, 'professorCourses', links, { skipExisting: true });
