import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListChoice, ScreenHeader } from '@/components/ui';
import { BookingList } from './BookingList';

export function MyBookingsScreen() {
  const { t } = useTranslation();
  const [when, setWhen] = useState('upcoming');
  const title = t('tutoring.bookings.title');
  const options = ['upcoming', 'past'].map((value) => ({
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
