import { toIso } from '#domain/time.js';
import {
  leaveConversations,
  listConversationIds,
} from '../queries/conversations.js';
import { lockMembers, saveMembers } from '../queries/members.js';
import { listSent } from '../queries/messages.js';
import { announce } from './live.js';
import { findPreviewSeq } from './messages.js';

export async function exportMessages({ db }, { userId }) {
  const sent = await listSent(db, userId);
  return {
    messages: sent.map((row) => ({ ...row, createdAt: toIso(row.createdAt) })),
  };
}

/** Erases what the user sent. Each partner keeps their own messages. */
export async function eraseMessages(tx, { userId }) {
  const { db } = tx;
  const members = await lockMembers(db, await listConversationIds(db, userId));
  await leaveConversations(db, userId);

  const partners = members.filter((member) => member.userId !== userId);
  for (const partner of partners) {
    partner.revision += 1;
    partner.unreadCount = 0;
    partner.previewSeq = await findPreviewSeq(db, partner);
    if (partner.previewSeq === 0) partner.activeAt = null;
    announce(tx, partner.conversationId, [partner.userId], {
      countedId: partner.userId,
    });
  }
  await saveMembers(db, partners);
}
