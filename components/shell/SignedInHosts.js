import { MessagingHost } from '@/components/messaging/MessagingHost';
import { useLanguageSync } from '@/hooks/accounts/useLanguageSync';
import { useMeQuery } from '@/hooks/accounts/useMe';
import { useLiveConnections } from '@/hooks/connections/useLiveConnections';
import { useLiveTutoring } from '@/hooks/tutoring/useLiveTutoring';
import { useSession } from '@/stores/session';

/** What runs for as long as an account is signed in. */
export function SignedInHosts() {
  useMeQuery();
  // The server lets a suspended account do little but read itself.
  const isSuspended = useSession(({ user }) => user?.suspended);
  return isSuspended ? null : <ActiveHosts />;
}

function ActiveHosts() {
  useLanguageSync();
  useLiveConnections();
  useLiveTutoring();
  return <MessagingHost />;
}
