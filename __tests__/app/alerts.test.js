import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { act, fireEvent, openApp, screen, waitFor } from '../support';
import { chatOf, connect, message, receive } from '../support/chat';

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
