import { MainTabs } from '@/components/shell/MainTabs';
import { useUnreadTotal } from '@/hooks/messaging/useUnreadTotal';

const MAX_BADGE = 99;

export default function TabsLayout() {
  const unread = useUnreadTotal();
  const badge = unread > MAX_BADGE ? `${MAX_BADGE}+` : String(unread);
  return <MainTabs badges={unread ? { messages: badge } : {}} />;
}
