import { sql } from 'kysely';
import { insertRows } from '#server/db/insertRows.js';
import { moveRows } from '#server/db/moveRows.js';
import { pageBy } from '#server/db/pageBy.js';
import { precompile } from '#server/db/precompile.js';
import { UNIVERSITY_NAMES } from '#server/features/catalog/queries/columns.js';
import { withRating } from './totals.js';

const findSaved = precompile((db, { userId, entryId }) =>
  db
    .selectFrom('savedEntries')
    .select('type')
    .where('userId', '=', userId)
    .where('entryId', '=', entryId)
);

export const isSaved = async (db, userId, entryId) =>
  (await findSaved(db, { userId, entryId })).length > 0;

export const insertSaved = (db, entries) =>
  insertRows(db, 'savedEntries', entries, { skipExisting: true });

export const deleteSaved = (db, userId, entryId) =>
  db
    .deleteFrom('savedEntries')
    .where('userId', '=', userId)
    .where('entryId', '=', entryId)
    .execute();

export const moveSaved = (db, merge) =>
  moveRows(db, 'savedEntries', 'entryId', merge);

/** The last saved first. Without a `limit`, all of them. */
export const listSaved = (db, userId, { type, ...page } = {}) =>
  withRating(db.selectFrom('savedEntries'), 'entryId')
    .leftJoin('professors', 'professors.id', 'entryId')
    .leftJoin('courses', 'courses.id', 'entryId')
    .innerJoin('universities', (join) =>
      join.on(
        'universities.id',
        '=',
        sql`coalesce(professors."universityId", courses."universityId")`
      )
    )
    .select([
      'type',
      'entryId as id',
      'createdAt',
      'department',
      'code',
      'title',
    ])
    .select([
      sql`coalesce(professors.name, title)`.as('name'),
      'universities.id as universityId',
      ...UNIVERSITY_NAMES,
    ])
    .where('userId', '=', userId)
    .where(sql`coalesce(professors.status, '')`, '<>', 'withdrawn')
    .$if(Boolean(type), (query) => query.where('type', '=', type))
    .$call(pageBy(['createdAt', 'entryId'], page, 'desc'))
    .execute();
