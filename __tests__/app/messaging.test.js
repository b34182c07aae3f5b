import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { useSavedChats } from '@/stores/chat';
import {
  act,
  answerDialog,
  fireEvent,
  listOf,
  openApp,
  screen,
  setOnline,
  waitFor,
} from '../support';

// Phones bundle its source. In the CommonJS build, Babel misses some of its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable')
);

const message = (seq, senderId, text, more) => ({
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

function chatOf(messages, more) {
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

let socket;
const receive = (frame) =>
  act(async () => socket.onmessage({ data: JSON.stringify(frame) }));
const connect = () => act(async () => socket.onopen());
const sent = (type) => socket.sent.filter((frame) => frame.type === type);

beforeEach(() => {
  AppState.currentState = 'active';
  global.WebSocket = function (_url, _protocols, { headers }) {
    const frames = [];
    const send = (json) => frames.push(JSON.parse(json));
    socket = { headers, sent: frames, send, close() {} };
    return socket;
  };
});

test('the list shows a request with its count, and sets the app’s badge', async () => {
  const answers = chatOf([message(1, 'badr', 'Hello')], { isRequest: true });
  await openApp('/messages', { answers });
  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  expect(screen.getByText('Request')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 unread message')).toBeOnTheScreen();
  expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(1);
  expect(socket.headers).toEqual({ Authorization: 'Bearer token' });
});

test('a long press on a row can delete the conversation', async () => {
  const answers = chatOf([message(1, 'badr', 'Hello')]);
  const app = await openApp('/messages', {
    answers: { ...answers, 'DELETE /conversations/c1': null },
  });
  fireEvent(await screen.findByText('Hello'), 'longPress');
  fireEvent.press(await screen.findByText('Delete conversation'));
  await answerDialog('Delete');
  expect(app.requests.map(({ route }) => route)).toContain(
    'DELETE /conversations/c1'
  );
});

test('denied notifications are explained', async () => {
  const denied = { granted: false };
  Notifications.getPermissionsAsync.mockResolvedValueOnce(denied);
  Notifications.requestPermissionsAsync.mockResolvedValueOnce(denied);
  await openApp('/messages', { answers: chatOf([message(1, 'badr', 'Hi')]) });
  expect(await screen.findByText(/no alerts/)).toBeOnTheScreen();
  expect(screen.getByText('Open settings')).toBeOnTheScreen();
});

test('a permission that is granted is not requested again', async () => {
  Notifications.requestPermissionsAsync.mockClear();
  const app = await openApp('/messages', {
    answers: chatOf([message(1, 'badr', 'Hi')]),
  });
  await waitFor(() =>
    expect(app.requests.map(({ route }) => route)).toContain(
      'PUT /me/push-token'
    )
  );
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('permission is not asked for before Messages is opened', async () => {
  Notifications.getPermissionsAsync.mockClear();
  await openApp('/profile', { answers: chatOf([message(1, 'badr', 'Hi')]) });
  await connect();
  expect(Notifications.getPermissionsAsync).not.toHaveBeenCalled();
});

test('an alert that launched the app opens its chat', async () => {
  const content = { data: { link: '/conversations/c1' } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  const app = await openApp('/', {
    answers: chatOf([message(1, 'badr', 'Hi')]),
  });
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  expect(app.pathname()).toBe('/conversations/c1');
  act(() => router.back());
  expect(app.pathname()).toBe('/explore');
});

test('a push is a banner that opens its chat, or a system alert in the background', async () => {
  const answers = chatOf([message(1, 'badr', 'Hello')]);
  const app = await openApp('/profile', { answers });
  await connect();
  const push = { title: 'Badr', body: 'Ping', link: '/conversations/c1' };
  await receive({ type: 'notification', ...push });
  fireEvent.press(screen.getByText('Ping'));
  await waitFor(() => expect(app.pathname()).toBe(push.link));
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

  AppState.currentState = 'background';
  await receive({ type: 'notification', ...push });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('a banner goes once its chat is read', async () => {
  const answers = chatOf([message(1, 'badr', 'Hello')]);
  const [unread] = answers['GET /conversations'].items;
  await openApp('/profile', { answers });
  await connect();
  const link = '/conversations/c1';
  await receive({ type: 'notification', title: 'Badr', body: 'Ping', link });
  await receive({ type: 'conversation', conversation: unread });
  expect(screen.getByText('Ping')).toBeOnTheScreen();

  await receive({
    type: 'conversation',
    conversation: { ...unread, unreadCount: 0 },
  });
  expect(screen.queryByText('Ping')).toBeNull();
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(link);
});

test('a banner is in the device’s language, whatever the account’s', async () => {
  await openApp('/profile', {
    language: 'ar',
    answers: chatOf([message(1, 'badr', 'Hello')]),
  });
  await connect();
  const en = { title: 'Badr', body: 'Wants to connect' };
  const ar = { title: 'Badr', body: 'يريد التواصل معك' };
  await receive({ type: 'notification', ...en, translations: { en, ar } });
  expect(screen.getByText(ar.body)).toBeOnTheScreen();
});

test('"Online" ages into last seen, and goes for good once presence is withdrawn', async () => {
  const lastSeenAt = new Date().toISOString();
  const partner = { id: 'badr', displayName: 'Badr Nouri', lastSeenAt };
  await openApp('/conversations/c1', {
    answers: chatOf([message(1, 'badr', 'Hello')], { partner }),
  });
  await connect();
  const seen = (time) =>
    receive({ type: 'presence', userId: 'badr', lastSeenAt: time });
  const pass = (seconds) =>
    act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  expect(await screen.findByText('Online')).toBeOnTheScreen();

  for (let step = 0; step < 14; step++) {
    await seen(lastSeenAt);
    await pass(5);
  }
  expect(screen.getByText(/^Last seen/)).toBeOnTheScreen();

  await seen(new Date().toISOString());
  expect(screen.getByText('Online')).toBeOnTheScreen();
  await seen(null);
  await pass(1);
  expect(screen.queryByText(/Online|Last seen/)).toBeNull();
  expect(useSavedChats.getState().presence).toEqual({ badr: null });
});

test('a conversation is read, sends with a mark, and disables Send offline', async () => {
  await openApp('/conversations/c1', {
    answers: chatOf([message(1, 'badr', 'Hello')]),
  });
  await connect();
  expect(await screen.findByText('1 unread message')).toBeOnTheScreen();
  expect(sent('read')).toEqual([
    { type: 'read', conversationId: 'c1', seq: 1 },
  ]);

  fireEvent.changeText(screen.getByLabelText('Message'), ' Hi ');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(screen.getByLabelText('Sending')).toBeOnTheScreen();
  const [{ text, clientId }] = sent('send');
  await receive({
    type: 'message',
    message: message(2, 'sara', text, { clientId }),
  });
  expect(screen.getByText('Hi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sent')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Message'), 'Again');
  await setOnline(false);
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('delete for everyone is offered for 48 hours', async () => {
  const createdAt = new Date(Date.now() - 49 * 3600_000).toISOString();
  await openApp('/conversations/c1', {
    answers: chatOf([
      message(1, 'sara', 'Old', { createdAt }),
      message(2, 'sara', 'New'),
    ]),
  });
  fireEvent(await screen.findByText('Old'), 'longPress');
  expect(screen.getByText('Delete for me')).toBeOnTheScreen();
  expect(screen.queryByText('Delete for everyone')).toBeNull();
  fireEvent(screen.getByText('New'), 'longPress');
  expect(screen.getByText('Delete for everyone')).toBeOnTheScreen();
});

test('Arabic text runs from the right in the English interface', async () => {
  const text = 'الشرح واضح في MATH 110!';
  await openApp('/conversations/c1', {
    answers: chatOf([message(1, 'badr', text)]),
  });
  expect(await screen.findByText(text)).toHaveStyle({
    writingDirection: 'rtl',
    direction: 'rtl',
  });
});

test('a deleted user’s conversation has no composer', async () => {
  await openApp('/conversations/c1', {
    language: 'ar',
    answers: chatOf([message(1, 'sara', 'Mine')], { partner: null }),
  });
  expect(await screen.findByText(/حُذف هذا الحساب/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('رسالة')).toBeNull();
});
