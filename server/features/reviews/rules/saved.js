import { briefRating } from '#domain/ratings.js';
import { transaction } from '#server/db/transaction.js';
import { findCurrentCourse } from '#server/features/catalog/queries/courses.js';
import { findListedProfessor } from '#server/features/catalog/queries/professors.js';
import { toPage } from '#server/support/paging.js';
import { deleteSaved, insertSaved, listSaved } from '../queries/saved.js';
import { claimFound } from './changes.js';

const FINDERS = { professor: findListedProfessor, course: findCurrentCourse };

export const saveEntry = (context, user, { type, id }) =>
  transaction(context, async ({ db, clock }) => {
    // Claimed, so that a merge cannot leave the entry behind.
    const entry = await claimFound(db, () => FINDERS[type](db, id));
    await insertSaved(db, [
      { userId: user.id, entryId: entry.id, type, createdAt: clock.now() },
    ]);
  });

export async function unsaveEntry({ db }, user, { type, id }) {
  const entry = await FINDERS[type](db, id);
  await deleteSaved(db, user.id, entry?.id ?? id);
}

const presentSaved = ({
  code,
  title,
  department,
  reviewCount,
  points,
  ...entry
}) =>
  entry.type === 'course'
    ? { ...entry, code, title }
    : {
        ...entry,
        department,
        ...briefRating('professor', { reviewCount, points }),
      };

export const listMySaved = async ({ db }, user, query) =>
  toPage(
    await listSaved(db, user.id, query),
    query.limit,
    (row) => [row.createdAt, row.id],
    presentSaved
  );
