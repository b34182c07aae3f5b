import { PagedList, ScreenHeader } from '@/components/ui';
import { useAuditLog } from '@/hooks/moderation/useModeration';
import { useTranslation } from '@/hooks/useTranslation';
import { AuditRow } from './AuditRow';

export function AuditLogScreen() {
  const { t } = useTranslation();

  return (
    <>
      <ScreenHeader title={t('moderation.log.title')} />
      <PagedList
        query={useAuditLog()}
        empty={{
          icon: 'history',
          title: t('moderation.log.none'),
          message: t('moderation.log.about'),
          action: { label: t('moderation.title'), href: '/admin/reviews' },
        }}
        renderItem={(entry) => <AuditRow entry={entry} />}
      />
    </>
  );
}
