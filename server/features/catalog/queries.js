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

export async function listUniversityIds(db) {
  const rows = await db.selectFrom('universities').select('id').execute();
  return rows.map(({ id }) => id);
}

export const listUniversities = (db, { emirate, cursor, limit }) =>
  db
    .selectFrom('universities')
    .selectAll()
    .$if(Boolean(emirate), (query) => query.where('emirate', '=', emirate))
    .$if(Boolean(cursor), (query) =>
      query.where(sql`("sortKey", id)`, '>', sql`(${sql.join(cursor)})`)
    )
    .orderBy('sortKey')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
