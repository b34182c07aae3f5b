import { TabStack } from '@/components/shell/TabStack';

export default function HakeemLayout() {
  return <TabStack tab="hakeem" />;
}
