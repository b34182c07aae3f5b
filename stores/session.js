import { STORAGE_KEYS } from '@/constants/storageKeys';
import { tokenVault } from '@/lib/storage/tokenVault';
import { createSavedStore, eraseSavedStores } from './savedStore';

/**
 * `ownerId` names the account whose kept data is on this device. `returnTo` is
 * the page to open after sign-in.
 */
export const useSession = createSavedStore(
  STORAGE_KEYS.session,
  () => ({
    token: null,
    sessionId: null,
    user: null,
    ownerId: null,
    returnTo: null,
    leftByChoice: false,
  }),
  ({ sessionId, user, ownerId }) => ({ sessionId, user, ownerId })
);

const endListeners = new Set();

/** Calls `listener({ expired })` when a session ends. Returns the unsubscriber. */
export function onSessionEnd(listener) {
  endListeners.add(listener);
  return () => endListeners.delete(listener);
}

export async function restoreSession() {
  const token = await tokenVault.read().catch(() => null);
  const { user } = useSession.getState();
  // The iOS keychain outlives an uninstall, and a backup holds no keychain.
  if (token && user) return useSession.setState({ token });
  useSession.setState({ token: null, user: null });
  // Another tab may have saved its lists while this one was signing out.
  eraseSavedStores(STORAGE_KEYS.sessionData);
}

export async function beginSession({ token, sessionId, user }) {
  const { ownerId } = useSession.getState();
  if (ownerId !== user.id) eraseSavedStores(STORAGE_KEYS.keptData);
  if (ownerId && ownerId !== user.id) useSession.setState({ returnTo: null });
  await tokenVault.write(token);
  useSession.setState({
    token,
    sessionId,
    user,
    ownerId: user.id,
    leftByChoice: false,
  });
}

/** Ignores an answer that arrives after its account has left. */
export function setSessionUser(user) {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

export async function endSession({ expired = false } = {}) {
  useSession.setState({
    token: null,
    sessionId: null,
    user: null,
    leftByChoice: !expired,
  });
  for (const listener of endListeners) listener({ expired });
  eraseSavedStores(STORAGE_KEYS.sessionData);
  if (!expired) {
    eraseSavedStores(STORAGE_KEYS.keptData);
    useSession.setState({ ownerId: null, returnTo: null });
  }
  await tokenVault.erase();
}
