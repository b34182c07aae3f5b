import { TabStack } from '@/components/shell/TabStack';

export default function MessagesLayout() {
  return <TabStack tab="messages" />;
}
