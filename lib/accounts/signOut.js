import { onConnectivityChange } from '@/lib/query/connectivity';
import { endSession, useSession } from '@/stores/session';
import { revokeToken } from './service';

// The token waits in memory only, since nothing of the account may stay on disk.
function revokeWhenOnline(token) {
  revokeToken(token).catch((error) => {
    if (!error.isTemporary) return;
    const stopWaiting = onConnectivityChange((isOnline) => {
      if (!isOnline) return;
      stopWaiting();
      revokeWhenOnline(token);
    });
  });
}

/** Clears this device at once, whether or not the server can be told. */
export function signOut() {
  revokeWhenOnline(useSession.getState().token);
  return endSession();
}
