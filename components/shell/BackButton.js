import { IconButton } from '@/components/ui';
import { useT } from '@/hooks/useLocale';
import { goBack } from '@/lib/navigation/goBack';
import { parentOf } from '@/lib/navigation/parentOf';

export function BackButton({ route }) {
  const t = useT();
  return (
    <IconButton
      icon="arrow-back"
      label={t('common.back')}
      onPress={() => goBack(parentOf(route))}
    />
  );
}
