import { IconButton } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { goBack } from '@/lib/navigation/goBack';
import { parentOf } from '@/lib/navigation/parentOf';

export function BackButton({ route }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      onPress={() => goBack(parentOf(route))}
    />
  );
}
