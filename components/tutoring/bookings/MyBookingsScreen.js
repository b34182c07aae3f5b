import { ListChoice, ScreenHeader } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlChoice } from '@/hooks/useUrlChoice';
import { BookingList } from './BookingList';

const LISTS = ['upcoming', 'past'];

export function MyBookingsScreen() {
  const { t } = useTranslation();
  const [when, setWhen] = useUrlChoice('show', LISTS);
  const title = t('tutoring.bookings.title');
  const options = LISTS.map((value) => ({
    value,
    label: t(`tutoring.lists.${value}`),
  }));

  return (
    <>
      <ScreenHeader title={title} />
      <ListChoice
        label={title}
        options={options}
        value={when}
        onChange={setWhen}
      />
      <BookingList
        role="student"
        when={when}
        action={{ label: t('tutoring.bookings.find'), href: '/tutors' }}
      />
    </>
  );
}
