import { useState } from 'react';
import { PeopleResults } from '@/components/connections/PeopleResults';
import { Column, SearchBar } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { ChatList } from './ChatList';
import { MessageablePerson } from './MessageablePerson';

const renderPerson = (person) => <MessageablePerson person={person} />;

export function ChatsScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');

  return (
    <Column grow gap="none">
      <SearchBar label={t('people.search.label')} value={q} onChange={setQ} />
      {q.trim() ? (
        <PeopleResults q={q} renderItem={renderPerson} />
      ) : (
        <ChatList />
      )}
    </Column>
  );
}
