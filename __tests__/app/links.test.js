import { router } from 'expo-router';
import { act, fireEvent, openApp, screen } from '../support';

test('a double tap on a link opens its page once', async () => {
  const app = await openApp('/me/settings');
  const link = await screen.findByRole('link', { name: 'Change password' });
  await act(async () => {
    fireEvent.press(link);
    fireEvent.press(link);
  });
  expect(app.pathname()).toBe('/me/password');

  await act(async () => router.back());
  expect(app.pathname()).toBe('/me/settings');
});
