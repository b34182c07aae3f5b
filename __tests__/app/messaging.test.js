import * as Notifications from 'expo-notifications';
import { useSavedChats } from '@/stores/chat';
import {
  act,
  answerDialog,
  fireEvent,
  openApp,
  screen,
  setOnline,
} from '../support';
import {
  chatOf,
  connect,
  message,
  receive,
  sent,
  socket,
} from '../support/chat';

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

test('a suspended account is told why it has no chats', async () => {
  await openApp('/messages', { user: { suspended: true } });
  expect(
    await screen.findByText('Your account is suspended.')
  ).toBeOnTheScreen();
});
