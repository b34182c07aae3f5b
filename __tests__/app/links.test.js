import { router } from 'expo-router';
import { BackHandler } from 'react-native';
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

test('the system’s back leads from a linked page to its parents, and then out', async () => {
  const listeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  const isBackHandled = () =>
    act(async () => [...listeners].reverse().some((listener) => listener()));
  const app = await openApp('/me/password');

  for (const parent of ['/me/settings', '/profile', '/explore']) {
    expect(await isBackHandled()).toBe(true);
    expect(app.pathname()).toBe(parent);
  }
  expect(await isBackHandled()).toBe(false);
});
