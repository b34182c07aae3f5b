import { LISTED_STATUSES } from '#domain/catalog.js';
import { inJson } from '#server/db/batchSql.js';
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

const selectRated = (db) =>
  withRating(db.selectFrom('universities'), 'universities.id').selectAll(
    'universities'
  );

export async function listUniversities(db, { emirate, ...page }) {
  const rows = await selectRated(db)
    .$if(Boolean(emirate), (query) => query.where('emirate', '=', emirate))
    .$call(pageBy(['sortKey', 'id'], page))
    .execute();
  return rows.map(withLists);
}

const selectByIds = precompile((db, { ids }) =>
  selectRated(db).where(inJson(db, 'id', ids))
);

export const findUniversities = async (db, ids) =>
  (await selectByIds(db, { ids: JSON.stringify(ids) })).map(withLists);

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

const countOf = (db, table) =>
  db
    .selectFrom(table)
    .select(db.fn.countAll().as('count'))
    .whereRef('universityId', '=', 'universities.id');

const selectCounts = (db) =>
  db
    .selectFrom('universities')
    .select([
      countOf(db, 'professors')
        .where('status', 'in', LISTED_STATUSES)
        .as('professorCount'),
      countOf(db, 'courses').where('mergedInto', 'is', null).as('courseCount'),
    ]);

const selectCountsOf = precompile((db, { id }) =>
  selectCounts(db).where('id', '=', id)
);

/** A university's `professorCount` and `courseCount`. */
export const countEntries = async (db, id) =>
  (await selectCountsOf(db, { id }))[0];

export const listCountedUniversities = (db) =>
  selectCounts(db)
    .select(['id', 'name', 'nameAr', 'emirate', 'logoUrl'])
    .execute();
