import { MainTabs } from '@/components/shell/MainTabs';
import { useWaitingRequests } from '@/hooks/accounts/useWaitingRequests';
import { useUnreadTotal } from '@/hooks/messaging/useUnreadTotal';

const MAX_BADGE = 99;

function badgeFor(count) {
  if (!count) return undefined;
  return count > MAX_BADGE ? `${MAX_BADGE}+` : String(count);
}

export default function TabsLayout() {
  const messages = badgeFor(useUnreadTotal());
  const { connections, lessons } = useWaitingRequests();
  const profile = badgeFor(connections + lessons);
  return <MainTabs badges={{ messages, profile }} />;
}
