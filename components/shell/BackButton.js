import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { goBack } from '@/lib/navigation/goBack';

export function BackButton() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      onPress={() => goBack()}
    />
  );
}
