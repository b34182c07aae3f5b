import { MessagingHost } from '@/components/messaging/MessagingHost';
import { useMeQuery } from '@/hooks/accounts/useMe';

/** What runs for as long as an account is signed in. */
export function SignedInHosts() {
  useMeQuery();
  return <MessagingHost />;
}
