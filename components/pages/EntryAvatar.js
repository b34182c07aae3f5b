import { UniversityLogo } from '@/components/catalog/UniversityLogo';
import { Avatar } from '@/components/ui';

export function EntryAvatar({ type, entry, size }) {
  if (type === 'university')
    return <UniversityLogo university={entry} size={size} />;
  if (type === 'course') return <Avatar square icon="menu-book" size={size} />;
  return <Avatar name={entry.name} size={size} />;
}
