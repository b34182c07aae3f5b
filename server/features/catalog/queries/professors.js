import { sql } from 'kysely';
import { departmentKey, LISTED_STATUSES } from '#domain/catalog.js';
import { inJson } from '#server/db/batchSql.js';
import { pageBy } from '#server/db/pageBy.js';
import { precompile } from '#server/db/precompile.js';
import { withRating } from '#server/features/reviews/queries/totals.js';
import { UNIVERSITY_DETAILS, UNIVERSITY_NAMES } from './columns.js';
import { currentId } from './entries.js';

// prettier-ignore
const SUMMARY = [
  'professors.id', 'professors.universityId', 'professors.name',
  'department', 'status', 'addedByStudent', ...UNIVERSITY_NAMES,
];

const selectSummaries = (db) =>
  db
    .selectFrom('professors')
    .innerJoin('universities', 'universities.id', 'professors.universityId')
    .select(SUMMARY);

/** What a list shows of each professor. */
const selectProfessors = (db) =>
  withRating(selectSummaries(db), 'professors.id').select('nameKey');

export const findProfessor = (db, id) =>
  selectProfessors(db)
    .select(['departmentKey', 'departmentOrigin', 'mergedInto', 'source'])
    .where('professors.id', '=', id)
    .executeTakeFirst();

/** The professor of that id or, after a merge, the one they became. */
export const findCurrentProfessor = (db, id) =>
  findProfessor(db, currentId('professors', id));

const selectForPage = precompile((db, { id }) =>
  selectSummaries(db)
    .select(UNIVERSITY_DETAILS)
    .where('professors.id', '=', currentId('professors', id))
);

/** The same as students see it: a withdrawn professor is not found. */
export async function findListedProfessor(db, id) {
  const [professor] = await selectForPage(db, { id });
  return LISTED_STATUSES.includes(professor?.status) ? professor : undefined;
}

const selectListed = precompile((db, { ids }) =>
  selectProfessors(db)
    .where(inJson(db, 'professors.id', ids))
    .where('status', 'in', LISTED_STATUSES)
);

export const findListedProfessors = (db, ids) =>
  selectListed(db, { ids: JSON.stringify(ids) });

export function listProfessors(
  db,
  { universityId, department, cursor, limit }
) {
  const order = ['professors.universityId', 'nameKey', 'professors.id'];
  // Within one university, the rest of the cursor follows either index.
  const from = universityId ? 1 : 0;
  return selectProfessors(db)
    .where('status', 'in', LISTED_STATUSES)
    .$if(Boolean(universityId), (query) =>
      query.where('professors.universityId', '=', universityId)
    )
    .$if(Boolean(department), (query) =>
      query.where('departmentKey', '=', departmentKey(department))
    )
    .$call(pageBy(order.slice(from), { cursor: cursor?.slice(from), limit }))
    .execute();
}

export const listRestrictedProfessors = (db, page) =>
  selectProfessors(db)
    .where(sql`status in ('locked', 'withdrawn')`)
    .$call(pageBy(['status', 'nameKey', 'professors.id'], page))
    .execute();

export const listDepartments = (db, universityId, page) =>
  db
    .selectFrom('professors')
    .select(({ fn }) => [
      'departmentKey',
      fn.min('department').as('name'),
      fn.countAll().as('professorCount'),
    ])
    .where('universityId', '=', universityId)
    .where('status', 'in', LISTED_STATUSES)
    .groupBy('departmentKey')
    .$call(pageBy(['departmentKey'], { ...page, cursor: page.cursor ?? [''] }))
    .execute();

export const insertProfessor = (db, row) =>
  db.insertInto('professors').values(row).execute();

export const updateProfessor = (db, id, changes) =>
  db.updateTable('professors').set(changes).where('id', '=', id).execute();
