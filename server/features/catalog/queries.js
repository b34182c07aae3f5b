import { sql } from 'kysely';

/**
 * The revision to stamp on the rows that a transaction changes. Taking it makes
 * other catalogue writers wait, so revisions are committed in order.
 */
export async function nextRevision(db) {
  const { revision } = await db
    .updateTable('catalogState')
    .set({ revision: sql`revision + 1` })
    .returning('revision')
    .executeTakeFirst();
  return revision;
}

export async function currentRevision(db) {
  const { revision } = await db
    .selectFrom('catalogState')
    .select('revision')
    .executeTakeFirst();
  return revision;
}

/** Links a professor to a reviewed course, unless the catalogue already does. */
export async function addReviewLink(db, { professorId, courseId }) {
  const added = await db
    .insertInto('professorCourses')
    .values({ professorId, courseId, origin: 'review' })
    .onConflict((conflict) => conflict.doNothing())
    .returning('origin')
    .executeTakeFirst();
  if (added) await nextRevision(db);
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
  if (ended) await nextRevision(db);
}

/** For `.$call()`: the page that follows `cursor` in the order of `columns`. */
export const pageBy =
  (columns, { cursor, limit }) =>
  (query) => {
    const keys = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
    const rest = cursor
      ? query.where(keys, '>', sql`(${sql.join(cursor)})`)
      : query;
    return columns
      .reduce((ordered, column) => ordered.orderBy(column), rest)
      .limit(limit + 1);
  };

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
