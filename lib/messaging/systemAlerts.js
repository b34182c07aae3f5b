import * as Notifications from 'expo-notifications';
import { i18n } from '@/lib/i18n';

const CHANNEL = 'messages';

const toAlert = ({ request: { content } }) => ({
  title: content.title,
  body: content.body,
  link: content.data?.link,
});

/** The system's own notifications, and the number on the app's icon. */
export const systemAlerts = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async ask() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('tabs.messages'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    // On Android even a needless request pauses the app, whose return would ask again.
    if (await systemAlerts.isAllowed()) return true;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  show: ({ title, body, link }) =>
    Notifications.scheduleNotificationAsync({
      identifier: link,
      content: { title, body, data: { link } },
      trigger: { channelId: CHANNEL },
    }),

  onReceive(handle) {
    const subscription = Notifications.addNotificationReceivedListener(
      (notification) => handle(toAlert(notification))
    );
    return () => subscription.remove();
  },

  onPress(handle) {
    function respond(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handle(toAlert(response.notification));
    }
    // A press that launched the app came before any listener.
    respond(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(respond);
    return () => subscription.remove();
  },

  dismiss: async (link) => Notifications.dismissNotificationAsync(link),
  dismissAll: Notifications.dismissAllNotificationsAsync,
  setBadge: Notifications.setBadgeCountAsync,
};
