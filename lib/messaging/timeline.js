import { MINUTE } from '../../domain/time.js';

const RUN_GAP = 5 * MINUTE;

// A thread is laid out again for every page and receipt, but each date is read once.
const moments = new WeakMap();

function momentOf(message) {
  if (!moments.has(message)) {
    const date = new Date(message.createdAt);
    moments.set(message, { time: date.getTime(), day: date.toDateString() });
  }
  return moments.get(message);
}

const timeOf = (message) => momentOf(message).time;

function pendingStatus({ refusal, isStuck }) {
  if (refusal) return 'refused';
  return isStuck ? 'stuck' : 'sending';
}

/** The stored messages, then those in the outbox, whatever the phone's clock says. */
function withPending(messages, pending, userId) {
  if (pending.length === 0) return messages;
  const stored = new Set(messages.map(({ clientId }) => clientId));
  const notBefore = messages.length > 0 ? timeOf(messages.at(-1)) : 0;
  const quoteOf = (id) =>
    messages.find((message) => message.id === id && message.text) ?? { id };
  const waiting = pending
    .filter(({ clientId }) => !stored.has(clientId))
    .map((item) => ({
      ...item,
      senderId: userId,
      createdAt: Math.max(item.createdAt, notBefore),
      replyTo: item.replyToId ? quoteOf(item.replyToId) : null,
      status: pendingStatus(item),
    }));
  return [...messages, ...waiting];
}

/**
 * A conversation's rows, oldest first. `unread` is the range `{ after, upTo }` of
 * numbers that were unread when it was opened.
 */
export function buildTimeline({
  messages,
  pending,
  userId,
  partnerReadSeq,
  unread,
}) {
  const firstUnread = messages.find(
    ({ seq, senderId }) =>
      senderId !== userId && seq > unread?.after && seq <= unread.upTo
  );

  return withPending(messages, pending, userId).map((message, index, all) => {
    const previous = all[index - 1];
    const isMine = message.senderId === userId;
    const startsDay =
      !previous || momentOf(previous).day !== momentOf(message).day;
    const stored = message.seq <= partnerReadSeq ? 'read' : 'sent';
    return {
      // A message keeps its row when it is acknowledged.
      key: isMine ? `own ${message.clientId}` : message.id,
      message,
      isMine,
      status: isMine ? (message.status ?? stored) : null,
      startsDay,
      startsUnread: message === firstUnread,
      startsRun:
        startsDay ||
        previous.senderId !== message.senderId ||
        timeOf(message) - timeOf(previous) > RUN_GAP,
    };
  });
}

/** The conversations to list, latest first, each with its last unsent message. */
export function buildInbox(conversations, outbox) {
  const unsent = new Map(outbox.map((item) => [item.conversationId, item]));
  return Object.values(conversations)
    .map((conversation) => {
      const pending = unsent.get(conversation.id);
      return {
        id: conversation.id,
        conversation,
        pending: pending && { ...pending, status: pendingStatus(pending) },
        activeAt: Math.max(
          Date.parse(conversation.lastMessageAt) || 0,
          pending?.createdAt ?? 0
        ),
      };
    })
    .filter(({ activeAt }) => activeAt > 0)
    .sort((a, b) => b.activeAt - a.activeAt);
}
