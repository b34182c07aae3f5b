import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PeopleResults } from '@/components/connections/PeopleResults';
import { Column, SearchField } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { ChatList } from './ChatList';
import { MessageablePerson } from './MessageablePerson';

const renderPerson = (person) => <MessageablePerson person={person} />;

export function ChatsScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');

  return (
    <Column grow gap="none">
      <Column padded style={styles.search}>
        <SearchField label={t('chat.search')} value={q} onChange={setQ} />
      </Column>
      {q.trim() ? (
        <PeopleResults q={q} renderItem={renderPerson} />
      ) : (
        <ChatList />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
