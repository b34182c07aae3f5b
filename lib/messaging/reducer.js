import { latestThreads } from './cache.js';
import { pick, without } from './records.js';
import {
  applyDeletions,
  emptyThread,
  mergeMessages,
  NEVER_FETCHED,
} from './threads.js';

export const initialState = {
  isConnected: false,
  isCaughtUp: false,
  conversations: {},
  threads: {},
  isListed: false,
  nextCursor: null,
  unreadTotal: 0,
  /** Counts `unread` frames, to tell whether a fetched total is still the newest. */
  unreadFrames: 0,
  /** Message id to `me` or `everyone`, for the deletions heard of in this run. */
  removed: {},
  /** User id to when they were last seen, or to null if that may not be shown. */
  presence: {},
  typing: {},
};

function withThread(state, id, thread) {
  const tidy = applyDeletions(thread, state.conversations[id], state.removed);
  if (tidy === state.threads[id]) return state;
  return { ...state, threads: { ...state.threads, [id]: tidy } };
}

function withPresence(state, { userId, lastSeenAt }) {
  const known = state.presence[userId];
  if (known === lastSeenAt || (lastSeenAt && known > lastSeenAt)) return state;
  return { ...state, presence: { ...state.presence, [userId]: lastSeenAt } };
}

function withConversation(state, conversation) {
  const { id, revision, partner } = conversation;
  if (state.conversations[id]?.revision > revision) return state;
  let next = {
    ...state,
    conversations: { ...state.conversations, [id]: conversation },
  };
  if (partner) next = withPresence(next, { ...partner, userId: partner.id });
  return next.threads[id] ? withThread(next, id, next.threads[id]) : next;
}

// Server frames are actions too, under their own type.
const REDUCERS = {
  conversation: (state, { conversation }) =>
    withConversation(state, conversation),

  presence: withPresence,

  unread: (state, { total }) => ({
    ...state,
    unreadTotal: total,
    unreadFrames: state.unreadFrames + 1,
  }),

  message(state, { message }) {
    if (message.hidden) return state;
    const id = message.conversationId;
    const thread = state.threads[id] ?? emptyThread;
    const isNext =
      message.seq === thread.lastSeq + 1 || thread.revision === NEVER_FETCHED;
    const typing =
      state.typing[id] === message.senderId
        ? without(state.typing, id)
        : state.typing;
    return withThread({ ...state, typing }, id, {
      ...thread,
      messages: mergeMessages(thread.messages, [message]),
      lastSeq: isNext ? Math.max(thread.lastSeq, message.seq) : thread.lastSeq,
    });
  },

  message_deleted(state, { conversationId: id, messageId, for: scope }) {
    if (state.removed[messageId] === 'me') return state;
    const next = {
      ...state,
      removed: { ...state.removed, [messageId]: scope },
    };
    return next.threads[id] ? withThread(next, id, next.threads[id]) : next;
  },

  typing: (state, { conversationId, userId }) => ({
    ...state,
    typing: { ...state.typing, [conversationId]: userId },
  }),

  typingEnded: (state, { id }) => ({
    ...state,
    typing: without(state.typing, id),
  }),

  connectionChanged: (state, { isConnected }) => ({
    ...state,
    isConnected,
    isCaughtUp: false,
  }),

  caughtUp: (state) => ({ ...state, isCaughtUp: state.isConnected }),

  /** `before` is the state when the request left. */
  listFetched(state, { page, before, isFirstPage }) {
    const isKept = (id) =>
      !isFirstPage ||
      id in state.threads ||
      state.conversations[id] !== before.conversations[id];
    const isNewest = state.unreadFrames === before.unreadFrames;
    return page.items.reduce(withConversation, {
      ...state,
      conversations: pick(state.conversations, isKept),
      isListed: true,
      nextCursor: page.nextCursor,
      unreadTotal: isNewest ? page.unreadTotal : state.unreadTotal,
    });
  },

  threadWanted: (state, { id }) =>
    withThread(state, id, state.threads[id] ?? emptyThread),

  /** Replaces the thread, except for what came live after the server's answer. */
  threadFetched(state, { conversation, messages, hasOlder }) {
    const { id, revision, lastSeq } = conversation;
    const { messages: held } = state.threads[id] ?? emptyThread;
    const newer = held.filter(({ seq }) => seq > lastSeq);
    const unbroken = newer.filter(
      ({ seq }, index) => seq === lastSeq + index + 1
    );
    return withThread(withConversation(state, conversation), id, {
      messages: mergeMessages(newer, messages),
      hasOlder,
      revision,
      lastSeq: lastSeq + unbroken.length,
    });
  },

  /** `messages` are newest first, and all older than those held. */
  olderFetched(state, { id, messages, hasOlder }) {
    const thread = state.threads[id];
    return withThread(state, id, {
      ...thread,
      messages: [...messages].reverse().concat(thread.messages),
      hasOlder,
    });
  },

  threadMissing: (state, { id }) => ({
    ...state,
    conversations: without(state.conversations, id),
    threads: without(state.threads, id),
  }),

  /** Keeps the end of the latest threads, and all of those in `keep`. */
  trimmed: (state, { keep }) => ({
    ...state,
    threads: {
      ...latestThreads(state),
      ...pick(state.threads, (id) => keep.includes(id)),
    },
  }),
};

export const reduce = (state, action) =>
  REDUCERS[action.type]?.(state, action) ?? state;
