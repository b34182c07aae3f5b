import { LISTED_STATUSES } from '#domain/catalog.js';
import { insertRows } from '#server/db/insertRows.js';
import { pageBy } from '#server/db/pageBy.js';
import { precompile } from '#server/db/precompile.js';
import { withRating } from '#server/features/reviews/queries/totals.js';
import { splitList, universityColumns } from './columns.js';

const withLists = (row) => ({
  ...row,
  aliases: splitList(row.aliases),
  emailDomains: splitList(row.emailDomains),
});

const selectById = precompile((db, { id }) =>
  db.selectFrom('universities').selectAll().where('id', '=', id)
);

export async function findUniversity(db, id) {
  const [row] = await selectById(db, { id });
  return row && withLists(row);
}

export async function listAllUniversities(db) {
  const rows = await db.selectFrom('universities').selectAll().execute();
  return rows.map(withLists);
}

export async function listUniversities(db, { emirate, ...page }) {
  const rows = await withRating(
    db.selectFrom('universities'),
    'universities.id'
  )
    .selectAll('universities')
    .$if(Boolean(emirate), (query) => query.where('emirate', '=', emirate))
    .$call(pageBy(['sortKey', 'id'], page))
    .execute();
  return rows.map(withLists);
}

export const insertUniversities = (db, universities, revision) =>
  insertRows(
    db,
    'universities',
    universities.map((university) => ({
      id: university.id,
      ...universityColumns(university),
      revision,
    })),
    { skipExisting: true }
  );

export const updateUniversity = (db, university, revision) =>
  db
    .updateTable('universities')
    .set({ ...universityColumns(university), revision })
    .where('id', '=', university.id)
    .execute();

/** Maps university ids to their number of professors, and of courses. */
export async function countEntries(db) {
  async function count(table, ...condition) {
    const rows = await db
      .selectFrom(table)
      .select(({ fn }) => ['universityId', fn.countAll().as('count')])
      .where(...condition)
      .groupBy('universityId')
      .execute();
    return new Map(rows.map((row) => [row.universityId, row.count]));
  }
  return {
    professors: await count('professors', 'status', 'in', LISTED_STATUSES),
    courses: await count('courses', 'mergedInto', 'is', null),
  };
}
