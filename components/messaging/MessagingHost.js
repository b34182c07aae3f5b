import { useAlerts } from '@/hooks/messaging/useAlerts';
import { useRunChat } from '@/hooks/messaging/useRunChat';
import { AlertBanner } from './AlertBanner';

/** Keeps chat running while an account is signed in, and draws its banners. */
export function MessagingHost() {
  useRunChat();
  const { banner, dismiss } = useAlerts();
  return banner && <AlertBanner alert={banner} onDismiss={dismiss} />;
}
