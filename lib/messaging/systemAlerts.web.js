const shown = new Map();
let handlePress = null;

// Browsers offer notifications only over HTTPS, and phones' browsers hardly at all.
const { Notification } = window;

export const systemAlerts = {
  isAllowed: async () => Notification?.permission === 'granted',

  ask: async () => (await Notification?.requestPermission()) === 'granted',

  async show(alert) {
    const { title, body, link } = alert;
    const notification = new Notification(title, { body, tag: link });
    shown.set(link, notification);
    notification.onclick = () => {
      window.focus();
      handlePress?.(alert);
    };
  },

  // A page receives nothing but its own socket's frames.
  onReceive: () => () => {},

  onPress(handle) {
    handlePress = handle;
    return () => (handlePress = null);
  },

  dismiss: async (link) => shown.get(link)?.close(),

  dismissAll: async () => shown.forEach((notification) => notification.close()),

  async setBadge(count) {
    const isInstalled = window.matchMedia('(display-mode: standalone)').matches;
    if (isInstalled) await navigator.setAppBadge?.(count);
  },
};
