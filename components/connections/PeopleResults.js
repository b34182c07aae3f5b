import { PagedList } from '@/components/ui';
import { usePeopleSearch } from '@/hooks/connections/usePeople';
import { useTranslation } from '@/hooks/useTranslation';
import { ConnectableRow } from './ConnectableRow';

const renderConnectable = (person) => (
  <ConnectableRow person={person} showUniversity />
);

/** The people whom `q` finds, by name or university. Other props go to the list. */
export function PeopleResults({ q, ...list }) {
  const { t } = useTranslation();
  const results = usePeopleSearch(q);

  return (
    <PagedList
      query={results}
      renderItem={renderConnectable}
      keyboardDismissMode="on-drag"
      empty={{
        icon: 'person-search',
        title: t('people.search.none'),
        message: t('people.search.hint'),
      }}
      {...list}
    />
  );
}
