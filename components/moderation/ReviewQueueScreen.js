import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListChoice, ScreenHeader } from '@/components/ui';
import { BarList } from './BarList';
import { ReportedList } from './ReportedList';

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('queue');

  return (
    <>
      <ScreenHeader title={t('moderation.title')} />
      <ListChoice
        label={t('moderation.title')}
        options={['queue', 'bars'].map((value) => ({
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
