import { ListChoice, PagedList, ScreenHeader } from '@/components/ui';
import {
  useConnectionCounts,
  useConnections,
} from '@/hooks/connections/useConnections';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlChoice } from '@/hooks/useUrlChoice';
import { ConnectableRow } from './ConnectableRow';

const STATES = ['connected', 'incoming', 'requested'];

export function ConnectionsScreen() {
  const { t } = useTranslation();
  const [state, setState] = useUrlChoice('state', STATES);
  const people = useConnections(state);
  const { data: counts } = useConnectionCounts();

  const options = STATES.map((value) => ({
    value,
    label: [
      t(`people.lists.${value}.title`),
      counts?.[value] && `(${counts[value]})`,
    ]
      .filter(Boolean)
      .join(' '),
  }));

  return (
    <>
      <ScreenHeader title={t('people.mine')} />
      <ListChoice
        label={t('people.mine')}
        options={options}
        value={state}
        onChange={setState}
      />
      <PagedList
        key={state}
        query={people}
        renderItem={(person) => <ConnectableRow person={person} />}
        empty={{
          icon: 'group',
          title: t(`people.lists.${state}.none`),
          message: t(`people.lists.${state}.hint`),
          action: { label: t('people.find'), href: '/messages/people' },
        }}
      />
    </>
  );
}
