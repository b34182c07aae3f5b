import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  SectionTitle,
  Shelf,
  Text,
} from '@/components/ui';
import { GUTTER, SPACE } from '@/constants/layout';
import { useLessonFormat } from '@/hooks/tutoring/useLessonFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { groupByDay } from '@/lib/tutoring/slotTimes';

function Day({ slots, disabled }) {
  const lesson = useLessonFormat();
  const day = lesson.day(slots[0].start);

  return (
    <Card flush style={styles.day}>
      <Text variant="label" center>
        {day}
      </Text>
      {slots.map((slot) => {
        const facts = [lesson.time(slot.start), lesson.length(slot)];
        return (
          <Button
            key={slot.id}
            compact
            role="link"
            variant="tonal"
            disabled={disabled}
            label={facts.join('\n')}
            aria-label={[day, ...facts].join(', ')}
            href={`/bookings/new?tutorId=${slot.tutorId}&slotId=${slot.id}`}
          />
        );
      })}
    </Card>
  );
}

/** A tutor's next 14 days, side by side. Picking a slot opens the booking form. */
export function OpenSlots({ slots, disabled }) {
  const { t } = useTranslation();
  const hasSlots = slots.length > 0;

  return (
    <Column gap="none">
      <SectionTitle title={t('tutoring.slots.open')} />
      <Text variant="detail" color="muted">
        {t(hasSlots ? 'tutoring.slots.pick' : 'tutoring.slots.noneOpen')}
      </Text>
      {hasSlots && (
        <Shelf style={styles.toEdges}>
          {groupByDay(slots).map((day) => (
            <Day key={day[0].id} slots={day} disabled={disabled} />
          ))}
        </Shelf>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -GUTTER },
  day: { minWidth: 96, padding: SPACE.sm, gap: SPACE.sm },
});
