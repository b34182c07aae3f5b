import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListChoice, PagedList, ScreenHeader } from '@/components/ui';
import {
  useReportQueue,
  useRestore,
  useSuspended,
} from '@/hooks/connections/useReports';
import { PersonRow } from '../PersonRow';
import { ReportCard } from './ReportCard';

function Reports() {
  const { t } = useTranslation();
  return (
    <PagedList
      cards
      query={useReportQueue()}
      renderItem={(report) => <ReportCard report={report} />}
      empty={{ icon: 'check-circle', title: t('people.admin.noReports') }}
    />
  );
}

function Suspended() {
  const { t } = useTranslation();
  const restore = useRestore();

  const renderPerson = (person) => (
    <PersonRow
      person={person}
      href={undefined}
      showUniversity
      actions={
        <Button
          compact
          needsNetwork
          variant="tonal"
          label={t('people.admin.restore')}
          onPress={() => restore.mutate(person.id)}
        />
      }
    />
  );

  return (
    <PagedList
      query={useSuspended()}
      renderItem={renderPerson}
      empty={{ icon: 'check-circle', title: t('people.admin.noneSuspended') }}
    />
  );
}

export function PeopleQueueScreen() {
  const { t } = useTranslation();
  const [list, setList] = useState('open');
  const options = ['open', 'suspended'].map((value) => ({
    value,
    label: t(`people.admin.${value}`),
  }));

  return (
    <>
      <ScreenHeader title={t('people.admin.title')} />
      <ListChoice
        label={t('people.admin.title')}
        options={options}
        value={list}
        onChange={setList}
      />
      {list === 'open' ? <Reports /> : <Suspended />}
    </>
  );
}
