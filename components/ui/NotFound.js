import { HOME } from '@/constants/navigation';
import { useTranslation } from '@/hooks/useTranslation';
import { EmptyState } from './EmptyState';

export function NotFound() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      title={t('ui.missing.title')}
      message={t('ui.missing.message')}
      action={{ label: t('ui.missing.action'), href: HOME }}
    />
  );
}
