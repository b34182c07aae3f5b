import { i18n } from '@/lib/i18n';
import { onServerEvent } from './serverEvents';
import { systemAlerts } from './systemAlerts';

const LOCAL_TOKEN = 'local';

/** A `notification` frame in this device's language, which may not be the account's. */
export const alertOf = (frame) => ({
  ...frame,
  ...frame.translations?.[i18n.language],
});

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
      onServerEvent('notification', (frame) => handle(alertOf(frame))),
      systemAlerts.onReceive(handle),
    ];
    return () => endings.forEach((end) => end());
  },
};
