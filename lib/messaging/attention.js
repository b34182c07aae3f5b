import { SECOND } from '../../domain/time.js';
import { NEVER_FETCHED } from './threads.js';

const TYPING_EVERY = 3 * SECOND;

/** Tells the server what the user is looking at, has read, and is typing. */
export function createAttention({ getState, clock }, connection) {
  let openId = null;
  let isForeground = true;
  let toldSeq = 0;
  let typedAt = 0;
  const readOffline = new Map();

  const viewedId = () => (isForeground ? openId : null);

  // Only what has reached the screen counts as read.
  function markRead() {
    const conversationId = viewedId();
    const { conversations, threads } = getState();
    const conversation = conversations[conversationId];
    const { lastSeq: seq, revision } = threads[conversationId] ?? {};
    if (!conversation?.unreadCount || revision === NEVER_FETCHED) return;
    if (!(seq > Math.max(toldSeq, conversation.readSeq))) return;
    if (connection.send({ type: 'read', conversationId, seq })) toldSeq = seq;
    else readOffline.set(conversationId, seq);
  }

  function tell() {
    toldSeq = 0;
    for (const [conversationId, seq] of readOffline) {
      if (!connection.send({ type: 'read', conversationId, seq })) break;
      readOffline.delete(conversationId);
      if (conversationId === viewedId()) toldSeq = seq;
    }
    connection.send({ type: 'viewing', conversationId: viewedId() });
    markRead();
  }

  return {
    tell,
    markRead,
    openId: () => openId,

    open(id) {
      openId = id;
      tell();
    },

    // The next screen may open before the last one closes.
    close(id) {
      if (openId !== id) return;
      openId = null;
      tell();
    },

    setForeground(foreground) {
      isForeground = foreground;
      tell();
    },

    type(conversationId) {
      if (Math.abs(clock.now() - typedAt) < TYPING_EVERY) return;
      typedAt = clock.now();
      connection.send({ type: 'typing', conversationId });
    },

    endTyping: () => void (typedAt = 0),
  };
}
