import { PersonRow } from '@/components/connections/PersonRow';
import { Icon } from '@/components/ui';
import { useOpenConversation } from '@/hooks/messaging/useOpenConversation';

/** A search result that opens the chat with that person. */
export function MessageablePerson({ person }) {
  const opening = useOpenConversation();

  return (
    <PersonRow
      person={person}
      showUniversity
      href={undefined}
      trailing={<Icon name="chat-bubble-outline" color="brand" />}
      disabled={opening.isPending}
      onPress={() => opening.mutate(person.id)}
    />
  );
}
