import { sql } from 'kysely';
import { LISTED_STATUSES } from '#domain/catalog.js';
import { precompile } from '#server/db/precompile.js';

const one = (build) => {
  const run = precompile(build);
  return async (db, id) => (await run(db, { id }))[0];
};

/** Finds an entry with its university; a merged id finds the entry that survived. */
const survivorIn = (table, columns) =>
  one((db, { id }) =>
    db
      .selectFrom(`${table} as asked`)
      .innerJoin(`${table} as entry`, (join) =>
        join.on('entry.id', '=', sql`coalesce(asked."mergedInto", asked.id)`)
      )
      .innerJoin('universities', 'universities.id', 'entry.universityId')
      .select(
        ['id', 'universityId', 'addedByStudent', ...columns].map(
          (name) => `entry.${name}`
        )
      )
      .select([
        'universities.name as universityName',
        'nameAr',
        'emirate',
        'city',
        'logoUrl',
      ])
      .where('asked.id', '=', id)
  );

const findAnyProfessor = survivorIn('professors', [
  'name',
  'department',
  'status',
]);

/** A withdrawn professor is not found. */
export async function findProfessor(db, id) {
  const professor = await findAnyProfessor(db, id);
  return LISTED_STATUSES.includes(professor?.status) ? professor : undefined;
}

export const findCourse = survivorIn('courses', ['code', 'title']);

export const countCatalog = one((db, { id }) => {
  const countOf = (table) =>
    db
      .selectFrom(table)
      .select(db.fn.countAll().as('count'))
      .where('universityId', '=', id);
  return db.selectNoFrom([
    countOf('professors')
      .where('status', 'in', LISTED_STATUSES)
      .as('professorCount'),
    countOf('courses').where('mergedInto', 'is', null).as('courseCount'),
  ]);
});

/**
 * All that a cached page depends on, in one round trip. `isPersonal` says that
 * the viewer has written, voted, reported or saved here.
 */
export const readPageState = precompile((db, { targetId, viewerId }) => {
  const has = (table, userColumn, targetColumn = 'targetId') =>
    sql`exists (select 1 from ${sql.table(table)}
      where ${sql.ref(userColumn)} = ${viewerId} and ${sql.ref(targetColumn)} = ${targetId})`;
  const traces = [
    has('reviews', 'authorId'),
    has('reviewVotes', 'userId'),
    has('reviewReports', 'reporterId'),
    has('savedEntries', 'userId', 'entryId'),
  ];
  return db
    .selectFrom('catalogState')
    .select([
      'revision',
      'edits',
      db
        .selectFrom('reviewVersions')
        .select('version')
        .where('id', '=', targetId)
        .as('version'),
      sql`(${sql.join(traces, sql` or `)})`.as('isPersonal'),
    ]);
});
