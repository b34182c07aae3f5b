import { MessagingHost } from '@/components/messaging/MessagingHost';
import { useLanguageSync } from '@/hooks/accounts/useLanguageSync';
import { useMeQuery } from '@/hooks/accounts/useMe';
import { useLiveConnections } from '@/hooks/connections/useLiveConnections';
import { useLiveTutoring } from '@/hooks/tutoring/useLiveTutoring';

/** What runs for as long as an account is signed in. */
export function SignedInHosts() {
  useMeQuery();
  useLanguageSync();
  useLiveConnections();
  useLiveTutoring();
  return <MessagingHost />;
}
