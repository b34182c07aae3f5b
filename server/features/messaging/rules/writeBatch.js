import { transaction } from '#server/db/transaction.js';
import { ApiError, found } from '#server/support/errors.js';
import { lockMembers, saveMembers } from '../queries/members.js';
import { findMessages, insertMessages } from '../queries/messages.js';

/**
 * Applies any number of writes in one transaction of a few statements, and gives
 * each one's refusal, if any. A write is `{ userId, conversationId, messageIds?,
 * apply }`. `apply(batch, me, partner)` changes the locked members in memory.
 */
export const applyWrites = (context, writes) =>
  transaction(context, async (tx) => {
    const rows = await lockMembers(
      tx.db,
      writes.map(({ conversationId }) => conversationId)
    );
    const members = new Map(
      rows.map((row) => [`${row.conversationId} ${row.userId}`, row])
    );
    const batch = await openBatch(
      tx,
      writes.flatMap(({ messageIds }) => messageIds ?? [])
    );

    const refusals = [];
    for (const [index, { userId, conversationId, apply }] of writes.entries()) {
      const me = members.get(`${conversationId} ${userId}`);
      const partner = members.get(`${conversationId} ${me?.partnerId}`);
      try {
        await apply(batch, found(me), partner);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        refusals[index] = error;
      }
    }
    await batch.flush();
    return refusals;
  });

export async function applyWrite(context, write) {
  const [refusal] = await applyWrites(context, [write]);
  if (refusal) throw refusal;
}

async function openBatch(tx, messageIds) {
  const messages = await findMessages(tx.db, messageIds);
  const added = [];
  const changed = new Set();
  return {
    tx,
    messages,
    add(message) {
      messages.set(message.id, message);
      added.push(message);
    },
    change(member, changes) {
      Object.assign(member, changes).revision += 1;
      changed.add(member);
    },
    async flush() {
      if (added.length > 0) await insertMessages(tx.db, added.splice(0));
      if (changed.size > 0) await saveMembers(tx.db, [...changed]);
      changed.clear();
    },
  };
}
