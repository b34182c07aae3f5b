import { excerptOf } from '#domain/messaging.js';
import { toIso } from '#domain/time.js';

export const isVisibleTo = (member, message) =>
  message.seq > member.clearedSeq &&
  !(message.senderId === member.userId
    ? message.hiddenForSender
    : message.hiddenForRecipient);

/** False once the partner is deleted or suspended, or either blocks the other. */
export const canReachPartner = (member) =>
  member.partnerName !== null &&
  member.partnerSuspendedAt === null &&
  !member.hasBlocked &&
  !member.isBlocked;

// A quote is read from its source each time, so it goes when that does.
function presentQuote({ replyToId: id, quoted }, member) {
  if (!quoted || quoted.deletedForAll || !isVisibleTo(member, quoted)) {
    return { id, seq: null, senderId: null, text: '' };
  }
  const { seq, senderId, text } = quoted;
  return { id, seq, senderId, text: excerptOf(text) };
}

export const presentMessage = (message, member) => ({
  id: message.id,
  conversationId: message.conversationId,
  seq: message.seq,
  senderId: message.senderId,
  clientId: message.senderId === member.userId ? message.clientId : undefined,
  hidden: !isVisibleTo(member, message) || undefined,
  text: message.text,
  replyTo: message.replyToId ? presentQuote(message, member) : null,
  bookingId: message.bookingId,
  bookingStart: toIso(message.bookingStart),
  deletedForAll: message.deletedForAll,
  createdAt: toIso(message.createdAt),
});

/** What a push and a banner say about a message to its recipient. */
export const presentAlert = ({ message, members }, recipientId) => ({
  title: members.find(({ userId }) => userId === recipientId).partnerName,
  body: excerptOf(message.text),
  link: `/conversations/${message.conversationId}`,
});

const seesPresence = (member) =>
  member.partnerShowsOnline && canReachPartner(member);

const presentPartner = (member) => ({
  id: member.partnerId,
  displayName: member.partnerName,
  avatarUrl: member.partnerAvatarUrl,
  lastSeenAt: seesPresence(member) ? toIso(member.partnerSeenAt) : null,
});

const presentPreview = (member) => ({
  id: member.previewId,
  seq: member.previewSeq,
  senderId: member.previewSenderId,
  text: member.previewText,
  bookingId: member.previewBookingId,
  deletedForAll: member.previewDeleted,
  createdAt: toIso(member.previewCreatedAt),
});

// By hand, since `sort` sets aside a kilobyte for each call.
function listMemberIds({ userId, partnerId }) {
  if (!partnerId) return [userId];
  return userId < partnerId ? [userId, partnerId] : [partnerId, userId];
}

export const presentConversation = (member) => ({
  id: member.conversationId,
  revision: member.revision,
  memberIds: listMemberIds(member),
  partner: member.partnerName === null ? null : presentPartner(member),
  lastMessage: member.previewId ? presentPreview(member) : null,
  lastMessageAt: toIso(member.activeAt),
  lastSeq: member.lastSeq,
  readSeq: member.readSeq,
  clearedSeq: member.clearedSeq,
  partnerReadSeq: member.partnerReadSeq,
  unreadCount: member.unreadCount,
  muted: member.muted,
  blocked: member.hasBlocked,
  isRequest: member.areStrangers && member.sentCount < member.lastSeq,
});
