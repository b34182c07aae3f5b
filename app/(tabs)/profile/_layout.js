import { TabStack } from '@/components/shell/TabStack';

export default function ProfileLayout() {
  return <TabStack tab="profile" />;
}
