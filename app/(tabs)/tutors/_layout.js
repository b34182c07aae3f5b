import { TabStack } from '@/components/shell/TabStack';

export default function TutorsLayout() {
  return <TabStack tab="tutors" />;
}
