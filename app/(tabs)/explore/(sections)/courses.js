import { ExploreTab } from '@/components/explore/ExploreTab';

export default function CoursesTab() {
  return <ExploreTab type="course" />;
}
