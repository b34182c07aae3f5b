import { TabStack } from '@/components/shell/TabStack';

export default function ExploreLayout() {
  return <TabStack tab="explore" />;
}
