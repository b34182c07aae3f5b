import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { api } from '@/lib/api';
import {
  accountHasUnsentWork,
  createAccountStore,
} from '@/stores/accountStore';
import { restoreSavedStores } from '@/stores/savedStore';
import { beginSession, endSession, useSession } from '@/stores/session';
import { fakeServer, refusal } from '../support/fakeServer';

const useDraft = createAccountStore('draft', () => ({ text: '' }), {
  keepOnExpiry: true,
  hasUnsentWork: ({ text }) => text !== '',
});
const useRecent = createAccountStore('recent', () => ({ text: '' }));
const signInAs = (id) => beginSession({ token: `token-${id}`, user: { id } });
const texts = () => [useDraft.getState().text, useRecent.getState().text];
const disk = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(async () => {
  await signInAs('amna');
  useDraft.setState({ text: 'half a review' });
  useRecent.setState({ text: 'calculus' });
});

test('a 401 ends the session, and drafts wait for the same account', async () => {
  fakeServer({ 'GET /me': refusal(401, 'signed_out') });
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().user).toBeNull();

  await restoreSavedStores();
  await signInAs('amna');
  expect(texts()).toEqual(['half a review', '']);
});

test('another account never sees the drafts of an expired session', async () => {
  await endSession({ expired: true });
  await signInAs('omar');
  expect(texts()).toEqual(['', '']);
  expect(await disk()).not.toMatch(/review|amna/);
});

test('signing out erases even a store that no screen has loaded', async () => {
  useDraft.setState({ text: '' });
  expect(accountHasUnsentWork()).toBe(false);
  const unloaded = { state: { text: 'unsent', holdsUnsentWork: true } };
  await AsyncStorage.setItem(
    `${STORAGE_KEYS.keptData}unloaded`,
    JSON.stringify(unloaded)
  );
  await restoreSavedStores();
  expect(accountHasUnsentWork()).toBe(true);

  await endSession();
  expect(await disk()).not.toMatch(/unsent|calculus|amna/);
});

test('a late 401 of an earlier session leaves the next one alone', async () => {
  fakeServer({
    'GET /me': () => signInAs('omar').then(() => refusal(401, 'signed_out')),
  });
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().user).toEqual({ id: 'omar' });
});
