import {
  addLeftSession,
  forgetLeftSession,
  useLeftSessions,
} from '@/stores/leftSessions';
import { endSession, useSession } from '@/stores/session';
import { revokeSession, revokeToken } from './service';

// After any failure the id stays, for the next launch or reconnection.
const forgetOnceRevoked = (id, revoking) =>
  revoking.then(
    () => forgetLeftSession(id),
    () => {}
  );

/** Clears this device at once, whether or not the server can be told. */
export function signOut() {
  const { token, sessionId } = useSession.getState();
  addLeftSession(sessionId);
  forgetOnceRevoked(sessionId, revokeToken(token));
  return endSession();
}

/** Tells the server of the sign-outs that it missed. */
export function revokeLeftSessions() {
  for (const id of useLeftSessions.getState().ids)
    forgetOnceRevoked(id, revokeSession(id));
}
