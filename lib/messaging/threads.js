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
  if (incoming.length === 0) return held;
  // Only the stretch that `incoming` covers is sorted again.
  const seqs = incoming.map(({ seq }) => seq);
  const [lowest, highest] = [Math.min(...seqs), Math.max(...seqs)];
  const before = held.filter(({ seq }) => seq < lowest);
  const after = held.filter(({ seq }) => seq > highest);
  const between = held.slice(before.length, held.length - after.length);

  const bySeq = new Map(between.map((message) => [message.seq, message]));
  for (const message of incoming) {
    if (!bySeq.get(message.seq)?.deletedForAll) bySeq.set(message.seq, message);
  }
  const merged = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  return before.concat(merged, after);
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
