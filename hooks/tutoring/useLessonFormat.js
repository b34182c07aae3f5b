import { endOf } from '@/domain/tutoring';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';

/** Words a slot or a booking in Gulf time, whatever the phone's own zone. */
export function useLessonFormat() {
  const { t } = useTranslation();
  const format = useFormat();
  const time = (moment) => format.time(format.inGulfTime(moment));

  return {
    time,
    day: (moment) => format.shortDate(format.inGulfTime(moment)),
    length: ({ durationMin }) =>
      t('tutoring.minutes', { minutes: durationMin }),
    span: ({ start, durationMin }) =>
      t('tutoring.span', {
        from: time(start),
        to: time(endOf({ start: Date.parse(start), durationMin })),
      }),
    rate: (amount) => t('tutoring.rate', { amount: format.number(amount) }),
    price: (amount) =>
      t('tutoring.price', {
        amount: amount % 1 ? amount.toFixed(2) : format.number(amount),
      }),
  };
}
