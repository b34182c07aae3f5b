import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';
import { precompilePage } from '#server/db/precompilePage.js';

const selectThreads = (db, userId) =>
  db
    .selectFrom('aiThreads')
    .leftJoin('courses', 'courses.id', 'aiThreads.courseId')
    .selectAll('aiThreads')
    .select(['courses.code as courseCode', 'courses.title as courseTitle'])
    .where('userId', '=', userId);

const byId = precompile((db, { userId, id }) =>
  selectThreads(db, userId).where('aiThreads.id', '=', id)
);

export const findThread = async (db, userId, id) =>
  (await byId(db, { userId, id }))[0];

export const listThreads = precompilePage(
  ['updatedAt', 'aiThreads.id'],
  'desc',
  (db, { userId }) => selectThreads(db, userId)
);

export const insertThread = (db, row) =>
  db.insertInto('aiThreads').values(row).execute();

export const updateThread = (db, userId, id, changes) =>
  db
    .updateTable('aiThreads')
    .set(changes)
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();

export const deleteThread = (db, userId, id) =>
  db
    .deleteFrom('aiThreads')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();

/** Takes the next two positions. The first question becomes the thread's title. */
export const extendThread = (db, id, { title, updatedAt }) =>
  db
    .updateTable('aiThreads')
    .set({
      messageCount: sql`"messageCount" + 2`,
      title: sql`case when "messageCount" = 0 then ${title} else title end`,
      updatedAt,
    })
    .where('id', '=', id)
    .returning('messageCount')
    .executeTakeFirst();

const between = precompile((db, { threadId, after, before, limit }) =>
  db
    .selectFrom('aiMessages')
    .leftJoin('aiReports', 'aiReports.messageId', 'aiMessages.id')
    .selectAll('aiMessages')
    .select('aiReports.messageId as reportId')
    .where('threadId', '=', threadId)
    .where('position', '>', after)
    .where('position', '<', sql`cast(${before} as bigint)`)
    .orderBy('position', 'desc')
    .limit(limit)
);

/** Messages between two positions, newest first. */
export const listMessages = (
  db,
  threadId,
  { after = 0, before = Number.MAX_SAFE_INTEGER, limit }
) => between(db, { threadId, after, before, limit });

export const listMessagesOf = (db, userId) =>
  db
    .selectFrom('aiThreads')
    .innerJoin('aiMessages', 'aiMessages.threadId', 'aiThreads.id')
    .leftJoin('aiReports', 'aiReports.messageId', 'aiMessages.id')
    .select([
      'threadId',
      'title',
      'role',
      'text',
      'aiMessages.createdAt',
      'reason as reportReason',
    ])
    .where('userId', '=', userId)
    .orderBy('aiThreads.createdAt')
    .orderBy('threadId')
    .orderBy('position')
    .execute();

export const moveThreads = (db, { fromId, intoId }) =>
  db
    .updateTable('aiThreads')
    .set({ courseId: intoId })
    .where('courseId', '=', fromId)
    .execute();
