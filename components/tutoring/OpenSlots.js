import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Column, Row, SectionTitle, Text } from '@/components/ui';
import { useLessonFormat } from '@/hooks/tutoring/useLessonFormat';
import { groupByDay } from '@/lib/tutoring/slotTimes';

/** A tutor's next 14 days. Picking a slot opens the booking form. */
export function OpenSlots({ slots, disabled }) {
  const { t } = useTranslation();
  const lesson = useLessonFormat();

  const renderSlot = (slot) => (
    <Chip
      key={slot.id}
      selected
      disabled={disabled}
      label={`${lesson.time(slot.start)} · ${lesson.length(slot)}`}
      aria-label={[
        lesson.day(slot.start),
        lesson.time(slot.start),
        lesson.length(slot),
      ].join(', ')}
      href={`/bookings/new?tutorId=${slot.tutorId}&slotId=${slot.id}`}
    />
  );

  return (
    <Column gap="none">
      <SectionTitle title={t('tutoring.slots.open')} />
      <Text variant="detail" color="muted">
        {t(
          slots.length > 0 ? 'tutoring.slots.pick' : 'tutoring.slots.noneOpen'
        )}
      </Text>
      {groupByDay(slots).map((day) => (
        <Row key={day[0].id}>
          <Text variant="label" style={styles.day}>
            {lesson.day(day[0].start)}
          </Text>
          <Row grow wrap style={styles.times}>
            {day.map(renderSlot)}
          </Row>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ day: { width: 112 }, times: { rowGap: 0 } });
