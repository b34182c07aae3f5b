import {
  Avatar,
  Badge,
  ListRow,
  PagedList,
  Row,
  Text,
  useIsCramped,
} from '@/components/ui';
import { useBookings } from '@/hooks/tutoring/useBookings';
import { useLessonFormat } from '@/hooks/tutoring/useLessonFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { STATE_LOOKS } from './states';

function BookingRow({ booking }) {
  const { t } = useTranslation();
  const lesson = useLessonFormat();
  const isCramped = useIsCramped();
  const { id, other, state, start, canRate } = booking;
  const badge = canRate
    ? { tone: 'brand', icon: 'star', label: t('tutoring.review.prompt') }
    : {
        tone: STATE_LOOKS[state].tone,
        label: t(`tutoring.states.${state}.name`),
      };

  return (
    <ListRow
      href={`/bookings/${id}`}
      title={other?.displayName ?? t('people.deleted')}
      subtitle={lesson.day(start)}
      leading={<Avatar name={other?.displayName} url={other?.avatarUrl} />}
      trailing={!isCramped && <Badge {...badge} />}
      lines={1}
    >
      <Text variant="detail" color="muted">
        {lesson.span(booking)}
      </Text>
      {isCramped && (
        <Row>
          <Badge {...badge} />
        </Row>
      )}
    </ListRow>
  );
}

/** The bookings that the user made as a student, or got as a tutor. */
export function BookingList({ role, when, action }) {
  const { t } = useTranslation();
  const bookings = useBookings({ role, when });

  return (
    <PagedList
      key={when}
      query={bookings}
      renderItem={(booking) => <BookingRow booking={booking} />}
      empty={{
        icon: 'event',
        title: t(`tutoring.bookings.none.${when}`),
        action,
      }}
    />
  );
}
