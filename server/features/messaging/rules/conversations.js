import { DAY } from '#domain/time.js';
import { transaction } from '#server/db/transaction.js';
import { fieldError, found } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { spend } from '#server/support/limits.js';
import { toPage } from '#server/support/paging.js';
import {
  findConversationId,
  insertConversation,
} from '../queries/conversations.js';
import { findMember, listMembers, sumUnread } from '../queries/members.js';
import { findRecipient } from '../queries/people.js';
import { announce } from './live.js';
import { presentConversation } from './present.js';
import { connectionsOnly } from './sending.js';
import { applyWrite } from './writeBatch.js';

const NEW_CONVERSATIONS = {
  name: 'conversation',
  max: 30,
  window: DAY,
  code: 'conversation_limit',
};

export const readConversation = async ({ db }, userId, id) =>
  presentConversation(found(await findMember(db, id, userId)));

/** Gives the pair's one conversation as `{ id, isNew }`. Needs a transaction. */
export async function ensureConversation({ db, clock }, userId, otherId) {
  const fresh = { id: newId(), createdAt: clock.now() };
  const isNew = await insertConversation(db, fresh, userId, otherId);
  const id = isNew ? fresh.id : await findConversationId(db, userId, otherId);
  return { id, isNew };
}

function startConversation(context, userId, otherId, recipient) {
  if (!recipient.knowsSender && recipient.messagePolicy === 'connections') {
    throw connectionsOnly();
  }
  return transaction(context, async (tx) => {
    const { id, isNew } = await ensureConversation(tx, userId, otherId);
    if (isNew && !recipient.knowsSender) {
      await spend(tx, NEW_CONVERSATIONS, userId);
    }
    return id;
  });
}

export async function openConversation(context, userId, otherId) {
  if (otherId === userId) {
    throw fieldError(
      400,
      'userId',
      'own_conversation',
      'You can’t message yourself.'
    );
  }
  const recipient = found(await findRecipient(context.db, userId, otherId));
  const id =
    (await findConversationId(context.db, userId, otherId)) ??
    (await startConversation(context, userId, otherId, recipient));
  return readConversation(context, userId, id);
}

export async function listConversations({ db }, userId, { limit, cursor }) {
  const rows = await listMembers(db, { userId, limit, cursor });
  const totals = await sumUnread(db, [userId]);
  return {
    ...toPage(
      rows,
      limit,
      (row) => [row.activeAt, row.conversationId],
      presentConversation
    ),
    unreadTotal: totals.get(userId) ?? 0,
  };
}

/** Ends the member's copy at the newest message, for good. */
export const clearConversation = (context, userId, conversationId) =>
  applyWrite(context, {
    userId,
    conversationId,
    apply(batch, me) {
      batch.change(me, {
        clearedSeq: me.lastSeq,
        previewSeq: 0,
        unreadCount: 0,
        activeAt: null,
      });
      announce(batch.tx, conversationId, [userId], { countedId: userId });
    },
  });

export const setMuted = (context, userId, conversationId, muted) =>
  applyWrite(context, {
    userId,
    conversationId,
    apply(batch, me) {
      batch.change(me, { muted: Number(muted) });
      announce(batch.tx, conversationId, [userId]);
    },
  });
