import {
  Button,
  ListChoice,
  PagedList,
  ScreenHeader,
  useIsCramped,
} from '@/components/ui';
import {
  useReportQueue,
  useRestore,
  useSuspended,
} from '@/hooks/connections/useReports';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlChoice } from '@/hooks/useUrlChoice';
import { showToast } from '@/lib/feedback/toast';
import { PersonRow } from '../PersonRow';
import { ReportCard } from './ReportCard';

const VIEWS = ['open', 'suspended'];

function Reports() {
  const { t } = useTranslation();
  return (
    <PagedList
      cards
      query={useReportQueue()}
      renderItem={(report) => <ReportCard report={report} />}
      empty={{
        icon: 'check-circle',
        title: t('people.admin.noReports'),
        message: t('people.admin.noReportsHint'),
      }}
    />
  );
}

function Suspended() {
  const { t } = useTranslation();
  const restore = useRestore();
  const isCramped = useIsCramped();

  const renderPerson = (person) => (
    <PersonRow
      person={person}
      href={undefined}
      showUniversity
      actionsBelow={isCramped}
      actions={
        <Button
          compact
          needsNetwork
          variant="tonal"
          label={t('people.admin.restore')}
          onPress={() =>
            restore.mutate(person.id, {
              onSuccess: () => showToast(t('people.admin.done.restored')),
            })
          }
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
  const [view, setView] = useUrlChoice('view', VIEWS);
  const options = VIEWS.map((value) => ({
    value,
    label: t(`people.admin.${value}`),
  }));

  return (
    <>
      <ScreenHeader title={t('people.admin.title')} />
      <ListChoice
        label={t('people.admin.title')}
        options={options}
        value={view}
        onChange={setView}
      />
      {view === 'open' ? <Reports /> : <Suspended />}
    </>
  );
}
