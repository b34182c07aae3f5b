import { MainTabs } from '@/components/shell/MainTabs';
import { useConnectionCounts } from '@/hooks/connections/useConnections';
import { useUnreadTotal } from '@/hooks/messaging/useUnreadTotal';

const MAX_BADGE = 99;

function badgeFor(count) {
  if (!count) return undefined;
  return count > MAX_BADGE ? `${MAX_BADGE}+` : String(count);
}

export default function TabsLayout() {
  const messages = badgeFor(useUnreadTotal());
  const profile = badgeFor(useConnectionCounts().data?.incoming);
  return <MainTabs badges={{ messages, profile }} />;
}
