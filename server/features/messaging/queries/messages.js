import { sql } from 'kysely';
import { inJson, precompileInsert } from '#server/db/batchSql.js';
import { precompile } from '#server/db/precompile.js';

const NEW_MESSAGE = [
  'id',
  'conversationId',
  'seq',
  'senderId',
  'clientId',
  'text',
  'replyToId',
  'bookingId',
  'bookingStart',
  'createdAt',
];

export const insertMessages = precompileInsert('messages', NEW_MESSAGE);

const selectByIds = precompile((db, { ids }) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where(inJson(db, 'id', ids))
);

/** A map of id to message. */
export async function findMessages(db, ids) {
  const rows =
    ids.length > 0 ? await selectByIds(db, { ids: JSON.stringify(ids) }) : [];
  return new Map(rows.map((row) => [row.id, row]));
}

/** Gives each reply the message that it answers as `quoted`, if that still exists. */
export async function attachQuotes(db, messages) {
  const replies = messages.filter(({ replyToId }) => replyToId);
  const quoted = await findMessages(
    db,
    replies.map(({ replyToId }) => replyToId)
  );
  for (const reply of replies) reply.quoted = quoted.get(reply.replyToId);
  return messages;
}

const selectHistory = precompile(
  (db, { conversationId, userId, clearedSeq, before, limit }) =>
    db
      .selectFrom('messages')
      .selectAll()
      .where('conversationId', '=', conversationId)
      .where('seq', '>', clearedSeq)
      .where('seq', '<', before)
      .where(
        sql`case when "senderId" = ${userId} then "hiddenForSender" else "hiddenForRecipient" end = 0`
      )
      .orderBy('seq', 'desc')
      .limit(limit)
);

/** What a member can see, newest first, up to their `lastSeq`. */
export const listHistory = (db, member, limit, before = Infinity) =>
  selectHistory(db, {
    conversationId: member.conversationId,
    userId: member.userId,
    clearedSeq: member.clearedSeq,
    before: Math.max(0, Math.min(before, member.lastSeq + 1)),
    limit,
  });

export async function countReceivedAfter(db, { conversationId, userId }, seq) {
  const { count } = await db
    .selectFrom('messages')
    .select(db.fn.countAll().as('count'))
    .where('conversationId', '=', conversationId)
    .where('seq', '>', seq)
    .where('senderId', '!=', userId)
    .executeTakeFirst();
  return count;
}

export const updateMessage = (db, id, changes) =>
  db.updateTable('messages').set(changes).where('id', '=', id).execute();

/** The messages that some users received since a time, at most `depth` a conversation. */
export const listReceivedSince = (db, userIds, since, depth) =>
  db
    .selectFrom('members')
    .innerJoin('messages', 'messages.conversationId', 'members.conversationId')
    .select(['messages.id', 'messages.conversationId', 'members.userId'])
    .where(inJson(db, 'members.userId', JSON.stringify(userIds)))
    .where('members.activeAt', '>=', since)
    .where('messages.seq', '>', sql`members."lastSeq" - ${sql.lit(depth)}`)
    .where('messages.createdAt', '>=', since)
    .whereRef('messages.senderId', '!=', 'members.userId')
    .orderBy('messages.seq')
    .execute();

export const listSent = (db, userId) =>
  db
    .selectFrom('members')
    .innerJoin('messages', 'messages.conversationId', 'members.conversationId')
    .select(['messages.conversationId', 'text', 'createdAt'])
    .where('members.userId', '=', userId)
    .where('senderId', '=', userId)
    .where('deletedForAll', '=', 0)
    .orderBy('messages.conversationId')
    .orderBy('seq')
    .execute();
