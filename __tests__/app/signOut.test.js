import AsyncStorage from '@react-native-async-storage/async-storage';
import { signOut } from '@/lib/accounts/signOut';
import { useLeftSessions } from '@/stores/leftSessions';
import { beginSession } from '@/stores/session';
import {
  fakeServer,
  openApp,
  refusal,
  setOnline,
  student,
  waitFor,
} from '../support';

const REVOKE = 'DELETE /auth/sessions/left';
const expectNoneLeft = () =>
  waitFor(() => expect(useLeftSessions.getState().ids).toEqual([]));

beforeEach(async () => {
  await beginSession({ token: 'secret', sessionId: 'left', user: student });
  fakeServer({ 'POST /auth/signout': refusal(0) });
  await signOut();
});

test('an offline sign-out leaves no token on disk, and is completed at the next launch', async () => {
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(disk)).not.toContain('secret');

  const { requests } = await openApp('/sign-in', {
    user: null,
    answers: { [REVOKE]: null },
  });
  await expectNoneLeft();
  expect(requests.map(({ route }) => route)).toContain(REVOKE);
});

test('after a launch with no network, it is completed on reconnecting', async () => {
  await openApp('/sign-in', { user: null, answers: { [REVOKE]: refusal(0) } });
  await setOnline(false);
  expect(useLeftSessions.getState().ids).toEqual(['left']);

  fakeServer({ [REVOKE]: null });
  await setOnline(true);
  await expectNoneLeft();
});
