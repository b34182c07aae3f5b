import { SECOND } from '../../domain/time.js';
import { createAttention } from './attention.js';
import { toSaved } from './cache.js';
import { createCatchUp } from './catchUp.js';
import { createConnection } from './connection.js';
import { createOutbox } from './outbox.js';
import { initialState, reduce } from './reducer.js';
import { createTimer } from './timer.js';

const SAVE_DELAY = SECOND / 2;
const TYPING_SHOWN_FOR = 5 * SECOND;

/**
 * All of chat for one signed-in account, with no React and no device in it.
 * `stores` are zustand stores: `live` for the screens, `saved` and `outbox` on disk.
 * `onEvent` gets every frame, `connected` after a gap, and `disconnected`.
 */
export function createChatClient({ api, stores, onEvent, ...device }) {
  const { clock } = device;
  const { getState } = stores.live;
  const saving = createTimer(clock);
  const typingTimers = new Map();
  let isRunning = true;
  let isOnline = false;
  let gaps = 0;

  const connection = createConnection(device, { onOpen, onFrame, onClose });
  const outbox = createOutbox({ ...device, store: stores.outbox }, connection);
  const attention = createAttention({ getState, clock }, connection);
  const catchUp = createCatchUp({ api, getState, dispatch });

  function save() {
    saving.cancel();
    stores.saved.setState(toSaved(getState(), outbox.conversationIds()));
  }

  function dispatch(action) {
    const state = reduce(getState(), action);
    if (!isRunning || state === getState()) return;
    stores.live.setState(state, true);
    attention.markRead();
    const isHeartbeat = action.type === 'presence' && action.lastSeenAt;
    if (!isHeartbeat && !saving.isSet()) saving.set(SAVE_DELAY, save);
  }

  const refresh = () =>
    catchUp.everything([attention.openId(), ...outbox.conversationIds()]);

  // A failed catch-up starts over with the next socket.
  const startOver = () => getState().isConnected && connection.drop();

  function recover() {
    const gap = ++gaps;
    refresh().then(() => {
      if (gap !== gaps) return;
      connection.resetBackoff();
      dispatch({ type: 'caughtUp' });
    }, startOver);
    onEvent({ type: 'connected' });
  }

  function onOpen() {
    outbox.resume();
    attention.tell();
    dispatch({ type: 'connectionChanged', isConnected: true });
    recover();
  }

  function onClose({ code, wasOpen }) {
    if (!isRunning) return;
    dispatch({ type: 'connectionChanged', isConnected: false });
    outbox.interrupt();
    onEvent({ type: 'disconnected', code });
    // A refused handshake hides its reason; over HTTP a dead session shows.
    if (isOnline && !wasOpen) refresh().catch(startOver);
  }

  const REACTIONS = {
    resync: recover,
    error: outbox.fail,

    message({ message: { conversationId: id, clientId, seq, hidden } }) {
      if (clientId !== undefined) outbox.acknowledge(clientId);
      const hasGap = !hidden && getState().threads[id].lastSeq < seq;
      if (hasGap) catchUp.thread(id).catch(startOver);
    },

    typing({ conversationId: id }) {
      if (!typingTimers.has(id)) typingTimers.set(id, createTimer(clock));
      typingTimers
        .get(id)
        .set(TYPING_SHOWN_FOR, () => dispatch({ type: 'typingEnded', id }));
    },
  };

  function onFrame(frame) {
    dispatch(frame);
    REACTIONS[frame.type]?.(frame);
    onEvent(frame);
  }

  // The socket brings a change's result; without one it is fetched.
  async function change(request) {
    await request;
    if (!getState().isConnected) await refresh();
  }

  stores.live.setState({ ...initialState, ...stores.saved.getState() }, true);

  return {
    refresh,
    loadThread: catchUp.thread,
    loadOlder: catchUp.older,
    loadMoreConversations: catchUp.moreConversations,
    open: attention.open,
    close: attention.close,
    type: attention.type,

    send(conversationId, text, replyToId) {
      attention.endTyping();
      outbox.add({ conversationId, text, replyToId });
    },

    retry(clientId) {
      outbox.retry(clientId);
      connection.connect();
      if (!isOnline) outbox.interrupt();
    },

    discard: (clientId) => outbox.discard((item) => item.clientId === clientId),

    async openWith(userId) {
      const conversation = await api.post('/conversations', { userId });
      dispatch({ type: 'conversation', conversation });
      return conversation;
    },

    deleteMessage: (id, scope) =>
      change(api.delete(`/messages/${id}`, { params: { for: scope } })),

    async deleteConversation(id) {
      await change(api.delete(`/conversations/${id}`));
      outbox.discard((item) => item.conversationId === id);
    },

    setMuted: (id, muted) =>
      change(api[muted ? 'put' : 'delete'](`/conversations/${id}/mute`)),

    setOnline(online) {
      isOnline = online;
      connection.setEnabled(online);
      if (!online) outbox.interrupt();
    },

    setForeground(foreground) {
      connection.setForeground(foreground);
      attention.setForeground(foreground);
      if (!foreground) save();
    },

    stop() {
      isRunning = false;
      connection.setEnabled(false);
      outbox.stop();
      [saving, ...typingTimers.values()].forEach((timer) => timer.cancel());
      stores.live.setState(initialState, true);
    },
  };
}
