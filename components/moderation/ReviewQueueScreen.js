import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Choice, ScreenHeader } from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { BarList } from './BarList';
import { ReportedList } from './ReportedList';

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('queue');

  return (
    <>
      <ScreenHeader title={t('moderation.title')} />
      <Choice
        hideLabel
        label={t('moderation.title')}
        options={['queue', 'bars'].map((value) => ({
          value,
          label: t(`moderation.views.${value}`),
        }))}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {view === 'queue' ? <ReportedList /> : <BarList />}
    </>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
});
