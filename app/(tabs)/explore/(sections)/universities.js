import { ExploreTab } from '@/components/explore/ExploreTab';

export default function UniversitiesTab() {
  return <ExploreTab type="university" />;
}
