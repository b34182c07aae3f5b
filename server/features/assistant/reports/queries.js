import { sql } from 'kysely';
import { precompile } from '#server/db/precompile.js';

export const findOwnAnswer = (db, userId, id) =>
  db
    .selectFrom('aiMessages')
    .innerJoin('aiThreads', 'aiThreads.id', 'aiMessages.threadId')
    .select('aiMessages.id')
    .where('aiMessages.id', '=', id)
    .where('role', '=', 'assistant')
    .where('userId', '=', userId)
    .executeTakeFirst();

export const insertReport = (db, report) =>
  db
    .insertInto('aiReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

const oldestOpen = precompile((db, { time, id, limit }) =>
  db
    .selectFrom('aiReports')
    .innerJoin('aiMessages as answer', 'answer.id', 'aiReports.messageId')
    .innerJoin('aiMessages as question', (join) =>
      join
        .onRef('question.threadId', '=', 'answer.threadId')
        .on('question.position', '=', sql`answer.position - 1`)
    )
    .select([
      'messageId as id',
      'question.text as question',
      'answer.text as answer',
      'reason',
      'aiReports.createdAt',
    ])
    .where('reviewedAt', 'is', null)
    .where(
      sql`("aiReports"."createdAt", "messageId")`,
      '>',
      sql`(${time}, ${id})`
    )
    .orderBy('aiReports.createdAt')
    .orderBy('messageId')
    .limit(limit)
);

export const listOpenReports = (db, { cursor: [time, id] = [0, ''], limit }) =>
  oldestOpen(db, { time, id, limit: limit + 1 });

export const closeReport = (db, messageId, reviewedAt) =>
  db
    .updateTable('aiReports')
    .set({ reviewedAt })
    .where('messageId', '=', messageId)
    .where('reviewedAt', 'is', null)
    .returning('messageId')
    .executeTakeFirst();
