import { audit } from '#server/features/moderation/rules/audit.js';
import { fieldError, found } from '#server/support/errors.js';
import {
  findUniversity,
  insertUniversities,
  updateUniversity,
} from '../queries/universities.js';
import { changeCatalog } from './change.js';

export const describeUniversity = async (db, id) =>
  found(await findUniversity(db, id));

export const addUniversity = (context, moderator, university) =>
  changeCatalog(context, async (tx, revision) => {
    const { id, name } = university;
    if (await findUniversity(tx.db, id)) {
      throw fieldError(
        409,
        'id',
        'slug_taken',
        'Another university has this slug.'
      );
    }
    await insertUniversities(tx.db, [university], revision);
    await audit(tx, moderator, 'university.added', {
      type: 'university',
      id,
      name,
    });
    return findUniversity(tx.db, id);
  });

/** A rename keeps the old name as an alias. */
export const editUniversity = (context, moderator, id, changes) =>
  changeCatalog(context, async (tx, revision) => {
    const before = await describeUniversity(tx.db, id);
    const after = { ...before, ...changes };
    const formerNames = ['name', 'nameAr']
      .filter((field) => before[field] && before[field] !== after[field])
      .map((field) => before[field]);
    const aliases = [...after.aliases, ...formerNames];
    await updateUniversity(tx.db, { ...after, aliases }, revision);
    await audit(tx, moderator, 'university.edited', {
      type: 'university',
      id,
      name: before.name,
      changes,
    });
    return findUniversity(tx.db, id);
  });
