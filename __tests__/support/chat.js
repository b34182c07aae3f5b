import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { listOf } from './fakeServer';

// Phones bundle its source. In the CommonJS build, Babel misses some of its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable')
);

export const message = (seq, senderId, text, more) => ({
  id: `m${seq}`,
  conversationId: 'c1',
  seq,
  senderId,
  clientId: senderId === 'sara' ? `own${seq}` : undefined,
  text,
  replyTo: null,
  deletedForAll: false,
  createdAt: new Date().toISOString(),
  ...more,
});

export function chatOf(messages, more) {
  const lastMessage = messages.at(-1);
  const conversation = {
    id: 'c1',
    revision: 1,
    memberIds: ['badr', 'sara'],
    partner: { id: 'badr', displayName: 'Badr Nouri', lastSeenAt: null },
    lastMessage,
    lastMessageAt: lastMessage.createdAt,
    lastSeq: lastMessage.seq,
    readSeq: 0,
    clearedSeq: 0,
    partnerReadSeq: 0,
    unreadCount: 1,
    ...more,
  };
  return {
    'GET /conversations': { ...listOf([conversation]), unreadTotal: 1 },
    'GET /conversations/c1/messages': {
      ...listOf([...messages].reverse()),
      conversation,
    },
    'PUT /me/push-token': null,
  };
}

/** The socket that the app opened last. */
export let socket;
export const receive = (frame) =>
  act(async () => socket.onmessage({ data: JSON.stringify(frame) }));
export const connect = () => act(async () => socket.onopen());
export const sent = (type) =>
  socket.sent.filter((frame) => frame.type === type);

beforeEach(() => {
  AppState.currentState = 'active';
  global.WebSocket = function (_url, _protocols, { headers }) {
    const frames = [];
    const send = (json) => frames.push(JSON.parse(json));
    socket = { headers, sent: frames, send, close() {} };
    return socket;
  };
});
