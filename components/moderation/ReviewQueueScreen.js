import { ListChoice, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlChoice } from '@/hooks/useUrlChoice';
import { BarList } from './BarList';
import { ReportedList } from './ReportedList';

const VIEWS = ['queue', 'bars'];

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  const [view, setView] = useUrlChoice('view', VIEWS);

  return (
    <>
      <ScreenHeader title={t('moderation.title')} />
      <ListChoice
        label={t('moderation.title')}
        options={VIEWS.map((value) => ({
          value,
          label: t(`moderation.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      {view === 'queue' ? <ReportedList /> : <BarList />}
    </>
  );
}
