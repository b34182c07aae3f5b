import { sql } from 'kysely';
import { insertIfNew } from '#server/db/insertIfNew.js';
import { precompilePage } from '#server/db/precompilePage.js';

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
  insertIfNew(db, 'aiReports', report);

export const listOpenReports = precompilePage(
  ['aiReports.createdAt', 'messageId'],
  'asc',
  (db) =>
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
);

export const closeReport = (db, messageId, reviewedAt) =>
  db
    .updateTable('aiReports')
    .set({ reviewedAt })
    .where('messageId', '=', messageId)
    .where('reviewedAt', 'is', null)
    .returning('messageId')
    .executeTakeFirst();
