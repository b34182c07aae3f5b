import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { Directed } from '@/components/ui/Directed';
import { HOME } from '@/constants/navigation';

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <Directed>
      <EmptyState
        icon="search-off"
        title={t('ui.missing.title')}
        message={t('ui.missing.message')}
        action={{ label: t('ui.missing.action'), href: HOME }}
      />
    </Directed>
  );
}
