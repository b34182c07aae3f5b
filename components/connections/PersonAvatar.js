import { Avatar } from '@/components/ui';
import { usePresence } from '@/hooks/messaging/usePresence';

/** A person's photo, with a dot while they are known to be online. */
export function PersonAvatar({ person, size }) {
  const { online } = usePresence(person?.id);
  return (
    <Avatar
      name={person?.displayName}
      url={person?.avatarUrl}
      size={size}
      online={online}
    />
  );
}
