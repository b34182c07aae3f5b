import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { act, renderRouter, waitFor } from 'expo-router/testing-library';
import { Alert, I18nManager } from 'react-native';
import { beginSession } from '@/stores/session';
import { setLanguage } from '@/stores/settings';
import { fakeServer } from './fakeServer';
import { student } from './people';
import { watchForStrayText } from './strayText';

export {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
export { fakeServer, listOf, refusal } from './fakeServer';
export { student, university } from './people';

const META = {
  demo: false,
  mail: true,
  assistant: true,
  purchases: true,
  contactEmail: 'help@example.test',
};

/**
 * Launches the whole app at `url`, signed in as `student` with the fields of
 * `user` (null: signed out), against a fake server. Timers are fake.
 */
export async function openApp(
  url,
  { user = {}, answers, language = 'en' } = {}
) {
  const me = user && { ...student, ...user };
  const requests = fakeServer({ 'GET /meta': META, 'GET /me': me, ...answers });
  setLanguage(language);
  I18nManager.forceRTL(language === 'ar');
  if (me)
    await beginSession({ token: 'token', sessionId: 'session', user: me });

  const app = renderRouter('./app', { initialUrl: url });
  watchForStrayText(app);
  await act(() => jest.advanceTimersByTimeAsync(50));
  return { requests, pathname: app.getPathname, unmount: app.unmount };
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const setOnline = (online) =>
  act(async () => onlineManager.setOnline(online));

/** Presses a button of the dialog that `confirm` opened. */
export async function answerDialog(label) {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  const [, , buttons] = Alert.alert.mock.lastCall;
  Alert.alert.mockClear();
  await act(async () => buttons.find(({ text }) => text === label).onPress());
}
