import { insertRows } from '#server/db/insertRows.js';
import { pageBy } from '../queries.js';
import { splitList, universityColumns } from '../rows.js';

const withLists = (row) => ({
  ...row,
  aliases: splitList(row.aliases),
  emailDomains: splitList(row.emailDomains),
});

export async function findUniversity(db, id) {
  const row = await db
    .selectFrom('universities')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && withLists(row);
}

export async function listAllUniversities(db) {
  const rows = await db.selectFrom('universities').selectAll().execute();
  return rows.map(withLists);
}

export const listUniversities = (db, { emirate, ...page }) =>
  db
    .selectFrom('universities')
    .selectAll()
    .$if(Boolean(emirate), (query) => query.where('emirate', '=', emirate))
    .$call(pageBy(['sortKey', 'id'], page))
    .execute();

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
