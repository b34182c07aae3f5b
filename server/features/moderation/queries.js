import { sql } from 'kysely';
import { insertIfNew } from '#server/db/insertIfNew.js';
import { pageBy } from '#server/db/pageBy.js';
import {
  selectShown,
  withTarget,
} from '#server/features/reviews/queries/lists.js';

// `reported` sorts before `visible`, so hidden reviews lead; then the longest waiting.
const QUEUE_ORDER = ['reviews.status', 'queuedAt', 'reviews.id'];

/** The page's ids come first: taking the queue to be empty, PostgreSQL would join all of it. */
export const listQueued = (db, page) =>
  withTarget(selectShown(db))
    .leftJoin('reviewBars', 'reviewBars.reviewId', 'reviews.id')
    .select(['standing', 'edition', 'queuedAt', 'reviewBars.reviewId as barId'])
    .where(
      'reviews.id',
      'in',
      db
        .selectFrom('reviews')
        .select('id')
        .where('queuedAt', 'is not', null)
        .$call(pageBy(QUEUE_ORDER, page))
    )
    .$call(pageBy(QUEUE_ORDER, {}))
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
export const insertBar = (db, bar) => insertIfNew(db, 'reviewBars', bar);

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

export const listBars = (db, page) =>
  db
    .selectFrom('reviewBars')
    .select(['reviewId', 'excerpt', 'createdAt'])
    .$call(pageBy(['createdAt', 'reviewId'], page, 'desc'))
    .execute();

export const insertAuditEntry = (db, entry) =>
  db.insertInto('auditLog').values(entry).execute();

/** The newest first, with the present name of what each entry is about. */
export const listAuditEntries = (db, page) =>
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
    .$call(pageBy(['auditLog.createdAt', 'auditLog.id'], page, 'desc'))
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
