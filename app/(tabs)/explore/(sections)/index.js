import { ExploreTab } from '@/components/explore/ExploreTab';

export default function ProfessorsTab() {
  return <ExploreTab type="professor" />;
}
