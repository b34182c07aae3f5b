import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, SearchBar } from '@/components/ui';
import { PeopleOverview } from './PeopleOverview';
import { PeopleResults } from './PeopleResults';

export function PeopleScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');

  return (
    <Column grow gap="none">
      <SearchBar label={t('people.search.label')} value={q} onChange={setQ} />
      {q.trim() ? <PeopleResults q={q} /> : <PeopleOverview />}
    </Column>
  );
}
