import { sql } from 'kysely';
import { insertIfNew } from '#server/db/insertIfNew.js';
import { precompile } from '#server/db/precompile.js';

/**
 * The revision to stamp on the rows that a transaction changes. Taking it makes
 * other catalogue writers wait, so revisions are committed in order. A change
 * that `sparesPages` leaves the cached pages of professors valid.
 */
export async function nextRevision(db, { sparesPages = false } = {}) {
  const { revision } = await db
    .updateTable('catalogState')
    .set({
      revision: sql`revision + 1`,
      edits: sql`edits + ${sparesPages ? 0 : 1}`,
    })
    .returning('revision')
    .executeTakeFirst();
  return revision;
}

const selectRevision = precompile((db) =>
  db.selectFrom('catalogState').select('revision')
);

export const currentRevision = async (db) =>
  (await selectRevision(db))[0].revision;

// The review has already outdated its own professor's page.
const BY_REVIEW = { sparesPages: true };

/** Links a professor to a reviewed course, unless the catalogue already does. */
export async function addReviewLink(db, { professorId, courseId }) {
  const link = { professorId, courseId, origin: 'review' };
  if (await insertIfNew(db, 'professorCourses', link))
    await nextRevision(db, BY_REVIEW);
}

/** Ends a link that only reviews made. Any other link stays. */
export async function endReviewLink(db, { professorId, courseId }) {
  const ended = await db
    .deleteFrom('professorCourses')
    .where('professorId', '=', professorId)
    .where('courseId', '=', courseId)
    .where('origin', '=', 'review')
    .returning('origin')
    .executeTakeFirst();
  if (ended) await nextRevision(db, BY_REVIEW);
}

/** Maps each of `ids` that was merged to the entry that it became. */
export async function findMerges(db, table, ids) {
  const rows = await db
    .selectFrom(table)
    .select(['id', 'mergedInto'])
    .where('mergedInto', 'is not', null)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map(({ id, mergedInto }) => [id, mergedInto]));
}

/** Points an entry, and all that pointed at it, at another: always one hop. */
export const redirectEntry = (db, table, { fromId, intoId }, changes) =>
  db
    .updateTable(table)
    .set({ mergedInto: intoId, ...changes })
    .where((eb) =>
      eb.or([eb('id', '=', fromId), eb('mergedInto', '=', fromId)])
    )
    .execute();

/** For a `where`: the id of the entry itself or, after a merge, of the one that it became. */
export const currentId = (table, id) =>
  sql`(select coalesce(asked."mergedInto", asked.id)
    from ${sql.table(table)} as asked where asked.id = ${id})`;
