import { sql } from 'kysely';
import {
  selectShown,
  withTarget,
} from '#server/features/reviews/queries/lists.js';

const compare = (columns, operator, values) =>
  sql`(${sql.join(columns.map((column) => sql.ref(column)))}) ${sql.raw(operator)} (${sql.join(values)})`;

/** Orders by `columns` and keeps the page that follows `position`. */
const pageBy = (columns, direction, position, limit) => (query) =>
  columns
    .reduce((sorted, column) => sorted.orderBy(column, direction), query)
    .$if(Boolean(position), (rest) =>
      rest.where(compare(columns, direction === 'asc' ? '>' : '<', position))
    )
    .limit(limit + 1);

/** `reported` sorts before `visible`, so hidden reviews lead; then the longest waiting. */
export const listQueued = (db, position, limit) =>
  withTarget(selectShown(db))
    .leftJoin('reviewBars', 'reviewBars.reviewId', 'reviews.id')
    .select(['standing', 'edition', 'queuedAt', 'reviewBars.reviewId as barId'])
    .where('queuedAt', 'is not', null)
    .$call(
      pageBy(
        ['reviews.status', 'queuedAt', 'reviews.id'],
        'asc',
        position,
        limit
      )
    )
    .execute();

export async function countQueued(db) {
  const { count } = await db
    .selectFrom('reviews')
    .select(db.fn.countAll().as('count'))
    .where('queuedAt', 'is not', null)
    .executeTakeFirst();
  return count;
}

export const listOpenReports = (db, reviewIds) =>
  db
    .selectFrom('reviewReports')
    .select(['reviewId', 'edition', 'reason', 'text'])
    .where('reviewId', 'in', reviewIds)
    .where('rulingId', 'is', null)
    .orderBy('createdAt')
    .execute();

export const insertRuling = (db, ruling) =>
  db.insertInto('reviewRulings').values(ruling).execute();

/** Removes a ruling and gives what it replaced, so only one undo can have it. */
export const takeRuling = (db, id) =>
  db.deleteFrom('reviewRulings').where('id', '=', id).returningAll().execute();

/** False if a bar was already set through this review. */
export async function insertBar(db, bar) {
  const result = await db
    .insertInto('reviewBars')
    .values(bar)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows > 0;
}

export const deleteBar = (db, reviewId) =>
  db
    .deleteFrom('reviewBars')
    .where('reviewId', '=', reviewId)
    .returning('excerpt')
    .executeTakeFirst();

export const disownBars = (db, authorId) =>
  db
    .updateTable('reviewBars')
    .set({ authorId: '' })
    .where('authorId', '=', authorId)
    .execute();

export const listBars = (db, { cursor, limit }) =>
  db
    .selectFrom('reviewBars')
    .select(['reviewId', 'excerpt', 'createdAt'])
    .$call(pageBy(['createdAt', 'reviewId'], 'desc', cursor, limit))
    .execute();

/** The newest first, with the present name of what each entry is about. */
export const listAuditEntries = (db, { cursor, limit }) =>
  db
    .selectFrom('auditLog')
    .leftJoin('users as moderators', 'moderators.id', 'moderatorId')
    .leftJoin('users', 'users.id', 'auditLog.targetId')
    .leftJoin('professors', 'professors.id', 'auditLog.targetId')
    .leftJoin('courses', 'courses.id', 'auditLog.targetId')
    .leftJoin('universities', 'universities.id', 'auditLog.targetId')
    .leftJoin('reviews', 'reviews.id', 'auditLog.targetId')
    .selectAll('auditLog')
    .select([
      'reviews.text as reviewText',
      'reviews.rulingId as standingRulingId',
      'moderators.displayName as moderatorName',
      sql`coalesce(users."displayName", professors.name, courses.code, universities.name)`.as(
        'targetName'
      ),
    ])
    .$call(pageBy(['auditLog.createdAt', 'auditLog.id'], 'desc', cursor, limit))
    .execute();

export const findWithTarget = (db, id) =>
  withTarget(db.selectFrom('reviews'))
    .where('reviews.id', '=', id)
    .executeTakeFirst();

export const findReportedText = (db, reviewId) =>
  db
    .selectFrom('reviewReports')
    .select('text')
    .where('reviewId', '=', reviewId)
    .orderBy('edition', 'desc')
    .limit(1)
    .executeTakeFirst();
