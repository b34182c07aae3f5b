import { insertIfNew } from '#server/db/insertIfNew.js';

export const pairKey = (userId, otherId) => [userId, otherId].sort().join(' ');

export async function findConversationId(db, userId, otherId) {
  const row = await db
    .selectFrom('conversations')
    .select('id')
    .where('pair', '=', pairKey(userId, otherId))
    .executeTakeFirst();
  return row?.id;
}

/** False if the pair already has one. */
export async function insertConversation(db, conversation, userId, otherId) {
  const row = { ...conversation, pair: pairKey(userId, otherId) };
  if (!(await insertIfNew(db, 'conversations', row))) return false;

  const conversationId = conversation.id;
  await db
    .insertInto('members')
    .values([
      { conversationId, userId, partnerId: otherId },
      { conversationId, userId: otherId, partnerId: userId },
    ])
    .execute();
  return true;
}

export async function listConversationIds(db, userId) {
  const rows = await db
    .selectFrom('members')
    .select('conversationId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ conversationId }) => conversationId);
}

/** Drops what nobody else is in, and takes the user's id and messages from the rest. */
export async function leaveConversations(db, userId) {
  const theirs = db
    .selectFrom('members')
    .select('conversationId')
    .where('userId', '=', userId);

  await db
    .deleteFrom('conversations')
    .where('id', 'in', theirs.where('partnerId', 'is', null))
    .execute();
  await db
    .updateTable('conversations')
    .set({ pair: null })
    .where('id', 'in', theirs)
    .execute();
  await db
    .updateTable('members')
    .set({ partnerId: null })
    .where('conversationId', 'in', theirs)
    .where('partnerId', '=', userId)
    .execute();
  await db
    .deleteFrom('messages')
    .where('conversationId', 'in', theirs)
    .where('senderId', '=', userId)
    .execute();
}
