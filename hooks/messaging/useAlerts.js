import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { alertOf, pushGateway } from '@/lib/messaging/pushGateway';
import { systemAlerts } from '@/lib/messaging/systemAlerts';
import { useServerEvent } from './useServerEvent';
import { useUnreadTotal } from './useUnreadTotal';

// The system may refuse an alert or a badge, and the app is no worse without it.
const quietly = (promise) => void promise.catch(() => {});

export const openAlert = ({ link }) => link && router.navigate(link);

/** Keeps the app's badge, and gives the push to draw as a banner, if any. */
export function useAlerts() {
  const [banner, setBanner] = useState(null);
  const unreadTotal = useUnreadTotal();

  useEffect(() => {
    quietly(systemAlerts.setBadge(unreadTotal));
  }, [unreadTotal]);

  useEffect(() => {
    const endings = [
      systemAlerts.onPress(openAlert),
      pushGateway.onReceive((alert) => {
        if (AppState.currentState !== 'background') setBanner(alert);
      }),
    ];
    return () => {
      endings.forEach((end) => end());
      quietly(systemAlerts.setBadge(0));
      quietly(systemAlerts.dismissAll());
    };
  }, []);

  useServerEvent('notification', (frame) => {
    if (AppState.currentState === 'background')
      quietly(systemAlerts.show(alertOf(frame)));
  });

  function withdraw(conversationId) {
    const link = `/conversations/${conversationId}`;
    if (banner?.link === link) setBanner(null);
    quietly(systemAlerts.dismiss(link));
  }

  // A text that is deleted, or read on any device, must not stay on show.
  useServerEvent('message_deleted', ({ conversationId }) =>
    withdraw(conversationId)
  );
  useServerEvent('conversation', ({ conversation: { id, unreadCount } }) => {
    if (unreadCount === 0) withdraw(id);
  });

  return { banner, dismiss: () => setBanner(null) };
}
