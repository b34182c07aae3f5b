import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';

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
