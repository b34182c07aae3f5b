import { Box, Icon } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

const MARKS = {
  sending: { name: 'schedule', color: 'muted' },
  sent: { name: 'done', color: 'muted' },
  read: { name: 'done-all', color: 'brand' },
  stuck: { name: 'error-outline', color: 'danger' },
  refused: { name: 'error-outline', color: 'danger' },
};

export function DeliveryMark({ status }) {
  const { t } = useTranslation();
  return (
    <Box accessible role="img" aria-label={t(`chat.status.${status}`)}>
      <Icon size={16} {...MARKS[status]} />
    </Box>
  );
}
