import { Card, ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';

/** The line that a confirmed booking posts. */
export function LessonLine({ message: { bookingId, bookingStart } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const start = format.inGulfTime(bookingStart);

  return (
    <Card flush>
      <ListRow
        icon="event"
        href={`/bookings/${bookingId}`}
        title={t('chat.lessonConfirmed')}
        subtitle={t('chat.lessonTime', {
          date: format.shortDate(start),
          time: format.time(start),
        })}
      />
    </Card>
  );
}
