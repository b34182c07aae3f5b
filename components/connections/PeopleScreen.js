import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, SearchField } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { PeopleOverview } from './PeopleOverview';
import { PeopleResults } from './PeopleResults';

export function PeopleScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');

  return (
    <Column grow gap="none">
      <Column padded style={styles.search}>
        <SearchField
          label={t('people.search.label')}
          value={q}
          onChange={setQ}
        />
      </Column>
      {q.trim() ? <PeopleResults q={q} /> : <PeopleOverview />}
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
