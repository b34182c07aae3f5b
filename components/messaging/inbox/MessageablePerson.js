import { Avatar, Icon, ListRow } from '@/components/ui';
import { useOpenConversation } from '@/hooks/messaging/useOpenConversation';
import { useLocalName } from '@/hooks/useLocale';

/** A search result that opens the chat with that person. */
export function MessageablePerson({ person }) {
  const localName = useLocalName();
  const opening = useOpenConversation();

  return (
    <ListRow
      title={person.displayName}
      subtitle={localName(person.universityName, person.universityNameAr)}
      lines={1}
      leading={<Avatar name={person.displayName} url={person.avatarUrl} />}
      trailing={<Icon name="chat-bubble-outline" color="brand" />}
      disabled={opening.isPending}
      onPress={() => opening.mutate(person.id)}
    />
  );
}
