import { Avatar, Card, Divider, ListRow } from '@/components/ui';
import { priceOf } from '@/domain/tutoring';
import { useLessonFormat } from '@/hooks/tutoring/useLessonFormat';
import { useTranslation } from '@/hooks/useTranslation';

/** With whom, when and for how much. `role` is the other person's; they may be gone. */
export function LessonCard({ person, role, lesson }) {
  const { t } = useTranslation();
  const format = useLessonFormat();

  return (
    <Card flush>
      <ListRow
        title={person?.displayName ?? t('people.deleted')}
        subtitle={t(`tutoring.${role}`)}
        leading={<Avatar name={person?.displayName} url={person?.avatarUrl} />}
        href={
          person
            ? `/${role === 'tutor' ? 'tutors' : 'people'}/${person.id}`
            : undefined
        }
      />
      <Divider inset />
      <ListRow
        icon="event"
        title={format.day(lesson.start)}
        subtitle={format.span(lesson)}
      />
      <ListRow
        icon="payments"
        title={format.price(priceOf(lesson))}
        subtitle={t('tutoring.paidDirectly', {
          rate: format.rate(lesson.hourlyRateAed),
        })}
      />
    </Card>
  );
}
