import { Text } from '@/components/ui';
import { useAllowance } from '@/hooks/assistant/useAllowance';
import { useTranslation } from '@/hooks/useTranslation';

export function AllowanceText(props) {
  const { t } = useTranslation();
  const remaining = useAllowance().data?.remaining;
  const known =
    remaining === null
      ? t('hakeem.unlimited')
      : t('hakeem.left', { count: remaining });

  return (
    <Text
      variant="detail"
      color={remaining === 0 ? 'warning' : 'muted'}
      {...props}
    >
      {remaining === undefined ? ' ' : known}
    </Text>
  );
}
