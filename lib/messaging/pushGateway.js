import { onServerEvent } from './serverEvents';
import { systemAlerts } from './systemAlerts';

const LOCAL_TOKEN = 'local';

/**
 * The `PushGateway` without a vendor: pushes arrive over the app's own socket, so
 * a closed app is not woken. A vendor's version would give its own token.
 */
export const pushGateway = {
  /** Asks for permission. Resolves to this device's token, or null if denied. */
  register: async () => ((await systemAlerts.ask()) ? LOCAL_TOKEN : null),

  /** Calls `handle({ title, body, link })` for each push. Returns the unsubscriber. */
  onReceive(handle) {
    const endings = [
      onServerEvent('notification', handle),
      systemAlerts.onReceive(handle),
    ];
    return () => endings.forEach((end) => end());
  },
};
