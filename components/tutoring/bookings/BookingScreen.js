import { useLocalSearchParams } from 'expo-router';
import {
  Column,
  Notice,
  QueryState,
  ScreenHeader,
  ScrollScreen,
  Text,
  UserText,
} from '@/components/ui';
import { useBooking } from '@/hooks/tutoring/useBookings';
import { useTranslation } from '@/hooks/useTranslation';
import { BookingActions } from './BookingActions';
import { LessonCard } from './LessonCard';
import { RateForm } from './RateForm';
import { STATE_LOOKS } from './states';

function Lesson({ booking }) {
  const role = booking.role === 'tutor' ? 'student' : 'tutor';
  return <LessonCard person={booking.other} role={role} lesson={booking} />;
}

function Standing({ booking: { state, role, rated } }) {
  const { t } = useTranslation();
  return (
    <Notice
      {...STATE_LOOKS[state]}
      title={t(`tutoring.states.${state}.name`)}
      message={t(
        rated ? 'tutoring.review.done' : `tutoring.states.${state}.${role}`
      )}
    />
  );
}

export function BookingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useBooking(id);

  function renderBooking(booking) {
    const facts = (
      <>
        <Standing booking={booking} />
        <Lesson booking={booking} />
      </>
    );
    if (booking.canRate) return <RateForm id={id}>{facts}</RateForm>;

    return (
      <ScrollScreen onRefresh={query.refetch}>
        {facts}
        {booking.note && (
          <Column gap="xs">
            <Text variant="label" color="muted">
              {t('tutoring.request.note')}
            </Text>
            <UserText>{booking.note}</UserText>
          </Column>
        )}
        <BookingActions booking={booking} />
      </ScrollScreen>
    );
  }

  return (
    <>
      <ScreenHeader title={t('tutoring.booking')} />
      <QueryState query={query}>{renderBooking}</QueryState>
    </>
  );
}
