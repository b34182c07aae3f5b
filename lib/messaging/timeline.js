import { MINUTE } from '../../domain/time.js';

const RUN_GAP = 5 * MINUTE;

// Every page and receipt lays the whole thread out again, and parsing its dates
// would be most of that work. An entry here lasts as long as its message.
const parsedDates = new WeakMap();

/** When a message was sent: `time` in milliseconds, on the device's calendar `day`. */
function sentAt(message) {
  if (!parsedDates.has(message)) {
    const date = new Date(message.createdAt);
    parsedDates.set(message, {
      time: date.getTime(),
      day: date.toDateString(),
    });
  }
  return parsedDates.get(message);
}

const isSameDay = (a, b) => sentAt(a).day === sentAt(b).day;

/** A run is one sender's messages in quick succession, which are drawn together. */
const continuesRun = (previous, message) =>
  previous.senderId === message.senderId &&
  sentAt(message).time - sentAt(previous).time <= RUN_GAP;

function pendingStatus({ refusal, isStuck }) {
  if (refusal) return 'refused';
  return isStuck ? 'stuck' : 'sending';
}

/** The stored messages, then those in the outbox, whatever the phone's clock says. */
function withPending(messages, pending, userId) {
  if (pending.length === 0) return messages;
  const stored = new Set(messages.map(({ clientId }) => clientId));
  const notBefore = messages.length > 0 ? sentAt(messages.at(-1)).time : 0;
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
    const startsDay = !previous || !isSameDay(previous, message);
    const stored = message.seq <= partnerReadSeq ? 'read' : 'sent';
    return {
      // A message keeps its row when it is acknowledged.
      key: isMine ? `own ${message.clientId}` : message.id,
      message,
      isMine,
      status: isMine ? (message.status ?? stored) : null,
      startsDay,
      startsUnread: message === firstUnread,
      startsRun: startsDay || !continuesRun(previous, message),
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
