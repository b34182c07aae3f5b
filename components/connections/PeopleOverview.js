import { StyleSheet } from 'react-native';
import { Avatar, ListRow, PagedList, SectionTitle } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import {
  useConnectionCounts,
  useConnections,
} from '@/hooks/connections/useConnections';
import { useSuggestions } from '@/hooks/connections/usePeople';
import { useTranslation } from '@/hooks/useTranslation';
import { reasonFor } from '@/lib/connections/describe';
import { ConnectableRow } from './ConnectableRow';
import { FindableNotice } from './FindableNotice';

const REQUESTS_SHOWN = 3;

function Requests({ people = [], count }) {
  const { t } = useTranslation();
  if (people.length === 0) return null;
  const seeAll = {
    label: t('people.seeAll', { total: count }),
    href: '/me/connections?state=incoming',
  };

  return (
    <>
      <SectionTitle
        padded
        title={t('people.lists.incoming.title')}
        action={count > REQUESTS_SHOWN && seeAll}
      />
      {people.slice(0, REQUESTS_SHOWN).map((person) => (
        <ConnectableRow key={person.id} person={person} />
      ))}
    </>
  );
}

/** The People tab before a search: my connections, requests, and suggestions. */
export function PeopleOverview() {
  const { t } = useTranslation();
  const counts = useConnectionCounts();
  const requests = useConnections('incoming');
  const suggestions = useSuggestions();
  const queries = [counts, requests, suggestions];

  const header = (
    <>
      <ListRow
        title={t('people.mine')}
        subtitle={
          counts.data &&
          t('people.connections', { count: counts.data.connected })
        }
        leading={<Avatar icon="group" />}
        href="/me/connections"
      />
      <FindableNotice style={styles.notice} />
      <Requests people={requests.data?.items} count={counts.data?.incoming} />
      <SectionTitle padded title={t('people.suggestions.title')} />
    </>
  );

  return (
    <PagedList
      query={suggestions}
      items={suggestions.data?.items.filter(
        ({ state }) => state !== 'incoming'
      )}
      header={header}
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
      renderItem={(person) => (
        <ConnectableRow person={person} reason={reasonFor(t, person)} />
      )}
      empty={{
        icon: 'group-add',
        title: t('people.suggestions.none'),
        message: t('people.suggestions.hint'),
        action: { label: t('people.suggestions.action'), href: '/me/edit' },
      }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginBottom: SPACE.sm },
});
