import { countReceivedAfter } from '../queries/messages.js';
import { announce } from './live.js';
import { canReachPartner } from './present.js';

async function countUnread(batch, me, readSeq) {
  const upTo = Math.max(readSeq, me.clearedSeq);
  if (upTo === me.lastSeq) return 0;
  await batch.flush();
  return countReceivedAfter(batch.tx.db, me, upTo);
}

/** The write for a `read` frame: up to `seq`, or else everything. */
export const readWrite = (userId, { conversationId, seq = Infinity }) => ({
  userId,
  conversationId,
  async apply(batch, me, partner) {
    const readSeq = Math.min(seq, me.lastSeq);
    const told = [userId];
    if (readSeq > me.readSeq) {
      const unreadCount = await countUnread(batch, me, readSeq);
      batch.change(me, { readSeq, unreadCount });
      if (canReachPartner(me) && partner.partnerSendsReceipts) {
        batch.change(partner, { partnerReadSeq: readSeq });
        told.push(partner.userId);
      }
    }
    announce(batch.tx, conversationId, told, { countedId: userId });
  },
});
