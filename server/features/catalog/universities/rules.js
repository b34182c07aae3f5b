import { fieldError } from '#server/support/errors.js';
import { changeCatalog } from '../change.js';
import {
  findUniversity,
  insertUniversities,
  listAllUniversities,
} from './queries.js';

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
