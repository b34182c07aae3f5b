import { hash } from 'node:crypto';
import { ApiError, notFound } from '#server/support/errors.js';
import { newId } from '#server/support/ids.js';
import { announce } from './live.js';
import { canReachPartner } from './present.js';

const MAX_UNANSWERED = 20;

export const messageIdOf = (senderId, clientId) =>
  hash('sha256', `${senderId} ${clientId}`).slice(0, 20);

export const connectionsOnly = () =>
  new ApiError(
    403,
    'connections_only',
    'This person takes messages from connections only.'
  );

function checkMayWrite({ config }, me) {
  // One answer for every cause, so that a block does not show.
  if (!canReachPartner(me)) {
    throw new ApiError(403, 'cannot_message', 'You can’t message this person.');
  }
  const isUninvited = me.areStrangers && me.sentCount === me.lastSeq;
  if (!isUninvited) return;
  if (me.partnerPolicy === 'connections') throw connectionsOnly();
  if (config.rateLimits && me.sentCount >= MAX_UNANSWERED) {
    throw new ApiError(
      429,
      'awaiting_answer',
      'Wait for an answer before you send more.'
    );
  }
}

/** Numbers a message and adds it to both copies of the conversation. */
export function append(batch, me, partner, fields, details) {
  const { conversationId, userId } = me;
  const message = {
    replyToId: null,
    bookingId: null,
    bookingStart: null,
    ...fields,
    conversationId,
    seq: me.lastSeq + 1,
    senderId: userId,
    deletedForAll: 0,
    createdAt: batch.tx.clock.now(),
  };
  const shared = {
    lastSeq: message.seq,
    activeAt: message.createdAt,
    areStrangers: me.areStrangers && partner.sentCount === 0,
    previewSeq: message.seq,
    previewId: message.id,
    previewSenderId: userId,
    previewText: message.text,
    previewBookingId: message.bookingId,
    previewDeleted: 0,
    previewCreatedAt: message.createdAt,
  };
  batch.add(message);
  batch.change(me, shared);
  batch.change(partner, shared);
  me.sentCount += 1;
  partner.unreadCount += 1;
  announce(
    batch.tx,
    conversationId,
    [partner.userId, userId],
    { messageId: message.id, countedId: partner.userId, ...details },
    { message, members: [partner, me] }
  );
}

// The process that stored it may have died before anyone heard of it.
function announceAgain({ tx }, me, message) {
  if (message.conversationId !== me.conversationId) {
    throw new ApiError(
      409,
      'client_id_used',
      'That clientId belongs to a message in another conversation.'
    );
  }
  announce(tx, me.conversationId, [me.partnerId, me.userId], {
    messageId: message.id,
    countedId: me.partnerId,
    isRepeat: true,
    retriedBy: me.userId,
  });
}

/** The write for a `send` frame. */
export function sendWrite(userId, frame) {
  const { conversationId, text, clientId = newId() } = frame;
  const replyToId = frame.replyToId ?? null;
  const id = messageIdOf(userId, clientId);

  function apply(batch, me, partner) {
    const stored = batch.messages.get(id);
    if (stored) return announceAgain(batch, me, stored);

    checkMayWrite(batch.tx, me);
    const quoted = batch.messages.get(replyToId);
    if (replyToId && quoted?.conversationId !== conversationId)
      throw notFound();

    const wantsAlert = me.partnerWantsPushes && !partner.muted;
    append(
      batch,
      me,
      partner,
      { id, clientId, text, replyToId, quoted },
      { alertId: wantsAlert ? partner.userId : undefined }
    );
  }

  return {
    userId,
    conversationId,
    messageIds: replyToId ? [id, replyToId] : [id],
    apply,
  };
}
