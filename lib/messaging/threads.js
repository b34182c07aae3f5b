// A thread is the newest messages of a conversation, oldest first. `revision` is
// the conversation's at the last fetch, and `lastSeq` the newest number with no gap.

export const NEVER_FETCHED = -1;

export const emptyThread = {
  messages: [],
  hasOlder: true,
  lastSeq: 0,
  revision: NEVER_FETCHED,
};

/** Both lists in the server's order. A deletion is never undone by an older copy. */
export function mergeMessages(held, incoming) {
  const deleted = held.filter(({ deletedForAll }) => deletedForAll);
  // Of a message's copies, the first in this list stays.
  return [...deleted, ...incoming, ...held]
    .sort((a, b) => a.seq - b.seq)
    .filter(({ seq }, index, sorted) => seq !== sorted[index - 1]?.seq);
}

const erased = (message) => ({
  ...message,
  deletedForAll: true,
  text: '',
  replyTo: null,
  bookingId: null,
  bookingStart: null,
});

const withoutQuote = (message) => ({
  ...message,
  replyTo: { id: message.replyTo.id, seq: null, senderId: null, text: '' },
});

/** Applies every deletion known so far, so that events may arrive in any order. */
export function applyDeletions(thread, conversation, removed) {
  const isGone = ({ id, seq, senderId }) =>
    removed[id] === 'me' ||
    seq <= (conversation?.clearedSeq ?? 0) ||
    conversation?.memberIds.includes(senderId) === false;

  const messages = thread.messages
    .filter((message) => !isGone(message))
    .map((message) => {
      const { id, deletedForAll, replyTo } = message;
      if (removed[id] && !deletedForAll) return erased(message);
      const hasLostQuote =
        replyTo?.seq && (removed[replyTo.id] || isGone(replyTo));
      return hasLostQuote ? withoutQuote(message) : message;
    });

  const isSame =
    messages.length === thread.messages.length &&
    messages.every((message, index) => message === thread.messages[index]);
  return isSame ? thread : { ...thread, messages };
}

export const trimThread = (thread, length) =>
  thread.messages.length > length
    ? { ...thread, messages: thread.messages.slice(-length), hasOlder: true }
    : thread;
