import { fieldError } from '#server/support/errors.js';
import { toPage } from '#server/support/paging.js';
import {
  findUniversity,
  insertUniversities,
  listAllUniversities,
  listUniversities,
} from '../queries/universities.js';
import { presentUniversity } from '../responses.js';
import { changeCatalog } from './change.js';

export const browseUniversities = async ({ db }, query) =>
  toPage(
    await listUniversities(db, query),
    query.limit,
    (row) => [row.sortKey, row.id],
    presentUniversity
  );

export async function requireUniversity(db, id) {
  if (await findUniversity(db, id)) return;
  throw fieldError(
    400,
    'universityId',
    'unknown_university',
    'Choose a university from the list.'
  );
}

/** Adds the universities whose slug is missing, changes no other, and counts them. */
export async function addMissingUniversities(
  context,
  universities,
  { dryRun = false } = {}
) {
  const known = await listAllUniversities(context.db);
  const slugs = new Set(known.map(({ id }) => id));
  const missing = universities.filter(({ id }) => !slugs.has(id));
  if (missing.length > 0 && !dryRun) {
    await changeCatalog(context, ({ db }, revision) =>
      insertUniversities(db, missing, revision)
    );
  }
  return missing.length;
}
