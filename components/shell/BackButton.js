import { IconButton } from '@/components/ui';
import { useT } from '@/hooks/useLocale';
import { goBack } from '@/lib/navigation/goBack';

export function BackButton() {
  const t = useT();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      onPress={() => goBack()}
    />
  );
}
