import * as Notifications from 'expo-notifications';
import { useAlertPermission } from '@/stores/alerts';
import { act, openApp, screen, waitFor } from '../support';
import { chatOf, message } from '../support/chat';

const answers = chatOf([message(1, 'badr', 'Hi')]);

test('the notice of denied alerts does not wait for the server', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({
    granted: false,
  });
  await openApp('/messages', {
    answers: { ...answers, 'PUT /me/push-token': () => new Promise(() => {}) },
  });
  expect(await screen.findByText(/no alerts/)).toBeOnTheScreen();
});

test('an earlier denial shows before the system answers, and goes once alerts are allowed', async () => {
  let answer;
  Notifications.getPermissionsAsync.mockReturnValueOnce(
    new Promise((resolve) => (answer = resolve))
  );
  await openApp('/messages', { answers });
  act(() => useAlertPermission.setState({ isDenied: true }));
  expect(screen.getByText(/no alerts/)).toBeOnTheScreen();

  await act(async () => answer({ granted: true }));
  await waitFor(() => expect(screen.queryByText(/no alerts/)).toBeNull());
});
