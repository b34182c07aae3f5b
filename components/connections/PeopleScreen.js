import { useState } from 'react';
import { Column, SearchBar } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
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
